import {
  deleteRecurringRule,
  findRecurringRule,
  listRecurringRules,
} from '../../src/database/recurringRuleRepository';
import { calculateMonthlyRuleTotals } from '../../src/domain/recurringRule';
import {
  processRecurringRules,
  saveRecurringRule,
  setRecurringRuleActive,
} from '../../src/services/recurringService';
import { deleteTransactions } from '../../src/services/transactionService';
import {
  buildRuleInput,
  failRuleTransactions,
  listAllTransactions,
  listTransactionDates,
  saveTestRule,
} from '../helpers/scheduleFixtures';
import { createTestContext, TODAY } from '../helpers/testContext';

let context;

beforeEach(async () => {
  context = await createTestContext();
});

function processOn(date) {
  context.clock.setNow(`${date}T08:00`);
  return processRecurringRules(context);
}

function editRule({ id, nextRunDate }, overrides) {
  const input = buildRuleInput({ nextRunDate, ...overrides });
  return saveRecurringRule(context, { id, input, shouldBackfill: true });
}

describe('processRecurringRules', () => {
  test('adds every missed occurrence up to today, oldest first', async () => {
    await saveTestRule(context, { nextRunDate: '2027-01-31' });

    await processOn('2027-03-31');

    expect(await listTransactionDates(context)).toEqual(['2027-01-31', '2027-02-28', '2027-03-31']);
  });

  test('copies the template and links the transaction to its rule', async () => {
    const { id } = await saveTestRule(context);

    await processOn('2026-06-01');

    expect(await listAllTransactions(context)).toMatchObject([
      { type: 'expense', amount: 85_000, categoryId: 'housing', note: 'Rent', recurringId: id },
    ]);
  });

  test('adds at most 60 occurrences of a rule and reports the rest', async () => {
    await saveTestRule(context, { frequency: 'daily' });

    const { runs } = await processOn('2026-08-09');

    expect(runs).toMatchObject([{ addedCount: 60, remainingCount: 10 }]);
  });

  test('continues after the cap on the next run', async () => {
    await saveTestRule(context, { frequency: 'daily' });
    await processOn('2026-08-09');

    const { runs } = await processOn('2026-08-09');

    expect(runs).toMatchObject([{ addedCount: 10, remainingCount: 0 }]);
  });

  test('treats endDate as inclusive', async () => {
    await saveTestRule(context, { endDate: '2026-07-01' });

    await processOn('2026-12-01');

    expect(await listTransactionDates(context)).toEqual(['2026-06-01', '2026-07-01']);
  });

  test('does not recreate a deleted occurrence', async () => {
    await saveTestRule(context, { nextRunDate: TODAY });
    const [transaction] = await listAllTransactions(context);
    await deleteTransactions(context, [transaction.id]);

    await processOn(TODAY);

    expect(await listAllTransactions(context)).toEqual([]);
  });

  test('ignores an inactive rule', async () => {
    const { id } = await saveTestRule(context);
    await setRecurringRuleActive(context, { id, isActive: false });

    expect(await processOn('2026-08-01')).toEqual({ runs: [], failures: [] });
  });

  test('reports a failing rule and still runs the others', async () => {
    const failingRule = await saveTestRule(context);
    await saveTestRule(context, { note: 'Pay', type: 'income' });
    await failRuleTransactions(context, failingRule.id);

    const result = await processOn('2026-06-01');

    expect(result).toMatchObject({
      runs: [{ rule: { note: 'Pay' }, addedCount: 1 }],
      failures: [{ ruleId: failingRule.id, error: { messageKey: 'errors.storageFull' } }],
    });
  });
});

describe('setRecurringRuleActive', () => {
  test('skips the paused period on reactivation', async () => {
    const { id } = await saveTestRule(context);
    await setRecurringRuleActive(context, { id, isActive: false });
    context.clock.setNow('2026-08-15T08:00');

    const run = await setRecurringRuleActive(context, { id, isActive: true });

    expect(run).toMatchObject({ addedCount: 0, rule: { nextRunDate: '2026-09-01' } });
  });

  test("does not repeat today's occurrence when switched off and on", async () => {
    const { id } = await saveTestRule(context, { nextRunDate: TODAY });

    await setRecurringRuleActive(context, { id, isActive: false });
    await setRecurringRuleActive(context, { id, isActive: true });

    expect(await listTransactionDates(context)).toEqual([TODAY]);
  });
});

describe('saveRecurringRule', () => {
  test('backfills from a past start date', async () => {
    await saveTestRule(context, { nextRunDate: '2026-04-01' });

    expect(await listTransactionDates(context)).toEqual(['2026-04-01', '2026-05-01']);
  });

  test('keeps the anchor and adds nothing when shouldBackfill is false', async () => {
    const input = buildRuleInput({ nextRunDate: '2026-01-31' });

    const run = await saveRecurringRule(context, { input, shouldBackfill: false });

    expect(run).toMatchObject({ addedCount: 0, rule: { nextRunDate: '2026-05-31' } });
  });

  test('applies an edit to future occurrences only', async () => {
    const rule = await saveTestRule(context, { nextRunDate: '2026-05-01' });

    await editRule(rule, { amount: 90_000 });
    await processOn('2026-06-01');

    expect(await listAllTransactions(context)).toMatchObject([
      { amount: 85_000 },
      { amount: 90_000 },
    ]);
  });

  test('resets the anchor when the next date is edited', async () => {
    const rule = await saveTestRule(context, { nextRunDate: '2026-05-01' });

    await editRule(rule, { nextRunDate: '2026-06-05' });
    await processOn('2026-07-31');

    expect(await listTransactionDates(context)).toEqual(['2026-05-01', '2026-06-05', '2026-07-05']);
  });

  test('rejects a next date that has already run', async () => {
    const rule = await saveTestRule(context, { nextRunDate: TODAY });

    await expect(editRule(rule, { nextRunDate: TODAY })).rejects.toMatchObject({
      messageKey: 'recurring.errors.nextDateTooEarly',
    });
  });

  test('rejects an endDate before the start date', async () => {
    await expect(saveTestRule(context, { endDate: '2026-05-31' })).rejects.toMatchObject({
      messageKey: 'recurring.errors.endBeforeStart',
    });
  });

  test('stops a rule whose endDate is set before its next run', async () => {
    const rule = await saveTestRule(context, { nextRunDate: '2026-05-01' });

    await editRule(rule, { endDate: TODAY });
    await processOn('2026-07-01');

    expect(await listTransactionDates(context)).toEqual(['2026-05-01']);
  });
});

test('deleteRecurringRule keeps its transactions', async () => {
  const { id } = await saveTestRule(context, { nextRunDate: TODAY });

  await deleteRecurringRule(context.database, id);

  expect(await findRecurringRule(context.database, id)).toBeNull();
  expect(await listAllTransactions(context)).toMatchObject([{ note: 'Rent', recurringId: null }]);
});

test('calculateMonthlyRuleTotals excludes a rule that has ended', async () => {
  await saveTestRule(context, { type: 'income', amount: 60_000, frequency: 'weekly' });
  await saveTestRule(context, { nextRunDate: '2026-04-01', endDate: '2026-04-30' });

  const totals = calculateMonthlyRuleTotals(await listRecurringRules(context.database));

  expect(totals).toEqual({ income: 260_000, expense: 0 });
});
