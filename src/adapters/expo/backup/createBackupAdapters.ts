import { Platform } from 'react-native';

import type { BackupAdapters, DriveBackupConfig } from '../../backup/backupAdapters';
import { openExpoSqlConnection } from '../expoSqlConnection';
import { expoFileTransferClient } from './expoFileTransferClient';
import { createExpoGoogleAuthenticator } from './expoGoogleAuthenticator';
import { createNativeNetworkMonitor } from './nativeNetworkMonitor';
import { nativeZipArchiver } from './nativeZipArchiver';

function readDriveBackupConfig(): DriveBackupConfig | null {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  const clientId = Platform.select({
    ios: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
    android: process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID,
  });
  if (!apiUrl || !clientId) return null;
  return { apiUrl, googleAuthenticator: createExpoGoogleAuthenticator(clientId) };
}

export function createBackupAdapters(): BackupAdapters {
  return {
    driveBackup: readDriveBackupConfig(),
    fileTransferClient: expoFileTransferClient,
    networkMonitor: createNativeNetworkMonitor(),
    openMemoryDatabase: () => openExpoSqlConnection(':memory:'),
    zipArchiver: nativeZipArchiver,
  };
}
