import {
  createAmountRangeSchema,
  dateRangeSchema,
  findDatePreset,
  getPresetRange,
} from '../../src/domain/transactionFilters';

test.each([
  ['today', '2026-01-03', '2026-01-03'],
  ['last7Days', '2025-12-28', '2026-01-03'],
  ['last30Days', '2025-12-05', '2026-01-03'],
  ['thisMonth', '2026-01-01', '2026-01-31'],
  ['lastMonth', '2025-12-01', '2025-12-31'],
  ['thisYear', '2026-01-01', '2026-12-31'],
  ['lastYear', '2025-01-01', '2025-12-31'],
])('on 2026-01-03 preset %s is %s to %s', (preset, startDate, endDate) => {
  expect(getPresetRange(preset, '2026-01-03')).toEqual({ startDate, endDate });
});

test('findDatePreset renames a range when the month changes', () => {
  const range = { startDate: '2026-05-01', endDate: '2026-05-31' };
  expect(findDatePreset(range, '2026-06-01')).toBe('lastMonth');
});

test.each([
  ['', '', true],
  ['2026-05-02', '', true],
  ['', '2026-05-02', true],
  ['2026-05-02', '2026-05-02', true],
  ['2026-05-02', '2026-05-01', false],
])('date range "%s" to "%s" has validity %s', (startDate, endDate, isValid) => {
  expect(dateRangeSchema.isValidSync({ startDate, endDate })).toBe(isValid);
});

test.each([
  ['', '', true],
  ['0', '', true],
  ['9,75', '10', true],
  ['10', '10.00', true],
  ['10', '9.99', false],
  ['1.234', '', false],
  ['', 'ten', false],
])('amount range "%s" to "%s" has validity %s', (minAmount, maxAmount, isValid) => {
  expect(createAmountRangeSchema(2).isValidSync({ minAmount, maxAmount })).toBe(isValid);
});
