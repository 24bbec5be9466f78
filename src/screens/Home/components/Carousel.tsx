import { Children, useState, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { useAppTheme } from '../../../theme/appTheme';

/** Snaps between full-width pages of equal height, one for each child. */
export function Carousel({ children }: { children: ReactNode }) {
  const { tw } = useAppTheme();
  const { width } = useWindowDimensions();
  const [currentIndex, setCurrentIndex] = useState(0);
  return (
    <View style={tw`-mx-4 gap-2.5`}>
      <ScrollView
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={64}
        onScroll={({ nativeEvent }) =>
          setCurrentIndex(Math.round(nativeEvent.contentOffset.x / width))
        }
      >
        {Children.map(children, (page) => (
          <View style={[tw`grow px-4`, { width }]}>{page}</View>
        ))}
      </ScrollView>
      <View aria-hidden style={tw`flex-row justify-center gap-1.5`}>
        {Children.map(children, (_, index) => (
          <View
            style={tw.style(
              'h-1.5 rounded-full',
              index === currentIndex ? 'w-5 bg-accent' : 'w-1.5 bg-neutralFill/40',
            )}
          />
        ))}
      </View>
    </View>
  );
}
