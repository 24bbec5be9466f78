import type { Adapters } from '../../src/adapters/adapters';
import { upsertRecordCurrency } from '../../src/database/currencyRepository';
import { createDatabase, type Database } from '../../src/database/database';
import { openDatabase } from '../../src/database/openDatabase';
import { findFirstTransactionDate } from '../../src/database/totalsRepository';
import { findCurrency } from '../../src/domain/currencies';
import type { RecordContext } from '../../src/services/serviceContext';
import { applyExtremeValues } from './extremeValues';
import { addGeneratedTransactions } from './generatedTransactions';
import { addSampleBudgets } from './sampleBudgets';
import { addSampleLoans } from './sampleLoans';
import { addSampleNetWorth } from './sampleNetWorth';
import { addSampleSavings } from './sampleSavings';
import { addSampleSchedules } from './sampleSchedules';
import { addSampleTransactions } from './sampleTransactions';

export interface SeedOptions {
  /** 'empty', 'sample', 'extreme' or a transaction count. All but 'empty' include every kind of record. */
  dataSet: string;
  currencyCode: string;
  sql?: string | null;
}

export async function loadDataSet(context: RecordContext, options: SeedOptions): Promise<void> {
  const { dataSet, currencyCode, sql } = options;
  const currency = findCurrency(currencyCode);
  if (!currency) throw new Error(`currencyCode ${currencyCode} is not an ISO 4217 code`);
  await upsertRecordCurrency(context.database, currency);

  if (dataSet !== 'empty') {
    if (dataSet === 'sample' || dataSet === 'extreme') await addSampleTransactions(context);
    else await addGeneratedTransactions(context, Number(dataSet));
    await addSampleSchedules(context);
    await addSampleLoans(context);
    await addSampleBudgets(context);
    await addSampleSavings(context);
    await addSampleNetWorth(context);
  }
  if (dataSet === 'extreme') await applyExtremeValues(context.database);
  if (sql) await context.database.runScript(sql);
}

/** Loads a data set before the app starts. A database that has transactions is left unchanged. */
export async function seedDatabase(adapters: Adapters, options: SeedOptions): Promise<void> {
  const database = createDatabase(adapters.databaseFile);
  await openDatabase(database);
  if ((await findFirstTransactionDate(database)) === null) {
    // One commit instead of hundreds, which are slow in the browser's file system.
    await database.runInTransaction((executor) => {
      const runInTransaction: Database['runInTransaction'] = (callback) => callback(executor);
      return loadDataSet(
        { ...adapters, database: { ...database, ...executor, runInTransaction } },
        options,
      );
    });
  }
  await database.close();
}
