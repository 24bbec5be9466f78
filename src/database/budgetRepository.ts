import type { Budget, CategoryLimit } from '../domain/budget';
import type { Month } from '../domain/dates';
import type { SqlExecutor } from './database';
import { insertRows } from './insertRows';

type BudgetRow = Omit<Budget, 'categoryLimits'> & { categoryLimits: string };

/** The budgets from `startMonth` to `endMonth` inclusive, oldest first. */
export async function listBudgets(
  executor: SqlExecutor,
  startMonth: Month,
  endMonth: Month,
): Promise<Budget[]> {
  const rows = await executor.selectAll<BudgetRow>(
    `SELECT id, month, total_limit_amount AS totalLimit,
       (SELECT json_group_array(json_object('categoryId', category_id, 'limit', limit_amount))
        FROM budget_category_limits WHERE budget_id = budgets.id) AS categoryLimits
     FROM budgets WHERE month BETWEEN ? AND ? ORDER BY month`,
    [startMonth, endMonth],
  );
  return rows.map((row) => ({
    ...row,
    categoryLimits: JSON.parse(row.categoryLimits) as CategoryLimit[],
  }));
}

export async function findBudget(executor: SqlExecutor, month: Month): Promise<Budget | null> {
  return (await listBudgets(executor, month, month))[0] ?? null;
}

export async function insertBudget(executor: SqlExecutor, budget: Budget): Promise<void> {
  await executor.run('INSERT INTO budgets (id, month, total_limit_amount) VALUES (?, ?, ?)', [
    budget.id,
    budget.month,
    budget.totalLimit,
  ]);
  await insertRows(
    executor,
    'budget_category_limits',
    ['budget_id', 'category_id', 'limit_amount'],
    budget.categoryLimits.map(({ categoryId, limit }) => [budget.id, categoryId, limit]),
  );
}

/** Its category limits are deleted by cascade. */
export async function deleteBudget(executor: SqlExecutor, month: Month): Promise<void> {
  await executor.run('DELETE FROM budgets WHERE month = ?', [month]);
}
