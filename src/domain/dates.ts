import { addMonths } from 'date-fns/addMonths';

/** A calendar date in the user's time zone, as `YYYY-MM-DD`. Compares correctly as a string. */
export type LocalDate = string;
/** `YYYY-MM`. */
export type Month = string;
/** A UTC instant in ISO 8601. */
export type Timestamp = string;

/** Both ends are inclusive. */
export interface DateRange {
  startDate: LocalDate;
  endDate: LocalDate;
}

const MS_PER_DAY = 86_400_000;
const LOCAL_DATE_PATTERN = /^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/;

export function toLocalDate(instant: Date): LocalDate {
  const year = String(instant.getFullYear()).padStart(4, '0');
  const month = String(instant.getMonth() + 1).padStart(2, '0');
  const day = String(instant.getDate()).padStart(2, '0');
  return `${year}-${month}-${day}`;
}

/** The instant of `date` at local `hour`. Noon is the default because DST can skip midnight. */
export function toInstant(date: LocalDate, hour = 12): Date {
  return new Date(getYear(date), Number(date.slice(5, 7)) - 1, getDayOfMonth(date), hour);
}

export function getDayOfMonth(date: LocalDate): number {
  return Number(date.slice(8, 10));
}

/** Accepts a month or a date. */
export function getYear(date: LocalDate): number {
  return Number(date.slice(0, 4));
}

export function getMonth(date: LocalDate): Month {
  return date.slice(0, 7);
}

export function countDaysInMonth(month: Month): number {
  return new Date(Date.UTC(getYear(month), Number(month.slice(5, 7)), 0)).getUTCDate();
}

export function isValidLocalDate(text: string): boolean {
  if (!LOCAL_DATE_PATTERN.test(text)) return false;
  const day = getDayOfMonth(text);
  return day <= 28 || day <= countDaysInMonth(getMonth(text));
}

// Day arithmetic uses UTC, because a time zone can omit a whole date (Pacific/Apia, 2011-12-30).
export function addDaysToDate(date: LocalDate, dayCount: number): LocalDate {
  return new Date(Date.parse(date) + dayCount * MS_PER_DAY).toISOString().slice(0, 10);
}

/** Clamps to the last day of a shorter month. */
export function addMonthsToDate(date: LocalDate, monthCount: number): LocalDate {
  const month = addMonthsToMonth(getMonth(date), monthCount);
  const day = Math.min(getDayOfMonth(date), countDaysInMonth(month));
  return `${month}-${String(day).padStart(2, '0')}`;
}

export function addMonthsToMonth(month: Month, monthCount: number): Month {
  return getMonth(toLocalDate(addMonths(toInstant(`${month}-15`), monthCount)));
}

/** Negative when `endDate` precedes `startDate`. */
export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / MS_PER_DAY;
}

/** Counts month boundaries and ignores the day. Accepts months or dates. */
export function countMonthsBetween(start: Month, end: Month): number {
  const yearCount = getYear(end) - getYear(start);
  return yearCount * 12 + Number(end.slice(5, 7)) - Number(start.slice(5, 7));
}

export function getMonthRange(month: Month): DateRange {
  return { startDate: `${month}-01`, endDate: `${month}-${countDaysInMonth(month)}` };
}

export function getYearRange(year: number): DateRange {
  return { startDate: `${year}-01-01`, endDate: `${year}-12-31` };
}

/** `monthCount` consecutive months that end with `lastMonth`, oldest first. */
export function listMonthsEndingAt(lastMonth: Month, monthCount: number): Month[] {
  return Array.from({ length: monthCount }, (_, index) =>
    addMonthsToMonth(lastMonth, index - monthCount + 1),
  );
}

/** Ascending comparator for dates, months and timestamps. */
export function compareDates(first: LocalDate, second: LocalDate): number {
  return Number(first > second) - Number(first < second);
}
