import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { useAppTheme } from '../theme/appTheme';
import type { ColorName } from '../theme/palette';
import { FONT_FAMILIES, TEXT_VARIANTS, type FontWeight, type TextVariant } from '../theme/tokens';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  weight?: FontWeight;
  color?: ColorName;
}

export function isLargeVariant(variant: TextVariant): boolean {
  return TEXT_VARIANTS[variant].fontSize >= TEXT_VARIANTS.title.fontSize;
}

/** How far the system's text size setting can enlarge `variant`. */
export function getMaxFontScale(variant: TextVariant): number {
  return isLargeVariant(variant) ? 1.4 : 2;
}

export function Text({ variant = 'body', weight, color = 'text', style, ...props }: TextProps) {
  const { colors } = useAppTheme();
  const { weight: defaultWeight, ...metrics } = TEXT_VARIANTS[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      style={[
        metrics,
        { fontFamily: FONT_FAMILIES[weight ?? defaultWeight], color: colors[color] },
        style,
      ]}
      {...props}
    />
  );
}
