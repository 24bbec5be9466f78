import type { ErrorRequestHandler } from 'express';

import { ApiError, ERROR_DEFINITIONS, createRequestError } from '../errors.js';
import { convertGoogleError, isGoogleRequestError } from '../google/googleErrors.js';
import { MAX_JSON_BODY_BYTES, type ErrorResponse } from '../schemas.js';

function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (isGoogleRequestError(error)) return convertGoogleError(error);
  if (!(error instanceof Error)) return new ApiError('internal_error', 'A non-Error was thrown');

  // Express and its JSON parser set `status`. Their messages quote the request, so they are dropped.
  switch ('status' in error ? error.status : undefined) {
    case 400:
      return createRequestError('invalid_request', 'The JSON body or the URL is malformed');
    case 413:
      return createRequestError(
        'payload_too_large',
        `The JSON body exceeds ${MAX_JSON_BODY_BYTES / 1024} KB`,
      );
    case 415:
      return createRequestError('unsupported_media_type', 'The body encoding is not supported');
    default:
      return new ApiError('internal_error', error.stack ?? error.message);
  }
}

export const handleError: ErrorRequestHandler = (error, request, response, _next) => {
  const { code, message, responseMessage } = convertToApiError(error);
  const { status } = ERROR_DEFINITIONS[code];
  const { logger } = response.locals;

  if (response.headersSent || request.socket.destroyed) {
    logger.warn({ reason: message }, 'Transfer interrupted');
    response.destroy();
    return;
  }

  logger[status >= 500 ? 'error' : 'info']({ code, reason: message }, 'Request failed');
  if (code === 'unauthorized') response.set('WWW-Authenticate', 'Bearer');
  if (code === 'payload_too_large' || code === 'length_required') {
    response.set('Connection', 'close');
  }
  // Some clients read the response only after sending the whole body, so the rest is discarded.
  request.resume();
  const body: ErrorResponse = { error: { code, message: responseMessage } };
  response.status(status).json(body);
};
