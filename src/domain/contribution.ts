import { countMonthsBetween, getMonth, listMonthsEndingAt, type LocalDate } from './dates';
import { LIMITS } from './limits';
import { sumAmounts } from './money';
import { calculateProgressPercent } from './progress';
import { validateAmount, type ValidationResult } from './validation';

const MAX_CHART_MONTH_COUNT = 6;

/** A change to the saved amount of a goal or the emergency fund. It creates no transaction. */
export interface Contribution {
  id: string;
  date: LocalDate;
  /** Negative for a withdrawal. */
  amount: number;
}

export type ContributionDirection = 'add' | 'withdraw';

export interface SavingsProgress {
  saved: number;
  target: number;
  /** 0 once the target is reached. */
  remaining: number;
  /** Rounded down and at most 100, so 100 means that the target is reached. */
  percent: number;
}

export function calculateSavingsProgress(saved: number, target: number): SavingsProgress {
  const remaining = Math.max(0, target - saved);
  const percent = Math.min(100, calculateProgressPercent(saved, target));
  return { saved, target, remaining, percent };
}

export function validateSavedAmount(saved: number): ValidationResult {
  if (saved < 0) return 'savings.exceedsSaved';
  if (saved > LIMITS.maxAmount) return 'savings.totalTooLarge';
  return validateAmount(saved, { isZeroAllowed: true });
}

/** `amount` is negative for a withdrawal. */
export function validateContribution(saved: number, amount: number): ValidationResult {
  return validateAmount(Math.abs(amount)) ?? validateSavedAmount(saved + amount);
}

/** The saved amount at the end of each recent month, oldest first, ending with today's month. */
export function listMonthlyBalances(
  saved: number,
  contributions: readonly Contribution[],
  today: LocalDate,
): number[] {
  const firstDate = contributions.reduce((min, { date }) => (date < min ? date : min), today);
  const monthCount = Math.min(MAX_CHART_MONTH_COUNT, countMonthsBetween(firstDate, today) + 1);
  return listMonthsEndingAt(getMonth(today), monthCount).map((month) => {
    const laterContributions = contributions.filter(({ date }) => getMonth(date) > month);
    // Deleting a contribution that a later withdrawal drew on can make the difference negative.
    return Math.max(0, saved - sumAmounts(laterContributions, ({ amount }) => amount));
  });
}
