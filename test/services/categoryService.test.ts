import { CATEGORY_ICONS } from '../../src/components/records/categoryIcons';
import { listCategories } from '../../src/database/categoryRepository';
import { BUILT_IN_CATEGORIES } from '../../src/domain/category';
import { createCategory, deleteCategory, updateCategory } from '../../src/services/categoryService';
import { listReferencesByTable, saveReferencingRows } from '../helpers/referencingRows';
import { createTestContext, failWrites } from '../helpers/testContext';

const PETS = { name: 'Pets', type: 'expense', icon: 'paw-outline', color: '#F97316' };

let context;

beforeEach(async () => {
  context = await createTestContext();
});

async function findCategory(id) {
  return (await listCategories(context.database)).find((category) => category.id === id);
}

test('the icon picker offers the icon of every built-in category', () => {
  expect(BUILT_IN_CATEGORIES.filter(({ icon }) => !CATEGORY_ICONS.includes(icon))).toEqual([]);
});

describe('createCategory', () => {
  test('trims the name', async () => {
    const { id } = await createCategory(context, { ...PETS, name: ' Pets ' });

    expect(await findCategory(id)).toEqual({ ...PETS, id, isBuiltIn: false });
  });

  test.each([
    [' ', 'validation.nameRequired'],
    ['n'.repeat(31), 'validation.shortNameTooLong'],
    ['PERSONAL  CÁRE', 'categories.nameTaken'],
  ])('refuses the name "%s" with %s', async (name, messageKey) => {
    await expect(createCategory(context, { ...PETS, name })).rejects.toMatchObject({ messageKey });
  });

  test('accepts a name that only the other type has', async () => {
    const { id } = await createCategory(context, { ...PETS, name: 'Salary' });

    expect(await findCategory(id)).toMatchObject({ name: 'Salary', type: 'expense' });
  });
});

describe('updateCategory', () => {
  test('changes name, icon and colour of a built-in category, but not its type', async () => {
    await updateCategory(context, { ...PETS, id: 'salary' });

    expect(await findCategory('salary')).toEqual({
      ...PETS,
      id: 'salary',
      type: 'income',
      isBuiltIn: true,
    });
  });

  test('accepts a change of case in its own name', async () => {
    await updateCategory(context, { ...PETS, id: 'food', name: 'FOOD' });

    expect(await findCategory('food')).toMatchObject({ name: 'FOOD' });
  });

  test('refuses the name of another category', async () => {
    await expect(
      updateCategory(context, { ...PETS, id: 'food', name: 'travel' }),
    ).rejects.toMatchObject({ messageKey: 'categories.nameTaken' });
  });
});

describe('deleteCategory', () => {
  let id;

  beforeEach(async () => {
    ({ id } = await createCategory(context, PETS));
    await saveReferencingRows(context, { categoryId: id });
  });

  async function deleteIntoLimit(limitAmount) {
    await context.database.run(`INSERT INTO budget_category_limits VALUES ('may', 'fun', ?)`, [
      limitAmount,
    ]);
    await deleteCategory(context, { id, targetId: 'fun' });
    return context.database.selectAll('SELECT limit_amount AS amount FROM budget_category_limits');
  }

  test('moves the rows of every table that references categories', async () => {
    await deleteCategory(context, { id, targetId: 'fun' });

    expect(await listReferencesByTable(context.database, 'categories')).toEqual({
      transactions: ['fun'],
      subscriptions: ['fun'],
      recurring_rules: ['fun'],
      loans: ['fun'],
      budget_category_limits: ['fun'],
    });
    expect(await findCategory(id)).toBeUndefined();
  });

  test('sums colliding budget limits', async () => {
    expect(await deleteIntoLimit(5000)).toEqual([{ amount: 8000 }]);
  });

  test('caps a summed budget limit at the largest amount', async () => {
    expect(await deleteIntoLimit(999_999_999_999)).toEqual([{ amount: 1_000_000_000_000 }]);
  });

  test('moves nothing when the last step fails', async () => {
    await failWrites(context, 'categories');

    await expect(deleteCategory(context, { id, targetId: 'fun' })).rejects.toThrow('disk is full');

    expect((await listReferencesByTable(context.database, 'categories')).transactions).toEqual([
      id,
    ]);
  });

  test('refuses a built-in category', async () => {
    await expect(deleteCategory(context, { id: 'food', targetId: id })).rejects.toMatchObject({
      messageKey: 'categories.builtInNotDeletable',
    });
  });

  test('refuses a target of the other type', async () => {
    await expect(deleteCategory(context, { id, targetId: 'salary' })).rejects.toMatchObject({
      messageKey: 'categories.targetInvalid',
    });
  });

  test('refuses the category itself as the target', async () => {
    await expect(deleteCategory(context, { id, targetId: id })).rejects.toMatchObject({
      messageKey: 'categories.targetInvalid',
    });
  });
});
