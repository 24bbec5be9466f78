import { suggestInstallmentAmount } from '../../src/domain/amortization';
import { LOAN_CATEGORY_ID } from '../../src/domain/category';
import { addMonthsToDate, addMonthsToMonth, getMonth } from '../../src/domain/dates';
import { countInstallmentsDueBy, getInstallmentDate } from '../../src/domain/loan';
import { recordLoanPayment, saveLoan } from '../../src/services/loanService';
import { getToday, type RecordContext } from '../../src/services/serviceContext';

/** Matches the span of the sample transactions. Older instalments are entered as already paid. */
const RECORDED_MONTH_COUNT = 24;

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

/** Two open loans and a closed one, each with every instalment up to today paid. */
export async function addSampleLoans(context: RecordContext): Promise<void> {
  const today = getToday(context.clock);
  for (const { name, ageInMonths, day, terms } of SAMPLE_LOANS) {
    const startDate = `${addMonthsToMonth(getMonth(today), -ageInMonths)}-${day}`;
    const recordingStartDate = addMonthsToDate(today, -RECORDED_MONTH_COUNT);
    const input = {
      ...terms,
      name,
      startDate,
      installmentAmount: suggestInstallmentAmount(terms),
      paidInstallmentCount: countInstallmentsDueBy({ startDate }, recordingStartDate),
      categoryId: LOAN_CATEGORY_ID,
      paymentMethodId: 'bank-transfer',
      isCountedInNetWorth: true,
    };
    const loanId = await saveLoan(context, { input });

    const dueCount = Math.min(terms.monthCount, countInstallmentsDueBy(input, today));
    for (let number = input.paidInstallmentCount + 1; number <= dueCount; number += 1) {
      await recordLoanPayment(context, {
        loanId,
        installmentNumber: number,
        paidDate: getInstallmentDate(input, number),
        shouldCreateExpense: true,
      });
    }
  }
}
