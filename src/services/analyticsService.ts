import type { SqlExecutor } from '../database/database';
import { listMonthlyAmounts } from '../database/totalsRepository';
import { getMonthRange, listMonthsEndingAt, type LocalDate, type Month } from '../domain/dates';
import type { TransactionType } from '../domain/transaction';
import { loadBreakdown, type Breakdown } from './breakdownService';

const TREND_MONTH_COUNT = 6;

export interface AnalyticsQuery {
  month: Month;
  today: LocalDate;
}

export interface TypeAnalytics extends Breakdown {
  month: Month;
  /** Ends with `month`. */
  trend: { month: Month; amount: number }[];
}

export async function loadAnalytics(
  executor: SqlExecutor,
  { month, today }: AnalyticsQuery,
): Promise<Record<TransactionType, TypeAnalytics>> {
  const trendMonths = listMonthsEndingAt(month, TREND_MONTH_COUNT);
  const loadType = async (type: TransactionType): Promise<TypeAnalytics> => ({
    ...(await loadBreakdown(executor, type, getMonthRange(month), today)),
    month,
    trend: await listMonthlyAmounts(executor, type, trendMonths),
  });
  return { expense: await loadType('expense'), income: await loadType('income') };
}
