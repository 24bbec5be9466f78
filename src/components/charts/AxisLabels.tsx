import { View } from 'react-native';

import { useAppTheme } from '../../theme/appTheme';
import { Text } from '../Text';

export const AXIS_HEIGHT = 22;
const LABEL_WIDTH = 60;

export interface AxisLabel {
  text: string;
  /** The label's centre, in points from the chart's left edge. */
  x: number;
  isSelected: boolean;
}

export function AxisLabels({ labels }: { labels: AxisLabel[] }) {
  const { tw } = useAppTheme();
  return labels.map(({ text, x, isSelected }) => (
    <View
      key={x}
      style={[tw`absolute bottom-0`, { left: x - LABEL_WIDTH / 2, width: LABEL_WIDTH }]}
    >
      <Text
        variant="micro"
        weight={isSelected ? 'semibold' : 'regular'}
        color={isSelected ? 'text' : 'textMuted'}
        maxFontSizeMultiplier={1.2}
        numberOfLines={1}
        style={tw`text-center`}
      >
        {text}
      </Text>
    </View>
  ));
}
