import type { OAuth2Client } from 'google-auth-library';
import { setTimeout as sleep } from 'node:timers/promises';

import type { Config } from '../config.js';
import { isRetryableError } from './googleErrors.js';

export const APP_DATA_FOLDER = 'appDataFolder';
export const DRIVE_FILE_FIELDS = 'id,name,createdTime,size,md5Checksum,appProperties';

const MAX_ATTEMPT_COUNT = 5;
// No retry starts later than this, because the app gives up after 30 s without progress.
const RETRY_DEADLINE_MS = 15_000;

/** One user's Drive access for the duration of one HTTP request. */
export interface DriveConnection {
  config: Config;
  authClient: OAuth2Client;
  /** Aborted when the client disconnects. */
  signal: AbortSignal;
}

/** Runs `sendRequest`, repeating it after transient failures with exponential backoff and jitter. */
export async function retryWithBackoff<Result>(
  { config, signal }: DriveConnection,
  sendRequest: (isRetry: boolean) => Promise<Result>,
): Promise<Result> {
  const deadline = Date.now() + RETRY_DEADLINE_MS;
  for (let attemptCount = 1; ; attemptCount += 1) {
    signal.throwIfAborted();
    try {
      return await sendRequest(attemptCount > 1);
    } catch (error) {
      const jitterFactor = 1 + Math.random() / 2;
      const delayMs = config.DRIVE_RETRY_DELAY_MS * 2 ** (attemptCount - 1) * jitterFactor;
      const isExhausted = attemptCount === MAX_ATTEMPT_COUNT || Date.now() + delayMs > deadline;
      if (isExhausted || !isRetryableError(error)) throw error;
      await sleep(delayMs, undefined, { signal });
    }
  }
}
