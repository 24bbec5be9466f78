import { fireEvent, screen } from '@testing-library/react-native';

import { saveTestBudget } from '../helpers/budgets';
import { fillField, pickDate, pressButton, pressByRole, settleApp } from '../helpers/renderApp';
import { failWrites, saveTransactions, TODAY } from '../helpers/testContext';
import {
  chooseCategory,
  enterTransaction,
  listSavedTransactions,
  LUNCH,
  openLunchForm,
  openNewForm,
  pressKeys,
  queryButton,
} from '../helpers/transactionForm';

describe('a new transaction', () => {
  test('an expense needs only its digits, a category and Save', async () => {
    const context = await openNewForm();

    await enterTransaction({ amount: '12.50', category: 'Food' });

    expect(await listSavedTransactions(context)).toMatchObject([
      { type: 'expense', amount: 1250, categoryId: 'food', paymentMethodId: 'card', date: TODAY },
    ]);
    expect(screen.getByText('Expense saved')).toBeOnTheScreen();
    expect(queryButton('Save expense')).toBeNull();
  });

  test('the Income tab saves an income', async () => {
    const context = await openNewForm();

    await enterTransaction({ type: 'income', amount: '3200', category: 'Salary' });

    expect(await listSavedTransactions(context)).toMatchObject([
      { type: 'income', amount: 320_000 },
    ]);
  });

  test('switching the type and back keeps the category', async () => {
    await openNewForm();
    await chooseCategory('Food');

    await pressByRole('tab', 'Income');
    await pressByRole('tab', 'Expense');

    expect(queryButton('Food')).toBeSelected();
  });

  test('an empty form names what is missing', async () => {
    await openNewForm();

    await pressButton('Save expense');

    expect(screen.getByText('Enter an amount.')).toBeOnTheScreen();
    expect(screen.getByText('Choose a category.')).toBeOnTheScreen();
  });

  test('a double tap on Save writes once', async () => {
    const context = await openNewForm();
    pressKeys('5');
    await chooseCategory('Food');
    const saveButton = queryButton('Save expense');

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await settleApp();

    expect(await listSavedTransactions(context)).toHaveLength(1);
  });

  test('a failed write keeps the contents and gives the cause', async () => {
    await openNewForm({ seed: (context) => failWrites(context, 'transactions') });

    await enterTransaction({ amount: '12.50', category: 'Food', note: 'Lunch' });

    expect(screen.getByText(/out of storage/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Amount: €12.50')).toBeOnTheScreen();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Lunch');
  });

  test('closing after a key press asks first', async () => {
    await openNewForm();
    pressKeys('5');

    await pressButton('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('closing an untouched form does not ask', async () => {
    await openNewForm();

    await pressButton('Close');

    expect(queryButton('Add transaction')).toBeOnTheScreen();
  });
});

describe('categories, payment method, date and note', () => {
  test('a frequently used category has a tile', async () => {
    await openNewForm({ seed: (context) => saveTransactions(context, [{ categoryId: 'travel' }]) });

    expect(queryButton('Travel')).toBeOnTheScreen();
  });

  test('a category chosen in the sheet gets a selected tile', async () => {
    await openNewForm();

    await chooseCategory('Education');

    expect(queryButton('Education')).toBeSelected();
  });

  test('a new category is created and selected without leaving the form', async () => {
    await openNewForm();
    pressKeys('30');
    await pressButton('More categories');
    await pressButton('New category');
    await fillField('Name', 'Pets');

    await pressButton('Save category');

    expect(queryButton('Pets')).toBeSelected();
    expect(screen.getByLabelText('Amount: €30')).toBeOnTheScreen();
  });

  test('the next form starts with the last payment method', async () => {
    await openNewForm();
    await enterTransaction({ amount: '5', category: 'Food', paymentMethod: 'Wallet' });

    await pressButton('Add transaction');

    expect(queryButton('Payment method: Wallet')).toBeOnTheScreen();
  });

  test('a deleted last payment method falls back to Card', async () => {
    await openNewForm({ preferences: { lastPaymentMethodId: 'deleted-id' } });

    expect(queryButton('Payment method: Card')).toBeOnTheScreen();
  });

  test('Yesterday is one tap in the date sheet', async () => {
    const context = await openNewForm();
    await pressButton('Date: Today');

    await pressButton('Yesterday');
    await enterTransaction({ amount: '5', category: 'Food' });

    expect(await listSavedTransactions(context)).toMatchObject([{ date: '2026-05-17' }]);
  });

  test('the picker sets any other date', async () => {
    await openNewForm();
    await pressButton('Date: Today');
    await pressButton('Pick a date');

    await pickDate('2026-04-03');

    expect(queryButton('Date: Fri 3 Apr')).toBeOnTheScreen();
  });

  test('a note suggestion fills the note, category and payment method', async () => {
    await openNewForm({ seed: (context) => saveTransactions(context, [LUNCH]) });
    await fillField('Note', 'lu');

    await pressButton('Use Lunch, Food, Cash');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Lunch');
    expect(queryButton('Food')).toBeSelected();
    expect(queryButton('Payment method: Cash')).toBeOnTheScreen();
  });

  test('a note of 201 characters is an inline error', async () => {
    await openNewForm();

    await enterTransaction({ amount: '5', category: 'Food', note: 'n'.repeat(201) });

    expect(screen.getByText('Keep the note to 200 characters.')).toBeOnTheScreen();
  });
});

describe('an existing transaction', () => {
  test('new digits replace its amount and leave the rest', async () => {
    const context = await openLunchForm();

    pressKeys('14');
    await pressButton('Save expense');

    expect(await listSavedTransactions(context)).toMatchObject([{ ...LUNCH, amount: 1400 }]);
  });

  test('Duplicate saves a copy dated today', async () => {
    const context = await openLunchForm();

    await pressButton('Duplicate');
    await pressButton('Save expense');

    expect(await listSavedTransactions(context)).toMatchObject([{ ...LUNCH, date: TODAY }, LUNCH]);
  });

  test('Delete confirms, closes the form and offers Undo', async () => {
    const context = await openLunchForm();

    await pressButton('Delete');
    await pressButton('Delete');

    expect(await listSavedTransactions(context)).toEqual([]);
    expect(queryButton('Save expense')).toBeNull();
    expect(screen.getByText('Undo')).toBeOnTheScreen();
  });
});

describe('the snackbar after a save', () => {
  async function seedBudget(context) {
    await saveTestBudget(context, { totalLimit: 10_000 });
    await saveTransactions(context, [{ amount: 7000 }]);
  }

  test.each([
    ['9.99', 'Expense saved'],
    ['10', 'You have used 80% of your May budget.'],
    ['42.50', 'You are €12.50 over your May budget.'],
  ])('adding %s to 70.00 of a 100.00 budget shows "%s"', async (amount, expectedText) => {
    await openNewForm({ seed: seedBudget });

    await enterTransaction({ amount, category: 'Food' });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('masks the excess while amounts are hidden', async () => {
    await openNewForm({ seed: seedBudget, preferences: { areAmountsHidden: true } });

    await enterTransaction({ amount: '42.50', category: 'Food' });

    expect(screen.getByText('You are €•••• over your May budget.')).toBeOnTheScreen();
  });
});
