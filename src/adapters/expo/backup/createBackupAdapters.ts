import type { BackupAdapters } from '../../backup/backupAdapters';

export function createBackupAdapters(): BackupAdapters {
  return {};
}
