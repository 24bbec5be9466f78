import { useEffect, useState } from 'react';
import { Keyboard, Platform, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Safe-area heights, in points at the default text size. */
const FULL_SIZE_MIN_HEIGHT = 745;
const TWO_CATEGORY_ROWS_MIN_HEIGHT = 710;
const FIXED_TABS_MIN_HEIGHT = 620;
/** The height that the form gains when the text size doubles. */
const TEXT_GROWTH_HEIGHT = 160;
const BANNER_HEIGHT = 100;
const SUGGESTIONS_HEIGHT = 44;
const FIVE_COLUMNS_MIN_WIDTH = 375;

export interface FormLayout {
  /** A smaller amount and smaller keys. */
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

/** Sizes the form so that it needs no scrolling wherever the window allows. */
export function useFormLayout(content: {
  hasBanner: boolean;
  hasSuggestions: boolean;
}): FormLayout {
  const { width, height, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const textGrowth = Math.max(0, fontScale - 1) * TEXT_GROWTH_HEIGHT;
  const availableHeight = height - insets.top - insets.bottom - textGrowth;
  const remainingHeight =
    availableHeight -
    (content.hasBanner ? BANNER_HEIGHT : 0) -
    (content.hasSuggestions ? SUGGESTIONS_HEIGHT : 0);
  const hasTwoRows = remainingHeight >= TWO_CATEGORY_ROWS_MIN_HEIGHT;
  return {
    isCompact: remainingHeight < FULL_SIZE_MIN_HEIGHT,
    hasFixedTabs: availableHeight >= FIXED_TABS_MIN_HEIGHT,
    categoryColumnCount: !hasTwoRows && width / fontScale >= FIVE_COLUMNS_MIN_WIDTH ? 5 : 4,
    categoryRowCount: hasTwoRows ? 2 : 1,
    isKeyboardVisible: useIsKeyboardVisible(),
  };
}
