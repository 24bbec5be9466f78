import { insertBuiltInRecords } from '../database/builtInRecords';
import { findRecordCurrency, upsertRecordCurrency } from '../database/currencyRepository';
import type { Database } from '../database/database';
import { openDatabase } from '../database/openDatabase';
import { deleteAllRows, purgeDeletedContent } from '../database/bulkWrites';
import { AppError, toErrorDescriptor } from '../domain/appError';
import { findCurrency } from '../domain/currencies';
import { discardEntry } from './backup/archiveContext';
import { clearSecureStorage } from './pinService';
import type { ServiceContext } from './serviceContext';
import { getExportUri, getReceiptDirectoryUri } from './storagePaths';

const UNREADABLE_DATABASE_KEYS = ['errors.databaseCorrupt', 'errors.databaseNewer'];

async function resetRecords(database: Database): Promise<void> {
  // The lock screen can erase the data before the app has opened the database.
  await openDatabase(database);
  await database.runInTransaction(async (executor) => {
    const currency = await findRecordCurrency(executor);
    await deleteAllRows(executor);
    await insertBuiltInRecords(executor);
    // No amount is left that needs decimals kept from an earlier currency.
    if (currency) await upsertRecordCurrency(executor, findCurrency(currency.code) ?? currency);
  });
}

async function resetDatabase({ database, databaseFile }: ServiceContext): Promise<void> {
  try {
    await resetRecords(database);
  } catch (error) {
    if (!UNREADABLE_DATABASE_KEYS.includes(toErrorDescriptor(error).messageKey)) throw error;
    await database.close();
    await databaseFile.moveAside();
    await openDatabase(database);
  }
}

async function deleteFiles({ databaseFile, fileStorage }: ServiceContext): Promise<void> {
  await databaseFile.deleteMovedFiles();
  await fileStorage.deleteEntry(getReceiptDirectoryUri(fileStorage));
  await fileStorage.deleteEntry(getExportUri(fileStorage, ''));
  // Pickers leave copies in the cache. The system's own entries there can refuse deletion.
  for (const name of await fileStorage.listEntryNames(fileStorage.getUri('cache', ''))) {
    await discardEntry(fileStorage, fileStorage.getUri('cache', name));
  }
}

/** Keeps the currency and restores the built-in categories and payment methods. */
export async function deleteAllData(context: ServiceContext): Promise<void> {
  await resetDatabase(context);
  try {
    await purgeDeletedContent(context.database);
    await deleteFiles(context);
    await context.notificationScheduler.cancelAll();
    // The PIN goes last, so that it protects whatever a failed step has left.
    await clearSecureStorage(context);
  } catch (error) {
    context.crashReporter.captureError(error);
    throw new AppError('deleteAllData.incomplete', 'cleanup failed after the records were deleted');
  }
}
