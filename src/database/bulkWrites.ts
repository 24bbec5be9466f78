import type { SqlExecutor } from './database';
import { RECORD_TABLE_NAMES } from './tableNames';

/** Runs `write` without the schema objects that meet `condition`, then creates them again. */
export async function runWithoutSchemaObjects(
  executor: SqlExecutor,
  condition: string,
  write: () => Promise<void>,
): Promise<void> {
  const objects = await executor.selectAll<{ type: string; name: string; sql: string }>(
    `SELECT type, name, sql FROM sqlite_schema WHERE ${condition}`,
  );
  for (const { type, name } of objects) await executor.runScript(`DROP ${type} ${name}`);
  await write();
  for (const { sql } of objects) await executor.runScript(sql);
}

/** `executor` must belong to an open database transaction. */
export function deleteAllRows(executor: SqlExecutor): Promise<void> {
  // Emptying daily_totals at once is faster than letting the triggers subtract every row.
  return runWithoutSchemaObjects(executor, "type = 'trigger'", async () => {
    for (const tableName of [...RECORD_TABLE_NAMES, 'daily_totals'].reverse()) {
      await executor.run(`DELETE FROM ${tableName}`);
    }
  });
}

/** Rewrites the file and empties the write-ahead log, so that no deleted row can be read back. */
export function purgeDeletedContent(executor: SqlExecutor): Promise<void> {
  return executor.runScript('VACUUM; PRAGMA wal_checkpoint(TRUNCATE);');
}
