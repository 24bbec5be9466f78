import type { RequestHandler, Response } from 'express';

import type { AppContext } from '../context.js';
import { ApiError } from '../errors.js';
import { authenticateSession, type Session } from './sessionService.js';

export function requireSession(context: AppContext): RequestHandler {
  return async (request, response, next) => {
    const token = request.get('Authorization')?.match(/^Bearer (\S+)$/i)?.[1];
    if (!token) throw new ApiError('unauthorized', 'Authorization header has no Bearer token');
    response.locals.session = await authenticateSession(context, token);
    next();
  };
}

export function getSession(response: Response): Session {
  const { session } = response.locals;
  if (!session) throw new Error('getSession was called on a route without requireSession');
  return session;
}
