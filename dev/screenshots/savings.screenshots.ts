import { test } from '../node/previewDriver';

test('emergency fund with sample data', async ({ app }) => {
  await app.openApp({ data: 'sample' });
  await app.openDrawerItem('Emergency Fund');
  await app.captureScreenshots('emergency-fund-building', { height: 1200 });
  await app.pressButton('Add contribution');
  await app.pressButton(/^The rest/);
  await app.captureScreenshots('emergency-fund-contribution-sheet');
  await app.pressButton('Save contribution');
  await app.page.getByText('Secure', { exact: true }).waitFor();
  await app.captureScreenshots('emergency-fund-secure');
  await app.pressButton('Withdraw');
  await app.fillField('Amount', '99999');
  await app.pressButton('Save withdrawal');
  await app.captureScreenshots('emergency-fund-withdrawal-invalid');
  await app.pressButton('Close');
  await app.pressButton('Discard');
  await app.pressButton('Edit emergency fund');
  await app.captureScreenshots('emergency-fund-form-edit');
});

test('goals with sample data', async ({ app }) => {
  await app.openApp({ data: 'sample' });
  await app.getByRole('button', /^House deposit/).scrollIntoViewIfNeeded();
  await app.captureScreenshots('home-goals');

  await app.openDrawerItem('Goals');
  await app.captureScreenshots('goals-full', { height: 1100 });
  await app.pressButton(/^Gravel bike/);
  await app.captureScreenshots('goal-detail-achieved');
  await app.pressButton('Back');
  await app.pressButton(/^Japan in spring/);
  await app.captureScreenshots('goal-detail-open');
  await app.pressButton(/^Withdrawal/);
  await app.captureScreenshots('goal-detail-remove-entry-dialog');
  await app.pressButton('Cancel');
  await app.pressButton('More options');
  await app.captureScreenshots('goal-detail-menu');
  await app.pressButton('Edit goal');
  await app.captureScreenshots('goal-form-edit');
});

test('savings from an empty app', async ({ app }) => {
  await app.openApp({ data: 'empty' });
  await app.openDrawerItem('Emergency Fund');
  await app.captureScreenshots('emergency-fund-empty');
  await app.pressButton('Set up my fund');
  await app.fillField('Essential monthly expenses', '10000000000');
  await app.fillField('Months to cover', '24');
  await app.pressButton('Save fund');
  await app.captureScreenshots('emergency-fund-low-largest-target');

  await app.openDrawerItem('Goals');
  await app.captureScreenshots('goals-empty');
  await app.pressButton('Create a goal');
  await app.pressButton('Save goal');
  await app.captureScreenshots('goal-form-invalid');
});

test('an overdue goal with a long name and the largest target', async ({ app }) => {
  await app.openApp({
    data: 'empty',
    sql: `INSERT INTO goals VALUES ('overdue', 'A very long sailing trip around the world with the family',
      'sunny-outline', '#14B8A6', 1000000000000, 450000000000, '2026-03-01', NULL)`,
  });
  await app.openDrawerItem('Goals');
  await app.captureScreenshots('goals-overdue');
  await app.pressButton(/^A very long/);
  await app.captureScreenshots('goal-detail-overdue');
});
