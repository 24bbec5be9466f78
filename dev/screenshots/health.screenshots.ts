import { test } from '../node/previewDriver';

const LOW_INCOME_SQL = `
  UPDATE transactions SET amount = amount / 3 WHERE type = 'income' AND date < '2026-05-01'`;

test('health', async ({ app }) => {
  await app.openApp({ data: 'sample', sql: LOW_INCOME_SQL });
  await app.openDrawerItem('Health');
  await app.page.getByText('May so far').waitFor();
  await app.captureScreenshots('health-full', { height: 1960 });
  await app.pressButton('Previous month');
  await app.page.getByText('April check-up').waitFor();
  await app.captureScreenshots('health-overspending', { height: 1960 });
  await app.pressButton('Next month');
  await app.pressButton('Next month');
  await app.page.getByText('No income in June').waitFor();
  await app.captureScreenshots('health-future-month');
});

test('health without records', async ({ app }) => {
  await app.openApp({ data: 'empty' });
  await app.openDrawerItem('Health');
  await app.page.getByText('No income in May').waitFor();
  await app.captureScreenshots('health-not-enough-data', { height: 1620 });
});
