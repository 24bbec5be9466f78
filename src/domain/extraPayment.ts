import { calculateAmortizationSchedule, sumInterest } from './amortization';
import type { LocalDate } from './dates';
import { getInstallmentDate, type LoanSummary } from './loan';

const EXTRA_AMOUNT_RATIOS = [0.1, 0.25, 0.5];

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
