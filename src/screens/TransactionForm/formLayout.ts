// Safe-area heights, in points at the default text size.
const FULL_SIZE_MIN_HEIGHT = 745;
const TWO_TILE_ROWS_MIN_HEIGHT = 710;
const TYPE_TABS_MIN_HEIGHT = 630;
const ONE_TILE_ROW_MIN_HEIGHT = 545;
/** The height that the form gains when the text size doubles. */
const TEXT_GROWTH_HEIGHT = 64;
const MAX_FONT_SCALE = 2;
const BANNER_HEIGHT = 100;
const SUGGESTIONS_HEIGHT = 44;
const FIVE_COLUMNS_MIN_WIDTH = 375;

export interface FormContent {
  hasBanner: boolean;
  hasSuggestions: boolean;
}

export interface FormLayout {
  /** A smaller amount and smaller keys. */
  isCompact: boolean;
  /** When false, a chip beside the amount switches the type. */
  hasTypeTabs: boolean;
  /** When false, the categories are one row of chips. */
  hasCategoryTiles: boolean;
  categoryColumnCount: number;
  categoryRowCount: number;
  isKeyboardVisible: boolean;
}

/** Sizes the form so that it needs no vertical scrolling wherever the safe area allows. */
export function calculateFormLayout(
  { width, height, fontScale }: { width: number; height: number; fontScale: number },
  { hasBanner, hasSuggestions }: FormContent,
): Omit<FormLayout, 'isKeyboardVisible'> {
  const textGrowthRatio = Math.max(0, Math.min(fontScale, MAX_FONT_SCALE) - 1);
  const remainingHeight =
    height -
    textGrowthRatio * TEXT_GROWTH_HEIGHT -
    (hasBanner ? BANNER_HEIGHT : 0) -
    (hasSuggestions ? SUGGESTIONS_HEIGHT : 0);
  const hasTwoRows = remainingHeight >= TWO_TILE_ROWS_MIN_HEIGHT;
  return {
    isCompact: remainingHeight < FULL_SIZE_MIN_HEIGHT,
    hasTypeTabs: remainingHeight >= TYPE_TABS_MIN_HEIGHT,
    hasCategoryTiles: remainingHeight >= ONE_TILE_ROW_MIN_HEIGHT,
    categoryColumnCount: !hasTwoRows && width / fontScale >= FIVE_COLUMNS_MIN_WIDTH ? 5 : 4,
    categoryRowCount: hasTwoRows ? 2 : 1,
  };
}
