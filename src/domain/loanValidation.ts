import {
  calculateAmortizationSchedule,
  calculateMonthlyInterest,
  RATE_DECIMAL_COUNT,
  type LoanTerms,
} from './amortization';
import { LIMITS } from './limits';
import type { LoanInput } from './loan';
import {
  assertValid,
  validateAmount,
  validateDate,
  validateName,
  type ValidationResult,
} from './validation';

const MAX_LOAN_MONTH_COUNT = 480;
const MAX_ANNUAL_RATE_PERCENT = 100;

export function validateAnnualRate(annualRatePercent: number): ValidationResult {
  const isInRange = annualRatePercent >= 0 && annualRatePercent <= MAX_ANNUAL_RATE_PERCENT;
  if (!isInRange) return 'loans.validation.rateRange';
  const roundedRate = Number(annualRatePercent.toFixed(RATE_DECIMAL_COUNT));
  return roundedRate === annualRatePercent ? null : 'loans.validation.rateDecimals';
}

export function validateMonthCount(monthCount: number): ValidationResult {
  const isInRange = monthCount >= 1 && monthCount <= MAX_LOAN_MONTH_COUNT;
  return isInRange && Number.isInteger(monthCount) ? null : 'loans.validation.monthCount';
}

/** Requires the other members of `terms` to be valid. */
export function validateInstallmentAmount(terms: LoanTerms): ValidationResult {
  const amountErrorKey = validateAmount(terms.installmentAmount);
  if (amountErrorKey !== null) return amountErrorKey;

  const firstInterest = calculateMonthlyInterest(terms.principalAmount, terms.annualRatePercent);
  if (terms.installmentAmount <= firstInterest) return 'loans.validation.installmentTooLow';

  const lastAmount = calculateAmortizationSchedule(terms).at(-1)?.amount ?? 0;
  return lastAmount > LIMITS.maxAmount ? 'loans.validation.lastInstallmentTooLarge' : null;
}

export function validatePaidCount(paidCount: number, terms: LoanTerms): ValidationResult {
  if (!Number.isInteger(paidCount) || paidCount < 0) return 'loans.validation.paidCountInvalid';
  const installmentCount = calculateAmortizationSchedule(terms).length;
  return paidCount > installmentCount ? 'loans.validation.paidCountTooHigh' : null;
}

export function assertValidLoan(input: LoanInput): void {
  assertValid('name', validateName(input.name));
  assertValid('principalAmount', validateAmount(input.principalAmount));
  assertValid('annualRatePercent', validateAnnualRate(input.annualRatePercent));
  assertValid('monthCount', validateMonthCount(input.monthCount));
  assertValid('installmentAmount', validateInstallmentAmount(input));
  assertValid('startDate', validateDate(input.startDate));
  assertValid('paidInstallmentCount', validatePaidCount(input.paidInstallmentCount, input));
}
