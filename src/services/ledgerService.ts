import { listCategories } from '../database/categoryRepository';
import { findRecordCurrency } from '../database/currencyRepository';
import type { SqlExecutor } from '../database/database';
import { listPaymentMethods } from '../database/paymentMethodRepository';
import type { Category } from '../domain/category';
import type { RecordCurrency } from '../domain/money';
import type { PaymentMethod } from '../domain/paymentMethod';

/** The small tables that are needed to display any record. */
export interface LedgerMetadata {
  /** Null until onboarding has finished. */
  currency: RecordCurrency | null;
  categories: Category[];
  paymentMethods: PaymentMethod[];
}

export async function loadLedgerMetadata(executor: SqlExecutor): Promise<LedgerMetadata> {
  return {
    currency: await findRecordCurrency(executor),
    categories: await listCategories(executor),
    paymentMethods: await listPaymentMethods(executor),
  };
}
