import { fireEvent, screen } from '@testing-library/react-native';

import { listSubscriptions } from '../../src/database/subscriptionRepository';
import { savePin } from '../../src/services/pinService';
import {
  advanceTimers,
  fillField,
  openDrawerItem,
  pressButton,
  pressByRole,
  renderApp,
  settleApp,
  simulateEvent,
  toggleSwitch,
} from '../helpers/renderApp';
import { listAllTransactions, saveTestSubscription } from '../helpers/scheduleFixtures';

const REMINDERS_ON = { areNotificationsEnabled: true };

async function openSubscriptions(options = {}) {
  const context = await renderApp({ seed: saveTestSubscription, ...options });
  await openDrawerItem('Subscriptions');
  return context;
}

async function openDetail(options) {
  const context = await openSubscriptions(options);
  await pressButton(/^Music, .*Upcoming$/);
  return context;
}

async function enterPin(pin) {
  for (const digit of pin) await pressButton(digit);
}

function tapFirstReminder({ notificationScheduler }) {
  const [id] = notificationScheduler.scheduled.keys();
  return simulateEvent(() => notificationScheduler.tapNotification(id));
}

describe('subscriptions', () => {
  test('the form shows errors inline and keeps what was typed', async () => {
    await openSubscriptions();
    await pressButton('Add subscription');

    await fillField('Amount', '9.999');
    await fillField('Remind me', '15');
    await pressButton('Save subscription');

    expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
    expect(screen.getByText('Use at most 2 decimals.')).toBeOnTheScreen();
    expect(screen.getByText('Enter a number of days from 0 to 14.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('9.999');
  });

  test('an edit shows on the detail screen', async () => {
    await openDetail();

    await pressButton('Edit');
    await fillField('Amount', '12,50');
    await pressButton('Save subscription');

    expect(screen.getByText('€12.50')).toBeOnTheScreen();
  });

  test('a status chip filters the list', async () => {
    await openSubscriptions({
      async seed(context) {
        await saveTestSubscription(context);
        await saveTestSubscription(context, { name: 'Gym', nextDueDate: '2026-05-01' });
      },
    });

    await pressByRole('radio', 'Overdue · 1');

    expect(screen.getAllByRole('button', { name: /^Mark .* paid$/ })).toHaveLength(1);
    expect(screen.getByRole('button', { name: 'Mark Gym paid' })).toBeOnTheScreen();
  });

  test('a double tap on Confirm payment adds one expense', async () => {
    const context = await openDetail();
    await pressButton('Mark paid');
    const confirmButton = screen.getByRole('button', { name: 'Confirm payment' });

    fireEvent.press(confirmButton);
    await advanceTimers(150);
    fireEvent.press(confirmButton);
    await settleApp();

    expect(await listAllTransactions(context)).toHaveLength(1);
  });

  test('a payment appears in the history', async () => {
    await openDetail();

    await pressButton('Mark paid');
    await fillField('Amount', '11.49');
    await pressButton('Confirm payment');

    expect(screen.getByText('−€11.49')).toBeOnTheScreen();
  });

  test('a payment with the expense switched off adds no transaction', async () => {
    const context = await openDetail();

    await pressButton('Mark paid');
    await toggleSwitch('Add as an expense');
    await pressButton('Confirm payment');

    expect(screen.getByText('Music paid. Next due 20 Jun.')).toBeOnTheScreen();
    expect(await listAllTransactions(context)).toEqual([]);
  });

  test('Undo restores the due date', async () => {
    await openSubscriptions();
    await pressButton('Mark Music paid');
    await pressButton('Confirm payment');

    await pressButton('Undo');

    expect(screen.getByText('Monthly · 20 May')).toBeOnTheScreen();
  });

  test('pausing replaces Mark paid with Resume', async () => {
    await openDetail();

    await pressButton('More options');
    await pressButton('Pause');

    expect(screen.getByRole('button', { name: 'Resume' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Mark paid' })).toBeNull();
  });

  test('deleting returns to the empty list', async () => {
    await openDetail();

    await pressButton('More options');
    await pressButton('Delete');
    await pressButton('Delete');

    expect(screen.getByText('Never miss a renewal')).toBeOnTheScreen();
  });

  test('a due on Home opens its subscription', async () => {
    await renderApp({ seed: saveTestSubscription });

    await pressButton('Music, €10.99, Due in 2 days');

    expect(screen.getByRole('heading', { name: 'Music' })).toBeOnTheScreen();
  });
});

describe('reminders', () => {
  async function seedDeniedPermission(context) {
    context.notificationScheduler.permission = 'denied';
    await saveTestSubscription(context);
  }

  test('a denied permission shows the banner while badges still work', async () => {
    await openSubscriptions({ seed: seedDeniedPermission });

    expect(screen.getByText('Notifications are blocked')).toBeOnTheScreen();
    expect(screen.getByText('Upcoming')).toBeOnTheScreen();
  });

  test('a permission granted in the system settings takes effect on resume', async () => {
    const { notificationScheduler, appLifecycle } = await openSubscriptions({
      seed: seedDeniedPermission,
    });
    await pressButton('Open Settings');

    notificationScheduler.permission = 'granted';
    await simulateEvent(() => appLifecycle.setState('active'));

    expect(screen.queryByText('Notifications are blocked')).toBeNull();
    expect(notificationScheduler.scheduled.size).toBe(60);
  });

  test('pausing a subscription cancels its reminders', async () => {
    const { notificationScheduler } = await openDetail({ preferences: REMINDERS_ON });
    expect(notificationScheduler.scheduled.size).toBe(60);

    await pressButton('More options');
    await pressButton('Pause');

    expect(notificationScheduler.scheduled.size).toBe(0);
  });

  test.each([
    ['on', false, 60],
    ['off', true, 0],
  ])(
    'turning the Settings switch %s updates the schedule',
    async (_state, wasEnabled, expectedCount) => {
      const { notificationScheduler } = await renderApp({
        seed: saveTestSubscription,
        preferences: { areNotificationsEnabled: wasEnabled },
      });
      await openDrawerItem('Settings');

      await toggleSwitch('Payment reminders');

      expect(notificationScheduler.scheduled.size).toBe(expectedCount);
    },
  );

  test('a tap that launches the app opens the subscription', async () => {
    await renderApp({
      async seed(context) {
        const { id } = await saveTestSubscription(context);
        context.notificationScheduler.tapNotification(`subscription:${id}:2026-05-20`);
      },
    });

    expect(screen.getByRole('heading', { name: 'Music' })).toBeOnTheScreen();
  });

  test('a tap while the app is locked waits for the unlock', async () => {
    const context = await renderApp({
      preferences: { ...REMINDERS_ON, isLockEnabled: true, hasLaunched: true },
      async seed(seedContext) {
        await savePin(seedContext, '1234');
        await saveTestSubscription(seedContext);
      },
    });
    await enterPin('1234');
    await simulateEvent(() => context.appLifecycle.setState('background'));
    context.clock.advance(120_000);
    await simulateEvent(() => context.appLifecycle.setState('active'));

    await tapFirstReminder(context);
    expect(screen.queryByText('Payment history', { includeHiddenElements: true })).toBeNull();
    await enterPin('1234');

    expect(screen.getByRole('heading', { name: 'Music' })).toBeOnTheScreen();
  });

  test.each([
    ['Allow notifications', 'granted', true],
    ['Allow notifications', 'denied', false],
    ['Not now', 'granted', false],
  ])(
    "onboarding: '%s' with the answer '%s' finishes with reminders on: %s",
    async (buttonName, permissionAnswer, isExpectedOn) => {
      await renderApp({
        currencyCode: null,
        seed: (context) =>
          Object.assign(context.notificationScheduler, {
            permission: 'undetermined',
            permissionAnswer,
          }),
      });
      for (const name of ['Get started', /^Continue with/, 'Continue', 'Not now'])
        await pressButton(name);

      await pressButton(buttonName);

      await openDrawerItem('Settings');
      expect(
        screen.getByRole('switch', { name: 'Payment reminders', checked: isExpectedOn }),
      ).toBeOnTheScreen();
    },
  );

  test('a tap for a deleted subscription says that it is gone', async () => {
    const { notificationScheduler } = await renderApp();

    await simulateEvent(() => notificationScheduler.tapNotification('subscription:x:2026-05-20'));

    expect(screen.getByText('This subscription is gone')).toBeOnTheScreen();
  });

  test('a tap keeps a half-filled form below the opened screen', async () => {
    const context = await openSubscriptions({ preferences: REMINDERS_ON });
    await pressButton('Add subscription');
    await fillField('Name', 'Gym');

    await tapFirstReminder(context);
    await pressButton('Back');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Gym');
  });

  test('an open form does not revert a payment made from a reminder', async () => {
    const context = await openDetail({ preferences: REMINDERS_ON });
    await pressButton('Edit');
    await tapFirstReminder(context);
    await pressButton('Mark paid');
    await pressButton('Confirm payment');
    await pressButton('Back');

    await pressButton('Save subscription');

    expect(await listSubscriptions(context.database)).toMatchObject([
      { nextDueDate: '2026-06-20' },
    ]);
  });
});
