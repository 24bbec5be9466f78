import type { SqlExecutor } from './database';

/** The ids of every record that a transaction can be linked to. */
export async function listLinkableIds(executor: SqlExecutor): Promise<Set<string>> {
  const rows = await executor.selectAll<{ id: string }>(
    `SELECT id FROM recurring_rules
     UNION ALL SELECT id FROM subscriptions
     UNION ALL SELECT id FROM loans`,
  );
  return new Set(rows.map((row) => row.id));
}
