import type { RecurringRule } from '../domain/recurringRule';
import type { SqlExecutor, SqlValue } from './database';

type RecurringRuleRow = Omit<RecurringRule, 'isActive'> & { isActive: number };

async function selectRules(
  executor: SqlExecutor,
  clauses: string,
  parameters: SqlValue[] = [],
): Promise<RecurringRule[]> {
  const rows = await executor.selectAll<RecurringRuleRow>(
    `SELECT id, type, amount, category_id AS categoryId, payment_method_id AS paymentMethodId,
       note, frequency, start_date AS startDate, end_date AS endDate,
       next_run_date AS nextRunDate, last_run_date AS lastRunDate, is_active AS isActive
     FROM recurring_rules ${clauses}`,
    parameters,
  );
  return rows.map((row) => ({ ...row, isActive: row.isActive === 1 }));
}

/** In creation order, so that a rule keeps its list position when it is switched on or off. */
export function listRecurringRules(executor: SqlExecutor): Promise<RecurringRule[]> {
  return selectRules(executor, 'ORDER BY rowid');
}

export async function findRecurringRule(
  executor: SqlExecutor,
  id: string,
): Promise<RecurringRule | null> {
  return (await selectRules(executor, 'WHERE id = ?', [id]))[0] ?? null;
}

export async function upsertRecurringRule(
  executor: SqlExecutor,
  rule: RecurringRule,
): Promise<void> {
  await executor.run(
    `INSERT INTO recurring_rules (id, type, amount, category_id, payment_method_id, note,
       frequency, start_date, end_date, next_run_date, last_run_date, is_active)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET type = excluded.type, amount = excluded.amount,
       category_id = excluded.category_id, payment_method_id = excluded.payment_method_id,
       note = excluded.note, frequency = excluded.frequency, start_date = excluded.start_date,
       end_date = excluded.end_date, next_run_date = excluded.next_run_date,
       last_run_date = excluded.last_run_date, is_active = excluded.is_active`,
    [
      rule.id,
      rule.type,
      rule.amount,
      rule.categoryId,
      rule.paymentMethodId,
      rule.note,
      rule.frequency,
      rule.startDate,
      rule.endDate,
      rule.nextRunDate,
      rule.lastRunDate,
      Number(rule.isActive),
    ],
  );
}

/** Its transactions are kept: the foreign key clears their link. */
export async function deleteRecurringRule(executor: SqlExecutor, id: string): Promise<void> {
  await executor.run('DELETE FROM recurring_rules WHERE id = ?', [id]);
}
