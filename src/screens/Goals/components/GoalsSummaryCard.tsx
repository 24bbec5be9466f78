import { View } from 'react-native';

import { Amount } from '../../../components/Amount';
import { GradientCard } from '../../../components/GradientCard';
import { useMoney } from '../../../components/hooks/useMoney';
import { ProgressBar } from '../../../components/ProgressBar';
import { Text } from '../../../components/Text';
import { calculateCombinedProgress, type Goal } from '../../../domain/goal';
import { sumAmounts } from '../../../domain/money';
import { useTranslate } from '../../../i18n/useTranslate';
import { useAppTheme } from '../../../theme/appTheme';
import { applyAlpha } from '../../../theme/color';

export function GoalsSummaryCard({ goals }: { goals: Goal[] }) {
  const t = useTranslate();
  const { tw, colors } = useAppTheme();
  const money = useMoney();
  const { saved, target, percent } = calculateCombinedProgress(goals);
  const achievedCount = goals.filter(({ achievedAt }) => achievedAt !== null).length;
  return (
    <GradientCard style={tw`gap-3`}>
      <View accessible style={tw`gap-1`}>
        <Text weight="medium" color="onGradientMuted">
          {t('goals.summary.title')}
        </Text>
        <Amount
          amount={sumAmounts(goals, (goal) => goal.saved)}
          variant="display"
          color="onGradient"
          hasSmallFraction
        />
      </View>
      <ProgressBar
        ratio={saved / target}
        color={colors.onGradient}
        trackColor={applyAlpha(colors.onGradient, 0.2)}
      />
      <View style={tw`flex-row flex-wrap justify-between gap-x-3`}>
        <Text variant="caption" color="onGradientMuted">
          {t('goals.summary.progress', { percent, target: money.format(target) })}
        </Text>
        <Text variant="caption" color="onGradientMuted">
          {t('goals.summary.achievedCount', { achievedCount, goalCount: goals.length })}
        </Text>
      </View>
    </GradientCard>
  );
}
