import { View } from 'react-native';

import { GradientCard } from '../../../components/GradientCard';
import { clampRatio } from '../../../components/hooks/useAnimatedRatio';
import { useMoney } from '../../../components/hooks/useMoney';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import type { EmergencyFund, EmergencyFundProgress } from '../../../domain/emergencyFund';
import { useTranslate } from '../../../i18n/useTranslate';
import { useAppTheme } from '../../../theme/appTheme';
import { STATUS_APPEARANCE } from './statusAppearance';

interface CoverageCardProps {
  fund: EmergencyFund;
  progress: EmergencyFundProgress;
}

/** One segment for each month of the target, filled as far as the savings reach. */
function MonthSegments({ fund, progress }: CoverageCardProps) {
  const { tw } = useAppTheme();
  return (
    <View aria-hidden style={tw`flex-row gap-1 mt-3 mb-2.5`}>
      {Array.from({ length: fund.coverageMonths }, (_, index) => (
        <View key={index} style={tw`flex-1 h-3 rounded overflow-hidden bg-onGradient/20`}>
          <View
            style={[
              tw`h-3 bg-onGradient`,
              { width: `${clampRatio(progress.coveredMonths - index) * 100}%` },
            ]}
          />
        </View>
      ))}
    </View>
  );
}

export function CoverageCard({ fund, progress }: CoverageCardProps) {
  const t = useTranslate();
  const { tw } = useAppTheme();
  const money = useMoney();
  const { icon, color } = STATUS_APPEARANCE[progress.status];
  const months = String(progress.coveredMonths).replace('.', money.decimalSeparator);
  return (
    <GradientCard color={color}>
      <View style={tw`flex-row items-start gap-3`}>
        <View accessible style={tw`flex-1 gap-1`}>
          <Text weight="medium" color="onGradientMuted">
            {t('emergencyFund.coverage.title')}
          </Text>
          <Text variant="display" color="onGradient">
            {t('emergencyFund.coverage.months', { count: progress.coveredMonths, months })}
          </Text>
        </View>
        <Icon name={icon} size={40} color="onGradient" />
      </View>
      <MonthSegments fund={fund} progress={progress} />
      <Text variant="caption" color="onGradientMuted">
        {t('emergencyFund.coverage.plan', {
          count: fund.coverageMonths,
          amount: money.format(fund.essentialMonthly),
        })}
      </Text>
    </GradientCard>
  );
}
