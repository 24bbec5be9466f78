import { insertCategories } from '../../src/database/categoryRepository';
import { RECORD_COLORS } from '../../src/domain/category';
import { getToday, type RecordContext } from '../../src/services/serviceContext';

const CATEGORY_COUNT = 200;
// Rows that a payment or a rule created keep their values.
const UNLINKED_SQL = 'coalesce(recurring_id, subscription_id, loan_id) IS NULL';

/** Each one turns generated transactions into a worst case for some queries. */
export const DATA_SHAPES: Record<string, (context: RecordContext) => Promise<unknown>> = {
  'one-day': ({ database, clock }) =>
    database.run(`UPDATE transactions SET date = ? WHERE ${UNLINKED_SQL}`, [getToday(clock)]),

  'many-categories': async ({ database, crypto }) => {
    const ids = Array.from({ length: CATEGORY_COUNT }, () => crypto.generateId());
    await insertCategories(
      database,
      ids.map((id, index) => ({
        id,
        name: `Category ${index + 1}`,
        type: 'expense',
        icon: 'pricetag-outline',
        color: RECORD_COLORS.blue,
        isBuiltIn: false,
      })),
    );
    await database.run(
      `UPDATE transactions SET category_id = ? ->> (sequence % ${CATEGORY_COUNT})
       WHERE type = 'expense' AND ${UNLINKED_SQL}`,
      [JSON.stringify(ids)],
    );
  },

  'distinct-notes': ({ database }) =>
    database.run(
      `UPDATE transactions SET note = trim(note || ' order ' || sequence),
         normalized_note = trim(normalized_note || ' order ' || sequence)`,
    ),
};
