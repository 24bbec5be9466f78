import type { SqlExecutor } from '../database/database';
import { findFirstTransactionDate, listCategoryTotals } from '../database/totalsRepository';
import { addMonthsToMonth, countMonthsBetween, getMonthRange, type Month } from '../domain/dates';
import { divideRoundingHalfUp, sumAmounts } from '../domain/money';
import type { GroupTotal } from '../domain/transaction';

const MAX_MONTH_COUNT = 3;

export interface SpendingAverages {
  monthCount: number;
  total: number;
  /** Largest first. Categories without spending are omitted. */
  categories: GroupTotal[];
}

/**
 * Average monthly spending in the three months before `month`, or null when there was none. Months
 * before the first transaction are not counted, because they would lower a new user's average.
 */
export async function loadSpendingAverages(
  executor: SqlExecutor,
  month: Month,
): Promise<SpendingAverages | null> {
  const firstDate = await findFirstTransactionDate(executor);
  const monthCount = Math.min(MAX_MONTH_COUNT, countMonthsBetween(firstDate ?? month, month));
  if (monthCount <= 0) return null;

  const totals = await listCategoryTotals(executor, 'expense', {
    startDate: getMonthRange(addMonthsToMonth(month, -monthCount)).startDate,
    endDate: getMonthRange(addMonthsToMonth(month, -1)).endDate,
  });
  if (totals.length === 0) return null;

  const calculateAverage = (amount: number) => divideRoundingHalfUp(amount, monthCount);
  return {
    monthCount,
    total: calculateAverage(sumAmounts(totals, ({ amount }) => amount)),
    categories: totals.map(({ id, amount }) => ({ id, amount: calculateAverage(amount) })),
  };
}
