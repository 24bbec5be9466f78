import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { randomBytes } from 'node:crypto';

import { EVERY_RECORD_SQL, RECEIPT_NAMES } from '../../dev/backup/everyRecordSql';
import { createArchive } from '../../src/services/backup/createArchive';
import { closeArchive, openArchive } from '../../src/services/backup/openArchive';
import { restoreArchive } from '../../src/services/backup/restoreArchive';
import { getReceiptDirectoryUri, getReceiptUri } from '../../src/services/storagePaths';
import { createTestContext, saveTransactions } from './testContext';

export const BACKUP_SETTINGS = { themeMode: 'dark', accentColor: '#A78BFA' };

export function writeReceipt({ fileStorage }, name, bytes = new Uint8Array(randomBytes(600))) {
  return fileStorage.writeFile(getReceiptUri(fileStorage, name), bytes);
}

export async function addEveryRecord(context) {
  await context.database.runScript(EVERY_RECORD_SQL);
  for (const name of RECEIPT_NAMES) await writeReceipt(context, name);
}

/** One transaction, whose second receipt has the name of a different one in `addEveryRecord`. */
export async function addLocalRecords(context) {
  const receiptPaths = ['local.jpg', 'receipt-1.jpg'];
  await saveTransactions(context, [{ note: 'Only on this phone', receiptPaths }]);
  for (const name of receiptPaths) await writeReceipt(context, name);
}

export async function createSeededContext(seed) {
  const context = await createTestContext();
  await seed(context);
  return context;
}

/** Omits daily_totals, which triggers derive from transactions. */
export async function listTableNames(database) {
  const rows = await database.selectAll(
    `SELECT name FROM sqlite_schema
     WHERE type = 'table' AND name NOT LIKE 'sqlite_%' AND name <> 'daily_totals' ORDER BY 1`,
  );
  return rows.map(({ name }) => name);
}

/** The schema with its indexes, every row of every table, and every receipt. */
export async function readLocalData({ database, fileStorage }) {
  const tables = {};
  for (const name of await listTableNames(database)) {
    tables[name] = await database.selectAll(`SELECT * FROM ${name} ORDER BY rowid`);
  }
  tables.daily_totals = await database.selectAll('SELECT * FROM daily_totals');
  const receipts = {};
  for (const name of await fileStorage.listEntryNames(getReceiptDirectoryUri(fileStorage))) {
    const bytes = await fileStorage.readBytes(getReceiptUri(fileStorage, name));
    receipts[name] = Buffer.from(bytes).toString('hex');
  }
  const schema = await database.selectAll('SELECT name, sql FROM sqlite_schema ORDER BY name');
  return { schema, tables, receipts };
}

export async function createArchiveBytes(context) {
  const { uri } = await createArchive(context, BACKUP_SETTINGS, 'share');
  return context.fileStorage.readBytes(uri);
}

/** The archive of `addEveryRecord`. */
export async function createSampleArchive() {
  return createArchiveBytes(await createSeededContext(addEveryRecord));
}

export async function openArchiveBytes(context, bytes) {
  const uri = context.fileStorage.getUri('cache', 'picked/backup.zip');
  await context.fileStorage.writeFile(uri, bytes);
  return openArchive(context, uri);
}

export async function restoreArchiveBytes(context, bytes) {
  const archive = await openArchiveBytes(context, bytes);
  await restoreArchive(context, archive).finally(() => closeArchive(context));
  return archive.document;
}

export function readDocument(bytes) {
  return JSON.parse(strFromU8(unzipSync(bytes)['backup.json']));
}

/** `edit` mutates an object that maps entry names to their bytes. */
export function editEntries(bytes, edit) {
  const entries = unzipSync(bytes);
  edit(entries);
  return zipSync(entries);
}

export function editDocument(bytes, edit) {
  const document = readDocument(bytes);
  edit(document);
  return editEntries(bytes, (entries) => {
    entries['backup.json'] = strToU8(JSON.stringify(document));
  });
}

/** Sets `columnName` in the last row of `tableName`. */
export function editField(bytes, tableName, columnName, value) {
  return editDocument(bytes, ({ tables }) => {
    const { columns, rows } = tables[tableName];
    rows.at(-1)[columns.indexOf(columnName)] = value;
  });
}

export async function storeSession({ secureStorage }, backend) {
  await secureStorage.setItem('backupSession', JSON.stringify(backend.createSession()));
}
