import { screen } from '@testing-library/react-native';

import { listSubscriptions } from '../../src/database/subscriptionRepository';
import { savePin } from '../../src/services/pinService';
import {
  fillField,
  openDrawerItem,
  pressButton,
  renderApp,
  simulateEvent,
  toggleSwitch,
} from '../helpers/renderApp';
import { saveTestSubscription } from '../helpers/scheduleFixtures';
import { openSubscriptionDetail, openSubscriptions } from '../helpers/subscriptionScreens';

const REMINDERS_ON = { areNotificationsEnabled: true };

async function enterPin(pin) {
  for (const digit of pin) await pressButton(digit);
}

function tapFirstReminder({ notificationScheduler }) {
  const [id] = notificationScheduler.scheduled.keys();
  return simulateEvent(() => notificationScheduler.tapNotification(id));
}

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
  const { notificationScheduler } = await openSubscriptionDetail({ preferences: REMINDERS_ON });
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
    for (const name of ['Get started', /^Continue with/, 'Continue', 'Not now']) {
      await pressButton(name);
    }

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
  const context = await openSubscriptionDetail({ preferences: REMINDERS_ON });
  await pressButton('Edit');
  await tapFirstReminder(context);
  await pressButton('Mark paid');
  await pressButton('Confirm payment');
  await pressButton('Back');

  await pressButton('Save subscription');

  expect(await listSubscriptions(context.database)).toMatchObject([{ nextDueDate: '2026-06-20' }]);
});
