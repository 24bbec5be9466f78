import { createDamagedArchiveError } from '../domain/backup/archiveEntries';
import { listBackupColumnNames, type BackupTableName } from '../domain/backup/backupColumns';
import {
  OTHER_RECORD_TABLE_NAMES,
  type BackupTable,
  type BackupTables,
  type RecordSummary,
} from '../domain/backup/backupDocument';
import type { EntryPeriod } from '../domain/backup/backupReminder';
import type { Timestamp } from '../domain/dates';
import { normalizeText } from '../domain/text';
import { deleteAllRows, runWithoutSchemaObjects } from './bulkWrites';
import type { SqlExecutor } from './database';
import { insertRows } from './insertRows';
import { listReferencedReceiptNames } from './receiptRepository';
import { RECORD_TABLE_NAMES } from './tableNames';

/** The column from which each table's `normalized_*` column is derived. Backups omit the latter. */
export const NORMALIZED_SOURCE_COLUMNS: Partial<Record<BackupTableName, string>> = {
  categories: 'name',
  payment_methods: 'name',
  transactions: 'note',
};

/** `BackupTables` as JSON text. SQLite serializes the rows, which never become JavaScript objects. */
export async function serializeTables(executor: SqlExecutor): Promise<string> {
  const members: string[] = [];
  for (const tableName of RECORD_TABLE_NAMES) {
    const columnNames = listBackupColumnNames(tableName);
    const result = await executor.selectOne<{ json: string }>(
      `SELECT json_group_array(json_array(${columnNames.join(', ')})) AS json
       FROM (SELECT * FROM ${tableName} ORDER BY rowid)`,
    );
    members.push(
      `"${tableName}":{"columns":${JSON.stringify(columnNames)},"rows":${result?.json}}`,
    );
  }
  return `{${members.join(',')}}`;
}

function addNormalizedColumn({ columns, rows }: BackupTable, sourceName: string): BackupTable {
  const sourceIndex = columns.indexOf(sourceName);
  return {
    columns: [...columns, `normalized_${sourceName}`],
    rows: rows.map((row) => row.concat(normalizeText(row[sourceIndex] as string))),
  };
}

async function insertTable(executor: SqlExecutor, tableName: BackupTableName, table: BackupTable) {
  const sourceName = NORMALIZED_SOURCE_COLUMNS[tableName];
  const { columns, rows } = sourceName ? addNormalizedColumn(table, sourceName) : table;
  try {
    await insertRows(executor, tableName, columns, rows);
  } catch (error) {
    if (!(error instanceof Error) || !error.message.includes('constraint failed')) throw error;
    throw createDamagedArchiveError(`a row of ${tableName} is invalid: ${error.message}`);
  }
}

/** `executor` must belong to an open database transaction. */
export async function replaceTables(executor: SqlExecutor, tables: BackupTables): Promise<void> {
  // Building an index once is faster than updating it for every deleted and inserted row.
  // Unique indexes stay, because they validate the rows.
  await runWithoutSchemaObjects(executor, "sql LIKE 'CREATE INDEX%'", async () => {
    await deleteAllRows(executor);
    for (const tableName of RECORD_TABLE_NAMES) {
      await insertTable(executor, tableName, tables[tableName]);
    }
  });
}

export interface StoredSummary extends RecordSummary {
  /** When a transaction was last added or edited. */
  lastUpdatedAt: Timestamp | null;
  /** Transactions that were added or edited after the backup was created. */
  newerTransactionCount: number;
}

export async function summarizeStoredRecords(
  executor: SqlExecutor,
  backupCreatedAt: Timestamp,
): Promise<StoredSummary> {
  const otherCounts = OTHER_RECORD_TABLE_NAMES.map((name) => `(SELECT count(*) FROM ${name})`);
  const summary = await executor.selectOne(
    `SELECT count(*) AS transactionCount, max(updated_at) AS lastUpdatedAt,
       count(*) FILTER (WHERE updated_at > ?) AS newerTransactionCount,
       ${otherCounts.join(' + ')} AS otherRecordCount
     FROM transactions`,
    [backupCreatedAt],
  );
  const receiptNames = await listReferencedReceiptNames(executor);
  return { ...(summary as StoredSummary), receiptCount: receiptNames.size };
}

/** Reads only the two ends of the primary key. Null when there are no transactions. */
export function findEntryPeriod(executor: SqlExecutor): Promise<EntryPeriod | null> {
  return executor.selectOne(
    `SELECT created_at AS lastCreatedAt,
       (SELECT created_at FROM transactions ORDER BY sequence LIMIT 1) AS firstCreatedAt
     FROM transactions ORDER BY sequence DESC LIMIT 1`,
  );
}
