import type { Contribution } from '../domain/contribution';
import type { Goal } from '../domain/goal';
import type { SqlExecutor } from './database';

const SELECT_GOALS = `
  SELECT id, name, icon, color, target_amount AS target, saved_amount AS saved,
    deadline_date AS deadline, achieved_at AS achievedAt
  FROM goals`;

/** Open goals by nearest deadline, then achieved goals with the latest first. */
export function listGoals(executor: SqlExecutor): Promise<Goal[]> {
  return executor.selectAll(
    `${SELECT_GOALS} ORDER BY achieved_at DESC NULLS FIRST, deadline_date NULLS LAST, rowid`,
  );
}

export function findGoal(executor: SqlExecutor, id: string): Promise<Goal | null> {
  return executor.selectOne(`${SELECT_GOALS} WHERE id = ?`, [id]);
}

export async function upsertGoal(executor: SqlExecutor, goal: Goal): Promise<void> {
  const { id, name, icon, color, target, saved, deadline, achievedAt } = goal;
  // REPLACE would delete the row, and its contributions by cascade.
  await executor.run(
    `INSERT INTO goals
       (id, name, icon, color, target_amount, saved_amount, deadline_date, achieved_at)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET
       name = excluded.name, icon = excluded.icon, color = excluded.color,
       target_amount = excluded.target_amount, saved_amount = excluded.saved_amount,
       deadline_date = excluded.deadline_date, achieved_at = excluded.achieved_at`,
    [id, name, icon, color, target, saved, deadline, achievedAt],
  );
}

/** Its contributions are deleted by cascade. */
export async function deleteGoal(executor: SqlExecutor, id: string): Promise<void> {
  await executor.run('DELETE FROM goals WHERE id = ?', [id]);
}

/** Newest first. */
export function listGoalContributions(
  executor: SqlExecutor,
  goalId: string,
): Promise<Contribution[]> {
  return executor.selectAll(
    `SELECT id, date, amount FROM goal_contributions
     WHERE goal_id = ? ORDER BY date DESC, rowid DESC`,
    [goalId],
  );
}

export async function insertGoalContribution(
  executor: SqlExecutor,
  goalId: string,
  { id, date, amount }: Contribution,
): Promise<void> {
  const sql = 'INSERT INTO goal_contributions (id, goal_id, date, amount) VALUES (?, ?, ?, ?)';
  await executor.run(sql, [id, goalId, date, amount]);
}

/** Resolves with the deleted row's goal and amount, or with null when there is no such row. */
export function deleteGoalContributionRow(executor: SqlExecutor, id: string) {
  return executor.selectOne<{ goalId: string; amount: number }>(
    'DELETE FROM goal_contributions WHERE id = ? RETURNING goal_id AS goalId, amount',
    [id],
  );
}
