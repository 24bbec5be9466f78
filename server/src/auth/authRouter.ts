import { Router, json } from 'express';

import type { AppContext } from '../context.js';
import { deleteSession } from '../database/sessionRepository.js';
import { limitRate } from '../http/limitRate.js';
import { parseInput } from '../http/parseInput.js';
import { MAX_JSON_BODY_BYTES, signInRequestSchema } from '../schemas.js';
import { getSession, requireSession } from './requireSession.js';
import { createSession } from './sessionService.js';

export function createAuthRouter(context: AppContext): Router {
  const router = Router();

  router.post(
    '/google',
    limitRate(context.config.SIGN_IN_RATE_LIMIT),
    json({ limit: MAX_JSON_BODY_BYTES }),
    async (request, response) => {
      response.json(await createSession(context, parseInput(signInRequestSchema, request.body)));
    },
  );

  // Google's revoke endpoint is not called, because it would sign out the user's other phones too.
  router.post('/logout', requireSession(context), async (_request, response) => {
    await deleteSession(context.database, getSession(response).id);
    response.status(204).end();
  });

  return router;
}
