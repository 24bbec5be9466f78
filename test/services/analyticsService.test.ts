import { loadAnalytics } from '../../src/services/analyticsService';
import { createTestContext, saveTransactions, TODAY } from '../helpers/testContext';

async function loadMayAnalytics() {
  const context = await createTestContext();
  await saveTransactions(context, [
    { date: '2025-11-30', amount: 9999 },
    { date: '2025-12-01', amount: 700 },
    { date: '2026-04-18', amount: 2000 },
    { date: '2026-04-19', amount: 50_000 },
    { date: '2026-05-01', amount: 1000 },
    { date: '2026-05-18', amount: 2600, categoryId: 'transport', paymentMethodId: 'cash' },
    { date: '2026-05-31', amount: 400 },
    { date: '2026-05-02', amount: 300_000, type: 'income' },
  ]);
  return loadAnalytics(context.database, { month: '2026-05', today: TODAY });
}

test('the trend covers six months and includes months without transactions', async () => {
  const { expense } = await loadMayAnalytics();

  expect(expense.trend.map(({ amount }) => amount)).toEqual([700, 0, 0, 0, 52_000, 4000]);
});

test('the daily average excludes future-dated transactions', async () => {
  expect((await loadMayAnalytics()).expense.dailyAverage).toBe(200);
});

test('a running month is compared with the same span of the previous month', async () => {
  expect((await loadMayAnalytics()).expense.changePercent).toBe(80);
});

test('categories are ranked, with no percentage for a zero base', async () => {
  expect((await loadMayAnalytics()).expense.categories).toEqual([
    { id: 'transport', amount: 2600, changePercent: null },
    { id: 'food', amount: 1400, changePercent: -50 },
  ]);
});

test('payment methods are ranked by amount', async () => {
  expect((await loadMayAnalytics()).expense.paymentMethods).toEqual([
    { id: 'cash', amount: 2600 },
    { id: 'card', amount: 1400 },
  ]);
});

test('income has its own breakdown', async () => {
  expect((await loadMayAnalytics()).income.categories).toEqual([
    { id: 'salary', amount: 300_000, changePercent: null },
  ]);
});

test('a future month is not compared with the previous one', async () => {
  const context = await createTestContext();
  await saveTransactions(context, [{ date: TODAY }]);

  const { expense } = await loadAnalytics(context.database, { month: '2026-06', today: TODAY });

  expect(expense.changePercent).toBeNull();
});
