import { useMemo, useState } from 'react';

import { playSelectionHaptic } from '../../../components/haptics';
import { useBackPress } from '../../../components/hooks/useBackPress';
import { useIsScreenFocused } from '../../../components/hooks/useIsScreenFocused';
import type { Transaction, TransactionFilter } from '../../../domain/transaction';

export interface Selection {
  transactions: readonly Transaction[];
  isActive: boolean;
  isSelected: (id: string) => boolean;
  toggleTransaction: (transaction: Transaction) => void;
  selectTransactions: (transactions: readonly Transaction[]) => void;
  clearSelection: () => void;
}

/** Ends on Back, on blur and when `filter` changes, so that no action reaches an unlisted row. */
export function useSelection(filter: TransactionFilter): Selection {
  const scopeKey = JSON.stringify([filter, useIsScreenFocused()]);
  const [selectedScopeKey, setSelectedScopeKey] = useState(scopeKey);
  const [transactions, setTransactions] = useState<readonly Transaction[]>([]);
  if (selectedScopeKey !== scopeKey) {
    setSelectedScopeKey(scopeKey);
    if (transactions.length > 0) setTransactions([]);
  }

  const selection = useMemo(
    (): Selection => ({
      transactions,
      isActive: transactions.length > 0,
      isSelected: (id) => transactions.some((transaction) => transaction.id === id),
      toggleTransaction(transaction) {
        playSelectionHaptic();
        setTransactions((current) => {
          const others = current.filter(({ id }) => id !== transaction.id);
          return others.length < current.length ? others : [...current, transaction];
        });
      },
      selectTransactions: setTransactions,
      clearSelection: () => setTransactions([]),
    }),
    [transactions],
  );
  useBackPress(selection.isActive, selection.clearSelection);
  return selection;
}
