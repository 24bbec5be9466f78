import { LIMITS } from '../domain/limits';
import type { SqlExecutor } from './database';
import type { RecordTableName } from './tableNames';

interface MoneyColumn {
  tableName: RecordTableName;
  columnName: string;
  maxAmount: number;
}

function defineColumns(
  tableName: RecordTableName,
  columnNames: string[],
  maxAmount: number = LIMITS.maxAmount,
): MoneyColumn[] {
  return columnNames.map((columnName) => ({ tableName, columnName, maxAmount }));
}

/** Every column that holds minor units. A currency change rescales all of them. */
export const MONEY_COLUMNS: readonly MoneyColumn[] = [
  ...defineColumns('transactions', ['amount']),
  ...defineColumns('budgets', ['total_limit_amount']),
  ...defineColumns('budget_category_limits', ['limit_amount']),
  ...defineColumns('subscriptions', ['amount']),
  ...defineColumns('recurring_rules', ['amount']),
  ...defineColumns('loans', ['principal_amount', 'installment_amount']),
  ...defineColumns('emergency_funds', [
    'essential_monthly_amount',
    'saved_amount',
    'planned_monthly_amount',
  ]),
  ...defineColumns('emergency_fund_contributions', ['amount']),
  ...defineColumns('goals', ['target_amount', 'saved_amount']),
  ...defineColumns('goal_contributions', ['amount']),
  ...defineColumns('net_worth_items', ['value_amount']),
  ...defineColumns(
    'net_worth_snapshots',
    ['asset_amount', 'liability_amount'],
    Number.MAX_SAFE_INTEGER,
  ),
];

/** The newest amount that meets the condition, from the first column that has one. */
async function findAmount(
  executor: SqlExecutor,
  buildCondition: (column: MoneyColumn) => string,
): Promise<number | null> {
  for (const column of MONEY_COLUMNS) {
    const row = await executor.selectOne<{ amount: number }>(
      `SELECT abs(${column.columnName}) AS amount FROM ${column.tableName}
       WHERE ${buildCondition(column)} ORDER BY rowid DESC LIMIT 1`,
    );
    if (row) return row.amount;
  }
  return null;
}

// Factors are powers of ten and are written into the SQL, because iOS binds numbers as REAL.

export function findNonZeroAmount(executor: SqlExecutor): Promise<number | null> {
  return findAmount(executor, ({ columnName }) => `${columnName} <> 0`);
}

export function findIndivisibleAmount(executor: SqlExecutor, factor: number) {
  return findAmount(executor, ({ columnName }) => `${columnName} % ${factor} <> 0`);
}

export function findOverflowingAmount(executor: SqlExecutor, factor: number) {
  return findAmount(
    executor,
    ({ columnName, maxAmount }) => `abs(${columnName}) > ${maxAmount} / ${factor}`,
  );
}

/** Multiplies every amount by 10 to the power of `exponent`, which can be negative. */
export async function rescaleAmounts(executor: SqlExecutor, exponent: number): Promise<void> {
  if (exponent === 0) return;
  const operation = exponent > 0 ? `* ${10 ** exponent}` : `/ ${10 ** -exponent}`;
  for (const { tableName, columnName } of MONEY_COLUMNS) {
    await executor.run(`UPDATE ${tableName} SET ${columnName} = ${columnName} ${operation}`);
  }
}
