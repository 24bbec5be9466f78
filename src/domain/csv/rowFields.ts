import type { RecordCurrency } from '../money';
import { normalizeText } from '../text';
import type { TransactionType } from '../transaction';
import { parseAmountCell, type AmountCell } from './amountCells';
import { isAmountRole, type ColumnMapping, type ColumnRole } from './columnRoles';
import type { CsvTable } from './csvTable';
import { unescapeFormula } from './csvWriter';
import { findHeaderCurrency, findTitleCurrency } from './currencyMarks';
import { parseDateCell, type DateReadings } from './dateCells';

/** One row's cells by role, parsed as far as possible without the file's conventions. */
export interface RowFields {
  rowNumber: number;
  /** The row's text when an unquoted delimiter has shifted its cells. */
  misalignedText: string | null;
  dateText: string;
  date: DateReadings | null;
  amountText: string;
  amount: AmountCell | null;
  hasDebitAndCredit: boolean;
  typeText: string;
  /** What the type column states. */
  namedType: TransactionType | 'transfer' | null;
  /** What a debit or credit column, or a CR or DR mark, states. */
  amountType: TransactionType | null;
  currencyMark: string | null;
  categoryName: string;
  paymentMethodName: string;
  note: string;
}

interface RowLayout {
  table: CsvTable;
  mapping: ColumnMapping;
  currency: RecordCurrency;
}

const NOTE_SEPARATOR = ' · ';
// What the unused one of a debit and a credit column can hold: a dash, "n/a" or a zero.
const PLACEHOLDER_PATTERN = /^(?:[^\w０-９]*|n\/a|null|[^\d１-９]*0[^1-9]*)$/i;
const TEXT_ROLES: readonly unknown[] = ['note', 'category', 'paymentMethod'];
const EXPENSE_NAMES = 'expense expenses exp debit dr d withdrawal out outflow spending purchase';
const INCOME_NAMES = 'income credit cr c deposit in inflow refund';
const TYPES_BY_NAME = new Map<string, RowFields['namedType']>([
  ...EXPENSE_NAMES.split(' ').map((name) => [name, 'expense'] as const),
  ...INCOME_NAMES.split(' ').map((name) => [name, 'income'] as const),
  ['transfer', 'transfer'],
]);
const TYPES_BY_ROLE: Partial<Record<ColumnRole, TransactionType>> = {
  debit: 'expense',
  credit: 'income',
};

function listColumnIndexes(mapping: ColumnMapping, isMatch: (role: ColumnRole | null) => boolean) {
  return mapping.flatMap((role, index) => (isMatch(role) ? [index] : []));
}

function parseTypeCell(cell: string): RowFields['namedType'] {
  return (
    TYPES_BY_NAME.get(cell) ?? TYPES_BY_NAME.get(normalizeText(cell).replace(/\.$/, '')) ?? null
  );
}

// Fixed-width exports pad with NUL, which SQLite treats as the end of a text.
function readText(cell = ''): string {
  return unescapeFormula(cell).replaceAll('\0', '').trim();
}

function joinNoteCells(cells: readonly string[], noteIndexes: readonly number[]): string {
  const parts = noteIndexes.map((index) => readText(cells[index]));
  return parts.filter((part, index) => part && parts.indexOf(part) === index).join(NOTE_SEPARATOR);
}

/** Detects an unquoted comma in an amount, with which `12,50` would be read as 12. */
function isAmountSplit(cells: readonly string[], amountIndex: number, layout: RowLayout): boolean {
  const { table, mapping, currency } = layout;
  const nextCell = cells[amountIndex + 1] ?? '';
  const isSplitPossible =
    table.delimiter === ',' &&
    /^(?:\d{1,3}|\d{3}\.\d+)\D{0,4}$/.test(nextCell) &&
    /^\D*\d+(?:\.\d{3})*$/.test(cells[amountIndex] ?? '');
  if (!isSplitPossible) return false;
  const hasSurplusCell =
    cells.length > table.expectedCellCount || table.headers[amountIndex + 1] === '';
  // A row that also omits its last cell has the expected length, and cents in a text column.
  const hasCentsAsText =
    currency.decimalCount === 2 &&
    /^\d\d$/.test(nextCell) &&
    TEXT_ROLES.includes(mapping[amountIndex + 1]);
  return hasSurplusCell || hasCentsAsText;
}

function isMisaligned(cells: readonly string[], amountIndex: number, layout: RowLayout): boolean {
  const surplusCells = cells.slice(layout.table.expectedCellCount);
  return surplusCells.some((cell) => cell !== '') || isAmountSplit(cells, amountIndex, layout);
}

/** Some banks continue a description on the next row and leave its other cells empty. */
function isContinuation(cells: readonly string[], mapping: ColumnMapping): boolean {
  return cells.every((cell, index) => cell === '' || mapping[index] === 'note');
}

export function extractRowFields(layout: RowLayout): RowFields[] {
  const { table, mapping, currency } = layout;
  const amountIndexes = listColumnIndexes(mapping, isAmountRole);
  const noteIndexes = listColumnIndexes(mapping, (role) => role === 'note');
  const headerCurrencies = table.headers.map(findHeaderCurrency);
  const titleCurrency = findTitleCurrency(table.titleText);

  function getCell(cells: readonly string[], role: ColumnRole): string {
    return cells[mapping.indexOf(role)] ?? '';
  }

  function extractFields(rowNumber: number, cells: readonly string[]): RowFields {
    const nonZeroIndexes = amountIndexes.filter(
      (index) => !PLACEHOLDER_PATTERN.test(cells[index] ?? ''),
    );
    const amountIndex = nonZeroIndexes[0] ?? amountIndexes.find((index) => cells[index]) ?? -1;
    const amountText = cells[amountIndex] ?? '';
    const amount = parseAmountCell(amountText, currency.code);
    const dateText = getCell(cells, 'date');
    const typeText = getCell(cells, 'type');
    return {
      rowNumber,
      misalignedText: isMisaligned(cells, amountIndex, layout) ? cells.join(table.delimiter) : null,
      dateText,
      date: parseDateCell(dateText),
      amountText,
      amount,
      hasDebitAndCredit: nonZeroIndexes.length > 1,
      typeText,
      namedType: parseTypeCell(typeText),
      amountType: TYPES_BY_ROLE[mapping[amountIndex] ?? 'amount'] ?? amount?.markedType ?? null,
      currencyMark:
        getCell(cells, 'currency') ||
        (amount?.currencyMark ?? headerCurrencies[amountIndex] ?? titleCurrency ?? null),
      categoryName: readText(getCell(cells, 'category')),
      paymentMethodName: readText(getCell(cells, 'paymentMethod')),
      note: joinNoteCells(cells, noteIndexes),
    };
  }

  const rows: RowFields[] = [];
  let previousRowNumber = 0;
  for (const { rowNumber, cells } of table.rows) {
    const previousRow = rowNumber === previousRowNumber + 1 ? rows.at(-1) : undefined;
    if (previousRow?.date && !table.isNativeFormat && isContinuation(cells, mapping)) {
      previousRow.note = `${previousRow.note} ${joinNoteCells(cells, noteIndexes)}`.trim();
    } else {
      rows.push(extractFields(rowNumber, cells));
    }
    previousRowNumber = rowNumber;
  }
  return rows;
}
