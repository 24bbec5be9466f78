import type { SqlExecutor } from '../database/database';
import {
  findSubscription,
  getSubscriptionPaymentTotals,
  upsertSubscription,
  type PaymentTotals,
} from '../database/subscriptionRepository';
import { deleteTransactionRows, listTransactions } from '../database/transactionRepository';
import { AppError } from '../domain/appError';
import type { LocalDate } from '../domain/dates';
import { getOccurrenceAfter, skipPastOccurrences } from '../domain/schedule';
import {
  assertValidSubscription,
  createSubscriptionExpense,
  getSubscriptionSchedule,
  validatePaidDate,
  type Subscription,
  type SubscriptionInput,
} from '../domain/subscription';
import type { StoredTransaction } from '../domain/transaction';
import { assertValid, requireRecord } from '../domain/validation';
import { getToday, type RecordContext } from './serviceContext';
import { addTransactions } from './transactionService';

const RECENT_PAYMENT_COUNT = 6;

export interface SubscriptionDetail {
  subscription: Subscription;
  recentPayments: StoredTransaction[];
  paymentTotals: PaymentTotals;
}

export interface SubscriptionPaymentInput {
  subscriptionId: string;
  /** The occurrence being paid. A repeated request no longer matches it and is refused. */
  dueDate: LocalDate;
  paidDate: LocalDate;
  /** Null creates no expense. */
  expenseAmount: number | null;
}

/** The effect of `markSubscriptionPaid`, which `undoSubscriptionPayment` reverses. */
export interface SubscriptionPayment {
  subscriptionId: string;
  previousDates: Pick<Subscription, 'nextDueDate' | 'lastPaidDate'>;
  nextDueDate: LocalDate;
  transactionIds: string[];
}

async function requireSubscription(executor: SqlExecutor, id: string): Promise<Subscription> {
  return requireRecord(await findSubscription(executor, id), 'subscription', id);
}

function assertNextDueDate({ nextDueDate }: Subscription, expectedDate: LocalDate): void {
  if (nextDueDate === expectedDate) return;
  throw new AppError(
    'subscriptions.errors.dueDateChanged',
    `nextDueDate ${nextDueDate} differs from expectedDate ${expectedDate}`,
  );
}

/** Null when the subscription does not exist. */
export async function loadSubscriptionDetail(
  executor: SqlExecutor,
  subscriptionId: string,
): Promise<SubscriptionDetail | null> {
  const subscription = await findSubscription(executor, subscriptionId);
  if (subscription === null) return null;
  return {
    subscription,
    recentPayments: await listTransactions(
      executor,
      { subscriptionId },
      { limit: RECENT_PAYMENT_COUNT },
    ),
    paymentTotals: await getSubscriptionPaymentTotals(executor, subscriptionId),
  };
}

/** Creates a subscription, or updates `id`. A changed due date or cycle resets the anchor. */
export function saveSubscription(
  { database, crypto }: RecordContext,
  { id, input }: { id?: string; input: SubscriptionInput },
): Promise<Subscription> {
  return database.runInTransaction(async (executor) => {
    assertValidSubscription(input);
    const stored = id === undefined ? null : await requireSubscription(executor, id);
    const isScheduleUnchanged =
      stored?.nextDueDate === input.nextDueDate && stored.cycle === input.cycle;
    const subscription: Subscription = {
      ...input,
      id: id ?? crypto.generateId(),
      name: input.name.trim(),
      anchorDate: isScheduleUnchanged ? stored.anchorDate : input.nextDueDate,
      lastPaidDate: stored?.lastPaidDate ?? null,
      isActive: stored?.isActive ?? true,
    };
    await upsertSubscription(executor, subscription);
    return subscription;
  });
}

/** Resuming skips the due dates that have passed. */
export function setSubscriptionActive(
  { database, clock }: RecordContext,
  { id, isActive }: { id: string; isActive: boolean },
): Promise<Subscription> {
  return database.runInTransaction(async (executor) => {
    const stored = await requireSubscription(executor, id);
    const isResuming = isActive && !stored.isActive;
    const nextDueDate = isResuming
      ? skipPastOccurrences(getSubscriptionSchedule(stored), stored.nextDueDate, getToday(clock))
      : stored.nextDueDate;
    const subscription = { ...stored, isActive, nextDueDate };
    await upsertSubscription(executor, subscription);
    return subscription;
  });
}

/** Advances the due date by one cycle and adds the optional expense, atomically. */
export function markSubscriptionPaid(
  context: RecordContext,
  { subscriptionId, dueDate, paidDate, expenseAmount }: SubscriptionPaymentInput,
): Promise<SubscriptionPayment> {
  return context.database.runInTransaction(async (executor) => {
    assertValid('paidDate', validatePaidDate(paidDate, getToday(context.clock)));
    const stored = await requireSubscription(executor, subscriptionId);
    assertNextDueDate(stored, dueDate);

    const nextDueDate = getOccurrenceAfter(getSubscriptionSchedule(stored), dueDate);
    // A payment that is entered late can precede one that is already recorded.
    const lastPaidDate =
      stored.lastPaidDate !== null && stored.lastPaidDate > paidDate
        ? stored.lastPaidDate
        : paidDate;
    await upsertSubscription(executor, { ...stored, nextDueDate, lastPaidDate });
    const expenses =
      expenseAmount === null ? [] : [createSubscriptionExpense(stored, expenseAmount, paidDate)];
    const transactions = await addTransactions(context, executor, expenses);
    return {
      subscriptionId,
      previousDates: { nextDueDate: dueDate, lastPaidDate: stored.lastPaidDate },
      nextDueDate,
      transactionIds: transactions.map(({ id }) => id),
    };
  });
}

export function undoSubscriptionPayment(
  { database }: RecordContext,
  payment: SubscriptionPayment,
): Promise<void> {
  return database.runInTransaction(async (executor) => {
    const stored = await requireSubscription(executor, payment.subscriptionId);
    assertNextDueDate(stored, payment.nextDueDate);
    await upsertSubscription(executor, { ...stored, ...payment.previousDates });
    await deleteTransactionRows(executor, payment.transactionIds);
  });
}
