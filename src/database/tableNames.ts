import type { SqlExecutor } from './database';

/** Every table of user records, with each referenced table before the tables that refer to it. */
export const RECORD_TABLE_NAMES = [
  'record_currency',
  'categories',
  'payment_methods',
  'budgets',
  'budget_category_limits',
  'subscriptions',
  'recurring_rules',
  'loans',
  'loan_payments',
  'transactions',
  'emergency_funds',
  'emergency_fund_contributions',
  'goals',
  'goal_contributions',
  'net_worth_items',
  'net_worth_snapshots',
] as const;

export type RecordTableName = (typeof RECORD_TABLE_NAMES)[number];

export async function deleteAllRows(executor: SqlExecutor): Promise<void> {
  for (const tableName of [...RECORD_TABLE_NAMES].reverse()) {
    await executor.run(`DELETE FROM ${tableName}`);
  }
}

/** Rewrites the file and empties the write-ahead log, so that no deleted row can be read back. */
export function purgeDeletedContent(executor: SqlExecutor): Promise<void> {
  return executor.runScript('VACUUM; PRAGMA wal_checkpoint(TRUNCATE);');
}
