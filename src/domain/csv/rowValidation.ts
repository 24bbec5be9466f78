import type { csv } from '../../i18n/en/csv';
import type { LocalDate } from '../dates';
import { LIMITS } from '../limits';
import { parseAmount } from '../money';
import type { TransactionType } from '../transaction';
import { validateTransactionDate } from '../validation';
import type { FileConventions } from './fileConventions';
import type { RowFields } from './rowFields';
import { getStatedType } from './signConvention';

export interface ValidRow {
  rowNumber: number;
  date: LocalDate;
  type: TransactionType;
  amount: number;
  /** Empty when the row has none, like `paymentMethodName`. */
  categoryName: string;
  paymentMethodName: string;
  note: string;
  isTypeFromSign: boolean;
  isTextShortened: boolean;
}

export interface InvalidRow {
  rowNumber: number;
  reason: keyof typeof csv.reasons;
  /** The offending cell text. */
  value: string;
}

export interface RowRules extends FileConventions {
  decimalCount: number;
  latestDate: LocalDate;
  /** Whether over-long text is cut to its limit. Otherwise it makes the row invalid. */
  shouldShortenText: boolean;
}

type RowProblem = Omit<InvalidRow, 'rowNumber'>;

// A spreadsheet's day count is not converted, because the file does not say from which epoch it runs.
const DATE_SERIAL_PATTERN = /^\d{5}(?:[.,]\d+)?$/;

function readDate({ date, dateText: value }: RowFields, rules: RowRules): LocalDate | RowProblem {
  if (value === '') return { reason: 'dateMissing', value };
  if (date === null)
    return { reason: DATE_SERIAL_PATTERN.test(value) ? 'dateSerial' : 'dateInvalid', value };
  const localDate = date[rules.dateOrder];
  if (localDate === null) return { reason: 'dateOrder', value };
  const isInRange = validateTransactionDate(localDate, rules.latestDate) === null;
  return isInRange ? localDate : { reason: 'dateOutOfRange', value };
}

function readAmount(row: RowFields, rules: RowRules): number | RowProblem {
  const value = row.amountText;
  if (row.hasDebitAndCredit) return { reason: 'debitAndCredit', value };
  if (row.amount === null)
    return { reason: value === '' ? 'amountMissing' : 'amountInvalid', value };
  const decimalText = row.amount.readings[rules.decimalSeparator];
  if (decimalText === null) return { reason: 'amountSeparator', value };

  const { amount, errorKey } = parseAmount(decimalText, rules.decimalCount);
  if (errorKey === 'validation.amountTooLarge') return { reason: 'amountTooLarge', value };
  if (amount === undefined) return { reason: 'amountDecimals', value };
  return amount === 0 ? { reason: 'amountZero', value } : amount;
}

function readType(row: RowFields, rules: RowRules): TransactionType | RowProblem {
  const isNegative = row.amount?.sign === '-';
  const type = getStatedType(row);
  if (type === null) {
    if (rules.sign.isSignMeaningful)
      return isNegative === rules.isSignFlipped ? 'income' : 'expense';
    return { reason: row.typeText === '' ? 'typeMissing' : 'typeInvalid', value: row.typeText };
  }
  const isConsistent =
    isNegative === rules.sign.isNegativeByType[type] && (row.namedType ?? type) === type;
  return isConsistent ? type : { reason: 'signConflict', value: row.amountText };
}

function findOverlongText({ note, categoryName, paymentMethodName }: RowFields): RowProblem | null {
  if (note.length > LIMITS.maxNoteLength) return { reason: 'noteTooLong', value: note };
  const name = categoryName.length > LIMITS.maxShortNameLength ? categoryName : paymentMethodName;
  return name.length > LIMITS.maxShortNameLength ? { reason: 'nameTooLong', value: name } : null;
}

/** Collapses whitespace and cuts `text` to `maxLength` with an ellipsis, between code points. */
export function shortenText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  const collapsedText = text.replace(/\s+/g, ' ');
  if (collapsedText.length <= maxLength) return collapsedText;
  return `${collapsedText.slice(0, maxLength - 1).replace(/[\ud800-\udbff ]$/, '')}…`;
}

function findRowProblem(row: RowFields, rules: RowRules): RowProblem | null {
  if (row.misalignedText !== null) return { reason: 'extraCells', value: row.misalignedText };
  if (row.namedType === 'transfer') return { reason: 'transfer', value: row.typeText };
  if (row.currencyMark !== null && rules.skippedCurrencyMarks.includes(row.currencyMark)) {
    return { reason: 'otherCurrency', value: row.currencyMark };
  }
  return rules.shouldShortenText ? null : findOverlongText(row);
}

export function validateRow(row: RowFields, rules: RowRules): ValidRow | InvalidRow {
  const { rowNumber } = row;
  const problem = findRowProblem(row, rules);
  if (problem !== null) return { rowNumber, ...problem };
  const date = readDate(row, rules);
  if (typeof date === 'object') return { rowNumber, ...date };
  const amount = readAmount(row, rules);
  if (typeof amount === 'object') return { rowNumber, ...amount };
  const type = readType(row, rules);
  if (typeof type === 'object') return { rowNumber, ...type };

  return {
    rowNumber,
    date,
    type,
    amount,
    categoryName: shortenText(row.categoryName, LIMITS.maxShortNameLength),
    paymentMethodName: shortenText(row.paymentMethodName, LIMITS.maxShortNameLength),
    note: shortenText(row.note, LIMITS.maxNoteLength),
    isTypeFromSign: getStatedType(row) === null,
    isTextShortened: findOverlongText(row) !== null,
  };
}
