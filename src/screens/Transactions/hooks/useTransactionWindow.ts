import { useState } from 'react';

import { useIsScreenFocused } from '../../../components/hooks/useIsScreenFocused';
import { extendBounds, INITIAL_BOUNDS } from '../../../domain/transactionWindow';
import type { SearchResult } from '../../../services/transactionSearchService';
import { useGetTransactionWindowQuery } from '../../../store/transactionListApi';

/** The bounds are component state, so they outlast the cached rows while a form covers the list. */
export function useTransactionWindow({ filter, firstWindow }: SearchResult) {
  const filterKey = JSON.stringify(filter);
  const [state, setState] = useState({ filterKey, bounds: INITIAL_BOUNDS });
  if (state.filterKey !== filterKey) setState({ filterKey, bounds: INITIAL_BOUNDS });
  const isFirstWindow = state.bounds === INITIAL_BOUNDS;
  const query = useGetTransactionWindowQuery(
    { filter, bounds: state.bounds },
    { skip: !useIsScreenFocused() || isFirstWindow },
  );

  // The previous rows stay on display while the next window loads.
  const loaded = isFirstWindow ? firstWindow : query.currentData;
  const [shownWindow, setShownWindow] = useState(firstWindow);
  if (loaded && loaded !== shownWindow) setShownWindow(loaded);

  // FlashList reports reaching an end only once, so a request made during a load waits for it.
  const [requestedDirection, requestPage] = useState<'newer' | 'older' | null>(null);
  if (requestedDirection !== null && loaded && state.filterKey === filterKey) {
    requestPage(null);
    if (requestedDirection === 'older' ? loaded.hasOlder : loaded.hasNewer) {
      const bounds = extendBounds(state.bounds, loaded.transactions, requestedDirection);
      setState({ filterKey, bounds });
    }
  }

  return { filterKey, shownWindow, query, requestPage };
}
