import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { useTranslate } from '../../../i18n/useTranslate';
import { useAppTheme } from '../../../theme/appTheme';

const SHAKE_OFFSETS = [-12, 10, -7, 4, 0];
const SHAKE_STEP_MS = 55;

interface PinDotsProps {
  enteredCount: number;
  pinLength: number;
  /** The dots shake each time this increases. */
  rejectionCount: number;
  isInvalid: boolean;
}

export function PinDots({ enteredCount, pinLength, rejectionCount, isInvalid }: PinDotsProps) {
  const t = useTranslate();
  const { tw } = useAppTheme();
  const offset = useSharedValue(0);
  const shakeStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  useEffect(() => {
    if (rejectionCount === 0) return;
    offset.set(
      withSequence(...SHAKE_OFFSETS.map((x) => withTiming(x, { duration: SHAKE_STEP_MS }))),
    );
  }, [offset, rejectionCount]);

  const emptyClasses = isInvalid ? 'border-danger' : 'border-neutralFill';
  return (
    <Animated.View
      accessible
      aria-label={t('lock.digitsEntered', { enteredCount, pinLength })}
      style={[tw`flex-row gap-4 my-2`, shakeStyle]}
    >
      {Array.from({ length: pinLength }, (_, index) => (
        <View
          key={index}
          style={tw.style(
            'w-4 h-4 rounded-full border-2',
            index < enteredCount ? 'bg-accent border-accent' : emptyClasses,
          )}
        />
      ))}
    </Animated.View>
  );
}
