import { createHash } from 'node:crypto';

import { createNodeArchiveContext } from '../../dev/node/nodeArchiveContext';
import { listReferencedReceiptNames } from '../../src/database/receiptRepository';
import { openDatabase } from '../../src/database/openDatabase';
import { RECORD_TABLE_NAMES } from '../../src/database/tableNames';
import { detectColumnMapping } from '../../src/domain/csv/columnRoles';
import { openArchive } from '../../src/services/backup/openArchive';
import { restoreArchive } from '../../src/services/backup/restoreArchive';
import { importCsvRows, previewCsvImport, readCsvFile } from '../../src/services/csvImportService';
import { changeCurrency } from '../../src/services/currencyService';
import { getReceiptUri } from '../../src/services/storagePaths';
import { createTransactions } from '../../src/services/transactionService';

export const CSV_FILE_NAME = 'import.csv';
export const ARCHIVE_FILE_NAME = 'backup.zip';
const SAVE_COUNT = 20;

/** Real files in `directory`. The clock and the ids are fixed, so that every run writes the same rows. */
export async function openFileContext(directory, idPrefix = 'run') {
  const clock = { getNow: () => new Date(2026, 4, 18, 12) };
  const context = createNodeArchiveContext(directory, clock);
  let idCount = 0;
  await openDatabase(context.database);
  return { ...context, crypto: { generateId: () => `${idPrefix}-${(idCount += 1)}` } };
}

/** A digest of every row and of every receipt that a row refers to. */
export async function computeStateDigest({ database, fileStorage }) {
  const hash = createHash('sha256');
  for (const tableName of RECORD_TABLE_NAMES) {
    hash.update(
      JSON.stringify(await database.selectAll(`SELECT * FROM ${tableName} ORDER BY rowid`)),
    );
  }
  hash.update(JSON.stringify(await database.selectAll('SELECT * FROM daily_totals')));
  for (const name of await listReferencedReceiptNames(database)) {
    hash.update(await fileStorage.readBytes(getReceiptUri(fileStorage, name)));
  }
  return hash.digest('hex');
}

/** Each does its read-only preparation and resolves with its atomic steps. */
export const OPERATIONS = {
  async save(context) {
    const input = {
      type: 'expense',
      categoryId: 'food',
      paymentMethodId: 'card',
      date: '2026-05-18',
      note: 'Lunch',
    };
    return Array.from(
      { length: SAVE_COUNT },
      (_, index) => () => createTransactions(context, [{ ...input, amount: index + 1 }]),
    );
  },
  async import(context) {
    const { fileStorage } = context;
    const table = await readCsvFile(fileStorage, fileStorage.getUri('documents', CSV_FILE_NAME));
    const mapping = detectColumnMapping(table.headers, table.rows);
    const { preview } = await previewCsvImport(context, { table, mapping, answers: {} });
    return [() => importCsvRows(context, { rows: preview.rows, defaultPaymentMethodId: 'card' })];
  },
  changeCurrency: async (context) => [() => changeCurrency(context, 'KWD')],
  async restore(context) {
    const archive = await openArchive(
      context,
      context.fileStorage.getUri('documents', ARCHIVE_FILE_NAME),
    );
    return [() => restoreArchive(context, archive)];
  },
};
