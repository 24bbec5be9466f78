import { strToU8, zipSync } from 'fflate';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createNodeFileStorage } from '../../../dev/node/nodeFileStorage';
import { nodeZipArchiver } from '../../../dev/node/nodeZipArchiver';
import {
  addLocalRecords,
  createSampleArchive,
  createSeededContext,
  editDocument,
  editEntries,
  editField,
  readLocalData,
  restoreArchiveBytes,
} from '../../helpers/backupFixtures';
import { failWrites } from '../../helpers/testContext';

const DAMAGED = { messageKey: 'backup.errors.damaged' };
const NOT_A_BACKUP = { messageKey: 'backup.errors.notABackup' };

let archive;
let context;

beforeAll(async () => {
  archive = await createSampleArchive();
});

beforeEach(async () => {
  context = await createSeededContext(addLocalRecords);
});

/** Also expects unchanged records and receipts, and no extracted file. */
async function expectRefusal(bytes, expectedError) {
  const expectedData = await readLocalData(context);

  await expect(restoreArchiveBytes(context, bytes)).rejects.toMatchObject(expectedError);

  expect(await readLocalData(context)).toEqual(expectedData);
  const { fileStorage } = context;
  expect(await fileStorage.listEntryNames(fileStorage.getUri('cache', 'exports'))).toEqual([]);
}

