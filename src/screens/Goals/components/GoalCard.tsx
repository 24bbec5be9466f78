import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { useDates } from '../../../components/hooks/useDates';
import { useMoney } from '../../../components/hooks/useMoney';
import { ContributionSheet } from '../../../components/savings/ContributionSheet';
import { Text } from '../../../components/Text';
import { isGoalOverdue, type Goal } from '../../../domain/goal';
import { useTranslate } from '../../../i18n/useTranslate';
import { useToday } from '../../../store/hooks';
import { useAppTheme } from '../../../theme/appTheme';
import { useGoalAccount } from '../hooks/useGoalAccount';
import { GoalRow } from './GoalRow';

/** An open goal, with what it needs next and a shortcut to contribute. */
export function GoalCard({ goal }: { goal: Goal }) {
  const t = useTranslate();
  const { tw } = useAppTheme();
  const money = useMoney();
  const { formatShortDate } = useDates();
  const isOverdue = isGoalOverdue(goal, useToday());
  const account = useGoalAccount(goal);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { monthlyAmount, progress } = account;
  const date = goal.deadline && formatShortDate(goal.deadline);
  return (
    <Card style={tw`px-0 pt-1 pb-3 gap-0`}>
      <GoalRow goal={goal} />
      <View style={tw`flex-row items-center gap-3 px-4`}>
        <View accessible style={tw`flex-1`}>
          <Text variant="caption" weight="semibold">
            {monthlyAmount === null
              ? t('goals.remaining', { amount: money.format(progress.remaining) })
              : t('goals.monthlyNeeded', { amount: money.format(monthlyAmount) })}
          </Text>
          <Text variant="caption" color={isOverdue ? 'danger' : 'textMuted'}>
            {date === null
              ? t('goals.form.noDeadline')
              : t(isOverdue ? 'goals.deadlinePassed' : 'goals.deadlineAhead', { date })}
          </Text>
        </View>
        <Button
          variant="secondary"
          isCompact
          icon="add"
          label={t('goals.addMoney')}
          accessibilityLabel={t('savings.add.title', { name: goal.name })}
          onPress={() => setIsSheetVisible(true)}
        />
      </View>
      <ContributionSheet
        account={account}
        direction="add"
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </Card>
  );
}
