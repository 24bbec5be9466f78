import type { PaymentMethod } from '../domain/paymentMethod';
import { normalizeText } from '../domain/text';
import type { SqlExecutor } from './database';
import { insertRows } from './insertRows';
import { CLASSIFIED_TABLE_NAMES } from './tableNames';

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

export async function updatePaymentMethodRow(
  executor: SqlExecutor,
  { id, name }: PaymentMethod,
): Promise<void> {
  await executor.run('UPDATE payment_methods SET name = ?, normalized_name = ? WHERE id = ?', [
    name,
    normalizeText(name),
    id,
  ]);
}

/** Every table with a `payment_method_id`. */
/** Moves every reference to `targetId`, then deletes the row. Requires an open transaction. */
export async function mergePaymentMethodRow(
  executor: SqlExecutor,
  id: string,
  targetId: string,
): Promise<void> {
  for (const tableName of CLASSIFIED_TABLE_NAMES) {
    await executor.run(
      `UPDATE ${tableName} SET payment_method_id = ? WHERE payment_method_id = ?`,
      [targetId, id],
    );
  }
  await executor.run('DELETE FROM payment_methods WHERE id = ?', [id]);
}
