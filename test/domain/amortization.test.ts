import fc from 'fast-check';

import {
  calculateAmortizationSchedule,
  calculateMonthlyInterest,
  suggestInstallmentAmount,
  sumInterest,
} from '../../src/domain/amortization';
import { validateInstallmentAmount } from '../../src/domain/loanValidation';
import { divideRoundingHalfUp, sumAmounts } from '../../src/domain/money';

const PROPERTY_OPTIONS = { seed: 4, numRuns: 400 };
const TWELVE_PERCENT = { principalAmount: 10_000_000, annualRatePercent: 12, monthCount: 12 };
const INTEREST_FREE = { principalAmount: 100_000, annualRatePercent: 0, monthCount: 3 };

const amountArbitrary = fc.oneof(
  fc.integer({ min: 1, max: 1_000_000 }),
  fc.integer({ min: 1, max: 1_000_000_000_000 }),
);
const rateUnitsArbitrary = fc.integer({ min: 0, max: 1_000_000 });
const storedTermsArbitrary = fc.record({
  principalAmount: amountArbitrary,
  annualRatePercent: rateUnitsArbitrary.map((rateUnits) => rateUnits / 10_000),
  monthCount: fc.integer({ min: 1, max: 480 }),
  installmentAmount: amountArbitrary,
});
const acceptedTermsArbitrary = fc
  .tuple(storedTermsArbitrary, fc.boolean())
  .map(([terms, isOverridden]) =>
    isOverridden ? terms : { ...terms, installmentAmount: suggestInstallmentAmount(terms) },
  )
  .filter((terms) => validateInstallmentAmount(terms) === null);

describe('suggestInstallmentAmount', () => {
  test.each([
    [TWELVE_PERCENT, 888_488],
    [INTEREST_FREE, 33_333],
  ])('suggests the annuity amount for %j', (terms, expectedAmount) => {
    expect(suggestInstallmentAmount(terms)).toBe(expectedAmount);
  });

  test('adds one minor unit where the formula rounds down to the first interest', () => {
    const terms = { principalAmount: 10_000_000, annualRatePercent: 36, monthCount: 480 };
    expect(suggestInstallmentAmount(terms)).toBe(300_001);
  });

  test('suggests one minor unit for a principal smaller than the duration', () => {
    expect(suggestInstallmentAmount({ ...INTEREST_FREE, principalAmount: 1 })).toBe(1);
  });
});

describe('calculateMonthlyInterest', () => {
  test('rounds an exact half up', () => {
    expect(calculateMonthlyInterest(6000, 4.1)).toBe(21);
  });

  test('equals BigInt arithmetic for any amount and rate', () => {
    fc.assert(
      fc.property(amountArbitrary, rateUnitsArbitrary, (amount, rateUnits) => {
        const expected = divideRoundingHalfUp(BigInt(amount) * BigInt(rateUnits), 12_000_000);
        expect(calculateMonthlyInterest(amount, rateUnits / 10_000)).toBe(expected);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('calculateAmortizationSchedule', () => {
  test.each([
    [TWELVE_PERCENT, 888_488, { count: 12, lastAmount: 888_485, interest: 661_853 }],
    [INTEREST_FREE, 33_333, { count: 3, lastAmount: 33_334, interest: 0 }],
    [TWELVE_PERCENT, 2_000_000, { count: 6, lastAmount: 311_171, interest: 311_171 }],
  ])('amortizes %j with an instalment of %d', (terms, installmentAmount, expected) => {
    const installments = calculateAmortizationSchedule({ ...terms, installmentAmount });
    expect({
      count: installments.length,
      lastAmount: installments.at(-1).amount,
      interest: sumInterest(installments),
    }).toEqual(expected);
  });

  test('leaves 92,115.12 outstanding after the first instalment', () => {
    const terms = { ...TWELVE_PERCENT, installmentAmount: 888_488 };
    expect(calculateAmortizationSchedule(terms)[0].outstandingAmount).toBe(9_211_512);
  });

  describe.each([
    ['accepted', acceptedTermsArbitrary],
    ['stored', storedTermsArbitrary],
  ])('for any %s terms', (_name, termsArbitrary) => {
    test('the principal parts sum to the principal', () => {
      fc.assert(
        fc.property(termsArbitrary, (terms) => {
          const installments = calculateAmortizationSchedule(terms);
          const total = sumAmounts(installments, (installment) => installment.principalAmount);
          expect(total).toBe(terms.principalAmount);
        }),
        PROPERTY_OPTIONS,
      );
    });

    test('every figure is a safe integer of at least 0', () => {
      fc.assert(
        fc.property(termsArbitrary, (terms) => {
          const installments = calculateAmortizationSchedule(terms);
          const figures = [...installments.flatMap(Object.values), sumInterest(installments)];
          expect(figures.filter((figure) => !Number.isSafeInteger(figure) || figure < 0)).toEqual(
            [],
          );
        }),
        PROPERTY_OPTIONS,
      );
    });
  });
});
