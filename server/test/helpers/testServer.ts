import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pino } from 'pino';
import supertest from 'supertest';
import { afterAll, beforeAll, onTestFinished } from 'vitest';

import {
  prepareDatabase,
  reserveTemporaryDatabase,
  runStatement,
  type TemporaryDatabase,
} from '../../dev/databaseAdmin.js';
import { createDevEnvironment } from '../../dev/devEnvironment.js';
import { createGoogleFake } from '../../dev/googleFake/googleFake.js';
import { createApp } from '../../src/app.js';
import { parseConfig, type Environment } from '../../src/config.js';
import { createAppContext } from '../../src/context.js';
import { startHttpServer } from '../../src/http/httpServer.js';

export const LOOPBACK_ADDRESS = '127.0.0.1';

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** Creates a migrated database before the file's tests and drops it after them. */
export function setUpTestDatabase(): TemporaryDatabase {
  const database = reserveTemporaryDatabase();
  beforeAll(() => prepareDatabase(database.url));
  afterAll(() => database.drop());
  return database;
}

/** Starts the app with `environment` until the end of the current test. */
export async function startInstance(environment: Environment) {
  const logLines: string[] = [];
  const logger = pino({}, { write: (line) => logLines.push(line) });
  const context = createAppContext(parseConfig(environment), logger);
  const httpServer = await startHttpServer(createApp(context), 0, LOOPBACK_ADDRESS);
  onTestFinished(async () => {
    await httpServer.close(0);
    await context.database.close();
  });
  const url = `http://${LOOPBACK_ADDRESS}:${httpServer.port}`;
  return { url, http: supertest(url), config: context.config, httpServer, logLines };
}

/** Starts a server with an emptied database, a new Google fake and its own spool directory. */
export async function startTestServer(database: TemporaryDatabase, overrides: Environment = {}) {
  await runStatement(database.url, 'DELETE FROM users');
  const google = createGoogleFake();
  const googleServer = await startHttpServer(google.app, 0, LOOPBACK_ADDRESS);
  const spoolDirectory = await mkdtemp(join(tmpdir(), 'pennyfern-spool-'));
  onTestFinished(async () => {
    await googleServer.close(0);
    google.drive.removeStorage();
    await rm(spoolDirectory, { recursive: true, force: true });
  });

  const environment = {
    ...createDevEnvironment(database.url, googleServer.port),
    SPOOL_DIRECTORY: spoolDirectory,
    DRIVE_RETRY_DELAY_MS: '1',
    ...overrides,
  };
  return { ...(await startInstance(environment)), google, environment, spoolDirectory };
}

export async function countRows(
  database: TemporaryDatabase,
  table: 'users' | 'sessions',
): Promise<number> {
  return (await runStatement(database.url, `SELECT 1 FROM ${table}`)).length;
}
