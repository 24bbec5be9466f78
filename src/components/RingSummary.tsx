import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useTranslate } from '../i18n/useTranslate';
import { useAppTheme } from '../theme/appTheme';
import { Amount } from './Amount';
import { useIsAmountWide } from './hooks/useIsAmountWide';
import { Text } from './Text';

/** The window width taken by the gutters, the card's padding, the ring and the gap after it. */
const RESERVED_WIDTH = 190;

/** The content of a `ProgressRing` of the default size. */
export function RingPercent({ percent, caption }: { percent: number; caption: string }) {
  const t = useTranslate();
  return (
    <>
      <Text variant="title" maxFontSizeMultiplier={1.2}>
        {t('common.percent', { percent })}
      </Text>
      <Text variant="micro" color="textMuted" maxFontSizeMultiplier={1.2}>
        {caption}
      </Text>
    </>
  );
}

interface RingSummaryProps {
  /** A `ProgressRing` of the default size. */
  ring: ReactNode;
  label: string;
  amount: number;
  /** The target or principal that `caption` names. */
  totalAmount: number;
  caption: string;
  badge: ReactNode;
}

/** A progress ring beside its main amount, or above a wide one, for a card that spans the screen. */
export function RingSummary({
  ring,
  label,
  amount,
  totalAmount,
  caption,
  badge,
}: RingSummaryProps) {
  const { tw } = useAppTheme();
  const { width } = useWindowDimensions();
  const isStacked = useIsAmountWide(Math.max(amount, totalAmount));
  return (
    <View style={isStacked ? tw`items-center gap-3` : tw`flex-row items-center gap-5`}>
      {ring}
      <View accessible style={isStacked ? tw`items-center` : tw`flex-1 items-start`}>
        <Text variant="caption" color="textMuted">
          {label}
        </Text>
        <Amount
          amount={amount}
          variant="heading"
          maxWidthRatio={isStacked ? undefined : 1 - RESERVED_WIDTH / width}
        />
        <Text
          variant="caption"
          color="textMuted"
          style={tw.style('mb-1.5', isStacked && 'text-center')}
        >
          {caption}
        </Text>
        {badge}
      </View>
    </View>
  );
}
