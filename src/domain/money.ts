import type { TranslationKey } from '../i18n/translationKey';
import { LIMITS } from './limits';

/** The currency of all records. `decimalCount` can exceed the ISO value after a currency change. */
export interface RecordCurrency {
  code: string;
  decimalCount: number;
}

export type AmountParseResult =
  { amount: number; errorKey?: undefined } | { amount?: undefined; errorKey: TranslationKey };

const DECIMAL_PATTERN = /^(\d*)(?:[.,](\d*))?$/;

/** Converts unsigned decimal text with `.` or `,` to minor units without floating-point arithmetic. */
export function parseAmount(text: string, decimalCount: number): AmountParseResult {
  const trimmedText = text.trim();
  if (trimmedText === '') return { errorKey: 'validation.amountRequired' };

  const [, integerDigits = '', fractionDigits = ''] = DECIMAL_PATTERN.exec(trimmedText) ?? [];
  if (integerDigits === '' && fractionDigits === '')
    return { errorKey: 'validation.amountInvalid' };
  if (fractionDigits.length > decimalCount) {
    return {
      errorKey: decimalCount === 0 ? 'validation.amountNoDecimals' : 'validation.amountDecimals',
    };
  }

  const amount = Number(integerDigits + fractionDigits.padEnd(decimalCount, '0'));
  return amount > LIMITS.maxAmount ? { errorKey: 'validation.amountTooLarge' } : { amount };
}

/** Like `parseAmount`, for text that a form schema has already accepted. */
export function parseValidAmount(text: string, decimalCount: number): number {
  const { amount, errorKey } = parseAmount(text, decimalCount);
  if (amount === undefined) throw new Error(`text is not a valid amount: ${errorKey}`);
  return amount;
}

/** Splits the absolute value of `amount` into the digits before and after the decimal point. */
export function splitAmountDigits(amount: number, decimalCount: number) {
  const digits = String(Math.abs(amount)).padStart(decimalCount + 1, '0');
  const pointIndex = digits.length - decimalCount;
  return { integerDigits: digits.slice(0, pointIndex), fractionDigits: digits.slice(pointIndex) };
}

/** Formats minor units without symbol or grouping, for input fields and CSV cells. */
export function formatDecimalAmount(amount: number, decimalCount: number, separator = '.'): string {
  const { integerDigits, fractionDigits } = splitAmountDigits(amount, decimalCount);
  const sign = amount < 0 ? '-' : '';
  return sign + integerDigits + (decimalCount > 0 ? separator + fractionDigits : '');
}

/** Exact division that rounds half away from zero. `divisor` must be positive. */
export function divideRoundingHalfUp(dividend: number | bigint, divisor: number | bigint): number {
  const signedDividend = BigInt(dividend);
  const magnitude = signedDividend < 0n ? -signedDividend : signedDividend;
  const quotient = (2n * magnitude + BigInt(divisor)) / (2n * BigInt(divisor));
  return Number(signedDividend < 0n ? -quotient : quotient);
}

export function sumAmounts<Item>(
  items: readonly Item[],
  getAmount: (item: Item) => number,
): number {
  return items.reduce((total, item) => total + getAmount(item), 0);
}

/** `part` as a whole percentage of `total`, or null when `total` is not positive. */
export function calculatePercent(part: number, total: number): number | null {
  return total > 0 ? divideRoundingHalfUp(BigInt(part) * 100n, total) : null;
}

/** The change from `previous` to `current` in whole percent, or null for a zero base. */
export function calculatePercentChange(current: number, previous: number): number | null {
  return calculatePercent(current - previous, previous);
}
