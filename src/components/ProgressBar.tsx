import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useAppTheme } from '../theme/appTheme';
import { clampRatio, useAnimatedRatio } from './hooks/useAnimatedRatio';

interface ProgressBarProps {
  /** Clamped to 0–1. */
  ratio: number;
  /** `#RRGGBB`; the accent by default. */
  color?: string;
  trackColor?: string;
  /** Draws a vertical marker, such as how much of the month has passed. */
  markerRatio?: number;
  /** Without a label the bar is decorative and hidden from screen readers. */
  label?: string;
}

export function ProgressBar({ ratio, color, trackColor, markerRatio, label }: ProgressBarProps) {
  const { tw, colors } = useAppTheme();
  const animatedRatio = useAnimatedRatio(ratio);
  const widthStyle = useAnimatedStyle(() => ({ width: `${animatedRatio.get() * 100}%` }));
  return (
    <View
      role="progressbar"
      accessible={label !== undefined}
      aria-hidden={label === undefined}
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(clampRatio(ratio) * 100)}
      style={[tw`h-2 rounded-full`, { backgroundColor: trackColor ?? colors.surfaceRaised }]}
    >
      <Animated.View
        testID="progress-fill"
        style={[
          tw.style('h-2 rounded-full', ratio > 0 && 'min-w-2'),
          { backgroundColor: color ?? colors.accent },
          widthStyle,
        ]}
      />
      {markerRatio !== undefined && (
        <View
          style={[
            tw`absolute -top-0.75 -ml-px w-0.5 h-3.5 rounded-full bg-text`,
            { left: `${clampRatio(markerRatio) * 100}%` },
          ]}
        />
      )}
    </View>
  );
}
