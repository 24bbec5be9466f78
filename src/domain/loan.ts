import {
  calculateAmortizationSchedule,
  sumInterest,
  type Installment,
  type LoanTerms,
} from './amortization';
import { addDaysToDate, type LocalDate } from './dates';
import type { Due, DueQuery } from './due';
import { sumAmounts } from './money';
import { countOccurrencesBefore, getOccurrenceDate, type Schedule } from './schedule';
import type { TransactionInput } from './transaction';

const LOAN_REMINDER_DAYS = 3;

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
