import type { FileStorage } from '../../adapters/fileStorage';
import { replaceTables } from '../../database/backupRepository';
import type { SqlExecutor } from '../../database/database';
import { listReferencedReceiptNames } from '../../database/receiptRepository';
import { renameReceipts, type BackupTables } from '../../domain/backup/backupDocument';
import { getReceiptUri } from '../storagePaths';
import { assertTotalsSafe } from '../transactionService';
import { discardEntry, getWorkUri, type ArchiveContext } from './archiveContext';
import type { OpenedArchive } from './openArchive';

interface ReceiptPlan {
  /** Files to move into storage, under names that are not in use. */
  moves: { sourceUri: string; destinationUri: string }[];
  /** The storage names of receipts whose own name belongs to a different stored file. */
  newNames: Map<string, string>;
}

async function areFilesEqual(fileStorage: FileStorage, firstUri: string, secondUri: string) {
  const firstBytes = await fileStorage.readBytes(firstUri);
  const secondBytes = await fileStorage.readBytes(secondUri);
  if (firstBytes.length !== secondBytes.length) return false;
  for (let index = 0; index < firstBytes.length; index += 1) {
    if (firstBytes[index] !== secondBytes[index]) return false;
  }
  return true;
}

/** No stored file is overwritten, because the current records refer to it until the commit. */
async function planReceipts(
  { fileStorage, crypto }: ArchiveContext,
  receiptNames: readonly string[],
): Promise<ReceiptPlan> {
  const plan: ReceiptPlan = { moves: [], newNames: new Map() };
  for (const name of receiptNames) {
    const sourceUri = getWorkUri(fileStorage, 'restore', name);
    const storedUri = getReceiptUri(fileStorage, name);
    if ((await fileStorage.getFileSize(storedUri)) === null) {
      plan.moves.push({ sourceUri, destinationUri: storedUri });
    } else if (!(await areFilesEqual(fileStorage, sourceUri, storedUri))) {
      const newName = `${crypto.generateId()}.jpg`;
      plan.newNames.set(name, newName);
      plan.moves.push({ sourceUri, destinationUri: getReceiptUri(fileStorage, newName) });
    }
  }
  return plan;
}

/** Rejects when `tables` violates a constraint or a total. Needs an open database transaction. */
export async function replaceRecords(executor: SqlExecutor, tables: BackupTables): Promise<void> {
  await replaceTables(executor, tables);
  await assertTotalsSafe(executor);
}

/**
 * Replaces all records and receipts. The commit is the only step that changes what the user sees:
 * before it files are only added, and after it only unreferenced files are deleted.
 */
export async function restoreArchive(
  context: ArchiveContext,
  { document, receiptNames }: OpenedArchive,
): Promise<void> {
  const { database, fileStorage } = context;
  const stagedUris: string[] = [];
  let obsoleteNames: string[];
  try {
    // Staging holds the database, so that the sweep of unreferenced receipts waits for the result.
    obsoleteNames = await database.runInTransaction(async (executor) => {
      const previousNames = await listReferencedReceiptNames(executor);
      const { moves, newNames } = await planReceipts(context, receiptNames);
      for (const { sourceUri, destinationUri } of moves) {
        stagedUris.push(destinationUri);
        await fileStorage.moveFile(sourceUri, destinationUri);
      }
      await replaceRecords(executor, renameReceipts(document.tables, newNames));
      const currentNames = await listReferencedReceiptNames(executor);
      return [...previousNames].filter((name) => !currentNames.has(name));
    });
  } catch (error) {
    for (const uri of stagedUris) await discardEntry(fileStorage, uri);
    throw error;
  }
  for (const name of obsoleteNames) {
    await discardEntry(fileStorage, getReceiptUri(fileStorage, name));
  }
}
