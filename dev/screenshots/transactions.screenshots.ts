import { expect, test, type PreviewDriver } from '../node/previewDriver';

const SEARCH_LABEL = 'Search notes and categories';

function getRows({ page }: PreviewDriver) {
  return page.getByTestId('transaction-list').getByLabel(/, [+−]€/);
}

async function swipeRow(app: PreviewDriver, rowIndex: number) {
  const box = await getRows(app).nth(rowIndex).boundingBox();
  if (box === null) throw new Error(`rowIndex ${rowIndex} is not visible`);
  await app.page.mouse.move(box.x + box.width - 20, box.y + 20);
  await app.page.mouse.down();
  await app.page.mouse.move(box.x + 60, box.y + 20, { steps: 8 });
  await app.page.mouse.up();
}

test('transactions list, search and selection', async ({ app }) => {
  await app.openApp({ data: 'sample' });
  await app.openDrawerItem('Transactions');
  await app.captureScreenshots('transactions-full');

  await swipeRow(app, 1);
  await app.captureScreenshots('transactions-swiped');
  await app.pressButton('Delete');
  await app.captureScreenshots('transactions-delete-dialog');
  await app.pressButton('Delete');
  await expect(app.getByRole('button', 'Undo')).toBeVisible();
  await app.captureScreenshots('transactions-deleted');
  await app.pressButton('Undo');

  await app.fillField(SEARCH_LABEL, 'grocries');
  await expect(app.page.getByText(/^Showing results for/)).toBeVisible();
  await app.captureScreenshots('transactions-corrected');
  await app.fillField(SEARCH_LABEL, 'zeppelin');
  await expect(app.page.getByText('No matching transactions')).toBeVisible();
  await app.captureScreenshots('transactions-no-results');
  await app.pressButton('Show all transactions');

  await getRows(app).first().click({ delay: 700 });
  await getRows(app).nth(2).click();
  await app.captureScreenshots('transactions-selection');
  await app.pressButton('Select all');
  await expect(app.getByRole('button', 'Select all')).toBeDisabled();
  await app.pressButton('Change category');
  await app.captureScreenshots('transactions-mixed-selection');
});

test('transactions filters', async ({ app }) => {
  await app.openApp({ data: 'sample' });
  await app.openDrawerItem('Transactions');
  await app.pressButton('Filter by date');
  await app.captureScreenshots('transactions-date-filter');
  await app.getByRole('radio', 'This month').click();

  await app.pressButton('Filter by category');
  await app.getByRole('checkbox', 'Food').click();
  await app.getByRole('checkbox', 'Transport').click();
  await app.captureScreenshots('transactions-category-filter');
  await app.pressButton('Done');

  await app.pressButton('Filter by type');
  await app.captureScreenshots('transactions-type-filter');
  await app.getByRole('radio', 'Expenses').click();

  await app.pressButton('Filter by payment method');
  await app.getByRole('checkbox', 'Card').click();
  await app.captureScreenshots('transactions-payment-filter');
  await app.pressButton('Done');

  await app.pressButton('Filter by amount');
  await app.fillField('Minimum', '10');
  await app.fillField('Maximum', '5');
  await app.pressButton('Apply');
  await app.captureScreenshots('transactions-amount-error');
  await app.fillField('Maximum', '50');
  await app.pressButton('Apply');
  await app.captureScreenshots('transactions-filtered');

  await app.pressButton('Filters');
  await app.captureScreenshots('transactions-filter-menu');
});

test('transactions without records', async ({ app }) => {
  await app.openApp({ data: 'empty' });
  await app.openDrawerItem('Transactions');
  await app.captureScreenshots('transactions-empty');
});
