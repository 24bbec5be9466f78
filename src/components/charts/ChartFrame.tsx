import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View, type GestureResponderEvent } from 'react-native';

import { useAppTheme } from '../../theme/appTheme';
import { GUTTER } from '../../theme/tokens';
import { FadeInView } from '../FadeInView';

interface ChartFrameProps {
  height: number;
  /** The chart's content in words, for screen readers. */
  summary: string;
  /** The distance from each side of the frame to the plot. */
  horizontalInset?: number;
  /** Receives the horizontal position of a tap within the plot, from 0 to 1. */
  onTap: (positionRatio: number) => void;
  children: (width: number) => ReactNode;
}

/** Measures the available width, fades the chart in and reports taps. */
export function ChartFrame({
  height,
  summary,
  horizontalInset = 0,
  onTap,
  children,
}: ChartFrameProps) {
  const { tw } = useAppTheme();
  // The initial estimate is the inner width of a full-width card, which avoids a second render.
  const [width, setWidth] = useState(useWindowDimensions().width - 4 * GUTTER - 2);

  function reportTap({ nativeEvent }: GestureResponderEvent) {
    const positionRatio = (nativeEvent.locationX - horizontalInset) / (width - 2 * horizontalInset);
    onTap(Math.min(1, Math.max(0, positionRatio)));
  }

  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      style={{ height }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
      onStartShouldSetResponder={() => true}
      onResponderRelease={reportTap}
    >
      <FadeInView style={[tw`absolute inset-0`, { pointerEvents: 'none' }]}>
        {children(width)}
      </FadeInView>
    </View>
  );
}
