import Constants from 'expo-constants';

import type { BackupAdapters } from '../../src/adapters/backup/backupAdapters';
import { createDevDriveBackup } from './testLogin';

/** The development server and the test login, unless the environment configures real ones. */
export function createDevBackupAdapters(deviceAdapters: BackupAdapters): Partial<BackupAdapters> {
  const hostname = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '') ?? 'localhost';
  return { driveBackup: deviceAdapters.driveBackup ?? createDevDriveBackup(hostname) };
}
