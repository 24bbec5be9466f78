import { pino, type Logger } from 'pino';

import type { Config } from './config.js';
import { createDatabase, type Database } from './database/database.js';
import { createIdTokenVerifier, type IdTokenVerifier } from './google/oauth.js';

/** The dependencies that live as long as the process. */
export interface AppContext {
  config: Config;
  logger: Logger;
  database: Database;
  verifyIdToken: IdTokenVerifier;
}

export function createAppContext(
  config: Config,
  logger: Logger = pino({ level: config.LOG_LEVEL }),
): AppContext {
  return {
    config,
    logger,
    database: createDatabase(config.DATABASE_URL, logger),
    verifyIdToken: createIdTokenVerifier(config),
  };
}
