import type { AppLifecycle } from './appLifecycle';
import type { BackupAdapters } from './backup/backupAdapters';
import type { Clock } from './clock';
import type { Crypto } from './crypto';
import type { DatabaseFile } from './databaseFile';
import type { DatePickerComponent } from './datePicker';
import type { DeviceInfo } from './deviceInfo';
import type { DocumentPicker, FileSharer, PdfRenderer } from './fileExchange';
import type { FileStorage } from './fileStorage';
import type { PreferenceStorage, SecureStorage } from './keyValueStorage';
import type { NotificationScheduler } from './notificationScheduler';
import type { ReceiptAdapters } from './receipts/receiptAdapters';
import type { SecurityAdapters } from './security/securityAdapters';

/** Every device capability that the app uses. An entry point supplies the implementations. */
export interface Adapters extends ReceiptAdapters, BackupAdapters, SecurityAdapters {
  appLifecycle: AppLifecycle;
  clock: Clock;
  crypto: Crypto;
  databaseFile: DatabaseFile;
  DatePicker: DatePickerComponent;
  deviceInfo: DeviceInfo;
  documentPicker: DocumentPicker;
  fileSharer: FileSharer;
  fileStorage: FileStorage;
  notificationScheduler: NotificationScheduler;
  pdfRenderer: PdfRenderer;
  preferenceStorage: PreferenceStorage;
  secureStorage: SecureStorage;
}
