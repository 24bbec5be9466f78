import type { RequestHandler } from 'express';
import { randomUUID } from 'node:crypto';
import type { Logger } from 'pino';

/** Logs a fixed set of fields per request: never a header, a query string or a body. */
export function logRequests(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startTime = performance.now();
    const requestId = randomUUID();
    const requestLogger = logger.child({ requestId, method: request.method, path: request.path });
    response.locals.logger = requestLogger;
    response.set('X-Request-Id', requestId);

    response.once('close', () => {
      const durationMs = Math.round(performance.now() - startTime);
      if (response.writableFinished) {
        requestLogger.info({ status: response.statusCode, durationMs }, 'Request completed');
      } else {
        requestLogger.info({ durationMs }, 'Request aborted');
      }
    });
    next();
  };
}
