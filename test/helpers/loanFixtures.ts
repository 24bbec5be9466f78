import { saveLoan } from '../../src/services/loanService';

/** 100,000.00 at 12% over 12 months, with the first instalment due on 2026-06-01. */
export function buildLoanInput(overrides = {}) {
  return {
    name: 'Car loan',
    principalAmount: 10_000_000,
    annualRatePercent: 12,
    monthCount: 12,
    installmentAmount: 888_488,
    startDate: '2026-05-01',
    paidInstallmentCount: 0,
    categoryId: 'loans',
    paymentMethodId: 'bank-transfer',
    isCountedInNetWorth: true,
    ...overrides,
  };
}

/** Resolves with the loan's id. */
export function saveTestLoan(context, overrides) {
  return saveLoan(context, { input: buildLoanInput(overrides) });
}
