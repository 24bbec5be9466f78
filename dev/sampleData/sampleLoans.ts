import {
  calculateAmortizationSchedule,
  suggestInstallmentAmount,
} from '../../src/domain/amortization';
import { LOAN_CATEGORY_ID } from '../../src/domain/category';
import {
  addMonthsToDate,
  addMonthsToMonth,
  getMonth,
  type LocalDate,
} from '../../src/domain/dates';
import {
  countInstallmentsDueBy,
  createPaymentExpense,
  getInstallmentDate,
  type Loan,
} from '../../src/domain/loan';
import type { TransactionInput } from '../../src/domain/transaction';
import { recordLoanPayment, saveLoan } from '../../src/services/loanService';
import { getToday, type RecordContext } from '../../src/services/serviceContext';
import { createTransactions } from '../../src/services/transactionService';

/** Matches the span of the sample transactions. Older instalments have no expense. */
const EXPENSE_MONTH_COUNT = 24;

const SAMPLE_LOANS = [
  {
    name: 'Car loan',
    ageInMonths: 18,
    day: '05',
    terms: { principalAmount: 1_800_000, annualRatePercent: 5.9, monthCount: 48 },
  },
  {
    name: 'Student loan',
    ageInMonths: 62,
    day: '26',
    terms: { principalAmount: 1_050_000, annualRatePercent: 2.4, monthCount: 120 },
  },
  {
    name: 'Laptop',
    ageInMonths: 22,
    day: '12',
    terms: { principalAmount: 129_000, annualRatePercent: 7.5, monthCount: 12 },
  },
];

function listPastExpenses(loan: Loan, earliestDate: LocalDate): TransactionInput[] {
  return calculateAmortizationSchedule(loan, loan.paidInstallmentCount)
    .map(({ number, amount }) =>
      createPaymentExpense(loan, amount, getInstallmentDate(loan, number)),
    )
    .filter((expense) => expense.date >= earliestDate);
}

/**
 * Two open loans and a closed one, each with every instalment up to today paid. Only the latest
 * payment goes through `recordLoanPayment`; inserting the rest in bulk keeps the preview quick.
 */
export async function addSampleLoans(context: RecordContext): Promise<void> {
  const today = getToday(context.clock);
  const earliestExpenseDate = addMonthsToDate(today, -EXPENSE_MONTH_COUNT);
  const pastExpenses: TransactionInput[] = [];
  for (const { name, ageInMonths, day, terms } of SAMPLE_LOANS) {
    const startDate = `${addMonthsToMonth(getMonth(today), -ageInMonths)}-${day}`;
    const dueCount = Math.min(terms.monthCount, countInstallmentsDueBy({ startDate }, today));
    const input = {
      ...terms,
      name,
      startDate,
      installmentAmount: suggestInstallmentAmount(terms),
      paidInstallmentCount: dueCount - 1,
      categoryId: LOAN_CATEGORY_ID,
      paymentMethodId: 'bank-transfer',
      isCountedInNetWorth: true,
    };
    const loanId = await saveLoan(context, { input });
    pastExpenses.push(...listPastExpenses({ ...input, id: loanId }, earliestExpenseDate));
    await recordLoanPayment(context, {
      loanId,
      installmentNumber: dueCount,
      paidDate: getInstallmentDate(input, dueCount),
      shouldCreateExpense: true,
    });
  }
  await createTransactions(context, pastExpenses);
}
