import type { SqlExecutor } from '../database/database';
import type { Due } from '../domain/due';
import { LIMITS } from '../domain/limits';
import { listDues } from './dueService';

const NEXT_DUE_COUNT = 3;

/** The oldest unpaid occurrence of three subscriptions or loans, so overdue ones come first. */
export async function listNextDues(executor: SqlExecutor): Promise<Due[]> {
  const dues = await listDues(executor, { endDate: LIMITS.maxDate, maxCountPerSource: 1 });
  return dues.filter(({ source }) => source !== 'recurring').slice(0, NEXT_DUE_COUNT);
}
