import { isValidLocalDate, type LocalDate } from '../dates';
import { normalizeText } from '../text';
import { chooseConvention, type Readings } from './readings';

export type DateOrder = 'dayFirst' | 'monthFirst' | 'yearFirst';
export type DateReadings = Readings<DateOrder>;

const MAX_CELL_LENGTH = 60;
const FIRST_TWO_DIGIT_YEAR = 1970;
const MONTH_NAMES = [
  'january',
  'february',
  'march',
  'april',
  'may',
  'june',
  'july',
  'august',
  'september',
  'october',
  'november',
  'december',
];

const WEEKDAY_PATTERN = /^'|^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*[.,]* /;
const TIME_PATTERN =
  /(?:t|,? (?:at |- )?)\d\d?:\d\d(?::\d\d(?:[.,]\d+)?)?(?: ?[ap]\.?m\.?)?(?: ?[a-z]{1,4})?(?: ?[+-]\d\d?(?::?\d\d)?)?$/;
const COMPACT_PATTERN = /^((?:19|20)\d\d)(\d\d)(\d\d)$/;
const YEAR_FIRST_PATTERN = /^(\d{4})[-/. 年]+(\d\d?|[a-z]+)[-/. 月]+(\d\d?)[.日]?$/;
const NUMERIC_PATTERN = /^(\d\d?)[-/. ]+(\d\d?)[-/. ]+(\d{4}|\d\d)\.?$/;
const DAY_THEN_NAME_PATTERN = /^(\d\d?)(?:st|nd|rd|th)?[-/. ]*([a-z]+)[-/., ]*(\d{4}|\d\d)$/;
const NAME_THEN_DAY_PATTERN = /^([a-z]+)[-/. ]*(\d\d?)(?:st|nd|rd|th)?[-/., ]+(\d{4}|\d\d)$/;

/** 0 when `text` is neither digits nor the start of an English month name. */
function parseMonth(text: string): number {
  if (/^\d/.test(text)) return Number(text);
  return text.length < 3 ? 0 : MONTH_NAMES.findIndex((name) => name.startsWith(text)) + 1;
}

function expandYear(text: string): string {
  if (text.length !== 2) return text;
  return Number(`19${text}`) >= FIRST_TWO_DIGIT_YEAR ? `19${text}` : `20${text}`;
}

function buildDate(year = '', month = '', day = ''): LocalDate | null {
  const monthDigits = String(parseMonth(month)).padStart(2, '0');
  const date = `${expandYear(year)}-${monthDigits}-${day.padStart(2, '0')}`;
  return isValidLocalDate(date) ? date : null;
}

function parseUnambiguousDate(text: string): LocalDate | null {
  const yearFirst = YEAR_FIRST_PATTERN.exec(text) ?? COMPACT_PATTERN.exec(text);
  if (yearFirst) return buildDate(yearFirst[1], yearFirst[2], yearFirst[3]);
  const dayFirst = DAY_THEN_NAME_PATTERN.exec(text);
  if (dayFirst) return buildDate(dayFirst[3], dayFirst[2], dayFirst[1]);
  const monthFirst = NAME_THEN_DAY_PATTERN.exec(text);
  return monthFirst && buildDate(monthFirst[3], monthFirst[1], monthFirst[2]);
}

/** Null when `cell` is a date in no order. A time and its zone are dropped, not applied. */
export function parseDateCell(cell: string): DateReadings | null {
  if (isValidLocalDate(cell)) return { dayFirst: cell, monthFirst: cell, yearFirst: cell };
  if (cell.length > MAX_CELL_LENGTH) return null;

  const text = normalizeText(cell).replace(WEEKDAY_PATTERN, '').replace(TIME_PATTERN, '');
  const numericMatch = NUMERIC_PATTERN.exec(text);
  if (!numericMatch) {
    const date = parseUnambiguousDate(text);
    return date === null ? null : { dayFirst: date, monthFirst: date, yearFirst: date };
  }
  const [, first, second, third] = numericMatch;
  const readings = {
    dayFirst: buildDate(third, second, first),
    monthFirst: buildDate(third, first, second),
    yearFirst: buildDate(first, second, third),
  };
  return (readings.dayFirst ?? readings.monthFirst ?? readings.yearFirst) ? readings : null;
}

function countYears(cells: readonly DateReadings[], order: DateOrder): number {
  return new Set(cells.map((readings) => readings[order]?.slice(0, 4))).size;
}

/** More than one order means that the user has to choose. */
export function listPossibleDateOrders(cells: readonly DateReadings[]): DateOrder[] {
  const order = chooseConvention(cells, 'dayFirst', 'monthFirst');
  const orders: DateOrder[] = order === null ? ['dayFirst', 'monthFirst'] : [order];
  // Most DD/MM/YY dates are also valid as YY/MM/DD, but the wrong order spans more years.
  const isYearFirstPossible =
    cells.every((readings) => readings.yearFirst !== null) &&
    countYears(cells, 'yearFirst') < countYears(cells, order ?? 'dayFirst');
  return isYearFirstPossible ? [...orders, 'yearFirst'] : orders;
}
