import { lazy, object } from 'yup';

import {
  RATE_DECIMAL_COUNT,
  suggestInstallmentAmount,
  type BaseLoanTerms,
  type LoanTerms,
} from './amortization';
import type { LocalDate } from './dates';
import { createAmountSchema, createTextSchema } from './fieldSchemas';
import type { LoanInput } from './loan';
import {
  validateAnnualRate,
  validateInstallmentAmount,
  validateMonthCount,
  validatePaidCount,
} from './loanValidation';
import { parseAmount, parseValidAmount } from './money';
import { validateDate, validateName, type ValidationResult } from './validation';

export interface LoanFormValues {
  name: string;
  principal: string;
  rate: string;
  monthCount: string;
  installment: string;
  /** While false, `installment` follows the suggestion. */
  isInstallmentOverridden: boolean;
  startDate: LocalDate;
  paidCount: string;
  categoryId: string;
  paymentMethodId: string;
  isCountedInNetWorth: boolean;
}

/** Formik passes blank fields to the schema as undefined. */
type TermTexts = Partial<Pick<LoanFormValues, 'principal' | 'rate' | 'monthCount' | 'installment'>>;

/** NaN for invalid text. */
function parseRate(text: string): number {
  return (parseAmount(text, RATE_DECIMAL_COUNT).amount ?? NaN) / 10 ** RATE_DECIMAL_COUNT;
}

/** 0 for blank text and NaN for anything but digits. */
export function parseCount(text: string): number {
  return /^\d*$/.test(text.trim()) ? Number(text) : NaN;
}

export function formatRate(annualRatePercent: number, decimalSeparator: string): string {
  return String(annualRatePercent).replace('.', decimalSeparator);
}

function validateRateText(text: string): ValidationResult {
  const { errorKey } = parseAmount(text, RATE_DECIMAL_COUNT);
  if (errorKey === 'validation.amountDecimals') return 'loans.validation.rateDecimals';
  return validateAnnualRate(parseRate(text));
}

/** Null until the principal, the rate and the duration are all valid. */
function parseBaseTerms(texts: TermTexts, decimalCount: number): BaseLoanTerms | null {
  const principalAmount = parseAmount(texts.principal ?? '', decimalCount).amount ?? 0;
  const annualRatePercent = parseRate(texts.rate ?? '');
  const monthCount = parseCount(texts.monthCount ?? '');
  const isValid =
    principalAmount > 0 &&
    validateAnnualRate(annualRatePercent) === null &&
    validateMonthCount(monthCount) === null;
  return isValid ? { principalAmount, annualRatePercent, monthCount } : null;
}

/** Null until the principal, the rate and the duration are all valid. */
export function suggestInstallmentForTexts(texts: TermTexts, decimalCount: number): number | null {
  const baseTerms = parseBaseTerms(texts, decimalCount);
  return baseTerms && suggestInstallmentAmount(baseTerms);
}

/** Null until all four terms are valid. */
export function parseLoanTerms(texts: TermTexts, decimalCount: number): LoanTerms | null {
  const baseTerms = parseBaseTerms(texts, decimalCount);
  const installmentAmount = parseAmount(texts.installment ?? '', decimalCount).amount;
  if (baseTerms === null || installmentAmount === undefined) return null;
  const terms = { ...baseTerms, installmentAmount };
  return validateInstallmentAmount(terms) === null ? terms : null;
}

// A field that depends on invalid terms reports nothing, because the invalid term does.
function createInstallmentSchema(texts: TermTexts, decimalCount: number) {
  const baseTerms = parseBaseTerms(texts, decimalCount);
  return createTextSchema((text) => {
    if (baseTerms === null) return null;
    const { amount, errorKey } = parseAmount(text, decimalCount);
    if (amount === undefined) return errorKey;
    return validateInstallmentAmount({ ...baseTerms, installmentAmount: amount });
  });
}

function createPaidCountSchema(texts: TermTexts, decimalCount: number) {
  const terms = parseLoanTerms(texts, decimalCount);
  return createTextSchema((text) => terms && validatePaidCount(parseCount(text), terms));
}

export function createLoanSchema(decimalCount: number) {
  return object({
    name: createTextSchema(validateName),
    principal: createAmountSchema(decimalCount),
    rate: createTextSchema(validateRateText),
    monthCount: createTextSchema((text) => validateMonthCount(parseCount(text))),
    installment: lazy((_text, { parent }) => createInstallmentSchema(parent, decimalCount)),
    startDate: createTextSchema(validateDate),
    paidCount: lazy((_text, { parent }) => createPaidCountSchema(parent, decimalCount)),
  });
}

/** For values that `createLoanSchema` has accepted. */
export function toLoanInput(values: LoanFormValues, decimalCount: number): LoanInput {
  return {
    name: values.name,
    principalAmount: parseValidAmount(values.principal, decimalCount),
    annualRatePercent: parseRate(values.rate),
    monthCount: parseCount(values.monthCount),
    installmentAmount: parseValidAmount(values.installment, decimalCount),
    startDate: values.startDate,
    paidInstallmentCount: parseCount(values.paidCount),
    categoryId: values.categoryId,
    paymentMethodId: values.paymentMethodId,
    isCountedInNetWorth: values.isCountedInNetWorth,
  };
}
