import { Router, json, raw, type Request, type RequestHandler, type Response } from 'express';
import { z } from 'zod';

import { DRIVE_SCOPE } from '../../src/google/oauth.js';
import type { FakeAccounts } from './fakeAccounts.js';
import type { FakeDrive, FakeFile, FakeUpload } from './fakeDrive.js';
import { sendDriveError, type FakeFaults, type Fault, type Operation } from './fakeFaults.js';

// Drive may return fewer files than pageSize asks for. A tiny page exercises paging everywhere.
const PAGE_SIZE = 2;
const CHUNK_GRANULARITY_BYTES = 256 * 1024;

const listQuerySchema = z.object({
  spaces: z.string().default('drive'),
  q: z
    .string()
    .regex(/^name = '[^'\\]*'$/)
    .optional(),
  fields: z.string().default('nextPageToken,files(id,name)'),
  pageToken: z.coerce.number().default(0),
});
const uploadQuerySchema = z.object({
  uploadType: z.literal('resumable'),
  fields: z.string().default('id,name'),
});
const uploadMetadataSchema = z.object({
  name: z.string(),
  parents: z.tuple([z.literal('appDataFolder')]),
  appProperties: z.record(z.string(), z.string()).optional(),
});

interface DriveCall {
  request: Request;
  response: Response;
  email: string;
  fault?: Fault;
}

/** Like Drive, returns only the properties that the `fields` parameter names. */
function selectFields(file: FakeFile, fields: string): object {
  const fieldNames = fields.split(/[(),]/);
  return Object.fromEntries(Object.entries(file).filter(([name]) => fieldNames.includes(name)));
}

function sendUploadProgress({ request, response }: DriveCall, upload: FakeUpload): void {
  if (upload.file) {
    response.json(selectFields(upload.file, uploadQuerySchema.parse(request.query).fields));
    return;
  }
  if (upload.receivedBytes > 0) response.set('Range', `bytes=0-${upload.receivedBytes - 1}`);
  response.status(308).end();
}

function isValidChunk(upload: FakeUpload, contentRange: string, content: Buffer): boolean {
  const end = upload.receivedBytes + content.length;
  const isAligned = end === upload.size || content.length % CHUNK_GRANULARITY_BYTES === 0;
  return isAligned && contentRange === `bytes ${upload.receivedBytes}-${end - 1}/${upload.size}`;
}

function applyChunkFault(content: Buffer, fault?: Fault): Buffer {
  if (fault?.type === 'partialChunk') return content.subarray(0, fault.byteCount);
  if (fault?.type === 'corruptChunk') return Buffer.alloc(content.length);
  return content;
}

export function createDriveRouter(
  accounts: FakeAccounts,
  drive: FakeDrive,
  faults: FakeFaults,
): Router {
  function createHandler(
    operation: Operation,
    handleCall: (call: DriveCall) => unknown,
  ): RequestHandler {
    return async (request, response) => {
      const fault = await faults.applyNextFault(operation, response);
      if (response.headersSent) return;

      const accessToken = request.get('Authorization')?.replace('Bearer ', '') ?? '';
      const grant = accounts.findGrantByAccessToken(accessToken);
      if (!grant) return sendDriveError(response, 401, 'authError');
      if (!grant.scopes.includes(DRIVE_SCOPE)) {
        return sendDriveError(response, 403, 'insufficientPermissions');
      }
      await handleCall({ request, response, email: grant.email, fault });
    };
  }

  function findRequestedFile({ request, email }: DriveCall): FakeFile | undefined {
    return drive.listFiles(email).find((file) => file.id === request.params.fileId);
  }

  function listFiles({ request, response, email }: DriveCall): void {
    const { data: query } = listQuerySchema.safeParse(request.query);
    if (!query) return sendDriveError(response, 400, 'invalid');

    const files = (query.spaces === 'appDataFolder' ? drive.listFiles(email) : []).filter(
      (file) => query.q === undefined || query.q === `name = '${file.name}'`,
    );
    const pageEnd = query.pageToken + PAGE_SIZE;
    const hasPageToken = pageEnd < files.length && query.fields.includes('nextPageToken');
    response.json({
      files: files.slice(query.pageToken, pageEnd).map((file) => selectFields(file, query.fields)),
      nextPageToken: hasPageToken ? String(pageEnd) : undefined,
    });
  }

  function downloadFile(call: DriveCall): void {
    const { request, response, fault } = call;
    const file = findRequestedFile(call);
    if (!file) return sendDriveError(response, 404, 'notFound');
    if (request.query.alt !== 'media') {
      response.json(selectFields(file, 'id,name'));
    } else if (fault?.type === 'truncatedDownload') {
      response.set('Content-Length', file.size).write('P', () => response.destroy());
    } else {
      response.sendFile(drive.getContentPath(file.id), { dotfiles: 'allow' });
    }
  }

  async function deleteFile(call: DriveCall): Promise<void> {
    const file = findRequestedFile(call);
    if (!file) return sendDriveError(call.response, 404, 'notFound');
    await drive.deleteFile(file.id);
    call.response.status(204).end();
  }

  function startUpload({ request, response, email }: DriveCall): void {
    const { data: metadata } = uploadMetadataSchema.safeParse(request.body);
    const size = Number(request.get('X-Upload-Content-Length'));
    if (!metadata || !size || !uploadQuerySchema.safeParse(request.query).success) {
      return sendDriveError(response, 400, 'badRequest');
    }
    const sessionUrl = new URL(request.originalUrl, `http://${request.host}`);
    sessionUrl.searchParams.set('upload_id', drive.startUpload(email, metadata, size).id);
    response.location(sessionUrl.href).end();
  }

  async function uploadChunk(call: DriveCall): Promise<void> {
    const { request, response, email, fault } = call;
    const upload = drive.findUpload(z.string().catch('').parse(request.query.upload_id));
    if (upload?.ownerEmail !== email) return sendDriveError(response, 404, 'notFound');

    const contentRange = request.get('Content-Range') ?? '';
    if (contentRange === `bytes */${upload.size}`) return sendUploadProgress(call, upload);

    const content: unknown = request.body;
    if (!Buffer.isBuffer(content) || !isValidChunk(upload, contentRange, content)) {
      return sendDriveError(response, 400, 'badRequest');
    }
    if (!drive.hasQuotaFor(upload)) return sendDriveError(response, 403, 'storageQuotaExceeded');

    await drive.appendContent(upload, applyChunkFault(content, fault));
    if (fault?.type === 'partialChunk' && fault.shouldDisconnect) response.destroy();
    else sendUploadProgress(call, upload);
  }

  const parseChunk = raw({ type: () => true, limit: '64mb' });
  return Router()
    .get('/drive/v3/files', createHandler('list', listFiles))
    .get('/drive/v3/files/:fileId', createHandler('download', downloadFile))
    .delete('/drive/v3/files/:fileId', createHandler('delete', deleteFile))
    .post('/upload/drive/v3/files', json(), createHandler('startUpload', startUpload))
    .put('/upload/drive/v3/files', parseChunk, createHandler('uploadChunk', uploadChunk));
}
