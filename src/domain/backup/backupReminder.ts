import { countDaysBetween, toLocalDate, type LocalDate, type Timestamp } from '../dates';
import type { Preferences } from '../preferences';

const REMINDER_INTERVAL_DAYS = 30;

/** When the first and the latest transaction were entered. */
export interface EntryPeriod {
  firstCreatedAt: Timestamp;
  lastCreatedAt: Timestamp;
}

type ReminderPreferences = Pick<Preferences, 'lastBackupAt' | 'backupReminderDismissedAt'>;

export function isBackupReminderDue(
  period: EntryPeriod | null,
  { lastBackupAt, backupReminderDismissedAt }: ReminderPreferences,
  today: LocalDate,
): boolean {
  if (period === null) return false;
  if (lastBackupAt !== null && lastBackupAt >= period.lastCreatedAt) return false;
  return [period.firstCreatedAt, lastBackupAt, backupReminderDismissedAt].every(
    (timestamp) =>
      timestamp === null ||
      countDaysBetween(toLocalDate(new Date(timestamp)), today) >= REMINDER_INTERVAL_DAYS,
  );
}
