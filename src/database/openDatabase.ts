import { AppError } from '../domain/appError';
import { insertBuiltInRecords } from './builtInRecords';
import type { Database } from './database';
import { MIGRATIONS } from './migrations';

const CONNECTION_PRAGMAS = `
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  PRAGMA foreign_keys = ON;
  PRAGMA secure_delete = ON;
  PRAGMA cache_size = -32768;
`;

async function getStoredVersion(database: Database): Promise<number> {
  const row = await database.selectOne<{ user_version: number }>('PRAGMA user_version');
  return row?.user_version ?? 0;
}

/** True until the first migration has been applied. */
export async function isDatabaseEmpty(database: Database): Promise<boolean> {
  return (await getStoredVersion(database)) === 0;
}

/** Configures the connection and applies pending migrations. A newer file is left unmodified. */
export async function openDatabase(database: Database): Promise<void> {
  const storedVersion = await getStoredVersion(database);
  if (storedVersion > MIGRATIONS.length) {
    throw new AppError(
      'errors.databaseNewer',
      `user_version ${storedVersion} exceeds supported version ${MIGRATIONS.length}`,
    );
  }

  await database.runScript(CONNECTION_PRAGMAS);
  if (storedVersion === MIGRATIONS.length) return;

  await database.runInTransaction(async (executor) => {
    for (const migration of MIGRATIONS.slice(storedVersion)) await executor.runScript(migration);
    if (storedVersion === 0) await insertBuiltInRecords(executor);
    await executor.runScript(`PRAGMA user_version = ${MIGRATIONS.length}`);
  });
}
