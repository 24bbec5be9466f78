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

/** The name of the subscription or loan `id`, or the note of the rule `id`, which can be empty. */
export async function findLinkedRecordName(
  executor: SqlExecutor,
  id: string,
): Promise<string | null> {
  const [row] = await executor.selectAll<{ name: string }>(
    `SELECT note AS name FROM recurring_rules WHERE id = ?
     UNION ALL SELECT name FROM subscriptions WHERE id = ?
     UNION ALL SELECT name FROM loans WHERE id = ?`,
    [id, id, id],
  );
  return row?.name ?? null;
}
