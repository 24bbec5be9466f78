import Storage from 'expo-sqlite/kv-store';

import type { Adapters } from '../adapters';
import { systemClock } from '../clock';
import { createBackupAdapters } from './backup/createBackupAdapters';
import { expoCrypto } from './expoCrypto';
import { expoDatabaseFile } from './expoDatabaseFile';
import { readDeviceInfo } from './expoDeviceInfo';
import { expoDocumentPicker, expoFileSharer, expoPdfRenderer } from './expoFileExchange';
import { expoFileStorage } from './expoFileStorage';
import { createExpoNotificationScheduler } from './expoNotificationScheduler';
import { expoSecureStorage } from './expoSecureStorage';
import { nativeAppLifecycle } from './nativeAppLifecycle';
import { NativeDatePicker } from './NativeDatePicker';
import { createReceiptAdapters } from './receipts/createReceiptAdapters';
import { createSecurityAdapters } from './security/createSecurityAdapters';

export function createDeviceAdapters(): Adapters {
  return {
    ...createSecurityAdapters(),
    ...createReceiptAdapters(),
    ...createBackupAdapters(),
    appLifecycle: nativeAppLifecycle,
    clock: systemClock,
    crypto: expoCrypto,
    databaseFile: expoDatabaseFile,
    DatePicker: NativeDatePicker,
    deviceInfo: readDeviceInfo(),
    documentPicker: expoDocumentPicker,
    fileSharer: expoFileSharer,
    fileStorage: expoFileStorage,
    notificationScheduler: createExpoNotificationScheduler(),
    pdfRenderer: expoPdfRenderer,
    preferenceStorage: Storage,
    secureStorage: expoSecureStorage,
  };
}
