import pg from 'pg';
import { describe, expect, onTestFinished, test, vi } from 'vitest';

import { runStatement } from '../dev/databaseAdmin.js';
import { applyMigrations } from '../src/database/migrations.js';
import { createApiClient, describeError, signIn } from './helpers/apiClient.js';
import { startUnavailableDatabase } from './helpers/childProcess.js';
import { setUpTestDatabase, startInstance, startTestServer } from './helpers/testServer.js';

const database = setUpTestDatabase();

/** Terminates the other connections to this file's database that match `condition`. */
async function terminateConnections(condition: string): Promise<number> {
  const rows = await runStatement(
    database.url,
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
     WHERE datname = current_database() AND pid <> pg_backend_pid() AND ${condition}`,
  );
  return rows.length;
}

describe('migrations', () => {
  test('apply nothing to a migrated database', async () => {
    expect(await applyMigrations(database.url)).toEqual([]);
  });

  test('create tables only for users and sessions', async () => {
    const tables = await runStatement<{ tablename: string }>(
      database.url,
      "SELECT tablename FROM pg_tables WHERE schemaname = 'public' ORDER BY tablename",
    );

    expect(tables.map((table) => table.tablename)).toEqual(['migrations', 'sessions', 'users']);
  });
});

describe('GET /health', () => {
  test('answers 200 when the database responds', async () => {
    const server = await startTestServer(database);

    expect((await server.http.get('/health').expect(200)).body).toEqual({ status: 'ok' });
  });

  test('answers 503 when the database is unavailable', async () => {
    const DATABASE_URL = await startUnavailableDatabase();
    const server = await startTestServer(database, { DATABASE_URL });

    expect(describeError(await server.http.get('/health'))).toBe('503 service_unavailable');
  });
});

test('an unavailable database causes a 503, not a 401', async () => {
  const server = await startTestServer(database);
  const { token } = await signIn(server);
  const DATABASE_URL = await startUnavailableDatabase();
  const { url } = await startInstance({ ...server.environment, DATABASE_URL });

  const response = await createApiClient(url, token).http.get('/backups');

  expect(describeError(response)).toBe('503 service_unavailable');
});

describe('the server recovers', () => {
  test('when its idle connections are terminated', async () => {
    const server = await startTestServer(database);
    const client = await signIn(server);

    await terminateConnections("state = 'idle'");
    await expect.poll(() => server.logLines.join()).toContain('Database connection lost');

    expect(await client.listBackups()).toEqual([]);
  });

  test('when a connection is terminated during a query', async () => {
    const client = await signIn(await startTestServer(database));
    const lockingClient = new pg.Client(database.url);
    await lockingClient.connect();
    onTestFinished(() => lockingClient.end());
    await lockingClient.query('BEGIN; LOCK TABLE sessions');

    await Promise.all([
      client.http.get('/backups').expect(503),
      vi.waitUntil(() => terminateConnections("wait_event_type = 'Lock'"), 20_000),
    ]);
    await lockingClient.query('ROLLBACK');

    expect(await client.listBackups()).toEqual([]);
  });
});
