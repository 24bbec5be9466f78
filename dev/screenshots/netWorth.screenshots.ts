import { test } from '../node/previewDriver';

const NEGATIVE_NET_WORTH_SQL = `
  DELETE FROM net_worth_items WHERE kind IN ('pension', 'vehicle', 'investment');
  UPDATE net_worth_snapshots SET asset_amount = asset_amount - 4200000`;
const NO_NET_WORTH_SQL = `
  DELETE FROM net_worth_items; DELETE FROM net_worth_snapshots; DELETE FROM loans`;

test('net worth with sample data', async ({ app }) => {
  await app.openApp({ data: 'sample' });
  await app.getByRole('button', /^Net worth.*Assets/).scrollIntoViewIfNeeded();
  await app.captureScreenshots('net-worth-card-full');
  await app.pressButton(/^Net worth/);
  await app.page.getByText('Month by month').waitFor();
  await app.captureScreenshots('net-worth-full', { height: 1620 });
  await app.pressButton(/^Index fund/);
  await app.captureScreenshots('net-worth-edit-item');
  await app.pressButton('Delete asset');
  await app.captureScreenshots('net-worth-delete-item');
});

test('negative net worth', async ({ app }) => {
  await app.openApp({ data: 'sample', sql: NEGATIVE_NET_WORTH_SQL });
  await app.openDrawerItem('Net Worth');
  await app.page.getByText('Month by month').waitFor();
  await app.captureScreenshots('net-worth-negative');
});

test('first net worth item', async ({ app }) => {
  await app.openApp({ data: 'sample', sql: NO_NET_WORTH_SQL });
  await app.getByRole('button', /Add your first asset/).scrollIntoViewIfNeeded();
  await app.captureScreenshots('net-worth-card-empty');
  await app.pressButton(/^Net worth/);
  await app.captureScreenshots('net-worth-empty');
  await app.pressButton('Add a liability');
  await app.captureScreenshots('net-worth-new-item');
  await app.getByRole('tab', 'Asset').click();
  await app.fillField('Name', 'Savings account');
  await app.fillField('What it’s worth today', '4200');
  await app.pressButton('Save');
  await app.page.getByText('Month by month').waitFor();
  await app.captureScreenshots('net-worth-first-month');
});
