import {
  listTransactions,
  updateTransactionAssignments,
} from '../../src/database/transactionRepository';
import { editTransactions } from '../../src/services/transactionBulkEditService';
import { createTestContext, saveTransactions } from '../helpers/testContext';

let context;
let ids;

beforeEach(async () => {
  context = await createTestContext();
  const transactions = await saveTransactions(context, [
    { categoryId: 'food', paymentMethodId: 'cash' },
    { categoryId: 'fun' },
    { type: 'income' },
  ]);
  ids = transactions.map(({ id }) => id);
});

async function listOldestFirst() {
  return (await listTransactions(context.database, {}, { limit: 10 })).reverse();
}

test('editTransactions changes the category of the given transactions only', async () => {
  await editTransactions(context, { ids: ids.slice(0, 2), changes: { categoryId: 'travel' } });
  expect(await listOldestFirst()).toMatchObject([
    { categoryId: 'travel', paymentMethodId: 'cash' },
    { categoryId: 'travel', paymentMethodId: 'card' },
    { categoryId: 'salary' },
  ]);
});

test('editTransactions changes nothing when a category has the wrong type for one row', async () => {
  const expectedTransactions = await listOldestFirst();
  const edit = editTransactions(context, { ids, changes: { categoryId: 'travel' } });
  await expect(edit).rejects.toThrow('FOREIGN KEY');
  expect(await listOldestFirst()).toEqual(expectedTransactions);
});

test('the returned assignments restore the previous value of each transaction', async () => {
  const expectedTransactions = await listOldestFirst();
  const previous = await editTransactions(context, { ids, changes: { paymentMethodId: 'wallet' } });
  await updateTransactionAssignments(context.database, previous);
  expect(await listOldestFirst()).toEqual(expectedTransactions);
});
