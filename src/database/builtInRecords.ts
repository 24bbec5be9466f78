import { BUILT_IN_CATEGORIES } from '../domain/category';
import { BUILT_IN_PAYMENT_METHODS } from '../domain/paymentMethod';
import { insertCategories } from './categoryRepository';
import type { SqlExecutor } from './database';
import { insertPaymentMethods } from './paymentMethodRepository';

export async function insertBuiltInRecords(executor: SqlExecutor): Promise<void> {
  await insertCategories(executor, BUILT_IN_CATEGORIES);
  await insertPaymentMethods(executor, BUILT_IN_PAYMENT_METHODS);
}
