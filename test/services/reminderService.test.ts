import { parseReminderId } from '../../src/domain/reminder';
import {
  createReminderSynchronizer,
  listPermittedReminders,
} from '../../src/services/reminderService';
import { markSubscriptionPaid } from '../../src/services/subscriptionService';
import { saveTestLoan } from '../helpers/loanFixtures';
import { saveTestRule, saveTestSubscription } from '../helpers/scheduleFixtures';
import { createTestContext, TODAY } from '../helpers/testContext';

let context;
let scheduler;
let syncReminders;

beforeEach(async () => {
  context = await createTestContext({ now: `${TODAY}T09:30` });
  scheduler = context.notificationScheduler;
  syncReminders = createReminderSynchronizer(context);
});

/** Resolves with the scheduled notifications, soonest first. */
async function rebuildReminders() {
  await syncReminders(await listPermittedReminders(context));
  return [...scheduler.scheduled.values()].sort((first, second) => first.date - second.date);
}

test.each([
  ['reminderDays before the due date', '2026-05-25', 3, '2026-05-22', 'Music is due in 3 days'],
  ['on the day before', '2026-05-25', 1, '2026-05-24', 'Music is due tomorrow'],
  [
    'on the due date when the reminder time has passed',
    '2026-05-21',
    3,
    '2026-05-21',
    'Music is due today',
  ],
  [
    'for the next cycle when 09:00 on the due date has passed',
    TODAY,
    3,
    '2026-06-15',
    'Music is due in 3 days',
  ],
])('schedules 09:00 %s', async (_condition, nextDueDate, reminderDays, expectedDate, title) => {
  await saveTestSubscription(context, { nextDueDate, reminderDays });

  const [notification] = await rebuildReminders();

  expect(notification).toMatchObject({ date: new Date(`${expectedDate}T09:00`), title });
});

test('schedules a loan instalment 3 days ahead', async () => {
  await saveTestLoan(context);

  const [notification] = await rebuildReminders();

  expect(notification).toMatchObject({
    date: new Date('2026-05-29T09:00'),
    title: 'Car loan is due in 3 days',
  });
});

test('schedules the soonest 60 across subscriptions, including later cycles', async () => {
  await saveTestSubscription(context, {
    cycle: 'weekly',
    nextDueDate: '2026-06-01',
    reminderDays: 0,
  });
  await saveTestSubscription(context, {
    cycle: 'weekly',
    nextDueDate: '2026-06-02',
    reminderDays: 0,
  });

  const notifications = await rebuildReminders();

  expect(notifications).toHaveLength(60);
  expect(notifications.at(-1).date).toEqual(new Date('2026-12-22T09:00'));
});

test('schedules 60 years of a yearly subscription', async () => {
  await saveTestSubscription(context, { cycle: 'yearly', nextDueDate: '2026-06-01' });

  expect((await rebuildReminders()).at(-1).date).toEqual(new Date('2085-05-29T09:00'));
});

test('schedules a subscription that has more than 120 overdue occurrences', async () => {
  await saveTestSubscription(context, { cycle: 'weekly', nextDueDate: '2020-01-03' });

  expect(await rebuildReminders()).toHaveLength(60);
});

test('includes an early reminder whose due date lies beyond the first horizon', async () => {
  for (let index = 0; index < 60; index += 1) {
    await saveTestSubscription(context, { nextDueDate: '2026-08-18', reminderDays: 0 });
  }
  await saveTestSubscription(context, { name: 'Gym', nextDueDate: '2026-08-19', reminderDays: 14 });

  const [notification] = await rebuildReminders();

  expect(notification.title).toBe('Gym is due in 14 days');
});

test('schedules nothing for a recurring rule', async () => {
  await saveTestRule(context);

  expect(await rebuildReminders()).toEqual([]);
});

test('schedules nothing when the permission is denied', async () => {
  await saveTestSubscription(context);
  scheduler.permission = 'denied';

  expect(await rebuildReminders()).toEqual([]);
});

test('removes notifications left by an earlier launch', async () => {
  await scheduler.schedule('stale', new Date('2027-01-01T09:00'), 'Deleted is due today');

  expect(await rebuildReminders()).toEqual([]);
});

test('makes no scheduler call when nothing changed', async () => {
  await saveTestSubscription(context);
  await rebuildReminders();
  scheduler.calls = [];

  await rebuildReminders();

  expect(scheduler.calls).toEqual([]);
});

test('replaces only the reminder of a paid occurrence', async () => {
  const { id, nextDueDate } = await saveTestSubscription(context);
  await rebuildReminders();
  scheduler.calls = [];
  const payment = {
    subscriptionId: id,
    dueDate: nextDueDate,
    paidDate: TODAY,
    expenseAmount: null,
  };
  await markSubscriptionPaid(context, payment);

  await rebuildReminders();

  expect(scheduler.calls).toEqual(['cancel', 'schedule']);
});

test('applies overlapping calls in order', async () => {
  await saveTestSubscription(context);
  const reminders = await listPermittedReminders(context);

  await Promise.all([syncReminders(reminders), syncReminders([])]);

  expect(scheduler.scheduled.size).toBe(0);
});

test('rebuilds every reminder after a failed call', async () => {
  await saveTestSubscription(context);
  jest.spyOn(scheduler, 'schedule').mockRejectedValueOnce(new Error('scheduling failed'));
  await expect(rebuildReminders()).rejects.toThrow('scheduling failed');

  expect(await rebuildReminders()).toHaveLength(60);
});

test('parseReminderId returns the record of a scheduled reminder', async () => {
  const loanId = await saveTestLoan(context);

  const [notification] = await rebuildReminders();

  expect(parseReminderId(notification.id)).toEqual({ source: 'loan', sourceId: loanId });
});

test('parseReminderId returns null for an unknown id', () => {
  expect(parseReminderId('unknown')).toBeNull();
});
