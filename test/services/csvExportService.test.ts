import fc from 'fast-check';

import { insertCategories } from '../../src/database/categoryRepository';
import { insertPaymentMethods } from '../../src/database/paymentMethodRepository';
import { addDaysToDate } from '../../src/domain/dates';
import { exportCsvFiles } from '../../src/services/csvExportService';
import { importCsv, listSavedRows } from '../helpers/csv';
import { createTestContext, saveTransactions, TODAY } from '../helpers/testContext';

let context;
beforeEach(async () => {
  context = await createTestContext();
});

async function exportText(filter = {}) {
  const [{ uri }] = await exportCsvFiles(context, filter);
  return Buffer.from(await context.fileStorage.readBytes(uri)).toString();
}

/** Imports every exported file into a new database, and lists that database's rows. */
async function roundTrip(sourceContext, currencyCode = 'EUR') {
  const targetContext = await createTestContext({ currencyCode });
  for (const { uri } of await exportCsvFiles(sourceContext, {})) {
    await importCsv(targetContext, await sourceContext.fileStorage.readBytes(uri));
  }
  return listSavedRows(targetContext);
}

function buildDay(date, rowCount) {
  return Array.from({ length: rowCount }, (_, index) => ({ date, amount: 1 + (index % 7) }));
}

test('writes a byte order mark, the header and the oldest row first', async () => {
  await saveTransactions(context, [
    { date: '2026-05-02', type: 'income', amount: 320_000, note: 'Pay' },
    { date: '2026-05-01', amount: 1250 },
  ]);

  expect(await exportText()).toBe(
    '\ufeffdate,type,amount,category,payment_method,note\r\n' +
      '2026-05-01,expense,12.50,Food,Card,\r\n' +
      '2026-05-02,income,3200.00,Salary,Card,Pay\r\n',
  );
});

test('names the file after its dates', async () => {
  await saveTransactions(context, [{ date: '2026-04-01' }, { date: '2026-05-02' }]);

  const [{ uri }] = await exportCsvFiles(context, {});

  expect(uri).toBe('file:///cache/exports/pennyfern-transactions-2026-04-01-to-2026-05-02.csv');
});

test('exports only the rows that match the filter', async () => {
  await saveTransactions(context, [{ note: 'Taxi' }, { note: 'Lunch' }]);

  const text = await exportText({ searchText: 'taxi' });

  expect(text.split('\r\n').slice(1)).toEqual(['2026-05-18,expense,10.00,Food,Card,Taxi', '']);
});

test('refuses to export no rows', async () => {
  await expect(exportText()).rejects.toMatchObject({ messageKey: 'csv.export.empty' });
});

test.each(['=1+1', '-5 off', '+44 20', '@home', "'quoted"])(
  'writes the note %s with a leading apostrophe',
  async (note) => {
    await saveTransactions(context, [{ note }]);

    expect(await exportText()).toContain(`,Card,'${note}\r\n`);
  },
);

test.each([
  '=1+1',
  '-5 off',
  "'quoted",
  "'=1",
  'Tea, "Earl Grey"\nand cake',
  'a\r\nb\rc',
  'a;b;c\t|',
])('the note %j round-trips unchanged', async (note) => {
  await saveTransactions(context, [{ note }]);

  expect(await roundTrip(context)).toMatchObject([{ note }]);
});

test('splits more than 10,000 rows between days', async () => {
  await saveTransactions(context, [
    ...buildDay('2026-05-01', 6000),
    ...buildDay('2026-05-02', 4000),
    ...buildDay('2026-05-03', 1),
  ]);

  expect(await exportCsvFiles(context, {})).toMatchObject([
    { startDate: '2026-05-01', endDate: '2026-05-02', rowCount: 10_000 },
    { startDate: '2026-05-03', endDate: '2026-05-03', rowCount: 1 },
  ]);
});

test('a day with more than 10,000 rows round-trips without false duplicates', async () => {
  await saveTransactions(context, buildDay(TODAY, 10_500));

  expect(await roundTrip(context)).toHaveLength(10_500);
});

describe('export then import returns any transactions unchanged', () => {
  // SQLite text cannot hold NUL.
  const character = fc.oneof(
    fc.constantFrom(...`'"=+-@,;|\t\r\n .0123456789`),
    fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }).filter((text) => text !== '\0'),
  );
  const name = fc
    .string({ unit: character, maxLength: 14 })
    .map((text) => text.trim())
    .filter((text) => text !== '');
  const transaction = fc.record({
    type: fc.constantFrom('expense', 'income'),
    amount: fc.oneof(fc.integer({ min: 1, max: 999_999 }), fc.integer({ min: 1, max: 10 ** 12 })),
    date: fc.integer({ min: -46_000, max: 365 }).map((offset) => addDaysToDate(TODAY, offset)),
    note: fc.string({ unit: character, maxLength: 100, size: 'medium' }),
  });

  async function createSourceContext(currencyCode, customName, transactions) {
    const sourceContext = await createTestContext({ currencyCode });
    const custom = { name: customName, icon: 'paw-outline', color: '#F59E0B', isBuiltIn: false };
    await insertCategories(sourceContext.database, [
      { ...custom, id: 'expense', type: 'expense' },
      { ...custom, id: 'income', type: 'income' },
    ]);
    await insertPaymentMethods(sourceContext.database, [{ ...custom, id: 'custom' }]);
    await saveTransactions(
      sourceContext,
      transactions.map((fields) => ({
        ...fields,
        categoryId: fields.type,
        paymentMethodId: 'custom',
      })),
    );
    return sourceContext;
  }

  test.each(['JPY', 'EUR', 'KWD'])('in %s', async (currencyCode) => {
    const transactions = fc.array(transaction, { minLength: 1 });
    await fc.assert(
      fc.asyncProperty(name, transactions, async (customName, fieldsList) => {
        const sourceContext = await createSourceContext(currencyCode, customName, fieldsList);

        const importedRows = await roundTrip(sourceContext, currencyCode);

        expect(importedRows).toEqual(await listSavedRows(sourceContext));
      }),
      { seed: 5, numRuns: 100 },
    );
  });
});
