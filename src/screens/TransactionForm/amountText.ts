import { splitExpression, type KeypadResult } from '../../domain/keypad';
import type { MoneyFormatter, MoneyParts } from '../../domain/moneyFormatter';

/** `9.50 + 3` with the locale's decimal separator, or null for a single operand. */
export function formatCalculation(expression: string, decimalSeparator: string): string | null {
  const tokens = splitExpression(expression);
  return tokens.length > 1 ? tokens.join(' ').trim().replace(/\./g, decimalSeparator) : null;
}

/** A calculation shows its full result; a single operand shows only the decimals typed so far. */
export function formatEntryParts(
  expression: string,
  { amount }: KeypadResult,
  formatter: MoneyFormatter,
): MoneyParts {
  const parts = formatter.formatParts(amount);
  if (splitExpression(expression).length > 1) return parts;
  const fractionDigits = expression.split('.')[1];
  const fraction = fractionDigits === undefined ? '' : formatter.decimalSeparator + fractionDigits;
  return { ...parts, fraction };
}
