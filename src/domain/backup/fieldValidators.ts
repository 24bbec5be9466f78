import { findCurrency } from '../currencies';
import { isValidLocalDate } from '../dates';
import { validateDate } from '../validation';
import { isReceiptName } from './archiveEntries';

export type FieldValidator = (value: unknown) => boolean;

const TIMESTAMP_PATTERN = /^.{10}T([01]\d|2[0-3]):[0-5]\d:[0-5]\d(\.\d{3})?Z$/;
const MAX_ID_LENGTH = 100;

export function allowNull(isValid: FieldValidator): FieldValidator {
  return (value) => value === null || isValid(value);
}

export function isText(value: unknown): value is string {
  return typeof value === 'string';
}

export function isNumber(value: unknown): boolean {
  return Number.isFinite(value);
}

export function isInteger(value: unknown): value is number {
  return Number.isSafeInteger(value);
}

export function isSequence(value: unknown): boolean {
  // The upper bound leaves room for the sequence numbers of later transactions.
  return isInteger(value) && value > 0 && value < Number.MAX_SAFE_INTEGER / 2;
}

export function isId(value: unknown): boolean {
  return isText(value) && value !== '' && value.length <= MAX_ID_LENGTH;
}

export function isName(value: unknown): boolean {
  return isText(value) && value.trim() !== '';
}

export function isDate(value: unknown): boolean {
  return isText(value) && validateDate(value) === null;
}

/** A computed date, such as a next due date, can lie past the latest date that a user can enter. */
export function isComputedDate(value: unknown): boolean {
  return isText(value) && isValidLocalDate(value);
}

export function isMonth(value: unknown): boolean {
  return isText(value) && isDate(`${value}-01`);
}

export function isTimestamp(value: unknown): value is string {
  return isText(value) && TIMESTAMP_PATTERN.test(value) && isValidLocalDate(value.slice(0, 10));
}

export function isColor(value: unknown): value is string {
  return isText(value) && /^#[0-9a-f]{6}$/i.test(value);
}

export function isIconName(value: unknown): boolean {
  return isText(value) && /^[a-z0-9-]{1,60}$/.test(value);
}

export function isCurrencyCode(value: unknown): boolean {
  return isText(value) && findCurrency(value) !== undefined;
}

/** JSON text without whitespace, because queries compare the column with '[]'. */
export function isReceiptNameList(value: unknown): boolean {
  try {
    const names: unknown = JSON.parse(value as string);
    return Array.isArray(names) && names.every(isReceiptName) && JSON.stringify(names) === value;
  } catch {
    return false;
  }
}
