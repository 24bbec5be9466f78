import ioniconsFont from '@react-native-vector-icons/ionicons/fonts/Ionicons.ttf';

import interBold from '../../assets/fonts/Inter-Bold.ttf';
import interMedium from '../../assets/fonts/Inter-Medium.ttf';
import interRegular from '../../assets/fonts/Inter-Regular.ttf';
import interSemiBold from '../../assets/fonts/Inter-SemiBold.ttf';
import { FONT_FAMILIES } from './tokens';

export const FONT_ASSETS = {
  [FONT_FAMILIES.regular]: interRegular,
  [FONT_FAMILIES.medium]: interMedium,
  [FONT_FAMILIES.semibold]: interSemiBold,
  [FONT_FAMILIES.bold]: interBold,
  Ionicons: ioniconsFont,
};
