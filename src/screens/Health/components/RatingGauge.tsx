import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useAnimatedRatio } from '../../../components/hooks/useAnimatedRatio';
import { Text } from '../../../components/Text';
import { isHigherBetter, type HealthMetric, type RatingLimits } from '../../../domain/health';
import { useTranslate } from '../../../i18n/useTranslate';
import { useAppTheme } from '../../../theme/appTheme';
import { RATING_APPEARANCES } from '../appearance';

const RATINGS_FROM_WORST = ['poor', 'fair', 'good'] as const;
const RATINGS_FROM_BEST = ['good', 'fair', 'poor'] as const;

/** The position of `percent` on a scale of three equal bands, where the middle one is to scale. */
function getMarkerRatio(percent: number, lowerLimit: number, upperLimit: number): number {
  const bandWidth = upperLimit - lowerLimit;
  if (percent >= lowerLimit) return (1 + (percent - lowerLimit) / bandWidth) / 3;
  // The first band starts at 0, unless its limit is 0 and it holds negative values.
  const firstBandWidth = lowerLimit || bandWidth;
  return (1 - (lowerLimit - percent) / firstBandWidth) / 3;
}

/** The three rating bands with a marker. Decorative: the tile states the value and the verdict. */
export function RatingGauge({ metric, limits }: { metric: HealthMetric; limits: RatingLimits }) {
  const t = useTranslate();
  const { tw } = useAppTheme();
  const lowerLimit = Math.min(limits.goodPercent, limits.fairPercent);
  const upperLimit = Math.max(limits.goodPercent, limits.fairPercent);
  const markerRatio = useAnimatedRatio(getMarkerRatio(metric.percent, lowerLimit, upperLimit));
  const markerStyle = useAnimatedStyle(() => ({ left: `${markerRatio.get() * 100}%` }));
  const markerColor = RATING_APPEARANCES[metric.rating].fillColor;
  return (
    <View aria-hidden style={tw`pt-1.5 px-1.5 -mb-1 gap-1.5`}>
      <View>
        <View style={tw`flex-row gap-1`}>
          {(isHigherBetter(limits) ? RATINGS_FROM_WORST : RATINGS_FROM_BEST).map((rating) => (
            <View
              key={rating}
              style={tw.style(
                `flex-1 h-2 rounded-full bg-${RATING_APPEARANCES[rating].fillColor}`,
                rating !== metric.rating && 'opacity-25',
              )}
            />
          ))}
        </View>
        <Animated.View
          style={[
            tw`absolute -top-1.25 -ml-2.25 w-4.5 h-4.5 rounded-full bg-surface border-4 border-${markerColor}`,
            markerStyle,
          ]}
        />
      </View>
      <View style={tw`flex-row px-[16.6%]`}>
        {[lowerLimit, upperLimit].map((percent) => (
          <Text key={percent} variant="micro" color="textMuted" style={tw`flex-1 text-center`}>
            {t('common.percent', { percent })}
          </Text>
        ))}
      </View>
    </View>
  );
}
