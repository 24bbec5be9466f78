import type { ViewProps } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useAnimatedRatio } from './hooks/useAnimatedRatio';

export function FadeInView({ style, ...props }: ViewProps) {
  const opacity = useAnimatedRatio(1);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return <Animated.View style={[style, fadeStyle]} {...props} />;
}
