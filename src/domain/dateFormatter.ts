import { format } from 'date-fns/format';

import { toInstant, type LocalDate, type Month, type Timestamp } from './dates';

const DAY_FIRST_PATTERNS = {
  short: 'd MMM',
  medium: 'd MMM yyyy',
  weekday: 'EEE d MMM',
  weekdayWithYear: 'EEE d MMM yyyy',
  long: 'd MMMM yyyy',
  timestamp: 'd MMM yyyy, HH:mm',
};
const MONTH_FIRST_PATTERNS: typeof DAY_FIRST_PATTERNS = {
  short: 'MMM d',
  medium: 'MMM d, yyyy',
  weekday: 'EEE, MMM d',
  weekdayWithYear: 'EEE, MMM d, yyyy',
  long: 'MMMM d, yyyy',
  timestamp: 'MMM d, yyyy, h:mm a',
};
const MONTH_PATTERNS = { short: 'MMM', name: 'MMMM', shortWithYear: 'MMM yyyy', long: 'MMMM yyyy' };
const MONTH_FIRST_REGION_CODES = ['US', 'CA', 'PH'];

export type DateStyle = Exclude<keyof typeof DAY_FIRST_PATTERNS, 'timestamp'>;
export type MonthStyle = keyof typeof MONTH_PATTERNS;

export interface DateFormatter {
  formatDate: (date: LocalDate, style?: DateStyle) => string;
  formatMonth: (month: Month, style?: MonthStyle) => string;
  formatTimestamp: (timestamp: Timestamp) => string;
}

/** Month and weekday names are English, like all other text; `regionCode` sets their order. */
export function createDateFormatter(regionCode: string | null): DateFormatter {
  const isMonthFirst = regionCode !== null && MONTH_FIRST_REGION_CODES.includes(regionCode);
  const patterns = isMonthFirst ? MONTH_FIRST_PATTERNS : DAY_FIRST_PATTERNS;
  return {
    formatDate: (date, style = 'medium') => format(toInstant(date), patterns[style]),
    formatMonth: (month, style = 'long') => format(toInstant(`${month}-01`), MONTH_PATTERNS[style]),
    formatTimestamp: (timestamp) => format(new Date(timestamp), patterns.timestamp),
  };
}
