import { listTransactions } from '../../src/database/transactionRepository';
import { saveRecurringRule } from '../../src/services/recurringService';
import { saveSubscription } from '../../src/services/subscriptionService';

export function buildSubscriptionInput(overrides = {}) {
  return {
    name: 'Music',
    amount: 1099,
    cycle: 'monthly',
    nextDueDate: '2026-05-20',
    reminderDays: 3,
    categoryId: 'subscriptions',
    paymentMethodId: 'card',
    shouldCreateExpense: true,
    ...overrides,
  };
}

export function saveTestSubscription(context, overrides = {}) {
  return saveSubscription(context, { input: buildSubscriptionInput(overrides) });
}

export function buildRuleInput(overrides = {}) {
  return {
    type: 'expense',
    amount: 85_000,
    categoryId: overrides.type === 'income' ? 'salary' : 'housing',
    paymentMethodId: 'bank-transfer',
    note: 'Rent',
    frequency: 'monthly',
    nextRunDate: '2026-06-01',
    endDate: null,
    ...overrides,
  };
}

/** Saves and runs a rule, and resolves with it. */
export async function saveTestRule(context, overrides = {}) {
  const input = buildRuleInput(overrides);
  return (await saveRecurringRule(context, { input, shouldBackfill: true })).rule;
}

/** Oldest first. */
export async function listAllTransactions(context) {
  return (await listTransactions(context.database, {}, { limit: 10_000 })).reverse();
}

export async function listTransactionDates(context) {
  return (await listAllTransactions(context)).map(({ date }) => date);
}

/** Makes inserting a transaction of `ruleId` fail as it does on a full disk. */
export function failRuleTransactions(context, ruleId) {
  return context.database.runScript(
    `CREATE TEMP TRIGGER fail_rule BEFORE INSERT ON transactions
     WHEN NEW.recurring_id = '${ruleId}'
     BEGIN SELECT RAISE(ABORT, 'database or disk is full'); END`,
  );
}
