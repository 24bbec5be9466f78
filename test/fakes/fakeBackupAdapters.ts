import { createAxiosFileTransferClient } from '../../dev/backup/axiosFileTransferClient';
import { createFflateZipArchiver } from '../../dev/backup/fflateZipArchiver';
import { openNodeSqlConnection } from '../../dev/node/nodeSqlConnection';

function createFakeNetworkMonitor() {
  const listeners = new Set();
  let isOnline = true;
  return {
    subscribeToConnectivity(listener) {
      listeners.add(listener);
      listener(isOnline);
      return () => listeners.delete(listener);
    },
    setOnline(newIsOnline) {
      isOnline = newIsOnline;
      listeners.forEach((listener) => listener(isOnline));
    },
  };
}

export function createFakeBackupAdapters(fileStorage) {
  return {
    driveBackup: {
      // Nothing can listen on port 0. Tests that sign in connect a fake backend first.
      apiUrl: 'http://127.0.0.1:0',
      googleAuthenticator: {
        requestTokens: jest.fn(async () => ({
          idToken: 'id-token',
          refreshToken: 'refresh-token',
        })),
      },
    },
    fileTransferClient: createAxiosFileTransferClient(fileStorage),
    networkMonitor: createFakeNetworkMonitor(),
    openMemoryDatabase: async () => openNodeSqlConnection(':memory:'),
    zipArchiver: createFflateZipArchiver(fileStorage),
  };
}
