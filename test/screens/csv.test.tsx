import { fireEvent, screen } from '@testing-library/react-native';

import { buildNativeCsv, listSavedRows } from '../helpers/csv';
import { openCsvImport } from '../helpers/csvScreen';
import {
  openDrawerItem,
  pressButton,
  pressByRole,
  renderApp,
  settleApp,
  toggleSwitch,
} from '../helpers/renderApp';
import { failWrites, saveTransactions } from '../helpers/testContext';

const VET_CSV = buildNativeCsv('2025-09-04,expense,40.00,Pets,,Vet');
const CARD_CSV = 'Date,Payee,Amount\n2025-09-04,Shop,5\n2025-09-05,Café,6\n2025-09-06,Return,-5';

async function renderImport(content) {
  const context = await renderApp();
  await openCsvImport(context, content);
  return context;
}

async function listSavedTypes(context) {
  return (await listSavedRows(context)).map(({ type }) => type);
}

describe('import while amounts are hidden', () => {
  async function renderHiddenImport(content) {
    const context = await renderApp({ preferences: { areAmountsHidden: true } });
    await openCsvImport(context, content);
  }

  test('shows no cell of the file before "Show amounts" is pressed', async () => {
    await renderHiddenImport('Tag;Betrag\n23.09.2025;-7,25');

    expect(screen.getByText('Your amounts are hidden')).toBeOnTheScreen();
    expect(screen.queryByText(/7,25/)).toBeNull();
  });

  test('"Show amounts" opens the preview with its amounts', async () => {
    await renderHiddenImport(VET_CSV);

    await pressButton('Show amounts');

    expect(screen.getAllByText('−€40.00')).toHaveLength(2);
  });

  test('leaving the import hides amounts again', async () => {
    await renderHiddenImport(VET_CSV);
    await pressButton('Show amounts');
    await pressButton('Import 1 transaction');

    await pressButton('View transactions');
    await settleApp();

    expect(screen.getByText('Vet')).toBeOnTheScreen();
    expect(screen.queryByText(/40\.00/)).toBeNull();
  });
});

describe('import', () => {
  test('cancelling the picker stays on Data', async () => {
    await renderApp();
    await openDrawerItem('Data');

    await pressButton('Import CSV');

    expect(screen.getByRole('button', { name: 'Export CSV' })).toBeOnTheScreen();
  });

  test('a refused file names the cause and can be replaced', async () => {
    const context = await renderImport(Buffer.from('date,amount\ncafé', 'latin1'));
    expect(screen.getByText(/save it as “CSV UTF-8”/)).toBeOnTheScreen();

    await context.documentPicker.setNextDocument('statement.csv', VET_CSV);
    await pressButton('Choose another file');

    expect(screen.getByRole('button', { name: 'Import 1 transaction' })).toBeOnTheScreen();
  });

  test('unknown headers are mapped while seeing sample values', async () => {
    const context = await renderImport('Tag;Betrag\n23.09.2025;-7,25\n24.09.2025;-1,10');
    expect(screen.getByText('-7,25 · -1,10')).toBeOnTheScreen();

    await pressButton('Tag: Not used');
    await pressButton('Date');
    await pressButton('Betrag: Not used');
    await pressButton('Amount');
    await pressButton('Continue');
    await pressButton('Import 2 transactions');

    expect(await listSavedRows(context)).toMatchObject([{ amount: 110 }, { amount: 725 }]);
  });

  test('an answered question decides the date order', async () => {
    const context = await renderImport(buildNativeCsv('04/09/2025,expense,5,,,'));

    await pressByRole('radio', /April 2025/);
    await pressButton('Continue');
    await pressButton('Import 1 transaction');

    expect(await listSavedRows(context)).toMatchObject([{ date: '2025-04-09' }]);
  });

  test('the sign is flipped from the columns step', async () => {
    const context = await renderImport(CARD_CSV);

    await pressButton('Columns');
    await toggleSwitch('Flip the sign');
    await pressButton('Continue');
    await pressButton('Import 3 transactions');

    expect(await listSavedTypes(context)).toEqual(['income', 'expense', 'expense']);
  });

  test('a file that reads as mostly income offers to flip the sign', async () => {
    const context = await renderImport(CARD_CSV);

    await pressButton('Flip the sign');
    await pressButton('Import 3 transactions');

    expect(await listSavedTypes(context)).toEqual(['income', 'expense', 'expense']);
  });

  test('the preview names the categories that will be created', async () => {
    await renderImport(VET_CSV);

    expect(screen.getByText('1 new category')).toBeOnTheScreen();
    expect(screen.getByText('Pets')).toBeOnTheScreen();
  });

  test('rows without a payment method get the picked one', async () => {
    const context = await renderImport(VET_CSV);

    await pressButton('Payment method: Card');
    await pressButton('Wallet');
    await pressButton('Import 1 transaction');

    expect(await listSavedRows(context)).toMatchObject([{ paymentMethod: 'Wallet' }]);
  });

  test('duplicates are skipped unless the user includes them', async () => {
    const context = await renderImport(VET_CSV);
    await pressButton('Import 1 transaction');
    await pressButton('View transactions');
    await openCsvImport(context, VET_CSV);
    expect(screen.getByRole('button', { name: 'Nothing to import' })).toBeDisabled();

    await toggleSwitch('Import duplicates too');
    await pressButton('Import 1 transaction');

    expect(await listSavedRows(context)).toHaveLength(2);
  });

  test('a double tap imports once', async () => {
    const context = await renderImport(VET_CSV);
    const button = screen.getByRole('button', { name: 'Import 1 transaction' });

    fireEvent.press(button);
    fireEvent.press(button);
    await settleApp();

    expect(await listSavedRows(context)).toHaveLength(1);
  });

  test('a failed import shows the cause and returns to the preview', async () => {
    const context = await renderImport(VET_CSV);
    await failWrites(context, 'transactions');

    await pressButton('Import 1 transaction');

    expect(screen.getByText(/out of storage/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Import 1 transaction' })).toBeOnTheScreen();
  });

  test('Undo on the summary removes the imported transactions', async () => {
    const context = await renderImport(VET_CSV);
    await pressButton('Import 1 transaction');

    await pressButton('Undo import');
    await pressButton('Undo');

    expect(await listSavedRows(context)).toEqual([]);
  });
});

describe('export', () => {
  test('says so when there are no transactions', async () => {
    await renderApp();
    await openDrawerItem('Data');

    await pressButton('Export CSV');

    expect(screen.getByText('There are no transactions to export.')).toBeOnTheScreen();
  });

  test('shares each of several parts from a sheet', async () => {
    const rows = [...Array(10_000).fill({ date: '2025-05-01' }), { date: '2025-05-02' }];
    const context = await renderApp({ seed: (seeded) => saveTransactions(seeded, rows) });
    await openDrawerItem('Data');

    await pressButton('Export CSV');
    await pressButton('Share part 2');

    expect(context.fileSharer.sharedFiles).toMatchObject([
      { name: 'pennyfern-transactions-part-2-2025-05-02-to-2025-05-02.csv', mimeType: 'text/csv' },
    ]);
  });
});
