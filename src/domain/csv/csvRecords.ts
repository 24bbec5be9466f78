import Papa from 'papaparse';

import { AppError } from '../appError';
import { MAX_CSV_ROW_COUNT } from './csvFormat';

export interface CsvRecord {
  /** As a spreadsheet shows it: blank rows count, and line breaks inside a cell do not. */
  rowNumber: number;
  /** Trimmed. */
  cells: string[];
}

// The repetition is bounded because each one takes a frame of the regular expression's stack.
const QUOTED_CELL_SOURCE = '"[^"]*(?:""[^"]*){0,1000}"';

export function createRowLimitError(): AppError {
  return new AppError('csv.refusals.tooManyRows', `row count exceeds ${MAX_CSV_ROW_COUNT}`, {
    maxRowCount: MAX_CSV_ROW_COUNT,
  });
}

/**
 * papaparse accepts one kind of line ending per file, and takes a quote after padding literally.
 * Quoted cells pass through unchanged, so the line breaks in a note are preserved.
 */
function normalizeLayout(text: string, delimiter: string): string {
  const pattern = new RegExp(`(?<=^|[${delimiter}\\r\\n]) *(${QUOTED_CELL_SOURCE})|\\r\\n?`, 'g');
  return `${text.replace(pattern, (_, quotedCell?: string) => quotedCell ?? '\n')}\n`;
}

/** Parses the first `maxRowCount` rows of `text` and omits the blank ones. */
export function parseRecords(text: string, delimiter: string, maxRowCount: number) {
  const normalizedText = normalizeLayout(text, delimiter);
  // Fast mode would split the whole text before it applies the row limit.
  const { data, errors, meta } = Papa.parse<string[]>(normalizedText, {
    delimiter,
    newline: '\n',
    preview: maxRowCount,
    fastMode: false,
  });
  const records: CsvRecord[] = data
    .map((cells, index) => ({ rowNumber: index + 1, cells: cells.map((cell) => cell.trim()) }))
    .filter(({ cells }) => cells.some((cell) => cell !== ''));
  const quoteError = errors.find(({ type }) => type === 'Quotes');
  return {
    records,
    unclosedQuoteRowNumber: quoteError ? (quoteError.row ?? 0) + 1 : null,
    hasUnparsedCells: meta.truncated && /[^\s,;|"]/.test(normalizedText.slice(meta.cursor)),
  };
}
