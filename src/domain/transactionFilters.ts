import { object } from 'yup';

import {
  addDaysToDate,
  addMonthsToMonth,
  getMonth,
  getMonthRange,
  getYearRange,
  getYear,
  type DateRange,
  type LocalDate,
} from './dates';
import { createAmountSchema, createTextSchema } from './fieldSchemas';
import { parseAmount } from './money';
import type { TransactionFilter } from './transaction';
import { validateDate } from './validation';

export const DATE_PRESETS = [
  'today',
  'last7Days',
  'last30Days',
  'thisMonth',
  'lastMonth',
  'thisYear',
  'lastYear',
] as const;
export type DatePreset = (typeof DATE_PRESETS)[number];

export function getPresetRange(preset: DatePreset, today: LocalDate): DateRange {
  const year = getYear(today);
  switch (preset) {
    case 'today':
      return { startDate: today, endDate: today };
    case 'last7Days':
      return { startDate: addDaysToDate(today, -6), endDate: today };
    case 'last30Days':
      return { startDate: addDaysToDate(today, -29), endDate: today };
    case 'thisMonth':
      return getMonthRange(getMonth(today));
    case 'lastMonth':
      return getMonthRange(addMonthsToMonth(getMonth(today), -1));
    case 'thisYear':
      return getYearRange(year);
    case 'lastYear':
      return getYearRange(year - 1);
  }
}

export function hasDateRange(filter: TransactionFilter, range: DateRange): boolean {
  return filter.startDate === range.startDate && filter.endDate === range.endDate;
}

export function findDatePreset(filter: TransactionFilter, today: LocalDate): DatePreset | null {
  return DATE_PRESETS.find((preset) => hasDateRange(filter, getPresetRange(preset, today))) ?? null;
}

export function toggleId(ids: readonly string[] | undefined, id: string): string[] {
  return ids?.includes(id) ? ids.filter((candidate) => candidate !== id) : [...(ids ?? []), id];
}

const optionalDateSchema = createTextSchema((date) => (date === '' ? null : validateDate(date)));

/** Either end may be blank. */
export const dateRangeSchema = object({
  startDate: optionalDateSchema,
  endDate: optionalDateSchema.test(
    'order',
    'transactions.filters.endBeforeStart',
    (endDate, { parent }) => !endDate || !parent.startDate || endDate >= parent.startDate,
  ),
});

/** Either end may be blank. */
export function createAmountRangeSchema(decimalCount: number) {
  const amountSchema = createAmountSchema(decimalCount, { isZeroAllowed: true, isOptional: true });
  const readAmount = (text = '') => parseAmount(text, decimalCount).amount;
  return object({
    minAmount: amountSchema,
    maxAmount: amountSchema.test(
      'order',
      'transactions.filters.maxBelowMin',
      (text, { parent }) => (readAmount(text) ?? Infinity) >= (readAmount(parent.minAmount) ?? 0),
    ),
  });
}
