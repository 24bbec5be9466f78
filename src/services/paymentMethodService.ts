import {
  insertPaymentMethods,
  listPaymentMethods,
  mergePaymentMethodRow,
  updatePaymentMethodRow,
} from '../database/paymentMethodRepository';
import {
  assertDeletable,
  requireNamedRecord,
  validateUniqueName,
  type DeletionRequest,
} from '../domain/namedRecords';
import type { PaymentMethod } from '../domain/paymentMethod';
import { assertValid } from '../domain/validation';
import type { RecordContext } from './serviceContext';

export function createPaymentMethod(
  { database, crypto }: RecordContext,
  name: string,
): Promise<PaymentMethod> {
  return database.runInTransaction(async (executor) => {
    assertValid('name', validateUniqueName(name, await listPaymentMethods(executor)));
    const paymentMethod = { id: crypto.generateId(), name: name.trim(), isBuiltIn: false };
    await insertPaymentMethods(executor, [paymentMethod]);
    return paymentMethod;
  });
}

export function renamePaymentMethod(
  { database }: RecordContext,
  { id, name }: Pick<PaymentMethod, 'id' | 'name'>,
): Promise<void> {
  return database.runInTransaction(async (executor) => {
    const paymentMethods = await listPaymentMethods(executor);
    const stored = requireNamedRecord(paymentMethods, id);
    assertValid('name', validateUniqueName(name, paymentMethods, id));
    await updatePaymentMethodRow(executor, { ...stored, name: name.trim() });
  });
}

export function deletePaymentMethod(
  { database }: RecordContext,
  request: DeletionRequest,
): Promise<void> {
  return database.runInTransaction(async (executor) => {
    assertDeletable(await listPaymentMethods(executor), request);
    await mergePaymentMethodRow(executor, request.id, request.targetId);
  });
}
