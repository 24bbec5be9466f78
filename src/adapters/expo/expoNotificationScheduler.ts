import type { NotificationScheduler } from '../notificationScheduler';

export function createExpoNotificationScheduler(): NotificationScheduler {
  return {} as NotificationScheduler;
}
