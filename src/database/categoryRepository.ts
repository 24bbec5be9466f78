import type { Category } from '../domain/category';
import { normalizeText } from '../domain/text';
import type { SqlExecutor } from './database';
import { insertRows } from './insertRows';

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
