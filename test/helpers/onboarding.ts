import { fillField, pressButton, pressByRole } from './renderApp';

/** Walks from the welcome step to Home, skipping the lock and reminders. */
export async function completeOnboarding(currencyCode) {
  await pressButton('Get started');
  await fillField('Search currencies', currencyCode);
  await pressByRole('radio', new RegExp(`, ${currencyCode}$`));
  await pressButton(`Continue with ${currencyCode}`);
  await pressButton('Continue');
  await pressButton('Not now');
  await pressButton('Not now');
}
