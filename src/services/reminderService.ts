import { Mutex } from 'async-mutex';

import { addMonthsToDate } from '../domain/dates';
import { isPlanComplete, planReminders, type Reminder } from '../domain/reminder';
import { translate } from '../i18n/i18n';
import { listLoanDues } from './loanDueService';
import { listSubscriptionDues } from './scheduleDueService';
import { getToday, type RecordContext, type ServiceContext } from './serviceContext';

// Tried in turn, so that the work depends on MAX_REMINDER_COUNT rather than on the record count.
// The longest is enough for a single yearly subscription.
const HORIZON_MONTH_COUNTS = [3, 12, 72, 732];

/** The reminders that follow from the stored subscriptions and loans at this moment. */
export async function listReminders({ database, clock }: RecordContext): Promise<Reminder[]> {
  let reminders: Reminder[] = [];
  for (const monthCount of HORIZON_MONTH_COUNTS) {
    const endDate = addMonthsToDate(getToday(clock), monthCount);
    const dues = [
      ...(await listSubscriptionDues(database, { endDate })),
      ...(await listLoanDues(database, { endDate })),
    ];
    reminders = planReminders(dues, clock.getNow());
    if (isPlanComplete(reminders, endDate)) break;
  }
  return reminders;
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
