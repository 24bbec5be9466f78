import { expect, test } from '../node/previewDriver';

const LONG_NAME = 'Family membership of the Riverside Rowing and Swimming Club';

test('subscriptions', async ({ app }) => {
  await app.openApp({ data: 'sample', preferences: { areNotificationsEnabled: true } });
  await app.getByRole('heading', 'Coming up').scrollIntoViewIfNeeded();
  await app.captureScreenshots('home-dues');
  await app.openDrawerItem('Subscriptions');
  await app.getByRole('heading', 'To pay').waitFor();
  await app.captureScreenshots('subscriptions-full', { height: 1200 });
  await app.getByRole('radio', /^Overdue/).click();
  await app.captureScreenshots('subscriptions-overdue');
  await app.pressButton('Mark Gym paid');
  await app.captureScreenshots('subscriptions-mark-paid');
  await app.pressButton('Confirm payment');
  await app.captureScreenshots('subscriptions-no-results');
});

test('subscription detail', async ({ app }) => {
  await app.openApp({ data: 'sample' });
  await app.pressButton(/^Gym, .*Overdue/);
  await app.getByRole('heading', 'Payment history').waitFor();
  await app.captureScreenshots('subscription-detail-overdue');
  await app.pressButton('Edit');
  await app.captureScreenshots('subscription-form-edit', { height: 940 });
  await app.pressButton('Close');
  await app.pressButton('More options');
  await app.captureScreenshots('subscription-detail-menu');
  await app.pressButton('Pause');
  await app.captureScreenshots('subscription-detail-paused');
  await app.pressButton('More options');
  await app.pressButton('Delete');
  await app.captureScreenshots('subscription-detail-delete');
});

test('schedules without records', async ({ app }) => {
  await app.openApp({ data: 'empty' });
  await app.openDrawerItem('Subscriptions');
  await app.getByRole('button', 'Add a subscription').waitFor();
  await app.captureScreenshots('subscriptions-empty');
  await app.pressButton('Add a subscription');
  await app.pressButton('Save subscription');
  await app.captureScreenshots('subscription-form-invalid');
  await app.fillField('Name', LONG_NAME);
  await app.fillField('Amount', '10000000000');
  await app.pressButton('Save subscription');
  await app.captureScreenshots('subscriptions-reminders-off');
  await app.pressButton(new RegExp(`^${LONG_NAME}`));
  await app.captureScreenshots('subscription-detail-no-payments');
  await app.pressButton('Back');

  await app.openDrawerItem('Recurring');
  await app.getByRole('button', 'Add a recurring item').waitFor();
  await app.captureScreenshots('recurring-empty');
  await app.pressButton('Add a recurring item');
  await app.pressButton('Save recurring item');
  await app.captureScreenshots('recurring-form-invalid');
});

test('recurring', async ({ app }) => {
  await app.openApp({ data: 'sample', simulate: 'notifications-denied' });
  await app.openDrawerItem('Subscriptions');
  await app.getByRole('button', 'Open Settings').waitFor();
  await app.captureScreenshots('subscriptions-permission-denied');
  await app.openDrawerItem('Settings');
  await app.getByRole('switch', 'Payment reminders').scrollIntoViewIfNeeded();
  await app.captureScreenshots('settings-reminders-denied');
  await app.openDrawerItem('Recurring');
  await app.getByRole('switch', 'Rent active').waitFor();
  await app.captureScreenshots('recurring-full', { height: 1100 });
  await app.pressButton(/^Rent, .*Monthly/);
  await app.getByRole('textbox', 'Amount').waitFor();
  await app.captureScreenshots('recurring-form-edit', { height: 940 });
  await app.pressButton('Delete');
  await app.captureScreenshots('recurring-form-delete');
});

test('recurring backlog and failure', async ({ app }) => {
  await app.openApp({
    data: 'empty',
    sql: `
      INSERT INTO recurring_rules (id, type, amount, category_id, payment_method_id, note,
        frequency, start_date, next_run_date, is_active)
      VALUES
        ('bus', 'expense', 280, 'transport', 'card', 'Bus fare', 'daily', '2026-02-01', '2026-02-01', 1),
        ('rent', 'expense', 85000, 'housing', 'card', 'Rent', 'monthly', '2026-05-01', '2026-05-01', 1);
      CREATE TRIGGER fail_rent BEFORE INSERT ON transactions WHEN NEW.recurring_id = 'rent'
      BEGIN SELECT RAISE(ABORT, 'database or disk is full'); END`,
  });
  await app.openDrawerItem('Recurring');
  await app.getByRole('button', 'Try again').waitFor();
  await app.captureScreenshots('recurring-backlog');
  await app.pressButton(/^Bus fare, .*Daily/);
  await app.pressButton('Save recurring item');
  await app.captureScreenshots('recurring-form-backfill');
  await app.pressButton('Add 47 transactions');
  await expect(app.page.getByText('Added 47 transactions for Bus fare.')).toBeVisible();
});

test('reminder onboarding', async ({ app }) => {
  await app.openApp();
  for (const name of ['Get started', /^Continue with/, 'Continue', 'Not now']) {
    await app.pressButton(name);
  }
  await app.captureScreenshots('onboarding-reminders');
});
