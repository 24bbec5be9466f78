import {
  calculateAmortizationSchedule,
  calculateMonthlyInterest,
  RATE_DECIMAL_COUNT,
  sumInterest,
  type Installment,
  type LoanTerms,
} from './amortization';
import { addDaysToDate, type LocalDate } from './dates';
import type { Due, DueQuery } from './due';
import { LIMITS } from './limits';
import { sumAmounts } from './money';
import { countOccurrencesBefore, getOccurrenceDate, type Schedule } from './schedule';
import type { TransactionInput } from './transaction';
import {
  assertValid,
  validateAmount,
  validateDate,
  validateName,
  type ValidationResult,
} from './validation';

const MAX_LOAN_MONTH_COUNT = 480;
const MAX_ANNUAL_RATE_PERCENT = 100;
const LOAN_REMINDER_DAYS = 3;
const EXTRA_AMOUNT_RATIOS = [0.1, 0.25, 0.5];

export interface Loan extends LoanTerms {
  id: string;
  name: string;
  /** The first instalment is due one month later. */
  startDate: LocalDate;
  paidInstallmentCount: number;
  categoryId: string;
  paymentMethodId: string;
  isCountedInNetWorth: boolean;
}

export type LoanInput = Omit<Loan, 'id'>;

/** A payment recorded in the app. Instalments paid before the loan was entered have none. */
export interface LoanPayment {
  loanId: string;
  installmentNumber: number;
  paidDate: LocalDate;
  /** The expense that the payment created. The user may have deleted it since. */
  transactionId: string | null;
}

export type InstallmentStatus = 'paid' | 'overdue' | 'next' | 'scheduled';

export interface LoanSummary {
  loan: Loan;
  /** Below `loan.monthCount` when the instalment ends the loan early. */
  installmentCount: number;
  paidCount: number;
  remainingCount: number;
  outstandingAmount: number;
  /** The share of the principal that is repaid, rounded down so that only a closed loan has 100. */
  repaidPercent: number;
  paidInterestAmount: number;
  remainingInterestAmount: number;
  /** Null when the loan is closed. */
  nextInstallment: Installment | null;
  endDate: LocalDate;
}

function getLoanSchedule({ startDate }: Pick<Loan, 'startDate'>): Schedule {
  return { anchorDate: startDate, frequency: 'monthly' };
}

export function getInstallmentDate(loan: Pick<Loan, 'startDate'>, number: number): LocalDate {
  return getOccurrenceDate(getLoanSchedule(loan), number);
}

/** The number of instalment dates up to and including `date`, regardless of the duration. */
export function countInstallmentsDueBy(loan: Pick<Loan, 'startDate'>, date: LocalDate): number {
  const occurrenceCount = countOccurrencesBefore(getLoanSchedule(loan), addDaysToDate(date, 1));
  // Occurrence 0 is startDate, on which nothing is due.
  return Math.max(0, occurrenceCount - 1);
}

/** Meaningful only while the loan is open. */
export function getNextDueDate({ loan, paidCount }: LoanSummary): LocalDate {
  return getInstallmentDate(loan, paidCount + 1);
}

export function getInstallmentStatus(
  { loan, paidCount }: LoanSummary,
  number: number,
  today: LocalDate,
): InstallmentStatus {
  if (number <= paidCount) return 'paid';
  if (getInstallmentDate(loan, number) < today) return 'overdue';
  return number === paidCount + 1 ? 'next' : 'scheduled';
}

export function calculateOutstandingAmount(terms: LoanTerms, paidCount: number): number {
  const paidInstallments = calculateAmortizationSchedule(terms, paidCount);
  return paidInstallments.at(-1)?.outstandingAmount ?? terms.principalAmount;
}

function isLoanOpen(loan: Loan): boolean {
  return calculateOutstandingAmount(loan, loan.paidInstallmentCount) > 0;
}

