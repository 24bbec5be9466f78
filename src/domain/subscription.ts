import { countDaysBetween, type LocalDate } from './dates';
import { calculateEquivalentTotals, getOccurrenceDate, type Schedule } from './schedule';
import type { TransactionInput } from './transaction';
import {
  assertValid,
  validateAmount,
  validateDate,
  validateName,
  type ValidationResult,
} from './validation';

export const SUBSCRIPTION_CYCLES = ['weekly', 'monthly', 'quarterly', 'yearly'] as const;
export type SubscriptionCycle = (typeof SUBSCRIPTION_CYCLES)[number];

export const SUBSCRIPTION_STATUSES = [
  'overdue',
  'upcoming',
  'paid',
  'scheduled',
  'inactive',
] as const;
export type SubscriptionStatus = (typeof SUBSCRIPTION_STATUSES)[number];

export const MAX_REMINDER_DAYS = 14;
export const DEFAULT_REMINDER_DAYS = 3;

export interface Subscription {
  id: string;
  name: string;
  amount: number;
  cycle: SubscriptionCycle;
  anchorDate: LocalDate;
  /** The oldest unpaid occurrence. */
  nextDueDate: LocalDate;
  lastPaidDate: LocalDate | null;
  reminderDays: number;
  categoryId: string;
  paymentMethodId: string;
  /** The default of the expense switch in "Mark paid". */
  shouldCreateExpense: boolean;
  isActive: boolean;
}

export type SubscriptionInput = Omit<
  Subscription,
  'id' | 'anchorDate' | 'lastPaidDate' | 'isActive'
>;

export function getSubscriptionSchedule({ anchorDate, cycle }: Subscription): Schedule {
  return { anchorDate, frequency: cycle };
}

// The window is two cycles because a payment can precede its due date by up to one. An older
// payment dates from before a pause and does not cover the current cycle.
function hasRecentPayment({ lastPaidDate, cycle }: Subscription, today: LocalDate): boolean {
  const windowStartDate = getOccurrenceDate({ anchorDate: today, frequency: cycle }, -2);
  return lastPaidDate !== null && lastPaidDate >= windowStartDate;
}

export function getSubscriptionStatus(
  subscription: Subscription,
  today: LocalDate,
): SubscriptionStatus {
  if (!subscription.isActive) return 'inactive';
  const daysUntilDue = countDaysBetween(today, subscription.nextDueDate);
  if (daysUntilDue < 0) return 'overdue';
  if (daysUntilDue <= subscription.reminderDays) return 'upcoming';
  return hasRecentPayment(subscription, today) ? 'paid' : 'scheduled';
}

/** The monthly-equivalent and yearly cost of the active ones among `subscriptions`. */
export function calculateSubscriptionCost(
  subscriptions: readonly Pick<Subscription, 'amount' | 'cycle' | 'isActive'>[],
): { monthly: number; yearly: number } {
  return calculateEquivalentTotals(
    subscriptions
      .filter(({ isActive }) => isActive)
      .map(({ amount, cycle }) => ({ amount, frequency: cycle })),
  );
}

export function createSubscriptionExpense(
  { id, name, categoryId, paymentMethodId }: Subscription,
  amount: number,
  date: LocalDate,
): TransactionInput {
  return {
    type: 'expense',
    amount,
    date,
    categoryId,
    paymentMethodId,
    note: name,
    subscriptionId: id,
  };
}

export function validatePaidDate(paidDate: LocalDate, today: LocalDate): ValidationResult {
  return validateDate(paidDate) ?? (paidDate > today ? 'subscriptions.errors.paidInFuture' : null);
}

function validateReminderDays(reminderDays: number): ValidationResult {
  const isInRange =
    Number.isInteger(reminderDays) && reminderDays >= 0 && reminderDays <= MAX_REMINDER_DAYS;
  return isInRange ? null : 'subscriptions.errors.reminderDays';
}

export function assertValidSubscription(input: SubscriptionInput): void {
  assertValid('name', validateName(input.name));
  assertValid('amount', validateAmount(input.amount));
  assertValid('nextDueDate', validateDate(input.nextDueDate));
  assertValid('reminderDays', validateReminderDays(input.reminderDays));
}
