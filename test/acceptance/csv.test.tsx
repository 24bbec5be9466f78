import { screen } from '@testing-library/react-native';

import { buildNativeCsv, listSavedRows } from '../helpers/csv';
import { openCsvImport } from '../helpers/csvScreen';
import { openDrawerItem, pressButton, pressByRole, renderApp } from '../helpers/renderApp';
import { saveTransactions } from '../helpers/testContext';

const FIVE_TRANSACTIONS = [
  { date: '2026-05-01', type: 'income', amount: 320_000, note: 'May salary' },
  { date: '2026-05-02', amount: 1250, note: 'Lunch, with "Zoë"' },
  { date: '2026-05-03', amount: 280, categoryId: 'transport', paymentMethodId: 'cash' },
  { date: '2026-05-03', amount: 280, categoryId: 'transport', paymentMethodId: 'cash' },
  { date: '2026-05-18', amount: 1999, categoryId: 'shopping', note: '-5 off' },
];

test('acceptance check 9: export, delete all data and import restores the same 5 transactions', async () => {
  const context = await renderApp({
    seed: (seeded) => saveTransactions(seeded, FIVE_TRANSACTIONS),
  });
  const expectedRows = await listSavedRows(context);

  await openDrawerItem('Data');
  await pressButton('Export CSV');
  await openDrawerItem('Settings');
  await pressButton('Delete all data');
  await pressButton('Delete everything');
  expect(await listSavedRows(context)).toEqual([]);
  await openCsvImport(context, context.fileSharer.sharedFiles[0].bytes);
  await pressButton('Import 5 transactions');

  expect(screen.getByText('5 transactions imported')).toBeOnTheScreen();
  expect(await listSavedRows(context)).toEqual(expectedRows);
});

test('acceptance check 10: the preview lists row 3 as invalid and the other rows are imported', async () => {
  const context = await renderApp();
  const content = buildNativeCsv(
    '2024-01-05,expense,12.50,Food,Card,Lunch',
    '2024-13-01,expense,3.00,Food,Card,Coffee',
    '2024-01-07,income,100.00,Gifts,Cash,Birthday',
  );

  await openCsvImport(context, content);
  await pressByRole('tab', 'Invalid: 1');

  expect(screen.getByText('Row 3')).toBeOnTheScreen();
  expect(screen.getByText('“2024-13-01” is not a valid date.')).toBeOnTheScreen();

  await pressButton('Import 2 transactions');

  expect(await listSavedRows(context)).toMatchObject([{ note: 'Birthday' }, { note: 'Lunch' }]);
});
