import {
  addDaysToDate,
  addMonthsToDate,
  countDaysBetween,
  countMonthsBetween,
  type DateRange,
  type LocalDate,
} from './dates';
import { divideRoundingHalfUp } from './money';

export type Frequency = 'daily' | 'weekly' | 'monthly' | 'quarterly' | 'yearly';

export interface Schedule {
  anchorDate: LocalDate;
  frequency: Frequency;
}

const INTERVALS = {
  daily: { length: 1, addUnits: addDaysToDate, countUnits: countDaysBetween },
  weekly: { length: 7, addUnits: addDaysToDate, countUnits: countDaysBetween },
  monthly: { length: 1, addUnits: addMonthsToDate, countUnits: countMonthsBetween },
  quarterly: { length: 3, addUnits: addMonthsToDate, countUnits: countMonthsBetween },
  yearly: { length: 12, addUnits: addMonthsToDate, countUnits: countMonthsBetween },
};

const OCCURRENCES_PER_YEAR = { daily: 365n, weekly: 52n, monthly: 12n, quarterly: 4n, yearly: 1n };

/** Occurrence 0 is `anchorDate`. Computed from the anchor so that a month-end clamp never drifts. */
export function getOccurrenceDate({ anchorDate, frequency }: Schedule, index: number): LocalDate {
  const { length, addUnits } = INTERVALS[frequency];
  return addUnits(anchorDate, index * length);
}

/** The number of occurrences before `date`, which is the index of the first one on or after it. */
export function countOccurrencesBefore(schedule: Schedule, date: LocalDate): number {
  const { length, countUnits } = INTERVALS[schedule.frequency];
  const index = Math.max(0, Math.floor(countUnits(schedule.anchorDate, date) / length));
  return getOccurrenceDate(schedule, index) < date ? index + 1 : index;
}

export function getOccurrenceOnOrAfter(schedule: Schedule, date: LocalDate): LocalDate {
  return getOccurrenceDate(schedule, countOccurrencesBefore(schedule, date));
}

export function getOccurrenceAfter(schedule: Schedule, date: LocalDate): LocalDate {
  return getOccurrenceOnOrAfter(schedule, addDaysToDate(date, 1));
}

export function countOccurrences(schedule: Schedule, { startDate, endDate }: DateRange): number {
  const endIndex = countOccurrencesBefore(schedule, addDaysToDate(endDate, 1));
  return Math.max(0, endIndex - countOccurrencesBefore(schedule, startDate));
}

/** The occurrences within `range`, oldest first, at most `maxCount`. */
export function listOccurrences(
  schedule: Schedule,
  range: DateRange,
  maxCount = Infinity,
): LocalDate[] {
  const firstIndex = countOccurrencesBefore(schedule, range.startDate);
  const length = Math.min(countOccurrences(schedule, range), maxCount);
  return Array.from({ length }, (_, offset) => getOccurrenceDate(schedule, firstIndex + offset));
}

/** `nextDate`, or the first occurrence from `today` when `nextDate` has passed. */
export function skipPastOccurrences(
  schedule: Schedule,
  nextDate: LocalDate,
  today: LocalDate,
): LocalDate {
  return nextDate < today ? getOccurrenceOnOrAfter(schedule, today) : nextDate;
}

/** What repeating amounts add up to in an average month and in a year. Rounded once. */
export function calculateEquivalentTotals(
  items: readonly { amount: number; frequency: Frequency }[],
): { monthly: number; yearly: number } {
  const yearlyTotal = items.reduce(
    (total, { amount, frequency }) => total + BigInt(amount) * OCCURRENCES_PER_YEAR[frequency],
    0n,
  );
  return { monthly: divideRoundingHalfUp(yearlyTotal, 12), yearly: Number(yearlyTotal) };
}
