import { screen } from '@testing-library/react-native';

import { findSnapshot, upsertSnapshot } from '../../src/database/netWorthRepository';
import { saveNetWorthItem } from '../../src/services/netWorthService';
import { saveTestLoan } from '../helpers/loanFixtures';
import { fillField, openDrawerItem, pressButton, renderApp } from '../helpers/renderApp';
import { saveTransactions } from '../helpers/testContext';
import { enterTransaction } from '../helpers/transactionForm';

const saveAsset = (context) =>
  saveNetWorthItem(context, {
    input: { type: 'asset', kind: 'savings', name: 'Bank', valueAmount: 500_000 },
  });

async function openScreen(name, seed) {
  await renderApp({ seed });
  await openDrawerItem(name);
}

const getTotal = () => screen.getByTestId('net-worth-total');

describe('Net Worth', () => {
  test('a liability alone gives a negative total', async () => {
    await openScreen('Net Worth');
    await pressButton('Add a liability');
    await fillField('Name', 'Visa');
    await fillField('What you owe today', '640,20');
    await pressButton('Save');
    expect(getTotal()).toHaveTextContent(/−€640\.20/);
  });

  test('an edit updates the change since last month', async () => {
    await openScreen('Net Worth', async (context) => {
      const snapshot = { month: '2026-04', assetAmount: 500_000, liabilityAmount: 0 };
      await upsertSnapshot(context.database, snapshot);
      await saveAsset(context);
    });
    await pressButton(/Bank/);
    await fillField('What it’s worth today', '5250');
    await pressButton('Save');
    expect(getTotal()).toHaveTextContent(/\+€250\.00 since last month/);
  });

  test('deleting the only item shows the empty state', async () => {
    await openScreen('Net Worth', saveAsset);
    await pressButton(/Bank/);
    await pressButton('Delete asset');
    await pressButton('Delete');
    expect(screen.getByText('See the whole picture')).toBeOnTheScreen();
  });

  test('a kind below half a percent is not listed as 0%', async () => {
    await openScreen('Net Worth', async (context) => {
      await saveAsset(context);
      const input = { type: 'asset', kind: 'cash', name: 'Coins', valueAmount: 100 };
      await saveNetWorthItem(context, { input });
    });
    expect(screen.getByText('Cash <1%')).toBeOnTheScreen();
  });

  test('a loan row opens the loan', async () => {
    await openScreen('Net Worth', saveTestLoan);
    await pressButton(/Car loan/);
    expect(screen.getByText('12 instalments left')).toBeOnTheScreen();
  });

  test("starting the app writes the month's snapshot", async () => {
    const context = await renderApp({
      async seed(seeded) {
        await saveAsset(seeded);
        await seeded.database.run("UPDATE net_worth_snapshots SET month = '2026-03'");
      },
    });
    expect(await findSnapshot(context.database, '2026-05')).toMatchObject({ assetAmount: 500_000 });
  });
});

describe('Health', () => {
  const saveMonth = (context) =>
    saveTransactions(context, [{ type: 'income', amount: 300_000 }, { amount: 225_000 }]);

  test('a tile shows its value and verdict', async () => {
    await openScreen('Health', saveMonth);
    expect(screen.getByTestId('savingsRate')).toHaveTextContent(/25%.*Strong/);
  });

  test("a tile shows its formula with the user's amounts", async () => {
    await openScreen('Health', saveMonth);
    expect(screen.getByText('(€3,000.00 − €2,250.00) ÷ €3,000.00')).toBeOnTheScreen();
  });

  test('all six tiles show "Not enough data" in a month without income', async () => {
    await openScreen('Health', saveMonth);
    await pressButton('Previous month');
    expect(screen.getAllByText('Not enough data')).toHaveLength(6);
  });

  test('"Add income" saves the income in the month on display', async () => {
    await openScreen('Health');
    await pressButton('Previous month');
    await pressButton('Add income');
    await enterTransaction({ amount: '500', category: 'Salary' });
    expect(screen.getByText('April check-up')).toBeOnTheScreen();
  });
});
