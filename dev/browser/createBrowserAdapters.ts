import type { Adapters } from '../../src/adapters/adapters';
import { systemClock, type Clock } from '../../src/adapters/clock';
import { expoCrypto } from '../../src/adapters/expo/expoCrypto';
import { readDeviceInfo } from '../../src/adapters/expo/expoDeviceInfo';
import { browserAppLifecycle } from './browserAppLifecycle';
import { createBrowserBackupAdapters } from './browserBackupAdapters';
import { createBrowserDatabaseFile } from './browserDatabaseFile';
import { BrowserDatePicker } from './BrowserDatePicker';
import { createBrowserFileExchange } from './browserFileExchange';
import { createBrowserFileStorage } from './browserFileStorage';
import { createBrowserKeyValueStorage, createPreferenceStorage } from './browserKeyValueStorage';
import { browserNotificationScheduler } from './browserNotificationScheduler';
import { createBrowserReceiptAdapters } from './browserReceiptAdapters';
import { createBrowserSecurityAdapters } from './browserSecurityAdapters';
import { previewOptions } from './previewOptions';

function createClock(): Clock {
  if (previewOptions.now === null) return systemClock;
  const offsetMs = new Date(previewOptions.now).getTime() - Date.now();
  return { getNow: () => new Date(Date.now() + offsetMs) };
}

export async function createBrowserAdapters(): Promise<Adapters> {
  const fileStorage = await createBrowserFileStorage();
  return {
    ...createBrowserFileExchange(fileStorage),
    ...createBrowserReceiptAdapters(fileStorage),
    ...createBrowserBackupAdapters(fileStorage),
    ...createBrowserSecurityAdapters(),
    appLifecycle: browserAppLifecycle,
    clock: createClock(),
    crypto: expoCrypto,
    databaseFile: createBrowserDatabaseFile(fileStorage),
    DatePicker: BrowserDatePicker,
    deviceInfo: readDeviceInfo(),
    fileStorage,
    notificationScheduler: browserNotificationScheduler,
    preferenceStorage: await createPreferenceStorage(),
    secureStorage: createBrowserKeyValueStorage('secure'),
  };
}
