import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { IconIllustration } from '../../../components/Illustration';
import { Text } from '../../../components/Text';
import { useTranslate } from '../../../i18n/useTranslate';
import { useAppTheme } from '../../../theme/appTheme';
import { useReceiptSource } from '../hooks/useReceiptSource';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
const SWIPE_DISTANCE = 60;

interface ZoomableReceiptProps {
  fileName: string;
  label: string;
  /** Called on a horizontal swipe while the image is not zoomed: 1 is next, -1 previous. */
  onSwipe: (indexOffset: 1 | -1) => void;
}

/** Zooms by pinch or double tap, and pans while zoomed. */
export function ZoomableReceipt({ fileName, label, onSwipe }: ZoomableReceiptProps) {
  const t = useTranslate();
  const { tw, colors } = useAppTheme();
  const { width, height } = useWindowDimensions();
  const source = useReceiptSource(fileName);
  const [isMissing, setIsMissing] = useState(false);
  const scale = useSharedValue(1);
  // From -1 to 1 across the overflow of the zoomed image, so that zooming out recenters it.
  const panRatioX = useSharedValue(0);
  const panRatioY = useSharedValue(0);

  const imageStyle = useAnimatedStyle(() => {
    const overflowRatio = (scale.get() - 1) / 2;
    return {
      transform: [
        { translateX: panRatioX.get() * overflowRatio * width },
        { translateY: panRatioY.get() * overflowRatio * height },
        { scale: scale.get() },
      ],
    };
  });

  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange }) => scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE)));
  const doubleTap = Gesture.Tap()
    .runOnJS(true)
    .numberOfTaps(2)
    .maxDistance(10)
    .onEnd(() => scale.set(withTiming(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE)));
  const pan = Gesture.Pan()
    .runOnJS(true)
    .onChange(({ changeX, changeY }) => {
      const overflowRatio = (scale.get() - 1) / 2;
      if (overflowRatio === 0) return;
      panRatioX.set(clamp(panRatioX.get() + changeX / (overflowRatio * width), -1, 1));
      panRatioY.set(clamp(panRatioY.get() + changeY / (overflowRatio * height), -1, 1));
    })
    .onEnd(({ translationX }) => {
      const isSwipe = scale.get() === 1 && Math.abs(translationX) > SWIPE_DISTANCE;
      if (isSwipe) onSwipe(translationX < 0 ? 1 : -1);
    });

  if (isMissing) {
    return (
      <View style={tw`flex-1 justify-center gap-4 px-6`}>
        <IconIllustration icon="image-outline" color={colors.textMuted} />
        <Text color="textMuted" style={tw`text-center`}>
          {t('transactionForm.receipts.missing')}
        </Text>
      </View>
    );
  }
  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View collapsable={false} style={tw`flex-1`}>
        <Animated.Image
          accessible
          role="img"
          aria-label={label}
          source={source}
          resizeMode="contain"
          onError={() => setIsMissing(true)}
          style={[tw`w-full h-full`, imageStyle]}
        />
      </View>
    </GestureDetector>
  );
}
