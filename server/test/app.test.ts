import { describe, expect, test } from 'vitest';

import { EMAIL, describeError, signIn, signInWithTokens } from './helpers/apiClient.js';
import { setUpTestDatabase, startTestServer, type TestServer } from './helpers/testServer.js';

const database = setUpTestDatabase();

describe('responses', () => {
  test.each([
    ['get', '/'],
    ['post', '/test-login'],
    ['get', '/auth/google'],
  ] as const)('%s %s answers 404 in the shared error shape', async (method, path) => {
    const server = await startTestServer(database);

    expect(describeError(await server.http[method](path))).toBe('404 not_found');
  });

  test('carry security headers and forbid caching', async () => {
    const server = await startTestServer(database);

    expect((await server.http.get('/health')).headers).toMatchObject({
      'x-content-type-options': 'nosniff',
      'strict-transport-security': 'max-age=31536000; includeSubDomains',
      'cache-control': 'no-store',
    });
  });

  test('allow no other origin', async () => {
    const server = await startTestServer(database);

    const response = await server.http.get('/health').set('Origin', 'https://app.example');

    expect(response.headers).not.toHaveProperty('access-control-allow-origin');
  });
});

describe('rate limits', () => {
  // The addresses appear only in the header, as a load balancer would report them.
  function requestAsAddress(server: TestServer, forwardedFor: string) {
    return server.http.get('/backups').set('X-Forwarded-For', forwardedFor);
  }

  test('refuse a sign-in over SIGN_IN_RATE_LIMIT', async () => {
    const server = await startTestServer(database, { SIGN_IN_RATE_LIMIT: '1' });
    await signIn(server);

    expect(describeError(await server.http.post('/auth/google'))).toBe('429 rate_limited');
  });

  test('send Retry-After', async () => {
    const server = await startTestServer(database, { REQUEST_RATE_LIMIT: '1' });
    await server.http.get('/backups');

    expect((await server.http.get('/backups')).headers['retry-after']).toMatch(/^\d+$/);
  });

  test("count the uploads of a user's sessions together", async () => {
    const server = await startTestServer(database, { UPLOAD_RATE_LIMIT: '1' });
    await (await signIn(server)).createBackup();

    const secondClient = await signIn(server);

    expect(describeError(await secondClient.upload())).toBe('429 rate_limited');
  });

  test('count the uploads of different users separately', async () => {
    const server = await startTestServer(database, { UPLOAD_RATE_LIMIT: '1' });
    await (await signIn(server)).createBackup();

    const otherClient = await signIn(server, 'grace@example.com');

    expect((await otherClient.upload()).status).toBe(201);
  });

  test('count clients behind a trusted proxy separately', async () => {
    const environment = { REQUEST_RATE_LIMIT: '1', TRUST_PROXY_HOPS: '1' };
    const server = await startTestServer(database, environment);
    await requestAsAddress(server, '192.0.2.1');

    expect((await requestAsAddress(server, '192.0.2.2')).status).toBe(401);
  });

  test('ignore forwarded addresses beyond TRUST_PROXY_HOPS', async () => {
    const environment = { REQUEST_RATE_LIMIT: '1', TRUST_PROXY_HOPS: '1' };
    const server = await startTestServer(database, environment);
    await requestAsAddress(server, '192.0.2.1');

    expect((await requestAsAddress(server, '192.0.2.2, 192.0.2.1')).status).toBe(429);
  });

  test('exempt GET /health', async () => {
    const server = await startTestServer(database, { REQUEST_RATE_LIMIT: '1' });
    await server.http.get('/backups');

    expect((await server.http.get('/health')).status).toBe(200);
  });
});

describe('logs', () => {
  test('record the request id, method, path and status as JSON', async () => {
    const server = await startTestServer(database);

    const response = await server.http.get('/health?query=value');

    await expect
      .poll(() => server.logLines.map((line): unknown => JSON.parse(line)))
      .toMatchObject([
        { requestId: response.get('X-Request-Id'), method: 'GET', path: '/health', status: 200 },
      ]);
  });

  test('contain no token, email address or body, even after failures', async () => {
    const server = await startTestServer(database);
    const tokens = await server.google.accounts.signIn(EMAIL);
    const client = await signInWithTokens(server.url, tokens);

    await client.createBackup(Buffer.from('private-content'));
    await server.http.post('/auth/google').type('json').send('private-content').expect(400);
    const idToken = `${tokens.idToken}.`;
    await server.http
      .post('/auth/google')
      .send({ ...tokens, idToken })
      .expect(401);
    server.google.faults.enqueue('list', { type: 'error', status: 400, reason: 'invalid' });
    await client.http.get('/backups').expect(502);
    server.google.accounts.revokeRefreshToken(tokens.refreshToken);
    await client.http.get('/backups').expect(401);

    // Every JWT starts with "eyJ".
    expect(server.logLines.join()).not.toMatch(/eyJ|fake-(refresh|access)-token|private|ada@/);
  });
});
