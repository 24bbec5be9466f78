import fc from 'fast-check';

import { applyKey, createKeypadState, evaluateExpression } from '../../src/domain/keypad';
import { formatDecimalAmount } from '../../src/domain/money';

function pressKeys(keys, { decimalCount = 2, initialAmount = null } = {}) {
  return [...keys].reduce(
    (state, key) => applyKey(state, key, decimalCount),
    createKeypadState(initialAmount, decimalCount),
  );
}

describe('evaluateExpression', () => {
  test.each([
    ['19.99', 2, 1999],
    ['10+5×2', 2, 2000],
    ['10÷3', 2, 333],
    ['10÷3×3', 2, 1000],
    ['10−3−2', 2, 500],
    ['24÷4÷2', 2, 300],
    ['2−5+4', 2, 100],
    ['0.05÷2', 2, 3],
    ['2.01×0.5', 2, 101],
    ['12.', 2, 1200],
    ['12×', 2, 1200],
    ['1000×1.08', 0, 1080],
    ['4.125', 3, 4125],
    ['10000000000', 2, 1_000_000_000_000],
  ])('%s with %i decimals is %i', (expression, decimalCount, expectedAmount) => {
    expect(evaluateExpression(expression, decimalCount)).toEqual({
      amount: expectedAmount,
      errorKey: null,
    });
  });

  test.each([
    ['', 'validation.amountRequired'],
    ['5÷0', 'transactionForm.divisionByZero'],
    ['1+5÷0.0×0+2', 'transactionForm.divisionByZero'],
    ['5−5', 'validation.amountNotPositive'],
    ['5−6', 'validation.amountNotPositive'],
    ['0.01÷3', 'validation.amountNotPositive'],
    ['10000000000+0.01', 'validation.amountTooLarge'],
    ['9999999999×9999999999', 'validation.amountTooLarge'],
  ])('"%s" fails with %s', (expression, expectedErrorKey) => {
    expect(evaluateExpression(expression, 2).errorKey).toBe(expectedErrorKey);
  });

  test('a sum of amounts is exact', () => {
    const amountsArbitrary = fc.array(fc.integer({ min: 1, max: 1e9 }), { minLength: 1 });
    const property = fc.property(amountsArbitrary, (amounts) => {
      const expression = amounts.map((amount) => formatDecimalAmount(amount, 2)).join('+');
      const expectedAmount = amounts.reduce((sum, amount) => sum + amount);
      expect(evaluateExpression(expression, 2).amount).toBe(expectedAmount);
    });
    fc.assert(property, { seed: 1 });
  });

  test('every key sequence evaluates to an integer', () => {
    const keyArbitrary = fc.constantFrom(...'0019.+−×÷', 'backspace');
    const property = fc.property(fc.array(keyArbitrary, { size: 'large' }), (keys) => {
      const { amount } = evaluateExpression(pressKeys(keys).expression, 2);
      expect(Number.isSafeInteger(amount)).toBe(true);
    });
    fc.assert(property, { seed: 1 });
  });
});

describe('applyKey', () => {
  test.each([
    ['007', '7'],
    ['.5', '0.5'],
    ['1.2.3', '1.23'],
    ['+5', '5'],
    ['5+×2', '5×2'],
    ['5×1.0825', '5×1.0825'],
  ])('the keys %s give %s', (keys, expectedExpression) => {
    expect(pressKeys(keys).expression).toBe(expectedExpression);
  });

  test.each([
    ['1.234', 2, '1.23', 'validation.amountDecimals'],
    ['12.5', 0, '12.', 'validation.amountNoDecimals'],
    ['2×1.1234567', 2, '2×1.123456', 'transactionForm.factorDecimals'],
    ['99999999999', 2, '9999999999', 'validation.amountTooLarge'],
  ])('the last key of %s is refused', (keys, decimalCount, expression, refusalKey) => {
    expect(pressKeys(keys, { decimalCount })).toMatchObject({ expression, refusalKey });
  });

  test('a digit replaces a prefilled amount', () => {
    expect(pressKeys('7', { initialAmount: 1250 }).expression).toBe('7');
  });

  test('an operator continues from a prefilled amount', () => {
    expect(pressKeys('+1', { initialAmount: 1250 }).expression).toBe('12.50+1');
  });

  test('backspace edits a prefilled amount', () => {
    expect(pressKeys(['backspace', '5'], { initialAmount: 1250 }).expression).toBe('12.55');
  });
});
