import type { TranslationKey } from '../i18n/translationKey';
import { AppError } from './appError';
import { addMonthsToDate, isValidLocalDate, type LocalDate } from './dates';
import { LIMITS } from './limits';

/** The message key of the violated rule, or null for a valid value. */
export type ValidationResult = TranslationKey | null;

export function validateAmount(amount: number, { isZeroAllowed = false } = {}): ValidationResult {
  if (amount > LIMITS.maxAmount) return 'validation.amountTooLarge';
  if (!Number.isInteger(amount)) return 'validation.amountInvalid';
  return amount > 0 || (isZeroAllowed && amount === 0) ? null : 'validation.amountNotPositive';
}

export function validateName(name: string): ValidationResult {
  if (name.trim() === '') return 'validation.nameRequired';
  return name.trim().length > LIMITS.maxNameLength ? 'validation.nameTooLong' : null;
}

/** For category and payment method names. */
export function validateShortName(name: string): ValidationResult {
  const isTooLong = name.trim().length > LIMITS.maxShortNameLength;
  return isTooLong ? 'validation.shortNameTooLong' : validateName(name);
}

export function validateNote(note: string): ValidationResult {
  return note.trim().length > LIMITS.maxNoteLength ? 'validation.noteTooLong' : null;
}

export function validateDate(date: LocalDate): ValidationResult {
  if (!isValidLocalDate(date) || date > LIMITS.maxDate) return 'validation.dateInvalid';
  return date < LIMITS.minDate ? 'validation.dateTooEarly' : null;
}

export function getLatestTransactionDate(today: LocalDate): LocalDate {
  return addMonthsToDate(today, 12);
}

export function validateTransactionDate(date: LocalDate, latestDate: LocalDate): ValidationResult {
  return validateDate(date) ?? (date > latestDate ? 'validation.dateTooLate' : null);
}

export function assertValid(fieldName: string, result: ValidationResult): void {
  if (result !== null) throw new AppError(result, `${fieldName} violates ${result}`);
}

/** Returns `record`, or throws the "no longer exists" error when it is null. */
export function requireRecord<Value>(record: Value | null, recordName: string, id: string): Value {
  if (record === null) throw new AppError('errors.notFound', `${recordName} id ${id} not found`);
  return record;
}
