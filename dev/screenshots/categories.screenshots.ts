import { test } from '../node/previewDriver';

test('categories', async ({ app }) => {
  await app.openApp({ data: 'sample' });
  await app.openDrawerItem('Categories');
  await app.captureScreenshots('categories-expense');
  await app.pressButton('New category');
  await app.fillField('Name', 'food');
  await app.pressButton('Save category');
  await app.captureScreenshots('categories-form-error');
  await app.fillField('Name', 'Pets');
  await app.getByRole('radio', 'paw').click();
  await app.getByRole('radio', 'Orange').click();
  await app.pressButton('Save category');
  await app.getByRole('button', /^Pets,/).waitFor();
  await app.captureScreenshots('categories-added');
  await app.pressButton(/^Pets,/);
  await app.captureScreenshots('categories-edit');
  await app.pressButton('Delete category');
  await app.captureScreenshots('categories-move');
  await app.pressButton('Other');
  await app.captureScreenshots('categories-delete');
});

test('income and payment methods', async ({ app }) => {
  await app.openApp({ data: 'empty' });
  await app.openDrawerItem('Categories');
  await app.getByRole('tab', 'Income').click();
  await app.captureScreenshots('categories-income');
  await app.getByRole('tab', 'Payment').click();
  await app.pressButton('New payment method');
  await app.fillField('Name', 'Joint account');
  await app.pressButton('Save payment method');
  await app.captureScreenshots('categories-payment-methods');
  await app.pressButton(/^Joint account,/);
  await app.captureScreenshots('categories-payment-method-edit');
});
