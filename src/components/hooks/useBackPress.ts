import { useEffect, useEffectEvent } from 'react';

import { useAppSelector, useServiceContext } from '../../store/hooks';

/** While `isEnabled` and unlocked, Android's Back button calls `onBackPress` instead of navigating. */
export function useBackPress(isEnabled: boolean, onBackPress: () => void): void {
  const { appLifecycle } = useServiceContext();
  const handleBackPress = useEffectEvent(onBackPress);
  const isLocked = useAppSelector((state) => state.session.isLocked);
  useEffect(() => {
    if (!isEnabled || isLocked) return;
    return appLifecycle.subscribeToBackPress(() => {
      handleBackPress();
      return true;
    });
  }, [appLifecycle, isEnabled, isLocked]);
}
