import type { TransactionFilter } from '../../domain/transaction';

export function useCsvExport(): (filter: TransactionFilter) => void {
  return () => undefined;
}
