import type { PaymentMethod } from '../domain/paymentMethod';
import { normalizeText } from '../domain/text';
import type { SqlExecutor } from './database';
import { insertRows } from './insertRows';

type PaymentMethodRow = Omit<PaymentMethod, 'isBuiltIn'> & { isBuiltIn: number };

/** In creation order, so built-in payment methods come first. */
export async function listPaymentMethods(executor: SqlExecutor): Promise<PaymentMethod[]> {
  const rows = await executor.selectAll<PaymentMethodRow>(
    'SELECT id, name, is_built_in AS isBuiltIn FROM payment_methods ORDER BY rowid',
  );
  return rows.map((row) => ({ ...row, isBuiltIn: row.isBuiltIn === 1 }));
}

export function insertPaymentMethods(
  executor: SqlExecutor,
  paymentMethods: readonly PaymentMethod[],
): Promise<void> {
  return insertRows(
    executor,
    'payment_methods',
    ['id', 'name', 'normalized_name', 'is_built_in'],
    paymentMethods.map(({ id, name, isBuiltIn }) => [
      id,
      name,
      normalizeText(name),
      Number(isBuiltIn),
    ]),
  );
}
