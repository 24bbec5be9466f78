import fc from 'fast-check';

import { createDatabase } from '../../src/database/database';
import { listRecurringRules } from '../../src/database/recurringRuleRepository';
import { addDaysToDate } from '../../src/domain/dates';
import { RECURRING_FREQUENCIES } from '../../src/domain/recurringRule';
import { listOccurrences } from '../../src/domain/schedule';
import { processRecurringRules } from '../../src/services/recurringService';
import { listAllTransactions, saveTestRule } from '../helpers/scheduleFixtures';
import { createTestContext } from '../helpers/testContext';

const START_DATE = '2026-05-31';
const PROPERTY_OPTIONS = { seed: 20_260_531, numRuns: 60 };
const frequenciesArbitrary = fc.array(fc.constantFrom(...RECURRING_FREQUENCIES), {
  minLength: 1,
  maxLength: 3,
});
const todayArbitrary = fc
  .integer({ min: 0, max: 200 })
  .map((dayCount) => addDaysToDate(START_DATE, dayCount));

let context;

async function arrangeRules(frequencies, today) {
  context = await createTestContext();
  for (const frequency of frequencies) {
    await saveTestRule(context, { frequency, nextRunDate: START_DATE });
  }
  context.clock.setNow(`${today}T08:00`);
}

/** Statement `statementIndex` and all later ones fail, as when the process is killed. */
async function processUntilKilled(statementIndex) {
  const connection = await context.databaseFile.connect();
  let statementCount = 0;
  const interceptMethod =
    (methodName) =>
    async (...parameters) => {
      statementCount += 1;
      if (statementCount > statementIndex) throw new Error('process killed');
      return connection[methodName](...parameters);
    };
  const database = createDatabase({
    connect: async () => ({
      selectAll: interceptMethod('selectAll'),
      run: interceptMethod('run'),
      runScript: interceptMethod('runScript'),
    }),
  });
  const crashReporter = { captureError: () => undefined };
  await processRecurringRules({ ...context, database, crashReporter }).catch(() => undefined);
  // SQLite discards an uncommitted transaction on the next launch. This fails when none is open.
  await connection.runScript('ROLLBACK').catch(() => undefined);
}

async function expectEachOccurrenceOnce(today) {
  let result;
  do result = await processRecurringRules(context);
  while (result.runs.length > 0);

  const transactions = await listAllTransactions(context);
  for (const { id, frequency } of await listRecurringRules(context.database)) {
    const dates = transactions
      .filter(({ recurringId }) => recurringId === id)
      .map(({ date }) => date);
    const range = { startDate: START_DATE, endDate: today };
    expect(dates).toEqual(listOccurrences({ anchorDate: START_DATE, frequency }, range));
  }
}

test('a run interrupted at any statement loses and duplicates nothing', async () => {
  const statementIndexesArbitrary = fc.array(fc.nat(20), { minLength: 1, maxLength: 4 });
  await fc.assert(
    fc.asyncProperty(
      frequenciesArbitrary,
      todayArbitrary,
      statementIndexesArbitrary,
      async (frequencies, today, statementIndexes) => {
        await arrangeRules(frequencies, today);

        for (const statementIndex of statementIndexes) await processUntilKilled(statementIndex);

        await expectEachOccurrenceOnce(today);
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test('a run started twice loses and duplicates nothing', async () => {
  await fc.assert(
    fc.asyncProperty(frequenciesArbitrary, todayArbitrary, async (frequencies, today) => {
      await arrangeRules(frequencies, today);

      await Promise.all([processRecurringRules(context), processRecurringRules(context)]);

      await expectEachOccurrenceOnce(today);
    }),
    PROPERTY_OPTIONS,
  );
});
