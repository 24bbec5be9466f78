import { normalizeText } from '../text';
import { CSV_HEADER } from './csvFormat';
import { findHeaderCurrency, isCurrencyCode } from './currencyMarks';

export const COLUMN_ROLES = [
  'date',
  'amount',
  'debit',
  'credit',
  'type',
  'note',
  'category',
  'paymentMethod',
  'currency',
] as const;

export type ColumnRole = (typeof COLUMN_ROLES)[number];

/** The role of each column, or null for an ignored one. Only 'note' can occur more than once. */
export type ColumnMapping = readonly (ColumnRole | null)[];

// Each entry claims the column whose header comes first in its list. There are two 'note' entries
// so that a payee and a memo are both kept.
const KNOWN_HEADERS: [ColumnRole, string][] = [
  [
    'date',
    'date, transaction date, trans date, txn date, date of transaction, booking date, ' +
      'date time, date and time, started date, posted date, posting date, post date, ' +
      'date posted, completed date, payment date, entry date, value date, timestamp',
  ],
  ['amount', 'amount, transaction amount, net amount, value, sum, cost, price'],
  [
    'debit',
    'debit, debits, debit amount, amount debit, withdrawal, withdrawals, withdrawal amount, ' +
      'withdrawal amt, outflow, money out, paid out, amount out, out, expense, expenses, spent',
  ],
  [
    'credit',
    'credit, credits, credit amount, amount credit, deposit, deposits, deposit amount, ' +
      'deposit amt, inflow, money in, paid in, amount in, in, income, received',
  ],
  [
    'type',
    'income expense, expense income, debit credit, credit debit, debit or credit, dr cr, cr dr, ' +
      'credit debit indicator, direction, in out, type, transaction type, txn type',
  ],
  [
    'note',
    'payee, description, transaction description, merchant, merchant name, partner name, ' +
      'counterparty, name, details, transaction details, narrative, narration, particulars, title',
  ],
  ['note', 'note, notes, memo, payment reference, comment, comments, remarks'],
  ['category', 'category, category name, spending category'],
  ['paymentMethod', 'payment method, method, payment mode, payment type, paid with, paid by'],
  ['currency', 'currency, currency code, ccy'],
];

const FOREIGN_CURRENCY_HEADER_PATTERN = /original|foreign|local/i;

/** Drops case, spacing, punctuation, a currency and a date pattern: "Amount (EUR)" is "amount". */
function getHeaderKey(header: string): string {
  const currencyMark = findHeaderCurrency(header);
  const text = currencyMark
    ? header.replace(/^(amount|value) in (?!\()/i, '$1 ').replace(currencyMark, '')
    : header;
  return normalizeText(text)
    .replace(/\([dmy\W]+\)$/, '')
    .replace(/[^a-z0-9\u00c0-\u1fff\u3040-\ud7ff]/g, '');
}

const KNOWN_HEADER_KEYS = KNOWN_HEADERS.map(([role, names]) => ({
  role,
  keys: names.split(',').map((name) => name.replace(/ /g, '')),
}));
const NATIVE_HEADER_KEYS = CSV_HEADER.map(getHeaderKey);

/** Whether `headers` include every column of Pennyfern's own format. */
export function isNativeHeader(headers: readonly string[]): boolean {
  const headerKeys = headers.map(getHeaderKey);
  return NATIVE_HEADER_KEYS.every((key) => headerKeys.includes(key));
}

/** A role for which two columns have the same header stays unassigned, so that the user chooses. */
export function mapHeaders(headers: readonly string[]): ColumnMapping {
  const headerKeys = headers.map(getHeaderKey);
  const isNative = isNativeHeader(headers);
  const mapping: (ColumnRole | null)[] = headers.map(() => null);
  for (const { role, keys } of KNOWN_HEADER_KEYS) {
    const key = keys.find(
      (candidate) =>
        headerKeys.includes(candidate) &&
        (!isNative || role === 'currency' || NATIVE_HEADER_KEYS.includes(candidate)),
    );
    if (key === undefined) continue;
    const index = headerKeys.indexOf(key);
    const isRepeated = headerKeys.lastIndexOf(key) !== index;
    if (!isRepeated || role === 'note') mapping[index] = role;
  }

  const hasBothSides = mapping.includes('debit') && mapping.includes('credit');
  if (hasBothSides) return mapping.map((role) => (role === 'amount' ? null : role));
  const amountIndex = mapping.indexOf('amount');
  return amountIndex === -1 ? mapping : assignColumnRole(mapping, amountIndex, 'amount');
}

/** Like `mapHeaders`, and also finds a currency column by its values, whatever its header. */
export function detectColumnMapping(
  headers: readonly string[],
  rows: readonly { cells: readonly string[] }[],
): ColumnMapping {
  const mapping = mapHeaders(headers);
  if (mapping.includes('currency')) return mapping;
  const currencyIndex = headers.findIndex(
    (header, index) =>
      mapping[index] === null &&
      !FOREIGN_CURRENCY_HEADER_PATTERN.test(header) &&
      rows.every(({ cells }) => isCurrencyCode(cells[index] ?? '')),
  );
  return currencyIndex === -1 ? mapping : assignColumnRole(mapping, currencyIndex, 'currency');
}

export function isAmountRole(role: ColumnRole | null): boolean {
  return role === 'amount' || role === 'debit' || role === 'credit';
}

function areRolesExclusive(first: ColumnRole | null, second: ColumnRole | null): boolean {
  if (first === second) return first !== 'note';
  return isAmountRole(first) && isAmountRole(second) && (first === 'amount' || second === 'amount');
}

/** Gives column `columnIndex` the `role`, and unassigns the columns that it replaces. */
export function assignColumnRole(
  mapping: ColumnMapping,
  columnIndex: number,
  role: ColumnRole | null,
): ColumnMapping {
  return mapping.map((currentRole, index) => {
    if (index === columnIndex) return role;
    return areRolesExclusive(currentRole, role) ? null : currentRole;
  });
}

/** The first required role that `mapping` lacks, or null when it is complete. */
export function findMissingRole(mapping: ColumnMapping): 'date' | 'amount' | null {
  if (!mapping.includes('date')) return 'date';
  return mapping.some(isAmountRole) ? null : 'amount';
}
