import type { SqlExecutor } from '../database/database';
import { isTypeTotalSafe } from '../database/totalsRepository';
import { listLinkableIds } from '../database/transactionLinkRepository';
import {
  deleteTransactionRows,
  findTransaction,
  insertTransactions,
  listTransactionsByIds,
  updateTransactionRow,
} from '../database/transactionRepository';
import { AppError } from '../domain/appError';
import {
  assertValidTransaction,
  TRANSACTION_TYPES,
  type StoredTransaction,
  type Transaction,
  type TransactionInput,
} from '../domain/transaction';
import { getLatestTransactionDate, requireRecord } from '../domain/validation';
import { getToday, type RecordContext } from './serviceContext';

type WriteDependencies = Pick<RecordContext, 'clock' | 'crypto'>;

/** Throws when the stored total of income or of expenses is no longer an exact integer. */
export async function assertTotalsSafe(executor: SqlExecutor): Promise<void> {
  for (const type of TRANSACTION_TYPES) {
    if (!(await isTypeTotalSafe(executor, type))) {
      throw new AppError('errors.totalTooLarge', `total ${type} exceeds Number.MAX_SAFE_INTEGER`);
    }
  }
}

/**
 * The write path of every new transaction: typed, recurring, imported or created by a payment.
 * `executor` must belong to an open database transaction.
 */
export async function addTransactions(
  { clock, crypto }: WriteDependencies,
  executor: SqlExecutor,
  inputs: readonly TransactionInput[],
): Promise<Transaction[]> {
  const latestDate = getLatestTransactionDate(getToday(clock));
  const timestamp = clock.getNow().toISOString();
  const transactions = inputs.map((input): Transaction => {
    assertValidTransaction(input, latestDate);
    return {
      id: crypto.generateId(),
      type: input.type,
      amount: input.amount,
      categoryId: input.categoryId,
      paymentMethodId: input.paymentMethodId,
      date: input.date,
      note: input.note.trim(),
      receiptPaths: input.receiptPaths ?? [],
      recurringId: input.recurringId ?? null,
      subscriptionId: input.subscriptionId ?? null,
      loanId: input.loanId ?? null,
      createdAt: timestamp,
      updatedAt: timestamp,
    };
  });
  await insertTransactions(executor, transactions);
  await assertTotalsSafe(executor);
  return transactions;
}

export function createTransactions(
  context: RecordContext,
  inputs: readonly TransactionInput[],
): Promise<Transaction[]> {
  return context.database.runInTransaction((executor) =>
    addTransactions(context, executor, inputs),
  );
}

export function updateTransaction(
  { database, clock }: RecordContext,
  { id, input }: { id: string; input: TransactionInput },
): Promise<void> {
  return database.runInTransaction(async (executor) => {
    const stored = requireRecord(await findTransaction(executor, id), 'transaction', id);
    // A restored transaction can lie past the one-year limit; its own date stays acceptable.
    const isDateUnchanged = input.date === stored.date;
    const latestDate = isDateUnchanged ? stored.date : getLatestTransactionDate(getToday(clock));
    assertValidTransaction(input, latestDate);
    await updateTransactionRow(executor, {
      ...stored,
      ...input,
      note: input.note.trim(),
      updatedAt: clock.getNow().toISOString(),
    });
    await assertTotalsSafe(executor);
  });
}

/** Returns the deleted transactions, which `restoreTransactions` accepts for undo. */
export function deleteTransactions(
  { database }: RecordContext,
  ids: readonly string[],
): Promise<StoredTransaction[]> {
  return database.runInTransaction(async (executor) => {
    const transactions = await listTransactionsByIds(executor, ids);
    await deleteTransactionRows(executor, ids);
    return transactions;
  });
}

/** Links to a rule, subscription or loan that was deleted in the meantime are dropped. */
export function restoreTransactions(
  { database }: RecordContext,
  transactions: readonly StoredTransaction[],
): Promise<void> {
  return database.runInTransaction(async (executor) => {
    const linkableIds = await listLinkableIds(executor);
    const resolveLink = (id: string | null) => (id !== null && linkableIds.has(id) ? id : null);
    await insertTransactions(
      executor,
      transactions.map((transaction) => ({
        ...transaction,
        recurringId: resolveLink(transaction.recurringId),
        subscriptionId: resolveLink(transaction.subscriptionId),
        loanId: resolveLink(transaction.loanId),
      })),
    );
    await assertTotalsSafe(executor);
  });
}
