import { useEffect, useState } from 'react';

import { useAppResume } from '../../../components/hooks/useAppResume';
import type { Reminder } from '../../../domain/reminder';
import { createReminderSynchronizer } from '../../../services/reminderService';
import { baseApi } from '../../../store/baseApi';
import { useAppDispatch, usePreference, useServiceContext } from '../../../store/hooks';
import { useListRemindersQuery } from '../../../store/reminderApi';
import { useReminderTaps } from './useReminderTaps';

const NO_REMINDERS: Reminder[] = [];

/** Keeps the scheduled notifications in step with the database, and handles taps on them. */
export function useReminderSync(): void {
  const context = useServiceContext();
  const dispatch = useAppDispatch();
  const isEnabled = usePreference('areNotificationsEnabled');
  const [syncReminders] = useState(() => createReminderSynchronizer(context));
  // Writes to subscriptions and loans refetch this query through its tags.
  const { currentData, fulfilledTimeStamp } = useListRemindersQuery(undefined, {
    skip: !isEnabled,
  });
  const reminders = isEnabled ? currentData : NO_REMINDERS;

  // The permission, the time and the time zone can all change while the app is in the background.
  useAppResume(() => dispatch(baseApi.util.invalidateTags(['NotificationPermission'])));

  // fulfilledTimeStamp retries a failed call after a refetch that returns equal reminders.
  useEffect(() => {
    if (reminders === undefined) return;
    syncReminders(reminders).catch((error: unknown) => context.crashReporter.captureError(error));
  }, [context, fulfilledTimeStamp, reminders, syncReminders]);

  useReminderTaps();
}
