import { AppError } from '../appError';
import { parseAmountCell } from './amountCells';
import { findMissingRole, isNativeHeader, mapHeaders } from './columnRoles';
import { MAX_CSV_COLUMN_COUNT, MAX_CSV_ROW_COUNT } from './csvFormat';
import { createRowLimitError, parseRecords, type CsvRecord } from './csvRecords';
import { parseDateCell } from './dateCells';

export interface CsvTable {
  /** One per column. Empty for a column without a header. */
  headers: string[];
  /** The cell count of the header row, or of the widest row when there is no header. */
  expectedCellCount: number;
  /** The non-blank rows below the header. */
  rows: CsvRecord[];
  /** The cells above the header, joined by spaces. */
  titleText: string;
  delimiter: string;
  isNativeFormat: boolean;
}

const DELIMITERS = [',', ';', '\t', '|'];
const DELIMITER_LINE_PATTERN = /^"?sep=([,;\t|])"?[,;\t ]*(?:\r\n?|\n)/i;
// The delimiter and the header are looked for within these bounds.
const SAMPLE_LENGTH = 16_000;
const SAMPLE_ROW_COUNT = 60;
// Leaves room for blank and title rows, which do not count towards MAX_CSV_ROW_COUNT.
const MAX_PARSED_ROW_COUNT = 5 * MAX_CSV_ROW_COUNT;

function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new AppError('csv.refusals.notUtf8', 'bytes are not valid UTF-8');
  }
}

function countFilledCells({ cells }: CsvRecord): number {
  return cells.filter((cell) => cell !== '').length;
}

function hasDateCell({ cells }: CsvRecord): boolean {
  return cells.some((cell) => parseDateCell(cell) !== null);
}

function hasNumberCell({ cells }: CsvRecord): boolean {
  return cells.some((cell) => parseAmountCell(cell, '') !== null);
}

function isKnownHeader(record: CsvRecord): boolean {
  return !hasDateCell(record) && findMissingRole(mapHeaders(record.cells)) === null;
}

function getSample(records: CsvRecord[]): CsvRecord[] {
  return records.slice(0, SAMPLE_ROW_COUNT).map(({ rowNumber, cells }) => ({
    rowNumber,
    cells: cells.slice(0, MAX_CSV_COLUMN_COUNT),
  }));
}

/** papaparse's own guess compares cell counts, which title rows and decimal commas mislead. */
function detectDelimiter(text: string): string {
  const scores = DELIMITERS.map((delimiter) => {
    const { records } = parseRecords(text.slice(0, SAMPLE_LENGTH), delimiter, SAMPLE_ROW_COUNT);
    const splitRecords = getSample(records).filter((record) => countFilledCells(record) > 1);
    const headerScore = splitRecords.some(isKnownHeader) ? SAMPLE_ROW_COUNT : 0;
    return headerScore + splitRecords.filter(hasDateCell).length;
  });
  return DELIMITERS[scores.indexOf(Math.max(...scores))] ?? ',';
}

/** -1 when the file has no header. */
function findHeaderIndex(sample: CsvRecord[]): number {
  const knownIndex = sample.findIndex(isKnownHeader);
  if (knownIndex !== -1) return knownIndex;

  // An unknown header is the last row of text above the fullest row that has a date.
  const dataCellCounts = sample.map((record) =>
    hasDateCell(record) ? countFilledCells(record) : 0,
  );
  const maxCellCount = Math.max(...dataCellCounts);
  if (maxCellCount === 0) return 0;
  return sample
    .slice(0, dataCellCounts.indexOf(maxCellCount))
    .map(
      (record) =>
        countFilledCells(record) > maxCellCount / 2 &&
        !hasDateCell(record) &&
        !hasNumberCell(record),
    )
    .lastIndexOf(true);
}

function countColumns(records: CsvRecord[]): number {
  let columnCount = 0;
  for (const { cells } of records) {
    for (let index = columnCount; index < cells.length; index += 1) {
      if (cells[index] !== '') columnCount = index + 1;
    }
  }
  return columnCount;
}

function parseAllRecords(text: string, delimiter: string): CsvRecord[] {
  const result = parseRecords(text, delimiter, MAX_PARSED_ROW_COUNT);
  const rowNumber = result.unclosedQuoteRowNumber;
  if (rowNumber !== null) {
    throw new AppError('csv.refusals.unclosedQuote', `unclosed quote in row ${rowNumber}`, {
      rowNumber,
    });
  }
  if (result.hasUnparsedCells) throw createRowLimitError();
  if (result.records.length === 0) throw new AppError('csv.refusals.empty', 'file has no cells');
  return result.records;
}

/** Throws an `AppError` with the cause when the whole file is refused. */
export function parseCsvTable(bytes: Uint8Array): CsvTable {
  const fileText = decodeText(bytes);
  // Excel does not show a "sep=" line, so it has no row number.
  const [delimiterLine = '', declaredDelimiter] = DELIMITER_LINE_PATTERN.exec(fileText) ?? [];
  const text = fileText.slice(delimiterLine.length);
  const delimiter = declaredDelimiter ?? detectDelimiter(text);
  const records = parseAllRecords(text, delimiter);

  const columnCount = countColumns(records);
  if (columnCount < 2) throw new AppError('csv.refusals.notTable', 'columnCount is below 2');
  if (columnCount > MAX_CSV_COLUMN_COUNT) {
    throw new AppError(
      'csv.refusals.tooManyColumns',
      `columnCount ${columnCount} exceeds ${MAX_CSV_COLUMN_COUNT}`,
      { maxColumnCount: MAX_CSV_COLUMN_COUNT },
    );
  }

  const headerIndex = findHeaderIndex(getSample(records));
  const headerCells = records[headerIndex]?.cells;
  const rows = records.slice(headerIndex + 1);
  if (rows.length === 0) throw new AppError('csv.refusals.noRows', 'no rows follow the header');
  if (rows.length > MAX_CSV_ROW_COUNT) throw createRowLimitError();

  const headers = Array.from({ length: columnCount }, (_, index) => headerCells?.[index] ?? '');
  const titleRecords = records.slice(0, Math.max(headerIndex, 0));
  return {
    headers,
    expectedCellCount: headerCells?.length ?? columnCount,
    rows,
    titleText: titleRecords.flatMap(({ cells }) => cells).join(' '),
    delimiter,
    isNativeFormat: isNativeHeader(headers),
  };
}

/** The first `maxCount` distinct non-empty values of column `columnIndex`. */
export function listSampleValues(table: CsvTable, columnIndex: number, maxCount: number): string[] {
  const values = new Set<string>();
  for (const { cells } of table.rows) {
    if (cells[columnIndex]) values.add(cells[columnIndex]);
    if (values.size === maxCount) break;
  }
  return [...values];
}
