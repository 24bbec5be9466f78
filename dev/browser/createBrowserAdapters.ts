import type { Adapters } from '../../src/adapters/adapters';
import { systemClock, type Clock } from '../../src/adapters/clock';
import type { DeviceInfo } from '../../src/adapters/deviceInfo';
import { expoCrypto } from '../../src/adapters/expo/expoCrypto';
import { readDeviceInfo } from '../../src/adapters/expo/expoDeviceInfo';
import { CURRENCIES } from '../../src/domain/currencies';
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

/** A browser reports no currency. Most codes begin with their region's; the euro is the exception. */
function readBrowserDeviceInfo(): DeviceInfo {
  const deviceInfo = readDeviceInfo();
  const regionCurrency = CURRENCIES.find(({ code }) => code.slice(0, 2) === deviceInfo.regionCode);
  return { ...deviceInfo, currencyCode: regionCurrency?.code ?? 'EUR' };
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
    deviceInfo: readBrowserDeviceInfo(),
    fileStorage,
    notificationScheduler: browserNotificationScheduler,
    preferenceStorage: await createPreferenceStorage(),
    secureStorage: createBrowserKeyValueStorage('secure'),
  };
}
