import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useAnimatedRatio } from '../../../components/hooks/useAnimatedRatio';
import { RECORD_COLORS } from '../../../domain/category';
import { useAppTheme } from '../../../theme/appTheme';

const { amber, pink, sky, lime, fuchsia } = RECORD_COLORS;
const PIECE_COLORS = [amber, pink, sky, lime, fuchsia];
const PIECE_COUNT = 30;
/** Successive multiples of the golden angle spread points evenly without randomness. */
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));

// Positions are percentages of the parent, on an elliptical band that leaves its centre free.
const PIECES = Array.from({ length: PIECE_COUNT }, (_, index) => {
  const angle = index * GOLDEN_ANGLE;
  const radius = 24 + (26 * index) / PIECE_COUNT;
  return {
    left: `${49 + radius * Math.cos(angle)}%` as const,
    top: `${46 + radius * Math.sin(angle)}%` as const,
    width: 6,
    height: index % 3 === 0 ? 6 : 12,
    borderRadius: index % 3 === 0 ? 3 : 1.5,
    backgroundColor: PIECE_COLORS[index % PIECE_COLORS.length],
    transform: [{ rotate: `${angle}rad` }],
  };
});

/** Bursts outward from the centre of its parent when it mounts. */
export function Confetti() {
  const { tw } = useAppTheme();
  const burstRatio = useAnimatedRatio(1);
  const burstStyle = useAnimatedStyle(() => ({
    opacity: burstRatio.get(),
    transform: [{ scale: burstRatio.get() }],
  }));
  return (
    <Animated.View aria-hidden style={[tw`absolute inset-0`, burstStyle]}>
      {PIECES.map((pieceStyle, index) => (
        <View key={index} style={[tw`absolute`, pieceStyle]} />
      ))}
    </Animated.View>
  );
}
