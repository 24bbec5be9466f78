import type { SqlExecutor } from './database';
import { countTransactionsByScope } from './totalsRepository';

/** Transaction counts by record id. An unused record has no entry. */
export interface UsageCounts {
  byCategoryId: Record<string, number>;
  byPaymentMethodId: Record<string, number>;
}

export async function countRecordUsage(executor: SqlExecutor): Promise<UsageCounts> {
  return {
    byCategoryId: await countTransactionsByScope(executor, 'category'),
    byPaymentMethodId: await countTransactionsByScope(executor, 'payment_method'),
  };
}