describe('restore leaves local data unchanged on', () => {
  test('a newer schemaVersion', () =>
    expectRefusal(
      editDocument(archive, (document) => (document.schemaVersion = 2)),
      {
        messageKey: 'backup.errors.newerVersion',
        message: 'schemaVersion 2 exceeds supported version 1',
      },
    ));

  test.each([0, 0.5, 0.99])('a zip that is truncated to %d of its length', (ratio) =>
    expectRefusal(archive.slice(0, Math.floor(archive.length * ratio)), NOT_A_BACKUP),
  );

  test('a zip without backup.json', () =>
    expectRefusal(zipSync({ 'photo.jpg': strToU8('photo') }), NOT_A_BACKUP));

  // On real files, because the in-memory archiver verifies no checksums.
  test('a changed byte in an entry', async () => {
    const directory = mkdtempSync(join(tmpdir(), 'pennyfern-restore-'));
    context.fileStorage = createNodeFileStorage(directory);
    context.zipArchiver = nodeZipArchiver;
    await addLocalRecords(context);

    await expectRefusal(
      archive.map((byte, index) => (index === 200 ? byte ^ 1 : byte)),
      { messageKey: 'backup.errors.extractionFailed' },
    ).finally(() => rmSync(directory, { recursive: true }));
  });

  test('a document that is not JSON', () =>
    expectRefusal(zipSync({ 'backup.json': strToU8('{"schemaVersion":1') }), DAMAGED));

  test.each(['null', '[]', '{"schemaVersion":0}', '{"schemaVersion":"1"}'])(
    'the document %s',
    (text) => expectRefusal(zipSync({ 'backup.json': strToU8(text) }), NOT_A_BACKUP),
  );

  test.each([
    ['transactions', 'amount', 0],
    ['transactions', 'amount', 12.5],
    ['transactions', 'amount', '1250'],
    ['transactions', 'amount', 1_000_000_000_001],
    ['transactions', 'date', '2024-02-30'],
    ['transactions', 'date', '1899-12-31'],
    ['transactions', 'note', 'x'.repeat(201)],
    ['transactions', 'note', null],
    ['transactions', 'type', 'transfer'],
    ['transactions', 'id', 'transaction-b'],
    ['transactions', 'sequence', -1],
    ['transactions', 'created_at', '2026-02-30T08:00:00.000Z'],
    ['transactions', 'receipt_paths', '["../pennyfern.db"]'],
    ['transactions', 'receipt_paths', '[ ]'],
    ['categories', 'color', 'red'],
    ['categories', 'name', 'FOOD'],
    ['categories', 'name', ' '],
    ['record_currency', 'code', 'XYZ'],
    ['budgets', 'month', '2026-13'],
    ['subscriptions', 'cycle', 'daily'],
    ['subscriptions', 'category_id', 'salary'],
    ['loans', 'paid_installment_count', 49],
    ['goals', 'icon', {}],
  ])('an invalid record: %s.%s is %j', (tableName, columnName, value) =>
    expectRefusal(editField(archive, tableName, columnName, value), DAMAGED),
  );

  test.each([
    ['transactions', 'category_id'],
    ['transactions', 'payment_method_id'],
    ['transactions', 'recurring_id'],
    ['transactions', 'subscription_id'],
    ['transactions', 'loan_id'],
    ['budget_category_limits', 'budget_id'],
    ['loan_payments', 'loan_id'],
    ['goal_contributions', 'goal_id'],
  ])('a dangling reference in %s.%s', (tableName, columnName) =>
    expectRefusal(editField(archive, tableName, columnName, 'absent'), DAMAGED),
  );

  test.each([
    ['a missing table', ({ tables }) => delete tables.goals],
    ['an unknown table', ({ tables }) => (tables.accounts = tables.goals)],
    ['an unknown column', ({ tables }) => (tables.goals.columns[0] = 'uuid')],
    ['a short row', ({ tables }) => tables.goals.rows[0].pop()],
    ['a missing currency', ({ tables }) => tables.record_currency.rows.pop()],
    ['a missing built-in category', ({ tables }) => tables.categories.rows.splice(1, 1)],
    ['a missing built-in payment method', ({ tables }) => tables.payment_methods.rows.splice(3, 1)],
    ['an invalid theme', ({ settings }) => (settings.themeMode = 'sepia')],
    ['an invalid accent', ({ settings }) => (settings.accentColor = '#12')],
    ['an invalid createdAt', (document) => (document.createdAt = 'yesterday')],
  ])('%s', (_, edit) => expectRefusal(editDocument(archive, edit), DAMAGED));

  test('total expenses above Number.MAX_SAFE_INTEGER', () => {
    const bytes = editDocument(archive, ({ tables: { transactions } }) => {
      const [, , ...values] = transactions.rows.at(-1);
      for (let sequence = 100; sequence < 9200; sequence += 1) {
        transactions.rows.push([sequence, `id-${sequence}`, ...values]);
      }
    });
    return expectRefusal(bytes, { messageKey: 'errors.totalTooLarge' });
  });

  test('a referenced receipt that is not in the archive', () =>
    expectRefusal(
      editEntries(archive, (entries) => delete entries['receipt-2.jpg']),
      DAMAGED,
    ));

  test('a receipt that no transaction refers to', () =>
    expectRefusal(
      editEntries(archive, (entries) => (entries['extra.jpg'] = strToU8('x'))),
      DAMAGED,
    ));

  test.each(['../outside.jpg', '/absolute.jpg', 'nested/receipt.jpg', 'notes.txt'])(
    'the unexpected entry name %s, without extracting',
    async (name) => {
      const extractSpy = jest.spyOn(context.zipArchiver, 'extractArchive');
      const bytes = editEntries(archive, (entries) => (entries[name] = strToU8('x')));

      await expectRefusal(bytes, DAMAGED);

      expect(extractSpy).not.toHaveBeenCalled();
    },
  );

  test('an archive over 500 MB, without listing it', async () => {
    jest.spyOn(context.fileStorage, 'getFileSize').mockResolvedValueOnce(500 * 2 ** 20 + 1);
    const listSpy = jest.spyOn(context.zipArchiver, 'listEntries');

    await expectRefusal(archive, { messageKey: 'backup.errors.archiveTooLarge' });

    expect(listSpy).not.toHaveBeenCalled();
  });

  test.each([
    ['documentTooLarge', 100 * 2 ** 20 + 1, 1],
    ['unpackedTooLarge', 1, 2 ** 30],
  ])('entry sizes that are %s, without extracting', async (key, documentSize, receiptSize) => {
    jest.spyOn(context.zipArchiver, 'listEntries').mockResolvedValue([
      { name: 'backup.json', size: documentSize },
      { name: 'receipt-1.jpg', size: receiptSize },
    ]);
    const extractSpy = jest.spyOn(context.zipArchiver, 'extractArchive');

    await expectRefusal(archive, { messageKey: `backup.errors.${key}` });

    expect(extractSpy).not.toHaveBeenCalled();
  });

  test.each(['listEntries', 'extractArchive'])('a failure of zipArchiver.%s', (method) => {
    jest.spyOn(context.zipArchiver, method).mockRejectedValueOnce(new Error('injected'));
    return expectRefusal(archive, { message: expect.stringContaining('injected') });
  });

  test('a failure to read the document', () => {
    jest.spyOn(context.fileStorage, 'readText').mockRejectedValueOnce(new Error('injected'));
    return expectRefusal(archive, { message: 'injected' });
  });

  test.each([1, 2, 3])('a failure to stage receipt number %d', (failingCallNumber) => {
    const { moveFile } = context.fileStorage;
    let callCount = 0;
    context.fileStorage.moveFile = async (...uris) => {
      callCount += 1;
      if (callCount === failingCallNumber) throw new Error('injected');
      await moveFile(...uris);
    };
    return expectRefusal(archive, { message: 'injected' });
  });

  test.each(['categories', 'transactions', 'net_worth_snapshots'])(
    'a full disk while writing %s',
    async (tableName) => {
      await failWrites(context, tableName);
      await expectRefusal(archive, { messageKey: 'errors.storageFull' });
    },
  );
});

test('no stored receipt changes before the commit, so a kill at any moment loses none', async () => {
  const { receipts: expectedReceipts } = await readLocalData(context);
  const { runInTransaction } = context.database;
  let dataBeforeCommit;
  context.database.runInTransaction = (callback) =>
    runInTransaction(async (executor) => {
      const result = await callback(executor);
      dataBeforeCommit = await readLocalData({ ...context, database: executor });
      return result;
    });

  await restoreArchiveBytes(context, archive);

  expect(dataBeforeCommit.receipts).toMatchObject(expectedReceipts);
});
