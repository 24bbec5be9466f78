import type { IconName } from '../../../components/Icon';
import { MenuSheet, type MenuItem } from '../../../components/overlays/MenuSheet';
import { useTranslate } from '../../../i18n/useTranslate';
import { FILTER_NAMES, useActiveFilters, type FilterName } from '../hooks/useActiveFilters';
import type { FilterState } from '../hooks/useFilterState';
import {
  CategoryFilterSheet,
  PaymentMethodFilterSheet,
  TypeFilterSheet,
} from './ChoiceFilterSheets';
import { AmountFilterSheet, DateFilterSheet } from './RangeFilterSheets';

export type FilterSheetName = FilterName | 'menu';

const FILTER_ICONS: Record<FilterName, IconName> = {
  date: 'calendar-outline',
  type: 'swap-vertical-outline',
  category: 'pricetag-outline',
  paymentMethod: 'card-outline',
  amount: 'cash-outline',
};

interface FilterSheetsProps extends FilterState {
  openName: FilterSheetName | null;
  onOpenChange: (name: FilterSheetName | null) => void;
}

/** The sheet of each filter, and a menu that lists all five with their current values. */
export function FilterSheets({ filter, updateFilter, openName, ...props }: FilterSheetsProps) {
  const t = useTranslate();
  const activeFilters = useActiveFilters(filter);
  const onClose = () => props.onOpenChange(null);

  const getSheetProps = (name: FilterName) => ({
    filter,
    updateFilter,
    onClose,
    isVisible: openName === name,
    title: t(`transactions.filters.names.${name}`),
  });

  const menuItems = FILTER_NAMES.map((name): MenuItem => {
    const labels = activeFilters.filter((active) => active.name === name).map(({ label }) => label);
    return {
      label: t(`transactions.filters.names.${name}`),
      description: labels.join(', ') || t('transactions.filters.any'),
      icon: FILTER_ICONS[name],
      onPress: () => props.onOpenChange(name),
    };
  });
  if (activeFilters.length > 0) {
    menuItems.push({
      label: t('transactions.filters.clear'),
      icon: 'close-circle-outline',
      onPress: props.clearFilters,
    });
  }

  return (
    <>
      <MenuSheet
        isVisible={openName === 'menu'}
        title={t('transactions.filters.title')}
        items={menuItems}
        onClose={onClose}
      />
      <DateFilterSheet {...getSheetProps('date')} />
      <TypeFilterSheet {...getSheetProps('type')} />
      <CategoryFilterSheet {...getSheetProps('category')} />
      <PaymentMethodFilterSheet {...getSheetProps('paymentMethod')} />
      <AmountFilterSheet {...getSheetProps('amount')} />
    </>
  );
}
