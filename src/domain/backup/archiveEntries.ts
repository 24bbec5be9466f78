import { AppError } from '../appError';

export const ARCHIVE_MIME_TYPE = 'application/zip';
export const DOCUMENT_ENTRY_NAME = 'backup.json';

const MEBIBYTE = 1024 * 1024;
const MAX_ARCHIVE_BYTES = 500 * MEBIBYTE;
const MAX_UNPACKED_BYTES = 1024 * MEBIBYTE;
const MAX_DOCUMENT_BYTES = 100 * MEBIBYTE;

// Excludes path separators and dot segments, so that a name cannot leave its directory.
const RECEIPT_NAME_PATTERN = /^[\w-]{1,100}\.jpg$/;

export interface ArchiveEntry {
  name: string;
  /** Uncompressed, in bytes. */
  size: number;
}

export function isReceiptName(value: unknown): value is string {
  return typeof value === 'string' && RECEIPT_NAME_PATTERN.test(value);
}

export function createDamagedArchiveError(message: string): AppError {
  return new AppError('backup.errors.damaged', message);
}

export function assertArchiveSize(size: number): void {
  if (size > MAX_ARCHIVE_BYTES) {
    throw new AppError(
      'backup.errors.archiveTooLarge',
      `archive size ${size} exceeds ${MAX_ARCHIVE_BYTES}`,
    );
  }
}

export function assertDocumentSize(size: number): void {
  if (size > MAX_DOCUMENT_BYTES) {
    throw new AppError(
      'backup.errors.documentTooLarge',
      `${DOCUMENT_ENTRY_NAME} size ${size} exceeds ${MAX_DOCUMENT_BYTES}`,
    );
  }
}

/** Checks names and sizes, both before an archive is written and before one is extracted. */
export function assertValidEntries(entries: readonly ArchiveEntry[]): void {
  const documentEntry = entries.find(({ name }) => name === DOCUMENT_ENTRY_NAME);
  if (!documentEntry) {
    throw new AppError('backup.errors.notABackup', `entry ${DOCUMENT_ENTRY_NAME} is missing`);
  }
  if (entries.some((entry) => entry !== documentEntry && !isReceiptName(entry.name))) {
    throw createDamagedArchiveError('an entry is neither the document nor a receipt');
  }
  if (new Set(entries.map(({ name }) => name)).size < entries.length) {
    throw createDamagedArchiveError('entry names are not unique');
  }

  assertDocumentSize(documentEntry.size);
  const unpackedSize = entries.reduce((total, { size }) => total + size, 0);
  if (unpackedSize > MAX_UNPACKED_BYTES) {
    throw new AppError(
      'backup.errors.unpackedTooLarge',
      `unpacked size ${unpackedSize} exceeds ${MAX_UNPACKED_BYTES}`,
    );
  }
}
