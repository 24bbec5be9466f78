import { test } from '../node/previewDriver';

test('onboarding', async ({ app }) => {
  await app.openApp();
  await app.captureScreenshots('onboarding-welcome');
  await app.pressButton('Get started');
  await app.captureScreenshots('onboarding-currency');
  await app.fillField('Search currencies', 'doubloon');
  await app.captureScreenshots('onboarding-currency-no-results');
  await app.pressButton(/^Continue with/);
  await app.captureScreenshots('onboarding-theme');
});
