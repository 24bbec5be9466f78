import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  cancelAllScheduledNotificationsAsync,
  cancelScheduledNotificationAsync,
  clearLastNotificationResponse,
  dismissAllNotificationsAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
  type NotificationPermissionsStatus,
  type NotificationResponse,
} from 'expo-notifications';
import { Platform } from 'react-native';

import { translate } from '../../i18n/i18n';
import type { NotificationPermission, NotificationScheduler } from '../notificationScheduler';

const CHANNEL_ID = 'payment-reminders';

// Android 13 reports status 'denied' before the first request, so canAskAgain decides. Its
// `granted` field stays true when notifications are switched off, so `status` is read instead.
function toPermission({
  status,
  canAskAgain,
}: NotificationPermissionsStatus): NotificationPermission {
  if (status === 'granted') return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

/** Idempotent. Android 13 shows no permission prompt until a channel exists. */
async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await setNotificationChannelAsync(CHANNEL_ID, {
    name: translate('reminders.channelName'),
    importance: AndroidImportance.DEFAULT,
  });
}

/** Local notifications only: no push token is requested and nothing is sent over the network. */
export function createExpoNotificationScheduler(): NotificationScheduler {
  // Without a handler nothing is shown while the app is in the foreground.
  setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    async schedule(id, date, title) {
      await createChannel();
      await scheduleNotificationAsync({
        identifier: id,
        content: { title, sound: true },
        trigger: { type: SchedulableTriggerInputTypes.DATE, date, channelId: CHANNEL_ID },
      });
    },
    cancel: (id) => cancelScheduledNotificationAsync(id),
    async cancelAll() {
      await cancelAllScheduledNotificationsAsync();
      await dismissAllNotificationsAsync();
    },
    getPermission: async () => toPermission(await getPermissionsAsync()),
    async requestPermission() {
      await createChannel();
      return toPermission(await requestPermissionsAsync());
    },
    subscribeToTaps(listener) {
      function handleResponse(response: NotificationResponse) {
        // Otherwise the next subscriber would receive the same tap as the launch response.
        clearLastNotificationResponse();
        listener(response.notification.request.identifier);
      }
      const subscription = addNotificationResponseReceivedListener(handleResponse);
      const launchResponse = getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      return () => subscription.remove();
    },
  };
}
