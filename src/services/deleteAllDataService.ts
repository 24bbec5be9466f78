import { SECURE_STORAGE_KEYS } from '../adapters/keyValueStorage';
import { insertBuiltInRecords } from '../database/builtInRecords';
import { findRecordCurrency, upsertRecordCurrency } from '../database/currencyRepository';
import type { Database } from '../database/database';
import { deleteAllRows, purgeDeletedContent } from '../database/tableNames';
import { findCurrency } from '../domain/currencies';
import type { ServiceContext } from './serviceContext';
import { getReceiptDirectoryUri } from './storagePaths';

async function resetRecords(database: Database): Promise<void> {
  await database.runInTransaction(async (executor) => {
    const currency = await findRecordCurrency(executor);
    await deleteAllRows(executor);
    await insertBuiltInRecords(executor);
    // No amount is left that needs decimals kept from an earlier currency.
    if (currency) await upsertRecordCurrency(executor, findCurrency(currency.code) ?? currency);
  });
  await purgeDeletedContent(database);
}

/** Keeps the currency and restores the built-in categories and payment methods. */
export async function deleteAllData(context: ServiceContext): Promise<void> {
  const { database, databaseFile, fileStorage, notificationScheduler, secureStorage } = context;
  await resetRecords(database);
  await databaseFile.deleteMovedFiles();
  await fileStorage.deleteEntry(getReceiptDirectoryUri(fileStorage));
  for (const name of await fileStorage.listEntryNames(fileStorage.getUri('cache', ''))) {
    await fileStorage.deleteEntry(fileStorage.getUri('cache', name));
  }
  await notificationScheduler.cancelAll();
  for (const key of SECURE_STORAGE_KEYS) await secureStorage.removeItem(key);
}
