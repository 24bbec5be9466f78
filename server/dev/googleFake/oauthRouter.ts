import { Router, json, urlencoded } from 'express';
import { z } from 'zod';

import type { FakeAccounts } from './fakeAccounts.js';
import { sendOAuthError, type FakeFaults } from './fakeFaults.js';

const testLoginSchema = z.object({ email: z.email() });
const tokenRequestSchema = z.object({
  grant_type: z.literal('refresh_token'),
  refresh_token: z.string(),
  client_id: z.string(),
});

export function createOAuthRouter(accounts: FakeAccounts, faults: FakeFaults): Router {
  const router = Router();

  // Replaces Google's consent screen and the code exchange.
  router.post('/test-login', json(), async (request, response) => {
    const { data: body } = testLoginSchema.safeParse(request.body);
    if (!body) return sendOAuthError(response, 400, 'invalid_request');
    response.json(await accounts.signIn(body.email));
  });

  router.get('/oauth2/v1/certs', async (_request, response) => {
    await faults.applyNextFault('certificates', response);
    if (response.headersSent) return;
    response.set('Cache-Control', 'public, max-age=3600').json(accounts.getCertificates());
  });

  router.post('/token', urlencoded(), async (request, response) => {
    await faults.applyNextFault('token', response);
    if (response.headersSent) return;

    const { data: body } = tokenRequestSchema.safeParse(request.body);
    if (!body) return sendOAuthError(response, 400, 'invalid_request');
    const grant = accounts.findGrantByRefreshToken(body.refresh_token);
    if (!grant) return sendOAuthError(response, 400, 'invalid_grant');
    if (grant.clientId !== body.client_id) {
      return sendOAuthError(response, 401, 'unauthorized_client');
    }
    response.json({
      access_token: accounts.issueAccessToken(grant),
      token_type: 'Bearer',
      expires_in: 3599,
      scope: grant.scopes.join(' '),
      id_token: await accounts.signIdToken(grant),
    });
  });

  return router;
}
