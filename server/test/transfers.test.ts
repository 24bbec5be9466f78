import { randomBytes } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { beforeEach, describe, expect, test, vi } from 'vitest';

import type { FakeFaults, Fault } from '../dev/googleFake/fakeFaults.js';
import { UPLOAD_CHUNK_BYTES } from '../src/google/resumableUpload.js';
import {
  SMALL_ARCHIVE,
  calculateDigest,
  describeError,
  signIn,
  type ApiClient,
} from './helpers/apiClient.js';
import { setUpTestDatabase, startTestServer, type TestServer } from './helpers/testServer.js';

const TWO_CHUNK_ARCHIVE = randomBytes(UPLOAD_CHUNK_BYTES + 1_000_000);
const WAIT_TIMEOUT_MS = 20_000;

const database = setUpTestDatabase();
let server: TestServer;
let client: ApiClient;
let faults: FakeFaults;

beforeEach(async () => {
  server = await startTestServer(database);
  client = await signIn(server);
  faults = server.google.faults;
});

function createErrorFault(status: number, reason: string): Fault {
  return { type: 'error', status, reason };
}

async function waitForLog(message: string): Promise<void> {
  await vi.waitUntil(() => server.logLines.join().includes(message), WAIT_TIMEOUT_MS);
}

async function waitForFirstChunk(): Promise<void> {
  await vi.waitUntil(() => faults.getRequestCount('uploadChunk') === 1, WAIT_TIMEOUT_MS);
}

/** Sends all but the last byte, and waits until Drive is receiving the first chunk. */
async function startIncompleteUpload() {
  const upload = client.openUpload(TWO_CHUNK_ARCHIVE.length);
  upload.request.write(TWO_CHUNK_ARCHIVE.subarray(0, -1));
  await waitForFirstChunk();
  return upload;
}

describe('backoff', () => {
  test.each([
    [403, 'rateLimitExceeded'],
    [403, 'userRateLimitExceeded'],
    [429, 'rateLimitExceeded'],
    [500, 'backendError'],
    [503, 'backendError'],
  ])('retries after %i %s', async (status, reason) => {
    faults.enqueue('list', createErrorFault(status, reason), 4);

    expect(await client.listBackups()).toEqual([]);
  });

  test('answers 502 after 5 failed attempts', async () => {
    faults.enqueue('list', createErrorFault(503, 'backendError'), 5);

    expect(describeError(await client.http.get('/backups'))).toBe('502 google_unavailable');
  });

  test.each([
    [403, 'insufficientPermissions', '403 drive_scope_missing'],
    [403, 'accessNotConfigured', '502 google_unavailable'],
    [401, 'authError', '502 google_unavailable'],
  ])('does not retry %i %s and answers %s', async (status, reason, expectedError) => {
    faults.enqueue('list', createErrorFault(status, reason));

    expect(describeError(await client.http.get('/backups'))).toBe(expectedError);
  });

  test('retries a request that times out', async () => {
    faults.enqueue('list', { type: 'delay', promise: new Promise(() => undefined) });

    expect(await client.listBackups()).toEqual([]);
  });

  test('retries a rate-limited download', async () => {
    const { name } = await client.createBackup();
    faults.enqueue('download', createErrorFault(403, 'userRateLimitExceeded'));

    expect((await client.download(name)).body).toEqual(SMALL_ARCHIVE);
  });

  test('retries a failed deletion', async () => {
    const { name } = await client.createBackup();
    faults.enqueue('delete', createErrorFault(500, 'backendError'));

    await client.http.delete(`/backups/${name}`).expect(204);

    expect(await client.listBackups()).toEqual([]);
  });
});

describe('an upload is stored intact', () => {
  test.each([
    ['the session request fails', 'startUpload', createErrorFault(503, 'backendError')],
    ['a chunk fails', 'uploadChunk', createErrorFault(503, 'backendError')],
    [
      'Drive keeps part of a chunk',
      'uploadChunk',
      { type: 'partialChunk', byteCount: 262_144, shouldDisconnect: false },
    ],
    [
      'Drive disconnects within a chunk',
      'uploadChunk',
      { type: 'partialChunk', byteCount: 262_144, shouldDisconnect: true },
    ],
    [
      'Drive disconnects after a chunk',
      'uploadChunk',
      { type: 'partialChunk', byteCount: UPLOAD_CHUNK_BYTES, shouldDisconnect: true },
    ],
  ] as const)('when %s', async (_description, operation, fault) => {
    faults.enqueue(operation, fault);

    const { name } = await client.createBackup(TWO_CHUNK_ARCHIVE);

    const response = await client.download(name);
    expect(calculateDigest(response.body)).toBe(calculateDigest(TWO_CHUNK_ARCHIVE));
  });

  test("and only once when Drive's final response is lost", async () => {
    const byteCount = SMALL_ARCHIVE.length;
    faults.enqueue('uploadChunk', { type: 'partialChunk', byteCount, shouldDisconnect: true });

    const backup = await client.createBackup();

    expect(await client.listBackups()).toEqual([backup]);
  });
});

