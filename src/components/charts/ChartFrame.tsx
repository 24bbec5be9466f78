import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View, type GestureResponderEvent } from 'react-native';

import { useAppTheme } from '../../theme/appTheme';
import { GUTTER } from '../../theme/tokens';
import { FadeInView } from '../FadeInView';

interface ChartFrameProps {
  height: number;
  /** The chart's content in words, for screen readers. */
  summary: string;
  /** Receives the horizontal position of a tap, from 0 to 1. */
  onTap: (positionRatio: number) => void;
  children: (width: number) => ReactNode;
}

/** Measures the available width, fades the chart in and reports taps. */
export function ChartFrame({ height, summary, onTap, children }: ChartFrameProps) {
  const { tw } = useAppTheme();
  // The initial estimate is the inner width of a full-width card, which avoids a second render.
  const [width, setWidth] = useState(useWindowDimensions().width - 4 * GUTTER - 2);
  const reportTap = (event: GestureResponderEvent) => onTap(event.nativeEvent.locationX / width);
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
