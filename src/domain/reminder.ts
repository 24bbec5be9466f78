import { addDaysToDate, toInstant, type LocalDate } from './dates';
import type { Due } from './due';
import { MAX_REMINDER_DAYS } from './subscription';

const REMINDER_HOUR = 9;
/** iOS keeps only 64 scheduled notifications. */
const MAX_REMINDER_COUNT = 60;

export interface Reminder {
  /** Identifies the occurrence and its record: see `parseReminderId`. */
  id: string;
  name: string;
  /** When to notify, in epoch milliseconds. */
  timeMs: number;
  /** Counted from the day of the notification. */
  daysUntilDue: number;
}

export interface ReminderTarget {
  source: 'subscription' | 'loan';
  sourceId: string;
}

const REMINDER_ID_PATTERN = /^(subscription|loan):(.+):\d{4}-\d\d-\d\d$/;

/** Null for an `id` that no reminder has. */
export function parseReminderId(id: string): ReminderTarget | null {
  const [, source, sourceId] = REMINDER_ID_PATTERN.exec(id) ?? [];
  return sourceId === undefined ? null : { source: source as ReminderTarget['source'], sourceId };
}

/** Falls back to the due date once the reminder day has passed, and to null once both have. */
function createReminder(due: Due, now: Date): Reminder | null {
  if (due.reminderDays === null) return null;
  for (const daysUntilDue of [due.reminderDays, 0]) {
    const timeMs = toInstant(addDaysToDate(due.date, -daysUntilDue), REMINDER_HOUR).getTime();
    if (timeMs > now.getTime()) {
      return {
        id: `${due.source}:${due.sourceId}:${due.date}`,
        name: due.name,
        timeMs,
        daysUntilDue,
      };
    }
  }
  return null;
}

/** The soonest `MAX_REMINDER_COUNT` reminders after `now`, soonest first. */
export function planReminders(dues: readonly Due[], now: Date): Reminder[] {
  return dues
    .map((due) => createReminder(due, now))
    .filter((reminder) => reminder !== null)
    .sort((first, second) => first.timeMs - second.timeMs)
    .slice(0, MAX_REMINDER_COUNT);
}

/** Whether `reminders`, planned from the dues up to `endDate`, precede those of every later due. */
export function isPlanComplete(reminders: readonly Reminder[], endDate: LocalDate): boolean {
  const lastReminder = reminders[MAX_REMINDER_COUNT - 1];
  const cutoffTimeMs = toInstant(addDaysToDate(endDate, -MAX_REMINDER_DAYS)).getTime();
  return lastReminder !== undefined && lastReminder.timeMs < cutoffTimeMs;
}
