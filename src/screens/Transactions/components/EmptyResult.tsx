import { EmptyState } from '../../../components/EmptyState';
import { IconIllustration, RowsIllustration } from '../../../components/Illustration';
import { RECORD_COLORS } from '../../../domain/category';
import type { TransactionFilter } from '../../../domain/transaction';
import { useTranslate } from '../../../i18n/useTranslate';
import { useAppTheme } from '../../../theme/appTheme';
import { useActiveFilters } from '../hooks/useActiveFilters';
import type { FilterState } from '../hooks/useFilterState';

const ILLUSTRATION_ITEMS = [
  { icon: 'restaurant-outline', color: RECORD_COLORS.amber },
  { icon: 'briefcase-outline', color: RECORD_COLORS.emerald },
  { icon: 'bag-handle-outline', color: RECORD_COLORS.pink },
] as const;

interface EmptyResultProps {
  /** The filter that matched nothing. */
  filter: TransactionFilter;
  filterState: FilterState;
  onAdd: () => void;
}

export function EmptyResult({ filter, filterState, onAdd }: EmptyResultProps) {
  const t = useTranslate();
  const { colors } = useAppTheme();
  const hasFilters = useActiveFilters(filter).length > 0;

  if (!hasFilters && !filter.searchText) {
    return (
      <EmptyState
        illustration={<RowsIllustration items={ILLUSTRATION_ITEMS} />}
        title={t('transactions.empty.title')}
        message={t('transactions.empty.message')}
        action={{ label: t('transactions.empty.action'), onPress: onAdd }}
      />
    );
  }

  const filterMessageName = filter.searchText ? 'bothMessage' : 'filterMessage';
  return (
    <EmptyState
      illustration={<IconIllustration icon="search-outline" color={colors.accent} />}
      title={t('transactions.noResults.title')}
      message={t(`transactions.noResults.${hasFilters ? filterMessageName : 'searchMessage'}`)}
      action={
        hasFilters
          ? { label: t('transactions.filters.clear'), onPress: filterState.clearFilters }
          : {
              label: t('transactions.noResults.showAll'),
              onPress: () => filterState.setTypedText(''),
            }
      }
    />
  );
}
