import type { BackupAdapters } from '../../src/adapters/backup/backupAdapters';
import type { NetworkMonitor } from '../../src/adapters/backup/networkMonitor';
import { openExpoSqlConnection } from '../../src/adapters/expo/expoSqlConnection';
import type { FileStorage } from '../../src/adapters/fileStorage';
import { createAxiosFileTransferClient } from '../backup/axiosFileTransferClient';
import { createFflateZipArchiver } from '../backup/fflateZipArchiver';
import { createDevDriveBackup } from '../backup/testLogin';
import { previewOptions } from './previewOptions';

const browserNetworkMonitor: NetworkMonitor = {
  subscribeToConnectivity(listener) {
    const controller = new AbortController();
    // The development server is reachable without a network, so only changes are taken as given.
    listener(!previewOptions.isSimulated('offline'));
    window.addEventListener('online', () => listener(true), { signal: controller.signal });
    window.addEventListener('offline', () => listener(false), { signal: controller.signal });
    return () => controller.abort();
  },
};

/** URL parameters: `apiPort`, `googlePort`, and `simulate` with 'offline' or 'drive-not-set-up'. */
export function createBrowserBackupAdapters(fileStorage: FileStorage): BackupAdapters {
  const parameters = new URLSearchParams(window.location.search);
  const driveBackup = createDevDriveBackup(
    window.location.hostname,
    parameters.get('apiPort') ?? undefined,
    parameters.get('googlePort') ?? undefined,
  );
  return {
    driveBackup: previewOptions.isSimulated('drive-not-set-up') ? null : driveBackup,
    fileTransferClient: createAxiosFileTransferClient(fileStorage),
    networkMonitor: browserNetworkMonitor,
    openMemoryDatabase: () => openExpoSqlConnection(':memory:'),
    zipArchiver: createFflateZipArchiver(fileStorage),
  };
}
