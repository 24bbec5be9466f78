import { fillField, openDrawerItem, pressButton, pressByRole } from './renderApp';

/** Opens Settings and chooses `code`, which shows the confirmation. */
export async function chooseCurrency(code) {
  await openDrawerItem('Settings');
  await pressButton(/^Currency:/);
  await fillField('Search currencies', code);
  await pressByRole('radio', new RegExp(`, ${code}$`));
}

export async function changeCurrency(code) {
  await chooseCurrency(code);
  await pressButton('Change');
}
