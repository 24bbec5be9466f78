import type { ReactNode } from 'react';
import { View } from 'react-native';

import { calculateNet, type Totals } from '../domain/transaction';
import { useTranslate } from '../i18n/useTranslate';
import { useAppTheme } from '../theme/appTheme';
import type { ColorName } from '../theme/palette';
import { Amount } from './Amount';
import { Card } from './Card';
import { Text } from './Text';

/** Lays out `Stat`s side by side, and wraps them when long values need the space. */
export function StatRow({ children }: { children: ReactNode }) {
  const { tw } = useAppTheme();
  return <View style={tw`flex-row flex-wrap gap-x-3 gap-y-2`}>{children}</View>;
}

interface StatProps {
  label: string;
  labelColor?: ColorName;
  /** Text, or an element such as `Amount`. */
  children: ReactNode;
}

export function Stat({ label, labelColor = 'textMuted', children }: StatProps) {
  const { tw } = useAppTheme();
  return (
    <View accessible style={tw`grow min-w-[26%] max-w-full`}>
      <Text variant="caption" color={labelColor}>
        {label}
      </Text>
      {typeof children === 'object' ? children : <Text weight="semibold">{children}</Text>}
    </View>
  );
}

export function TotalsCard({ totals }: { totals: Totals }) {
  const t = useTranslate();
  const { tw } = useAppTheme();
  return (
    <Card style={tw`py-3`}>
      <StatRow>
        <Stat label={t('common.income')}>
          <Amount amount={totals.income} isSigned />
        </Stat>
        <Stat label={t('common.expenses')}>
          <Amount amount={-totals.expense} />
        </Stat>
        <Stat label={t('common.net')}>
          <Amount amount={calculateNet(totals)} isSigned />
        </Stat>
      </StatRow>
    </Card>
  );
}
