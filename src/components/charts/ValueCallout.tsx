import { View } from 'react-native';

import { useAppTheme } from '../../theme/appTheme';
import { Text } from '../Text';

export const CALLOUT_HEIGHT = 32;

/** The selected value, in a row above the plot and as near to `positionRatio` as fits. */
export function ValueCallout({ text, positionRatio }: { text: string; positionRatio: number }) {
  const { tw } = useAppTheme();
  return (
    <View style={tw`absolute top-0 left-0 right-0 flex-row`}>
      <View style={{ flexGrow: positionRatio }} />
      <View style={tw`shrink px-2 py-0.75 rounded-lg bg-surfaceRaised`}>
        <Text
          variant="micro"
          weight="semibold"
          maxFontSizeMultiplier={1.2}
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {text}
        </Text>
      </View>
      <View style={{ flexGrow: 1 - positionRatio }} />
    </View>
  );
}
