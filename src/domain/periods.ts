import {
  addMonthsToDate,
  addMonthsToMonth,
  countDaysBetween,
  countMonthsBetween,
  getMonth,
  getMonthRange,
  type DateRange,
  type LocalDate,
} from './dates';
import { divideRoundingHalfUp } from './money';

export interface ComparisonRanges {
  currentRange: DateRange;
  previousRange: DateRange;
  isRunning: boolean;
}

/**
 * The ranges to compare for a `period` of whole months. A running period ends at `today` and is
 * compared with the same span of the previous period.
 */
export function getComparisonRanges(period: DateRange, today: LocalDate): ComparisonRanges {
  const monthCount = countMonthsBetween(period.startDate, period.endDate) + 1;
  const isRunning = period.startDate <= today && today <= period.endDate;
  const previousEndDate = isRunning
    ? addMonthsToDate(today, -monthCount)
    : getMonthRange(addMonthsToMonth(getMonth(period.endDate), -monthCount)).endDate;
  return {
    isRunning,
    currentRange: isRunning ? { startDate: period.startDate, endDate: today } : period,
    previousRange: {
      startDate: addMonthsToDate(period.startDate, -monthCount),
      endDate: previousEndDate,
    },
  };
}

/** Days of `period` up to and including `today`; 0 for a future period. */
export function countElapsedDays(period: DateRange, today: LocalDate): number {
  const lastDate = today < period.endDate ? today : period.endDate;
  return Math.max(0, countDaysBetween(period.startDate, lastDate) + 1);
}

/** Null for a future period. `amountToDate` must exclude transactions after `today`. */
export function calculateDailyAverage(
  amountToDate: number,
  period: DateRange,
  today: LocalDate,
): number | null {
  const elapsedDayCount = countElapsedDays(period, today);
  return elapsedDayCount > 0 ? divideRoundingHalfUp(amountToDate, elapsedDayCount) : null;
}
