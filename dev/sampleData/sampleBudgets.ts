import { listCategoryTotals } from '../../src/database/totalsRepository';
import { getMonth, getMonthRange, listMonthsEndingAt, type Month } from '../../src/domain/dates';
import { sumAmounts } from '../../src/domain/money';
import { saveBudget } from '../../src/services/budgetService';
import { getToday, type RecordContext } from '../../src/services/serviceContext';

/** The percentage of each month's total limit that is spent, oldest month first. */
const TOTAL_USAGE_PERCENTS = [88, 76, 106, 93, 79, 68];
const CATEGORY_USAGE_PERCENTS = { shopping: 112, food: 87, groceries: 62, transport: 53, fun: 33 };
const CATEGORY_LIMIT_STEP = 500;
const TOTAL_LIMIT_STEP = 5_000;
const DEFAULT_CATEGORY_LIMIT = 15_000;
const MIN_TOTAL_LIMIT = 150_000;

function calculateLimit(spent: number, usagePercent: number, step = CATEGORY_LIMIT_STEP): number {
  const stepCount = Math.floor((spent * 100) / (usagePercent * step));
  return Math.max(1, stepCount) * step;
}

// Limits derive from the stored spending, so every data set shows all three bands.
async function addBudget(context: RecordContext, month: Month, totalUsagePercent: number) {
  const totals = await listCategoryTotals(context.database, 'expense', getMonthRange(month));
  const totalSpent = sumAmounts(totals, ({ amount }) => amount);
  const totalLimit = calculateLimit(totalSpent, totalUsagePercent, TOTAL_LIMIT_STEP);
  const categoryLimits = Object.entries(CATEGORY_USAGE_PERCENTS).map(([categoryId, percent]) => {
    const spent = totals.find(({ id }) => id === categoryId)?.amount;
    return { categoryId, limit: spent ? calculateLimit(spent, percent) : DEFAULT_CATEGORY_LIMIT };
  });
  await saveBudget(context, {
    month,
    totalLimit: Math.max(MIN_TOTAL_LIMIT, totalLimit),
    categoryLimits,
  });
}

export async function addSampleBudgets(context: RecordContext): Promise<void> {
  const currentMonth = getMonth(getToday(context.clock));
  const months = listMonthsEndingAt(currentMonth, TOTAL_USAGE_PERCENTS.length);
  for (const [index, month] of months.entries()) {
    await addBudget(context, month, TOTAL_USAGE_PERCENTS[index] ?? 100);
  }
}
