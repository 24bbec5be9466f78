import { View } from 'react-native';

import { Amount } from '../../../components/Amount';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { Stat, StatRow } from '../../../components/Stat';
import { Text } from '../../../components/Text';
import type { BudgetProgress } from '../../../domain/budget';
import { calculateElapsedRatio, countRemainingDays } from '../../../domain/budgetPace';
import { countDaysInMonth, getMonth, type Month } from '../../../domain/dates';
import { divideRoundingHalfUp } from '../../../domain/money';
import { useTranslate } from '../../../i18n/useTranslate';
import { useToday } from '../../../store/hooks';
import { useAppTheme } from '../../../theme/appTheme';
import { BUDGET_TONES, BudgetBar } from './BudgetBar';

interface BudgetSummaryProps {
  month: Month;
  progress: BudgetProgress;
}

function DayStat({ month, progress }: BudgetSummaryProps) {
  const t = useTranslate();
  const today = useToday();
  if (month === getMonth(today)) {
    return <Stat label={t('budgets.summary.daysToGo')}>{countRemainingDays(today)}</Stat>;
  }
  const isPast = month < getMonth(today);
  const monthAmount = isPast ? progress.spent : progress.limit;
  return (
    <Stat label={t(isPast ? 'budgets.summary.spentPerDay' : 'budgets.summary.limitPerDay')}>
      <Amount amount={divideRoundingHalfUp(monthAmount, countDaysInMonth(month))} />
    </Stat>
  );
}

export function BudgetSummaryCard({ month, progress }: BudgetSummaryProps) {
  const t = useTranslate();
  const { tw } = useAppTheme();
  const today = useToday();
  const { status, percent } = progress;
  const isPast = month < getMonth(today);
  return (
    <Card>
      <View>
        <View style={tw`flex-row flex-wrap items-center justify-between gap-x-2`}>
          <Text variant="caption" color="textMuted">
            {t(isPast ? 'budgets.summary.leftAtMonthEnd' : 'budgets.summary.leftToSpend')}
          </Text>
          <Badge label={t(`budgets.status.${status}`)} tone={BUDGET_TONES[status]} />
        </View>
        <Amount
          amount={progress.remaining}
          variant="display"
          color={status === 'exceeded' ? 'danger' : 'text'}
        />
      </View>
      <BudgetBar
        progress={progress}
        markerRatio={month === getMonth(today) ? calculateElapsedRatio(month, today) : undefined}
        label={t('budgets.progressLabel', { percent })}
      />
      <StatRow>
        <Stat label={t('budgets.summary.spent', { percent })}>
          <Amount amount={progress.spent} />
        </Stat>
        <Stat label={t('budgets.summary.limit')}>
          <Amount amount={progress.limit} />
        </Stat>
        <DayStat month={month} progress={progress} />
      </StatRow>
    </Card>
  );
}
