import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useAppTheme } from '../theme/appTheme';
import { FadeInView } from './FadeInView';
import { clampRatio } from './hooks/useAnimatedRatio';

interface ProgressRingProps {
  /** Clamped to 0–1. */
  ratio: number;
  label: string;
  size?: number;
  /** `#RRGGBB`; the accent by default. */
  color?: string;
  children: ReactNode;
}

export function ProgressRing({ ratio, label, size = 104, color, children }: ProgressRingProps) {
  const { tw, colors } = useAppTheme();
  const strokeWidth = Math.round(size / 10);
  const center = size / 2;
  const ring = { cx: center, cy: center, r: center - strokeWidth / 2, strokeWidth, fill: 'none' };
  const circumference = 2 * Math.PI * ring.r;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      style={[tw`items-center justify-center`, { width: size, height: size }]}
    >
      <FadeInView style={tw`absolute inset-0`}>
        <Svg width={size} height={size} style={{ transform: [{ rotate: '-90deg' }] }}>
          <Circle {...ring} stroke={colors.surfaceRaised} />
          {ratio > 0 && (
            <Circle
              {...ring}
              stroke={color ?? colors.accent}
              strokeLinecap="round"
              strokeDasharray={[circumference * clampRatio(ratio), circumference]}
            />
          )}
        </Svg>
      </FadeInView>
      {children}
    </View>
  );
}
