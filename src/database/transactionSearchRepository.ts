import type { LocalDate } from '../domain/dates';
import type { DailyTotals, Totals, TransactionFilter } from '../domain/transaction';
import type { SqlExecutor } from './database';
import { buildFilterCondition } from './transactionFilterSql';

export interface FilterTotals extends Totals {
  transactionCount: number;
}

// SQLite evaluates a repeated aggregate once, so the subtraction saves one comparison for each row.
const INCOME_SQL = "coalesce(sum(amount) FILTER (WHERE type = 'income'), 0)";
const TOTALS_SQL = `${INCOME_SQL} AS income, coalesce(sum(amount), 0) - ${INCOME_SQL} AS expense`;

export async function getFilterTotals(
  executor: SqlExecutor,
  filter: TransactionFilter,
): Promise<FilterTotals> {
  const condition = buildFilterCondition(filter);
  const row = await executor.selectOne<FilterTotals>(
    `SELECT count(*) AS transactionCount, ${TOTALS_SQL} FROM transactions WHERE ${condition.sql}`,
    condition.parameters,
  );
  return row ?? { transactionCount: 0, income: 0, expense: 0 };
}

/** The totals of all transactions that match `filter` on each of `dates`. */
export function listFilterDailyTotals(
  executor: SqlExecutor,
  filter: TransactionFilter,
  dates: readonly LocalDate[],
): Promise<DailyTotals[]> {
  const condition = buildFilterCondition(filter);
  return executor.selectAll(
    `SELECT date, ${TOTALS_SQL} FROM transactions
     WHERE date IN (SELECT value FROM json_each(?)) AND ${condition.sql} GROUP BY date`,
    [JSON.stringify(dates), ...condition.parameters],
  );
}

/** Every normalized category name, then up to `noteLimit` distinct notes, most recent first. */
export async function listSearchableTexts(
  executor: SqlExecutor,
  noteLimit: number,
): Promise<string[]> {
  const categoryRows = await executor.selectAll<{ text: string }>(
    'SELECT normalized_name AS text FROM categories',
  );
  const noteRows = await executor.selectAll<{ text: string }>(
    `SELECT normalized_note AS text FROM transactions WHERE normalized_note <> ''
     GROUP BY type, normalized_note ORDER BY max(date) DESC LIMIT ?`,
    [noteLimit],
  );
  return [...categoryRows, ...noteRows].map((row) => row.text);
}
