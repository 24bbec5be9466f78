import { string } from 'yup';

import type { TranslationKey } from '../i18n/translationKey';
import { parseAmount } from './money';
import { validateAmount, type ValidationResult } from './validation';

/** Wraps a validator as a yup schema whose error message is a translation key. */
export function createTextSchema(validateText: (text: string) => ValidationResult) {
  return string().test((text, context) => {
    const errorKey = validateText(text ?? '');
    return errorKey === null || context.createError({ message: errorKey });
  });
}

export function createAmountSchema(
  decimalCount: number,
  { isZeroAllowed = false, isOptional = false } = {},
) {
  return createTextSchema((text) => {
    if (isOptional && text.trim() === '') return null;
    const { amount, errorKey } = parseAmount(text, decimalCount);
    return amount === undefined ? errorKey : validateAmount(amount, { isZeroAllowed });
  });
}

export function createIntegerSchema(min: number, max: number, errorKey: TranslationKey) {
  return createTextSchema((text) => {
    const isInRange = /^\d+$/.test(text.trim()) && Number(text) >= min && Number(text) <= max;
    return isInRange ? null : errorKey;
  });
}

export function createRequiredSchema(errorKey: TranslationKey) {
  return createTextSchema((text) => (text === '' ? errorKey : null));
}
