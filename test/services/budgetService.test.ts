import { deleteBudget, findBudget } from '../../src/database/budgetRepository';
import {
  listBudgetCrossings,
  loadBudgetBreakdown,
  loadBudgetProgress,
  loadSafeToSpend,
} from '../../src/services/budgetProgressService';
import { copyPreviousBudget, loadBudgetFormData } from '../../src/services/budgetService';
import { saveTestBudget } from '../helpers/budgets';
import { saveTestLoan } from '../helpers/loanFixtures';
import {
  buildTransactionInput,
  createTestContext,
  failWrites,
  saveTransactions,
  TODAY,
} from '../helpers/testContext';

let context;

beforeEach(async () => {
  context = await createTestContext();
});

describe('saving a budget', () => {
  test('a second save replaces every limit of the month', async () => {
    await saveTestBudget(context, { limits: { food: 2000, fun: 1000 } });

    await saveTestBudget(context, { totalLimit: 20000, limits: { food: 3000 } });

    expect(await findBudget(context.database, '2026-05')).toMatchObject({
      totalLimit: 20000,
      categoryLimits: [{ categoryId: 'food', limit: 3000 }],
    });
  });

  test.each([
    [{ totalLimit: 0 }, 'validation.amountNotPositive'],
    [{ limits: { food: 1_000_000_000_001 } }, 'validation.amountTooLarge'],
    [{ month: '2026-13' }, 'validation.dateInvalid'],
  ])('%j is refused', async (overrides, messageKey) => {
    await expect(saveTestBudget(context, overrides)).rejects.toMatchObject({ messageKey });
  });

  test('a failed save keeps the stored budget', async () => {
    await saveTestBudget(context);
    await failWrites(context, 'budget_category_limits');

    await expect(saveTestBudget(context, { totalLimit: 1, limits: { food: 1 } })).rejects.toThrow();

    expect((await findBudget(context.database, '2026-05')).totalLimit).toBe(10000);
  });

  test('copyPreviousBudget copies December to January', async () => {
    await saveTestBudget(context, { month: '2025-12', limits: { food: 2000 } });

    await copyPreviousBudget(context, '2026-01');

    expect(await findBudget(context.database, '2026-01')).toMatchObject({
      totalLimit: 10000,
      categoryLimits: [{ categoryId: 'food', limit: 2000 }],
    });
  });

  test('copyPreviousBudget rejects when the previous month has no budget', async () => {
    await expect(copyPreviousBudget(context, '2026-05')).rejects.toMatchObject({
      messageKey: 'errors.notFound',
    });
  });

  test('deleteBudget deletes the category limits too', async () => {
    await saveTestBudget(context, { limits: { food: 2000 } });

    await deleteBudget(context.database, '2026-05');

    expect(await context.database.selectAll('SELECT * FROM budget_category_limits')).toEqual([]);
  });
});

describe('budget progress', () => {
  test('spent counts only the expenses of the month', async () => {
    await saveTestBudget(context);
    await saveTransactions(context, [
      { date: '2026-04-30', amount: 1 },
      { date: '2026-05-01', amount: 20 },
      { date: '2026-05-31', amount: 300 },
      { date: '2026-06-01', amount: 4000 },
      { type: 'income', amount: 50000 },
    ]);

    expect((await loadBudgetProgress(context.database, '2026-05')).spent).toBe(320);
  });

  test('spending in a category without a limit is listed separately', async () => {
    await saveTestBudget(context, { limits: { food: 2000 } });
    await saveTransactions(context, [{ amount: 500 }, { categoryId: 'fun', amount: 700 }]);

    const breakdown = await loadBudgetBreakdown(context.database, '2026-05');

    expect(breakdown.unlimitedCategories).toEqual([{ id: 'fun', amount: 700 }]);
  });

  test('loadSafeToSpend returns null without a budget', async () => {
    expect(await loadSafeToSpend(context.database, TODAY)).toBeNull();
  });

  test('loadSafeToSpend divides the remaining budget by the days left', async () => {
    await saveTestBudget(context, { totalLimit: 100000 });
    await saveTransactions(context, [{ amount: 30000 }]);

    expect((await loadSafeToSpend(context.database, TODAY)).dailyAmount).toBe(5000);
  });
});

