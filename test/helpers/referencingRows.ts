import { saveTransactions } from './testContext';

/** Saves one row that uses both ids, where it has such columns, in every referencing table. */
export async function saveReferencingRows(
  context,
  { categoryId = 'food', paymentMethodId = 'card' },
) {
  await saveTransactions(context, [{ categoryId, paymentMethodId }]);
  const ids = `'${categoryId}', '${paymentMethodId}'`;
  await context.database.runScript(`
    INSERT INTO budgets (id, month, total_limit_amount) VALUES ('may', '2026-05', 100000);
    INSERT INTO budget_category_limits (budget_id, category_id, limit_amount)
    VALUES ('may', '${categoryId}', 3000);
    INSERT INTO subscriptions (category_id, payment_method_id, id, name, amount, cycle, anchor_date,
      next_due_date, reminder_days, should_create_expense, is_active)
    VALUES (${ids}, 'gym', 'Gym', 2900, 'monthly', '2026-06-01', '2026-06-01', 3, 1, 1);
    INSERT INTO recurring_rules (category_id, payment_method_id, id, type, amount, note, frequency,
      start_date, next_run_date, is_active)
    VALUES (${ids}, 'rent', 'expense', 85000, '', 'monthly', '2026-06-01', '2026-06-01', 1);
    INSERT INTO loans (category_id, payment_method_id, id, name, principal_amount,
      annual_rate_percent, installment_amount, start_date, month_count, paid_installment_count,
      is_counted_in_net_worth)
    VALUES (${ids}, 'car', 'Car', 100000, 0, 10000, '2026-05-01', 10, 0, 1);
  `);
}

/**
 * The referenced ids by table name, for every table of the schema with a foreign key to
 * `parentTableName`. A table that a later migration adds appears here by itself.
 */
export async function listReferencesByTable(database, parentTableName) {
  const foreignKeys = await database.selectAll(
    `SELECT tables.name AS tableName, keys."from" AS columnName
     FROM sqlite_schema AS tables, pragma_foreign_key_list(tables.name) AS keys
     WHERE tables.type = 'table' AND keys."table" = ? AND keys.seq = 0`,
    [parentTableName],
  );
  const idsByTableName = {};
  for (const { tableName, columnName } of foreignKeys) {
    const rows = await database.selectAll(`SELECT ${columnName} AS id FROM ${tableName}`);
    idsByTableName[tableName] = rows.map((row) => row.id);
  }
  return idsByTableName;
}
