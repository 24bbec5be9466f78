import { decodeJwt } from 'jose';
import { generateKeyPairSync } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';

import { runStatement } from '../dev/databaseAdmin.js';
import { FAKE_CLIENT_IDS } from '../dev/googleFake/fakeAccounts.js';
import type { SignInRequest } from '../src/schemas.js';
import { EMAIL, describeError, signIn, signInWithTokens } from './helpers/apiClient.js';
import {
  countRows,
  setUpTestDatabase,
  startTestServer,
  type TestServer,
} from './helpers/testServer.js';

const IDENTITY = { email: EMAIL, clientId: FAKE_CLIENT_IDS[0] };

const database = setUpTestDatabase();
let server: TestServer;
let tokens: SignInRequest;

beforeEach(async () => {
  server = await startTestServer(database);
  tokens = await server.google.accounts.signIn(EMAIL);
});

function postTokens(body: object | string) {
  return server.http.post('/auth/google').type('json').send(body);
}

describe('POST /auth/google with valid tokens', () => {
  test('returns a token and the email address', async () => {
    const response = await postTokens(tokens).expect(200);

    expect(response.body).toEqual({ token: expect.any(String) as string, email: EMAIL });
  });

  test('issues a JWT that expires after 90 days', async () => {
    const { exp = 0, iat = 0 } = decodeJwt((await signIn(server)).token);

    expect((exp - iat) / 86_400).toBeCloseTo(90);
  });

  test.each(FAKE_CLIENT_IDS)('later refreshes with the client id %s', async (clientId) => {
    const clientTokens = await server.google.accounts.signIn(EMAIL, { clientId });

    const client = await signInWithTokens(server.url, clientTokens);

    expect(await client.listBackups()).toEqual([]);
  });

  test('stores the refresh token only in encrypted form', async () => {
    await postTokens(tokens).expect(200);

    const [row] = await runStatement<{ stored: Buffer }>(
      database.url,
      'SELECT encrypted_refresh_token AS stored FROM sessions',
    );
    expect(row?.stored.includes(tokens.refreshToken)).toBe(false);
  });

  test('creates one user for concurrent sign-ins of one account', async () => {
    await Promise.all([signIn(server), signIn(server), signIn(server)]);

    expect(await countRows(database, 'users')).toBe(1);
  });

  test('deletes expired sessions', async () => {
    await signIn(server, 'grace@example.com');
    await runStatement(database.url, "UPDATE sessions SET expires_at = now() - interval '1 day'");

    await signIn(server);

    expect(await countRows(database, 'sessions')).toBe(1);
  });

  test("fetches Google's certificates once", async () => {
    await signIn(server);
    await signIn(server);

    expect(server.google.faults.getRequestCount('certificates')).toBe(1);
  });
});

describe('POST /auth/google answers 401', () => {
  test.each([
    ['that has expired', { expiresAt: new Date(Date.now() - 3_600_000) }],
    ['from another issuer', { issuer: 'https://issuer.example' }],
    ['signed with another key', generateKeyPairSync('rsa', { modulusLength: 2048 })],
  ])('to an ID token %s', async (_description, overrides) => {
    const idToken = await server.google.accounts.signIdToken(IDENTITY, overrides);

    expect(describeError(await postTokens({ ...tokens, idToken }))).toBe('401 unauthorized');
  });

  test('to an ID token for another audience', async () => {
    const otherTokens = await server.google.accounts.signIn(EMAIL, { clientId: 'other.example' });

    expect(describeError(await postTokens(otherTokens))).toBe('401 unauthorized');
  });

  test('to an ID token that is not a JWT', async () => {
    const response = await postTokens({ ...tokens, idToken: 'not-a-jwt' });

    expect(describeError(response)).toBe('401 unauthorized');
  });

  test('to a revoked refresh token', async () => {
    server.google.accounts.revokeRefreshToken(tokens.refreshToken);

    expect(describeError(await postTokens(tokens))).toBe('401 unauthorized');
  });

  test("to another account's refresh token", async () => {
    const { refreshToken } = await server.google.accounts.signIn('grace@example.com');

    expect(describeError(await postTokens({ ...tokens, refreshToken }))).toBe('401 unauthorized');
  });
});

describe('POST /auth/google without the Drive scope', () => {
  beforeEach(async () => {
    tokens = await server.google.accounts.signIn(EMAIL, { scopes: ['openid', 'email'] });
  });

  test('answers 403', async () => {
    expect(describeError(await postTokens(tokens))).toBe('403 drive_scope_missing');
  });

  test('stores nothing', async () => {
    await postTokens(tokens);

    expect(await countRows(database, 'users')).toBe(0);
  });
});

describe('POST /auth/google answers 502, not 401,', () => {
  test.each([
    ['certificates', 503, 'backendError'],
    ['token', 503, 'internal_failure'],
    ['token', 401, 'invalid_client'],
  ] as const)('when the %s endpoint answers %i %s', async (operation, status, reason) => {
    server.google.faults.enqueue(operation, { type: 'error', status, reason }, 10);

    expect(describeError(await postTokens(tokens))).toBe('502 google_unavailable');
  });
});

describe('POST /auth/google refuses', () => {
  test('a missing field and names it', async () => {
    const response = await postTokens({ idToken: tokens.idToken }).expect(400);

    expect(response.text).toContain('refreshToken');
  });

  test('malformed JSON', async () => {
    expect(describeError(await postTokens('{"idToken":'))).toBe('400 invalid_request');
  });

  test('a request without a body', async () => {
    expect(describeError(await server.http.post('/auth/google'))).toBe('400 invalid_request');
  });

  test('a body over 16 KB and names the limit', async () => {
    const response = await postTokens({ ...tokens, padding: 'x'.repeat(16_384) }).expect(413);

    expect(response.body).toEqual({
      error: { code: 'payload_too_large', message: 'The JSON body exceeds 16 KB' },
    });
  });
});
