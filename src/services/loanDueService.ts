import type { SqlExecutor } from '../database/database';
import type { Due, DueQuery } from '../domain/due';

export async function listLoanDues(_executor: SqlExecutor, _query: DueQuery): Promise<Due[]> {
  return [];
}
