import cors from 'cors';
import express, { type Express } from 'express';

import { createApp } from '../src/app.js';
import { parseConfig } from '../src/config.js';
import { createAppContext } from '../src/context.js';
import { getErrorMessage } from '../src/errors.js';
import { startHttpServer, waitForShutdownSignal } from '../src/http/httpServer.js';
import { getDevDatabaseUrl, prepareDatabase } from './databaseAdmin.js';
import { createDevEnvironment } from './devEnvironment.js';
import { createGoogleFake } from './googleFake/googleFake.js';

const DEFAULT_GOOGLE_FAKE_PORT = 4001;
const SHUTDOWN_TIMEOUT_MS = 1000;

// The browser preview calls both ports from another origin. A phone needs no CORS.
function allowAnyOrigin(app: Express): Express {
  return express().disable('x-powered-by').use(cors()).use(app);
}

async function runDevServer(): Promise<void> {
  const databaseUrl = getDevDatabaseUrl();
  await prepareDatabase(databaseUrl).catch((error: unknown) => {
    throw new Error(`cannot use PostgreSQL (${getErrorMessage(error)}); check DATABASE_URL`);
  });

  const shutdownSignal = waitForShutdownSignal();
  const googleFake = createGoogleFake();
  process.once('exit', () => googleFake.drive.removeStorage());
  const googleFakePort = Number(process.env.GOOGLE_FAKE_PORT || DEFAULT_GOOGLE_FAKE_PORT);
  const googleServer = await startHttpServer(
    allowAnyOrigin(googleFake.app),
    googleFakePort,
    process.env.HOST,
  );

  // The secrets and the fake's accounts last one run, so a token from an earlier run gets a 401.
  const config = parseConfig({
    ...process.env,
    ...createDevEnvironment(databaseUrl, googleServer.port),
  });
  const context = createAppContext(config);
  const server = await startHttpServer(
    allowAnyOrigin(createApp(context)),
    config.PORT,
    process.env.HOST,
  );
  console.log(
    `Backup server on http://localhost:${server.port}, ` +
      `Google fake on http://localhost:${googleServer.port}`,
  );

  await shutdownSignal;
  await server.close(SHUTDOWN_TIMEOUT_MS);
  await googleServer.close(SHUTDOWN_TIMEOUT_MS);
  await context.database.close();
}

try {
  await runDevServer();
} catch (error) {
  console.error(`The backup server did not start: ${getErrorMessage(error)}`);
  process.exit(1);
}
