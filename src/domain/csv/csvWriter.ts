import Papa from 'papaparse';

export const CSV_MIME_TYPE = 'text/csv';

const BYTE_ORDER_MARK = '\ufeff';
const LINE_BREAK = '\r\n';
const QUOTED_CHARACTER_PATTERN = /[",\r\n]/;

// A spreadsheet evaluates text that starts with one of these characters. Text that starts with an
// apostrophe is escaped too, so that unescapeFormula can tell it from escaped text.
const ESCAPED_PREFIX_PATTERN = /^[=+\-@\t\r']/;

/** Apply to every cell that holds user text. Numbers, including negative ones, stay unescaped. */
export function escapeFormula(text: string): string {
  return ESCAPED_PREFIX_PATTERN.test(text) ? `'${text}` : text;
}

/** The inverse of `escapeFormula`. An apostrophe that it would not have added is kept. */
export function unescapeFormula(cell: string): string {
  const isEscaped = cell.startsWith("'") && ESCAPED_PREFIX_PATTERN.test(cell.slice(1));
  return isEscaped ? cell.slice(1) : cell;
}

// papaparse inspects each cell separately, which doubles the export time without a JIT.
function formatRow(cells: string[]): string {
  return QUOTED_CHARACTER_PATTERN.test(cells.join('')) ? Papa.unparse([cells]) : cells.join(',');
}

/** The text of a CSV file, with the byte order mark that spreadsheets need to detect UTF-8. */
export function formatCsv(rows: string[][]): string {
  return BYTE_ORDER_MARK + rows.map(formatRow).join(LINE_BREAK) + LINE_BREAK;
}
