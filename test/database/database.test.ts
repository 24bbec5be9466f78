import { openNodeSqlConnection } from '../../dev/node/nodeSqlConnection';
import { createDatabase } from '../../src/database/database';
import { MONEY_COLUMNS } from '../../src/database/moneyColumnRepository';
import { openDatabase } from '../../src/database/openDatabase';
import { RECORD_TABLE_NAMES } from '../../src/database/tableNames';
import { createTestContext } from '../helpers/testContext';

const NON_MONEY_COLUMN_PATTERN =
  /^(id|sequence|reminder_days|is_.+|should_.+|.+_(count|number|percent))$/;
// daily_totals is derived from transactions by triggers.
const USER_TABLE_SQL = `SELECT name FROM sqlite_schema
  WHERE type = 'table' AND name NOT LIKE 'sqlite_%' AND name <> 'daily_totals'`;

async function createCounterDatabase() {
  const database = createDatabase({ connect: async () => openNodeSqlConnection(':memory:') });
  await database.runScript('CREATE TABLE numbers (value INTEGER)');
  return database;
}

function insertThenFail(database) {
  return database.runInTransaction(async (executor) => {
    await executor.run('INSERT INTO numbers VALUES (1)');
    throw new Error('callback failed');
  });
}

test('runInTransaction rolls back when the callback rejects', async () => {
  const database = await createCounterDatabase();

  await expect(insertThenFail(database)).rejects.toThrow('callback failed');

  expect(await database.selectAll('SELECT value FROM numbers')).toEqual([]);
});

test('a concurrent statement is not rolled back with a failing transaction', async () => {
  const database = await createCounterDatabase();

  await Promise.allSettled([
    insertThenFail(database),
    database.run('INSERT INTO numbers VALUES (2)'),
  ]);

  expect(await database.selectAll('SELECT value FROM numbers')).toEqual([{ value: 2 }]);
});

test('openDatabase rejects a newer user_version', async () => {
  const { database } = await createTestContext();
  await database.runScript('PRAGMA user_version = 999');

  await expect(openDatabase(database)).rejects.toMatchObject({
    messageKey: 'errors.databaseNewer',
  });
});

test('RECORD_TABLE_NAMES lists every table', async () => {
  const { database } = await createTestContext();

  const rows = await database.selectAll(USER_TABLE_SQL);

  expect(rows.map(({ name }) => name).sort()).toEqual([...RECORD_TABLE_NAMES].sort());
});

test('MONEY_COLUMNS lists every numeric column that is not a key, flag or count', async () => {
  const { database } = await createTestContext();

  const columns = await database.selectAll(
    `SELECT tables.name AS tableName, columns.name AS columnName
     FROM (${USER_TABLE_SQL}) AS tables, pragma_table_info(tables.name) AS columns
     WHERE columns.type <> 'TEXT'`,
  );

  const toNames = (list) => list.map((column) => `${column.tableName}.${column.columnName}`).sort();
  expect(toNames(MONEY_COLUMNS)).toEqual(
    toNames(columns.filter(({ columnName }) => !NON_MONEY_COLUMN_PATTERN.test(columnName))),
  );
});
