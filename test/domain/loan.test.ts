import { simulateExtraPayment, suggestExtraAmounts } from '../../src/domain/extraPayment';
import {
  getInstallmentStatus,
  listUnpaidInstallmentDues,
  sumMonthlyInstallments,
  summarizeLoan,
} from '../../src/domain/loan';
import { assertValidLoan } from '../../src/domain/loanValidation';
import { buildLoanInput } from '../helpers/loanFixtures';

const buildLoan = (overrides) => ({ id: 'loan-1', ...buildLoanInput(overrides) });
const listDueDates = (loan, query) => listUnpaidInstallmentDues(loan, query).map((due) => due.date);

describe('summarizeLoan', () => {
  test('splits principal and interest at the paid instalments', () => {
    expect(summarizeLoan(buildLoan({ paidInstallmentCount: 1 }))).toMatchObject({
      remainingCount: 11,
      outstandingAmount: 9_211_512,
      repaidPercent: 7,
      paidInterestAmount: 100_000,
      remainingInterestAmount: 561_853,
      nextInstallment: { number: 2, amount: 888_488 },
      endDate: '2027-05-01',
    });
  });

  test('shortens a loan whose instalment ends it early', () => {
    expect(summarizeLoan(buildLoan({ installmentAmount: 2_000_000 }))).toMatchObject({
      remainingCount: 6,
      endDate: '2026-11-01',
    });
  });

  test('treats a stored paid count beyond the schedule as closed', () => {
    const loan = buildLoan({ installmentAmount: 2_000_000, paidInstallmentCount: 9 });
    expect(summarizeLoan(loan)).toMatchObject({
      paidCount: 6,
      remainingCount: 0,
      outstandingAmount: 0,
      nextInstallment: null,
    });
  });
});

describe('listUnpaidInstallmentDues', () => {
  test('describes an instalment due on endDate, with a reminder 3 days ahead', () => {
    expect(listUnpaidInstallmentDues(buildLoan(), { endDate: '2026-06-01' })).toEqual([
      {
        source: 'loan',
        sourceId: 'loan-1',
        name: 'Car loan',
        amount: 888_488,
        date: '2026-06-01',
        categoryId: 'loans',
        reminderDays: 3,
      },
    ]);
  });

  test('lists nothing before the first instalment', () => {
    expect(listDueDates(buildLoan(), { endDate: '2026-05-31' })).toEqual([]);
  });

  test('computes dates from startDate without month-end drift', () => {
    expect(listDueDates(buildLoan({ startDate: '2027-01-31' }), { endDate: '2027-04-30' })).toEqual(
      ['2027-02-28', '2027-03-31', '2027-04-30'],
    );
  });

  test('counts maxCountPerSource from the first unpaid instalment', () => {
    const query = { endDate: '2999-12-31', maxCountPerSource: 2 };
    expect(listDueDates(buildLoan({ paidInstallmentCount: 3 }), query)).toEqual([
      '2026-09-01',
      '2026-10-01',
    ]);
  });

  test('ends with the last instalment at its own amount', () => {
    const loan = buildLoan({ paidInstallmentCount: 11 });
    expect(listUnpaidInstallmentDues(loan, { endDate: '2999-12-31' })).toMatchObject([
      { amount: 888_485 },
    ]);
  });
});

describe('simulateExtraPayment', () => {
  test('reports the months and interest saved', () => {
    expect(simulateExtraPayment(summarizeLoan(buildLoan()), 1_111_512)).toEqual({
      savedMonthCount: 6,
      savedInterestAmount: 350_682,
      endDate: '2026-11-01',
    });
  });

  test('saves nothing for an extra amount of 0', () => {
    expect(simulateExtraPayment(summarizeLoan(buildLoan({ paidInstallmentCount: 5 })), 0)).toEqual({
      savedMonthCount: 0,
      savedInterestAmount: 0,
      endDate: '2027-05-01',
    });
  });
});

test('sumMonthlyInstallments counts open loans only', () => {
  const loans = [buildLoan(), buildLoan({ paidInstallmentCount: 12 })];
  expect(sumMonthlyInstallments(loans)).toBe(888_488);
});

describe('assertValidLoan', () => {
  test.each([
    [{ name: ' ' }, 'validation.nameRequired'],
    [{ principalAmount: 0 }, 'validation.amountNotPositive'],
    [{ annualRatePercent: 100.01 }, 'loans.validation.rateRange'],
    [{ annualRatePercent: NaN }, 'loans.validation.rateRange'],
    [{ annualRatePercent: 1.23456 }, 'loans.validation.rateDecimals'],
    [{ monthCount: 481 }, 'loans.validation.monthCount'],
    [{ installmentAmount: 100_000 }, 'loans.validation.installmentTooLow'],
    [
      { principalAmount: 1_000_000_000_000, installmentAmount: 10_000_000_001 },
      'loans.validation.lastInstallmentTooLarge',
    ],
    [{ startDate: '2026-02-30' }, 'validation.dateInvalid'],
    [{ paidInstallmentCount: -1 }, 'loans.validation.paidCountInvalid'],
    [
      { installmentAmount: 2_000_000, paidInstallmentCount: 7 },
      'loans.validation.paidCountTooHigh',
    ],
  ])('refuses %j with %s', (overrides, expectedKey) => {
    expect(() => assertValidLoan(buildLoanInput(overrides))).toThrow(expectedKey);
  });

  test('accepts an instalment one minor unit above the first interest', () => {
    expect(() => assertValidLoan(buildLoanInput({ installmentAmount: 100_001 }))).not.toThrow();
  });
});

test.each([
  [1, '2026-08-02', 'paid'],
  [2, '2026-07-01', 'next'],
  [2, '2026-07-02', 'overdue'],
  [3, '2026-07-02', 'scheduled'],
])('getInstallmentStatus of instalment %d on %s is %s', (number, today, expectedStatus) => {
  const summary = summarizeLoan(buildLoan({ paidInstallmentCount: 1 }));
  expect(getInstallmentStatus(summary, number, today)).toBe(expectedStatus);
});

test.each([
  [42_191, [4000, 10_000, 20_000]],
  [1, [1]],
])('suggestExtraAmounts(%d) returns %j', (installmentAmount, expectedAmounts) => {
  expect(suggestExtraAmounts(installmentAmount)).toEqual(expectedAmounts);
});
