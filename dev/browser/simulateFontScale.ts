import { Dimensions } from 'react-native';

/**
 * A browser always reports a `fontScale` of 1; screenshots set another on the root element. Call
 * this before the app renders, so that the app's listeners receive the amended size.
 */
export function simulateFontScale(): void {
  Dimensions.addEventListener('change', ({ window: size }) => {
    size.fontScale = Number(document.documentElement.dataset.fontScale ?? 1);
  });
}
