import { test } from '../node/previewDriver';

const LOW_INCOME_SQL = `
  UPDATE transactions SET amount = amount / 3 WHERE type = 'income' AND date < '2026-05-01'`;

test('health', async ({ app }) => {
  await app.openApp({ data: 'sample', sql: LOW_INCOME_SQL });
  await app.openDrawerItem('Health');
  await app.captureScreenshots('health-full', { height: 1820 });
  await app.pressButton('Previous month');
  await app.captureScreenshots('health-overspending', { height: 1820 });
  await app.pressButton('Next month');
  await app.pressButton('Next month');
  await app.captureScreenshots('health-future-month');
});

test('health without records', async ({ app }) => {
  await app.openApp({ data: 'empty' });
  await app.openDrawerItem('Health');
  await app.captureScreenshots('health-not-enough-data', { height: 1560 });
});
