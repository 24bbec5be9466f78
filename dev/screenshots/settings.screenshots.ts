import { test } from '../node/previewDriver';

test('settings', async ({ app }) => {
  await app.openApp({ data: 'sample' });
  await app.openDrawerItem('Settings');
  await app.captureScreenshots('settings-full');
  await app.captureScreenshots('settings-whole-page', { height: 1250 });

  await app.pressButton(/^Currency:/);
  await app.captureScreenshots('settings-currency-sheet');
  await app.fillField('Search currencies', 'yen');
  await app.getByRole('radio', 'Japanese Yen, JPY').click();
  await app.captureScreenshots('settings-currency-confirmation');
  await app.pressButton('Cancel');

  await app.pressButton('Custom colour');
  await app.fillField('Hex code', '#7C5CFF');
  await app.captureScreenshots('settings-custom-colour');
  await app.pressButton('Use this colour');
  await app.openDrawerItem('Home');
  await app.captureScreenshots('home-custom-accent');
});

test('currency change in progress', async ({ app }) => {
  await app.openApp({ data: '100000' });
  await app.openDrawerItem('Settings');
  await app.pressButton(/^Currency:/);
  await app.fillField('Search currencies', 'KWD');
  await app.getByRole('radio', 'Kuwaiti Dinar, KWD').click();
  await app.pressButton('Change');
  await app.captureScreenshots('settings-currency-progress');
});
