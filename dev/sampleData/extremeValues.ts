import type { SqlExecutor } from '../../src/database/database';
import { MONEY_COLUMNS } from '../../src/database/moneyColumnRepository';
import { LIMITS } from '../../src/domain/limits';

const FILLER = ' with a very long description that goes on and on'.repeat(5);
const TEXT_COLUMNS = [
  ['categories', 'name', LIMITS.maxShortNameLength],
  ['payment_methods', 'name', LIMITS.maxShortNameLength],
  ['subscriptions', 'name', LIMITS.maxNameLength],
  ['loans', 'name', LIMITS.maxNameLength],
  ['goals', 'name', LIMITS.maxNameLength],
  ['net_worth_items', 'name', LIMITS.maxNameLength],
  ['recurring_rules', 'note', LIMITS.maxNoteLength],
  ['transactions', 'note', LIMITS.maxNoteLength],
] as const;

/** Pads every name to its limit, and scales each table so that its largest amount nears the limit. */
export async function applyExtremeValues(executor: SqlExecutor): Promise<void> {
  for (const [tableName, columnName, maxLength] of TEXT_COLUMNS) {
    await executor.run(
      `UPDATE ${tableName} SET ${columnName} = trim(substr(${columnName} || ?, 1, ${maxLength}))`,
      [FILLER],
    );
  }
  for (const tableName of new Set(MONEY_COLUMNS.map((column) => column.tableName))) {
    const columnNames = MONEY_COLUMNS.filter((column) => column.tableName === tableName).map(
      (column) => column.columnName,
    );
    const row = await executor.selectOne<{ largest: number | null }>(
      `SELECT max(max(1, ${columnNames.map((name) => `abs(${name})`).join(', ')})) AS largest FROM ${tableName}`,
    );
    const factor = Math.floor(LIMITS.maxAmount / (row?.largest ?? 1));
    const assignments = columnNames.map((name) => `${name} = ${name} * ${factor}`);
    await executor.run(`UPDATE ${tableName} SET ${assignments.join(', ')}`);
  }
}
