import { fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { listTransactions } from '../../src/database/transactionRepository';
import { recordLoanPayment } from '../../src/services/loanService';
import { saveTestLoan } from '../helpers/loanFixtures';
import {
  fillField,
  openDrawerItem,
  pickDate,
  pressButton,
  pressByRole,
  pressElement,
  renderApp,
  simulateEvent,
} from '../helpers/renderApp';
import { changeCurrency } from '../helpers/settings';
import { failWrites, saveTransactions, TODAY } from '../helpers/testContext';
import { getListedRow, getListedTitles } from '../helpers/transactionList';

const SEARCH_LABEL = 'Search notes and categories';
const ROWS = [
  { note: 'Shop', categoryId: 'groceries', amount: 6435, date: '2026-04-30' },
  { note: 'Pay', type: 'income', amount: 320_000, date: '2026-05-15' },
  { note: 'Taxi', categoryId: 'transport', paymentMethodId: 'cash', amount: 820 },
  { note: 'Lunch', amount: 1250 },
];

async function openList(rows = ROWS) {
  const context = await renderApp({ seed: (seedContext) => saveTransactions(seedContext, rows) });
  await openDrawerItem('Transactions');
  return context;
}

function runRowAction(title, actionName) {
  const event = { nativeEvent: { actionName } };
  return simulateEvent(() => fireEvent(getListedRow(title), 'accessibilityAction', event));
}

async function selectRows(firstTitle, ...otherTitles) {
  await simulateEvent(() => fireEvent(getListedRow(firstTitle), 'longPress'));
  for (const title of otherTitles) await pressElement(getListedRow(title));
}

describe('list', () => {
  test('an empty database shows the empty state', async () => {
    await openList([]);
    expect(screen.getByText('No transactions yet')).toBeOnTheScreen();
  });

  test('day totals and result totals are shown', async () => {
    await openList();
    for (const text of ['−€20.70', '−€85.05', '+€3,114.95', '4 transactions']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  test('a corrected search says so', async () => {
    await openList();
    await fillField(SEARCH_LABEL, 'grocries');
    expect(screen.getByText('Showing results for “groceries”')).toBeOnTheScreen();
    expect(getListedTitles()).toEqual(['Shop']);
  });

  test('the no-results action restores the list', async () => {
    await openList();
    await fillField(SEARCH_LABEL, 'zeppelin');
    await pressButton('Show all transactions');
    expect(getListedTitles()).toEqual(['Lunch', 'Pay', 'Shop', 'Taxi']);
  });

  test('Undo restores a row deleted through the screen reader action', async () => {
    await openList();
    await runRowAction('Taxi', 'delete');
    await pressButton('Delete');
    expect(getListedTitles()).toEqual(['Lunch', 'Pay', 'Shop']);
    await pressButton('Undo');
    expect(getListedTitles()).toEqual(['Lunch', 'Pay', 'Shop', 'Taxi']);
  });
});

describe('swipe', () => {
  async function swipeRow({ database }, searchText) {
    const [{ id }] = await listTransactions(database, { searchText }, { limit: 1 });
    const events = [
      { translationX: 0 },
      { translationX: -60 },
      { translationX: -160 },
      { translationX: -160, velocityX: -900 },
    ];
    await simulateEvent(() => fireGestureHandler(getByGestureTestId(`swipe-${id}`), events));
  }

  test('Delete acts on the row that was swiped last', async () => {
    const context = await openList();
    await swipeRow(context, 'Lunch');
    await swipeRow(context, 'Taxi');
    await pressButton('Delete');
    await pressButton('Delete');
    expect(getListedTitles()).toEqual(['Lunch', 'Pay', 'Shop']);
  });

  test('a row recycled for another transaction is closed', async () => {
    await swipeRow(await openList(), 'Lunch');
    expect(screen.getByRole('button', { name: 'Edit' })).toBeOnTheScreen();
    await fillField(SEARCH_LABEL, 'taxi');
    expect(screen.queryByRole('button', { name: 'Edit' })).toBeNull();
  });
});

describe('filters', () => {
  test('removing one chip keeps the other filter', async () => {
    await openList();
    await pressButton('Filter by date');
    await pressByRole('radio', 'This month');
    await pressButton('Filter by type');
    await pressByRole('radio', 'Expenses');
    expect(getListedTitles()).toEqual(['Lunch', 'Taxi']);
    await pressButton('Remove This month');
    expect(getListedTitles()).toEqual(['Lunch', 'Shop', 'Taxi']);
  });

  test('categories and a payment method combine', async () => {
    await openList();
    await pressButton('Filter by category');
    await pressByRole('checkbox', 'Food');
    await pressByRole('checkbox', 'Transport');
    await pressButton('Done');
    await pressButton('Filter by payment method');
    await pressByRole('checkbox', 'Cash');
    await pressButton('Done');
    expect(getListedTitles()).toEqual(['Taxi']);
  });

  test('a custom date range can be open at its start', async () => {
    await openList();
    await pressButton('Filter by date');
    await pressButton('To: Any date');
    await pickDate('2026-05-15');
    await pressButton('Apply');
    expect(getListedTitles()).toEqual(['Pay', 'Shop']);
    expect(screen.getByRole('button', { name: 'Remove Up to 15 May' })).toBeOnTheScreen();
  });

  test('a reversed amount range is an inline error until it is corrected', async () => {
    await openList();
    await pressButton('Filter by amount');
    await fillField('Minimum', '10');
    await fillField('Maximum', '5');
    await pressButton('Apply');
    expect(screen.getByText('Enter an amount no lower than the minimum.')).toBeOnTheScreen();
    await fillField('Maximum', '12,50');
    await pressButton('Apply');
    expect(getListedTitles()).toEqual(['Lunch']);
  });

  test('a currency change that rescales amounts removes the amount filter', async () => {
    await openList();
    await pressButton('Filter by amount');
    await fillField('Maximum', '10');
    await pressButton('Apply');
    await changeCurrency('KWD');
    await openDrawerItem('Transactions');
    expect(screen.getByText('4 transactions')).toBeOnTheScreen();
  });
});

describe('the filter for a linked record', () => {
  async function openLoanExpenses() {
    await renderApp({
      async seed(context) {
        const loanId = await saveTestLoan(context);
        await saveTransactions(context, [{ note: 'Lunch' }]);
        await recordLoanPayment(context, {
          loanId,
          installmentNumber: 1,
          paidDate: TODAY,
          shouldCreateExpense: true,
        });
      },
    });
    await openDrawerItem('Loans');
    await pressButton(/Car loan/);
    await pressButton('More options');
    await pressButton('See its expenses');
  }

  test('lists only the transactions of that record', async () => {
    await openLoanExpenses();
    expect(getListedTitles()).toEqual(['Car loan']);
  });

  test('is removed by the chip that names the record', async () => {
    await openLoanExpenses();
    await pressButton('Remove Car loan');
    expect(getListedTitles()).toEqual(['Car loan', 'Lunch']);
  });
});

describe('export', () => {
  const EXPORT_LABEL = 'Export these transactions as CSV';

  test('shares only the listed transactions', async () => {
    const { fileSharer } = await openList();
    await fillField(SEARCH_LABEL, 'taxi');
    await pressButton(EXPORT_LABEL);
    const csvText = Buffer.from(fileSharer.sharedFiles[0].bytes).toString();
    expect(csvText.trim().split(/\r?\n/)).toEqual([
      'date,type,amount,category,payment_method,note',
      '2026-05-18,expense,8.20,Transport,Cash,Taxi',
    ]);
  });

  test('is disabled without results', async () => {
    await openList([]);
    expect(screen.getByRole('button', { name: EXPORT_LABEL })).toBeDisabled();
  });
});

describe('selection', () => {
  test('the selected rows are deleted together', async () => {
    await openList();
    await selectRows('Lunch', 'Pay');
    await pressButton('Delete selected');
    await pressButton('Delete');
    expect(getListedTitles()).toEqual(['Shop', 'Taxi']);
  });

  test('a mixed selection changes the category of the chosen type only', async () => {
    await openList();
    await selectRows('Lunch', 'Taxi', 'Pay');
    await pressButton('Change category');
    await pressButton('The 2 expenses');
    await pressButton('Travel');
    expect(screen.getAllByText(/^Travel · /)).toHaveLength(2);
    expect(screen.getByText('Salary · Card')).toBeOnTheScreen();
  });

  test('Undo restores each payment method', async () => {
    await openList();
    await selectRows('Lunch', 'Taxi');
    await pressButton('Change payment method');
    await pressButton('Wallet');
    expect(screen.getAllByText(/ · Wallet$/)).toHaveLength(2);
    await pressButton('Undo');
    expect(screen.getByText('Transport · Cash')).toBeOnTheScreen();
    expect(screen.getByText('Food · Card')).toBeOnTheScreen();
  });

  test('a failed change keeps the selection and names the cause', async () => {
    await failWrites(await openList(), 'transactions');
    await selectRows('Lunch');
    await pressButton('Change payment method');
    await pressButton('Wallet');
    expect(screen.getByText(/out of storage/)).toBeOnTheScreen();
    expect(screen.getByText('1 selected')).toBeOnTheScreen();
  });

  test('Select all includes rows beyond the loaded page', async () => {
    await openList([...Array(119).fill({ note: 'Bus' }), { note: 'Lunch' }]);
    await selectRows('Lunch');
    await pressButton('Select all');
    expect(screen.getByText('120 selected')).toBeOnTheScreen();
  });

  test('Back ends the selection and stays on the list', async () => {
    const context = await openList();
    await selectRows('Lunch');
    await simulateEvent(() => context.appLifecycle.pressBack());
    expect(screen.getByRole('heading', { name: 'Transactions' })).toBeOnTheScreen();
  });

  test('a new search ends the selection', async () => {
    await openList();
    await selectRows('Lunch');
    await fillField(SEARCH_LABEL, 'taxi');
    expect(screen.queryByText('1 selected')).toBeNull();
  });
});
