import type { RecordCurrency } from '../domain/money';
import type { SqlExecutor } from './database';

/** Null until onboarding has finished. */
export function findRecordCurrency(executor: SqlExecutor): Promise<RecordCurrency | null> {
  return executor.selectOne('SELECT code, decimal_count AS decimalCount FROM record_currency');
}

export async function upsertRecordCurrency(
  executor: SqlExecutor,
  { code, decimalCount }: RecordCurrency,
): Promise<void> {
  await executor.run('REPLACE INTO record_currency (id, code, decimal_count) VALUES (1, ?, ?)', [
    code,
    decimalCount,
  ]);
}
