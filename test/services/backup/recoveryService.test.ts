import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createNodeArchiveContext } from '../../../dev/node/nodeArchiveContext';
import { openDatabase } from '../../../src/database/openDatabase';
import {
  recoverFromArchive,
  reopenDatabase,
  replaceUnreadableDatabase,
  shareDatabaseFile,
} from '../../../src/services/backup/recoveryService';
import {
  addEveryRecord,
  addLocalRecords,
  createArchiveBytes,
  createSampleArchive,
  createSeededContext,
  editField,
  openArchiveBytes,
  readLocalData,
} from '../../helpers/backupFixtures';

const FILE_EDITS = {
  'an overwritten header': (bytes) => bytes.fill(0x41, 0, 100),
  'overwritten pages': (bytes) => bytes.fill(0x41, 100),
  'a truncated file': (bytes) => bytes.subarray(0, 5000),
  // user_version is the big-endian integer at offset 60.
  'a newer version': (bytes) => bytes.fill(99, 63, 64),
};

describe.each([
  ['an overwritten header', 'errors.databaseCorrupt'],
  ['overwritten pages', 'errors.databaseCorrupt'],
  ['a truncated file', 'errors.databaseCorrupt'],
  ['a newer version', 'errors.databaseNewer'],
])('a database file with %s', (editName, expectedMessageKey) => {
  let directory;
  let context;
  let originalBytes;

  const readDatabaseFile = () => readFileSync(context.databaseFile.getUri());

  function readMovedFile(fileName) {
    const movedDirectory = join(directory, 'documents', 'unreadable-databases');
    const paths = readdirSync(movedDirectory, { recursive: true });
    const path = paths.find((candidate) => candidate.endsWith(fileName));
    return readFileSync(join(movedDirectory, path));
  }

  beforeEach(async () => {
    directory = mkdtempSync(join(tmpdir(), 'pennyfern-recovery-'));
    context = createNodeArchiveContext(directory);
    await openDatabase(context.database);
    await addLocalRecords(context);
    await context.database.close();
    originalBytes = FILE_EDITS[editName](readDatabaseFile());
    writeFileSync(context.databaseFile.getUri(), originalBytes);
    await openDatabase(context.database).catch(() => undefined);
  });

  afterEach(async () => {
    await context.database.close();
    rmSync(directory, { recursive: true });
  });

  test('is refused again and left unmodified by reopenDatabase', async () => {
    await expect(reopenDatabase(context)).rejects.toMatchObject({ messageKey: expectedMessageKey });

    expect(readDatabaseFile().equals(originalBytes)).toBe(true);
  });

  test('is shared unmodified by shareDatabaseFile', async () => {
    const shareFile = jest.fn(async (uri) => readFileSync(uri).equals(originalBytes));

    await shareDatabaseFile({ ...context, fileSharer: { shareFile } });

    await expect(shareFile.mock.results[0].value).resolves.toBe(true);
  });

  test('is kept aside with its receipts by replaceUnreadableDatabase', async () => {
    await replaceUnreadableDatabase(context);

    expect(readMovedFile('pennyfern.db').equals(originalBytes)).toBe(true);
    expect(readMovedFile('local.jpg')).toHaveLength(600);
  });

  test('gives way to the records of the archive in recoverFromArchive', async () => {
    const source = await createSeededContext(addEveryRecord);
    const archive = await openArchiveBytes(context, await createArchiveBytes(source));

    await recoverFromArchive(context, archive);

    expect(await readLocalData(context)).toEqual(await readLocalData(source));
  });

  test('stays in place when the archive has a dangling reference', async () => {
    const bytes = editField(await createSampleArchive(), 'transactions', 'loan_id', 'absent');
    const archive = await openArchiveBytes(context, bytes);

    await expect(recoverFromArchive(context, archive)).rejects.toMatchObject({
      messageKey: 'backup.errors.damaged',
    });

    expect(readDatabaseFile().equals(originalBytes)).toBe(true);
  });
});
