import { useEffect, useEffectEvent } from 'react';

import { useServiceContext } from '../../store/hooks';

/** Calls `onResume` each time the app returns to the foreground. */
export function useAppResume(onResume: () => void): void {
  const { appLifecycle } = useServiceContext();
  const handleResume = useEffectEvent(onResume);
  useEffect(
    () => appLifecycle.subscribeToState((state) => state === 'active' && handleResume()),
    [appLifecycle],
  );
}
