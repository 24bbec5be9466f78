import { overridePreferences } from '../../dev/overridePreferences';
import { upsertRecordCurrency } from '../../src/database/currencyRepository';
import { createDatabase } from '../../src/database/database';
import { openDatabase } from '../../src/database/openDatabase';
import { findCurrency } from '../../src/domain/currencies';
import { createTransactions } from '../../src/services/transactionService';
import { createFakeAdapters } from '../fakes/createFakeAdapters';

export const TODAY = '2026-05-18';

/**
 * A service context with fakes and a migrated in-memory database. `now` is a local time.
 * `currencyCode: null` leaves onboarding unfinished.
 */
export async function createTestContext({
  now = `${TODAY}T09:30`,
  currencyCode = 'EUR',
  preferences = {},
  adapters = {},
} = {}) {
  const allAdapters = { ...createFakeAdapters(now), ...adapters };
  const database = createDatabase(allAdapters.databaseFile);
  await openDatabase(database);
  if (currencyCode !== null) await upsertRecordCurrency(database, findCurrency(currencyCode));
  await overridePreferences(allAdapters.preferenceStorage, preferences);
  return { ...allAdapters, database };
}

export function buildTransactionInput(overrides = {}) {
  return {
    type: 'expense',
    amount: 1000,
    categoryId: overrides.type === 'income' ? 'salary' : 'food',
    paymentMethodId: 'card',
    date: TODAY,
    note: '',
    ...overrides,
  };
}

/** Saves one transaction for each object of overrides, and resolves with them. */
export function saveTransactions(context, overridesList) {
  return createTransactions(context, overridesList.map(buildTransactionInput));
}

/** Makes every later write to `tableName` fail as it does on a full disk. */
export async function failWrites(context, tableName) {
  for (const event of ['INSERT', 'UPDATE', 'DELETE']) {
    await context.database.runScript(
      `CREATE TEMP TRIGGER fail_${event}_${tableName} BEFORE ${event} ON ${tableName}
       BEGIN SELECT RAISE(ABORT, 'database or disk is full'); END`,
    );
  }
}
