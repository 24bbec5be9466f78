import type { BackupAdapters } from '../../src/adapters/backup/backupAdapters';

/** The development server's address and the test login, for a phone. */
export function createDevBackupAdapters(_deviceAdapters: BackupAdapters): Partial<BackupAdapters> {
  return {};
}
