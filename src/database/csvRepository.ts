import type { DuplicateFields } from '../domain/csv/csvFormat';
import type { DailyRowCount } from '../domain/csv/exportParts';
import type { StoredMatch } from '../domain/csv/importPreview';
import type { ValidRow } from '../domain/csv/rowValidation';
import type { DateRange } from '../domain/dates';
import { normalizeText } from '../domain/text';
import type { Transaction, TransactionFilter } from '../domain/transaction';
import type { SqlExecutor } from './database';
import { CLASSIFIED_TABLE_NAMES } from './tableNames';
import { buildFilterCondition } from './transactionFilterSql';

export type ExportRow = DuplicateFields & Pick<Transaction, 'categoryId' | 'paymentMethodId'>;

/** Oldest first. */
export function listDailyRowCounts(
  executor: SqlExecutor,
  filter: TransactionFilter,
): Promise<DailyRowCount[]> {
  const { sql, parameters } = buildFilterCondition(filter);
  return executor.selectAll(
    `SELECT date, count(*) AS rowCount FROM transactions WHERE ${sql} GROUP BY date ORDER BY date`,
    parameters,
  );
}

/** Oldest first, so that importing the rows restores their order within each day. */
export function listExportRows(
  executor: SqlExecutor,
  filter: TransactionFilter,
  range: DateRange,
): Promise<ExportRow[]> {
  const { sql, parameters } = buildFilterCondition({ ...filter, ...range });
  return executor.selectAll(
    `SELECT date, type, amount, category_id AS categoryId, payment_method_id AS paymentMethodId, note
     FROM transactions WHERE ${sql} ORDER BY date, sequence`,
    parameters,
  );
}

/** One match for each of `rows`, in the same order. Only rows without a category get a `categoryId`. */
export function listStoredMatches(
  executor: SqlExecutor,
  rows: readonly ValidRow[],
): Promise<StoredMatch[]> {
  const keys = rows.map(({ type, date, amount, note, categoryName }) => [
    type,
    date,
    amount,
    normalizeText(note),
    categoryName === '',
  ]);
  // Without INDEXED BY, the planner scans a whole day in transactions_by_date for each row.
  return executor.selectAll(
    `SELECT
       (SELECT count(*) FROM transactions INDEXED BY transactions_by_type
        WHERE transactions.type = value ->> 0 AND date = value ->> 1 AND amount = value ->> 2
          AND normalized_note = value ->> 3) AS duplicateCount,
       CASE WHEN value ->> 4 THEN
         (SELECT category_id FROM transactions
          WHERE transactions.type = value ->> 0 AND normalized_note = value ->> 3
            AND normalized_note <> ''
          ORDER BY date DESC, sequence DESC LIMIT 1)
       END AS categoryId
     FROM json_each(?) ORDER BY key`,
    [JSON.stringify(keys)],
  );
}

function buildReferenceQuery(columnName: string, tableNames: readonly string[]): string {
  return tableNames.map((tableName) => `SELECT ${columnName} FROM ${tableName}`).join(' UNION ');
}

export async function deleteUnusedCategories(
  executor: SqlExecutor,
  ids: readonly string[],
): Promise<void> {
  await executor.run(
    `DELETE FROM categories WHERE id IN (SELECT value FROM json_each(?)) AND id NOT IN (
       ${buildReferenceQuery('category_id', [...CLASSIFIED_TABLE_NAMES, 'budget_category_limits'])})`,
    [JSON.stringify(ids)],
  );
}

export async function deleteUnusedPaymentMethods(
  executor: SqlExecutor,
  ids: readonly string[],
): Promise<void> {
  await executor.run(
    `DELETE FROM payment_methods WHERE id IN (SELECT value FROM json_each(?)) AND id NOT IN (
       ${buildReferenceQuery('payment_method_id', CLASSIFIED_TABLE_NAMES)})`,
    [JSON.stringify(ids)],
  );
}
