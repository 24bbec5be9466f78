import type { Category } from '../domain/category';
import { LIMITS } from '../domain/limits';
import { normalizeText } from '../domain/text';
import type { SqlExecutor } from './database';
import { insertRows } from './insertRows';
import { CLASSIFIED_TABLE_NAMES } from './tableNames';

type CategoryRow = Omit<Category, 'isBuiltIn'> & { isBuiltIn: number };

/** In creation order, so built-in categories come first. */
export async function listCategories(executor: SqlExecutor): Promise<Category[]> {
  const rows = await executor.selectAll<CategoryRow>(
    'SELECT id, name, type, icon, color, is_built_in AS isBuiltIn FROM categories ORDER BY rowid',
  );
  return rows.map((row) => ({ ...row, isBuiltIn: row.isBuiltIn === 1 }));
}

export function insertCategories(
  executor: SqlExecutor,
  categories: readonly Category[],
): Promise<void> {
  return insertRows(
    executor,
    'categories',
    ['id', 'name', 'normalized_name', 'type', 'icon', 'color', 'is_built_in'],
    categories.map(({ id, name, type, icon, color, isBuiltIn }) => [
      id,
      name,
      normalizeText(name),
      type,
      icon,
      color,
      Number(isBuiltIn),
    ]),
  );
}

export async function updateCategoryRow(
  executor: SqlExecutor,
  { id, name, icon, color }: Category,
): Promise<void> {
  await executor.run(
    'UPDATE categories SET name = ?, normalized_name = ?, icon = ?, color = ? WHERE id = ?',
    [name, normalizeText(name), icon, color, id],
  );
}

/** Every table with a `category_id` but `budget_category_limits`, where rows can collide. */
/** Moves every reference to `targetId`, then deletes the row. Requires an open transaction. */
export async function mergeCategoryRow(
  executor: SqlExecutor,
  id: string,
  targetId: string,
): Promise<void> {
  for (const tableName of CLASSIFIED_TABLE_NAMES) {
    await executor.run(`UPDATE ${tableName} SET category_id = ? WHERE category_id = ?`, [
      targetId,
      id,
    ]);
  }
  await executor.run(
    `INSERT INTO budget_category_limits (budget_id, category_id, limit_amount)
     SELECT budget_id, ?, limit_amount FROM budget_category_limits WHERE category_id = ?
     ON CONFLICT (budget_id, category_id) DO UPDATE
     SET limit_amount = min(limit_amount + excluded.limit_amount, ${LIMITS.maxAmount})`,
    [targetId, id],
  );
  await executor.run('DELETE FROM budget_category_limits WHERE category_id = ?', [id]);
  await executor.run('DELETE FROM categories WHERE id = ?', [id]);
}
