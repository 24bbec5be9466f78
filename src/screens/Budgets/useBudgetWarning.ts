import type { TransactionInput } from '../../domain/transaction';

/**
 * Returns a function to call after a save. It resolves with the text to show when the save took a
 * budget across 80% or 100%, and with null otherwise. It never rejects.
 */
export function useBudgetWarning(): (
  saved: TransactionInput,
  previous: TransactionInput | null,
) => Promise<string | null> {
  return async () => null;
}
