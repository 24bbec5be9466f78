import type { PickedDocument } from '../adapters/fileExchange';
import type { FileStorage } from '../adapters/fileStorage';
import { insertCategories } from '../database/categoryRepository';
import {
  deleteUnusedCategories,
  deleteUnusedPaymentMethods,
  listStoredMatches,
} from '../database/csvRepository';
import { insertPaymentMethods } from '../database/paymentMethodRepository';
import { deleteTransactionRows } from '../database/transactionRepository';
import { AppError } from '../domain/appError';
import type { ColumnMapping } from '../domain/csv/columnRoles';
import { MAX_CSV_SIZE_MB } from '../domain/csv/csvFormat';
import { parseCsvTable, type CsvTable } from '../domain/csv/csvTable';
import {
  resolveFileConventions,
  type ImportAnswers,
  type ImportQuestion,
} from '../domain/csv/fileConventions';
import {
  planRows,
  summarizeRows,
  type ImportPreview,
  type PreviewRow,
} from '../domain/csv/importPreview';
import { extractRowFields } from '../domain/csv/rowFields';
import { validateRow, type InvalidRow, type ValidRow } from '../domain/csv/rowValidation';
import { getLatestTransactionDate, requireRecord } from '../domain/validation';
import { loadLedgerMetadata } from './ledgerService';
import { reportProgress, type ProgressListener } from './progress';
import { getToday, type RecordContext, type ServiceContext } from './serviceContext';
import { addTransactions } from './transactionService';

const BYTES_PER_MB = 1024 * 1024;
const INSERT_BATCH_SIZE = 2000;

/** Checks the size before reading. Throws an `AppError` with the cause when the file is refused. */
export async function readCsvFile(
  fileStorage: Pick<FileStorage, 'getFileSize' | 'readBytes'>,
  uri: string,
): Promise<CsvTable> {
  const byteCount = await fileStorage.getFileSize(uri);
  if (byteCount === null) throw new AppError('csv.refusals.missing', 'uri does not exist');
  if (byteCount > MAX_CSV_SIZE_MB * BYTES_PER_MB) {
    throw new AppError(
      'csv.refusals.tooLarge',
      `byteCount ${byteCount} exceeds ${MAX_CSV_SIZE_MB} MB`,
      { maxSizeMb: MAX_CSV_SIZE_MB },
    );
  }
  return parseCsvTable(await fileStorage.readBytes(uri));
}

/** Reads the picker's copy of a file and then deletes it, whether or not it is refused. */
export async function readPickedCsvFile(
  { fileStorage }: Pick<ServiceContext, 'fileStorage'>,
  { uri }: PickedDocument,
  onProgress?: ProgressListener,
): Promise<CsvTable> {
  await reportProgress(0, onProgress);
  try {
    return await readCsvFile(fileStorage, uri);
  } finally {
    await fileStorage.deleteEntry(uri);
  }
}

export interface PreviewRequest {
  table: CsvTable;
  mapping: ColumnMapping;
  answers: ImportAnswers;
}

export type PreviewResult =
  | { question: ImportQuestion; preview?: undefined }
  | { question?: undefined; preview: ImportPreview };

/** Writes nothing. `mapping` must have a date and an amount column. */
export async function previewCsvImport(
  { database, clock, crypto }: RecordContext,
  { table, mapping, answers }: PreviewRequest,
  onProgress?: ProgressListener,
): Promise<PreviewResult> {
  const metadata = await loadLedgerMetadata(database);
  const currency = requireRecord(metadata.currency, 'record currency', '1');

  await reportProgress(0.2, onProgress);
  const fieldRows = extractRowFields({ table, mapping, currency });

  await reportProgress(0.5, onProgress);
  const conventions = resolveFileConventions(table, fieldRows, answers, currency);
  if ('choices' in conventions) return { question: conventions };
  const rules = {
    ...conventions,
    decimalCount: currency.decimalCount,
    latestDate: getLatestTransactionDate(getToday(clock)),
    shouldShortenText: !table.isNativeFormat,
  };
  const validRows: ValidRow[] = [];
  const invalidRows: InvalidRow[] = [];
  for (const fields of fieldRows) {
    const row = validateRow(fields, rules);
    if ('reason' in row) invalidRows.push(row);
    else validRows.push(row);
  }

  await reportProgress(0.8, onProgress);
  const storedMatches = await listStoredMatches(database, validRows);
  const generateId = () => crypto.generateId();
  const rows = planRows(validRows, { ...metadata, storedMatches, generateId });
  return { preview: { rows, invalidRows } };
}

export interface ImportRequest {
  rows: readonly PreviewRow[];
  /** For rows without a payment method. */
  defaultPaymentMethodId: string;
  onProgress?: ProgressListener;
}

/** The ids of everything that one import created. */
export interface ImportedIds {
  transactionIds: string[];
  categoryIds: string[];
  paymentMethodIds: string[];
}

/** Stores `rows` and the records that they need in one database transaction. */
export function importCsvRows(
  context: RecordContext,
  { rows, defaultPaymentMethodId, onProgress }: ImportRequest,
): Promise<ImportedIds> {
  const { newCategories, newPaymentMethods } = summarizeRows(rows);
  return context.database.runInTransaction(async (executor) => {
    await insertCategories(executor, newCategories);
    await insertPaymentMethods(executor, newPaymentMethods);
    const transactionIds: string[] = [];
    for (let offset = 0; offset < rows.length; offset += INSERT_BATCH_SIZE) {
      await reportProgress(offset / rows.length, onProgress);
      const inputs = rows.slice(offset, offset + INSERT_BATCH_SIZE).map((row) => ({
        date: row.date,
        type: row.type,
        amount: row.amount,
        note: row.note,
        categoryId: row.category.id,
        paymentMethodId: row.paymentMethod?.id ?? defaultPaymentMethodId,
      }));
      const transactions = await addTransactions(context, executor, inputs);
      transactionIds.push(...transactions.map(({ id }) => id));
    }
    return {
      transactionIds,
      categoryIds: newCategories.map(({ id }) => id),
      paymentMethodIds: newPaymentMethods.map(({ id }) => id),
    };
  });
}

/** A created category or payment method is kept when another record has started to use it. */
export function undoCsvImport({ database }: RecordContext, ids: ImportedIds): Promise<void> {
  return database.runInTransaction(async (executor) => {
    await deleteTransactionRows(executor, ids.transactionIds);
    await deleteUnusedCategories(executor, ids.categoryIds);
    await deleteUnusedPaymentMethods(executor, ids.paymentMethodIds);
  });
}
