import { test } from '../node/previewDriver';

const LARGEST_LOAN_SQL = `INSERT INTO loans VALUES ('largest',
  'Mortgage on the house by the lake, shared with all of family', 1000000000000, 3.875, 4101946187,
  '2016-01-31', 480, 121, 'housing', 'bank-transfer', 1)`;

test('loan list, detail and sheets', async ({ app }) => {
  await app.openApp({ data: 'sample' });
  await app.openDrawerItem('Loans');
  await app.page.getByText('Total owed').waitFor();
  await app.captureScreenshots('loans-full');
  await app.pressButton(/Laptop.*Paid off/);
  await app.page.getByText('Repaid in full').waitFor();
  await app.captureScreenshots('loan-detail-closed', { height: 980 });
  await app.pressButton('Back');
  await app.pressButton(/Car loan.*repaid/);
  await app.page.getByText('Still owed').waitFor();
  await app.captureScreenshots('loan-detail-open', { height: 1160 });
  await app.pressButton(/What if I pay more/);
  await app.captureScreenshots('loan-detail-what-if');
  await app.pressButton('Close');
  await app.pressButton('See all 48');
  await app.captureScreenshots('loan-schedule-full');
  await app.pressButton('Back');
  await app.pressButton('Record payment');
  await app.captureScreenshots('loan-detail-record-payment');
  await app.pressButton('Confirm payment');
  await app.page.getByText('29 instalments left').waitFor();
  await app.pressButton('More options');
  await app.captureScreenshots('loan-detail-menu');
  await app.pressButton('See its expenses');
  await app.captureScreenshots('loan-expenses');
  await app.pressButton('Back');
  await app.pressButton('More options');
  await app.pressButton('Undo last payment');
  await app.captureScreenshots('loan-detail-undo-payment');
  await app.pressButton('Cancel');
  await app.pressButton('More options');
  await app.pressButton('Delete loan');
  await app.captureScreenshots('loan-detail-delete');
});

test('loan form', async ({ app }) => {
  await app.openApp({ data: 'empty' });
  await app.openDrawerItem('Loans');
  await app.captureScreenshots('loans-empty');
  await app.pressButton('Add a loan');
  await app.captureScreenshots('loan-form-blank');
  await app.fillField('Name', 'Kitchen');
  await app.fillField('Amount borrowed', '100000');
  await app.fillField('Yearly interest', '12');
  await app.fillField('Duration', '12');
  await app.captureScreenshots('loan-form-suggested', { height: 1140 });
  await app.fillField('Monthly instalment', '900');
  await app.pressButton('Save loan');
  await app.captureScreenshots('loan-form-error');
  await app.fillField('Monthly instalment', '20000');
  await app.fillField('Payments already made', '6');
  await app.captureScreenshots('loan-form-overridden');
  await app.pressButton('Save loan');
  await app.page.getByText('You’re debt-free').waitFor();
  await app.captureScreenshots('loans-all-closed');
});

test('largest overdue loan', async ({ app }) => {
  await app.openApp({ data: 'empty', sql: LARGEST_LOAN_SQL });
  await app.openDrawerItem('Loans');
  await app.captureScreenshots('loans-largest');
  await app.pressButton(/Mortgage.*repaid/);
  await app.getByRole('button', 'See all 480').waitFor();
  await app.captureScreenshots('loan-detail-largest', { height: 1300 });
  await app.pressButton('See all 480');
  await app.captureScreenshots('loan-schedule-largest');
});
