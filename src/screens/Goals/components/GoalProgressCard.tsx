import { View } from 'react-native';

import { Amount } from '../../../components/Amount';
import { Card, Divider } from '../../../components/Card';
import { useDates } from '../../../components/hooks/useDates';
import { useMoney } from '../../../components/hooks/useMoney';
import { IconTile, type IconName } from '../../../components/Icon';
import { ProgressRing } from '../../../components/ProgressRing';
import type { SavingsAccount } from '../../../components/savings/savingsAccount';
import { Stat, StatRow } from '../../../components/Stat';
import { Text } from '../../../components/Text';
import type { Goal } from '../../../domain/goal';
import { useTranslate } from '../../../i18n/useTranslate';
import { useAppTheme } from '../../../theme/appTheme';

export function GoalProgressCard({ goal, account }: { goal: Goal; account: SavingsAccount }) {
  const t = useTranslate();
  const { tw } = useAppTheme();
  const money = useMoney();
  const { formatShortDate } = useDates();
  const { saved, target, remaining, percent } = account.progress;
  return (
    <Card>
      <View style={tw`items-center pt-2`}>
        <ProgressRing
          size={148}
          ratio={saved / target}
          color={goal.color}
          label={t('savings.progressLabel', { percent })}
        >
          <IconTile name={goal.icon as IconName} color={goal.color} />
          <Text variant="heading" maxFontSizeMultiplier={1.2} style={tw`mt-0.5`}>
            {t('common.percent', { percent })}
          </Text>
        </ProgressRing>
        <Amount amount={saved} variant="display" hasSmallFraction style={tw`mt-3`} />
        <Text color="textMuted" style={tw`text-center`}>
          {t('goals.detail.ofTarget', { target: money.format(target) })}
        </Text>
      </View>
      <Divider />
      <StatRow>
        <Stat label={t('savings.stillToSave')}>
          <Amount amount={remaining} />
        </Stat>
        {account.monthlyAmount !== null && (
          <Stat label={t('goals.detail.neededMonthly')}>
            <Amount amount={account.monthlyAmount} />
          </Stat>
        )}
        <Stat label={t('goals.detail.deadline')}>
          {goal.deadline === null ? t('goals.detail.noDeadline') : formatShortDate(goal.deadline)}
        </Stat>
      </StatRow>
    </Card>
  );
}
