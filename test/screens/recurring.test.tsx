import { screen } from '@testing-library/react-native';

import { createArchiveBytes, createSeededContext } from '../helpers/backupFixtures';
import {
  advanceTimers,
  fillField,
  openDrawerItem,
  pickDate,
  pressButton,
  renderApp,
  settleApp,
  simulateEvent,
  toggleSwitch,
} from '../helpers/renderApp';
import {
  failRuleTransactions,
  listAllTransactions,
  listTransactionDates,
  saveTestRule,
} from '../helpers/scheduleFixtures';

/** Saves a rule on 2026-05-18, then launches the app at `now`. */
function launchWithRule(now, overrides) {
  return renderApp({
    async seed(context) {
      await saveTestRule(context, overrides);
      context.clock.setNow(now);
    },
  });
}

async function submitRuleStartingOn(startDate) {
  const context = await renderApp();
  await openDrawerItem('Recurring');
  await pressButton('Add a recurring item');
  await fillField('Amount', '850');
  await pressButton(/^Category:/);
  await pressButton('Housing');
  await pressButton(/^Start date/);
  await pickDate(startDate);
  await pressButton('Save recurring item');
  return context;
}

describe('processing', () => {
  test('runs on open and says what was added', async () => {
    await launchWithRule('2026-07-02T08:00');

    expect(screen.getByText('Added 2 transactions for Rent.')).toBeOnTheScreen();
  });

  test('runs at midnight', async () => {
    const { clock } = await launchWithRule('2026-05-31T23:59:55');

    clock.advance(5000);
    await advanceTimers(5000);
    await settleApp();

    expect(screen.getByText('Added Rent to your transactions.')).toBeOnTheScreen();
  });

  test('runs once on a resume on a later day', async () => {
    const context = await launchWithRule('2026-05-18T09:30', { frequency: 'daily' });

    context.clock.setNow('2026-12-01T08:00');
    await simulateEvent(() => context.appLifecycle.setState('active'));

    expect(await listAllTransactions(context)).toHaveLength(60);
  });

  test('runs after a restore', async () => {
    const archiveBytes = await createArchiveBytes(await createSeededContext(saveTestRule));
    const context = await renderApp({ now: '2026-07-02T08:00' });
    await context.documentPicker.setNextDocument('backup.zip', archiveBytes);
    await openDrawerItem('Data');

    await pressButton('Restore from a file');
    await pressButton('Restore');
    await settleApp();

    expect(await listTransactionDates(context)).toEqual(['2026-06-01', '2026-07-01']);
  });

  test('abbreviates a note of more than 60 characters in the notice', async () => {
    await launchWithRule('2026-06-01T08:00', { note: 'x'.repeat(61) });

    expect(screen.getByText(`Added ${'x'.repeat(60)}… to your transactions.`)).toBeOnTheScreen();
  });

  test('says so when the rules cannot be read', async () => {
    await renderApp({
      seed({ database, crashReporter }) {
        crashReporter.captureError.mockImplementation(() => undefined);
        return database.runScript('ALTER TABLE recurring_rules RENAME TO missing_rules');
      },
    });

    expect(screen.getByText(/Your recurring items didn’t load/)).toBeOnTheScreen();
  });

  test('offers to continue past the cap', async () => {
    const context = await launchWithRule('2026-08-09T08:00', { frequency: 'daily' });
    await openDrawerItem('Recurring');
    expect(screen.getByText('10 more transactions to add')).toBeOnTheScreen();

    await pressButton('Continue');

    expect(await listAllTransactions(context)).toHaveLength(70);
    expect(screen.queryByRole('button', { name: 'Continue' })).toBeNull();
  });

  test('shows a failing rule with its cause', async () => {
    await renderApp({
      async seed(context) {
        await failRuleTransactions(context, (await saveTestRule(context)).id);
        context.clock.setNow('2026-06-01T08:00');
      },
    });

    await openDrawerItem('Recurring');

    expect(screen.getByText('Rent couldn’t be added')).toBeOnTheScreen();
    expect(screen.getByText(/out of storage/)).toBeOnTheScreen();
  });
});

describe('a past start date', () => {
  test('asks with the count, then backfills', async () => {
    const context = await submitRuleStartingOn('2026-03-01');

    await pressButton('Add 3 transactions');

    expect(await listTransactionDates(context)).toEqual(['2026-03-01', '2026-04-01', '2026-05-01']);
  });

  test('can skip the past dates', async () => {
    const context = await submitRuleStartingOn('2026-03-01');

    await pressButton('Skip past dates');

    expect(screen.getByText('Next: Mon 1 Jun')).toBeOnTheScreen();
    expect(await listAllTransactions(context)).toEqual([]);
  });
});

describe('a rule', () => {
  async function openRecurring() {
    const context = await launchWithRule('2026-05-18T09:30');
    await openDrawerItem('Recurring');
    return context;
  }

  test('is paused by its switch', async () => {
    await openRecurring();

    await toggleSwitch('Rent active');

    expect(screen.getByText('Paused')).toBeOnTheScreen();
  });

  test('form shows errors inline and keeps what was typed', async () => {
    await openRecurring();
    await pressButton('Add recurring item');

    await fillField('Amount', '0');
    await pressButton(/^End date/);
    await pickDate('2026-05-17');
    await pressButton('Save recurring item');

    expect(screen.getByText('Enter an amount above zero.')).toBeOnTheScreen();
    expect(screen.getByText('Choose a category.')).toBeOnTheScreen();
    expect(screen.getByText('Choose a later end date, or clear it.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('0');
  });

  test('can be saved after it ran while its form was open', async () => {
    const context = await openRecurring();
    await pressButton(/^Rent, /);
    await fillField('Amount', '900');
    context.clock.setNow('2026-06-01T08:00');
    await simulateEvent(() => context.appLifecycle.setState('active'));

    await pressButton('Save recurring item');

    expect(screen.getByText('Next: Wed 1 Jul')).toBeOnTheScreen();
    expect(await listAllTransactions(context)).toMatchObject([{ amount: 85_000 }]);
  });

  test('is deleted from its form', async () => {
    await openRecurring();
    await pressButton(/^Rent, /);

    await pressButton('Delete');
    await pressButton('Delete');

    expect(screen.getByText('Put regulars on repeat')).toBeOnTheScreen();
  });
});
