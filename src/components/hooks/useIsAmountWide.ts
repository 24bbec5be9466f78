import { useWindowDimensions } from 'react-native';

import { useMoney } from './useMoney';

/** The average width of a character of an amount in the body variant, in points. */
const CHARACTER_WIDTH = 8.7;
const MAX_WIDTH_RATIO = 0.36;

/** True when `amount` is too wide to share a line, given the window width and the text size. */
export function useIsAmountWide(amount: number): boolean {
  const { width, fontScale } = useWindowDimensions();
  const textWidth = useMoney().format(amount).length * CHARACTER_WIDTH * fontScale;
  return textWidth > width * MAX_WIDTH_RATIO;
}
