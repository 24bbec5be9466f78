import { AppError } from '../appError';
import { BUILT_IN_CATEGORIES } from '../category';
import { BUILT_IN_PAYMENT_METHODS } from '../paymentMethod';
import { THEME_MODES } from '../preferences';
import { createDamagedArchiveError, isReceiptName } from './archiveEntries';
import {
  BACKUP_COLUMNS,
  BACKUP_TABLE_NAMES,
  listBackupColumnNames,
  type BackupTableName,
} from './backupColumns';
import {
  listColumnValues,
  collectReceiptNames,
  type BackupDocument,
  type BackupTable,
  type BackupTables,
} from './backupDocument';
import { migrateDocument } from './documentMigrations';
import { isColor, isInteger, isTimestamp } from './fieldValidators';

const EXPENSE_ONLY_TABLE_NAMES = ['budget_category_limits', 'subscriptions', 'loans'] as const;

function assertCondition(isMet: boolean, violation: string): asserts isMet {
  if (!isMet) throw createDamagedArchiveError(violation);
}

function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw createDamagedArchiveError('the document is not valid JSON');
  }
}

function parseTable(tableName: BackupTableName, value: unknown): BackupTable {
  const columns = listBackupColumnNames(tableName);
  assertCondition(isObject(value), `table ${tableName} is missing`);
  assertCondition(
    JSON.stringify(value.columns) === JSON.stringify(columns),
    `${tableName}.columns differs from the expected columns`,
  );
  const { rows } = value;
  assertCondition(
    Array.isArray(rows) && rows.every((row) => Array.isArray(row) && row.length === columns.length),
    `${tableName}.rows is not a list of rows with ${columns.length} values`,
  );

  const table = { columns, rows };
  for (const [columnName, isValid] of Object.entries(BACKUP_COLUMNS[tableName])) {
    // Most columns repeat a few values, so each distinct value is validated once.
    const distinctValues = Array.from(new Set(listColumnValues(table, columnName)));
    assertCondition(distinctValues.every(isValid), `${tableName}.${columnName} is invalid`);
  }
  return table;
}

/** The invariants that the app relies on and that no constraint of the schema expresses. */
function assertConsistentTables(tables: BackupTables): void {
  assertCondition(tables.record_currency.rows.length === 1, 'record_currency needs exactly 1 row');

  const types = listColumnValues(tables.categories, 'type');
  const typesByCategoryId = new Map(
    listColumnValues(tables.categories, 'id').map((id, index) => [id, types[index]]),
  );
  for (const { id, type } of BUILT_IN_CATEGORIES) {
    assertCondition(typesByCategoryId.get(id) === type, `built-in category ${id} is missing`);
  }
  for (const tableName of EXPENSE_ONLY_TABLE_NAMES) {
    const categoryIds = listColumnValues(tables[tableName], 'category_id');
    assertCondition(
      categoryIds.every((id) => typesByCategoryId.get(id) === 'expense'),
      `${tableName}.category_id does not refer to an expense category`,
    );
  }

  const paymentMethodIds = listColumnValues(tables.payment_methods, 'id');
  for (const { id } of BUILT_IN_PAYMENT_METHODS) {
    assertCondition(paymentMethodIds.includes(id), `built-in payment method ${id} is missing`);
  }
}

function parseTables(value: unknown): BackupTables {
  assertCondition(isObject(value), 'tables is missing');
  const tables = Object.fromEntries(
    BACKUP_TABLE_NAMES.map((tableName) => [tableName, parseTable(tableName, value[tableName])]),
  ) as BackupTables;
  assertCondition(Object.keys(value).length === BACKUP_TABLE_NAMES.length, 'a table is unknown');
  assertConsistentTables(tables);
  return tables;
}

function parseSettings(value: unknown): BackupDocument['settings'] {
  assertCondition(isObject(value), 'settings is missing');
  const themeMode = THEME_MODES.find((mode) => mode === value.themeMode);
  assertCondition(themeMode !== undefined, 'settings.themeMode is invalid');
  assertCondition(isColor(value.accentColor), 'settings.accentColor is invalid');
  return { themeMode, accentColor: value.accentColor };
}

function assertReceiptsMatch(tables: BackupTables, declaredNames: readonly string[]): void {
  const referencedNames = collectReceiptNames(tables);
  const declaredNameSet = new Set(declaredNames);
  assertCondition(
    referencedNames.every((name) => declaredNameSet.has(name)),
    'transactions.receipt_paths names a file that is not in the archive',
  );
  assertCondition(
    declaredNames.length === referencedNames.length,
    'the archive has a receipt that no transaction refers to',
  );
}

/** Migrates and validates backup.json. `receiptNames` are the archive's other entries. */
export function parseDocument(text: string, receiptNames: readonly string[]): BackupDocument {
  const json = parseJson(text);
  if (!isObject(json) || !isInteger(json.schemaVersion) || json.schemaVersion < 1) {
    throw new AppError('backup.errors.notABackup', 'schemaVersion is not a positive integer');
  }

  const document = migrateDocument(json, json.schemaVersion);
  const { createdAt, missingReceiptNames } = document;
  assertCondition(isTimestamp(createdAt), 'createdAt is invalid');
  assertCondition(
    Array.isArray(missingReceiptNames) && missingReceiptNames.every(isReceiptName),
    'missingReceiptNames is invalid',
  );
  const settings = parseSettings(document.settings);
  const tables = parseTables(document.tables);
  assertReceiptsMatch(tables, [...receiptNames, ...missingReceiptNames]);
  return {
    schemaVersion: document.schemaVersion,
    createdAt,
    settings,
    missingReceiptNames,
    tables,
  };
}
