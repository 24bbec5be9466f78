import { View } from 'react-native';

import { Amount } from '../../../components/Amount';
import { useMoney } from '../../../components/hooks/useMoney';
import { Icon } from '../../../components/Icon';
import { Stat, StatRow } from '../../../components/Stat';
import { Text } from '../../../components/Text';
import { calculateNetWorth } from '../../../domain/netWorth';
import { useTranslate } from '../../../i18n/useTranslate';
import type { NetWorthSummary } from '../../../services/netWorthService';
import { useAppTheme } from '../../../theme/appTheme';

function MonthChange({ amount }: { amount: number }) {
  const t = useTranslate();
  const { tw } = useAppTheme();
  const amountText = useMoney().format(amount, { hasPlusSign: true });
  return (
    <View style={tw`flex-row items-center gap-1.5`}>
      {amount !== 0 && (
        <Icon name={amount > 0 ? 'trending-up' : 'trending-down'} size={16} color="onGradient" />
      )}
      <Text variant="caption" weight="medium" color="onGradient" style={tw`shrink`}>
        {amount === 0 ? t('netWorth.noChange') : t('netWorth.change', { amount: amountText })}
      </Text>
    </View>
  );
}

/** The content of a gradient card: the total, its change, and both sides. */
export function NetWorthFigures({ summary }: { summary: NetWorthSummary }) {
  const t = useTranslate();
  const { tw } = useAppTheme();
  const { totals, changeAmount } = summary;
  return (
    <>
      <View accessible testID="net-worth-total">
        <Text weight="medium" color="onGradientMuted">
          {t('netWorth.title')}
        </Text>
        <Amount
          amount={calculateNetWorth(totals)}
          variant="display"
          color="onGradient"
          hasSmallFraction
        />
        {changeAmount !== null && <MonthChange amount={changeAmount} />}
      </View>
      <View style={tw`pt-2.5 border-t border-onGradient/15`}>
        <StatRow>
          <Stat label={t('netWorth.asset.plural')} labelColor="onGradientMuted">
            <Amount amount={totals.assetAmount} color="onGradient" />
          </Stat>
          <Stat label={t('netWorth.liability.plural')} labelColor="onGradientMuted">
            <Amount amount={totals.liabilityAmount} color="onGradient" />
          </Stat>
        </StatRow>
      </View>
    </>
  );
}
