import type { LocalDate } from '../domain/dates';
import type { DailyTotals, FilterTotals, TransactionFilter } from '../domain/transaction';
import type { SqlExecutor } from './database';
import { OVERALL_TOTALS_SQL } from './totalsRepository';
import { buildFilterCondition, type SqlCondition } from './transactionFilterSql';

// SQLite evaluates a repeated aggregate once, so the subtraction saves one comparison for each row.
const INCOME_SQL = "coalesce(sum(amount) FILTER (WHERE type = 'income'), 0)";
const TOTALS_SQL = `${INCOME_SQL} AS income, coalesce(sum(amount), 0) - ${INCOME_SQL} AS expense`;

/** The aggregates and their source. A filter by type and date alone can use daily_totals. */
function buildTotalsQuery(filter: TransactionFilter): SqlCondition {
  const { sql, parameters } = buildFilterCondition(filter);
  const { type, startDate, endDate } = filter;
  const isByTypeAndDate = sql === buildFilterCondition({ type, startDate, endDate }).sql;
  const source = isByTypeAndDate
    ? `coalesce(sum(transaction_count), 0) AS transactionCount FROM daily_totals WHERE ${OVERALL_TOTALS_SQL} AND`
    : 'count(*) AS transactionCount FROM transactions WHERE';
  return { sql: `${TOTALS_SQL}, ${source} ${sql}`, parameters };
}

export async function getFilterTotals(
  executor: SqlExecutor,
  filter: TransactionFilter,
): Promise<FilterTotals> {
  const { sql, parameters } = buildTotalsQuery(filter);
  const row = await executor.selectOne<FilterTotals>(`SELECT ${sql}`, parameters);
  return row ?? { transactionCount: 0, income: 0, expense: 0 };
}

/** The totals of all transactions that match `filter` on each of `dates`. */
export function listFilterDailyTotals(
  executor: SqlExecutor,
  filter: TransactionFilter,
  dates: readonly LocalDate[],
): Promise<(DailyTotals & FilterTotals)[]> {
  const { sql, parameters } = buildTotalsQuery(filter);
  return executor.selectAll(
    `SELECT date, ${sql} AND date IN (SELECT value FROM json_each(?)) GROUP BY date`,
    [...parameters, JSON.stringify(dates)],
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
