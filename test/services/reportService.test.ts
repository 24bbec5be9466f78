import Papa from 'papaparse';

import { loadDataSet } from '../../dev/sampleData/seedDatabase';
import { createLedger } from '../../src/components/hooks/useLedger';
import { createDateFormatter } from '../../src/domain/dateFormatter';
import { loadAnalytics } from '../../src/services/analyticsService';
import { loadLedgerMetadata } from '../../src/services/ledgerService';
import { loadOverview } from '../../src/services/overviewService';
import { listAxisAmounts } from '../../src/services/reportExport/reportCharts';
import { shareReport } from '../../src/services/reportExport/shareReport';
import { listComparisonRows, loadReport } from '../../src/services/reportService';
import { saveTestBudget } from '../helpers/budgets';
import { saveTestSubscription } from '../helpers/scheduleFixtures';
import { createTestContext, saveTransactions, TODAY } from '../helpers/testContext';

const APRIL = { unit: 'month', month: '2026-04' };
const YEAR = { unit: 'year', month: '2026-04' };

async function createReportContext(extraTransactions = []) {
  const context = await createTestContext();
  await saveTransactions(context, [
    { date: '2025-05-18', amount: 4000 },
    { date: '2025-05-19', amount: 90_000 },
    { date: '2026-03-31', amount: 5000 },
    { date: '2026-04-01', amount: 200_000, type: 'income' },
    ...[100, 600, 300, 500, 200, 400].map((amount) => ({ date: '2026-04-30', amount })),
    ...extraTransactions,
  ]);
  return context;
}

const loadPeriod = ({ database }, period) => loadReport(database, { period, today: TODAY });

async function exportReport(context, fileType, period = APRIL) {
  const ledger = createLedger(await loadLedgerMetadata(context.database), 'en-IE');
  const formatting = { ...ledger, dateFormatter: createDateFormatter('IE') };
  await shareReport(context, fileType, await loadPeriod(context, period), formatting);
  const { name, bytes } = context.fileSharer.sharedFiles[0];
  return { name, text: new TextDecoder().decode(bytes) };
}

test('savings are income less expenses', async () => {
  const report = await loadPeriod(await createReportContext(), APRIL);

  expect(report).toMatchObject({ savings: 197_900, savingsPercent: 99 });
});

test('major transactions are the five largest expenses', async () => {
  const { majorTransactions } = await loadPeriod(await createReportContext(), APRIL);

  expect(majorTransactions.map(({ amount }) => amount)).toEqual([600, 500, 400, 300, 200]);
});

test('a running year is compared with the same span of the previous year', async () => {
  const report = await loadPeriod(await createReportContext(), YEAR);

  expect(listComparisonRows(report)[1]).toEqual({
    figure: 'expense',
    current: 7100,
    previous: 4000,
    changePercent: 78,
  });
});

test('a yearly report measures each budget against its own month', async () => {
  const context = await createReportContext();
  await saveTestBudget(context, { month: '2026-03', totalLimit: 4000 });

  const { monthBudgets } = await loadPeriod(context, YEAR);

  expect(monthBudgets).toMatchObject([{ month: '2026-03', spent: 5000, status: 'exceeded' }]);
});

test('a subscription lists what was paid for it in the period', async () => {
  const context = await createTestContext();
  await context.database.run(
    `INSERT INTO subscriptions VALUES
     ('gym', 'Gym', 2900, 'monthly', '2026-01-05', '2026-06-05', NULL, 3, 'health', 'card', 1, 0)`,
  );
  await saveTransactions(
    context,
    ['2026-03-05', '2026-04-05'].map((date) => ({ date, amount: 2500, subscriptionId: 'gym' })),
  );

  const { subscriptions } = await loadPeriod(context, APRIL);

  expect(subscriptions).toMatchObject([{ name: 'Gym', paidAmount: 2500 }]);
});

test('a past period omits a subscription that began after it', async () => {
  const context = await createReportContext();
  await saveTestSubscription(context, { nextDueDate: '2026-05-20' });

  expect((await loadPeriod(context, APRIL)).subscriptions).toEqual([]);
});

test('the report’s figures equal those of Home and Analytics', async () => {
  const context = await createTestContext();
  await loadDataSet(context, { dataSet: 'sample', currencyCode: 'EUR' });
  const overview = await loadOverview(context.database, TODAY);
  const analytics = await loadAnalytics(context.database, { month: '2026-05', today: TODAY });

  const { income, expense } = await loadPeriod(context, { unit: 'month', month: '2026-05' });

  expect(expense.total).toBe(overview.monthExpense);
  expect(analytics).toMatchObject({ income, expense });
});

test.each([
  ['pdf', APRIL, 'pennyfern-report-2026-04.pdf'],
  ['csv', YEAR, 'pennyfern-report-2026.csv'],
])('the %s is shared under a name with its period', async (fileType, period, expectedName) => {
  expect((await exportReport(await createReportContext(), fileType, period)).name).toBe(
    expectedName,
  );
});

test('the PDF’s HTML escapes notes and names', async () => {
  const context = await createReportContext([
    { date: '2026-04-02', amount: 9000, note: '<img src=x> & "y"' },
  ]);
  await context.database.run("UPDATE categories SET name = '<script>' WHERE id = 'food'");
  await context.database.run("UPDATE payment_methods SET name = '<script>' WHERE id = 'card'");

  const { text } = await exportReport(context, 'pdf');

  expect(text).toContain('&#60;img src=x&#62; &#38; &#34;y&#34;');
  expect(text).not.toMatch(/<script|<img/);
});

test('the PDF shows a share that rounds to 0 as "<1%"', async () => {
  const context = await createReportContext([{ date: '2026-04-02', amount: 1, categoryId: 'fun' }]);

  expect((await exportReport(context, 'pdf')).text).toContain('>&#60;1%<');
});

test.each(['pdf', 'csv'])('the %s marks an exceeded budget', async (fileType) => {
  const context = await createReportContext();
  await saveTestBudget(context, { month: '2026-04', totalLimit: 2000 });

  expect((await exportReport(context, fileType)).text).toContain('Over budget');
});

test.each([
  [90_070, 2, [0, 20_000, 40_000, 60_000, 80_000, 100_000]],
  [379_580, 2, [0, 100_000, 200_000, 300_000, 400_000]],
  [1100, 0, [0, 500, 1000, 1500]],
  [1, 3, [0, 1000]],
])('listAxisAmounts(%i, %i) returns %j', (maxAmount, decimalCount, expectedAmounts) => {
  expect(listAxisAmounts(maxAmount, decimalCount)).toEqual(expectedAmounts);
});

test('the CSV holds the summary as plain numbers', async () => {
  const { text } = await exportReport(await createReportContext(), 'csv');

  expect(Papa.parse(text).data.slice(5, 8)).toEqual([
    ['Income', '2000.00'],
    ['Expenses', '21.00'],
    ['Savings', '1979.00'],
  ]);
});

test('the CSV escapes a note that a spreadsheet would evaluate', async () => {
  const context = await createReportContext([{ date: '2026-04-02', amount: 9000, note: '=1+1' }]);

  expect((await exportReport(context, 'csv')).text).toContain("2026-04-02,Food,'=1+1,90.00");
});
