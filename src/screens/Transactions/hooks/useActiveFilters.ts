import { skipToken } from '@reduxjs/toolkit/query';

import { useDates } from '../../../components/hooks/useDates';
import { useLedger } from '../../../components/hooks/useLedger';
import { useMoney } from '../../../components/hooks/useMoney';
import { getMonth, getMonthRange } from '../../../domain/dates';
import type { TransactionFilter } from '../../../domain/transaction';
import { findDatePreset, hasDateRange, toggleId } from '../../../domain/transactionFilters';
import { useTranslate } from '../../../i18n/useTranslate';
import { useToday } from '../../../store/hooks';
import { useGetLinkedRecordNameQuery } from '../../../store/transactionListApi';

export const FILTER_NAMES = ['date', 'type', 'category', 'paymentMethod', 'amount'] as const;
export type FilterName = (typeof FILTER_NAMES)[number];

const LINK_FIELDS = ['subscriptionId', 'loanId', 'recurringId'] as const;

export interface ActiveFilter {
  name: FilterName | 'link';
  label: string;
  /** The changes that remove this condition. */
  removal: TransactionFilter;
}

/** One entry for each condition of `filter` except the search text, in display order. */
export function useActiveFilters(filter: TransactionFilter): ActiveFilter[] {
  const t = useTranslate();
  const today = useToday();
  const money = useMoney();
  const { formatShortDate, formatMonth } = useDates();
  const { getCategory, getPaymentMethod } = useLedger();
  const { startDate, endDate, minAmount, maxAmount, categoryIds, paymentMethodIds } = filter;
  const linkField = LINK_FIELDS.find((field) => filter[field] !== undefined);
  const linkedId = linkField && filter[linkField];
  const linkedName = useGetLinkedRecordNameQuery(linkedId ?? skipToken).currentData;

  function formatRange<Value>(format: (value: Value) => string, start?: Value, end?: Value) {
    if (start === undefined) {
      return end === undefined ? null : t('transactions.filters.upTo', { end: format(end) });
    }
    if (end === undefined) return t('transactions.filters.from', { start: format(start) });
    if (start === end) return format(start);
    return t('transactions.filters.range', { start: format(start), end: format(end) });
  }

  function formatDateRange() {
    const preset = findDatePreset(filter, today);
    if (preset) return t(`transactions.filters.presets.${preset}`);
    const month = startDate && getMonth(startDate);
    if (month && hasDateRange(filter, getMonthRange(month))) return formatMonth(month);
    return formatRange(formatShortDate, startDate, endDate);
  }

  const activeFilters: ActiveFilter[] = [];
  function addFilter(name: ActiveFilter['name'], label: string | null, removal: TransactionFilter) {
    if (label !== null) activeFilters.push({ name, label, removal });
  }

  if (linkField) {
    const label = linkedName || t(`transactions.filters.links.${linkField}`);
    addFilter('link', label, { [linkField]: undefined });
  }
  addFilter('date', formatDateRange(), { startDate: undefined, endDate: undefined });
  if (filter.type) {
    addFilter('type', t(`transactions.filters.types.${filter.type}`), { type: undefined });
  }
  for (const id of categoryIds ?? []) {
    addFilter('category', getCategory(id).name, { categoryIds: toggleId(categoryIds, id) });
  }
  for (const id of paymentMethodIds ?? []) {
    addFilter('paymentMethod', getPaymentMethod(id).name, {
      paymentMethodIds: toggleId(paymentMethodIds, id),
    });
  }
  addFilter('amount', formatRange(money.format, minAmount, maxAmount), {
    minAmount: undefined,
    maxAmount: undefined,
  });
  return activeFilters;
}
