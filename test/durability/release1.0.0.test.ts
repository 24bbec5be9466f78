import { copyFileSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createNodeArchiveContext } from '../../dev/node/nodeArchiveContext';
import { openDatabase } from '../../src/database/openDatabase';
import { getReceiptUri } from '../../src/services/storagePaths';
import expectedTables from '../fixtures/1.0.0/expectedTables.json';
import { readLocalData, restoreArchiveBytes } from '../helpers/backupFixtures';
import { importCsv, listSavedRows } from '../helpers/csv';
import { createTestContext } from '../helpers/testContext';

// Users hold files like these. Every later version must pass without a change to the fixtures.
const FIXTURE_DIRECTORY = join(__dirname, '../fixtures/1.0.0');
const EXPECTED_TRANSACTIONS = [
  ['2026-05-05', 'expense', 1_000_000_000_000, 'Café', 'Cash', 'Éclair "ΨΩΜΙ" \\ 🥐'],
  ['2026-05-05', 'expense', 42222, 'Loans', 'Chèque', 'Car'],
  ['2026-04-30', 'expense', 1099, 'Subscriptions', 'Card', ''],
  ['2026-04-25', 'income', 320000, 'Salary', 'Bank transfer', 'Salary'],
];

let directory;

beforeEach(() => {
  directory = mkdtempSync(join(tmpdir(), 'pennyfern-release-'));
});

afterEach(() => rmSync(directory, { recursive: true }));

function readFixture(fileName) {
  return new Uint8Array(readFileSync(join(FIXTURE_DIRECTORY, fileName)));
}

async function listTransactionValues(context) {
  return (await listSavedRows(context)).map(Object.values);
}

describe('the 1.0.0 database', () => {
  let context;

  beforeEach(async () => {
    context = createNodeArchiveContext(directory);
    copyFileSync(join(FIXTURE_DIRECTORY, 'pennyfern.db'), context.databaseFile.getUri());
    await openDatabase(context.database);
  });

  afterEach(() => context.database.close());

  test('keeps every row of every table', async () => {
    expect((await readLocalData(context)).tables).toMatchObject(expectedTables);
  });

  test('lists its transactions', async () => {
    expect(await listTransactionValues(context)).toEqual(EXPECTED_TRANSACTIONS);
  });

  // Fails when a released migration is edited instead of followed by a new one.
  test('migrates to the schema of a new database', async () => {
    const { schema: expectedSchema } = await readLocalData(await createTestContext());

    expect((await readLocalData(context)).schema).toEqual(expectedSchema);
  });
});

describe('the 1.0.0 backup archive', () => {
  let context;
  let document;

  beforeEach(async () => {
    context = createNodeArchiveContext(directory);
    await openDatabase(context.database);
    document = await restoreArchiveBytes(context, readFixture('backup.zip'));
  });

  afterEach(() => context.database.close());

  test('restores every row of every table', async () => {
    expect((await readLocalData(context)).tables).toMatchObject(expectedTables);
  });

  test.each(['receipt-1.jpg', 'receipt-2.jpg', 'receipt-3.jpg'])('restores %s', async (name) => {
    const { fileStorage } = context;

    expect(await fileStorage.readText(getReceiptUri(fileStorage, name))).toBe(`content of ${name}`);
  });

  test('holds the theme and the accent', () => {
    expect(document.settings).toMatchObject({ themeMode: 'dark', accentColor: '#A78BFA' });
  });
});

test('the 1.0.0 CSV export imports its transactions', async () => {
  const context = await createTestContext();

  await importCsv(context, readFixture('transactions.csv'));

  expect(await listTransactionValues(context)).toEqual(EXPECTED_TRANSACTIONS);
});
