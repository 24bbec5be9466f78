import { useSyncExternalStore } from 'react';

import { useLeaveGuard } from '../../../components/forms/useLeaveGuard';
import type { KeypadStore } from '../keypadStore';

interface LeaveGuardProps {
  keypad: KeypadStore;
  areFieldsDirty: boolean;
  isLeaving: () => boolean;
}

/** A component of its own, so that the first key press does not re-render the form. */
export function LeaveGuard({ keypad, areFieldsDirty, isLeaving }: LeaveGuardProps) {
  const isAmountDirty = useSyncExternalStore(keypad.subscribe, keypad.isDirty);
  useLeaveGuard(areFieldsDirty || isAmountDirty, isLeaving);
  return null;
}
