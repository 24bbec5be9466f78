import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { useAppTheme } from '../theme/appTheme';
import type { ColorName } from '../theme/palette';
import { FONT_FAMILIES, TEXT_VARIANTS, type FontWeight, type TextVariant } from '../theme/tokens';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  weight?: FontWeight;
  color?: ColorName;
}

const LARGE_FONT_SIZE = 20;

export function Text({ variant = 'body', weight, color = 'text', style, ...props }: TextProps) {
  const { colors } = useAppTheme();
  const { weight: defaultWeight, ...metrics } = TEXT_VARIANTS[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={metrics.fontSize >= LARGE_FONT_SIZE ? 1.4 : 2}
      style={[
        metrics,
        { fontFamily: FONT_FAMILIES[weight ?? defaultWeight], color: colors[color] },
        style,
      ]}
      {...props}
    />
  );
}
