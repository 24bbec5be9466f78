import SqliteDatabase from 'better-sqlite3';

import type { SqlConnection } from '../../src/adapters/databaseFile';

// Under Jest the native module's errors come from another realm and fail `instanceof Error`.
async function rethrowErrors<Result>(operation: () => Result): Promise<Result> {
  try {
    return operation();
  } catch (cause) {
    throw new Error((cause as Error).message, { cause });
  }
}

/** `path` can be ':memory:'. */
export function openNodeSqlConnection(path: string): SqlConnection {
  const database = new SqliteDatabase(path);
  // better-sqlite3 enables foreign keys by default; expo-sqlite does not.
  database.pragma('foreign_keys = OFF');
  return {
    selectAll: <Row>(sql: string, parameters: unknown[] = []) =>
      rethrowErrors(() => database.prepare<unknown[], Row>(sql).all(parameters)),
    run: (sql, parameters = []) =>
      rethrowErrors(() => database.prepare(sql).run(parameters).changes),
    runScript: (sql) => rethrowErrors(() => void database.exec(sql)),
    close: () => rethrowErrors(() => void database.close()),
  };
}
