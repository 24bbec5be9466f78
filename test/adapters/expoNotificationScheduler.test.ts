import * as notifications from 'expo-notifications';

import { createExpoNotificationScheduler } from '../../src/adapters/expo/expoNotificationScheduler';

jest.mock('react-native', () => ({ Platform: { OS: 'android' } }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ status: 'granted' })),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

beforeEach(() => {
  jest.clearAllMocks();
});

test.each([
  ['granted', { status: 'granted', canAskAgain: true }],
  ['undetermined', { status: 'undetermined', canAskAgain: true }],
  ['undetermined', { status: 'denied', canAskAgain: true }],
  ['denied', { status: 'denied', canAskAgain: false }],
])("getPermission returns '%s' for %j", async (expectedPermission, response) => {
  notifications.getPermissionsAsync.mockResolvedValue(response);

  expect(await createExpoNotificationScheduler().getPermission()).toBe(expectedPermission);
});

test('requestPermission creates the Android channel before the request', async () => {
  await createExpoNotificationScheduler().requestPermission();

  expect(notifications.setNotificationChannelAsync.mock.invocationCallOrder[0]).toBeLessThan(
    notifications.requestPermissionsAsync.mock.invocationCallOrder[0],
  );
});

test('schedule passes id as the identifier of a date trigger', async () => {
  const date = new Date('2026-05-22T09:00');

  await createExpoNotificationScheduler().schedule('reminder-id', date, 'Music is due today');

  expect(notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'reminder-id',
    content: { title: 'Music is due today', sound: true },
    trigger: { type: 'date', date, channelId: 'payment-reminders' },
  });
});

test('subscribeToTaps reports and clears the response that launched the app', () => {
  const listener = jest.fn();
  notifications.getLastNotificationResponse.mockReturnValue({
    notification: { request: { identifier: 'reminder-id' } },
  });

  createExpoNotificationScheduler().subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([['reminder-id']]);
  expect(notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
});
