import express, { type Express } from 'express';
import helmet from 'helmet';

import { createAuthRouter } from './auth/authRouter.js';
import { createBackupRouter } from './backups/backupRouter.js';
import type { AppContext } from './context.js';
import { createRequestError } from './errors.js';
import { handleError } from './http/handleError.js';
import { limitRate } from './http/limitRate.js';
import { logRequests } from './http/logRequests.js';
import type { HealthResponse } from './schemas.js';

export function createApp(context: AppContext): Express {
  const { config, database, logger } = context;
  const app = express();
  app.set('trust proxy', config.TRUST_PROXY_HOPS);
  app.set('etag', false);

  app.use(logRequests(logger));
  app.use(helmet());
  app.use((_request, response, next) => {
    response.set('Cache-Control', 'no-store');
    next();
  });

  // Registered before the rate limit so that a load balancer's probes are never refused.
  app.get('/health', async (_request, response) => {
    await database.query('SELECT 1');
    response.json({ status: 'ok' } satisfies HealthResponse);
  });

  app.use(limitRate(config.REQUEST_RATE_LIMIT));
  app.use('/auth', createAuthRouter(context));
  app.use('/backups', createBackupRouter(context));
  app.use(() => {
    throw createRequestError('not_found', 'No endpoint matches this method and path');
  });
  app.use(handleError);

  return app;
}
