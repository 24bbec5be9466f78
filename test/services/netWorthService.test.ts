import { listSnapshotsBefore, upsertSnapshot } from '../../src/database/netWorthRepository';
import { groupEntriesByKind } from '../../src/domain/netWorth';
import { deleteLoan, recordLoanPayment } from '../../src/services/loanService';
import {
  deleteNetWorthItem,
  ensureMonthlySnapshot,
  loadNetWorthStatement,
  saveNetWorthItem,
} from '../../src/services/netWorthService';
import { saveTestLoan } from '../helpers/loanFixtures';
import { createTestContext, failWrites, saveTransactions, TODAY } from '../helpers/testContext';

let context;

beforeEach(async () => {
  context = await createTestContext();
});

const loadStatement = () => loadNetWorthStatement(context.database, '2026-05');
const listSnapshots = () => listSnapshotsBefore(context.database, '2999-12');
const saveSnapshot = (month, assetAmount) =>
  upsertSnapshot(context.database, { month, assetAmount, liabilityAmount: 0 });

function saveItem({ id, ...overrides } = {}) {
  const input = { type: 'asset', name: 'Bank', kind: 'savings', valueAmount: 500_000 };
  return saveNetWorthItem(context, { id, input: { ...input, ...overrides } });
}

describe('loadNetWorthStatement', () => {
  test('totals assets and liabilities without the transaction balance', async () => {
    await saveItem();
    await saveItem({ type: 'liability', kind: 'creditCard', valueAmount: 700_000 });
    await saveTransactions(context, [{ type: 'income' }]);
    expect((await loadStatement()).totals).toEqual({
      assetAmount: 500_000,
      liabilityAmount: 700_000,
    });
  });

  test('lists an open loan at its outstanding principal', async () => {
    await saveTestLoan(context, { paidInstallmentCount: 1 });
    expect((await loadStatement()).entries).toMatchObject([
      { source: 'loan', type: 'liability', valueAmount: 9_211_512 },
    ]);
  });

  test.each([{ paidInstallmentCount: 12 }, { isCountedInNetWorth: false }])(
    'omits a loan with %j',
    async (overrides) => {
      await saveTestLoan(context, overrides);
      expect((await loadStatement()).entries).toEqual([]);
    },
  );

  test('reports an unknown stored kind as other', async () => {
    await saveItem();
    await context.database.run("UPDATE net_worth_items SET kind = 'art'");
    expect((await loadStatement()).entries).toMatchObject([{ kind: 'other' }]);
  });

  test('carries the previous value through months without a snapshot', async () => {
    await saveSnapshot('2026-01', 100);
    await saveSnapshot('2026-03', 300);
    await saveItem({ valueAmount: 500 });
    const { history } = await loadStatement();
    expect(history.map(({ month, assetAmount }) => [month, assetAmount])).toEqual([
      ['2026-01', 100],
      ['2026-02', 100],
      ['2026-03', 300],
      ['2026-04', 300],
      ['2026-05', 500],
    ]);
  });

  test('measures the change from the value carried into last month', async () => {
    await saveSnapshot('2026-02', 600_000);
    await saveItem();
    expect((await loadStatement()).changeAmount).toBe(-100_000);
  });

  test('has no change in the first month', async () => {
    await saveItem();
    expect((await loadStatement()).changeAmount).toBeNull();
  });
});

test('groupEntriesByKind orders kinds by their total', async () => {
  await saveItem({ kind: 'cash', valueAmount: 500 });
  await saveItem({ kind: 'savings', valueAmount: 300 });
  await saveItem({ kind: 'savings', valueAmount: 300 });
  expect(groupEntriesByKind((await loadStatement()).entries, 'asset')).toMatchObject([
    { kind: 'savings', totalAmount: 600 },
    { kind: 'cash', totalAmount: 500 },
  ]);
});

describe('saveNetWorthItem', () => {
  test('accepts a value of 0', async () => {
    await saveItem({ valueAmount: 0 });
    expect((await loadStatement()).entries).toMatchObject([{ valueAmount: 0 }]);
  });

  test.each([
    [{ valueAmount: -1 }, 'validation.amountNotPositive'],
    [{ name: '' }, 'validation.nameRequired'],
    [{ kind: 'mortgage' }, 'netWorth.form.kindRequired'],
    [{ id: 'deleted' }, 'errors.notFound'],
  ])('refuses %j with %s', async (overrides, messageKey) => {
    await expect(saveItem(overrides)).rejects.toMatchObject({ messageKey });
  });

  test('stores no item when the snapshot cannot be written', async () => {
    await failWrites(context, 'net_worth_snapshots');
    await expect(saveItem()).rejects.toMatchObject({ messageKey: 'errors.storageFull' });
    expect((await loadStatement()).entries).toEqual([]);
  });
});

describe('snapshots', () => {
  test("an edit replaces the current month's snapshot", async () => {
    await saveItem({ id: await saveItem(), valueAmount: 42 });
    expect(await listSnapshots()).toEqual([
      { month: '2026-05', assetAmount: 42, liabilityAmount: 0 },
    ]);
  });

  test('a loan payment updates the snapshot', async () => {
    const loanId = await saveTestLoan(context);
    const payment = { loanId, installmentNumber: 1, paidDate: TODAY, shouldCreateExpense: false };
    await recordLoanPayment(context, payment);
    expect(await listSnapshots()).toMatchObject([{ liabilityAmount: 9_211_512 }]);
  });

  test('deleting a loan updates the snapshot', async () => {
    await saveItem();
    await deleteLoan(context, await saveTestLoan(context));
    expect(await listSnapshots()).toMatchObject([{ liabilityAmount: 0 }]);
  });

  test('deleting the only item in the first month leaves no snapshot', async () => {
    await deleteNetWorthItem(context, await saveItem());
    expect(await listSnapshots()).toEqual([]);
  });

  test('deleting the only item after an earlier snapshot records 0', async () => {
    await saveSnapshot('2026-04', 100);
    await deleteNetWorthItem(context, await saveItem());
    expect(await listSnapshots()).toMatchObject([{ assetAmount: 100 }, { assetAmount: 0 }]);
  });

  test('ensureMonthlySnapshot writes nothing without entries or history', async () => {
    await ensureMonthlySnapshot(context, '2026-05');
    expect(await listSnapshots()).toEqual([]);
  });

  test('ensureMonthlySnapshot adds the snapshot of a new month', async () => {
    await saveItem();
    await ensureMonthlySnapshot(context, '2026-06');
    expect(await listSnapshots()).toMatchObject([{ month: '2026-05' }, { month: '2026-06' }]);
  });
});
