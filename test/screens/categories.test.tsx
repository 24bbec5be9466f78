import { screen } from '@testing-library/react-native';

import { listCategories } from '../../src/database/categoryRepository';
import { createCategory } from '../../src/services/categoryService';
import { createPaymentMethod } from '../../src/services/paymentMethodService';
import {
  fillField,
  openDrawerItem,
  pressButton,
  pressByRole,
  renderApp,
} from '../helpers/renderApp';
import { saveTransactions } from '../helpers/testContext';

async function seedCustomRecords(context) {
  const input = { name: 'Pets', type: 'expense', icon: 'paw-outline', color: '#F97316' };
  const category = await createCategory(context, input);
  const paymentMethod = await createPaymentMethod(context, 'Amex');
  const overrides = { categoryId: category.id, paymentMethodId: paymentMethod.id };
  await saveTransactions(context, [overrides, overrides, {}]);
}

async function openCategories() {
  const context = await renderApp({ seed: seedCustomRecords });
  await openDrawerItem('Categories');
  return context;
}

function queryButton(name) {
  return screen.queryByRole('button', { name });
}

test('rows show their usage counts', async () => {
  await openCategories();

  expect(queryButton('Pets, 2 transactions')).toBeOnTheScreen();
  expect(queryButton('Travel, No transactions')).toBeOnTheScreen();
});

test('a new category takes the type of the segment and the chosen icon and colour', async () => {
  const context = await openCategories();
  await pressByRole('tab', 'Income');
  await pressButton('New category');
  await fillField('Name', 'Tips');
  await pressByRole('radio', 'cash');
  await pressByRole('radio', 'Teal');

  await pressButton('Save category');

  expect((await listCategories(context.database)).at(-1)).toMatchObject({
    name: 'Tips',
    type: 'income',
    icon: 'cash-outline',
    color: '#14B8A6',
  });
});

test('a taken name is an inline error', async () => {
  await openCategories();
  await pressButton('New category');
  await fillField('Name', ' FÓOD ');

  await pressButton('Save category');

  expect(screen.getByText('You already have one with this name.')).toBeOnTheScreen();
});

test('a built-in category can be renamed', async () => {
  await openCategories();
  await pressButton(/^Food,/);
  await fillField('Name', 'Eating out');

  await pressButton('Save category');

  expect(queryButton('Eating out, 1 transaction')).toBeOnTheScreen();
});

test('a built-in category has no delete button', async () => {
  await openCategories();

  await pressButton(/^Food,/);

  expect(queryButton('Save category')).toBeOnTheScreen();
  expect(queryButton('Delete category')).toBeNull();
});

test('deleting a category moves its transactions to the chosen one', async () => {
  await openCategories();
  await pressButton(/^Pets,/);
  await pressButton('Delete category');
  await pressButton('Food');

  await pressButton('Move and delete');

  expect(queryButton(/^Pets,/)).toBeNull();
  expect(queryButton('Food, 3 transactions')).toBeOnTheScreen();
});

test('deleting a payment method moves its transactions to the chosen one', async () => {
  await openCategories();
  await pressByRole('tab', 'Payment');
  await pressButton(/^Amex,/);
  await pressButton('Delete payment method');
  await pressButton('Cash');

  await pressButton('Move and delete');

  expect(queryButton(/^Amex,/)).toBeNull();
  expect(queryButton('Cash, 2 transactions')).toBeOnTheScreen();
});
