import fc from 'fast-check';

import {
  calculatePercentChange,
  divideRoundingHalfUp,
  formatDecimalAmount,
  parseAmount,
} from '../../src/domain/money';

test.each([
  ['19.99', 2, 1999],
  ['8.20', 2, 820],
  ['9,75', 2, 975],
  ['.5', 2, 50],
  [' 7. ', 2, 700],
  ['840', 0, 840],
  ['4.125', 3, 4125],
  ['10000000000.00', 2, 1_000_000_000_000],
])('parseAmount reads %p with %i decimals as %i', (text, decimalCount, expectedAmount) => {
  expect(parseAmount(text, decimalCount)).toEqual({ amount: expectedAmount });
});

test.each([
  ['', 2, 'validation.amountRequired'],
  ['.', 2, 'validation.amountInvalid'],
  ['-5', 2, 'validation.amountInvalid'],
  ['1e3', 2, 'validation.amountInvalid'],
  ['1,234.50', 2, 'validation.amountInvalid'],
  ['1.234', 2, 'validation.amountDecimals'],
  ['1.5', 0, 'validation.amountNoDecimals'],
  ['10000000000.01', 2, 'validation.amountTooLarge'],
  ['9'.repeat(400), 2, 'validation.amountTooLarge'],
])('parseAmount rejects %p with %i decimals', (text, decimalCount, expectedKey) => {
  expect(parseAmount(text, decimalCount)).toEqual({ errorKey: expectedKey });
});

test('parseAmount inverts formatDecimalAmount', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 0, max: 1e12 }),
      fc.constantFrom(0, 2, 3),
      (amount, decimalCount) => {
        expect(parseAmount(formatDecimalAmount(amount, decimalCount), decimalCount)).toEqual({
          amount,
        });
      },
    ),
    { seed: 1, numRuns: 500 },
  );
});

test.each([
  [5, 2, 3],
  [-5, 2, -3],
  [1000, 3, 333],
  [Number.MAX_SAFE_INTEGER, 2, 4_503_599_627_370_496],
])('divideRoundingHalfUp(%i, %i) is %i', (dividend, divisor, expectedQuotient) => {
  expect(divideRoundingHalfUp(dividend, divisor)).toBe(expectedQuotient);
});

test('calculatePercentChange returns null for a zero base', () => {
  expect(calculatePercentChange(500, 0)).toBeNull();
});
