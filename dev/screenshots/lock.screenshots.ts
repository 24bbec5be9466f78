import { test, type PreviewDriver } from '../node/previewDriver';

async function enterPin(app: PreviewDriver, pin: string): Promise<void> {
  for (const digit of pin) await app.pressButton(digit);
}

async function enableLock(app: PreviewDriver): Promise<void> {
  await app.openDrawerItem('Settings');
  await app.getByRole('switch', 'App lock').click();
  await enterPin(app, '2580');
  await app.captureScreenshots('pin-setup-choose');
  await app.pressButton('Continue');
  await enterPin(app, '2581');
  await app.captureScreenshots('pin-setup-mismatch');
  await enterPin(app, '2580');
  await app.pressButton('Continue');
  await enterPin(app, '2580');
  await app.getByRole('button', 'Change PIN').waitFor();
}

test('app lock', async ({ app }) => {
  await app.openApp({ data: 'empty' });
  await enableLock(app);
  await app.captureScreenshots('settings-lock-on', { height: 1300 });
  await app.pressButton('Delete all data');
  await app.captureScreenshots('settings-delete-all-data');

  await app.openApp({ preferences: { isBiometricEnabled: true } });
  await enterPin(app, '25');
  await app.captureScreenshots('lock-entry');
  await enterPin(app, '11');
  await app.captureScreenshots('lock-wrong-pin');
  for (const remainingText of ['4 tries', '3 tries', '2 tries', '1 try']) {
    await app.page.getByText(remainingText).waitFor();
    await enterPin(app, '1111');
  }
  await app.captureScreenshots('lock-countdown');

  await app.openApp({ simulate: 'no-device-lock' });
  await app.pressButton('Forgot PIN');
  await app.captureScreenshots('lock-erase');
});

test('app lock without a stored PIN', async ({ app }) => {
  await app.openApp({ data: 'empty', preferences: { isLockEnabled: true } });
  await app.captureScreenshots('lock-missing-pin');
});

test('crash screen', async ({ app }) => {
  // An invalid date makes the first row throw while it renders.
  await app.openApp({
    data: 'sample',
    sql: "DELETE FROM transactions WHERE sequence > 1; UPDATE transactions SET date = 'not a date'",
  });
  await app.getByRole('button', 'Restart Pennyfern').waitFor();
  await app.captureScreenshots('crash-recovery');
});
