import type { SqlExecutor } from '../database/database';
import {
  deleteLoanPaymentsAfter,
  deleteLoanRow,
  findLoan,
  insertLoanPayment,
  listLoanPayments,
  listLoans,
  upsertLoan,
} from '../database/loanRepository';
import { deleteTransactionRows } from '../database/transactionRepository';
import { calculateAmortizationSchedule, type Installment } from '../domain/amortization';
import { AppError } from '../domain/appError';
import { compareDates, type LocalDate } from '../domain/dates';
import {
  createPaymentExpense,
  getNextDueDate,
  sumMonthlyInstallments,
  summarizeLoan,
  type Loan,
  type LoanInput,
  type LoanPayment,
  type LoanSummary,
} from '../domain/loan';
import { assertValidLoan } from '../domain/loanValidation';
import { sumAmounts } from '../domain/money';
import {
  assertValid,
  getLatestTransactionDate,
  requireRecord,
  validateTransactionDate,
} from '../domain/validation';
import { writeWithSnapshot } from './netWorthService';
import { getToday, type RecordContext } from './serviceContext';
import { addTransactions } from './transactionService';

export interface LoanPortfolio {
  /** Soonest due first. */
  openLoans: LoanSummary[];
  closedLoans: LoanSummary[];
  outstandingAmount: number;
  monthlyAmount: number;
  remainingInterestAmount: number;
  /** The end date of the open loan that ends last; null without open loans. */
  endDate: LocalDate | null;
}

export interface LoanDetail extends LoanSummary {
  installments: Installment[];
  payments: LoanPayment[];
}

/** Names the instalment, so that a repeated request cannot affect a second one. */
export interface InstallmentReference {
  loanId: string;
  installmentNumber: number;
}

export interface LoanPaymentInput extends InstallmentReference {
  paidDate: LocalDate;
  shouldCreateExpense: boolean;
}

export async function loadLoanPortfolio(executor: SqlExecutor): Promise<LoanPortfolio> {
  const loans = await listLoans(executor);
  const summaries = loans.map(summarizeLoan);
  const openLoans = summaries
    .filter((summary) => summary.remainingCount > 0)
    .sort((first, second) => compareDates(getNextDueDate(first), getNextDueDate(second)));
  const endDates = openLoans.map((summary) => summary.endDate).sort(compareDates);
  return {
    openLoans,
    closedLoans: summaries.filter((summary) => summary.remainingCount === 0),
    outstandingAmount: sumAmounts(openLoans, (summary) => summary.outstandingAmount),
    monthlyAmount: sumMonthlyInstallments(loans),
    remainingInterestAmount: sumAmounts(openLoans, (summary) => summary.remainingInterestAmount),
    endDate: endDates.at(-1) ?? null,
  };
}

async function requireLoan(executor: SqlExecutor, id: string): Promise<Loan> {
  return requireRecord(await findLoan(executor, id), 'loan', id);
}

/** Null when the loan has been deleted. */
export async function loadLoanDetail(
  executor: SqlExecutor,
  id: string,
): Promise<LoanDetail | null> {
  const loan = await findLoan(executor, id);
  if (loan === null) return null;
  return {
    ...summarizeLoan(loan),
    installments: calculateAmortizationSchedule(loan),
    payments: await listLoanPayments(executor, id),
  };
}

async function storeLoan(executor: SqlExecutor, loan: Loan): Promise<void> {
  await upsertLoan(executor, loan);
  await deleteLoanPaymentsAfter(executor, loan.id, loan.paidInstallmentCount);
}

/** Updates the loan `id`, or creates one without it. Resolves with the loan's id. */
export function saveLoan(
  context: RecordContext,
  { id, input }: { id?: string; input: LoanInput },
): Promise<string> {
  return writeWithSnapshot(context, async (executor) => {
    assertValidLoan(input);
    if (id !== undefined) await requireLoan(executor, id);
    const loan = { ...input, id: id ?? context.crypto.generateId(), name: input.name.trim() };
    await storeLoan(executor, loan);
    return loan.id;
  });
}

/** Keeps the expenses that the loan's payments created. */
export function deleteLoan(context: RecordContext, id: string): Promise<void> {
  return writeWithSnapshot(context, (executor) => deleteLoanRow(executor, id));
}

export function recordLoanPayment(
  context: RecordContext,
  { loanId, installmentNumber, paidDate, shouldCreateExpense }: LoanPaymentInput,
): Promise<void> {
  return writeWithSnapshot(context, async (executor) => {
    const latestDate = getLatestTransactionDate(getToday(context.clock));
    assertValid('paidDate', validateTransactionDate(paidDate, latestDate));
    const loan = await requireLoan(executor, loanId);
    const { nextInstallment } = summarizeLoan(loan);
    if (nextInstallment?.number !== installmentNumber) {
      throw new AppError(
        'loans.errors.notNextInstallment',
        `installmentNumber ${installmentNumber} is not the next unpaid instalment of ${loanId}`,
      );
    }

    const expenseInput = createPaymentExpense(loan, nextInstallment.amount, paidDate);
    const [expense] = shouldCreateExpense
      ? await addTransactions(context, executor, [expenseInput])
      : [];
    await storeLoan(executor, { ...loan, paidInstallmentCount: installmentNumber });
    const transactionId = expense?.id ?? null;
    await insertLoanPayment(executor, { loanId, installmentNumber, paidDate, transactionId });
  });
}

/** Marks the last paid instalment as unpaid and deletes the expense that its payment created. */
export function undoLoanPayment(
  context: RecordContext,
  { loanId, installmentNumber }: InstallmentReference,
): Promise<void> {
  return writeWithSnapshot(context, async (executor) => {
    const loan = await requireLoan(executor, loanId);
    const { paidCount } = summarizeLoan(loan);
    if (paidCount === 0 || installmentNumber !== paidCount) {
      throw new AppError(
        'loans.errors.notLastPayment',
        `installmentNumber ${installmentNumber} is not the last of ${paidCount} paid instalments`,
      );
    }

    const payments = await listLoanPayments(executor, loanId);
    const payment = payments.find((other) => other.installmentNumber === installmentNumber);
    if (payment?.transactionId) await deleteTransactionRows(executor, [payment.transactionId]);
    await storeLoan(executor, { ...loan, paidInstallmentCount: installmentNumber - 1 });
  });
}
