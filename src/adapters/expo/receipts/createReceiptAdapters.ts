import type { ReceiptAdapters } from '../../receipts/receiptAdapters';

export function createReceiptAdapters(): ReceiptAdapters {
  return {};
}
