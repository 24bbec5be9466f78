import { statSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';

import { upsertRecordCurrency } from '../../src/database/currencyRepository';
import { openDatabase } from '../../src/database/openDatabase';
import { AppError } from '../../src/domain/appError';
import { detectColumnMapping, findMissingRole } from '../../src/domain/csv/columnRoles';
import { findCurrency } from '../../src/domain/currencies';
import {
  BUILT_IN_PAYMENT_METHODS,
  DEFAULT_PAYMENT_METHOD_ID,
} from '../../src/domain/paymentMethod';
import { translate } from '../../src/i18n/i18n';
import { describeInvalidRow, describeQuestion } from '../../src/screens/Csv/csvMessages';
import { previewCsvImport, readCsvFile } from '../../src/services/csvImportService';
import { createNodeRecordContext } from '../node/nodeRecordContext';

const USAGE = 'Usage: npm run -s csv:preview -- FILE [--currency EUR]';
const DEFAULT_PAYMENT_METHOD = BUILT_IN_PAYMENT_METHODS.find(
  ({ id }) => id === DEFAULT_PAYMENT_METHOD_ID,
);

const nodeFileReader = {
  getFileSize: async (path: string) => statSync(path).size,
  readBytes: readFile,
};

function parseOptions() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { currency: { type: 'string', default: 'EUR' } },
  });
  const [file] = positionals;
  if (file === undefined || positionals.length > 1) throw new Error(USAGE);
  const currency = findCurrency(values.currency.toUpperCase());
  if (!currency) throw new Error(`--currency ${values.currency} is not an ISO 4217 code`);
  // npm runs scripts in the project root and passes the caller's directory as INIT_CWD.
  return { path: resolve(process.env.INIT_CWD ?? '.', file), currency };
}

async function printPreview(): Promise<void> {
  const { path, currency } = parseOptions();
  const table = await readCsvFile(nodeFileReader, path);
  const mapping = detectColumnMapping(table.headers, table.rows);
  const missingRole = findMissingRole(mapping);
  if (missingRole !== null) {
    const message = translate(`csv.columns.missing.${missingRole}`);
    throw new Error(
      `${message}\n${translate('csv.columns.listTitle')}: ${table.headers.join(', ')}`,
    );
  }

  const context = createNodeRecordContext(':memory:');
  await openDatabase(context.database);
  await upsertRecordCurrency(context.database, currency);
  const { question, preview } = await previewCsvImport(context, { table, mapping, answers: {} });
  if (question) {
    const { title, message } = describeQuestion(translate, question, currency);
    throw new Error(`${title}\n${message}`);
  }

  const transactions = preview.rows.map(
    ({ date, type, amount, category, paymentMethod, note }) => ({
      date,
      type,
      amount,
      category: category.name,
      paymentMethod: (paymentMethod ?? DEFAULT_PAYMENT_METHOD)?.name,
      note,
    }),
  );
  const invalidRows = preview.invalidRows.map((row) => ({
    rowNumber: row.rowNumber,
    reason: describeInvalidRow(translate, row, currency),
  }));
  console.log(JSON.stringify({ transactions, invalidRows }));
}

printPreview().catch((error: Error) => {
  const isRefusal = error instanceof AppError;
  console.error(isRefusal ? translate(error.messageKey, error.messageParameters) : error.message);
  process.exitCode = 1;
});
