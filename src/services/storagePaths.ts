import type { FileStorage } from '../adapters/fileStorage';

export function getReceiptDirectoryUri(fileStorage: FileStorage): string {
  return fileStorage.getUri('documents', 'receipts');
}

export function getReceiptUri(fileStorage: FileStorage, fileName: string): string {
  return fileStorage.getUri('documents', `receipts/${fileName}`);
}

/** Exports live in the cache, which "Delete all data" empties. */
export function getExportUri(fileStorage: FileStorage, fileName: string): string {
  return fileStorage.getUri('cache', `exports/${fileName}`);
}
