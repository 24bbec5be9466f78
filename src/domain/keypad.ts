import type { TranslationKey } from '../i18n/translationKey';
import { LIMITS } from './limits';
import { divideRoundingHalfUp, formatDecimalAmount } from './money';
import { validateAmount, type ValidationResult } from './validation';

export type Digit = '0' | '1' | '2' | '3' | '4' | '5' | '6' | '7' | '8' | '9';
export type Operator = '+' | '−' | '×' | '÷';
export type KeypadKey = Digit | Operator | '.' | 'backspace' | 'clear';

export interface KeypadState {
  /** Decimal operands and operators without spaces, such as `9.50+3`. */
  expression: string;
  /** True for a prefilled amount, which the next digit replaces. */
  isPrefilled: boolean;
  /** Why the last key was refused. */
  refusalKey: ValidationResult;
}

export interface KeypadResult {
  /** In minor units. It can be out of range, and is 0 when there is no result. */
  amount: number;
  errorKey: ValidationResult;
}

interface Fraction {
  numerator: bigint;
  denominator: bigint;
}

const OPERATOR_PATTERN = /([+−×÷])/;
/** A multiplier or divisor is a rate, so the currency does not limit its precision. */
const MAX_FACTOR_DECIMAL_COUNT = 6;

export function createKeypadState(amount: number | null, decimalCount: number): KeypadState {
  const expression = amount === null ? '' : formatDecimalAmount(amount, decimalCount);
  return { expression, isPrefilled: amount !== null, refusalKey: null };
}

/** Operands at even indexes and operators at odd ones. A trailing operand can be ''. */
export function splitExpression(expression: string): string[] {
  return expression.split(OPERATOR_PATTERN);
}

function parseOperand(operand: string): Fraction {
  const [integerDigits = '', fractionDigits = ''] = operand.split('.');
  return {
    numerator: BigInt(`0${integerDigits}${fractionDigits}`),
    denominator: BigInt(`1${'0'.repeat(fractionDigits.length)}`),
  };
}

function removeTrailingOperator(expression: string): string {
  return OPERATOR_PATTERN.test(expression.slice(-1)) ? expression.slice(0, -1) : expression;
}

function validateLastOperand(expression: string, decimalCount: number): ValidationResult {
  const tokens = splitExpression(expression);
  const [integerDigits = '', fractionDigits = ''] = (tokens.at(-1) ?? '').split('.');
  if (Number(integerDigits) * 10 ** decimalCount > LIMITS.maxAmount) {
    return 'validation.amountTooLarge';
  }
  if (tokens.at(-2) === '×' || tokens.at(-2) === '÷') {
    const isTooPrecise = fractionDigits.length > MAX_FACTOR_DECIMAL_COUNT;
    return isTooPrecise ? 'transactionForm.factorDecimals' : null;
  }
  if (fractionDigits.length <= decimalCount) return null;
  return decimalCount === 0 ? 'validation.amountNoDecimals' : 'validation.amountDecimals';
}

function editExpression({ expression, isPrefilled }: KeypadState, key: KeypadKey): string {
  if (key === 'clear') return '';
  if (key === 'backspace') return expression.slice(0, -1);
  if (OPERATOR_PATTERN.test(key)) {
    return expression === '' ? '' : removeTrailingOperator(expression) + key;
  }

  const base = isPrefilled ? '' : expression;
  const operand = splitExpression(base).at(-1) ?? '';
  if (key !== '.') return (operand === '0' ? base.slice(0, -1) : base) + key;
  if (operand.includes('.')) return base;
  return base + (operand === '' ? '0.' : '.');
}

export function applyKey(state: KeypadState, key: KeypadKey, decimalCount: number): KeypadState {
  const expression = editExpression(state, key);
  const refusalKey = validateLastOperand(expression, decimalCount);
  return refusalKey === null
    ? { expression, isPrefilled: false, refusalKey }
    : { ...state, refusalKey };
}

/** The denominator is 0 after a division by zero. */
function calculateProduct(term: string): Fraction {
  const tokens = splitExpression(term);
  const product = parseOperand(tokens[0] ?? '');
  for (let index = 1; index < tokens.length; index += 2) {
    const { numerator, denominator } = parseOperand(tokens[index + 1] ?? '');
    const isDivision = tokens[index] === '÷';
    product.numerator *= isDivision ? denominator : numerator;
    product.denominator *= isDivision ? numerator : denominator;
  }
  return product;
}

/** The denominator is 0 after a division by zero. */
function calculateSum(expression: string): Fraction {
  const tokens = expression.split(/([+−])/);
  const sum = calculateProduct(tokens[0] ?? '');
  for (let index = 1; index < tokens.length; index += 2) {
    const { numerator, denominator } = calculateProduct(tokens[index + 1] ?? '');
    const signedNumerator = tokens[index] === '−' ? -numerator : numerator;
    sum.numerator = sum.numerator * denominator + signedNumerator * sum.denominator;
    sum.denominator *= denominator;
  }
  return sum;
}

function createFailure(errorKey: TranslationKey): KeypadResult {
  return { amount: 0, errorKey };
}

/** Calculates in exact fractions and rounds half up once. A trailing operator is ignored. */
export function evaluateExpression(expression: string, decimalCount: number): KeypadResult {
  if (expression === '') return createFailure('validation.amountRequired');
  const { numerator, denominator } = calculateSum(removeTrailingOperator(expression));
  if (denominator === 0n) return createFailure('transactionForm.divisionByZero');

  const amount = divideRoundingHalfUp(numerator * BigInt(10 ** decimalCount), denominator);
  if (!Number.isSafeInteger(amount)) return createFailure('validation.amountTooLarge');
  return { amount, errorKey: validateAmount(amount) };
}
