import { listTransactions } from '../../src/database/transactionRepository';
import { detectColumnMapping } from '../../src/domain/csv/columnRoles';
import { parseCsvTable } from '../../src/domain/csv/csvTable';
import { importCsvRows, previewCsvImport } from '../../src/services/csvImportService';
import { loadLedgerMetadata } from '../../src/services/ledgerService';
import { createTestContext } from './testContext';

export const NATIVE_HEADER = 'date,type,amount,category,payment_method,note';

export function buildNativeCsv(...lines) {
  return [NATIVE_HEADER, ...lines].join('\n');
}

/** `content` is text or bytes. */
export function parseTable(content) {
  return parseCsvTable(typeof content === 'string' ? new TextEncoder().encode(content) : content);
}

/** Resolves with `{ question }`, or with `{ rows, invalidRows }`. */
export async function previewCsv(content, { context, currencyCode, mapping, answers = {} } = {}) {
  const table = parseTable(content);
  const { question, preview } = await previewCsvImport(
    context ?? (await createTestContext({ currencyCode })),
    { table, mapping: mapping ?? detectColumnMapping(table.headers, table.rows), answers },
  );
  return { question, ...preview };
}

/** Imports with the preview's default choices, and resolves with the created ids. */
export async function importCsv(context, content, defaultPaymentMethodId = 'card') {
  const { rows } = await previewCsv(content, { context });
  const newRows = rows.filter(({ isDuplicate }) => !isDuplicate);
  return importCsvRows(context, { rows: newRows, defaultPaymentMethodId });
}

/** The saved transactions, newest first, with the fields that a CSV file holds. */
export async function listSavedRows({ database }) {
  const { categories, paymentMethods } = await loadLedgerMetadata(database);
  const transactions = await listTransactions(database, {}, { limit: 100_000 });
  return transactions.map(({ date, type, amount, categoryId, paymentMethodId, note }) => ({
    date,
    type,
    amount,
    category: categories.find(({ id }) => id === categoryId).name,
    paymentMethod: paymentMethods.find(({ id }) => id === paymentMethodId).name,
    note,
  }));
}
