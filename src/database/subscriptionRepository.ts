import type { LocalDate } from '../domain/dates';
import type { Subscription } from '../domain/subscription';
import type { SqlExecutor, SqlValue } from './database';

type SubscriptionRow = Omit<Subscription, 'shouldCreateExpense' | 'isActive'> & {
  shouldCreateExpense: number;
  isActive: number;
};

export interface PaymentTotals {
  paymentCount: number;
  amount: number;
  firstDate: LocalDate | null;
}

async function selectSubscriptions(
  executor: SqlExecutor,
  clauses: string,
  parameters: SqlValue[] = [],
): Promise<Subscription[]> {
  const rows = await executor.selectAll<SubscriptionRow>(
    `SELECT id, name, amount, cycle, anchor_date AS anchorDate, next_due_date AS nextDueDate,
       last_paid_date AS lastPaidDate, reminder_days AS reminderDays, category_id AS categoryId,
       payment_method_id AS paymentMethodId, should_create_expense AS shouldCreateExpense,
       is_active AS isActive
     FROM subscriptions ${clauses}`,
    parameters,
  );
  return rows.map((row) => ({
    ...row,
    shouldCreateExpense: row.shouldCreateExpense === 1,
    isActive: row.isActive === 1,
  }));
}

/** Active subscriptions first, each group by due date. */
export function listSubscriptions(executor: SqlExecutor): Promise<Subscription[]> {
  return selectSubscriptions(executor, 'ORDER BY is_active DESC, next_due_date, rowid');
}

export async function findSubscription(
  executor: SqlExecutor,
  id: string,
): Promise<Subscription | null> {
  return (await selectSubscriptions(executor, 'WHERE id = ?', [id]))[0] ?? null;
}

export async function upsertSubscription(
  executor: SqlExecutor,
  subscription: Subscription,
): Promise<void> {
  await executor.run(
    `INSERT INTO subscriptions (id, name, amount, cycle, anchor_date, next_due_date,
       last_paid_date, reminder_days, category_id, payment_method_id, should_create_expense,
       is_active)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET name = excluded.name, amount = excluded.amount,
       cycle = excluded.cycle, anchor_date = excluded.anchor_date,
       next_due_date = excluded.next_due_date, last_paid_date = excluded.last_paid_date,
       reminder_days = excluded.reminder_days, category_id = excluded.category_id,
       payment_method_id = excluded.payment_method_id,
       should_create_expense = excluded.should_create_expense, is_active = excluded.is_active`,
    [
      subscription.id,
      subscription.name,
      subscription.amount,
      subscription.cycle,
      subscription.anchorDate,
      subscription.nextDueDate,
      subscription.lastPaidDate,
      subscription.reminderDays,
      subscription.categoryId,
      subscription.paymentMethodId,
      Number(subscription.shouldCreateExpense),
      Number(subscription.isActive),
    ],
  );
}

/** Its transactions are kept: the foreign key clears their link. */
export async function deleteSubscription(executor: SqlExecutor, id: string): Promise<void> {
  await executor.run('DELETE FROM subscriptions WHERE id = ?', [id]);
}

/** Covers the transactions that are linked to the subscription. */
export async function getSubscriptionPaymentTotals(
  executor: SqlExecutor,
  id: string,
): Promise<PaymentTotals> {
  const row = await executor.selectOne<PaymentTotals>(
    `SELECT count(*) AS paymentCount, min(date) AS firstDate,
       coalesce(sum(iif(type = 'expense', amount, -amount)), 0) AS amount
     FROM transactions WHERE subscription_id = ?`,
    [id],
  );
  return row ?? { paymentCount: 0, amount: 0, firstDate: null };
}
