import { Mutex } from 'async-mutex';

import type { DatabaseFile, SqlConnection, SqlValue } from '../adapters/databaseFile';
import { AppError } from '../domain/appError';

export type { SqlValue };

export interface SqlExecutor extends Omit<SqlConnection, 'close'> {
  selectOne<Row>(sql: string, parameters?: SqlValue[]): Promise<Row | null>;
}

export interface Database extends SqlExecutor {
  /**
   * Commits when `callback` resolves and rolls back when it rejects. `callback` must use
   * `executor`: a call on the database itself would wait for the transaction and deadlock.
   */
  runInTransaction<Result>(callback: (executor: SqlExecutor) => Promise<Result>): Promise<Result>;
  /** The next statement reopens the file. */
  close(): Promise<void>;
}

function translateSqlError(error: unknown): unknown {
  const message = error instanceof Error ? error.message : '';
  if (/disk image is malformed|not a database|malformed database schema/.test(message)) {
    return new AppError('errors.databaseCorrupt', message);
  }
  return /disk is full/.test(message) ? new AppError('errors.storageFull', message) : error;
}

function createExecutor(connection: SqlConnection): SqlExecutor {
  return {
    selectAll: (sql, parameters) => connection.selectAll(sql, parameters),
    selectOne: async <Row>(sql: string, parameters?: SqlValue[]) =>
      (await connection.selectAll<Row>(sql, parameters))[0] ?? null,
    run: (sql, parameters) => connection.run(sql, parameters),
    runScript: (sql) => connection.runScript(sql),
  };
}

async function runAtomically<Result>(
  executor: SqlExecutor,
  callback: (executor: SqlExecutor) => Promise<Result>,
): Promise<Result> {
  await executor.runScript('BEGIN IMMEDIATE');
  try {
    const result = await callback(executor);
    await executor.runScript('COMMIT');
    return result;
  } catch (error) {
    // ROLLBACK fails when SQLite has already rolled back, as it does after SQLITE_FULL.
    await executor.runScript('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

/** One lazily opened connection. A mutex keeps unrelated statements out of an open transaction. */
export function createDatabase(file: Pick<DatabaseFile, 'connect'>): Database {
  const mutex = new Mutex();
  let connection: SqlConnection | null = null;

  function runExclusively<Result>(callback: (executor: SqlExecutor) => Promise<Result>) {
    return mutex.runExclusive(async () => {
      try {
        connection ??= await file.connect();
        return await callback(createExecutor(connection));
      } catch (error) {
        throw translateSqlError(error);
      }
    });
  }

  return {
    selectAll: (sql, parameters) =>
      runExclusively((executor) => executor.selectAll(sql, parameters)),
    selectOne: (sql, parameters) =>
      runExclusively((executor) => executor.selectOne(sql, parameters)),
    run: (sql, parameters) => runExclusively((executor) => executor.run(sql, parameters)),
    runScript: (sql) => runExclusively((executor) => executor.runScript(sql)),
    runInTransaction: (callback) => runExclusively((executor) => runAtomically(executor, callback)),
    close: () =>
      mutex.runExclusive(async () => {
        const closingConnection = connection;
        connection = null;
        await closingConnection?.close();
      }),
  };
}
