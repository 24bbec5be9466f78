import { loadCalendarDay, loadCalendarMonth } from '../../src/services/calendarService';
import { saveTestLoan } from '../helpers/loanFixtures';
import { createTestContext, saveTransactions, TODAY } from '../helpers/testContext';

test('loadCalendarMonth totals the days of that month only', async () => {
  const context = await createTestContext();
  await saveTransactions(context, [
    { date: '2026-04-30' },
    { date: '2026-05-01', amount: 540 },
    { date: '2026-05-01', type: 'income', amount: 500 },
    { date: '2026-05-31', amount: 200 },
    { date: '2026-06-01' },
  ]);
  expect(await loadCalendarMonth(context.database, '2026-05')).toMatchObject({
    totals: { income: 500, expense: 740 },
    dailyTotals: [
      { date: '2026-05-01', income: 500, expense: 540 },
      { date: '2026-05-31', income: 0, expense: 200 },
    ],
  });
});

test('loadCalendarMonth omits the dues of earlier months', async () => {
  const context = await createTestContext();
  await saveTestLoan(context);
  const { dues } = await loadCalendarMonth(context.database, '2026-08');
  expect(dues).toMatchObject([{ source: 'loan', date: '2026-08-01', amount: 888_488 }]);
});

test('loadCalendarDay lists 20 transactions and totals all of them', async () => {
  const context = await createTestContext();
  await saveTransactions(context, Array(25).fill({}));
  const { transactions, totals } = await loadCalendarDay(context.database, TODAY);
  expect(transactions).toHaveLength(20);
  expect(totals).toEqual({ transactionCount: 25, income: 0, expense: 25_000 });
});
