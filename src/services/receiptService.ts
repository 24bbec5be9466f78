import type { FileStorage } from '../adapters/fileStorage';
import { listReferencedReceiptNames } from '../database/receiptRepository';
import { AppError } from '../domain/appError';
import type { ServiceContext } from './serviceContext';
import { getReceiptDirectoryUri, getReceiptUri } from './storagePaths';

const MAX_RECEIPT_SIDE_LENGTH = 1600;

type ImportContext = Pick<ServiceContext, 'crypto' | 'fileStorage' | 'imageEncoder'>;
type CleanupContext = Pick<ServiceContext, 'database' | 'fileStorage'>;

const retainedNameSets = new Set<ReadonlySet<string>>();

/** Protects files that no row refers to yet from deletion, until the returned function is called. */
export function retainReceiptFiles(fileNames: Iterable<string>): () => void {
  const nameSet = new Set(fileNames);
  retainedNameSets.add(nameSet);
  return () => void retainedNameSets.delete(nameSet);
}

function isRetained(fileName: string): boolean {
  return [...retainedNameSets].some((nameSet) => nameSet.has(fileName));
}

/** Deletes the picker's or camera's copy. A failure only leaves a file in the cache. */
export async function deleteTemporaryImage(fileStorage: FileStorage, uri: string): Promise<void> {
  // A content: URI would be the user's own photo.
  if (uri.startsWith('file:')) await fileStorage.deleteEntry(uri).catch(() => undefined);
}

/** Stores the temporary image at `sourceUri` as a receipt, deletes it, and returns the file name. */
export async function importReceipt(
  { crypto, fileStorage, imageEncoder }: ImportContext,
  sourceUri: string,
): Promise<string> {
  const fileName = `${crypto.generateId()}.jpg`;
  try {
    const jpegUri = await imageEncoder.encodeJpeg(sourceUri, MAX_RECEIPT_SIDE_LENGTH);
    await fileStorage.moveFile(jpegUri, getReceiptUri(fileStorage, fileName));
    return fileName;
  } catch (error) {
    throw new AppError(
      'transactionForm.receipts.failed',
      `import of ${sourceUri} failed: ${error}`,
    );
  } finally {
    await deleteTemporaryImage(fileStorage, sourceUri);
  }
}

export async function listUnreferencedReceipts({
  database,
  fileStorage,
}: CleanupContext): Promise<string[]> {
  const fileNames = await fileStorage.listEntryNames(getReceiptDirectoryUri(fileStorage));
  if (fileNames.length === 0) return [];
  const referencedNames = await listReferencedReceiptNames(database);
  return fileNames.filter((fileName) => !referencedNames.has(fileName));
}

/** Deletes those of `fileNames` that are neither referenced nor retained. */
export async function deleteUnusedReceipts(
  { database, fileStorage }: CleanupContext,
  fileNames: readonly string[],
): Promise<void> {
  if (fileNames.length === 0) return;
  // The database transaction keeps a save or a restore from running between check and deletion.
  await database.runInTransaction(async (executor) => {
    const referencedNames = await listReferencedReceiptNames(executor);
    for (const fileName of fileNames) {
      if (referencedNames.has(fileName) || isRetained(fileName)) continue;
      await fileStorage.deleteEntry(getReceiptUri(fileStorage, fileName));
    }
  });
}
