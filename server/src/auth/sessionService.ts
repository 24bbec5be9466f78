import { randomUUID } from 'node:crypto';

import type { AppContext } from '../context.js';
import {
  deleteExpiredSessions,
  findActiveSession,
  insertSession,
} from '../database/sessionRepository.js';
import { ApiError } from '../errors.js';
import { authorizeDriveClient, type GoogleGrant } from '../google/oauth.js';
import type { SignInRequest, SignInResponse } from '../schemas.js';
import { signSessionToken, verifySessionToken } from './sessionToken.js';
import { decryptToken, encryptToken } from './tokenEncryption.js';

const SESSION_LIFETIME_MS = 90 * 24 * 60 * 60 * 1000;

export interface Session {
  id: string;
  userId: string;
  grant: GoogleGrant;
}

/** Stores nothing unless both tokens belong to one Google account that granted the Drive scope. */
export async function createSession(
  { config, database, verifyIdToken }: AppContext,
  { idToken, refreshToken }: SignInRequest,
): Promise<SignInResponse> {
  const { userId, email, clientId } = await verifyIdToken(idToken);
  const authClient = await authorizeDriveClient(config, { clientId, refreshToken });
  const refreshTokenOwner = await verifyIdToken(authClient.credentials.id_token ?? '');
  if (refreshTokenOwner.userId !== userId) {
    throw new ApiError('unauthorized', 'idToken and refreshToken have different subjects');
  }

  const sessionId = randomUUID();
  const expiresAt = new Date(Date.now() + SESSION_LIFETIME_MS);
  await deleteExpiredSessions(database);
  await insertSession(database, {
    id: sessionId,
    userId,
    googleClientId: clientId,
    encryptedRefreshToken: encryptToken(refreshToken, config.TOKEN_ENCRYPTION_KEY, sessionId),
    expiresAt,
  });
  const token = await signSessionToken({ sessionId, userId }, expiresAt, config.JWT_SECRET);
  return { token, email };
}

export async function authenticateSession(
  { config, database }: AppContext,
  token: string,
): Promise<Session> {
  const { sessionId, userId } = await verifySessionToken(token, config.JWT_SECRET);
  const row = await findActiveSession(database, sessionId, userId);
  if (!row) throw new ApiError('unauthorized', `Session ${sessionId} is signed out or expired`);

  const refreshToken = decryptToken(row.encryptedRefreshToken, config.TOKEN_ENCRYPTION_KEY, row.id);
  if (refreshToken === null) {
    throw new ApiError('unauthorized', `TOKEN_ENCRYPTION_KEY cannot decrypt session ${sessionId}`);
  }
  return { id: sessionId, userId, grant: { clientId: row.googleClientId, refreshToken } };
}
