import { loadOverview } from '../../src/services/overviewService';
import { createTestContext, saveTransactions, TODAY } from '../helpers/testContext';

async function listRecentNotes(rows) {
  const context = await createTestContext();
  await saveTransactions(context, rows);
  const { recentTransactions } = await loadOverview(context.database, TODAY);
  return recentTransactions.map(({ note }) => note);
}

test('future-dated transactions do not displace recent ones', async () => {
  const futureRows = Array(5).fill({ note: 'Rent', date: '2026-06-01' });

  expect(await listRecentNotes([...futureRows, { note: 'Lunch' }])).toEqual(['Lunch']);
});

test('future-dated transactions are listed when no others exist', async () => {
  expect(await listRecentNotes([{ note: 'Rent', date: '2026-06-01' }])).toEqual(['Rent']);
});
