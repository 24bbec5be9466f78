import { jwtDecode } from 'jwt-decode';

import type { DriveBackupConfig } from '../../adapters/backup/backupAdapters';
import { isUnauthorizedError } from '../../api/apiErrors';
import type { SignInResponse } from '../../api/apiTypes';
import { createBackupClient, type BackupClient } from '../../api/backupClient';
import { AppError } from '../../domain/appError';
import type { ServiceContext } from '../serviceContext';

export type SessionContext = Pick<
  ServiceContext,
  'clock' | 'driveBackup' | 'fileTransferClient' | 'secureStorage'
>;

const STORAGE_KEY = 'backupSession';

function requireConfig({ driveBackup }: SessionContext): DriveBackupConfig {
  if (!driveBackup) throw new AppError('backup.notSetUp.message', 'driveBackup is not configured');
  return driveBackup;
}

function createClient(context: SessionContext, token?: string): BackupClient {
  const { apiUrl } = requireConfig(context);
  return createBackupClient({ apiUrl, fileTransferClient: context.fileTransferClient, token });
}

/** Null when `text` is malformed or its token has expired. */
function parseSession(text: string, now: Date): SignInResponse | null {
  try {
    const session = JSON.parse(text) as SignInResponse;
    const expirySeconds = jwtDecode(session.token).exp ?? 0;
    return expirySeconds * 1000 > now.getTime() ? session : null;
  } catch {
    return null;
  }
}

async function findSession({ secureStorage, clock }: SessionContext) {
  const text = await secureStorage.getItem(STORAGE_KEY);
  if (text === null) return null;
  const session = parseSession(text, clock.getNow());
  if (session === null) await secureStorage.removeItem(STORAGE_KEY);
  return session;
}

export async function findAccountEmail(context: SessionContext): Promise<string | null> {
  return (await findSession(context))?.email ?? null;
}

/** Resolves with false when the user cancels. Google's tokens go to the server and are not kept. */
export async function signIn(context: SessionContext): Promise<boolean> {
  const { googleAuthenticator } = requireConfig(context);
  const tokens = await googleAuthenticator.requestTokens().catch((error: unknown) => {
    throw new AppError('backup.errors.signInFailed', `requestTokens failed: ${error}`);
  });
  if (tokens === null) return false;

  try {
    const { token, email } = await createClient(context).signInWithGoogle(tokens);
    await context.secureStorage.setItem(STORAGE_KEY, JSON.stringify({ token, email }));
    return true;
  } catch (error) {
    if (!isUnauthorizedError(error)) throw error;
    throw new AppError('backup.errors.signInFailed', 'the server rejected the Google tokens');
  }
}

export async function signOut(context: SessionContext): Promise<void> {
  const session = await findSession(context);
  await context.secureStorage.removeItem(STORAGE_KEY);
  if (session === null) return;
  // Not awaited, so that signing out works offline. The server's record expires with the token.
  createClient(context, session.token)
    .signOut()
    .catch(() => undefined);
}

/** Calls `operation` with an authenticated client. A 401 response deletes the session. */
export async function runWithSession<Result>(
  context: SessionContext,
  operation: (client: BackupClient) => Promise<Result>,
): Promise<Result> {
  const session = await findSession(context);
  if (session === null) throw new AppError('backup.errors.signedOut', 'session is absent');
  try {
    return await operation(createClient(context, session.token));
  } catch (error) {
    if (isUnauthorizedError(error)) await context.secureStorage.removeItem(STORAGE_KEY);
    throw error;
  }
}
