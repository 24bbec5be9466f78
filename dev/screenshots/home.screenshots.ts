import { test } from '../node/previewDriver';

test('home and analytics with records', async ({ app }) => {
  await app.openApp({ data: 'sample' });
  await app.captureScreenshots('home-full');
  await app.captureScreenshots('home-whole-page', { height: 1700 });
  await app.pressButton('Hide amounts');
  await app.captureScreenshots('home-amounts-hidden');
  await app.pressButton('Show amounts');

  await app.getByRole('tab', 'Analytics').click();
  await app.captureScreenshots('analytics-spending');
  await app.captureScreenshots('analytics-whole-page', { height: 1500 });
  await app.getByRole('radio', 'Income').click();
  await app.captureScreenshots('analytics-income');
  await app.pressButton('Next month');
  await app.captureScreenshots('analytics-future-month');
  await app.pressButton('Jun 2026');
  await app.captureScreenshots('analytics-month-sheet');
});

test('home and analytics without records', async ({ app }) => {
  await app.openApp({ data: 'empty' });
  await app.captureScreenshots('home-empty');
  await app.getByRole('tab', 'Analytics').click();
  await app.captureScreenshots('analytics-empty');
});

test('load errors of the screens that read transactions', async ({ app }) => {
  await app.openApp({
    data: 'empty',
    sql: `ALTER TABLE transactions RENAME TO unavailable_transactions;
          ALTER TABLE daily_totals RENAME TO unavailable_totals`,
  });
  await app.captureScreenshots('home-error');
  await app.getByRole('tab', 'Analytics').click();
  await app.captureScreenshots('analytics-error');
  for (const screenName of ['Transactions', 'Calendar', 'Categories']) {
    await app.openDrawerItem(screenName);
    await app.captureScreenshots(`${screenName.toLowerCase()}-error`);
  }
});
