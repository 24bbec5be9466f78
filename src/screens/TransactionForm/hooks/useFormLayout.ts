import { useEffect, useState } from 'react';
import { Keyboard, Platform, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Safe-area heights, in points at the default text size. */
const TWO_CATEGORY_ROWS_MIN_HEIGHT = 735;
const FIXED_TABS_MIN_HEIGHT = 620;
/** The height that the form gains when the text size doubles. */
const TEXT_GROWTH_HEIGHT = 160;
const FIVE_COLUMNS_MIN_WIDTH = 360;

export interface FormLayout {
  isCompact: boolean;
  /** When false, the type tabs scroll with the fields. */
  hasFixedTabs: boolean;
  categoryColumnCount: number;
  categoryRowCount: number;
  isKeyboardVisible: boolean;
}

function useIsKeyboardVisible(): boolean {
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    // Android emits no keyboardWill events.
    const phase = Platform.OS === 'ios' ? 'Will' : 'Did';
    const subscriptions = [
      Keyboard.addListener(`keyboard${phase}Show`, () => setIsVisible(true)),
      Keyboard.addListener(`keyboard${phase}Hide`, () => setIsVisible(false)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  return isVisible;
}

export function useFormLayout(): FormLayout {
  const { width, height, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const textGrowth = Math.max(0, fontScale - 1) * TEXT_GROWTH_HEIGHT;
  const availableHeight = height - insets.top - insets.bottom - textGrowth;
  const isCompact = availableHeight < TWO_CATEGORY_ROWS_MIN_HEIGHT;
  return {
    isCompact,
    hasFixedTabs: availableHeight >= FIXED_TABS_MIN_HEIGHT,
    categoryColumnCount: isCompact && width / fontScale >= FIVE_COLUMNS_MIN_WIDTH ? 5 : 4,
    categoryRowCount: isCompact ? 1 : 2,
    isKeyboardVisible: useIsKeyboardVisible(),
  };
}
