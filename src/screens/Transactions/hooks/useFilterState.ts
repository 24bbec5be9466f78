import { useEffect, useMemo, useState } from 'react';

import { useLedger } from '../../../components/hooks/useLedger';
import type { SheetProps } from '../../../components/overlays/Sheet';
import type { TransactionFilter } from '../../../domain/transaction';

const SEARCH_DEBOUNCE_MS = 80;

export interface FilterProps {
  filter: TransactionFilter;
  /** Merges `changes` into the filter. An undefined value removes that condition. */
  updateFilter: (changes: TransactionFilter) => void;
}

export type FilterSheetProps = FilterProps & Pick<SheetProps, 'isVisible' | 'title' | 'onClose'>;

export interface FilterState extends FilterProps {
  /** The search box's text. `filter.searchText` follows it after SEARCH_DEBOUNCE_MS. */
  typedText: string;
  setTypedText: (text: string) => void;
  /** Keeps the search text. */
  clearFilters: () => void;
}

function keepExistingIds(ids: string[] | undefined, records: readonly { id: string }[]) {
  return ids?.filter((id) => records.some((record) => record.id === id));
}

export function useFilterState(initialFilter: TransactionFilter = {}): FilterState {
  const { categories, paymentMethods } = useLedger();
  const [conditions, setConditions] = useState(initialFilter);
  const [typedText, setTypedText] = useState(initialFilter.searchText ?? '');
  const [searchText, setSearchText] = useState(typedText);

  useEffect(() => {
    const timeoutId = setTimeout(() => setSearchText(typedText.trim()), SEARCH_DEBOUNCE_MS);
    return () => clearTimeout(timeoutId);
  }, [typedText]);

  // The drawer screen stays mounted while a category or payment method is deleted elsewhere.
  const filter = useMemo(
    () => ({
      ...conditions,
      searchText,
      categoryIds: keepExistingIds(conditions.categoryIds, categories),
      paymentMethodIds: keepExistingIds(conditions.paymentMethodIds, paymentMethods),
    }),
    [categories, conditions, paymentMethods, searchText],
  );

  return {
    filter,
    typedText,
    setTypedText,
    updateFilter: (changes) => setConditions((current) => ({ ...current, ...changes })),
    clearFilters: () => setConditions({}),
  };
}
