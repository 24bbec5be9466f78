import { compareDates, type DateRange } from '../domain/dates';
import type { GroupTotal, StoredTransaction } from '../domain/transaction';
import type { SqlExecutor } from './database';
import { listTransactionsByIds } from './transactionRepository';

/** Largest first; among equal amounts, the most recent. */
export async function listLargestExpenses(
  executor: SqlExecutor,
  { startDate, endDate }: DateRange,
  limit: number,
): Promise<StoredTransaction[]> {
  // Without INDEXED BY, a period with few rows would scan every expense in amount order.
  const rows = await executor.selectAll<{ id: string }>(
    `SELECT id FROM transactions WHERE sequence IN (
       SELECT sequence FROM transactions INDEXED BY transactions_by_type
       WHERE type = 'expense' AND date BETWEEN ? AND ?
       ORDER BY amount DESC, date DESC LIMIT ?)`,
    [startDate, endDate, limit],
  );
  const transactions = await listTransactionsByIds(
    executor,
    rows.map(({ id }) => id),
  );
  return transactions.sort(
    (first, second) => second.amount - first.amount || compareDates(second.date, first.date),
  );
}

/** The expenses in `range` that are linked to each subscription. */
export function listSubscriptionTotals(
  executor: SqlExecutor,
  { startDate, endDate }: DateRange,
): Promise<GroupTotal[]> {
  return executor.selectAll(
    `SELECT subscription_id AS id, sum(amount) AS amount
     FROM transactions INDEXED BY transactions_by_subscription
     WHERE subscription_id IS NOT NULL AND type = 'expense' AND date BETWEEN ? AND ?
     GROUP BY subscription_id`,
    [startDate, endDate],
  );
}
