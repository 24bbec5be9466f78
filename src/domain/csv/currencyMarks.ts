import { CURRENCIES, findCurrency } from '../currencies';

const CURRENCY_CODES = new Set(CURRENCIES.map(({ code }) => code));
const CURRENCY_SYMBOLS = new Set(CURRENCIES.map(({ symbol }) => symbol.toUpperCase()));
const QUALIFIED_DOLLAR_PATTERN = /^[A-Z]{1,3}\$$/;
const SINGLE_LETTER_PATTERN = /^[A-Z]$/;

export function isCurrencyCode(text: string): boolean {
  return CURRENCY_CODES.has(text.toUpperCase());
}

/** Whether `mark`, a code or a symbol, can stand for the currency `code`. */
export function isMarkOfCurrency(mark: string, code: string): boolean {
  const text = mark.toUpperCase();
  const symbol = findCurrency(code)?.symbol.toUpperCase() ?? code;
  if (text === code || text === symbol) return true;
  if (text === '$') return symbol.endsWith('$');
  return (
    QUALIFIED_DOLLAR_PATTERN.test(text) && symbol === '$' && code.startsWith(text.slice(0, -1))
  );
}

/** A single letter counts only as the symbol of `recordCurrencyCode`: "5k" is not 5 kyats. */
export function isCurrencyMark(mark: string, recordCurrencyCode: string): boolean {
  const text = mark.toUpperCase();
  if (SINGLE_LETTER_PATTERN.test(text)) return isMarkOfCurrency(text, recordCurrencyCode);
  return isCurrencyCode(text) || CURRENCY_SYMBOLS.has(text) || QUALIFIED_DOLLAR_PATTERN.test(text);
}

/** The currency in a header such as "Amount (EUR)" or "Paid out £". */
export function findHeaderCurrency(header: string): string | undefined {
  return header.split(/[\s()[\]_]+/).find((word) => isCurrencyMark(word, ''));
}

/** The currency in a title row such as "Account currency: USD". */
export function findTitleCurrency(titleText: string): string | undefined {
  const code = /currency\W+([a-z]{3})\b/i.exec(titleText)?.[1];
  return code !== undefined && isCurrencyCode(code) ? code : undefined;
}
