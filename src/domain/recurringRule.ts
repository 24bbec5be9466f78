import { addDaysToDate, type DateRange, type LocalDate } from './dates';
import {
  calculateEquivalentTotals,
  countOccurrences,
  listOccurrences,
  skipPastOccurrences,
  type Schedule,
} from './schedule';
import type { Totals, TransactionType } from './transaction';
import {
  assertValid,
  validateAmount,
  validateDate,
  validateNote,
  type ValidationResult,
} from './validation';

export const RECURRING_FREQUENCIES = ['daily', 'weekly', 'monthly', 'yearly'] as const;
export type RecurringFrequency = (typeof RECURRING_FREQUENCIES)[number];

/** The most transactions that one run creates for one rule. */
export const MAX_OCCURRENCES_PER_RUN = 60;

export interface RecurringRule {
  id: string;
  type: TransactionType;
  amount: number;
  categoryId: string;
  paymentMethodId: string;
  note: string;
  frequency: RecurringFrequency;
  /** The schedule's anchor. */
  startDate: LocalDate;
  /** Inclusive. */
  endDate: LocalDate | null;
  /** The oldest occurrence that has been neither created nor skipped. */
  nextRunDate: LocalDate;
  /** The date of the newest occurrence created. */
  lastRunDate: LocalDate | null;
  isActive: boolean;
}

/** For a new rule, `nextRunDate` is its start date. */
export type RecurringRuleInput = Omit<
  RecurringRule,
  'id' | 'startDate' | 'lastRunDate' | 'isActive'
>;

/** A rule without its identity, such as the result of a form that has not been saved yet. */
export type RecurringRuleDraft = Omit<RecurringRule, 'id'>;

export function getRuleSchedule({ startDate, frequency }: RecurringRuleDraft): Schedule {
  return { anchorDate: startDate, frequency };
}

export function hasRuleEnded({ endDate, nextRunDate }: RecurringRuleDraft): boolean {
  return endDate !== null && nextRunDate > endDate;
}

export function isRuleRunning(rule: RecurringRuleDraft): boolean {
  return rule.isActive && !hasRuleEnded(rule);
}

function getPendingRange(rule: RecurringRuleDraft, lastDate: LocalDate): DateRange {
  const endDate = rule.endDate !== null && rule.endDate < lastDate ? rule.endDate : lastDate;
  return { startDate: rule.nextRunDate, endDate };
}

/** The occurrences up to `lastDate` that have no transaction yet, oldest first. */
export function listPendingDates(
  rule: RecurringRuleDraft,
  lastDate: LocalDate,
  maxCount?: number,
): LocalDate[] {
  if (!rule.isActive) return [];
  return listOccurrences(getRuleSchedule(rule), getPendingRange(rule, lastDate), maxCount);
}

export function countPendingDates(rule: RecurringRuleDraft, lastDate: LocalDate): number {
  if (!rule.isActive) return 0;
  return countOccurrences(getRuleSchedule(rule), getPendingRange(rule, lastDate));
}

/** Includes today's occurrence, but is 0 when no pending occurrence precedes `today`. */
export function countBackfillDates(rule: RecurringRuleDraft, today: LocalDate): number {
  return rule.nextRunDate < today ? countPendingDates(rule, today) : 0;
}

export function skipPastRuns(rule: RecurringRule, today: LocalDate): RecurringRule {
  const nextRunDate = skipPastOccurrences(getRuleSchedule(rule), rule.nextRunDate, today);
  return { ...rule, nextRunDate };
}

/** `stored` is null for a new rule. A changed date or frequency resets the anchor. */
export function applyRuleInput(
  stored: RecurringRule | null,
  input: RecurringRuleInput,
): RecurringRuleDraft {
  const isScheduleUnchanged =
    stored?.nextRunDate === input.nextRunDate && stored.frequency === input.frequency;
  return {
    ...input,
    note: input.note.trim(),
    startDate: isScheduleUnchanged ? stored.startDate : input.nextRunDate,
    lastRunDate: stored?.lastRunDate ?? null,
    isActive: stored?.isActive ?? true,
  };
}

/** The earliest date to which the next run can move. Undefined until the rule has run once. */
export function getEarliestRunDate(
  stored: RecurringRule | null,
  today: LocalDate,
): LocalDate | undefined {
  if (!stored?.lastRunDate) return undefined;
  return stored.lastRunDate < today ? today : addDaysToDate(stored.lastRunDate, 1);
}

export function validateNextRunDate(
  nextRunDate: LocalDate,
  stored: RecurringRule | null,
  today: LocalDate,
): ValidationResult {
  if (nextRunDate === stored?.nextRunDate) return null;
  const earliestDate = getEarliestRunDate(stored, today);
  const isTooEarly = earliestDate !== undefined && nextRunDate < earliestDate;
  return validateDate(nextRunDate) ?? (isTooEarly ? 'recurring.errors.nextDateTooEarly' : null);
}

/** While its date is unchanged, a stored rule may end before its next run, which stops it. */
export function validateEndDate(
  { endDate, nextRunDate }: Pick<RecurringRuleInput, 'endDate' | 'nextRunDate'>,
  stored: RecurringRule | null,
): ValidationResult {
  if (endDate === null) return null;
  const isDateUnchanged = nextRunDate === stored?.nextRunDate;
  const isTooEarly =
    endDate < (isDateUnchanged ? (stored.lastRunDate ?? stored.startDate) : nextRunDate);
  return validateDate(endDate) ?? (isTooEarly ? 'recurring.errors.endBeforeStart' : null);
}

export function assertValidRule(
  input: RecurringRuleInput,
  stored: RecurringRule | null,
  today: LocalDate,
): void {
  assertValid('amount', validateAmount(input.amount));
  assertValid('note', validateNote(input.note));
  assertValid('nextRunDate', validateNextRunDate(input.nextRunDate, stored, today));
  assertValid('endDate', validateEndDate(input, stored));
}

/** The monthly equivalent of the rules that are active and have not ended. */
export function calculateMonthlyRuleTotals(rules: readonly RecurringRule[]): Totals {
  const sumType = (type: TransactionType) =>
    calculateEquivalentTotals(rules.filter((rule) => rule.type === type && isRuleRunning(rule)))
      .monthly;
  return { income: sumType('income'), expense: sumType('expense') };
}
