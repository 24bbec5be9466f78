import { randomBytes } from 'node:crypto';
import pg from 'pg';

import { applyMigrations } from '../src/database/migrations.js';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/pennyfern_dev';
const MISSING_DATABASE_SQLSTATE = '3D000';

export interface TemporaryDatabase {
  name: string;
  url: string;
  drop(): Promise<void>;
}

export function getDevDatabaseUrl(): string {
  return process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
}

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

/** Runs one statement on a connection of its own. */
export async function runStatement<Row extends pg.QueryResultRow>(
  databaseUrl: string,
  sql: string,
  parameters?: unknown[],
): Promise<Row[]> {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 5000 });
  await client.connect();
  try {
    return (await client.query<Row>(sql, parameters)).rows;
  } finally {
    await client.end();
  }
}

/** Creates the database if it is missing, then migrates it. */
export async function prepareDatabase(databaseUrl: string): Promise<void> {
  try {
    await runStatement(databaseUrl, 'SELECT 1');
  } catch (error) {
    const isMissing = error instanceof pg.DatabaseError && error.code === MISSING_DATABASE_SQLSTATE;
    if (!isMissing) throw error;
    const databaseName = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
    await runStatement(
      replaceDatabaseName(databaseUrl, 'postgres'),
      `CREATE DATABASE ${pg.escapeIdentifier(databaseName)}`,
    );
  }
  await applyMigrations(databaseUrl);
}

/** Chooses an unused name on the PostgreSQL server of DATABASE_URL, without creating it. */
export function reserveTemporaryDatabase(): TemporaryDatabase {
  const name = `pennyfern_test_${randomBytes(6).toString('hex')}`;
  const maintenanceUrl = replaceDatabaseName(getDevDatabaseUrl(), 'postgres');
  return {
    name,
    url: replaceDatabaseName(getDevDatabaseUrl(), name),
    async drop() {
      await runStatement(maintenanceUrl, `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`);
    },
  };
}

export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const database = reserveTemporaryDatabase();
  await prepareDatabase(database.url);
  return database;
}
