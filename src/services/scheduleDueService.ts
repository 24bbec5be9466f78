import type { SqlExecutor } from '../database/database';
import type { Due, DueQuery } from '../domain/due';

export async function listSubscriptionDues(
  _executor: SqlExecutor,
  _query: DueQuery,
): Promise<Due[]> {
  return [];
}

export async function listRecurringDues(_executor: SqlExecutor, _query: DueQuery): Promise<Due[]> {
  return [];
}
