import { useState } from 'react';

import { useFocusedQueryOptions } from '../../../components/hooks/useIsScreenFocused';
import type { TransactionFilter } from '../../../domain/transaction';
import { extendBounds, INITIAL_BOUNDS } from '../../../domain/transactionWindow';
import { useGetTransactionWindowQuery } from '../../../store/transactionListApi';

/** The bounds are component state, so they outlast the cached rows while a form covers the list. */
export function useTransactionWindow(filter: TransactionFilter) {
  const filterKey = JSON.stringify(filter);
  const [state, setState] = useState({ filterKey, bounds: INITIAL_BOUNDS });
  if (state.filterKey !== filterKey) setState({ filterKey, bounds: INITIAL_BOUNDS });
  const query = useGetTransactionWindowQuery(
    { filter, bounds: state.bounds },
    useFocusedQueryOptions(),
  );

  // FlashList reports reaching an end only once, so a request made during a load waits for it.
  const [requestedDirection, requestPage] = useState<'newer' | 'older' | null>(null);
  const loaded = query.currentData;
  if (requestedDirection !== null && loaded && state.filterKey === filterKey) {
    requestPage(null);
    if (requestedDirection === 'older' ? loaded.hasOlder : loaded.hasNewer) {
      const bounds = extendBounds(state.bounds, loaded.transactions, requestedDirection);
      setState({ filterKey, bounds });
    }
  }

  return { query, requestPage };
}
