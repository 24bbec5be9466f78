import { Text as NativeText, useWindowDimensions } from 'react-native';

import { joinMoneyParts } from '../domain/moneyFormatter';
import { useAppTheme } from '../theme/appTheme';
import { TEXT_VARIANTS } from '../theme/tokens';
import { useMoney } from './hooks/useMoney';
import { getMaxFontScale, isLargeVariant, Text, type TextProps } from './Text';

const AVERAGE_GLYPH_WIDTH_EM = 0.58;
const FRACTION_SIZE_RATIO = 0.72;

export interface AmountProps extends Omit<TextProps, 'children'> {
  /** Signed, in minor units. */
  amount: number;
  /** Shows a positive amount in green with `+`, as for income or a net gain. */
  isSigned?: boolean;
  /** Draws the decimals smaller and fainter, for a screen's main figure. */
  hasSmallFraction?: boolean;
  /** The share of the window width past which the text shrinks. */
  maxWidthRatio?: number;
}

/** One line that shrinks to fit and never truncates. Masked while amounts are hidden. */
export function Amount({
  amount,
  isSigned = false,
  hasSmallFraction = false,
  variant = 'body',
  maxWidthRatio = isLargeVariant(variant) ? 0.76 : 0.4,
  color = isSigned && amount > 0 ? 'success' : 'text',
  weight = isLargeVariant(variant) ? 'bold' : 'semibold',
  style,
  ...textProps
}: AmountProps) {
  const { tw } = useAppTheme();
  const { width, fontScale } = useWindowDimensions();
  const parts = useMoney().formatParts(amount, { hasPlusSign: isSigned });
  const text = joinMoneyParts(parts);
  const textScale = Math.min(fontScale, getMaxFontScale(variant));
  const fittingSize = (width * maxWidthRatio) / (text.length * AVERAGE_GLYPH_WIDTH_EM * textScale);
  const fontSize = Math.min(TEXT_VARIANTS[variant].fontSize, Math.floor(fittingSize));

  return (
    <Text
      {...{ variant, color, weight, ...textProps }}
      numberOfLines={1}
      adjustsFontSizeToFit
      style={[{ fontSize }, variant === 'body' && tw`tabular-nums`, style]}
    >
      {hasSmallFraction ? (
        <>
          {parts.sign + parts.prefix + parts.integer}
          <NativeText style={[tw`opacity-80`, { fontSize: fontSize * FRACTION_SIZE_RATIO }]}>
            {parts.fraction + parts.suffix}
          </NativeText>
        </>
      ) : (
        text
      )}
    </Text>
  );
}
