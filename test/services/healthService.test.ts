import { upsertEmergencyFund } from '../../src/database/emergencyFundRepository';
import { upsertSubscription } from '../../src/database/subscriptionRepository';
import { loadHealthReport } from '../../src/services/healthService';
import { saveTestLoan } from '../helpers/loanFixtures';
import { createTestContext, saveTransactions, TODAY } from '../helpers/testContext';

const FUND = {
  essentialMonthly: 100_000,
  coverageMonths: 6,
  currentSaved: 150_000,
  plannedMonthly: 0,
};

let context;

beforeEach(async () => {
  context = await createTestContext();
});

const saveIncome = (amount, date = TODAY) =>
  saveTransactions(context, [{ type: 'income', amount, date }]);

async function loadMetrics(month = '2026-05') {
  return (await loadHealthReport(context.database, { month, today: TODAY })).metrics;
}

function saveSubscription(overrides) {
  return upsertSubscription(context.database, {
    name: 'Music',
    anchorDate: TODAY,
    nextDueDate: TODAY,
    lastPaidDate: null,
    reminderDays: 3,
    categoryId: 'subscriptions',
    paymentMethodId: 'card',
    shouldCreateExpense: true,
    isActive: true,
    ...overrides,
  });
}

test.each([
  [80_000, { percent: 20, rating: 'good' }],
  [80_001, { percent: 19.9, rating: 'fair' }],
  [100_000, { percent: 0, rating: 'fair' }],
  [100_001, { percent: -0.1, rating: 'poor' }],
  [250_000, { percent: -150, rating: 'poor' }],
])('savingsRate for income 100000 and expenses %d is %j', async (amount, expectedMetric) => {
  await saveIncome(100_000);
  await saveTransactions(context, [{ amount }]);
  expect((await loadMetrics()).savingsRate).toEqual(expectedMetric);
});

test.each([
  [66_666, { percent: 66.7, rating: 'good' }],
  [100_000, { percent: 100, rating: 'fair' }],
  [100_001, { percent: 100.1, rating: 'poor' }],
])('expenseRatio for income 100000 and expenses %d is %j', async (amount, expectedMetric) => {
  await saveIncome(100_000);
  await saveTransactions(context, [{ amount }]);
  expect((await loadMetrics()).expenseRatio).toEqual(expectedMetric);
});

describe('spendingTrend', () => {
  beforeEach(() =>
    saveTransactions(context, [
      { amount: 40_000, date: '2026-03-31' },
      { amount: 10_000, date: '2026-04-18' },
      { amount: 20_000, date: '2026-04-19' },
      { amount: 11_000, date: TODAY },
      { amount: 90_000, date: '2026-05-19' },
    ]),
  );

  test('compares a running month with the same span of the previous one', async () => {
    await saveIncome(100_000);
    expect((await loadMetrics()).spendingTrend).toEqual({ percent: 10, rating: 'fair' });
  });

  test('compares a past month with the whole previous one', async () => {
    await saveIncome(100_000, '2026-04-01');
    expect((await loadMetrics('2026-04')).spendingTrend).toEqual({ percent: -25, rating: 'good' });
  });

  test.each([
    ['a zero base', '2026-03'],
    ['a future month', '2026-06'],
  ])('is null for %s', async (_case, month) => {
    await saveIncome(100_000, `${month}-01`);
    expect((await loadMetrics(month)).spendingTrend).toBeNull();
  });
});

test('emergencyFund reports the progress of the fund', async () => {
  await saveIncome(100_000);
  await upsertEmergencyFund(context.database, FUND);
  expect((await loadMetrics()).emergencyFund).toEqual({ percent: 25, rating: 'fair' });
});

test('debtToIncome counts open loans only', async () => {
  await saveIncome(2_000_000);
  await saveTestLoan(context);
  await saveTestLoan(context, { paidInstallmentCount: 12 });
  expect((await loadMetrics()).debtToIncome).toEqual({ percent: 44.4, rating: 'poor' });
});

test('subscriptionBurden uses the monthly equivalent of active subscriptions', async () => {
  await saveIncome(100_000);
  await saveSubscription({ id: 'yearly', amount: 36_000, cycle: 'yearly' });
  await saveSubscription({ id: 'paused', amount: 9000, cycle: 'monthly', isActive: false });
  expect((await loadMetrics()).subscriptionBurden).toEqual({ percent: 3, rating: 'good' });
});

test('every metric is null when income is 0', async () => {
  await saveTransactions(context, [{}, { date: '2026-04-01' }]);
  await saveTestLoan(context);
  await upsertEmergencyFund(context.database, FUND);
  expect(Object.values(await loadMetrics())).toEqual([null, null, null, null, null, null]);
});
