import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { openNodeSqlConnection } from '../../dev/node/nodeSqlConnection';
import { loadDataSet } from '../../dev/sampleData/seedDatabase';
import { findRecordCurrency } from '../../src/database/currencyRepository';
import { RECORD_TABLE_NAMES } from '../../src/database/tableNames';
import { deleteAllData } from '../../src/services/deleteAllDataService';
import { savePin } from '../../src/services/pinService';
import { getExportUri, getReceiptUri } from '../../src/services/storagePaths';
import { createTestContext, saveTransactions } from '../helpers/testContext';

function readAllTables({ database }) {
  return Promise.all(RECORD_TABLE_NAMES.map((name) => database.selectAll(`SELECT * FROM ${name}`)));
}

test('deleteAllData leaves the tables of a fresh install', async () => {
  const context = await createTestContext();
  await loadDataSet(context, { dataSet: 'sample', currencyCode: 'EUR' });
  await context.database.run("UPDATE categories SET name = 'Meals' WHERE id = 'food'");

  await deleteAllData(context);

  expect(await readAllTables(context)).toEqual(await readAllTables(await createTestContext()));
});

test('deleteAllData keeps the currency', async () => {
  const context = await createTestContext({ currencyCode: 'KWD' });

  await deleteAllData(context);

  expect(await findRecordCurrency(context.database)).toEqual({ code: 'KWD', decimalCount: 3 });
});

test.each([
  ['a receipt', getReceiptUri],
  ['a cached export', getExportUri],
])('deleteAllData deletes %s', async (_, getUri) => {
  const context = await createTestContext();
  const uri = getUri(context.fileStorage, 'file');
  await context.fileStorage.writeFile(uri, 'content');

  await deleteAllData(context);

  expect(await context.fileStorage.getFileSize(uri)).toBeNull();
});

test('deleteAllData completes when a cache entry of the system refuses deletion', async () => {
  const context = await createTestContext();
  const { fileStorage } = context;
  const systemUri = fileStorage.getUri('cache', 'system');
  await fileStorage.writeFile(systemUri, 'content');
  const { deleteEntry } = fileStorage;
  fileStorage.deleteEntry = (uri) =>
    uri === systemUri ? Promise.reject(new Error('EPERM')) : deleteEntry(uri);

  await expect(deleteAllData(context)).resolves.toBeUndefined();
});

test('deleteAllData removes the PIN and the sign-in token', async () => {
  const context = await createTestContext();
  await savePin(context, '2580');
  await context.secureStorage.setItem('backupSession', 'token');

  await deleteAllData(context);

  expect(context.secureStorage.items.size).toBe(0);
});

test('deleteAllData cancels scheduled notifications', async () => {
  const context = await createTestContext();
  await context.notificationScheduler.schedule('id', new Date('2027-01-01'), 'Gym is due');

  await deleteAllData(context);

  expect(context.notificationScheduler.scheduled.size).toBe(0);
});

test('deleteAllData deletes a database from a newer version', async () => {
  const context = await createTestContext();
  await context.database.runScript('PRAGMA user_version = 999');

  await deleteAllData(context);

  expect(await findRecordCurrency(context.database)).toBeNull();
});

test('a deleted note cannot be read back from the database files', async () => {
  const directory = mkdtempSync(join(tmpdir(), 'pennyfern-test-'));
  const databaseFile = {
    connect: async () => openNodeSqlConnection(join(directory, 'records.db')),
    deleteMovedFiles: async () => undefined,
  };
  const context = await createTestContext({ adapters: { databaseFile } });
  const hasMarker = () =>
    readdirSync(directory).some((name) =>
      readFileSync(join(directory, name)).includes('marker-note'),
    );
  await saveTransactions(context, Array(500).fill({ note: 'marker-note' }));
  const hadMarker = hasMarker();

  await deleteAllData(context);

  expect([hadMarker, hasMarker()]).toEqual([true, false]);
  await context.database.close();
  rmSync(directory, { recursive: true });
});
