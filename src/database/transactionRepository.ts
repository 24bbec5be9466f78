import { normalizeText } from '../domain/text';
import type { StoredTransaction, Transaction, TransactionFilter } from '../domain/transaction';
import type { SqlExecutor, SqlValue } from './database';
import { insertRows } from './insertRows';
import { buildFilterCondition } from './transactionFilterSql';

/** The keyset position of the last row of the previous page. */
export type TransactionCursor = Pick<StoredTransaction, 'date' | 'sequence'>;

/** The fields that a bulk edit changes. */
export type TransactionAssignment = Pick<
  Transaction,
  'id' | 'categoryId' | 'paymentMethodId' | 'updatedAt'
>;

type TransactionRow = Omit<StoredTransaction, 'receiptPaths'> & { receiptPaths: string };

const SELECT_TRANSACTIONS = `
  SELECT sequence, id, type, amount, category_id AS categoryId,
    payment_method_id AS paymentMethodId, date, note, receipt_paths AS receiptPaths,
    recurring_id AS recurringId, subscription_id AS subscriptionId, loan_id AS loanId,
    created_at AS createdAt, updated_at AS updatedAt
  FROM transactions`;

const COLUMN_NAMES = [
  'sequence',
  'id',
  'type',
  'amount',
  'category_id',
  'payment_method_id',
  'date',
  'note',
  'normalized_note',
  'receipt_paths',
  'recurring_id',
  'subscription_id',
  'loan_id',
  'created_at',
  'updated_at',
];

function toColumnValues(transaction: Transaction & { sequence?: number }): SqlValue[] {
  return [
    transaction.sequence ?? null,
    transaction.id,
    transaction.type,
    transaction.amount,
    transaction.categoryId,
    transaction.paymentMethodId,
    transaction.date,
    transaction.note,
    normalizeText(transaction.note),
    JSON.stringify(transaction.receiptPaths),
    transaction.recurringId,
    transaction.subscriptionId,
    transaction.loanId,
    transaction.createdAt,
    transaction.updatedAt,
  ];
}

async function selectTransactions(
  executor: SqlExecutor,
  clauses: string,
  parameters: SqlValue[],
): Promise<StoredTransaction[]> {
  const rows = await executor.selectAll<TransactionRow>(
    `${SELECT_TRANSACTIONS} ${clauses}`,
    parameters,
  );
  return rows.map((row) => ({ ...row, receiptPaths: JSON.parse(row.receiptPaths) as string[] }));
}

/** One page of the transactions that match `filter`, newest first. */
export function listTransactions(
  executor: SqlExecutor,
  filter: TransactionFilter,
  { limit, cursor }: { limit: number; cursor?: TransactionCursor | null },
): Promise<StoredTransaction[]> {
  const condition = buildFilterCondition(filter);
  const cursorSql = cursor ? 'AND (date, sequence) < (?, ?)' : '';
  const cursorParameters = cursor ? [cursor.date, cursor.sequence] : [];
  // The subquery stays within a covering index, so only the page's rows are read from the table.
  return selectTransactions(
    executor,
    `WHERE sequence IN (
       SELECT sequence FROM transactions WHERE ${condition.sql} ${cursorSql}
       ORDER BY date DESC, sequence DESC LIMIT ?)
     ORDER BY date DESC, sequence DESC`,
    [...condition.parameters, ...cursorParameters, limit],
  );
}

/** The last `limit` matching transactions down to and including `cursor`, newest first. */
export function listTransactionsUpTo(
  executor: SqlExecutor,
  filter: TransactionFilter,
  { limit, cursor }: { limit: number; cursor: TransactionCursor },
): Promise<StoredTransaction[]> {
  const condition = buildFilterCondition(filter);
  return selectTransactions(
    executor,
    `WHERE sequence IN (
       SELECT sequence FROM transactions WHERE ${condition.sql} AND (date, sequence) >= (?, ?)
       ORDER BY date, sequence LIMIT ?)
     ORDER BY date DESC, sequence DESC`,
    [...condition.parameters, cursor.date, cursor.sequence, limit],
  );
}

export function listTransactionsByIds(
  executor: SqlExecutor,
  ids: readonly string[],
): Promise<StoredTransaction[]> {
  return selectTransactions(executor, 'WHERE id IN (SELECT value FROM json_each(?))', [
    JSON.stringify(ids),
  ]);
}

export async function findTransaction(
  executor: SqlExecutor,
  id: string,
): Promise<StoredTransaction | null> {
  return (await listTransactionsByIds(executor, [id]))[0] ?? null;
}

/** A transaction with a `sequence` returns to its earlier list position. */
export function insertTransactions(
  executor: SqlExecutor,
  transactions: readonly (Transaction | StoredTransaction)[],
): Promise<void> {
  return insertRows(executor, 'transactions', COLUMN_NAMES, transactions.map(toColumnValues));
}

export async function updateTransactionRow(
  executor: SqlExecutor,
  transaction: StoredTransaction,
): Promise<void> {
  const assignments = COLUMN_NAMES.map((columnName) => `${columnName} = ?`).join(', ');
  await executor.run(`UPDATE transactions SET ${assignments} WHERE id = ?`, [
    ...toColumnValues(transaction),
    transaction.id,
  ]);
}

/** Sets the category and payment method of each transaction in one statement. */
export async function updateTransactionAssignments(
  executor: SqlExecutor,
  assignments: readonly TransactionAssignment[],
): Promise<void> {
  await executor.run(
    `UPDATE transactions
     SET category_id = assignment.value ->> 'categoryId',
       payment_method_id = assignment.value ->> 'paymentMethodId',
       updated_at = assignment.value ->> 'updatedAt'
     FROM json_each(?) AS assignment WHERE transactions.id = assignment.value ->> 'id'`,
    [JSON.stringify(assignments)],
  );
}

export async function deleteTransactionRows(
  executor: SqlExecutor,
  ids: readonly string[],
): Promise<void> {
  await executor.run('DELETE FROM transactions WHERE id IN (SELECT value FROM json_each(?))', [
    JSON.stringify(ids),
  ]);
}
