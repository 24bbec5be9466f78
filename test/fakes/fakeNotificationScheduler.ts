const IOS_SCHEDULE_LIMIT = 64;

/** Records calls. Like a phone, it rejects past dates and keeps only the last 64 notifications. */
export function createFakeNotificationScheduler(clock) {
  const tapListeners = new Set();
  const scheduler = {
    scheduled: new Map(),
    permission: 'granted',
    /** What the user answers when the permission is still undetermined. */
    permissionAnswer: 'granted',
    async schedule(id, date, title) {
      if (date <= clock.getNow())
        throw new Error(`date ${date.toISOString()} is not in the future`);
      scheduler.scheduled.set(id, { id, date, title });
      if (scheduler.scheduled.size > IOS_SCHEDULE_LIMIT) {
        scheduler.scheduled.delete(scheduler.scheduled.keys().next().value);
      }
    },
    cancel: async (id) => void scheduler.scheduled.delete(id),
    cancelAll: async () => scheduler.scheduled.clear(),
    getPermission: async () => scheduler.permission,
    async requestPermission() {
      if (scheduler.permission === 'undetermined')
        scheduler.permission = scheduler.permissionAnswer;
      return scheduler.permission;
    },
    subscribeToTaps(listener) {
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },
    tapNotification: (id) => tapListeners.forEach((listener) => listener(id)),
  };
  return scheduler;
}
