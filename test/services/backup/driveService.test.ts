import { createFakeBackend } from '../../../dev/backup/fakeBackend';
import { serveFakeBackend } from '../../../dev/backup/serveFakeBackend';
import {
  deleteDriveBackup,
  downloadDriveBackup,
  listDriveBackups,
  uploadDriveBackup,
} from '../../../src/services/backup/driveService';
import { findAccountEmail, signIn, signOut } from '../../../src/services/backup/sessionService';
import {
  addEveryRecord,
  BACKUP_SETTINGS,
  createSeededContext,
  readLocalData,
  restoreArchiveBytes,
} from '../../helpers/backupFixtures';
import { createTestContext } from '../../helpers/testContext';

let context;
let backend;
let server;

beforeEach(async () => {
  context = await createSeededContext(addEveryRecord);
  backend = createFakeBackend(context.clock.getNow);
  server = await serveFakeBackend(backend);
  context.driveBackup.apiUrl = `http://127.0.0.1:${server.port}/`;
});

afterEach(() => server.close());

function waitForNextRequest() {
  const { handleRequest } = backend;
  return new Promise((resolve) => {
    backend.handleRequest = (...values) => handleRequest(...values).finally(resolve);
  });
}

describe('signIn', () => {
  test('stores the session and neither Google token', async () => {
    await signIn(context);

    expect(JSON.parse(context.secureStorage.items.get('backupSession'))).toEqual({
      token: [...backend.tokens][0],
      email: 'alex@example.com',
    });
  });

  test('resolves with false when the user cancels', async () => {
    context.driveBackup.googleAuthenticator.requestTokens.mockResolvedValue(null);

    expect(await signIn(context)).toBe(false);
  });

  test.each([
    ['unauthorized', 'signInFailed'],
    ['drive_scope_missing', 'driveAccessMissing'],
  ])('maps %s to %s and stores nothing', async (code, expectedKey) => {
    backend.failNextRequest(code);

    await expect(signIn(context)).rejects.toMatchObject({
      messageKey: `backup.errors.${expectedKey}`,
    });
    expect(context.secureStorage.items.size).toBe(0);
  });
});

describe('with a session', () => {
  beforeEach(() => signIn(context));

  test('findAccountEmail deletes an expired session', async () => {
    context.clock.setNow('2026-06-18T09:30');

    expect(await findAccountEmail(context)).toBeNull();
    expect(context.secureStorage.items.size).toBe(0);
  });

  test('findAccountEmail treats a malformed session as signed out', async () => {
    await context.secureStorage.setItem('backupSession', '{"token":"x"}');

    expect(await findAccountEmail(context)).toBeNull();
  });

  test('signOut ends the session on the server', async () => {
    const request = waitForNextRequest();

    await signOut(context);
    await request;

    expect(backend.tokens.size).toBe(0);
  });

  test('signOut deletes the local session although the server fails', async () => {
    const request = waitForNextRequest();
    backend.failNextRequest('internal_error');

    await signOut(context);
    await request;

    expect(await findAccountEmail(context)).toBeNull();
  });

  test('a downloaded backup restores the data that was uploaded', async () => {
    const target = await createTestContext();
    await uploadDriveBackup(context, BACKUP_SETTINGS);
    const [backup] = await listDriveBackups(context);

    const uri = await downloadDriveBackup(context, backup);
    await restoreArchiveBytes(target, await context.fileStorage.readBytes(uri));

    expect(await readLocalData(target)).toEqual(await readLocalData(context));
  });

  test('deleteDriveBackup deletes only the named backup', async () => {
    const keptBackup = backend.addBackup(new Uint8Array(1));
    const { name } = backend.addBackup(new Uint8Array(1));

    await deleteDriveBackup(context, name);

    expect(await listDriveBackups(context)).toEqual([keptBackup]);
  });

  test('downloadDriveBackup refuses a newer schemaVersion', async () => {
    const backup = backend.addBackup(new Uint8Array(1), { schemaVersion: 2 });

    await expect(downloadDriveBackup(context, backup)).rejects.toMatchObject({
      messageKey: 'backup.errors.newerVersion',
    });
  });

  test.each([
    ['list', () => listDriveBackups(context)],
    ['upload', () => uploadDriveBackup(context, BACKUP_SETTINGS)],
    ['download', () => downloadDriveBackup(context, backend.addBackup(new Uint8Array(1)))],
    ['delete', () => deleteDriveBackup(context, 'absent.zip')],
  ])('a 401 on %s signs out', async (_, callService) => {
    backend.failNextRequest('unauthorized');

    await expect(callService()).rejects.toMatchObject({ messageKey: 'backup.errors.signedOut' });
    expect(await findAccountEmail(context)).toBeNull();
  });

  test.each([
    ['drive_full', 'driveFull', {}],
    ['internal_error', 'serverFailed', {}],
    ['google_unavailable', 'googleUnavailable', {}],
    ['rate_limited', 'rateLimited', {}],
    ['invalid_request', 'refused', { reason: 'Simulated invalid_request' }],
  ])('an upload maps %s to %s and keeps the session', async (code, key, messageParameters) => {
    backend.failNextRequest(code);

    await expect(uploadDriveBackup(context, BACKUP_SETTINGS)).rejects.toMatchObject({
      messageKey: `backup.errors.${key}`,
      messageParameters,
    });
    expect(await findAccountEmail(context)).toBe('alex@example.com');
  });

  test('a failed upload leaves no archive in the cache', async () => {
    const { fileStorage } = context;
    backend.failNextRequest('internal_error');

    await uploadDriveBackup(context, BACKUP_SETTINGS).catch(() => undefined);

    expect(await fileStorage.listEntryNames(fileStorage.getUri('cache', 'exports'))).toEqual([]);
  });

  test('an upload that is canceled during preparation sends nothing', async () => {
    const controller = new AbortController();

    const upload = uploadDriveBackup(context, BACKUP_SETTINGS, { signal: controller.signal });
    controller.abort();

    await expect(upload).rejects.toMatchObject({ messageKey: 'backup.errors.canceled' });
    expect(backend.backups).toEqual([]);
  });
});
