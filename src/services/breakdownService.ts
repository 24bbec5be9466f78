import type { SqlExecutor } from '../database/database';
import {
  getTypeTotal,
  listCategoryTotals,
  listPaymentMethodTotals,
} from '../database/totalsRepository';
import type { DateRange, LocalDate } from '../domain/dates';
import { calculatePercentChange, sumAmounts } from '../domain/money';
import { calculateDailyAverage, getComparisonRanges } from '../domain/periods';
import type { GroupTotal, TransactionType } from '../domain/transaction';

export interface CategoryShare extends GroupTotal {
  /** Against the comparable span of the previous period; null for a zero base. */
  changePercent: number | null;
}

/** The figures of one transaction type in one period, shared by Analytics and Reports. */
export interface Breakdown {
  /** The whole period, future-dated transactions included. */
  total: number;
  /** Equals `total` unless the period is running and has future-dated transactions. */
  comparableTotal: number;
  previousTotal: number;
  changePercent: number | null;
  isRunning: boolean;
  dailyAverage: number | null;
  /** Largest first, as is `paymentMethods`. */
  categories: CategoryShare[];
  paymentMethods: GroupTotal[];
}

function sumGroups(groups: GroupTotal[]): number {
  return sumAmounts(groups, ({ amount }) => amount);
}

function indexAmountsById(groups: GroupTotal[]): Map<string, number> {
  return new Map(groups.map(({ id, amount }) => [id, amount]));
}

/** `period` must consist of whole months. */
export async function loadBreakdown(
  executor: SqlExecutor,
  type: TransactionType,
  period: DateRange,
  today: LocalDate,
): Promise<Breakdown> {
  const { currentRange, previousRange, isRunning } = getComparisonRanges(period, today);
  const categories = await listCategoryTotals(executor, type, period);
  // A period that has not started has nothing to compare.
  const previousCategories =
    period.startDate > today ? [] : await listCategoryTotals(executor, type, previousRange);
  const total = sumGroups(categories);
  const previousTotal = sumGroups(previousCategories);
  const comparableTotal = isRunning ? await getTypeTotal(executor, type, currentRange) : total;

  const previousAmounts = indexAmountsById(previousCategories);
  const comparableAmounts = indexAmountsById(
    comparableTotal === total ? categories : await listCategoryTotals(executor, type, currentRange),
  );
  return {
    total,
    comparableTotal,
    previousTotal,
    changePercent: calculatePercentChange(comparableTotal, previousTotal),
    isRunning,
    dailyAverage: calculateDailyAverage(comparableTotal, period, today),
    categories: categories.map(({ id, amount }) => ({
      id,
      amount,
      changePercent: calculatePercentChange(
        comparableAmounts.get(id) ?? 0,
        previousAmounts.get(id) ?? 0,
      ),
    })),
    paymentMethods: await listPaymentMethodTotals(executor, type, period),
  };
}
