import type { SqlExecutor } from './database';

export async function listReferencedReceiptNames(executor: SqlExecutor): Promise<Set<string>> {
  const rows = await executor.selectAll<{ name: string }>(
    `SELECT value AS name FROM transactions, json_each(receipt_paths) WHERE receipt_paths <> '[]'`,
  );
  return new Set(rows.map((row) => row.name));
}
