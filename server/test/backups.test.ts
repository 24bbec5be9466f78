import { randomBytes } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { beforeEach, describe, expect, test } from 'vitest';

import type { BackupFile } from '../src/schemas.js';
import {
  EMAIL,
  SMALL_ARCHIVE,
  UNUSED_BACKUP_NAME,
  calculateDigest,
  describeError,
  signIn,
  type ApiClient,
} from './helpers/apiClient.js';
import { setUpTestDatabase, startTestServer, type TestServer } from './helpers/testServer.js';

const database = setUpTestDatabase();
let server: TestServer;
let client: ApiClient;

beforeEach(async () => {
  server = await startTestServer(database);
  client = await signIn(server);
});

describe('POST /backups', () => {
  test('returns the name, creation time, schema version and size', async () => {
    const response = await client.upload(Buffer.alloc(1234), 7).expect(201);

    expect(response.body).toEqual({
      name: expect.stringMatching(/^pennyfern-\d{8}T\d{6}Z-[0-9a-f]{8}\.zip$/) as string,
      createdAt: server.google.drive.listFiles(EMAIL)[0]?.createdTime,
      schemaVersion: 7,
      size: 1234,
    });
  });

  test('gives concurrent uploads different names', async () => {
    const [first, second] = await Promise.all([client.createBackup(), client.createBackup()]);

    expect(first.name).not.toBe(second.name);
  });

  test.each(['', '0', '-1', '1.5', 'one'])('refuses schemaVersion "%s"', async (schemaVersion) => {
    const response = await client.upload(SMALL_ARCHIVE, schemaVersion);

    expect(describeError(response)).toBe('400 invalid_request');
  });

  test('refuses an empty body', async () => {
    expect(describeError(await client.upload(Buffer.alloc(0)))).toBe('400 invalid_request');
  });

  test('refuses another content type', async () => {
    const response = await client.upload().type('text/plain');

    expect(describeError(response)).toBe('415 unsupported_media_type');
  });

  test('refuses a body without Content-Length', async () => {
    expect(describeError(await client.openUpload().response)).toBe('411 length_required');
  });

  test('refuses more than 500 MB before reading the body, and names the limit', async () => {
    expect(await client.openUpload(524_288_001).response).toEqual({
      status: 413,
      body: {
        error: {
          code: 'payload_too_large',
          message: 'This backup is larger than the 500 MB limit.',
        },
      },
    });
  });

  test('starts an upload of exactly 500 MB', async () => {
    client.openUpload(524_288_000);

    await expect.poll(() => server.google.faults.getRequestCount('startUpload')).toBe(1);
  });

  test('answers 500 without details when the spool directory is missing', async () => {
    await rm(server.spoolDirectory, { recursive: true });

    expect((await client.upload().expect(500)).body).toEqual({
      error: {
        code: 'internal_error',
        message: 'Something went wrong on our side. Try again later.',
      },
    });
  });
});

describe('GET /backups', () => {
  test('lists the backups of all Drive pages, newest first', async () => {
    for (const schemaVersion of [1, 2, 3, 4, 5]) {
      await client.createBackup(SMALL_ARCHIVE, schemaVersion);
    }

    const backups = await client.listBackups();

    expect(backups.map((backup) => backup.schemaVersion)).toEqual([5, 4, 3, 2, 1]);
  });

  test('lists a backup made in an earlier session', async () => {
    const backup = await client.createBackup();
    await client.http.post('/auth/logout').expect(204);

    const newClient = await signIn(server);

    expect(await newClient.listBackups()).toEqual([backup]);
  });

  test('omits a file that is not a backup', async () => {
    const { drive } = server.google;
    await drive.appendContent(drive.startUpload(EMAIL, { name: 'notes.txt' }, 1), Buffer.alloc(1));

    expect(await client.listBackups()).toEqual([]);
  });
});

describe('GET /backups/:name', () => {
  test.each([1, 8_388_608, 8_388_609, 20_000_000])('returns all %i bytes', async (size) => {
    const archive = randomBytes(size);
    const { name } = await client.createBackup(archive);

    const response = await client.download(name).expect(200);

    expect(calculateDigest(response.body)).toBe(calculateDigest(archive));
  });

  test('sends the content type and length', async () => {
    const { name } = await client.createBackup(Buffer.alloc(1234));

    expect((await client.download(name)).headers).toMatchObject({
      'content-type': 'application/zip',
      'content-length': '1234',
    });
  });
});

test('DELETE /backups/:name deletes only the named backup', async () => {
  const keptBackup = await client.createBackup();
  const { name } = await client.createBackup();

  await client.http.delete(`/backups/${name}`).expect(204);

  expect(await client.listBackups()).toEqual([keptBackup]);
});

describe.each(['get', 'delete'] as const)('%s /backups/:name', (method) => {
  test('answers 404 to an unknown name', async () => {
    const response = await client.http[method](`/backups/${UNUSED_BACKUP_NAME}`);

    expect(describeError(response)).toBe('404 not_found');
  });

  test.each(["x' or name != 'x", '../backup.zip', `${UNUSED_BACKUP_NAME}\n`])(
    'answers 400 to the name %j',
    async (name) => {
      const response = await client.http[method](`/backups/${encodeURIComponent(name)}`);

      expect(describeError(response)).toBe('400 invalid_request');
    },
  );
});

describe("another user's backup", () => {
  let backup: BackupFile;
  let otherClient: ApiClient;

  beforeEach(async () => {
    backup = await client.createBackup();
    otherClient = await signIn(server, 'grace@example.com');
  });

  test('is not listed', async () => {
    expect(await otherClient.listBackups()).toEqual([]);
  });

  test('cannot be downloaded', async () => {
    const response = await otherClient.http.get(`/backups/${backup.name}`);

    expect(describeError(response)).toBe('404 not_found');
  });

  test('cannot be deleted', async () => {
    await otherClient.http.delete(`/backups/${backup.name}`).expect(404);

    expect(await client.listBackups()).toEqual([backup]);
  });
});
