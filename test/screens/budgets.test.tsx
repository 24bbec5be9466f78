import { screen } from '@testing-library/react-native';

import { findBudget } from '../../src/database/budgetRepository';
import { insertCategories } from '../../src/database/categoryRepository';
import { saveTestBudget } from '../helpers/budgets';
import { fillField, openDrawerItem, pressButton, renderApp } from '../helpers/renderApp';
import { openScreenAndSuspendReads } from '../helpers/suspendReads';
import { failWrites, saveTransactions } from '../helpers/testContext';
import { enterTransaction } from '../helpers/transactionForm';

async function openBudgets(seed) {
  const context = await renderApp({ seed });
  await openDrawerItem('Budgets');
  return context;
}

async function openNewBudgetForm(seed) {
  const context = await openBudgets(seed);
  await pressButton('Set a budget');
  return context;
}

async function seedAprilAndMay(context) {
  await saveTestBudget(context, { month: '2026-04', totalLimit: 50000 });
  await saveTestBudget(context, { limits: { food: 2000 } });
}

function seedManyCategories({ database }) {
  const categories = Array.from({ length: 200 }, (_, index) => ({
    id: `custom-${index}`,
    name: `Custom ${index}`,
    type: 'expense',
    icon: 'cart-outline',
    color: '#22C55E',
    isBuiltIn: false,
  }));
  return insertCategories(database, categories);
}

describe('budget form', () => {
  test('a saved budget shows its category progress', async () => {
    await openNewBudgetForm((context) => saveTransactions(context, [{ amount: 4500 }]));

    await fillField('Monthly limit', '500');
    await fillField('Food limit', '50,00');
    await pressButton('Save budget');

    expect(
      screen.getByLabelText('Food, €45.00 of €50.00, €5.00 left, Close to the limit'),
    ).toBeOnTheScreen();
  });

  test('an invalid category limit is rejected inline and kept', async () => {
    await openNewBudgetForm();

    await fillField('Monthly limit', '500');
    await fillField('Food limit', '1.234');
    await pressButton('Save budget');

    expect(screen.getByText('Use at most 2 decimals.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Food limit')).toHaveDisplayValue('1.234');
  });

  test('category limits above the total are noted', async () => {
    await openNewBudgetForm();

    await fillField('Monthly limit', '100');
    await fillField('Food limit', '130');

    expect(screen.getByText(/€30\.00 more than the monthly limit/)).toBeOnTheScreen();
  });

  test('"Use averages" fills a blank limit with the three-month average', async () => {
    await openNewBudgetForm((context) =>
      saveTransactions(context, [{ date: '2026-02-10', amount: 9000 }]),
    );

    await pressButton('Use averages');

    expect(screen.getByLabelText('Food limit')).toHaveDisplayValue('30.00');
  });

  test('a failed save shows its cause', async () => {
    const context = await openNewBudgetForm();
    await failWrites(context, 'budgets');

    await fillField('Monthly limit', '500');
    await pressButton('Save budget');

    expect(screen.getByText(/out of storage/)).toBeOnTheScreen();
  });

  test('a search reaches a category beyond the first page of 200', async () => {
    const context = await openNewBudgetForm(seedManyCategories);

    await fillField('Monthly limit', '500');
    await fillField('Search categories', 'custom 199');
    await fillField('Custom 199 limit', '25');
    await pressButton('Save budget');

    expect((await findBudget(context.database, '2026-05')).categoryLimits).toEqual([
      { categoryId: 'custom-199', limit: 2500 },
    ]);
  });

  test('an invalid limit beyond the first page stays visible after the search is cleared', async () => {
    await openNewBudgetForm(seedManyCategories);
    await fillField('Search categories', 'custom 199');
    await fillField('Custom 199 limit', '1.234');

    await fillField('Search categories', '');
    await pressButton('Save budget');

    expect(screen.getByText('Use at most 2 decimals.')).toBeOnTheScreen();
  });

  test('reopening the form shows the limit that was just saved', async () => {
    await openNewBudgetForm();
    await fillField('Monthly limit', '500');
    await pressButton('Save budget');

    await pressButton('Edit budget');

    expect(screen.getByLabelText('Monthly limit')).toHaveDisplayValue('500.00');
  });
});

