import fc from 'fast-check';
import { unzipSync } from 'fflate';

import { loadDataSet } from '../../../dev/sampleData/seedDatabase';
import { NORMALIZED_SOURCE_COLUMNS } from '../../../src/database/backupRepository';
import { getReceiptUri } from '../../../src/services/storagePaths';
import {
  addEveryRecord,
  addLocalRecords,
  createArchiveBytes,
  createSampleArchive,
  createSeededContext,
  editField,
  listTableNames,
  readDocument,
  readLocalData,
  restoreArchiveBytes,
} from '../../helpers/backupFixtures';
import { createTestContext, saveTransactions } from '../../helpers/testContext';

async function restoreIntoNewContext(source) {
  const target = await createTestContext({ currencyCode: null });
  await restoreArchiveBytes(target, await createArchiveBytes(source));
  return target;
}

describe('createArchive', () => {
  test('covers every table and column of the schema', async () => {
    const context = await createTestContext();
    const expectedColumns = {};
    for (const tableName of await listTableNames(context.database)) {
      const columns = await context.database.selectAll(`PRAGMA table_info(${tableName})`);
      expectedColumns[tableName] = columns
        .map(({ name }) => name)
        .filter((name) => name !== `normalized_${NORMALIZED_SOURCE_COLUMNS[tableName]}`);
    }

    const { tables } = readDocument(await createArchiveBytes(context));

    const columns = Object.entries(tables).map(([name, table]) => [name, table.columns]);
    expect(Object.fromEntries(columns)).toEqual(expectedColumns);
  });

  test('writes backup.json and the receipts as the only entries', async () => {
    expect(Object.keys(unzipSync(await createSampleArchive())).sort()).toEqual([
      'backup.json',
      'receipt-1.jpg',
      'receipt-2.jpg',
      'receipt-3.jpg',
    ]);
  });

  test('writes schemaVersion, createdAt, theme and accent', async () => {
    expect(readDocument(await createSampleArchive())).toMatchObject({
      schemaVersion: 1,
      createdAt: new Date('2026-05-18T09:30').toISOString(),
      settings: { themeMode: 'dark', accentColor: '#A78BFA' },
      missingReceiptNames: [],
    });
  });

  test('excludes a transaction that is saved while the snapshot is read', async () => {
    const context = await createSeededContext(addEveryRecord);
    const { runInTransaction } = context.database;
    jest.spyOn(context.database, 'runInTransaction').mockImplementationOnce((callback) => {
      const snapshot = runInTransaction(callback);
      void saveTransactions(context, [{ receiptPaths: ['late.jpg'] }]);
      return snapshot;
    });

    const document = readDocument(await createArchiveBytes(context));

    expect(document.tables.transactions.rows).toHaveLength(4);
    expect(document.missingReceiptNames).toEqual([]);
  });

  test.each([
    ['.zip', 500 * 2 ** 20 + 1, 'archiveTooLarge'],
    ['.json', 100 * 2 ** 20 + 1, 'documentTooLarge'],
    ['.jpg', 400 * 2 ** 20, 'unpackedTooLarge'],
  ])('refuses %s files of %d bytes with %s', async (extension, size, expectedKey) => {
    const context = await createSeededContext(addEveryRecord);
    context.fileStorage.getFileSize = async (uri) => (uri.endsWith(extension) ? size : 1);

    await expect(createArchiveBytes(context)).rejects.toMatchObject({
      messageKey: `backup.errors.${expectedKey}`,
    });
  });
});

describe('restoreArchive', () => {
  test('the fixture has a value in every column of every table', async () => {
    const { tables } = readDocument(await createSampleArchive());

    const emptyColumns = Object.entries(tables).flatMap(([tableName, { columns, rows }]) =>
      columns
        .filter((_, index) => rows.every((row) => row[index] === null))
        .map((columnName) => `${tableName}.${columnName}`),
    );
    expect(emptyColumns).toEqual([]);
  });

  test('reproduces every field, the row order and every receipt byte', async () => {
    const source = await createSeededContext(addEveryRecord);

    const target = await restoreIntoNewContext(source);

    expect(await readLocalData(target)).toEqual(await readLocalData(source));
  });

  test('accepts the sample data, which the services wrote', async () => {
    const source = await createSeededContext((context) =>
      loadDataSet(context, { dataSet: 'sample', currencyCode: 'KWD' }),
    );

    const target = await restoreIntoNewContext(source);

    expect(await readLocalData(target)).toEqual(await readLocalData(source));
  });

  test('reproduces arbitrary notes and amounts', async () => {
    const transaction = fc.record({
      note: fc.string({ unit: 'binary', maxLength: 100 }),
      amount: fc.integer({ min: 1, max: 1_000_000_000_000 }),
    });
    await fc.assert(
      fc.asyncProperty(fc.array(transaction), async (inputs) => {
        const source = await createSeededContext((context) => saveTransactions(context, inputs));
        const target = await restoreIntoNewContext(source);
        expect(await readLocalData(target)).toEqual(await readLocalData(source));
      }),
      { seed: 6, numRuns: 25 },
    );
  });

  test('leaves the data unchanged when restoring its own backup', async () => {
    const context = await createSeededContext(addEveryRecord);
    const expectedData = await readLocalData(context);

    await restoreArchiveBytes(context, await createArchiveBytes(context));

    expect(await readLocalData(context)).toEqual(expectedData);
  });

  test('replaces the previous records and deletes their receipts', async () => {
    const context = await createSeededContext(addLocalRecords);
    const empty = await createTestContext({ currencyCode: 'JPY' });

    await restoreArchiveBytes(context, await createArchiveBytes(empty));

    expect(await readLocalData(context)).toEqual(await readLocalData(empty));
  });

  test('renames a receipt whose name belongs to a different stored file', async () => {
    const source = await createSeededContext(addEveryRecord);
    const target = await createSeededContext(addLocalRecords);

    await restoreArchiveBytes(target, await createArchiveBytes(source));

    const { tables, receipts } = await readLocalData(target);
    const [, newName] = JSON.parse(tables.transactions.at(-1).receipt_paths);
    expect(receipts[newName]).toBe((await readLocalData(source)).receipts['receipt-1.jpg']);
  });

  test('accepts a backup that was made after a receipt file was lost', async () => {
    const source = await createSeededContext(addEveryRecord);
    await source.fileStorage.deleteEntry(getReceiptUri(source.fileStorage, 'receipt-3.jpg'));

    const target = await restoreIntoNewContext(source);

    expect(await readLocalData(target)).toEqual(await readLocalData(source));
  });

  test('accepts a transaction that is dated more than a year ahead', async () => {
    const context = await createTestContext();
    const bytes = editField(await createSampleArchive(), 'transactions', 'date', '2031-01-01');

    await restoreArchiveBytes(context, bytes);

    expect((await readLocalData(context)).tables.transactions.at(-1).date).toBe('2031-01-01');
  });

  test('orders a later transaction after the restored ones', async () => {
    const target = await restoreIntoNewContext(await createSeededContext(addEveryRecord));

    await saveTransactions(target, [{}]);

    expect((await readLocalData(target)).tables.transactions.at(-1).sequence).toBe(13);
  });
});
