import { getMonthRange, type DateRange, type LocalDate, type Month } from '../domain/dates';
import { LIMITS } from '../domain/limits';
import {
  calculateNet,
  type DailyTotals,
  type GroupTotal,
  type Totals,
  type TransactionType,
} from '../domain/transaction';
import type { SqlExecutor } from './database';

const ALL_DATES: DateRange = { startDate: LIMITS.minDate, endDate: LIMITS.maxDate };
const SCOPE_TABLE_NAMES = { category: 'categories', payment_method: 'payment_methods' } as const;

// Naming both types lets SQLite use the primary key.
const ANY_TYPE_SQL = "type IN ('expense', 'income')";
const ALL_SCOPE_SQL = "scope = 'all' AND scope_id = ''";
/** Selects the daily_totals rows that cover all transactions, of both types. */
export const OVERALL_TOTALS_SQL = `${ANY_TYPE_SQL} AND ${ALL_SCOPE_SQL}`;

type TotalsScope = keyof typeof SCOPE_TABLE_NAMES;

export async function getTypeTotal(
  executor: SqlExecutor,
  type: TransactionType,
  { startDate, endDate }: DateRange,
): Promise<number> {
  const row = await executor.selectOne<{ amount: number | null }>(
    `SELECT sum(amount) AS amount FROM daily_totals
     WHERE type = ? AND ${ALL_SCOPE_SQL} AND date BETWEEN ? AND ?`,
    [type, startDate, endDate],
  );
  return row?.amount ?? 0;
}

export async function getTotals(executor: SqlExecutor, range: DateRange): Promise<Totals> {
  return {
    income: await getTypeTotal(executor, 'income', range),
    expense: await getTypeTotal(executor, 'expense', range),
  };
}

/** All income less all expenses, future-dated transactions included. */
export async function getBalance(executor: SqlExecutor): Promise<number> {
  return calculateNet(await getTotals(executor, ALL_DATES));
}

export async function isTypeTotalSafe(
  executor: SqlExecutor,
  type: TransactionType,
): Promise<boolean> {
  return Number.isSafeInteger(await getTypeTotal(executor, type, ALL_DATES));
}

/** The total of `type` in each of `months`, in the same order. */
export async function listMonthlyAmounts(
  executor: SqlExecutor,
  type: TransactionType,
  months: readonly Month[],
): Promise<{ month: Month; amount: number }[]> {
  const ranges = months.map((month) => ({ month, ...getMonthRange(month) }));
  return executor.selectAll(
    `SELECT value ->> 'month' AS month,
       (SELECT coalesce(sum(amount), 0) FROM daily_totals
        WHERE daily_totals.type = ? AND ${ALL_SCOPE_SQL}
          AND date BETWEEN value ->> 'startDate' AND value ->> 'endDate') AS amount
     FROM json_each(?) ORDER BY key`,
    [type, JSON.stringify(ranges)],
  );
}

/** Dates without transactions are omitted. Oldest first. */
export function listDailyTotals(
  executor: SqlExecutor,
  { startDate, endDate }: DateRange,
): Promise<DailyTotals[]> {
  return executor.selectAll(
    `SELECT date, sum(iif(type = 'income', amount, 0)) AS income,
       sum(iif(type = 'expense', amount, 0)) AS expense
     FROM daily_totals WHERE ${OVERALL_TOTALS_SQL} AND date BETWEEN ? AND ?
     GROUP BY date ORDER BY date`,
    [startDate, endDate],
  );
}

function listGroupTotals(
  executor: SqlExecutor,
  scope: TotalsScope,
  type: TransactionType,
  { startDate, endDate }: DateRange,
): Promise<GroupTotal[]> {
  return executor.selectAll(
    `SELECT scope_id AS id, sum(amount) AS amount FROM daily_totals
     WHERE type = ? AND scope = ? AND scope_id IN (SELECT id FROM ${SCOPE_TABLE_NAMES[scope]})
       AND date BETWEEN ? AND ?
     GROUP BY scope_id ORDER BY 2 DESC, 1`,
    [type, scope, startDate, endDate],
  );
}

/** Largest first. */
export function listCategoryTotals(executor: SqlExecutor, type: TransactionType, range: DateRange) {
  return listGroupTotals(executor, 'category', type, range);
}

/** Largest first. */
export function listPaymentMethodTotals(
  executor: SqlExecutor,
  type: TransactionType,
  range: DateRange,
) {
  return listGroupTotals(executor, 'payment_method', type, range);
}

/** Transaction counts by category or payment method id. An unused record has no entry. */
export async function countTransactionsByScope(
  executor: SqlExecutor,
  scope: TotalsScope,
): Promise<Record<string, number>> {
  const rows = await executor.selectAll<{ id: string; rowCount: number }>(
    `SELECT scope_id AS id, sum(transaction_count) AS rowCount FROM daily_totals
     WHERE ${ANY_TYPE_SQL} AND scope = ? GROUP BY type, scope_id`,
    [scope],
  );
  const counts: Record<string, number> = {};
  for (const { id, rowCount } of rows) counts[id] = (counts[id] ?? 0) + rowCount;
  return counts;
}

/** Null when there are no transactions. */
export async function findFirstTransactionDate(executor: SqlExecutor): Promise<LocalDate | null> {
  const row = await executor.selectOne<{ date: LocalDate | null }>(
    'SELECT min(date) AS date FROM transactions',
  );
  return row?.date ?? null;
}
