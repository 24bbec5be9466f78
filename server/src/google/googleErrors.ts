import { gaxios } from 'google-auth-library';
import { z } from 'zod';

import { ApiError } from '../errors.js';

const RATE_LIMIT_REASONS = ['rateLimitExceeded', 'userRateLimitExceeded'];

const oauthErrorSchema = z.object({ error: z.string() }).transform((body) => body.error);
const driveErrorSchema = z
  .object({ error: z.object({ errors: z.array(z.object({ reason: z.string() })) }) })
  .transform((body) => body.error.errors[0]?.reason);
const errorReasonSchema = z.union([oauthErrorSchema, driveErrorSchema]);

function getErrorBody(error: gaxios.GaxiosError): unknown {
  if (error.config.responseType !== 'stream') return error.response?.data;
  // For a streamed response, gaxios leaves the body unparsed in the message.
  try {
    return JSON.parse(error.message);
  } catch {
    return undefined;
  }
}

function getErrorReason(error: gaxios.GaxiosError): string {
  return errorReasonSchema.safeParse(getErrorBody(error)).data ?? String(error.code ?? 'unknown');
}

export function isGoogleRequestError(error: unknown): error is gaxios.GaxiosError {
  return error instanceof gaxios.GaxiosError;
}

export function hasStatus(error: unknown, status: number): boolean {
  return isGoogleRequestError(error) && error.status === status;
}

/** True if the user revoked the refresh token or it expired. */
export function isRevokedGrantError(error: unknown): boolean {
  return isGoogleRequestError(error) && getErrorReason(error) === 'invalid_grant';
}

/** True for network failures, timeouts, rate limits and 5xx responses. */
export function isRetryableError(error: unknown): boolean {
  if (!isGoogleRequestError(error)) return false;
  const { status } = error;
  if (status === 403) return RATE_LIMIT_REASONS.includes(getErrorReason(error));
  return status === undefined || status === 429 || status >= 500;
}

/** Keeps only the status and reason, because the library's errors embed tokens. */
export function convertGoogleError(error: gaxios.GaxiosError): ApiError {
  const reason = getErrorReason(error);
  const message = `Google request failed with status ${error.status ?? 'none'}, reason ${reason}`;
  switch (reason) {
    case 'invalid_grant':
      return new ApiError('unauthorized', message);
    case 'insufficientPermissions':
      return new ApiError('drive_scope_missing', message);
    case 'storageQuotaExceeded':
      return new ApiError('drive_full', message);
    default:
      return new ApiError('google_unavailable', message);
  }
}
