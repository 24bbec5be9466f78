import { SignJWT, UnsecuredJWT, decodeJwt, type JWTPayload } from 'jose';
import { randomBytes } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';

import { runStatement } from '../dev/databaseAdmin.js';
import {
  EMAIL,
  UNUSED_BACKUP_NAME,
  createApiClient,
  describeError,
  signIn,
  signInWithTokens,
  type ApiClient,
} from './helpers/apiClient.js';
import {
  countRows,
  setUpTestDatabase,
  startInstance,
  startTestServer,
  type TestServer,
} from './helpers/testServer.js';

const database = setUpTestDatabase();
let server: TestServer;
let client: ApiClient;
let refreshToken: string;

beforeEach(async () => {
  server = await startTestServer(database);
  const tokens = await server.google.accounts.signIn(EMAIL);
  refreshToken = tokens.refreshToken;
  client = await signInWithTokens(server.url, tokens);
});

function signModifiedToken(claims: JWTPayload, secret = server.config.JWT_SECRET): Promise<string> {
  return new SignJWT({ ...decodeJwt<JWTPayload>(client.token), ...claims })
    .setProtectedHeader({ alg: 'HS256' })
    .sign(Buffer.from(secret));
}

function listWithToken(token: string, serverUrl = server.url) {
  return createApiClient(serverUrl, token).http.get('/backups');
}

describe('authentication', () => {
  test.each([
    ['get', '/backups'],
    ['post', '/backups?schemaVersion=1'],
    ['get', `/backups/${UNUSED_BACKUP_NAME}`],
    ['delete', `/backups/${UNUSED_BACKUP_NAME}`],
    ['post', '/auth/logout'],
  ] as const)('%s %s requires a token', async (method, path) => {
    expect(describeError(await server.http[method](path))).toBe('401 unauthorized');
  });

  test('accepts a token with the issued claims and the configured secret', async () => {
    expect((await listWithToken(await signModifiedToken({}))).status).toBe(200);
  });

  test.each([
    ['that has expired', { exp: 1_700_000_000 }],
    ['without an expiry', { exp: undefined }],
    ['for another audience', { aud: 'other-app' }],
    ['from another issuer', { iss: 'other-server' }],
    ['whose subject does not own the session', { sub: 'other-user' }],
    ['whose session id is not a UUID', { jti: 'not-a-uuid' }],
  ])('rejects a token %s', async (_description, claims) => {
    const response = await listWithToken(await signModifiedToken(claims));

    expect(describeError(response)).toBe('401 unauthorized');
  });

  test('rejects a token signed with another secret', async () => {
    const response = await listWithToken(await signModifiedToken({}, 'x'.repeat(32)));

    expect(describeError(response)).toBe('401 unauthorized');
  });

  test('rejects an unsigned token', async () => {
    const response = await listWithToken(new UnsecuredJWT(decodeJwt(client.token)).encode());

    expect(describeError(response)).toBe('401 unauthorized');
  });

  test('rejects a token whose session has expired', async () => {
    await runStatement(database.url, 'UPDATE sessions SET expires_at = now()');

    expect(describeError(await listWithToken(client.token))).toBe('401 unauthorized');
  });

  test('accepts a token issued by another instance', async () => {
    const otherInstance = await startInstance(server.environment);

    expect((await listWithToken(client.token, otherInstance.url)).status).toBe(200);
  });

  test('rejects a token after TOKEN_ENCRYPTION_KEY has changed', async () => {
    const { url } = await startInstance({
      ...server.environment,
      TOKEN_ENCRYPTION_KEY: randomBytes(32).toString('base64'),
    });

    expect(describeError(await listWithToken(client.token, url))).toBe('401 unauthorized');
  });
});

describe('POST /auth/logout', () => {
  test('invalidates the token', async () => {
    await client.http.post('/auth/logout').expect(204);

    expect(describeError(await listWithToken(client.token))).toBe('401 unauthorized');
  });

  test('deletes the stored refresh token', async () => {
    await client.http.post('/auth/logout').expect(204);

    expect(await countRows(database, 'sessions')).toBe(0);
  });

  test("leaves the user's other session signed in", async () => {
    const otherClient = await signIn(server);

    await client.http.post('/auth/logout').expect(204);

    expect((await listWithToken(otherClient.token)).status).toBe(200);
  });
});

describe('a refresh token that Google has revoked', () => {
  beforeEach(() => server.google.accounts.revokeRefreshToken(refreshToken));

  test('causes a 401', async () => {
    expect(describeError(await listWithToken(client.token))).toBe('401 unauthorized');
  });

  test('is deleted', async () => {
    await listWithToken(client.token);

    expect(await countRows(database, 'sessions')).toBe(0);
  });
});

test('a session survives an invalid_client response from Google', async () => {
  server.google.faults.enqueue('token', { type: 'error', status: 401, reason: 'invalid_client' });
  await listWithToken(client.token).expect(502);

  expect((await listWithToken(client.token)).status).toBe(200);
});
