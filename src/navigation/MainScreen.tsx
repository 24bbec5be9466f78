import { useMonthlySnapshot } from '../screens/NetWorth';
import { useRecurringProcessing } from '../screens/Recurring';
import { useReminderSync } from '../screens/Reminders';
import { useReceiptMaintenance } from '../screens/TransactionForm';
import { DrawerNavigator } from './DrawerNavigator';

/** A component of its own, so that a task's state never re-renders the navigator. */
function BackgroundTasks() {
  useRecurringProcessing();
  useReminderSync();
  useMonthlySnapshot();
  useReceiptMaintenance();
  return null;
}

export function MainScreen() {
  return (
    <>
      <DrawerNavigator />
      <BackgroundTasks />
    </>
  );
}
