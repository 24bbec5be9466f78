import type { SqlExecutor } from '../database/database';
import { listMostUsedCategoryIds } from '../database/suggestionRepository';
import { findTransaction } from '../database/transactionRepository';
import type { LocalDate } from '../domain/dates';
import type { Transaction, TransactionType } from '../domain/transaction';
import { requireRecord } from '../domain/validation';

export interface TransactionFormRequest {
  /** The transaction to edit or duplicate. */
  sourceId?: string;
  today: LocalDate;
}

export interface TransactionFormData {
  source: Transaction | null;
  mostUsedCategoryIds: Record<TransactionType, string[]>;
}

export async function loadTransactionFormData(
  executor: SqlExecutor,
  { sourceId, today }: TransactionFormRequest,
): Promise<TransactionFormData> {
  return {
    source:
      sourceId === undefined
        ? null
        : requireRecord(await findTransaction(executor, sourceId), 'transaction', sourceId),
    mostUsedCategoryIds: {
      expense: await listMostUsedCategoryIds(executor, 'expense', today),
      income: await listMostUsedCategoryIds(executor, 'income', today),
    },
  };
}
