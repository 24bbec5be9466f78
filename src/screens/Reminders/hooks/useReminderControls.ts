import { usePreference, useServiceContext, useUpdatePreferences } from '../../../store/hooks';
import {
  useGetNotificationPermissionQuery,
  useRequestNotificationPermissionMutation,
} from '../../../store/reminderApi';

/** `blocked` means that only the system settings can grant the permission. */
type ReminderStatus = 'loading' | 'on' | 'off' | 'blocked';

export function useReminderControls() {
  const { appLifecycle } = useServiceContext();
  const updatePreferences = useUpdatePreferences();
  const isEnabled = usePreference('areNotificationsEnabled');
  const { data: permission, isLoading } = useGetNotificationPermissionQuery();
  const [requestPermission] = useRequestNotificationPermissionMutation();

  function getStatus(): ReminderStatus {
    if (isLoading) return 'loading';
    if (permission === 'denied') return 'blocked';
    return isEnabled && permission === 'granted' ? 'on' : 'off';
  }

  /** Shows the system prompt, and enables reminders if the user allows them. */
  async function requestReminders(): Promise<void> {
    const answer = await requestPermission().unwrap();
    updatePreferences({ areNotificationsEnabled: answer === 'granted' });
  }

  /** While blocked it opens the system settings; reminders start once they are allowed there. */
  async function enableReminders(): Promise<void> {
    if (permission !== 'denied') return requestReminders();
    updatePreferences({ areNotificationsEnabled: true });
    await appLifecycle.openSystemSettings();
  }

  return {
    status: getStatus(),
    requestReminders,
    enableReminders,
    disableReminders: () => updatePreferences({ areNotificationsEnabled: false }),
  };
}
