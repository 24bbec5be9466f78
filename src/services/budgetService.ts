import { deleteBudget, findBudget, insertBudget } from '../database/budgetRepository';
import { assertValidBudget, type Budget, type BudgetInput } from '../domain/budget';
import { addMonthsToMonth, getMonth, type Month } from '../domain/dates';
import { requireRecord } from '../domain/validation';
import { getToday, type RecordContext } from './serviceContext';
import { loadSpendingAverages, type SpendingAverages } from './spendingAverageService';

export interface BudgetFormData {
  budget: Budget | null;
  averages: SpendingAverages | null;
}

export async function loadBudgetFormData(
  { database, clock }: RecordContext,
  month: Month,
): Promise<BudgetFormData> {
  const currentMonth = getMonth(getToday(clock));
  return {
    budget: await findBudget(database, month),
    // The months before a future budget are incomplete, so the latest complete ones are used.
    averages: await loadSpendingAverages(database, month < currentMonth ? month : currentMonth),
  };
}

/** Creates the budget of `input.month`, or replaces all of its limits. */
export function saveBudget({ database, crypto }: RecordContext, input: BudgetInput): Promise<void> {
  return database.runInTransaction(async (executor) => {
    assertValidBudget(input);
    const storedBudget = await findBudget(executor, input.month);
    await deleteBudget(executor, input.month);
    await insertBudget(executor, { ...input, id: storedBudget?.id ?? crypto.generateId() });
  });
}

export async function copyPreviousBudget(context: RecordContext, month: Month): Promise<void> {
  const previousMonth = addMonthsToMonth(month, -1);
  const previousBudget = await findBudget(context.database, previousMonth);
  const { totalLimit, categoryLimits } = requireRecord(previousBudget, 'budget', previousMonth);
  await saveBudget(context, { month, totalLimit, categoryLimits });
}
