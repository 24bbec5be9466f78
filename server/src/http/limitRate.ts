import type { RequestHandler } from 'express';
import { rateLimit, type Options } from 'express-rate-limit';

import { ApiError } from '../errors.js';

const WINDOW_MS = 15 * 60 * 1000;

/** Allows `limit` requests per window and key. The default key is the client's IP address. */
export function limitRate(limit: number, keyGenerator?: Options['keyGenerator']): RequestHandler {
  return rateLimit({
    windowMs: WINDOW_MS,
    limit,
    keyGenerator,
    standardHeaders: true,
    legacyHeaders: false,
    handler: (_request, _response, next) => {
      next(new ApiError('rate_limited', `More than ${limit} requests in ${WINDOW_MS} ms`));
    },
  });
}
