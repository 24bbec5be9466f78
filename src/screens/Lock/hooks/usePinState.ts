import { useCallback, useEffect, useState } from 'react';

import { getRemainingLockoutMs, NO_PIN_ATTEMPTS, type PinAttempts } from '../../../domain/appLock';
import { loadPinState, type PinState } from '../../../services/pinService';
import { useServiceContext } from '../../../store/hooks';

const COUNTDOWN_INTERVAL_MS = 1000;

interface PinStateSnapshot extends PinState {
  status: 'loading' | 'ready' | 'unreadable';
  lockoutSecondCount: number;
}

const INITIAL_SNAPSHOT: PinStateSnapshot = {
  status: 'loading',
  pinLength: null,
  attempts: NO_PIN_ATTEMPTS,
  lockoutSecondCount: 0,
};

/** The stored PIN's length and failed attempts, reread every second during a lockout. */
export function usePinState() {
  const context = useServiceContext();
  const [snapshot, setSnapshot] = useState(INITIAL_SNAPSHOT);

  const reload = useCallback(() => {
    const countSeconds = (attempts: PinAttempts) =>
      Math.ceil(getRemainingLockoutMs(attempts, context.clock.getNow().getTime()) / 1000);
    return loadPinState(context).then(
      (state) =>
        setSnapshot({
          ...state,
          status: 'ready',
          lockoutSecondCount: countSeconds(state.attempts),
        }),
      () => setSnapshot({ ...INITIAL_SNAPSHOT, status: 'unreadable' }),
    );
  }, [context]);

  const isLockedOut = snapshot.lockoutSecondCount > 0;
  useEffect(() => void reload(), [reload]);
  useEffect(() => {
    if (!isLockedOut) return;
    const intervalId = setInterval(reload, COUNTDOWN_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [isLockedOut, reload]);

  return { ...snapshot, isLockedOut, reload };
}