describe('an upload fails with 502', () => {
  test('when Drive accepts no byte of a chunk', async () => {
    faults.enqueue('uploadChunk', { type: 'partialChunk', byteCount: 0, shouldDisconnect: false });

    expect(describeError(await client.upload())).toBe('502 google_unavailable');
  });

  test('when the upload session has expired', async () => {
    faults.enqueue('uploadChunk', createErrorFault(404, 'notFound'));

    expect(describeError(await client.upload())).toBe('502 google_unavailable');
  });

  test('and leaves no backup when the checksum differs', async () => {
    faults.enqueue('uploadChunk', { type: 'corruptChunk' });

    await client.upload().expect(502);

    expect(await client.listBackups()).toEqual([]);
  });
});

describe('a full Drive', () => {
  beforeEach(() => {
    server.google.drive.quotaBytes = 10;
  });

  test('causes a 507', async () => {
    expect(describeError(await client.upload())).toBe('507 drive_full');
  });

  test('is not retried', async () => {
    await client.upload();

    expect(faults.getRequestCount('uploadChunk')).toBe(1);
  });

  test('does not block a client that reads the response only after sending its body', async () => {
    const archive = Buffer.alloc(5 * UPLOAD_CHUNK_BYTES);
    const upload = client.openUpload(archive.length);

    await new Promise<void>((resolve) => upload.request.end(archive, resolve));

    expect(describeError(await upload.response)).toBe('507 drive_full');
  });

  test('leaves no temporary file', async () => {
    await client.upload();

    expect(await readdir(server.spoolDirectory)).toEqual([]);
  });
});

describe('an upload in progress', () => {
  test('is forwarded to Drive before its last byte arrives', async () => {
    await startIncompleteUpload();

    expect(faults.getRequestCount('uploadChunk')).toBe(1);
  });

  test('uses one temporary file', async () => {
    await startIncompleteUpload();

    expect(await readdir(server.spoolDirectory)).toHaveLength(1);
  });

  test('leaves no temporary file when it completes', async () => {
    await client.createBackup(TWO_CHUNK_ARCHIVE);

    expect(await readdir(server.spoolDirectory)).toEqual([]);
  });

  test('completes during a graceful shutdown', async () => {
    const upload = await startIncompleteUpload();

    const shutdown = server.httpServer.close();
    upload.request.end(TWO_CHUNK_ARCHIVE.subarray(-1));
    await shutdown;

    expect((await upload.response)?.status).toBe(201);
  });

  test('is disconnected when the shutdown timeout expires', async () => {
    const upload = await startIncompleteUpload();

    await server.httpServer.close(0);

    expect(await upload.response).toBeNull();
  });
});

describe('an aborted upload', () => {
  async function abortIncompleteUpload(): Promise<void> {
    (await startIncompleteUpload()).request.destroy();
    await waitForLog('Transfer interrupted');
  }

  test('leaves no backup', async () => {
    await abortIncompleteUpload();

    expect(await client.listBackups()).toEqual([]);
  });

  test('leaves no temporary file', async () => {
    await abortIncompleteUpload();

    expect(await readdir(server.spoolDirectory)).toEqual([]);
  });

  test('leaves no backup when Drive was already receiving the final chunk', async () => {
    faults.enqueue('uploadChunk', { type: 'delay', promise: waitForLog('Request aborted') });
    const upload = client.openUpload(SMALL_ARCHIVE.length);
    upload.request.end(SMALL_ARCHIVE);
    await waitForFirstChunk();

    upload.request.destroy();
    await waitForLog('Transfer interrupted');

    expect(await client.listBackups()).toEqual([]);
  });
});

describe('a download', () => {
  test('fails instead of ending early when Drive disconnects', async () => {
    const { name } = await client.createBackup();
    faults.enqueue('download', { type: 'truncatedDownload' });

    await expect(client.download(name)).rejects.toThrow(/aborted|socket hang up/);
  });

  test('answers 404 when the file is deleted after its lookup', async () => {
    const { name } = await client.createBackup();
    faults.enqueue('download', createErrorFault(404, 'notFound'));

    expect(describeError(await client.http.get(`/backups/${name}`))).toBe('404 not_found');
  });

  test('can be repeated after the client aborts it', async () => {
    const archive = Buffer.alloc(5 * UPLOAD_CHUNK_BYTES);
    const { name } = await client.createBackup(archive);
    const response = await fetch(`${server.url}/backups/${name}`, {
      headers: { Authorization: `Bearer ${client.token}` },
    });

    await response.body?.cancel();
    await waitForLog('Transfer interrupted');

    expect(calculateDigest((await client.download(name)).body)).toBe(calculateDigest(archive));
  });
});
