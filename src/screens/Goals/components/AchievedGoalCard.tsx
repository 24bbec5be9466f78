import { View } from 'react-native';

import { Amount } from '../../../components/Amount';
import { GradientCard } from '../../../components/GradientCard';
import { useDates } from '../../../components/hooks/useDates';
import { useMoney } from '../../../components/hooks/useMoney';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { toLocalDate, type Timestamp } from '../../../domain/dates';
import type { Goal } from '../../../domain/goal';
import { useTranslate } from '../../../i18n/useTranslate';
import { useAppTheme } from '../../../theme/appTheme';
import { Confetti } from './Confetti';

export function AchievedGoalCard({ goal, achievedAt }: { goal: Goal; achievedAt: Timestamp }) {
  const t = useTranslate();
  const { tw } = useAppTheme();
  const money = useMoney();
  const { formatShortDate } = useDates();
  return (
    <GradientCard color={goal.color} style={tw`items-center pt-3`}>
      <View style={tw`self-stretch h-38 items-center justify-center`}>
        <Confetti />
        <View style={tw`p-3 rounded-full bg-onGradient/15`}>
          <View style={tw`w-20 h-20 items-center justify-center rounded-full bg-onGradient`}>
            <Icon name="trophy" size={42} color="warningFill" />
          </View>
        </View>
      </View>
      <Text role="heading" variant="heading" color="onGradient">
        {t('goals.detail.achievedTitle')}
      </Text>
      <Text color="onGradientMuted" style={tw`mb-3 text-center`}>
        {t('goals.detail.achievedMessage', { name: goal.name })}
      </Text>
      <Amount amount={goal.saved} variant="display" color="onGradient" hasSmallFraction />
      <View style={tw`mt-2 px-3 py-1.5 rounded-button bg-scrim/25`}>
        <Text variant="caption" weight="medium" color="onGradient" style={tw`text-center`}>
          {t('goals.detail.targetReachedOn', {
            target: money.format(goal.target),
            date: formatShortDate(toLocalDate(new Date(achievedAt))),
          })}
        </Text>
      </View>
    </GradientCard>
  );
}
