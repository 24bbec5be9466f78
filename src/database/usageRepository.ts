import type { SqlExecutor } from './database';

/** Transaction counts by record id. An unused record has no entry. */
export interface UsageCounts {
  byCategoryId: Record<string, number>;
  byPaymentMethodId: Record<string, number>;
}

export async function countRecordUsage(executor: SqlExecutor): Promise<UsageCounts> {
  const rows = await executor.selectAll<{
    categoryId: string;
    paymentMethodId: string;
    rowCount: number;
  }>(
    `SELECT category_id AS categoryId, payment_method_id AS paymentMethodId, count(*) AS rowCount
     FROM transactions GROUP BY category_id, payment_method_id`,
  );
  const byCategoryId: Record<string, number> = {};
  const byPaymentMethodId: Record<string, number> = {};
  for (const { categoryId, paymentMethodId, rowCount } of rows) {
    byCategoryId[categoryId] = (byCategoryId[categoryId] ?? 0) + rowCount;
    byPaymentMethodId[paymentMethodId] = (byPaymentMethodId[paymentMethodId] ?? 0) + rowCount;
  }
  return { byCategoryId, byPaymentMethodId };
}
