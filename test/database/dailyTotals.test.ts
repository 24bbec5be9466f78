import fc from 'fast-check';

import { insertBuiltInRecords } from '../../src/database/builtInRecords';
import { deleteAllRows } from '../../src/database/bulkWrites';
import { changeCurrency } from '../../src/services/currencyService';
import { deleteTransactions, updateTransaction } from '../../src/services/transactionService';
import { buildTransactionInput, createTestContext, saveTransactions } from '../helpers/testContext';

const RECOMPUTED_TOTALS_SQL = `
  SELECT type, scope, scope_id, date, sum(amount) AS amount, count(*) AS transaction_count FROM (
    SELECT *, 'all' AS scope, '' AS scope_id FROM transactions
    UNION ALL SELECT *, 'category', category_id FROM transactions
    UNION ALL SELECT *, 'payment_method', payment_method_id FROM transactions)
  GROUP BY 1, 2, 3, 4`;

const inputArbitrary = fc
  .record({
    amount: fc.integer({ min: 1, max: 1e9 }),
    date: fc.constantFrom('2026-04-30', '2026-05-01'),
    categoryId: fc.constantFrom('food', 'fun', 'salary'),
    paymentMethodId: fc.constantFrom('card', 'cash'),
  })
  .map((input) =>
    buildTransactionInput({ ...input, type: input.categoryId === 'salary' ? 'income' : 'expense' }),
  );

const WRITES = {
  create: (context, _id, input) => saveTransactions(context, [input, input]),
  update: (context, id, input) => id && updateTransaction(context, { id, input }),
  delete: (context, id) => deleteTransactions(context, id ? [id] : []),
  rescale: (context) => changeCurrency(context, 'KWD'),
  deleteAll: async ({ database }) => {
    await database.runInTransaction(async (executor) => {
      await deleteAllRows(executor);
      await insertBuiltInRecords(executor);
    });
  },
};

test('daily_totals equals a recomputation after any sequence of writes', async () => {
  const writeNames = fc.constantFrom('create', ...Object.keys(WRITES));
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.tuple(writeNames, inputArbitrary), { minLength: 8, maxLength: 30 }),
      async (steps) => {
        const context = await createTestContext();
        for (const [writeName, input] of steps) {
          const oldest = await context.database.selectOne(
            'SELECT id FROM transactions ORDER BY sequence',
          );
          await WRITES[writeName](context, oldest?.id, input);

          expect(await context.database.selectAll('SELECT * FROM daily_totals')).toEqual(
            await context.database.selectAll(RECOMPUTED_TOTALS_SQL),
          );
        }
      },
    ),
    { seed: 1, numRuns: 60 },
  );
});
