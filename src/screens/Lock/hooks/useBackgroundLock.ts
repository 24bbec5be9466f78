import { useEffect, useState } from 'react';

import { shouldLockOnResume } from '../../../domain/appLock';
import { useAppDispatch, usePreference, useServiceContext } from '../../../store/hooks';
import { setLocked } from '../../../store/sessionSlice';

/**
 * Locks the app when it resumes after the timeout. `isCovered` is true while it is not in the
 * foreground. `resumeLockCount` increases with each such lock.
 */
export function useBackgroundLock(): { isCovered: boolean; resumeLockCount: number } {
  const dispatch = useAppDispatch();
  const { appLifecycle, clock, crashReporter, screenCaptureGuard } = useServiceContext();
  const isLockEnabled = usePreference('isLockEnabled');
  const [isInForeground, setIsInForeground] = useState(true);
  const [resumeLockCount, setResumeLockCount] = useState(0);

  useEffect(() => {
    screenCaptureGuard
      .setEnabled(isLockEnabled)
      .catch((error) => crashReporter.captureError(error));
  }, [crashReporter, isLockEnabled, screenCaptureGuard]);

  useEffect(() => {
    // Timers stop in the background, so the duration is measured between two timestamps.
    let backgroundStartMs: number | null = null;
    return appLifecycle.subscribeToState((state) => {
      const nowMs = clock.getNow().getTime();
      if (state === 'background') backgroundStartMs ??= nowMs;
      if (state === 'active' && backgroundStartMs !== null) {
        if (isLockEnabled && shouldLockOnResume(backgroundStartMs, nowMs)) {
          dispatch(setLocked(true));
          setResumeLockCount((count) => count + 1);
        }
        backgroundStartMs = null;
      }
      setIsInForeground(state === 'active');
    });
  }, [appLifecycle, clock, dispatch, isLockEnabled]);

  return { isCovered: isLockEnabled && !isInForeground, resumeLockCount };
}
