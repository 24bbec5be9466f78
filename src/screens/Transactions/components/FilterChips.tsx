import { Chip, ChipScroller } from '../../../components/Chip';
import { useTranslate } from '../../../i18n/useTranslate';
import { FILTER_NAMES, useActiveFilters, type FilterName } from '../hooks/useActiveFilters';
import type { FilterProps } from '../hooks/useFilterState';

const MULTIPLE_CHOICE_NAMES: readonly FilterName[] = ['category', 'paymentMethod'];

interface FilterChipsProps extends FilterProps {
  onOpen: (name: FilterName) => void;
}

/** A removable chip for each active condition, then a chip for each filter that can be added. */
export function FilterChips({ filter, updateFilter, onOpen }: FilterChipsProps) {
  const t = useTranslate();
  const activeFilters = useActiveFilters(filter);
  const availableNames = FILTER_NAMES.filter(
    (name) =>
      MULTIPLE_CHOICE_NAMES.includes(name) || !activeFilters.some((active) => active.name === name),
  );
  return (
    // The key scrolls back to the start, where a new chip appears.
    <ChipScroller key={activeFilters.length}>
      {activeFilters.map(({ label, removal }, index) => (
        <Chip
          key={index}
          isSelected
          label={label}
          aria-label={t('common.removeFilter', { label })}
          trailingIcon="close"
          onPress={() => updateFilter(removal)}
        />
      ))}
      {availableNames.map((name) => (
        <Chip
          key={name}
          label={t(`transactions.filters.names.${name}`)}
          aria-label={t(`transactions.filters.open.${name}`)}
          trailingIcon="chevron-down"
          onPress={() => onOpen(name)}
        />
      ))}
    </ChipScroller>
  );
}
