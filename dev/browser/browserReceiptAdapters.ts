import type { FileStorage } from '../../src/adapters/fileStorage';
import type { ReceiptAdapters } from '../../src/adapters/receipts/receiptAdapters';

export function createBrowserReceiptAdapters(_fileStorage: FileStorage): ReceiptAdapters {
  return {};
}
