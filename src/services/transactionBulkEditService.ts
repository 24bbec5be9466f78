import {
  listTransactionsByIds,
  updateTransactionAssignments,
  type TransactionAssignment,
} from '../database/transactionRepository';
import type { RecordContext } from './serviceContext';

export interface BulkEdit {
  ids: readonly string[];
  /** A category must have the type of every transaction in `ids`; the schema rejects any other. */
  changes: { categoryId: string } | { paymentMethodId: string };
}

/** Returns the previous values, which `updateTransactionAssignments` accepts for undo. */
export function editTransactions(
  { database, clock }: RecordContext,
  { ids, changes }: BulkEdit,
): Promise<TransactionAssignment[]> {
  return database.runInTransaction(async (executor) => {
    const previousAssignments = (await listTransactionsByIds(executor, ids)).map(
      ({ id, categoryId, paymentMethodId, updatedAt }) => ({
        id,
        categoryId,
        paymentMethodId,
        updatedAt,
      }),
    );
    const updatedAt = clock.getNow().toISOString();
    await updateTransactionAssignments(
      executor,
      previousAssignments.map((assignment) => ({ ...assignment, ...changes, updatedAt })),
    );
    return previousAssignments;
  });
}
