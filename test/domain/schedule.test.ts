import { execFileSync } from 'node:child_process';

import {
  calculateEquivalentTotals,
  countOccurrences,
  getOccurrenceAfter,
  getOccurrenceDate,
  getOccurrenceOnOrAfter,
  listOccurrences,
  skipPastOccurrences,
} from '../../src/domain/schedule';

const MONTH_END = { anchorDate: '2027-01-31', frequency: 'monthly' };

describe('getOccurrenceDate', () => {
  test.each([
    ['monthly', '2027-01-31', 1, '2027-02-28'],
    ['monthly', '2027-01-31', 2, '2027-03-31'],
    ['monthly', '2027-01-31', 3, '2027-04-30'],
    ['quarterly', '2026-11-30', 1, '2027-02-28'],
    ['quarterly', '2026-11-30', 2, '2027-05-30'],
    ['yearly', '2028-02-29', 1, '2029-02-28'],
    ['yearly', '2028-02-29', 4, '2032-02-29'],
    ['weekly', '2026-12-28', 1, '2027-01-04'],
    ['daily', '2028-02-28', 1, '2028-02-29'],
  ])('%s from %s has occurrence %i on %s', (frequency, anchorDate, index, expectedDate) => {
    expect(getOccurrenceDate({ anchorDate, frequency }, index)).toBe(expectedDate);
  });
});

test('getOccurrenceAfter returns to the anchor day after a clamped month', () => {
  expect(getOccurrenceAfter(MONTH_END, '2027-02-28')).toBe('2027-03-31');
});

test('getOccurrenceOnOrAfter returns the anchor for an earlier date', () => {
  expect(getOccurrenceOnOrAfter(MONTH_END, '2020-06-15')).toBe('2027-01-31');
});

test('listOccurrences includes both ends of the range', () => {
  const range = { startDate: '2027-02-28', endDate: '2027-04-30' };
  expect(listOccurrences(MONTH_END, range)).toEqual(['2027-02-28', '2027-03-31', '2027-04-30']);
});

test('listOccurrences stops at maxCount', () => {
  const range = { startDate: '2027-01-01', endDate: '2999-12-31' };
  expect(listOccurrences(MONTH_END, range, 2)).toEqual(['2027-01-31', '2027-02-28']);
});

test('countOccurrences returns 0 when endDate precedes startDate', () => {
  expect(countOccurrences(MONTH_END, { startDate: '2027-06-01', endDate: '2027-02-01' })).toBe(0);
});

test('skipPastOccurrences keeps an occurrence that falls on today', () => {
  expect(skipPastOccurrences(MONTH_END, '2027-01-31', '2027-03-31')).toBe('2027-03-31');
});

test('skipPastOccurrences never moves a future date back', () => {
  expect(skipPastOccurrences(MONTH_END, '2027-04-30', '2027-02-01')).toBe('2027-04-30');
});

test('calculateEquivalentTotals counts 365 daily occurrences a year', () => {
  const totals = calculateEquivalentTotals([{ amount: 280, frequency: 'daily' }]);
  expect(totals).toEqual({ monthly: 8517, yearly: 102_200 });
});

// Daylight saving time skips midnight in Sao Paulo, Santiago, Havana and Beirut. Lord Howe shifts
// by 30 minutes, and Apia has no 2011-12-30.
test.each([
  'America/Sao_Paulo',
  'America/Santiago',
  'America/Havana',
  'Asia/Beirut',
  'America/Denver',
  'Australia/Lord_Howe',
  'Pacific/Apia',
])('no schedule drifts over ten years in %s', (timeZone) => {
  const output = execFileSync(
    process.execPath,
    ['--require', 'tsx/cjs', require.resolve('../helpers/checkScheduleDrift')],
    { env: { ...process.env, TZ: timeZone }, encoding: 'utf8' },
  );
  expect(output).toBe(timeZone);
});
