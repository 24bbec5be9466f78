import {
  deleteUnusedReceipts,
  importReceipt,
  listUnreferencedReceipts,
  retainReceiptFiles,
} from '../../src/services/receiptService';
import { getReceiptDirectoryUri, getReceiptUri } from '../../src/services/storagePaths';
import { deleteTransactions } from '../../src/services/transactionService';
import { UNREADABLE_IMAGE } from '../fakes/fakeReceiptAdapters';
import { createTestContext, saveTransactions } from '../helpers/testContext';

const SOURCE_URI = 'file:///cache/picked.heic';

let context;
let fileStorage;

beforeEach(async () => {
  context = await createTestContext();
  fileStorage = context.fileStorage;
});

function listCacheEntries() {
  return fileStorage.listEntryNames(fileStorage.getUri('cache', ''));
}

describe('importReceipt', () => {
  test('stores a JPEG of at most 1600 px under a relative name', async () => {
    await fileStorage.writeFile(SOURCE_URI, 'photo');

    const fileName = await importReceipt(context, SOURCE_URI);

    expect(fileName).toMatch(/^[0-9a-f-]{36}\.jpg$/);
    expect(await fileStorage.readText(getReceiptUri(fileStorage, fileName))).toBe(
      'jpeg(1600) of photo',
    );
  });

  test('leaves nothing in the cache', async () => {
    await fileStorage.writeFile(SOURCE_URI, 'photo');

    await importReceipt(context, SOURCE_URI);

    expect(await listCacheEntries()).toEqual([]);
  });

  test('deletes the source of a failed import', async () => {
    await fileStorage.writeFile(SOURCE_URI, UNREADABLE_IMAGE);

    await expect(importReceipt(context, SOURCE_URI)).rejects.toThrow('cannot be decoded');

    expect(await listCacheEntries()).toEqual([]);
  });
});

describe('cleanup', () => {
  const FILE_NAMES = ['a.jpg', 'b.jpg'];

  beforeEach(async () => {
    for (const name of FILE_NAMES)
      await fileStorage.writeFile(getReceiptUri(fileStorage, name), '');
  });

  async function deleteAndListRemaining() {
    await deleteUnusedReceipts(context, FILE_NAMES);
    return fileStorage.listEntryNames(getReceiptDirectoryUri(fileStorage));
  }

  test('listUnreferencedReceipts leaves out the files of transactions', async () => {
    await saveTransactions(context, [{ receiptPaths: ['a.jpg'] }]);

    expect(await listUnreferencedReceipts(context)).toEqual(['b.jpg']);
  });

  test('a file stays while a duplicate refers to it', async () => {
    const overrides = { receiptPaths: ['a.jpg'] };
    const [original] = await saveTransactions(context, [overrides, overrides]);
    await deleteTransactions(context, [original.id]);

    expect(await deleteAndListRemaining()).toEqual(['a.jpg']);
  });

  test('a retained file stays', async () => {
    const releaseFiles = retainReceiptFiles(['b.jpg']);

    const remainingNames = await deleteAndListRemaining();
    releaseFiles();

    expect(remainingNames).toEqual(['b.jpg']);
  });

  test('a released file is deleted', async () => {
    const releaseFiles = retainReceiptFiles(['b.jpg']);
    releaseFiles();

    expect(await deleteAndListRemaining()).toEqual([]);
  });
});
