import { findTransaction, listTransactions } from '../../src/database/transactionRepository';
import { getBalance } from '../../src/database/totalsRepository';
import {
  deleteTransactions,
  restoreTransactions,
  updateTransaction,
} from '../../src/services/transactionService';
import { buildTransactionInput, createTestContext, saveTransactions } from '../helpers/testContext';

const listAll = ({ database }) => listTransactions(database, {}, { limit: 100 });

test('createTransactions trims the note', async () => {
  const context = await createTestContext();

  await saveTransactions(context, [{ note: '  Lunch \n' }]);

  expect(await listAll(context)).toMatchObject([{ note: 'Lunch' }]);
});

test.each(["'); DROP TABLE transactions; --", '["a"]', '12', '🥐 "croissant" \\ null'])(
  'createTransactions stores the note %p as text',
  async (note) => {
    const context = await createTestContext();

    await saveTransactions(context, [{ note }]);

    expect(await listAll(context)).toMatchObject([{ note }]);
  },
);

test.each([
  [{ amount: 0 }, 'validation.amountNotPositive'],
  [{ amount: 1.5 }, 'validation.amountInvalid'],
  [{ amount: 1e12 + 1 }, 'validation.amountTooLarge'],
  [{ date: '2024-02-30' }, 'validation.dateInvalid'],
  [{ date: '2027-05-19' }, 'validation.dateTooLate'],
  [{ note: 'a'.repeat(201) }, 'validation.noteTooLong'],
  [{ receiptPaths: ['a', 'b', 'c', 'd'] }, 'validation.tooManyReceipts'],
])('createTransactions rejects invalid input %#', async (overrides, messageKey) => {
  const context = await createTestContext();

  await expect(saveTransactions(context, [overrides])).rejects.toMatchObject({ messageKey });
});

test('createTransactions stores nothing when one category has the wrong type', async () => {
  const context = await createTestContext();

  await expect(saveTransactions(context, [{}, { categoryId: 'salary' }])).rejects.toThrow(
    'FOREIGN KEY',
  );

  expect(await listAll(context)).toEqual([]);
});

test('createTransactions refuses a total above Number.MAX_SAFE_INTEGER', async () => {
  const context = await createTestContext();
  await saveTransactions(context, [
    ...Array(9007).fill({ amount: 1e12 }),
    { amount: 199_254_740_991 },
  ]);

  await expect(saveTransactions(context, [{ amount: 1 }])).rejects.toMatchObject({
    messageKey: 'errors.totalTooLarge',
  });
});

test('a future-dated transaction counts in the balance', async () => {
  const context = await createTestContext();

  await saveTransactions(context, [
    { type: 'income', amount: 500 },
    { amount: 540, date: '2026-12-01' },
  ]);

  expect(await getBalance(context.database)).toBe(-40);
});

test('updateTransaction keeps createdAt and advances updatedAt', async () => {
  const context = await createTestContext({ now: '2026-05-18T12:00:00Z' });
  const [{ id }] = await saveTransactions(context, [{}]);
  context.clock.advance(60_000);

  await updateTransaction(context, { id, input: buildTransactionInput({ amount: 2000 }) });

  expect(await findTransaction(context.database, id)).toMatchObject({
    amount: 2000,
    createdAt: '2026-05-18T12:00:00.000Z',
    updatedAt: '2026-05-18T12:01:00.000Z',
  });
});

test('restoreTransactions returns a deleted transaction to its list position', async () => {
  const context = await createTestContext();
  const [, { id }] = await saveTransactions(context, [{ note: 'a' }, { note: 'b' }]);
  const deletedTransactions = await deleteTransactions(context, [id]);
  await saveTransactions(context, [{ note: 'c' }]);

  await restoreTransactions(context, deletedTransactions);

  expect((await listAll(context)).map(({ note }) => note)).toEqual(['c', 'b', 'a']);
});