describe('budgets screen', () => {
  test('"Copy last month" fills an empty month without asking', async () => {
    await openBudgets(seedAprilAndMay);
    await pressButton('Next month');

    await pressButton('Copy last month');

    expect(screen.getByText('€0.00 of €20.00')).toBeOnTheScreen();
  });

  test.each([
    ['Cancel', 10000],
    ['Replace', 50000],
  ])('"Copy last month" over a budget, then %s, leaves limit %i', async (answer, expectedLimit) => {
    const context = await openBudgets(seedAprilAndMay);

    await pressButton('More options');
    await pressButton('Copy last month');
    await pressButton(answer);

    expect((await findBudget(context.database, '2026-05')).totalLimit).toBe(expectedLimit);
  });

  test('a category opens only its transactions of that month', async () => {
    await openBudgets(async (context) => {
      await seedAprilAndMay(context);
      await saveTransactions(context, [
        { note: 'Lunch in May' },
        { note: 'Lunch in April', date: '2026-04-30' },
        { note: 'Lunch at the cinema', categoryId: 'fun' },
      ]);
    });

    await pressButton(/^Food, €10\.00 of/);

    expect(screen.getByText(/^Lunch/)).toHaveTextContent('Lunch in May');
  });

  test('Undo restores a deleted budget', async () => {
    await openBudgets(seedAprilAndMay);
    await pressButton('More options');
    await pressButton('Delete budget');
    await pressButton('Delete');
    expect(screen.getByText('No budget for May')).toBeOnTheScreen();

    await pressButton('Undo');

    expect(screen.getByText('€0.00 of €20.00')).toBeOnTheScreen();
  });

  test('a loading month shows neither the figures nor the actions of the previous one', async () => {
    await openScreenAndSuspendReads('Budgets', seedAprilAndMay);

    await pressButton('Previous month');

    expect(screen.queryByText('€0.00 of €20.00')).toBeNull();
    expect(screen.queryByRole('button', { name: 'More options' })).toBeNull();
  });

  test('the screen returns to the current month after another drawer screen', async () => {
    await openBudgets(seedAprilAndMay);
    await pressButton('Previous month');

    await openDrawerItem('Goals');
    await openDrawerItem('Budgets');

    expect(screen.getByRole('button', { name: 'May 2026' })).toBeOnTheScreen();
  });
});

describe('Home', () => {
  async function seedBudgetWithSpending(context) {
    await saveTestBudget(context, { totalLimit: 100000, limits: { fun: 1000 } });
    await saveTransactions(context, [{ amount: 30000 }]);
  }

  test('the budget card shows what is left', async () => {
    await renderApp({ seed: seedBudgetWithSpending });

    expect(screen.getByText('€700.00 left')).toBeOnTheScreen();
  });

  test('the safe-to-spend card explains its figure', async () => {
    await renderApp({ seed: seedBudgetWithSpending });

    await pressButton(/^Safe to spend today: €50\.00/);

    expect(screen.getByText('÷ 14')).toBeOnTheScreen();
  });

  test('the invitation opens the form for the current month', async () => {
    await renderApp({ seed: (context) => saveTransactions(context, [{}]) });

    await pressButton(/Set a budget for May/);

    expect(screen.getByRole('heading', { name: 'May 2026 budget' })).toBeOnTheScreen();
  });

  test.each([
    [false, 'Fun is €2.50 over its limit.'],
    [true, 'Fun is €•••• over its limit.'],
  ])('with areAmountsHidden %s the warning reads "%s"', async (areAmountsHidden, expectedText) => {
    await renderApp({ seed: seedBudgetWithSpending, preferences: { areAmountsHidden } });

    await pressButton('Add transaction');
    await enterTransaction({ amount: '12.50', category: 'Fun' });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});
