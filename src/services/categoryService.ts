import {
  insertCategories,
  listCategories,
  mergeCategoryRow,
  updateCategoryRow,
} from '../database/categoryRepository';
import type { Category, CategoryInput } from '../domain/category';
import {
  assertDeletable,
  requireNamedRecord,
  validateUniqueName,
  type DeletionRequest,
} from '../domain/namedRecords';
import type { TransactionType } from '../domain/transaction';
import { assertValid } from '../domain/validation';
import type { RecordContext } from './serviceContext';

function filterByType(categories: Category[], type: TransactionType): Category[] {
  return categories.filter((category) => category.type === type);
}

export function createCategory(
  { database, crypto }: RecordContext,
  input: CategoryInput,
): Promise<Category> {
  return database.runInTransaction(async (executor) => {
    const siblings = filterByType(await listCategories(executor), input.type);
    assertValid('name', validateUniqueName(input.name, siblings));
    const category = {
      ...input,
      id: crypto.generateId(),
      name: input.name.trim(),
      isBuiltIn: false,
    };
    await insertCategories(executor, [category]);
    return category;
  });
}

/** A category's type never changes. */
export function updateCategory(
  { database }: RecordContext,
  { id, name, icon, color }: Pick<Category, 'id' | 'name' | 'icon' | 'color'>,
): Promise<void> {
  return database.runInTransaction(async (executor) => {
    const categories = await listCategories(executor);
    const stored = requireNamedRecord(categories, id);
    assertValid('name', validateUniqueName(name, filterByType(categories, stored.type), id));
    await updateCategoryRow(executor, { ...stored, name: name.trim(), icon, color });
  });
}

export function deleteCategory(
  { database }: RecordContext,
  request: DeletionRequest,
): Promise<void> {
  return database.runInTransaction(async (executor) => {
    const categories = await listCategories(executor);
    const { type } = requireNamedRecord(categories, request.id);
    assertDeletable(filterByType(categories, type), request);
    await mergeCategoryRow(executor, request.id, request.targetId);
  });
}
