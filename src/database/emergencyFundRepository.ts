import type { Contribution } from '../domain/contribution';
import type { EmergencyFund } from '../domain/emergencyFund';
import type { SqlExecutor } from './database';

/** Null until the fund is set up. */
export function findEmergencyFund(executor: SqlExecutor): Promise<EmergencyFund | null> {
  return executor.selectOne(
    `SELECT essential_monthly_amount AS essentialMonthly, coverage_month_count AS coverageMonths,
       saved_amount AS currentSaved, planned_monthly_amount AS plannedMonthly
     FROM emergency_funds`,
  );
}

export async function upsertEmergencyFund(
  executor: SqlExecutor,
  fund: EmergencyFund,
): Promise<void> {
  await executor.run(
    `REPLACE INTO emergency_funds
       (id, essential_monthly_amount, coverage_month_count, saved_amount, planned_monthly_amount)
     VALUES (1, ?, ?, ?, ?)`,
    [fund.essentialMonthly, fund.coverageMonths, fund.currentSaved, fund.plannedMonthly],
  );
}

/** Deletes the fund and its contributions. */
export function deleteEmergencyFundRows(executor: SqlExecutor): Promise<void> {
  return executor.runScript(
    'DELETE FROM emergency_fund_contributions; DELETE FROM emergency_funds',
  );
}

/** Newest first. */
export function listFundContributions(executor: SqlExecutor): Promise<Contribution[]> {
  return executor.selectAll(
    'SELECT id, date, amount FROM emergency_fund_contributions ORDER BY date DESC, rowid DESC',
  );
}

export async function insertFundContribution(
  executor: SqlExecutor,
  { id, date, amount }: Contribution,
): Promise<void> {
  const sql = 'INSERT INTO emergency_fund_contributions (id, date, amount) VALUES (?, ?, ?)';
  await executor.run(sql, [id, date, amount]);
}

/** Resolves with the deleted row's amount, or with null when there is no such row. */
export function deleteFundContributionRow(executor: SqlExecutor, id: string) {
  return executor.selectOne<Pick<Contribution, 'amount'>>(
    'DELETE FROM emergency_fund_contributions WHERE id = ? RETURNING amount',
    [id],
  );
}
