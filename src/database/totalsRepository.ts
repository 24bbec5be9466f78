import { getMonthRange, type DateRange, type LocalDate, type Month } from '../domain/dates';
import { LIMITS } from '../domain/limits';
import type { DailyTotals, GroupTotal, Totals, TransactionType } from '../domain/transaction';
import type { SqlExecutor } from './database';

export const ALL_DATES: DateRange = { startDate: LIMITS.minDate, endDate: LIMITS.maxDate };

const PERIOD_SQL = 'FROM transactions WHERE type = ? AND date BETWEEN ? AND ?';

export async function getTypeTotal(
  executor: SqlExecutor,
  type: TransactionType,
  { startDate, endDate }: DateRange,
): Promise<number> {
  const row = await executor.selectOne<{ amount: number | null }>(
    `SELECT sum(amount) AS amount ${PERIOD_SQL}`,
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

/** The total of `type` in each of `months`, in the same order. */
export async function listMonthlyAmounts(
  executor: SqlExecutor,
  type: TransactionType,
  months: readonly Month[],
): Promise<{ month: Month; amount: number }[]> {
  const ranges = months.map((month) => ({ month, ...getMonthRange(month) }));
  return executor.selectAll(
    `SELECT value ->> 'month' AS month,
       (SELECT coalesce(sum(amount), 0) FROM transactions
        WHERE transactions.type = ?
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
     FROM transactions WHERE date BETWEEN ? AND ? GROUP BY date ORDER BY date`,
    [startDate, endDate],
  );
}

function listGroupTotals(
  executor: SqlExecutor,
  columnName: 'category_id' | 'payment_method_id',
  type: TransactionType,
  { startDate, endDate }: DateRange,
): Promise<GroupTotal[]> {
  return executor.selectAll(
    `SELECT ${columnName} AS id, sum(amount) AS amount ${PERIOD_SQL}
     GROUP BY ${columnName} ORDER BY 2 DESC, 1`,
    [type, startDate, endDate],
  );
}

/** Largest first. */
export function listCategoryTotals(executor: SqlExecutor, type: TransactionType, range: DateRange) {
  return listGroupTotals(executor, 'category_id', type, range);
}

/** Largest first. */
export function listPaymentMethodTotals(
  executor: SqlExecutor,
  type: TransactionType,
  range: DateRange,
) {
  return listGroupTotals(executor, 'payment_method_id', type, range);
}

/** Null when there are no transactions. */
export async function findFirstTransactionDate(executor: SqlExecutor): Promise<LocalDate | null> {
  const row = await executor.selectOne<{ date: LocalDate | null }>(
    'SELECT min(date) AS date FROM transactions',
  );
  return row?.date ?? null;
}

/** All income less all expenses, future-dated transactions included. */
export async function getBalance(executor: SqlExecutor): Promise<number> {
  const row = await executor.selectOne<{ balance: number }>(
    `SELECT (SELECT coalesce(sum(amount), 0) FROM transactions WHERE type = 'income')
       - (SELECT coalesce(sum(amount), 0) FROM transactions WHERE type = 'expense') AS balance`,
  );
  return row?.balance ?? 0;
}

/** Whether the total of `type` is at most `Number.MAX_SAFE_INTEGER`. */
export async function isTypeTotalSafe(
  executor: SqlExecutor,
  type: TransactionType,
): Promise<boolean> {
  // The largest amount times the row count bounds the total, so the sum rarely has to be computed.
  const row = await executor.selectOne<{ isSafe: number }>(
    `SELECT CASE
       WHEN (SELECT coalesce(max(amount), 0) FROM transactions WHERE type = ?)
         * (SELECT count(*) FROM transactions) <= ${Number.MAX_SAFE_INTEGER} THEN TRUE
       ELSE (SELECT sum(amount) FROM transactions WHERE type = ?) <= ${Number.MAX_SAFE_INTEGER}
     END AS isSafe`,
    [type, type],
  );
  return row?.isSafe === 1;
}
