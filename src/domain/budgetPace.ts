import {
  countDaysInMonth,
  getDayOfMonth,
  getMonth,
  getMonthRange,
  type LocalDate,
  type Month,
} from './dates';
import { divideRoundingHalfUp } from './money';
import { countElapsedDays } from './periods';
import type { DailyTotals } from './transaction';

export interface PacePoint {
  date: LocalDate;
  /** Spending from the first of the month through `date`. */
  spent: number;
  /** The share of the limit that even spending would have used through `date`. */
  planned: number;
}

/** Includes `today`. */
export function countRemainingDays(today: LocalDate): number {
  return countDaysInMonth(getMonth(today)) - getDayOfMonth(today) + 1;
}

/** The share of `month` that has passed, today included: 0 for a future month, 1 for a past one. */
export function calculateElapsedRatio(month: Month, today: LocalDate): number {
  return countElapsedDays(getMonthRange(month), today) / countDaysInMonth(month);
}

/** One point for every day of `month`. */
export function listPacePoints(
  month: Month,
  limit: number,
  dailyTotals: readonly DailyTotals[],
): PacePoint[] {
  const dayCount = countDaysInMonth(month);
  const expenseByDate = new Map(dailyTotals.map(({ date, expense }) => [date, expense]));
  const points: PacePoint[] = [];
  let spent = 0;
  for (let day = 1; day <= dayCount; day += 1) {
    const date = `${month}-${String(day).padStart(2, '0')}`;
    spent += expenseByDate.get(date) ?? 0;
    points.push({ date, spent, planned: divideRoundingHalfUp(limit * day, dayCount) });
  }
  return points;
}

/** The daily amount that leaves `dueAmount` unspent. Rounded down and never negative. */
export function calculateSafeToSpend(remaining: number, dueAmount: number, dayCount: number) {
  return Math.max(0, Math.floor((remaining - dueAmount) / dayCount));
}
