// Run as a child process by schedule.test.ts, because Jest's sandbox cannot change the time zone.
// Exits with a counterexample when a schedule drifts, and prints the time zone otherwise.
import assert from 'node:assert/strict';
import fc from 'fast-check';

import { getOccurrenceAfter, listOccurrences } from '../../src/domain/schedule';

const DAY_COUNTS = { daily: 1, weekly: 7 };
const MONTH_COUNTS = { monthly: 1, quarterly: 3, yearly: 12 };
const TEN_YEAR_COUNTS = { daily: 3653, weekly: 522, monthly: 121, quarterly: 41, yearly: 11 };

/** The oracle uses UTC arithmetic only, so the process's time zone cannot affect it. */
function getExpectedDate({ anchorDate, frequency }, index) {
  const [year, month, day] = anchorDate.split('-').map(Number);
  const monthIndex = month - 1 + index * (MONTH_COUNTS[frequency] ?? 0);
  const lastDay = new Date(Date.UTC(year, monthIndex + 1, 0)).getUTCDate();
  const dayOfMonth = Math.min(day, lastDay) + index * (DAY_COUNTS[frequency] ?? 0);
  return new Date(Date.UTC(year, monthIndex, dayOfMonth)).toISOString().slice(0, 10);
}

function assertNoDrift(schedule) {
  const length = TEN_YEAR_COUNTS[schedule.frequency];
  const expectedDates = Array.from({ length }, (_, index) => getExpectedDate(schedule, index));

  const advancedDates = [schedule.anchorDate];
  while (advancedDates.length < length) {
    advancedDates.push(getOccurrenceAfter(schedule, advancedDates.at(-1)));
  }

  assert.deepEqual(advancedDates, expectedDates);
  const range = { startDate: schedule.anchorDate, endDate: expectedDates.at(-1) };
  assert.deepEqual(listOccurrences(schedule, range), expectedDates);
}

// Day 0 is the last day of the previous month, so month ends are frequent.
const anchorDateArbitrary = fc
  .tuple(
    fc.integer({ min: 2005, max: 2032 }),
    fc.integer({ min: 0, max: 11 }),
    fc.oneof(fc.integer({ min: -2, max: 0 }), fc.integer({ min: 1, max: 28 })),
  )
  .map(([year, month, day]) => new Date(Date.UTC(year, month, day)).toISOString().slice(0, 10));

for (const frequency of Object.keys(TEN_YEAR_COUNTS)) {
  const examples = [['2008-02-29'], ['2011-01-30'], ['2011-12-23'], ['2015-01-31']];
  fc.assert(
    fc.property(anchorDateArbitrary, (anchorDate) => assertNoDrift({ anchorDate, frequency })),
    { seed: 20_270_131, numRuns: frequency === 'daily' ? 8 : 30, examples },
  );
}
process.stdout.write(Intl.DateTimeFormat().resolvedOptions().timeZone);
