export function createFakeReceiptAdapters(_fileStorage) {
  return {};
}
