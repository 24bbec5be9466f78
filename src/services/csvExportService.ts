import { listDailyRowCounts, listExportRows, type ExportRow } from '../database/csvRepository';
import { AppError } from '../domain/appError';
import { CSV_HEADER } from '../domain/csv/csvFormat';
import { escapeFormula, formatCsv } from '../domain/csv/csvWriter';
import { planExportRanges, splitIntoParts } from '../domain/csv/exportParts';
import type { DateRange } from '../domain/dates';
import { formatDecimalAmount } from '../domain/money';
import type { TransactionFilter } from '../domain/transaction';
import { requireRecord } from '../domain/validation';
import { loadLedgerMetadata, type LedgerMetadata } from './ledgerService';
import { reportProgress, type ProgressListener } from './progress';
import type { ServiceContext } from './serviceContext';
import { getExportUri } from './storagePaths';

export interface ExportedFile extends DateRange {
  uri: string;
  rowCount: number;
}

function mapEscapedNames(records: readonly { id: string; name: string }[]): Map<string, string> {
  return new Map(records.map(({ id, name }) => [id, escapeFormula(name)]));
}

function formatTransactions(rows: readonly ExportRow[], metadata: LedgerMetadata): string {
  const { decimalCount } = requireRecord(metadata.currency, 'record currency', '1');
  const categoryNames = mapEscapedNames(metadata.categories);
  const paymentMethodNames = mapEscapedNames(metadata.paymentMethods);
  const cellRows = rows.map((row) => [
    row.date,
    row.type,
    formatDecimalAmount(row.amount, decimalCount),
    categoryNames.get(row.categoryId) ?? '',
    paymentMethodNames.get(row.paymentMethodId) ?? '',
    escapeFormula(row.note),
  ]);
  return formatCsv([CSV_HEADER, ...cellRows]);
}

function getFileName({ startDate, endDate }: DateRange, partNumber: number | null): string {
  const partText = partNumber === null ? '' : `-part-${partNumber}`;
  return `pennyfern-transactions${partText}-${startDate}-to-${endDate}.csv`;
}

/** Writes the transactions that match `filter` as one or more importable files, oldest first. */
export async function exportCsvFiles(
  { database, fileStorage }: Pick<ServiceContext, 'database' | 'fileStorage'>,
  filter: TransactionFilter,
  onProgress?: ProgressListener,
): Promise<ExportedFile[]> {
  const metadata = await loadLedgerMetadata(database);
  const ranges = planExportRanges(await listDailyRowCounts(database, filter));
  if (ranges.length === 0) throw new AppError('csv.export.empty', 'filter matches no transactions');

  const files: ExportedFile[] = [];
  for (const [rangeIndex, range] of ranges.entries()) {
    await reportProgress(rangeIndex / ranges.length, onProgress);
    const parts = splitIntoParts(await listExportRows(database, filter, range));
    const hasSeveralFiles = ranges.length > 1 || parts.length > 1;
    for (const rows of parts) {
      const partNumber = hasSeveralFiles ? files.length + 1 : null;
      const uri = getExportUri(fileStorage, getFileName(range, partNumber));
      await fileStorage.writeFile(uri, formatTransactions(rows, metadata));
      files.push({ ...range, uri, rowCount: rows.length });
    }
  }
  return files;
}
