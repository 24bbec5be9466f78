import { View } from 'react-native';

import { Amount } from '../../../components/Amount';
import { GradientCard } from '../../../components/GradientCard';
import { Stat, StatRow } from '../../../components/Stat';
import { Text } from '../../../components/Text';
import { calculateSubscriptionCost, type Subscription } from '../../../domain/subscription';
import { useTranslate } from '../../../i18n/useTranslate';
import { useAppTheme } from '../../../theme/appTheme';

export function CostSummaryCard({ subscriptions }: { subscriptions: Subscription[] }) {
  const t = useTranslate();
  const { tw } = useAppTheme();
  const cost = calculateSubscriptionCost(subscriptions);
  return (
    <GradientCard style={tw`gap-3`}>
      <View accessible>
        <Text weight="medium" color="onGradientMuted">
          {t('subscriptions.monthlyCost')}
        </Text>
        <Amount amount={cost.monthly} variant="display" color="onGradient" hasSmallFraction />
      </View>
      <View style={tw`h-px bg-onGradient/15`} />
      <StatRow>
        <Stat label={t('subscriptions.yearlyCost')} labelColor="onGradientMuted">
          <Amount amount={cost.yearly} color="onGradient" />
        </Stat>
        <Stat label={t('subscriptions.activeCount')} labelColor="onGradientMuted">
          <Text weight="semibold" color="onGradient">
            {subscriptions.filter(({ isActive }) => isActive).length}
          </Text>
        </Stat>
      </StatRow>
    </GradientCard>
  );
}
