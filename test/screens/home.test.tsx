import { screen } from '@testing-library/react-native';

import {
  advanceTimers,
  launchApp,
  openDrawerItem,
  pressButton,
  pressByRole,
  renderApp,
  settleApp,
  simulateEvent,
} from '../helpers/renderApp';
import { changeCurrency, chooseCurrency } from '../helpers/settings';
import { saveTransactions } from '../helpers/testContext';

const seed = (context) =>
  saveTransactions(context, [
    { amount: 1250, note: 'Lunch' },
    {
      amount: 4000,
      date: '2026-05-02',
      categoryId: 'transport',
      note: 'Train',
      paymentMethodId: 'cash',
    },
    { amount: 100_000, type: 'income', date: '2026-04-28' },
  ]);

test('the first card shows the balance', async () => {
  await renderApp({ seed });

  expect(screen.getByTestId('balance')).toHaveTextContent('Balance€947.50');
});

test('the first card shows today’s and this month’s spending', async () => {
  await renderApp({ seed });

  expect(screen.getByTestId('spending')).toHaveTextContent('Spent today€12.50Spent in May€52.50');
});

test('today’s spending resets at midnight', async () => {
  const { clock } = await renderApp({ seed, now: '2026-05-18T23:59' });

  clock.advance(60_000);
  await advanceTimers(60_000);
  await settleApp();

  expect(screen.getByTestId('spending')).toHaveTextContent(/Spent today€0\.00/);
});

test('the month changes when the app resumes in a later month', async () => {
  const { clock, appLifecycle } = await renderApp({ seed });

  clock.setNow('2026-06-01T08:00');
  await simulateEvent(() => appLifecycle.setState('active'));

  expect(screen.getByTestId('spending')).toHaveTextContent(/Spent in June€0\.00/);
});

test('hiding amounts masks them on Analytics too', async () => {
  await renderApp({ seed });

  await pressButton('Hide amounts');
  await pressByRole('tab', 'Analytics');

  expect(screen.queryAllByText(/€\d/)).toEqual([]);
});

test('amounts stay hidden after a restart', async () => {
  const context = await renderApp({ seed });
  await pressButton('Hide amounts');

  await launchApp(context);

  expect(screen.getByTestId('balance')).toHaveTextContent('Balance€••••');
});

test('Analytics shows the daily average of the month', async () => {
  await renderApp({ seed });

  await pressByRole('tab', 'Analytics');

  expect(screen.getByTestId('daily-average')).toHaveTextContent('Daily average€2.92');
});

test('Analytics calls a change that rounds to 0% about the same', async () => {
  const rows = [{ amount: 100_000, date: '2026-04-10' }, { amount: 100_400 }];
  await renderApp({ seed: (context) => saveTransactions(context, rows) });

  await pressByRole('tab', 'Analytics');

  expect(screen.getByText('About the same as this point in April')).toBeOnTheScreen();
});

test.each(['Transport', 'Cash'])(
  'tapping %s on Analytics lists only its transactions',
  async (name) => {
    await renderApp({ seed });
    await pressByRole('tab', 'Analytics');

    await pressButton(name);

    expect(screen.getAllByText(/^(Train|Lunch)$/).map(({ props }) => props.children)).toEqual([
      'Train',
    ]);
  },
);

test('a failed query shows an error with a retry', async () => {
  const context = await renderApp({ seed });
  context.crashReporter.captureError.mockImplementation(() => undefined);
  await context.database.runScript('ALTER TABLE daily_totals RENAME TO unavailable');
  await pressByRole('tab', 'Analytics');
  await context.database.runScript('ALTER TABLE unavailable RENAME TO daily_totals');

  await pressButton('Try again');

  expect(screen.getByText('Spent so far')).toBeOnTheScreen();
});

test('the currency confirmation shows an amount before and after', async () => {
  await renderApp({ seed: (context) => saveTransactions(context, [{ amount: 1200 }]) });

  await chooseCurrency('JPY');

  expect(screen.getByTestId('currency-example')).toHaveTextContent('Now€12.00After the change¥12');
});

test('Home shows relabelled amounts after a currency change', async () => {
  await renderApp({ seed });

  await changeCurrency('JPY');
  await openDrawerItem('Home');

  expect(screen.getByTestId('balance')).toHaveTextContent('Balance¥947.50');
});

test('Settings links to the Data screen', async () => {
  await renderApp();
  await openDrawerItem('Settings');

  await pressButton(/^Backup and files/);

  expect(screen.getByRole('heading', { name: 'Data' })).toBeOnTheScreen();
});
