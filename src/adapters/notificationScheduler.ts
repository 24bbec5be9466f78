import type { Unsubscribe } from './appLifecycle';

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface NotificationScheduler {
  /** Replaces a scheduled notification with the same `id`. `date` must be in the future. */
  schedule(id: string, date: Date, title: string): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Also removes delivered notifications. */
  cancelAll(): Promise<void>;
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Reports the `id` of a tapped notification, including the one that launched the app. */
  subscribeToTaps(listener: (id: string) => void): Unsubscribe;
}
