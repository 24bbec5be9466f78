import type { ErrorCode } from './schemas.js';

/** The HTTP status of each code, and the message that the app may show to its user. */
export const ERROR_DEFINITIONS: Record<ErrorCode, { status: number; message: string }> = {
  invalid_request: { status: 400, message: 'The request is not valid.' },
  unauthorized: { status: 401, message: 'Please sign in again.' },
  drive_scope_missing: {
    status: 403,
    message: 'Pennyfern needs access to its own folder in Google Drive. Sign in again to allow it.',
  },
  not_found: { status: 404, message: 'That backup could not be found.' },
  length_required: { status: 411, message: 'The Content-Length header is required.' },
  payload_too_large: { status: 413, message: 'The request is too large.' },
  unsupported_media_type: { status: 415, message: 'The content type is not supported.' },
  rate_limited: { status: 429, message: 'Too many requests. Try again in a few minutes.' },
  internal_error: { status: 500, message: 'Something went wrong on our side. Try again later.' },
  google_unavailable: { status: 502, message: 'Google is not responding. Try again later.' },
  service_unavailable: { status: 503, message: 'Backups are not available. Try again later.' },
  drive_full: {
    status: 507,
    message: 'Your Google Drive is full. Free up some space or delete an old backup.',
  },
};

/** A failure with a stable code. `message` is logged, so it never contains a token or a body. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly responseMessage: string;

  constructor(code: ErrorCode, message: string, responseMessage = ERROR_DEFINITIONS[code].message) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.responseMessage = responseMessage;
  }
}

/** Creates an error for a malformed request, whose technical message is also sent to the client. */
export function createRequestError(code: ErrorCode, message: string): ApiError {
  return new ApiError(code, message, message);
}

export function getErrorMessage(error: unknown): string {
  // A refused connection to a host with several addresses is an AggregateError without a message.
  if (error instanceof AggregateError) return error.errors.map(getErrorMessage).join(', ');
  return error instanceof Error ? error.message : String(error);
}
