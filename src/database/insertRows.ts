import type { SqlExecutor, SqlValue } from './database';

const ROWS_PER_STATEMENT = 2000;

/**
 * Inserts `rows` in batches. Each batch is bound as one JSON parameter, because expo-sqlite crosses
 * to native code for every bound value. `tableName` and `columnNames` must be constants.
 */
export async function insertRows(
  executor: SqlExecutor,
  tableName: string,
  columnNames: readonly string[],
  rows: readonly (readonly SqlValue[])[],
): Promise<void> {
  const selection = columnNames.map((_, index) => `value ->> ${index}`).join(', ');
  const sql = `INSERT INTO ${tableName} (${columnNames.join(', ')})
    SELECT ${selection} FROM json_each(?)`;
  for (let offset = 0; offset < rows.length; offset += ROWS_PER_STATEMENT) {
    await executor.run(sql, [JSON.stringify(rows.slice(offset, offset + ROWS_PER_STATEMENT))]);
  }
}
