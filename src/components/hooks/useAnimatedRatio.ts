import { useEffect } from 'react';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

import { ANIMATION_DURATION_MS } from '../../theme/tokens';

export function clampRatio(ratio: number): number {
  return Number.isNaN(ratio) ? 0 : Math.min(1, Math.max(0, ratio));
}

/** Starts at 0 and follows `ratio`. withTiming skips the animation when reduced motion is on. */
export function useAnimatedRatio(ratio: number): SharedValue<number> {
  const animatedRatio = useSharedValue(0);
  useEffect(() => {
    animatedRatio.set(withTiming(clampRatio(ratio), { duration: ANIMATION_DURATION_MS }));
  }, [animatedRatio, ratio]);
  return animatedRatio;
}
