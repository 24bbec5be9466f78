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

  function loadPage(direction: 'newer' | 'older') {
    // currentData is undefined while the previous page is still loading.
    const loaded = query.currentData;
    if (!loaded || !(direction === 'older' ? loaded.hasOlder : loaded.hasNewer)) return;
    setState({ filterKey, bounds: extendBounds(state.bounds, loaded.transactions, direction) });
  }

  return { query, loadPage };
}
