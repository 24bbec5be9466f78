import { test } from '../node/previewDriver';

test('budgets with sample data', async ({ app }) => {
  await app.openApp({ data: 'sample' });
  await app.getByRole('button', /^Safe to spend today:/).scrollIntoViewIfNeeded();
  await app.captureScreenshots('home-safe-to-spend');
  await app.pressButton(/^Safe to spend today:/);
  await app.captureScreenshots('home-safe-to-spend-sheet');
  await app.pressButton('Open budget');
  await app.captureScreenshots('budgets-full', { height: 1500 });
  await app.pressButton('More options');
  await app.captureScreenshots('budgets-menu');
  await app.pressButton('Copy last month');
  await app.captureScreenshots('budgets-copy-dialog');
  await app.pressButton('Cancel');

  await app.pressButton('Edit budget');
  await app.captureScreenshots('budget-form-edit');
  await app.fillField('Monthly limit', '300');
  await app.fillField('Food limit', '12.345');
  await app.pressButton('Save budget');
  await app.captureScreenshots('budget-form-invalid');
  await app.pressButton('Close');
  await app.pressButton('Discard');

  await app.pressButton('Next month');
  await app.captureScreenshots('budgets-empty');
  await app.pressButton('June 2026');
  await app.pressButton('February 2026');
  await app.captureScreenshots('budgets-over', { height: 1500 });
});

test('budgets before the first one is set', async ({ app }) => {
  await app.openApp({ data: 'sample', sql: 'DELETE FROM budgets' });
  await app.getByRole('button', /^Set a budget for May/).waitFor();
  await app.getByRole('button', /^Safe to spend today/).scrollIntoViewIfNeeded();
  await app.captureScreenshots('home-no-budget');
  await app.pressButton(/^Set a budget for May/);
  await app.captureScreenshots('budget-form-new');
  await app.fillField('Monthly limit', '10000000000');
  await app.fillField('Food limit', '10000000000');
  await app.pressButton('Save budget');
  await app.openDrawerItem('Budgets');
  await app.captureScreenshots('budgets-largest-amounts');
});
