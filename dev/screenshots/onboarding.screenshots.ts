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
  await app.pressButton('Continue');
  await app.captureScreenshots('onboarding-lock-offer');
  await app.pressButton('Not now');
  await app.captureScreenshots('onboarding-reminder-offer');
});

test('onboarding on a small phone', async ({ app }) => {
  await app.page.setViewportSize({ width: 320, height: 568 });
  await app.openApp();
  await app.captureScreenshots('onboarding-small-welcome');
  await app.pressButton('Get started');
  await app.captureScreenshots('onboarding-small-currency');
  await app.pressButton(/^Continue with/);
  await app.captureScreenshots('onboarding-small-theme');
  await app.pressButton('Continue');
  await app.captureScreenshots('onboarding-small-lock-offer');
  await app.pressButton('Not now');
  await app.captureScreenshots('onboarding-small-reminder-offer');
});
