import {
  calculateSavingsProgress,
  validateSavedAmount,
  type SavingsProgress,
} from './contribution';
import { addMonthsToDate, countMonthsBetween, type LocalDate, type Timestamp } from './dates';
import { sumAmounts } from './money';
import { divideRoundingUp } from './progress';
import {
  assertValid,
  validateAmount,
  validateDate,
  validateName,
  type ValidationResult,
} from './validation';

export interface Goal {
  id: string;
  name: string;
  /** An Ionicons glyph name. */
  icon: string;
  /** `#RRGGBB`. */
  color: string;
  target: number;
  saved: number;
  deadline: LocalDate | null;
  achievedAt: Timestamp | null;
}

export type GoalInput = Omit<Goal, 'id' | 'achievedAt'>;

/** Sets `achievedAt` when `saved` first reaches `target`, and clears it when `saved` is below. */
export function applyAchievement(goal: Goal, now: Timestamp): Goal {
  return { ...goal, achievedAt: goal.saved >= goal.target ? (goal.achievedAt ?? now) : null };
}

export function isGoalOverdue({ deadline, saved, target }: Goal, today: LocalDate): boolean {
  return saved < target && deadline !== null && deadline < today;
}

/**
 * The amount to save in each whole month until the deadline, rounded up. Less than a month counts
 * as one. Null for a goal that is reached, has no deadline or is past it.
 */
export function calculateMonthlyAmountNeeded(
  { target, saved, deadline }: Pick<Goal, 'target' | 'saved' | 'deadline'>,
  today: LocalDate,
): number | null {
  if (saved >= target || deadline === null || deadline < today) return null;
  const boundaryCount = countMonthsBetween(today, deadline);
  const isLastMonthWhole = addMonthsToDate(today, boundaryCount) <= deadline;
  const monthCount = isLastMonthWhole ? boundaryCount : boundaryCount - 1;
  return divideRoundingUp(target - saved, Math.max(1, monthCount));
}

/** Savings above one goal's target do not count toward the others. `goals` must not be empty. */
export function calculateCombinedProgress(goals: readonly Goal[]): SavingsProgress {
  return calculateSavingsProgress(
    sumAmounts(goals, ({ saved, target }) => Math.min(saved, target)),
    sumAmounts(goals, ({ target }) => target),
  );
}

/** A stored deadline that has since passed stays acceptable, so that the goal can be edited. */
export function validateDeadline(
  deadline: LocalDate | null,
  storedDeadline: LocalDate | null,
  today: LocalDate,
): ValidationResult {
  if (deadline === null || deadline === storedDeadline) return null;
  return validateDate(deadline) ?? (deadline < today ? 'goals.form.deadlineInPast' : null);
}

export function assertValidGoal(input: GoalInput, storedGoal: Goal | null, today: LocalDate): void {
  assertValid('name', validateName(input.name));
  assertValid('target', validateAmount(input.target));
  assertValid('saved', validateSavedAmount(input.saved));
  assertValid('deadline', validateDeadline(input.deadline, storedGoal?.deadline ?? null, today));
}
