import type { SqlExecutor } from '../database/database';
import { compareDates } from '../domain/dates';
import type { Due, DueQuery } from '../domain/due';
import { listLoanDues } from './loanDueService';
import { listRecurringDues, listSubscriptionDues } from './scheduleDueService';

/** Every unpaid occurrence up to `query.endDate`, oldest first. */
export async function listDues(executor: SqlExecutor, query: DueQuery): Promise<Due[]> {
  const dues = [
    ...(await listSubscriptionDues(executor, query)),
    ...(await listLoanDues(executor, query)),
    ...(await listRecurringDues(executor, query)),
  ];
  return dues.sort((first, second) => compareDates(first.date, second.date));
}
