import {
  addMonthsToMonth,
  getMonthRange,
  getYearRange,
  getYear,
  type DateRange,
  type Month,
} from './dates';

/** For a year, `month` is any month of it, so that switching the unit keeps the selection. */
export interface ReportPeriod {
  unit: 'month' | 'year';
  month: Month;
}

export function getPeriodYear({ month }: ReportPeriod): number {
  return getYear(month);
}

export function getPeriodRange(period: ReportPeriod): DateRange {
  return period.unit === 'month'
    ? getMonthRange(period.month)
    : getYearRange(getPeriodYear(period));
}

export function isSamePeriod(first: ReportPeriod, second: ReportPeriod): boolean {
  return first.unit === second.unit && first.month === second.month;
}

export function getPreviousPeriod({ unit, month }: ReportPeriod): ReportPeriod {
  return { unit, month: addMonthsToMonth(month, unit === 'month' ? -1 : -12) };
}

/** "May 2026" or "2026". */
export function formatPeriod(period: ReportPeriod, formatMonth: (month: Month) => string): string {
  return period.unit === 'month' ? formatMonth(period.month) : String(getPeriodYear(period));
}
