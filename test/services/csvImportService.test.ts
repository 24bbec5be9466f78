import fc from 'fast-check';

import { AppError } from '../../src/domain/appError';
import { readPickedCsvFile, undoCsvImport } from '../../src/services/csvImportService';
import { loadLedgerMetadata } from '../../src/services/ledgerService';
import {
  buildNativeCsv,
  importCsv,
  listSavedRows,
  NATIVE_HEADER,
  previewCsv,
} from '../helpers/csv';
import { createTestContext, failWrites, saveTransactions } from '../helpers/testContext';

const BUS_FARE = '2025-09-04,expense,2.80,Transport,Card,Bus';
const NEW_NAMES_CSV = buildNativeCsv('2025-09-04,expense,40,Pets,Voucher,Vet');

let context;
beforeEach(async () => {
  context = await createTestContext();
});

async function listCustomNames() {
  const { categories, paymentMethods } = await loadLedgerMetadata(context.database);
  return [...categories, ...paymentMethods]
    .filter(({ isBuiltIn }) => !isBuiltIn)
    .map(({ name }) => name);
}

async function listSavedCategories() {
  return (await listSavedRows(context)).map(({ category }) => category);
}

describe('categories and payment methods', () => {
  test('creates unknown ones', async () => {
    await importCsv(context, NEW_NAMES_CSV);

    expect(await listCustomNames()).toEqual(['Pets', 'Voucher']);
  });

  test('matches names regardless of case and accents', async () => {
    const lines = ['FOOD,cash', 'Café,CARD', 'cafe,Card'].map(
      (names) => `2025-09-04,expense,5,${names},`,
    );

    await importCsv(context, buildNativeCsv(...lines));

    expect(await listCustomNames()).toEqual(['Café']);
  });

  test('creates an income category beside an expense category of the same name', async () => {
    await importCsv(context, buildNativeCsv('2025-09-04,income,5,Food,Card,'));

    expect(await listCustomNames()).toEqual(['Food']);
  });

  test('gives a blank category Other', async () => {
    await importCsv(context, buildNativeCsv('2025-09-04,income,5,,Card,'));

    expect(await listSavedCategories()).toEqual(['Other']);
  });

  test('gives a blank category that of the latest saved transaction with the same note', async () => {
    await saveTransactions(context, [
      { date: '2025-08-02', categoryId: 'groceries', note: 'Café Roma' },
      { date: '2025-08-01', categoryId: 'fun', note: 'Café Roma' },
    ]);

    const { rows } = await previewCsv(buildNativeCsv('2025-09-04,expense,5,,,CAFE ROMA'), {
      context,
    });

    expect(rows[0].category.name).toBe('Groceries');
  });

  test('gives a blank category that of an earlier row with the same note', async () => {
    await importCsv(context, buildNativeCsv(BUS_FARE, '2025-09-05,expense,3,,Card,Bus'));

    expect(await listSavedCategories()).toEqual(['Transport', 'Transport']);
  });

  test('gives rows without a payment method the chosen one', async () => {
    await importCsv(context, buildNativeCsv(BUS_FARE, '2025-09-05,expense,3,,,'), 'wallet');

    expect(await listSavedRows(context)).toMatchObject([
      { paymentMethod: 'Wallet' },
      { paymentMethod: 'Card' },
    ]);
  });
});

