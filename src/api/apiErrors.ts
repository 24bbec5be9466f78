import { AppError, toErrorDescriptor } from '../domain/appError';
import type { TranslationKey } from '../i18n/translationKey';
import type { ErrorResponse } from './apiTypes';

// Keyed by status, because a refused download has no body from which to read the error code.
const REFUSAL_MESSAGE_KEYS: Record<number, TranslationKey> = {
  401: 'backup.errors.signedOut',
  403: 'backup.errors.driveAccessMissing',
  404: 'backup.errors.backupNotFound',
  413: 'backup.errors.uploadTooLarge',
  429: 'backup.errors.rateLimited',
  502: 'backup.errors.googleUnavailable',
  507: 'backup.errors.driveFull',
};

function readServerMessage(body: string): string | undefined {
  try {
    return (JSON.parse(body) as ErrorResponse).error.message;
  } catch {
    return undefined;
  }
}

export function createRefusalError(status: number, body: string): AppError {
  const message = `request was refused with status ${status}`;
  const messageKey = REFUSAL_MESSAGE_KEYS[status];
  if (messageKey) return new AppError(messageKey, message);
  const reason = status < 500 ? readServerMessage(body) : undefined;
  return reason
    ? new AppError('backup.errors.refused', message, { reason })
    : new AppError('backup.errors.serverFailed', message);
}

export function isUnauthorizedError(error: unknown): boolean {
  return toErrorDescriptor(error).messageKey === 'backup.errors.signedOut';
}

export function isCancellationError(error: unknown): boolean {
  return toErrorDescriptor(error).messageKey === 'backup.errors.canceled';
}
