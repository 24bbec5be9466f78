import { execFileSync } from 'node:child_process';

import { getMonthRange, getYearRange, isValidLocalDate } from '../../src/domain/dates';
import { calculateDailyAverage, getComparisonRanges } from '../../src/domain/periods';
import { getLatestTransactionDate, validateTransactionDate } from '../../src/domain/validation';

// A process cannot change its time zone under Jest.
function evaluateInTimeZone(timeZone, expression) {
  const script = `
    const { toLocalDate } = require('./src/domain/dates.ts');
    const { createDateFormatter } = require('./src/domain/dateFormatter.ts');
    process.stdout.write(${expression});`;
  return execFileSync(process.execPath, ['--require', 'tsx/cjs', '--eval', script], {
    env: { ...process.env, TZ: timeZone },
    encoding: 'utf8',
  });
}

test('22:30 on 31 July in America/Sao_Paulo belongs to 31 July', () => {
  const expression = `toLocalDate(new Date('2025-07-31T22:30:00-03:00'))`;
  expect(evaluateInTimeZone('America/Sao_Paulo', expression)).toBe('2025-07-31');
});

test('2025-04-01 is shown as 1 April in America/Denver', () => {
  const expression = `createDateFormatter('GB').formatDate('2025-04-01', 'long')`;
  expect(evaluateInTimeZone('America/Denver', expression)).toBe('1 April 2025');
});

test.each([
  ['2024-02-29', true],
  ['2024-02-30', false],
  ['1900-02-29', false],
  ['2024-13-01', false],
  ['2024-1-01', false],
])('isValidLocalDate(%s) is %p', (text, expectedValidity) => {
  expect(isValidLocalDate(text)).toBe(expectedValidity);
});

test.each([
  ['1899-12-31', 'validation.dateTooEarly'],
  ['1900-01-01', null],
  ['2027-05-18', null],
  ['2027-05-19', 'validation.dateTooLate'],
])('validateTransactionDate(%s) on 2026-05-18 returns %p', (date, expectedKey) => {
  expect(validateTransactionDate(date, getLatestTransactionDate('2026-05-18'))).toBe(expectedKey);
});

test.each([
  ['a running month', getMonthRange('2026-05'), '2026-05-18', '2026-04-01', '2026-04-18'],
  [
    'a running month past the previous one’s end',
    getMonthRange('2026-03'),
    '2026-03-30',
    '2026-02-01',
    '2026-02-28',
  ],
  ['a finished short month', getMonthRange('2026-02'), '2026-05-18', '2026-01-01', '2026-01-31'],
  ['a running year', getYearRange(2026), '2026-05-18', '2025-01-01', '2025-05-18'],
])('getComparisonRanges finds the previous span of %s', (_, period, today, startDate, endDate) => {
  expect(getComparisonRanges(period, today).previousRange).toEqual({ startDate, endDate });
});

test.each([
  ['2026-05-18', 1000],
  ['2026-09-01', 581],
  ['2026-04-30', null],
])('calculateDailyAverage of 180.00 in May, on %s, is %p', (today, expectedAverage) => {
  expect(calculateDailyAverage(18_000, getMonthRange('2026-05'), today)).toBe(expectedAverage);
});
