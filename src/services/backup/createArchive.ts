import type { FileStorage } from '../../adapters/fileStorage';
import { serializeTables } from '../../database/backupRepository';
import { listReferencedReceiptNames } from '../../database/receiptRepository';
import {
  assertArchiveSize,
  assertValidEntries,
  DOCUMENT_ENTRY_NAME,
  type ArchiveEntry,
} from '../../domain/backup/archiveEntries';
import type { BackupDocument, BackupSettings } from '../../domain/backup/backupDocument';
import { BACKUP_SCHEMA_VERSION } from '../../domain/backup/documentMigrations';
import type { Timestamp } from '../../domain/dates';
import { getToday } from '../serviceContext';
import { getReceiptUri } from '../storagePaths';
import { discardEntry, getWorkUri, type ArchiveContext } from './archiveContext';

export interface CreatedArchive {
  uri: string;
  /** In bytes. */
  size: number;
  createdAt: Timestamp;
}

async function measureReceipts(fileStorage: FileStorage, names: Iterable<string>) {
  const receiptEntries: ArchiveEntry[] = [];
  const missingReceiptNames: string[] = [];
  for (const name of names) {
    const size = await fileStorage.getFileSize(getReceiptUri(fileStorage, name));
    if (size === null) missingReceiptNames.push(name);
    else receiptEntries.push({ name, size });
  }
  return { receiptEntries, missingReceiptNames };
}

function serializeDocument(header: Omit<BackupDocument, 'tables'>, tablesJson: string): string {
  const headerWithoutClosingBrace = JSON.stringify(header).slice(0, -1);
  return `${headerWithoutClosingBrace},"tables":${tablesJson}}`;
}

/** Writes a consistent snapshot of all records, with their receipts, to a zip file in the cache. */
export async function createArchive(
  { database, clock, fileStorage, zipArchiver }: ArchiveContext,
  { themeMode, accentColor }: BackupSettings,
  purpose: 'upload' | 'share',
): Promise<CreatedArchive> {
  const directoryUri = getWorkUri(fileStorage, purpose);
  const documentUri = getWorkUri(fileStorage, purpose, DOCUMENT_ENTRY_NAME);
  const uri = getWorkUri(fileStorage, purpose, `pennyfern-backup-${getToday(clock)}.zip`);
  await fileStorage.deleteEntry(directoryUri);

  const createdAt = clock.getNow().toISOString();
  const { tablesJson, receiptNames } = await database.runInTransaction(async (executor) => ({
    tablesJson: await serializeTables(executor),
    receiptNames: await listReferencedReceiptNames(executor),
  }));
  const { receiptEntries, missingReceiptNames } = await measureReceipts(fileStorage, receiptNames);
  const header = {
    schemaVersion: BACKUP_SCHEMA_VERSION,
    createdAt,
    settings: { themeMode, accentColor },
    missingReceiptNames,
  };

  try {
    await fileStorage.writeFile(documentUri, serializeDocument(header, tablesJson));
    const documentSize = (await fileStorage.getFileSize(documentUri)) ?? 0;
    assertValidEntries([{ name: DOCUMENT_ENTRY_NAME, size: documentSize }, ...receiptEntries]);

    const receiptUris = receiptEntries.map(({ name }) => getReceiptUri(fileStorage, name));
    await zipArchiver.createArchive([documentUri, ...receiptUris], uri);
    const size = (await fileStorage.getFileSize(uri)) ?? 0;
    assertArchiveSize(size);
    await discardEntry(fileStorage, documentUri);
    return { uri, size, createdAt };
  } catch (error) {
    await discardEntry(fileStorage, directoryUri);
    throw error;
  }
}
