import { screen } from '@testing-library/react-native';

import { loadDataSet } from '../../dev/sampleData/seedDatabase';
import { DRAWER_GROUPS } from '../../src/navigation/drawerGroups';
import { translate } from '../../src/i18n/i18n';
import { enterPin, isLockScreenShown, PIN } from '../helpers/appLock';
import { completeOnboarding } from '../helpers/onboarding';
import {
  getDrawerItem,
  launchApp,
  openDrawerItem,
  pressButton,
  pressByRole,
  renderApp,
} from '../helpers/renderApp';
import { createTestContext, saveTransactions } from '../helpers/testContext';
import { enterTransaction } from '../helpers/transactionForm';

const DRAWER_LABELS = Object.values(DRAWER_GROUPS)
  .flat()
  .map((name) => translate(`navigation.${name}`));
const seedSampleData = (context) =>
  loadDataSet(context, { dataSet: 'sample', currencyCode: 'EUR' });

describe('onboarding', () => {
  test('preselects the device’s currency', async () => {
    await renderApp({ currencyCode: null });

    await pressButton('Get started');

    expect(screen.getByRole('radio', { name: 'Euro, EUR' })).toBeChecked();
  });

  test('stores the chosen currency and is not shown again', async () => {
    const context = await renderApp({ currencyCode: null });
    await completeOnboarding('JPY');

    await launchApp(context);

    expect(screen.getByTestId('balance')).toHaveTextContent('Balance¥0');
  });

  test('applies a theme as soon as it is chosen', async () => {
    await renderApp({ currencyCode: null });
    await pressButton('Get started');
    await pressButton('Continue with EUR');

    await pressByRole('radio', 'Dark');

    expect(screen.getByText('Make it yours')).toHaveStyle({ color: '#F8FAFC' });
  });

  test('a PIN set during it locks the next launch', async () => {
    const context = await renderApp({ currencyCode: null });
    for (const name of ['Get started', 'Continue with EUR', 'Continue', 'Set a PIN'])
      await pressButton(name);
    await enterPin(PIN);
    await pressButton('Continue');
    await enterPin(PIN);

    await launchApp(context);

    expect(isLockScreenShown()).toBe(true);
  });
});

describe('the drawer', () => {
  test('shows the balance', async () => {
    await renderApp({ seed: (context) => saveTransactions(context, [{ amount: 1250 }]) });

    await pressButton('Open menu');

    const header = screen.getByTestId('drawer-header', { includeHiddenElements: true });
    expect(header).toHaveTextContent('Balance−€12.50');
  });

  test('marks the current screen', async () => {
    await renderApp();

    await openDrawerItem('Settings');

    expect(getDrawerItem('Settings')).toBeSelected();
  });
});

describe('privacy', () => {
  afterEach(() => jest.restoreAllMocks());

  test('no screen shows or speaks an amount while amounts are hidden', async () => {
    await renderApp({ seed: seedSampleData, preferences: { areAmountsHidden: true } });
    const leaks = [];

    for (const label of DRAWER_LABELS) {
      await openDrawerItem(label);
      const elements = [...screen.queryAllByText(/€\d/), ...screen.queryAllByLabelText(/€\d/)];
      if (elements.length > 0) leaks.push(label);
    }

    expect(leaks).toEqual([]);
  });

  test('saving and visiting every screen makes no network request', async () => {
    const connectSpy = jest.spyOn(jest.requireActual('node:net').Socket.prototype, 'connect');
    const requestSpies = ['fetch', 'XMLHttpRequest', 'WebSocket'].map((name) => {
      Object.defineProperty(globalThis, name, {
        value: jest.fn(),
        configurable: true,
        writable: true,
      });
      return globalThis[name];
    });
    await renderApp({ seed: seedSampleData });

    await pressButton('Add transaction');
    await enterTransaction({ amount: '12.50', category: 'Food' });
    for (const label of DRAWER_LABELS) await openDrawerItem(label);

    expect([connectSpy, ...requestSpies].flatMap((spy) => spy.mock.calls)).toEqual([]);
  });

  test('Delete all data offers to save a backup first', async () => {
    const { fileSharer } = await renderApp();
    await openDrawerItem('Settings');
    await pressButton('Delete all data');

    await pressButton('Save a backup first');

    expect(fileSharer.sharedFiles).toMatchObject([{ name: 'pennyfern-backup-2026-05-18.zip' }]);
  });
});

describe('after a rendering error', () => {
  // An invalid date makes Home's list of recent transactions throw while it renders.
  async function renderCrashedApp() {
    jest.spyOn(console, 'error').mockImplementation(() => undefined);
    return renderApp({
      async seed(context) {
        await saveTransactions(context, [{}]);
        await context.database.run("UPDATE transactions SET date = 'not a date'");
      },
    });
  }

  test('the error is reported', async () => {
    const { crashReporter } = await renderCrashedApp();

    expect(crashReporter.captureError).toHaveBeenCalledWith(expect.any(RangeError));
  });

  test('Restart shows the app again', async () => {
    const { database } = await renderCrashedApp();
    await database.run("UPDATE transactions SET date = '2026-05-18'");

    await pressButton('Restart Pennyfern');

    expect(screen.getByTestId('balance')).toHaveTextContent('Balance−€10.00');
  });
});

test('opening a sheet removes a snackbar that would cover it', async () => {
  await renderApp();
  await pressButton('Add transaction');
  await enterTransaction({ amount: '5', category: 'Food' });
  await pressByRole('tab', 'Analytics');
  screen.getByText('Expense saved');

  await pressButton('May 2026');

  expect(screen.queryByText('Expense saved')).toBeNull();
});

test('the app takes no input while a currency change rescales the amounts', async () => {
  const context = await createTestContext();
  const connection = await context.databaseFile.connect();
  const stallUpdates = (sql, parameters) =>
    sql.startsWith('UPDATE transactions')
      ? new Promise(() => undefined)
      : connection.run(sql, parameters);
  context.databaseFile.connect = async () => ({ ...connection, run: stallUpdates });
  await launchApp(context);
  await openDrawerItem('Settings');
  await pressButton(/^Currency:/);
  await pressByRole('radio', 'Japanese Yen, JPY');

  await pressButton('Change');

  expect(screen.getByText('Updating your amounts')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Open menu' })).toBeNull();
});
