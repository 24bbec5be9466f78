import { useWindowDimensions } from 'react-native';

import { useAppTheme } from '../../theme/appTheme';

/** In points at the default text size. */
const FOUR_COLUMNS_MIN_WIDTH = 350;

/** The width of a category tile in a sheet: a third of the row where a quarter would truncate names. */
export function useCategoryTileStyle() {
  const { tw } = useAppTheme();
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale >= FOUR_COLUMNS_MIN_WIDTH ? tw`w-1/4` : tw`w-1/3`;
}
