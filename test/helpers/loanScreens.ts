import { fillField, openDrawerItem, pressButton, renderApp } from './renderApp';

/** 100,000.00 at 12% over 12 months. Resolves with the test context. */
export async function fillNewLoanForm() {
  const context = await renderApp();
  await openDrawerItem('Loans');
  await pressButton('Add a loan');
  await fillField('Name', 'Car loan');
  await fillField('Amount borrowed', '100000');
  await fillField('Yearly interest', '12');
  await fillField('Duration', '12');
  return context;
}

export async function recordPayment() {
  await pressButton('Record payment');
  await pressButton('Confirm payment');
}