describe('safe to spend with dues', () => {
  const INTEREST_FREE_TERMS = {
    principalAmount: 168000,
    annualRatePercent: 0,
    installmentAmount: 14000,
  };

  beforeEach(() => saveTestBudget(context, { totalLimit: 70000 }));

  test('an instalment due on the last day of the month is set aside', async () => {
    await saveTestLoan(context, {
      ...INTEREST_FREE_TERMS,
      startDate: '2026-03-31',
      paidInstallmentCount: 1,
    });

    expect((await loadSafeToSpend(context.database, TODAY)).dailyAmount).toBe(4000);
  });

  test('an instalment due next month is not set aside', async () => {
    await saveTestLoan(context, { ...INTEREST_FREE_TERMS, startDate: '2026-05-01' });

    expect((await loadSafeToSpend(context.database, TODAY)).dailyAmount).toBe(5000);
  });
});

describe('spending averages', () => {
  beforeEach(() =>
    saveTransactions(context, [
      { date: '2026-01-31', amount: 9000 },
      { date: '2026-02-01', amount: 1000 },
      { date: '2026-04-30', amount: 2001 },
      { date: '2026-05-01', amount: 70000 },
    ]),
  );

  test('cover the three months before the budget', async () => {
    expect((await loadBudgetFormData(context, '2026-05')).averages).toEqual({
      monthCount: 3,
      total: 1000,
      categories: [{ id: 'food', amount: 1000 }],
    });
  });

  test('exclude the running month for a future budget', async () => {
    expect((await loadBudgetFormData(context, '2026-07')).averages.total).toBe(1000);
  });

  test('exclude months before the first transaction', async () => {
    expect((await loadBudgetFormData(context, '2026-03')).averages.total).toBe(5000);
  });

  test('are null without a complete month', async () => {
    expect((await loadBudgetFormData(context, '2026-01')).averages).toBeNull();
  });
});

describe('listBudgetCrossings', () => {
  async function listCrossingsAfterSave(overrides, previousOverrides) {
    const [saved] = await saveTransactions(context, [overrides]);
    const previous = previousOverrides ? buildTransactionInput(previousOverrides) : null;
    const crossings = await listBudgetCrossings(context.database, saved, previous);
    return crossings.map(({ categoryId, status }) => [categoryId, status]);
  }

  beforeEach(() => saveTestBudget(context, { limits: { fun: 1000 } }));

  test('reports reaching exactly 80% of the total', async () => {
    expect(await listCrossingsAfterSave({ amount: 8000 })).toEqual([[null, 'warning']]);
  });

  test('reports nothing while spending stays in the same band', async () => {
    await saveTransactions(context, [{ amount: 8000 }]);

    expect(await listCrossingsAfterSave({ amount: 2000 })).toEqual([]);
  });

  test('reports the total and the category together', async () => {
    expect(await listCrossingsAfterSave({ categoryId: 'fun', amount: 9000 })).toEqual([
      [null, 'warning'],
      ['fun', 'exceeded'],
    ]);
  });

  test('reports nothing for an edit that keeps the amount', async () => {
    expect(await listCrossingsAfterSave({ amount: 9000 }, { amount: 9000 })).toEqual([]);
  });

  test('reports only the category when an edit changes the category', async () => {
    const crossings = await listCrossingsAfterSave(
      { categoryId: 'fun', amount: 9000 },
      { amount: 9000 },
    );

    expect(crossings).toEqual([['fun', 'exceeded']]);
  });

  test('reports an expense that an edit moved in from another month', async () => {
    const crossings = await listCrossingsAfterSave(
      { amount: 9000 },
      { amount: 9000, date: '2026-04-30' },
    );

    expect(crossings).toEqual([[null, 'warning']]);
  });

  test('reports nothing for income', async () => {
    expect(await listCrossingsAfterSave({ type: 'income', amount: 90000 })).toEqual([]);
  });
});
