import { listPaymentMethods } from '../../src/database/paymentMethodRepository';
import {
  createPaymentMethod,
  deletePaymentMethod,
  renamePaymentMethod,
} from '../../src/services/paymentMethodService';
import { listReferencesByTable, saveReferencingRows } from '../helpers/referencingRows';
import { createTestContext } from '../helpers/testContext';

let context;

beforeEach(async () => {
  context = await createTestContext();
});

test('createPaymentMethod refuses a name that differs only in case and accents', async () => {
  await expect(createPaymentMethod(context, 'cásh')).rejects.toMatchObject({
    messageKey: 'categories.nameTaken',
  });
});

test('renamePaymentMethod renames a built-in payment method', async () => {
  await renamePaymentMethod(context, { id: 'cash', name: ' Coins ' });

  const [first] = await listPaymentMethods(context.database);
  expect(first).toEqual({ id: 'cash', name: 'Coins', isBuiltIn: true });
});

test('deletePaymentMethod moves the rows of every table that references payment methods', async () => {
  const { id } = await createPaymentMethod(context, 'Amex');
  await saveReferencingRows(context, { paymentMethodId: id });

  await deletePaymentMethod(context, { id, targetId: 'cash' });

  expect(await listReferencesByTable(context.database, 'payment_methods')).toEqual({
    transactions: ['cash'],
    subscriptions: ['cash'],
    recurring_rules: ['cash'],
    loans: ['cash'],
  });
  expect(await listPaymentMethods(context.database)).toHaveLength(4);
});

test('deletePaymentMethod refuses a built-in payment method', async () => {
  await expect(
    deletePaymentMethod(context, { id: 'card', targetId: 'cash' }),
  ).rejects.toMatchObject({ messageKey: 'categories.builtInNotDeletable' });
});
