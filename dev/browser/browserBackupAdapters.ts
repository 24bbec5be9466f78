import type { FileStorage } from '../../src/adapters/fileStorage';
import type { BackupAdapters } from '../../src/adapters/backup/backupAdapters';

export function createBrowserBackupAdapters(_fileStorage: FileStorage): BackupAdapters {
  return {};
}
