import type { SqlExecutor } from '../database/database';
import { listLoans } from '../database/loanRepository';
import type { Due, DueQuery } from '../domain/due';
import { listUnpaidInstallmentDues } from '../domain/loan';

export async function listLoanDues(executor: SqlExecutor, query: DueQuery): Promise<Due[]> {
  return (await listLoans(executor)).flatMap((loan) => listUnpaidInstallmentDues(loan, query));
}
