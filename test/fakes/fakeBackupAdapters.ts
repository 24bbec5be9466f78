export function createFakeBackupAdapters(_fileStorage) {
  return {};
}
