const IOS_SCHEDULE_LIMIT = 64;

/** Records calls. Like a phone, it rejects past dates and keeps only the last 64 notifications. */
export function createFakeNotificationScheduler(clock) {
  const tapListeners = new Set();
  let launchTapId = null;
  const scheduler = {
    scheduled: new Map(),
    /** The name of every `schedule`, `cancel` and `cancelAll` call, in order. */
    calls: [],
    permission: 'granted',
    /** What the user answers when the permission is still undetermined. */
    permissionAnswer: 'granted',
    async schedule(id, date, title) {
      scheduler.calls.push('schedule');
      if (date <= clock.getNow())
        throw new Error(`date ${date.toISOString()} is not in the future`);
      scheduler.scheduled.set(id, { id, date, title });
      if (scheduler.scheduled.size > IOS_SCHEDULE_LIMIT) {
        scheduler.scheduled.delete(scheduler.scheduled.keys().next().value);
      }
    },
    async cancel(id) {
      scheduler.calls.push('cancel');
      scheduler.scheduled.delete(id);
    },
    async cancelAll() {
      scheduler.calls.push('cancelAll');
      scheduler.scheduled.clear();
    },
    getPermission: async () => scheduler.permission,
    async requestPermission() {
      if (scheduler.permission === 'undetermined')
        scheduler.permission = scheduler.permissionAnswer;
      return scheduler.permission;
    },
    subscribeToTaps(listener) {
      tapListeners.add(listener);
      if (launchTapId !== null) listener(launchTapId);
      launchTapId = null;
      return () => tapListeners.delete(listener);
    },
    /** A tap without a subscriber is the one that launches the app: the first subscriber gets it. */
    tapNotification(id) {
      if (tapListeners.size === 0) launchTapId = id;
      tapListeners.forEach((listener) => listener(id));
    },
  };
  return scheduler;
}
