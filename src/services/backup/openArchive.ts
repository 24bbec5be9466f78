import { AppError } from '../../domain/appError';
import {
  assertArchiveSize,
  assertDocumentSize,
  assertValidEntries,
  DOCUMENT_ENTRY_NAME,
} from '../../domain/backup/archiveEntries';
import type { BackupDocument } from '../../domain/backup/backupDocument';
import { parseDocument } from '../../domain/backup/parseDocument';
import { discardEntry, getWorkUri, type ArchiveContext } from './archiveContext';

type FileContext = Pick<ArchiveContext, 'fileStorage' | 'zipArchiver'>;

/** An extracted archive whose document has been validated. Release it with `closeArchive`. */
export interface OpenedArchive {
  document: BackupDocument;
  receiptNames: string[];
}

export function closeArchive({ fileStorage }: FileContext): Promise<void> {
  return discardEntry(fileStorage, getWorkUri(fileStorage, 'restore'));
}

async function extractDocument({ fileStorage, zipArchiver }: FileContext, archiveUri: string) {
  const directoryUri = getWorkUri(fileStorage, 'restore');
  await fileStorage.deleteEntry(directoryUri);
  await zipArchiver.extractArchive(archiveUri, directoryUri).catch((error: unknown) => {
    throw new AppError('backup.errors.extractionFailed', `extraction failed: ${error}`);
  });

  // The sizes in the central directory are only claims, so the real size is checked before reading.
  const documentUri = getWorkUri(fileStorage, 'restore', DOCUMENT_ENTRY_NAME);
  assertDocumentSize((await fileStorage.getFileSize(documentUri)) ?? 0);
  return fileStorage.readText(documentUri);
}

/** Checks the size and the entries, extracts into the cache, and validates the document. */
export async function openArchive(
  context: FileContext,
  archiveUri: string,
): Promise<OpenedArchive> {
  assertArchiveSize((await context.fileStorage.getFileSize(archiveUri)) ?? 0);
  const entries = await context.zipArchiver.listEntries(archiveUri).catch((error: unknown) => {
    throw new AppError('backup.errors.notABackup', `central directory is unreadable: ${error}`);
  });
  assertValidEntries(entries);

  const entryNames = entries.map(({ name }) => name);
  const receiptNames = entryNames.filter((name) => name !== DOCUMENT_ENTRY_NAME);
  try {
    const document = parseDocument(await extractDocument(context, archiveUri), receiptNames);
    return { document, receiptNames };
  } catch (error) {
    await closeArchive(context);
    throw error;
  }
}
