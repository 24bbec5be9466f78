import { loadDataSet } from '../../dev/sampleData/seedDatabase';
import { findRecordCurrency } from '../../src/database/currencyRepository';
import { MONEY_COLUMNS } from '../../src/database/moneyColumnRepository';
import { changeCurrency, planCurrencyChange } from '../../src/services/currencyService';
import { getBalance } from '../../src/database/totalsRepository';
import { createTestContext, saveTransactions } from '../helpers/testContext';

async function createContextWithIncome(amount, currencyCode = 'EUR') {
  const context = await createTestContext({ currencyCode });
  await saveTransactions(context, [{ type: 'income', amount }]);
  return context;
}

async function readState({ database }) {
  return { ...(await findRecordCurrency(database)), amount: await getBalance(database) };
}

function sumMoneyColumns({ database }) {
  return Promise.all(
    MONEY_COLUMNS.map(async ({ tableName, columnName }) => {
      const row = await database.selectOne(
        `SELECT sum(abs(${columnName})) AS total FROM ${tableName}`,
      );
      return { columnName: `${tableName}.${columnName}`, total: row.total };
    }),
  );
}

test.each([
  ['EUR', 1200, { code: 'JPY', decimalCount: 0, amount: 12 }],
  ['EUR', 1250, { code: 'JPY', decimalCount: 2, amount: 1250 }],
  ['EUR', 1250, { code: 'KWD', decimalCount: 3, amount: 12_500 }],
  ['JPY', 840, { code: 'EUR', decimalCount: 2, amount: 84_000 }],
  ['KWD', 4125, { code: 'EUR', decimalCount: 3, amount: 4125 }],
])('changeCurrency from %s %i gives %j', async (currencyCode, amount, expectedState) => {
  const context = await createContextWithIncome(amount, currencyCode);

  await changeCurrency(context, expectedState.code);

  expect(await readState(context)).toEqual(expectedState);
});

test('EUR 12.50 is unchanged after a change to JPY and back', async () => {
  const context = await createContextWithIncome(1250);

  await changeCurrency(context, 'JPY');
  await changeCurrency(context, 'EUR');

  expect(await readState(context)).toEqual({ code: 'EUR', decimalCount: 2, amount: 1250 });
});

test('changeCurrency rescales every money column of the sample data', async () => {
  const context = await createTestContext();
  await loadDataSet(context, { dataSet: 'sample', currencyCode: 'EUR' });
  const totalsBefore = await sumMoneyColumns(context);

  await changeCurrency(context, 'KWD');

  expect(await sumMoneyColumns(context)).toEqual(
    totalsBefore.map((column) => ({ ...column, total: column.total * 10 })),
  );
});

test('changeCurrency refuses an amount that would exceed the limit', async () => {
  const context = await createContextWithIncome(100_000_000_001);

  await expect(changeCurrency(context, 'KWD')).rejects.toMatchObject({
    messageKey: 'settings.currency.tooLarge',
  });
});

test('changeCurrency changes nothing when the total would exceed the limit', async () => {
  const context = await createTestContext();
  await saveTransactions(context, Array(10_000).fill({ type: 'income', amount: 1e11 }));

  await expect(changeCurrency(context, 'KWD')).rejects.toMatchObject({
    messageKey: 'errors.totalTooLarge',
  });

  expect(await readState(context)).toEqual({ code: 'EUR', decimalCount: 2, amount: 1e15 });
});

test('planCurrencyChange takes its example from the user’s amounts', async () => {
  const { database } = await createContextWithIncome(1200);

  const { example } = await planCurrencyChange(database, 'JPY');

  expect(example).toEqual({ amountBefore: 1200, amountAfter: 12 });
});
