import { useEffect, useEffectEvent } from 'react';

import { useServiceContext } from '../../store/hooks';

/** While `isEnabled`, Android's Back button calls `onBackPress` instead of navigating. */
export function useBackPress(isEnabled: boolean, onBackPress: () => void): void {
  const { appLifecycle } = useServiceContext();
  const handleBackPress = useEffectEvent(onBackPress);
  useEffect(() => {
    if (!isEnabled) return;
    return appLifecycle.subscribeToBackPress(() => {
      handleBackPress();
      return true;
    });
  }, [appLifecycle, isEnabled]);
}
