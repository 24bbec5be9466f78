import type {
  NotificationPermission,
  NotificationScheduler,
} from '../../src/adapters/notificationScheduler';
import { previewOptions } from './previewOptions';

async function getPermission(): Promise<NotificationPermission> {
  return previewOptions.isSimulated('notifications-denied') ? 'denied' : 'granted';
}

/** The preview shows no notifications; it logs what a phone would schedule. */
export const browserNotificationScheduler: NotificationScheduler = {
  schedule: async (id, date, title) => console.debug('Notification scheduled', id, date, title),
  cancel: async () => undefined,
  cancelAll: async () => undefined,
  getPermission,
  requestPermission: getPermission,
  subscribeToTaps: () => () => undefined,
};
