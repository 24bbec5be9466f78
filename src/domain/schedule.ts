import {
  addDaysToDate,
  addMonthsToDate,
  countDaysBetween,
  countMonthsBetween,
  type DateRange,
  type LocalDate,
} from './dates';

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

/** The occurrences within `range`, oldest first, at most `maxCount`. */
export function listOccurrences(
  schedule: Schedule,
  range: DateRange,
  maxCount = Infinity,
): LocalDate[] {
  const firstIndex = countOccurrencesBefore(schedule, range.startDate);
  const endIndex = countOccurrencesBefore(schedule, addDaysToDate(range.endDate, 1));
  const length = Math.max(0, Math.min(endIndex - firstIndex, maxCount));
  return Array.from({ length }, (_, offset) => getOccurrenceDate(schedule, firstIndex + offset));
}