describe('duplicates', () => {
  test('imports both of two identical 2.80 bus fares', async () => {
    await importCsv(context, buildNativeCsv(BUS_FARE, BUS_FARE));

    expect(await listSavedRows(context)).toHaveLength(2);
  });

  test('flags as many occurrences as are already saved', async () => {
    await importCsv(context, buildNativeCsv(BUS_FARE, BUS_FARE));

    const { rows } = await previewCsv(buildNativeCsv(BUS_FARE, BUS_FARE, BUS_FARE), { context });

    expect(rows.map(({ isDuplicate }) => isDuplicate)).toEqual([true, true, false]);
  });

  test.each([
    ['2025-09-04,expense,2.80,Food,Cash,BÚS', true],
    ['2025-09-05,expense,2.80,Transport,Card,Bus', false],
    ['2025-09-04,income,2.80,Transport,Card,Bus', false],
    ['2025-09-04,expense,2.81,Transport,Card,Bus', false],
    ['2025-09-04,expense,2.80,Transport,Card,Tram', false],
  ])('isDuplicate of %s is %s', async (line, isDuplicate) => {
    await importCsv(context, buildNativeCsv(BUS_FARE));

    const { rows } = await previewCsv(buildNativeCsv(line), { context });

    expect(rows).toMatchObject([{ isDuplicate }]);
  });
});

test('a failed import leaves no new category or payment method', async () => {
  await failWrites(context, 'transactions');

  await expect(importCsv(context, NEW_NAMES_CSV)).rejects.toThrow('disk is full');

  expect(await listCustomNames()).toEqual([]);
});

test('an import that overflows the total in a later batch stores nothing', async () => {
  const lines = Array(9008).fill('2025-09-04,income,10000000000.00,Salary,Card,');

  await expect(importCsv(context, buildNativeCsv(...lines))).rejects.toMatchObject({
    messageKey: 'errors.totalTooLarge',
  });

  expect(await listSavedRows(context)).toEqual([]);
});

describe('undoCsvImport', () => {
  test('removes only the imported transactions', async () => {
    await saveTransactions(context, [{ note: 'Typed' }]);

    await undoCsvImport(context, await importCsv(context, NEW_NAMES_CSV));

    expect(await listSavedRows(context)).toMatchObject([{ note: 'Typed' }]);
  });

  test('removes the created category and payment method', async () => {
    await undoCsvImport(context, await importCsv(context, NEW_NAMES_CSV));

    expect(await listCustomNames()).toEqual([]);
  });

  test('keeps a created category that another transaction uses', async () => {
    const importedIds = await importCsv(context, NEW_NAMES_CSV);
    await saveTransactions(context, [{ categoryId: importedIds.categoryIds[0] }]);

    await undoCsvImport(context, importedIds);

    expect(await listCustomNames()).toEqual(['Pets']);
  });
});

test.each([
  ['readable', NEW_NAMES_CSV],
  ['refused', ''],
])('readPickedCsvFile deletes the copy of a %s file', async (_, content) => {
  await context.documentPicker.setNextDocument('picked.csv', content);
  const pickedDocument = await context.documentPicker.pickDocument();

  await Promise.allSettled([readPickedCsvFile(context, pickedDocument)]);

  expect(await context.fileStorage.getFileSize(pickedDocument.uri)).toBeNull();
});

test('arbitrary bytes never crash the importer or store a row', async () => {
  const fragment = fc.oneof(
    fc.constantFrom(
      ',',
      ';',
      '\t',
      '"',
      '\n',
      '\r',
      '-',
      '.',
      '(',
      'expense',
      '12',
      '2025',
      'sep=',
    ),
    fc.string({ unit: 'binary', maxLength: 4 }),
  );
  const text = fc.array(fragment, { maxLength: 80, size: 'max' }).map((parts) => parts.join(''));
  const content = fc.oneof(
    fc.uint8Array({ maxLength: 400, size: 'max' }),
    text,
    text.map((body) => `${NATIVE_HEADER}\n${body}`),
  );

  await fc.assert(
    fc.asyncProperty(content, async (bytesOrText) => {
      const mapping = ['date', 'type', 'amount', 'category', 'paymentMethod', 'note'];
      const outcome = await previewCsv(bytesOrText, { context, mapping }).catch((error) => error);

      if (!(outcome instanceof AppError)) expect(outcome.rows).toEqual([]);
    }),
    { seed: 5, numRuns: 500 },
  );
  expect(await listSavedRows(context)).toEqual([]);
});
