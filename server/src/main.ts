import { access, constants } from 'node:fs/promises';

import { createApp } from './app.js';
import { parseConfig } from './config.js';
import { createAppContext } from './context.js';
import { getErrorMessage } from './errors.js';
import { startHttpServer, waitForShutdownSignal } from './http/httpServer.js';

try {
  const config = parseConfig(process.env);
  await access(config.SPOOL_DIRECTORY, constants.W_OK);

  const shutdownSignal = waitForShutdownSignal();
  const context = createAppContext(config);
  const server = await startHttpServer(createApp(context), config.PORT);
  context.logger.info({ port: server.port }, 'Server listening');

  context.logger.info({ signal: await shutdownSignal }, 'Server shutting down');
  await server.close();
  await context.database.close();
} catch (error) {
  console.error(getErrorMessage(error));
  process.exitCode = 1;
}
