import { useEffect, useState } from 'react';

import { checkForStoredPin } from '../../../services/pinService';
import {
  useAppDispatch,
  usePreference,
  useServiceContext,
  useUpdatePreferences,
} from '../../../store/hooks';
import { setLocked } from '../../../store/sessionSlice';

/** Locks the app at launch when the lock is on. Returns false until that has been decided. */
export function useLaunchLock(): boolean {
  const context = useServiceContext();
  const dispatch = useAppDispatch();
  const updatePreferences = useUpdatePreferences();
  const [wasLockEnabled] = useState(usePreference('isLockEnabled'));
  const [isDecided, setIsDecided] = useState(false);

  useEffect(() => {
    async function decideLaunchLock() {
      // A user who never set a PIN is not locked out by unreadable secure storage.
      const shouldLock = wasLockEnabled || (await checkForStoredPin(context).catch(() => false));
      if (shouldLock) updatePreferences({ isLockEnabled: true });
      dispatch(setLocked(shouldLock));
      setIsDecided(true);
    }
    void decideLaunchLock();
  }, [context, dispatch, updatePreferences, wasLockEnabled]);

  return isDecided;
}
