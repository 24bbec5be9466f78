import { findCurrency } from './currencies';
import { divideRoundingHalfUp, splitAmountDigits, type RecordCurrency } from './money';

export interface MoneyFormatOptions {
  /** Prefixes positive amounts with `+`. Zero never has a sign. */
  hasPlusSign?: boolean;
  /** Rounds to whole units, for chart labels. */
  isRounded?: boolean;
}

/** The segments of a formatted amount, in display order. */
export interface MoneyParts {
  sign: string;
  prefix: string;
  integer: string;
  /** Includes the decimal separator. */
  fraction: string;
  suffix: string;
}

export interface MoneyFormatter {
  symbol: string;
  decimalSeparator: string;
  format: (amount: number, options?: MoneyFormatOptions) => string;
  formatParts: (amount: number, options?: MoneyFormatOptions) => MoneyParts;
}

const MINUS_SIGN = '−';
const NO_BREAK_SPACE = '\u00a0';

export function joinMoneyParts({ sign, prefix, integer, fraction, suffix }: MoneyParts): string {
  return sign + prefix + integer + fraction + suffix;
}

// Hermes on iOS has no NumberFormat.formatToParts, so the locale's pattern is read from a sample.
function readCurrencyPattern(locale: string) {
  const sample = new Intl.NumberFormat(locale, { style: 'currency', currency: 'EUR' }).format(1.5);
  const [, leadingText = '', decimalSeparator = '.'] = /^(\D*)\d(\D)\d/.exec(sample) ?? [];
  return {
    decimalSeparator,
    isSymbolLeading: /€|EUR/.test(leadingText),
    hasSymbolSpace: /\s/.test(sample),
  };
}

export function createMoneyFormatter(
  languageTag: string,
  currency: RecordCurrency,
): MoneyFormatter {
  const locale = `${languageTag.split('-u-')[0]}-u-nu-latn`;
  const integerFormat = new Intl.NumberFormat(locale, { maximumFractionDigits: 0 });
  const { decimalSeparator, isSymbolLeading, hasSymbolSpace } = readCurrencyPattern(locale);
  const symbol = findCurrency(currency.code)?.symbol ?? currency.code;
  const spacing = hasSymbolSpace || /[A-Za-z]$/.test(symbol) ? NO_BREAK_SPACE : '';

  function formatParts(amount: number, options: MoneyFormatOptions = {}): MoneyParts {
    const decimalCount = options.isRounded ? 0 : currency.decimalCount;
    const value = options.isRounded
      ? divideRoundingHalfUp(amount, 10 ** currency.decimalCount)
      : amount;
    const { integerDigits, fractionDigits } = splitAmountDigits(value, decimalCount);
    const positiveSign = options.hasPlusSign && value > 0 ? '+' : '';
    return {
      sign: value < 0 ? MINUS_SIGN : positiveSign,
      prefix: isSymbolLeading ? symbol + spacing : '',
      integer: integerFormat.format(Number(integerDigits)),
      fraction: decimalCount > 0 ? decimalSeparator + fractionDigits : '',
      suffix: isSymbolLeading ? '' : spacing + symbol,
    };
  }

  return {
    symbol,
    decimalSeparator,
    formatParts,
    format: (amount, options) => joinMoneyParts(formatParts(amount, options)),
  };
}
