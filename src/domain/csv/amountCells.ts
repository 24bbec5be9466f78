import type { TransactionType } from '../transaction';
import { isCurrencyMark } from './currencyMarks';
import { chooseConvention, type Readings } from './readings';

export type DecimalSeparator = '.' | ',';

export interface AmountCell {
  /** Unsigned text with a decimal point, no grouping and no trailing zeros after the point. */
  readings: Readings<DecimalSeparator>;
  sign: '+' | '-' | null;
  /** The type that a CR or DR mark states. */
  markedType: TransactionType | null;
  currencyMark: string | null;
}

const MAX_CELL_LENGTH = 60;
const UNADORNED_PATTERN = /^[\d.,]*\d$/;
const PARTS_PATTERN = /^(\D*)(\d(?:[\d.,' ]*\d)?)(\D*)$/;
// Integer digits are ungrouped, in groups of three, or in the Indian groups of two and then three.
const NUMBER_PATTERNS: Record<DecimalSeparator, RegExp> = {
  '.': /^(\d*|[1-9]\d{0,2}(?:[,' ]\d{3})+|[1-9]\d?(?:,\d\d)+,\d{3})(?:\.(\d+))?$/,
  ',': /^(\d*|[1-9]\d{0,2}(?:[.' ]\d{3})+)(?:,(\d+))?$/,
};
const TYPE_MARK_PATTERN = /\b(?:cr|dr)\b\.?/i;

function readNumber(text: string, separator: DecimalSeparator): string | null {
  const match = NUMBER_PATTERNS[separator].exec(text);
  if (!match) return null;
  const integerDigits = match[1]?.replace(/\D/g, '') || '0';
  const fractionDigits = match[2]?.replace(/0+$/, '');
  return fractionDigits ? `${integerDigits}.${fractionDigits}` : integerDigits;
}

function parseNumber(text: string): AmountCell['readings'] | null {
  const readings = { '.': readNumber(text, '.'), ',': readNumber(text, ',') };
  return (readings['.'] ?? readings[',']) === null ? null : readings;
}

function normalizeAmountText(cell: string): string {
  return (
    cell
      .normalize('NFKC')
      .replace(/^'|[\u200e\u200f\u202a-\u202e]/g, '')
      .replace(/[\u2010-\u2015\u2212]/g, '-')
      .replace(/\u2019/g, "'")
      // "12.-" and "12,-" mean a whole amount, not a negative one.
      .replace(/(\d)[.,](?:-+|$)/, '$1')
      // ".50" gains a zero; the point in "Rs.50" belongs to the symbol.
      .replace(/^((?:\D*[^\da-z])?)([.,]\d)/i, (_, prefix, fraction) => `${prefix}0${fraction}`)
  );
}

/** Parses the text around the number. Null when any of it is not understood. */
function parseAffixes(prefix: string, suffix: string, recordCurrencyCode: string) {
  const isParenthesized = prefix.includes('(') && suffix.includes(')');
  const affixes = isParenthesized
    ? `${prefix.replace('(', '-')} ${suffix.replace(')', '')}`
    : `${prefix} ${suffix}`;
  const typeMark = TYPE_MARK_PATTERN.exec(affixes)?.[0].toLowerCase();
  const markedType: TransactionType = typeMark?.startsWith('c') ? 'income' : 'expense';
  const currencyMark = affixes
    .replace(TYPE_MARK_PATTERN, '')
    .replace(/[+-]/, '')
    .trim()
    .replace(/\.$/, '');
  if (currencyMark !== '' && !isCurrencyMark(currencyMark, recordCurrencyCode)) return null;
  return {
    sign: (/[+-]/.exec(affixes)?.[0] ?? null) as AmountCell['sign'],
    markedType: typeMark === undefined ? null : markedType,
    currencyMark: currencyMark || null,
  };
}

/** Null when `cell` is an amount with neither decimal separator. */
export function parseAmountCell(cell: string, recordCurrencyCode: string): AmountCell | null {
  if (cell.length > MAX_CELL_LENGTH) return null;
  if (UNADORNED_PATTERN.test(cell)) {
    const readings = parseNumber(cell);
    return readings && { readings, sign: null, markedType: null, currencyMark: null };
  }
  const [, prefix = '', number, suffix = ''] = PARTS_PATTERN.exec(normalizeAmountText(cell)) ?? [];
  if (number === undefined) return null;
  const readings = parseNumber(number);
  const affixes = parseAffixes(prefix, suffix, recordCurrencyCode);
  return readings && affixes && { readings, ...affixes };
}

interface SeparatorHints {
  decimalCount: number;
  isNativeFormat: boolean;
  delimiter: string;
}

/** For a file whose only separator is `mark`, always followed by three digits, as in "1,250". */
function inferFromHints(mark: DecimalSeparator, hints: SeparatorHints): DecimalSeparator | null {
  const { decimalCount, isNativeFormat, delimiter } = hints;
  if (decimalCount === 3) return isNativeFormat ? mark : null;
  if (decimalCount === 0 && mark === '.') return delimiter === ',' ? null : ',';
  if (decimalCount === 0) return '.';
  return isNativeFormat && mark === ',' && delimiter === ',' ? '.' : null;
}

/** Null means that the user has to choose. */
export function detectDecimalSeparator(
  rows: readonly { amountText: string; amount: AmountCell | null }[],
  hints: SeparatorHints | null,
): DecimalSeparator | null {
  const cells = rows.flatMap(({ amount }) => amount?.readings ?? []);
  const separator = chooseConvention(cells, '.', ',');
  if (separator !== null || hints === null) return separator;

  const hasPoint = rows.some(({ amountText }) => /\d\./.test(amountText));
  const hasComma = rows.some(({ amountText }) => /\d,/.test(amountText));
  const hasConflict = cells.some((readings) => readings['.'] === null || readings[','] === null);
  return hasConflict || hasPoint === hasComma ? null : inferFromHints(hasPoint ? '.' : ',', hints);
}
