import { Mutex } from 'async-mutex';

import { LIMITS } from '../domain/limits';
import { MAX_REMINDER_COUNT, planReminders, type Reminder } from '../domain/reminder';
import { translate } from '../i18n/i18n';
import { listLoanDues } from './loanDueService';
import { listSubscriptionDues } from './scheduleDueService';
import type { RecordContext, ServiceContext } from './serviceContext';

// Overdue occurrences count toward the limit but yield no reminder, hence the margin.
const DUE_QUERY = { endDate: LIMITS.maxDate, maxCountPerSource: MAX_REMINDER_COUNT * 2 };

/** The reminders that follow from the stored subscriptions and loans at this moment. */
export async function listReminders(context: RecordContext): Promise<Reminder[]> {
  const dues = [
    ...(await listSubscriptionDues(context.database, DUE_QUERY)),
    ...(await listLoanDues(context.database, DUE_QUERY)),
  ];
  return planReminders(dues, context.clock.getNow());
}

/** Empty without the notification permission. */
export async function listPermittedReminders(context: ServiceContext): Promise<Reminder[]> {
  const permission = await context.notificationScheduler.getPermission();
  return permission === 'granted' ? listReminders(context) : [];
}

function formatReminderTitle({ name, daysUntilDue }: Reminder): string {
  return daysUntilDue === 0
    ? translate('reminders.notification.today', { name })
    : translate('reminders.notification.later', { name, count: daysUntilDue });
}

function listMissingReminders(reminders: readonly Reminder[], others: readonly Reminder[]) {
  return reminders.filter(
    ({ id, name, timeMs }) =>
      !others.some((other) => other.id === id && other.name === name && other.timeMs === timeMs),
  );
}

/**
 * Returns a function that makes the scheduled notifications equal `reminders`. Its calls run one at
 * a time and change only what differs from the previous call.
 */
export function createReminderSynchronizer({
  clock,
  notificationScheduler,
}: ServiceContext): (reminders: readonly Reminder[]) => Promise<void> {
  const mutex = new Mutex();
  // Null while the device's schedule is unknown: at launch and after a failed call.
  let scheduledReminders: readonly Reminder[] | null = null;

  return (reminders) =>
    mutex.runExclusive(async () => {
      const previousReminders = scheduledReminders ?? [];
      if (scheduledReminders === null) await notificationScheduler.cancelAll();
      scheduledReminders = null;
      // Cancelling first keeps the count below the iOS limit.
      for (const { id } of listMissingReminders(previousReminders, reminders)) {
        await notificationScheduler.cancel(id);
      }
      for (const reminder of listMissingReminders(reminders, previousReminders)) {
        const date = new Date(reminder.timeMs);
        if (date <= clock.getNow()) continue;
        await notificationScheduler.schedule(reminder.id, date, formatReminderTitle(reminder));
      }
      scheduledReminders = reminders;
    });
}
