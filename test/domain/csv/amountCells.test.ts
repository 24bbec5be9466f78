import { parseAmountCell } from '../../../src/domain/csv/amountCells';

describe('parseAmountCell', () => {
  test.each([
    ['7.25', '7.25', null],
    ['7,25', null, '7.25'],
    ['1,234.50', '1234.5', null],
    ['1.234,50', null, '1234.5'],
    ['1\u00a0234,50', null, '1234.5'],
    ['1\u202f234.50', '1234.5', null],
    ['1’234.50', '1234.5', null],
    ['12,34,567.89', '1234567.89', null],
    ['1,234', '1234', '1.234'],
    ['0,125', null, '0.125'],
    ['-.50', '0.5', null],
    ['Rs.50', '50', '50'],
    ['１２．５', '12.5', null],
  ])('reads %s as %s with a decimal point and %s with a decimal comma', (cell, point, comma) => {
    expect(parseAmountCell(cell, 'EUR').readings).toEqual({ '.': point, ',': comma });
  });

  test.each(['-7.25', '−7.25', '–7.25', '7.25-', '(7.25)', '(€7.25)', '€-7.25', '- 7.25 EUR'])(
    'reads %s as negative',
    (cell) => {
      expect(parseAmountCell(cell, 'EUR').sign).toBe('-');
    },
  );

  test.each(['12.-', '12,–'])('reads %s as a whole amount without a sign', (cell) => {
    expect(parseAmountCell(cell, 'EUR')).toMatchObject({ sign: null, readings: { '.': '12' } });
  });

  test.each([
    ['7.25 CR', 'income'],
    ['7.25Dr', 'expense'],
  ])('reads the mark in %s as %s', (cell, expectedType) => {
    expect(parseAmountCell(cell, 'EUR').markedType).toBe(expectedType);
  });

  test.each([
    ['€7.25', '€'],
    ['7,25 zł', 'zł'],
    ['USD 7.25', 'USD'],
    ['US$7.25', 'US$'],
  ])('finds the currency in %s', (cell, expectedMark) => {
    expect(parseAmountCell(cell, 'EUR').currencyMark).toBe(expectedMark);
  });

  test.each([
    '',
    'n/a',
    '5k',
    '12%',
    '1E+12',
    '1.2.3',
    '1,23,4',
    '--5',
    '(5',
    '5-3',
    'about 5',
    '5 5',
  ])('returns null for "%s"', (cell) => {
    expect(parseAmountCell(cell, 'EUR')).toBeNull();
  });
});
