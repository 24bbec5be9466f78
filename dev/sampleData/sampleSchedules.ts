import { SUBSCRIPTION_CATEGORY_ID } from '../../src/domain/category';
import { addDaysToDate, addMonthsToMonth, getMonth } from '../../src/domain/dates';
import { getOccurrenceDate } from '../../src/domain/schedule';
import type { SubscriptionCycle } from '../../src/domain/subscription';
import type { TransactionType } from '../../src/domain/transaction';
import { saveRecurringRule, setRecurringRuleActive } from '../../src/services/recurringService';
import { getToday, type RecordContext } from '../../src/services/serviceContext';
import {
  markSubscriptionPaid,
  saveSubscription,
  setSubscriptionActive,
} from '../../src/services/subscriptionService';
import { createTransactions } from '../../src/services/transactionService';

interface SampleSubscription {
  name: string;
  amount: number;
  cycle: SubscriptionCycle;
  daysUntilDue: number;
  paymentCount: number;
  isPaused?: boolean;
}

interface SampleRule {
  note: string;
  type: TransactionType;
  amount: number;
  categoryId: string;
  dayOfMonth: string;
  ageInMonths: number;
  isPaused?: boolean;
}

// prettier-ignore
const SUBSCRIPTIONS: SampleSubscription[] = [
  { name: 'Gym', amount: 2_900, cycle: 'monthly', daysUntilDue: -1, paymentCount: 12 },
  { name: 'Music', amount: 1_099, cycle: 'monthly', daysUntilDue: 2, paymentCount: 12 },
  { name: 'Film streaming', amount: 1_399, cycle: 'monthly', daysUntilDue: 22, paymentCount: 6 },
  { name: 'Cloud storage', amount: 299, cycle: 'monthly', daysUntilDue: 26, paymentCount: 4 },
  { name: 'Weekend newspaper', amount: 3_600, cycle: 'quarterly', daysUntilDue: 47, paymentCount: 3 },
  { name: 'Password manager', amount: 3_588, cycle: 'yearly', daysUntilDue: 104, paymentCount: 0 },
  { name: 'Language lessons', amount: 799, cycle: 'monthly', daysUntilDue: -50, paymentCount: 3, isPaused: true },
];

// prettier-ignore
const MONTHLY_RULES: SampleRule[] = [
  { note: 'Monthly pay', type: 'income', amount: 320_000, categoryId: 'salary', dayOfMonth: '01', ageInMonths: 24 },
  { note: 'Rent', type: 'expense', amount: 85_000, categoryId: 'housing', dayOfMonth: '01', ageInMonths: 24 },
  { note: 'Broadband', type: 'expense', amount: 3_499, categoryId: 'bills', dayOfMonth: '08', ageInMonths: 24 },
  { note: 'Electricity', type: 'expense', amount: 7_800, categoryId: 'bills', dayOfMonth: '24', ageInMonths: 24 },
  { note: 'Parking permit', type: 'expense', amount: 2_500, categoryId: 'transport', dayOfMonth: '12', ageInMonths: 3, isPaused: true },
];

async function addSubscription(context: RecordContext, sample: SampleSubscription): Promise<void> {
  const { name, amount, cycle, paymentCount } = sample;
  const unpaidDate = addDaysToDate(getToday(context.clock), sample.daysUntilDue);
  const [lastPaidDate, ...earlierPaidDates] = Array.from({ length: paymentCount }, (_, index) =>
    getOccurrenceDate({ anchorDate: unpaidDate, frequency: cycle }, -index - 1),
  );
  const expense = { amount, categoryId: SUBSCRIPTION_CATEGORY_ID, paymentMethodId: 'card' };
  const nextDueDate = lastPaidDate ?? unpaidDate;
  const { id: subscriptionId } = await saveSubscription(context, {
    input: { ...expense, name, cycle, nextDueDate, reminderDays: 3, shouldCreateExpense: true },
  });

  if (lastPaidDate) {
    // Earlier payments are one batch, because each commit is slow in the browser preview.
    await createTransactions(
      context,
      earlierPaidDates.map((date) => ({
        ...expense,
        type: 'expense',
        date,
        note: name,
        subscriptionId,
      })),
    );
    await markSubscriptionPaid(context, {
      subscriptionId,
      dueDate: lastPaidDate,
      paidDate: lastPaidDate,
      expenseAmount: amount,
    });
  }
  if (sample.isPaused)
    await setSubscriptionActive(context, { id: subscriptionId, isActive: false });
}

async function addMonthlyRule(context: RecordContext, sample: SampleRule): Promise<void> {
  const { dayOfMonth, ageInMonths, isPaused, ...template } = sample;
  const startMonth = addMonthsToMonth(getMonth(getToday(context.clock)), -ageInMonths);
  const { rule } = await saveRecurringRule(context, {
    input: {
      ...template,
      paymentMethodId: 'bank-transfer',
      frequency: 'monthly',
      nextRunDate: `${startMonth}-${dayOfMonth}`,
      endDate: null,
    },
    shouldBackfill: true,
  });
  if (isPaused) await setRecurringRuleActive(context, { id: rule.id, isActive: false });
}

/** Subscriptions in every status with their payments, and rules with the transactions they made. */
export async function addSampleSchedules(context: RecordContext): Promise<void> {
  for (const sample of SUBSCRIPTIONS) await addSubscription(context, sample);
  for (const sample of MONTHLY_RULES) await addMonthlyRule(context, sample);
}
