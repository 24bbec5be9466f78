import { LinearGradient } from 'expo-linear-gradient';
import { useMemo, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { useAppTheme } from '../theme/appTheme';
import { createGradient } from '../theme/palette';

interface GradientCardProps {
  children: ReactNode;
  /** `#RRGGBB`; the accent by default. */
  color?: string;
  style?: StyleProp<ViewStyle>;
}

/** Text inside uses the colours `onGradient` and `onGradientMuted`. */
export function GradientCard({ children, color, style }: GradientCardProps) {
  const { tw, colors } = useAppTheme();
  const baseColor = color ?? colors.gradientBase;
  const gradient = useMemo(() => createGradient(baseColor), [baseColor]);
  return (
    <LinearGradient
      colors={gradient}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[tw`p-5 rounded-sheet overflow-hidden`, style]}
    >
      <View style={tw`absolute -top-22 -right-14 w-54 h-54 rounded-full bg-onGradient/7`} />
      <View style={tw`absolute -bottom-32 -right-10 w-50 h-50 rounded-full bg-onGradient/4`} />
      {children}
    </LinearGradient>
  );
}
