import { test, type OpenOptions, type PreviewDriver } from '../node/previewDriver';

async function pressButtons(app: PreviewDriver, names: (string | RegExp)[]) {
  for (const name of names) await app.pressButton(name);
}

/** The form stays in the document behind a sheet, so the press is limited to the sheet. */
function pressInDialog(app: PreviewDriver, name: string) {
  return app.page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
}

/** Waits for Home first: covered before it has loaded, it keeps a skeleton that blocks a capture. */
async function openForm(app: PreviewDriver, options: OpenOptions) {
  await app.openApp(options);
  await app.page.getByTestId('balance').waitFor();
  await app.pressButton('Add transaction');
}

test('new transaction', async ({ app }) => {
  await openForm(app, { data: 'sample' });
  await app.captureScreenshots('transaction-form-empty');
  await app.pressButton('Save expense');
  await app.captureScreenshots('transaction-form-errors');
  await pressButtons(app, ['9', 'Decimal point', '5', '0', 'Plus', '3', 'Food']);
  await app.captureScreenshots('transaction-form-filled');
  await app.fillField('Note', 'c');
  await app.captureScreenshots('transaction-form-suggestions');
});

test('sheets and income', async ({ app }) => {
  await openForm(app, { data: 'empty' });
  await pressButtons(app, ['2', '5', 'More categories']);
  await app.captureScreenshots('transaction-form-categories');
  await pressInDialog(app, 'Education');
  await app.pressButton('Date: Today');
  await app.captureScreenshots('transaction-form-date');
  await pressButtons(app, ['Yesterday', /^Payment method: /]);
  await app.captureScreenshots('transaction-form-payment-methods');
  await pressInDialog(app, 'Cash');
  await app.getByRole('tab', 'Income').click();
  await pressButtons(app, ['Multiply', ...'999999999', 'Salary']);
  await app.captureScreenshots('transaction-form-income');
  await app.pressButton('Close');
  await app.captureScreenshots('transaction-form-discard');
});

test('receipts', async ({ app }) => {
  await openForm(app, { data: 'empty' });
  await pressButtons(app, ['1', '2', 'Decimal point', '5', 'Food']);
  await app.pressButton('Add receipt');
  await app.captureScreenshots('transaction-form-receipt-menu');
  await app.pressButton('Take a photo');
  await app.captureScreenshots('transaction-form-camera');
  await pressButtons(app, ['Take photo', 'Add receipt', 'Take a photo', 'Take photo']);
  await app.fillField('Note', 'Lunch');
  await pressButtons(app, ['Save expense', /^Lunch,/]);
  await app.captureScreenshots('transaction-form-edit');
  await app.pressButton('View receipt 1');
  await app.captureScreenshots('transaction-form-receipt-viewer');
});

test('failures', async ({ app }) => {
  await openForm(app, {
    data: 'empty',
    simulate: 'camera-denied',
    sql: `CREATE TRIGGER fail_insert BEFORE INSERT ON transactions
          BEGIN SELECT RAISE(ABORT, 'database or disk is full'); END`,
  });
  await pressButtons(app, ['8', 'Food', 'Add receipt', 'Take a photo']);
  await app.captureScreenshots('transaction-form-camera-denied');
  await app.getByRole('button', 'Close').last().click();
  await app.pressButton('Save expense');
  await app.captureScreenshots('transaction-form-save-failed');
});

test('small phones', async ({ app }) => {
  await app.page.setViewportSize({ width: 320, height: 568 });
  await openForm(app, { data: 'empty' });
  await app.pressButton('Save expense');
  await app.captureScreenshots('transaction-form-small-phone-errors');
  await pressButtons(app, ['4', '2', 'More categories']);
  await app.captureScreenshots('transaction-form-small-phone-categories');
  await pressInDialog(app, 'Personal care');
  await app.captureScreenshots('transaction-form-small-phone');
  await pressButtons(app, ['Expense. Switch to income', ...'99999999', 'Salary']);
  await app.captureScreenshots('transaction-form-small-phone-income');
  await app.page.setViewportSize({ width: 360, height: 640 });
  await app.captureScreenshots('transaction-form-short-phone');
  await app.page.setViewportSize({ width: 375, height: 718 });
  await app.captureScreenshots('transaction-form-medium-phone');
});

test('large text', async ({ app }) => {
  // The preview reports a fontScale of 1. The shorter window selects the layout for 2.
  await app.page.setViewportSize({ width: 390, height: 780 });
  await openForm(app, { data: 'extreme', currency: 'KWD' });
  await pressButtons(app, ['9', 'Plus', '3']);
  await app.captureScreenshots('transaction-form-large-text', { textScale: 2 });
  await app.pressButton('More categories');
  await app.captureScreenshots('transaction-form-large-text-categories', { textScale: 2 });
  await pressInDialog(app, 'New category');
  await app.captureScreenshots('transaction-form-large-text-new-category', { textScale: 2 });
});