/** The sum of the regular instalments of the open loans among `loans`. */
export function sumMonthlyInstallments(loans: readonly Loan[]): number {
  return sumAmounts(loans.filter(isLoanOpen), (loan) => loan.installmentAmount);
}

export function summarizeLoan(loan: Loan): LoanSummary {
  const installments = calculateAmortizationSchedule(loan);
  const paidInstallments = installments.slice(0, loan.paidInstallmentCount);
  const remainingInstallments = installments.slice(loan.paidInstallmentCount);
  const repaidAmount = sumAmounts(paidInstallments, (installment) => installment.principalAmount);
  return {
    loan,
    installmentCount: installments.length,
    paidCount: paidInstallments.length,
    remainingCount: remainingInstallments.length,
    outstandingAmount: loan.principalAmount - repaidAmount,
    repaidPercent: Math.floor((repaidAmount * 100) / loan.principalAmount),
    paidInterestAmount: sumInterest(paidInstallments),
    remainingInterestAmount: sumInterest(remainingInstallments),
    nextInstallment: remainingInstallments[0] ?? null,
    endDate: getInstallmentDate(loan, installments.length),
  };
}

export interface InstallmentYear {
  year: string;
  installments: Installment[];
}

export function groupInstallmentsByYear(
  loan: Loan,
  installments: readonly Installment[],
): InstallmentYear[] {
  const groups: InstallmentYear[] = [];
  for (const installment of installments) {
    const year = getInstallmentDate(loan, installment.number).slice(0, 4);
    const lastGroup = groups.at(-1);
    if (lastGroup?.year === year) lastGroup.installments.push(installment);
    else groups.push({ year, installments: [installment] });
  }
  return groups;
}

/** The unpaid instalments of `loan` that match `query`, oldest first. */
export function listUnpaidInstallmentDues(loan: Loan, query: DueQuery): Due[] {
  const lastNumber = Math.min(
    countInstallmentsDueBy(loan, query.endDate),
    loan.paidInstallmentCount + (query.maxCountPerSource ?? Infinity),
  );
  return calculateAmortizationSchedule(loan, lastNumber)
    .slice(loan.paidInstallmentCount)
    .map(({ number, amount }) => ({
      source: 'loan',
      sourceId: loan.id,
      name: loan.name,
      amount,
      date: getInstallmentDate(loan, number),
      categoryId: loan.categoryId,
      reminderDays: LOAN_REMINDER_DAYS,
    }));
}

export function createPaymentExpense(
  loan: Loan,
  amount: number,
  date: LocalDate,
): TransactionInput {
  const { id, name, categoryId, paymentMethodId } = loan;
  return { type: 'expense', amount, date, categoryId, paymentMethodId, note: name, loanId: id };
}

export interface ExtraPaymentEffect {
  savedMonthCount: number;
  savedInterestAmount: number;
  endDate: LocalDate;
}

/** The effect of adding `extraAmount` to every unpaid instalment. */
export function simulateExtraPayment(
  summary: LoanSummary,
  extraAmount: number,
): ExtraPaymentEffect {
  const { loan, paidCount } = summary;
  const installments = calculateAmortizationSchedule({
    principalAmount: summary.outstandingAmount,
    annualRatePercent: loan.annualRatePercent,
    monthCount: loan.monthCount - paidCount,
    installmentAmount: loan.installmentAmount + extraAmount,
  });
  return {
    savedMonthCount: summary.remainingCount - installments.length,
    savedInterestAmount: summary.remainingInterestAmount - sumInterest(installments),
    endDate: getInstallmentDate(loan, paidCount + installments.length),
  };
}

/** Distinct round amounts near a tenth, a quarter and a half of `installmentAmount`, ascending. */
export function suggestExtraAmounts(installmentAmount: number): number[] {
  const amounts = EXTRA_AMOUNT_RATIOS.map((ratio) =>
    Number(Math.ceil(installmentAmount * ratio).toPrecision(1)),
  );
  return [...new Set(amounts)];
}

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
