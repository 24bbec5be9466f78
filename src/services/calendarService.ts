import type { SqlExecutor } from '../database/database';
import { getTotals, listDailyTotals } from '../database/totalsRepository';
import { listTransactions } from '../database/transactionRepository';
import { getFilterTotals } from '../database/transactionSearchRepository';
import { getMonthRange, type LocalDate, type Month } from '../domain/dates';
import type { Due } from '../domain/due';
import type { DailyTotals, FilterTotals, StoredTransaction, Totals } from '../domain/transaction';
import { listDues } from './dueService';

const MAX_DAY_TRANSACTION_COUNT = 20;
// Dues are generated from the present onwards. This covers a daily rule for over five years.
const MAX_DUE_COUNT_PER_SOURCE = 2000;

export interface CalendarMonth {
  totals: Totals;
  dailyTotals: DailyTotals[];
  dues: Due[];
}

export interface CalendarDay {
  date: LocalDate;
  totals: FilterTotals;
  /** The newest MAX_DAY_TRANSACTION_COUNT. */
  transactions: StoredTransaction[];
}

export async function loadCalendarMonth(
  executor: SqlExecutor,
  month: Month,
): Promise<CalendarMonth> {
  const range = getMonthRange(month);
  const dues = await listDues(executor, {
    endDate: range.endDate,
    maxCountPerSource: MAX_DUE_COUNT_PER_SOURCE,
  });
  return {
    totals: await getTotals(executor, range),
    dailyTotals: await listDailyTotals(executor, range),
    dues: dues.filter((due) => due.date >= range.startDate),
  };
}

export async function loadCalendarDay(
  executor: SqlExecutor,
  date: LocalDate,
): Promise<CalendarDay> {
  const filter = { startDate: date, endDate: date };
  return {
    date,
    totals: await getFilterTotals(executor, filter),
    transactions: await listTransactions(executor, filter, { limit: MAX_DAY_TRANSACTION_COUNT }),
  };
}
