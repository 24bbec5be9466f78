import { screen, within } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { createFakeAdapters } from '../fakes/createFakeAdapters';
import { saveTestLoan } from '../helpers/loanFixtures';
import { openDrawerItem, pressButton, renderApp, simulateEvent } from '../helpers/renderApp';
import { saveTransactions, TODAY } from '../helpers/testContext';
import { enterTransaction } from '../helpers/transactionForm';

async function openCalendar(options) {
  await renderApp(options);
  await openDrawerItem('Calendar');
}

function getDayCell(dateText) {
  return screen.getByLabelText(new RegExp(`(^|, )${dateText}, `));
}

test('a day with more income than expenses has the gain marker', async () => {
  const rows = [{ date: '2026-05-15', type: 'income', amount: 5000 }, { date: '2026-05-15' }];
  await openCalendar({ seed: (context) => saveTransactions(context, rows) });
  const dayCell = screen.getByLabelText('15 May 2026, net +€40.00');
  expect(within(dayCell).getByTestId('marker-gain')).toBeOnTheScreen();
});

test('a day with a payment due lists it when tapped', async () => {
  await openCalendar({ seed: (context) => saveTestLoan(context, { startDate: '2026-04-10' }) });
  await pressButton('10 May 2026, no transactions, 1 payment due');
  expect(screen.getByLabelText('Car loan, €8,884.88, Loan instalment, Overdue')).toBeOnTheScreen();
});

test('+ adds on the selected day', async () => {
  await openCalendar();
  await pressButton('12 May 2026, no transactions');
  await pressButton('Add transaction');
  await enterTransaction({ amount: '4', category: 'Food' });
  expect(screen.getByLabelText('12 May 2026, net −€4.00')).toBeOnTheScreen();
});

test('a swipe to the left shows the next month', async () => {
  await openCalendar();
  const events = [{ translationX: 0 }, { translationX: -120 }, { translationX: -120 }];
  await simulateEvent(() => fireGestureHandler(getByGestureTestId('month-swipe'), events));
  expect(getDayCell('1 June 2026')).toBeSelected();
});

test('Today returns from another month', async () => {
  await openCalendar();
  await pressButton('Previous month');
  await pressButton('Go to today');
  expect(getDayCell('18 May 2026')).toBeSelected();
});

test('a day with many transactions links to the list filtered by that day', async () => {
  await openCalendar({ seed: (context) => saveTransactions(context, Array(21).fill({})) });
  await pressButton('See all 21 transactions');
  expect(screen.getByRole('button', { name: 'Remove Today' })).toBeOnTheScreen();
});

test("weeks start on the device's first weekday", async () => {
  const deviceInfo = { ...createFakeAdapters(`${TODAY}T09:30`).deviceInfo, firstWeekdayIndex: 0 };
  await openCalendar({ adapters: { deviceInfo } });
  const initials = screen.getAllByText(/^[SMTWF]$/, { includeHiddenElements: true });
  expect(initials.map((initial) => initial.props.children).join('')).toBe('SMTWTFS');
});

test('day labels mask the net amount while amounts are hidden', async () => {
  await openCalendar({
    preferences: { areAmountsHidden: true },
    seed: (context) => saveTransactions(context, [{}]),
  });
  expect(screen.getByLabelText('Today, 18 May 2026, net €••••')).toBeOnTheScreen();
});
