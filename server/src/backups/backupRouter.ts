import { Router, type ErrorRequestHandler, type Request, type Response } from 'express';
import { pipeline } from 'node:stream/promises';

import { getSession, requireSession } from '../auth/requireSession.js';
import type { AppContext } from '../context.js';
import { deleteSession } from '../database/sessionRepository.js';
import { ApiError, createRequestError } from '../errors.js';
import type { DriveConnection } from '../google/driveConnection.js';
import { isRevokedGrantError } from '../google/googleErrors.js';
import { authorizeDriveClient } from '../google/oauth.js';
import { limitRate } from '../http/limitRate.js';
import { parseInput } from '../http/parseInput.js';
import {
  ARCHIVE_CONTENT_TYPE,
  MAX_ARCHIVE_BYTES,
  backupParametersSchema,
  uploadQuerySchema,
} from '../schemas.js';
import { deleteBackup, listBackups, openBackup, uploadBackup } from './backupService.js';

/** Validates the upload's headers and returns its size. Node reads no more than that many bytes. */
function parseArchiveSize(request: Request): number {
  const contentLength = request.get('Content-Length');
  if (contentLength === undefined) {
    throw createRequestError('length_required', 'Content-Length is required');
  }
  const size = Number(contentLength);
  if (size === 0) throw createRequestError('invalid_request', 'The request body is empty');
  if (size > MAX_ARCHIVE_BYTES) {
    throw new ApiError(
      'payload_too_large',
      `Content-Length ${size} exceeds ${MAX_ARCHIVE_BYTES}`,
      `This backup is larger than the ${MAX_ARCHIVE_BYTES / 1024 / 1024} MB limit.`,
    );
  }
  if (!request.is(ARCHIVE_CONTENT_TYPE)) {
    const message = `Content-Type must be ${ARCHIVE_CONTENT_TYPE}`;
    throw createRequestError('unsupported_media_type', message);
  }
  return size;
}

function createDisconnectSignal(response: Response): AbortSignal {
  if (response.closed) return AbortSignal.abort();
  const controller = new AbortController();
  response.once('close', () => controller.abort());
  return controller.signal;
}

export function createBackupRouter(context: AppContext): Router {
  const { config, database } = context;
  const router = Router();
  const limitUploadRate = limitRate(
    config.UPLOAD_RATE_LIMIT,
    (_request, response) => getSession(response).userId,
  );

  // Drive is reached only with the session's own grant, which confines a user to their own folder.
  async function connectToDrive(response: Response): Promise<DriveConnection> {
    const authClient = await authorizeDriveClient(config, getSession(response).grant);
    return { config, authClient, signal: createDisconnectSignal(response) };
  }

  const deleteRevokedSession: ErrorRequestHandler = async (error, _request, response, next) => {
    if (isRevokedGrantError(error)) await deleteSession(database, getSession(response).id);
    next(error);
  };

  router.use(requireSession(context));

  router.get('/', async (_request, response) => {
    response.json(await listBackups(await connectToDrive(response)));
  });

  router.post('/', limitUploadRate, async (request, response) => {
    const { schemaVersion } = parseInput(uploadQuerySchema, request.query);
    const size = parseArchiveSize(request);
    const connection = await connectToDrive(response);
    // The socket has to outlive a failed upload, or the client would not receive the error.
    const content = request.iterator({ destroyOnReturn: false });
    response.status(201).json(await uploadBackup(connection, { schemaVersion, size, content }));
  });

  router.get('/:name', async (request, response) => {
    const { name } = parseInput(backupParametersSchema, request.params);
    const { size, content } = await openBackup(await connectToDrive(response), name);
    response.attachment(name).set('Content-Length', String(size));
    await pipeline(content, response);
  });

  router.delete('/:name', async (request, response) => {
    const { name } = parseInput(backupParametersSchema, request.params);
    await deleteBackup(await connectToDrive(response), name);
    response.status(204).end();
  });

  router.use(deleteRevokedSession);

  return router;
}
