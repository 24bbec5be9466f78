import type { Timestamp } from '../dates';
import type { Preferences } from '../preferences';
import type { BackupTableName } from './backupColumns';

export type FieldValue = string | number | null;

export interface BackupTable {
  columns: string[];
  /** In insertion order. Each row has one value for each of `columns`. */
  rows: FieldValue[][];
}

export type BackupTables = Record<BackupTableName, BackupTable>;

export type BackupSettings = Pick<Preferences, 'themeMode' | 'accentColor'>;

/** The content of backup.json, as described in docs/backup-format.md. */
export interface BackupDocument {
  schemaVersion: number;
  createdAt: Timestamp;
  settings: BackupSettings;
  /** Receipts that transactions refer to, but whose files were already lost at `createdAt`. */
  missingReceiptNames: string[];
  tables: BackupTables;
}

export interface RecordSummary {
  transactionCount: number;
  receiptCount: number;
  /** The rows of `OTHER_RECORD_TABLE_NAMES`. */
  otherRecordCount: number;
}

/** The tables besides `transactions` whose rows a user thinks of as records. */
export const OTHER_RECORD_TABLE_NAMES: readonly BackupTableName[] = [
  'budgets',
  'subscriptions',
  'recurring_rules',
  'loans',
  'emergency_funds',
  'goals',
  'net_worth_items',
];

export function listColumnValues({ columns, rows }: BackupTable, columnName: string): FieldValue[] {
  const columnIndex = columns.indexOf(columnName);
  return rows.map((row) => row[columnIndex] as FieldValue);
}

/** The distinct file names that the transactions refer to. */
export function collectReceiptNames({ transactions }: BackupTables): string[] {
  const nameLists = [...new Set(listColumnValues(transactions, 'receipt_paths'))];
  return [...new Set(nameLists.flatMap((names) => JSON.parse(names as string) as string[]))];
}

/** `newNames` maps a receipt's name in the archive to its name in storage. */
export function renameReceipts(tables: BackupTables, newNames: Map<string, string>): BackupTables {
  if (newNames.size === 0) return tables;
  const { columns, rows } = tables.transactions;
  const columnIndex = columns.indexOf('receipt_paths');
  const renamedRows = rows.map((row) => {
    const names = JSON.parse(row[columnIndex] as string) as string[];
    const renamedRow = [...row];
    renamedRow[columnIndex] = JSON.stringify(names.map((name) => newNames.get(name) ?? name));
    return renamedRow;
  });
  return { ...tables, transactions: { columns, rows: renamedRows } };
}

export function summarizeTables(tables: BackupTables): RecordSummary {
  return {
    transactionCount: tables.transactions.rows.length,
    receiptCount: collectReceiptNames(tables).length,
    otherRecordCount: OTHER_RECORD_TABLE_NAMES.reduce(
      (total, tableName) => total + tables[tableName].rows.length,
      0,
    ),
  };
}
