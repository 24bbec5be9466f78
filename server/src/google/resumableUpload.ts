import type { gaxios } from 'google-auth-library';
import { createHash, type Hash } from 'node:crypto';
import { createReadStream } from 'node:fs';

import { ApiError } from '../errors.js';
import {
  APP_DATA_FOLDER,
  DRIVE_FILE_FIELDS,
  retryWithBackoff,
  type DriveConnection,
} from './driveConnection.js';
import { deleteFile, type DriveFile } from './driveFiles.js';
import { spoolChunks, type SpooledChunk } from './spoolChunks.js';

// Drive requires a multiple of 256 KiB.
export const UPLOAD_CHUNK_BYTES = 8 * 1024 * 1024;

const CHUNK_TIMEOUT_MS = 20_000;
const RESUME_INCOMPLETE_STATUS = 308;

interface FileUpload {
  name: string;
  mimeType: string;
  appProperties: Record<string, string>;
  size: number;
  content: AsyncIterable<Buffer>;
}

interface UploadSession {
  connection: DriveConnection;
  url: string;
  size: number;
}

interface UploadProgress {
  receivedBytes: number;
  /** Present once Drive has received every byte. */
  file?: DriveFile;
}

async function startUploadSession(
  connection: DriveConnection,
  { name, mimeType, appProperties, size }: FileUpload,
): Promise<UploadSession> {
  const response = await retryWithBackoff(connection, () =>
    connection.authClient.request({
      method: 'POST',
      url: new URL('/upload/drive/v3/files', connection.config.GOOGLE_DRIVE_URL),
      params: { uploadType: 'resumable', fields: DRIVE_FILE_FIELDS },
      headers: { 'X-Upload-Content-Type': mimeType, 'X-Upload-Content-Length': String(size) },
      data: { name, mimeType, appProperties, parents: [APP_DATA_FOLDER] },
    }),
  );
  const url = response.headers.get('Location');
  if (!url) throw new ApiError('google_unavailable', 'Upload session has no Location header');
  return { connection, url, size };
}

async function sendToSession(
  { connection, url, size }: UploadSession,
  options: gaxios.GaxiosOptions,
): Promise<UploadProgress> {
  const response = await connection.authClient.request<DriveFile>({
    ...options,
    method: 'PUT',
    url,
    redirect: 'manual',
    validateStatus: (status) => [200, 201, RESUME_INCOMPLETE_STATUS].includes(status),
  });
  if (response.status !== RESUME_INCOMPLETE_STATUS) {
    return { receivedBytes: size, file: response.data };
  }
  // "Range: bytes=0-42" means 43 bytes. The header is absent until Drive has received one.
  const lastByteIndex = response.headers.get('Range')?.split('-')[1];
  return { receivedBytes: lastByteIndex === undefined ? 0 : Number(lastByteIndex) + 1 };
}

function queryProgress(session: UploadSession): Promise<UploadProgress> {
  return sendToSession(session, {
    headers: { 'Content-Length': '0', 'Content-Range': `bytes */${session.size}` },
  });
}

async function sendChunkFromOffset(
  session: UploadSession,
  { filePath, start, end }: SpooledChunk,
  offset: number,
): Promise<UploadProgress> {
  if (offset < start) {
    throw new ApiError('google_unavailable', `Drive has ${offset} of ${start} acknowledged bytes`);
  }
  const body = createReadStream(filePath, { start: offset - start, end: end - start - 1 });
  try {
    return await sendToSession(session, {
      headers: {
        'Content-Length': String(end - offset),
        'Content-Range': `bytes ${offset}-${end - 1}/${session.size}`,
      },
      data: body,
      timeout: CHUNK_TIMEOUT_MS,
    });
  } finally {
    body.destroy();
  }
}

/** Drive may keep only part of a request, whether it fails or not, so the rest is sent again. */
async function uploadChunk(session: UploadSession, chunk: SpooledChunk): Promise<UploadProgress> {
  let progress: UploadProgress = { receivedBytes: chunk.start };
  while (progress.receivedBytes < chunk.end) {
    const previous = progress;
    progress = await retryWithBackoff(session.connection, async (isRetry) => {
      const current = isRetry ? await queryProgress(session) : previous;
      if (current.receivedBytes >= chunk.end) return current;
      return sendChunkFromOffset(session, chunk, current.receivedBytes);
    });
    if (progress.receivedBytes <= previous.receivedBytes) {
      throw new ApiError('google_unavailable', `Upload stalled at byte ${progress.receivedBytes}`);
    }
  }
  return progress;
}

async function* hashContent(content: AsyncIterable<Buffer>, hash: Hash): AsyncGenerator<Buffer> {
  for await (const buffer of content) {
    hash.update(buffer);
    yield buffer;
  }
}

/**
 * Forwards `upload.content` to Drive while it arrives. The client's progress therefore follows
 * Drive's, and the client waits for only one chunk after its last byte. Drive creates the file
 * with the final chunk and discards an incomplete session by itself.
 */
export async function uploadFile(
  connection: DriveConnection,
  upload: FileUpload,
): Promise<DriveFile> {
  const session = await startUploadSession(connection, upload);
  const hash = createHash('md5');
  const content = hashContent(upload.content, hash);
  const chunks = spoolChunks(content, UPLOAD_CHUNK_BYTES, connection.config.SPOOL_DIRECTORY);

  let file: DriveFile | undefined;
  for await (const chunk of chunks) {
    ({ file } = await uploadChunk(session, chunk));
  }
  if (!file?.id) throw new ApiError('google_unavailable', 'Drive returned no file for the upload');

  const isIntact = file.md5Checksum === hash.digest('hex');
  if (isIntact && !connection.signal.aborted) return file;

  // The cleanup gets its own signal so that it also runs after the client has disconnected.
  await deleteFile({ ...connection, signal: new AbortController().signal }, file.id);
  connection.signal.throwIfAborted();
  throw new ApiError('google_unavailable', 'md5Checksum differs from that of the request body');
}
