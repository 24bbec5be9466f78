import { View } from 'react-native';

import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { TrendChart } from '../../../components/charts/TrendChart';
import { useDates } from '../../../components/hooks/useDates';
import { useMoney } from '../../../components/hooks/useMoney';
import { SectionLabel } from '../../../components/SectionLabel';
import { Text } from '../../../components/Text';
import type { PacePoint } from '../../../domain/budgetPace';
import { getMonth, getMonthRange, type Month } from '../../../domain/dates';
import { countElapsedDays } from '../../../domain/periods';
import { calculateProgressPercent } from '../../../domain/progress';
import { useTranslate } from '../../../i18n/useTranslate';
import { useToday } from '../../../store/hooks';
import { useAppTheme } from '../../../theme/appTheme';

const AXIS_LABEL_DAYS = [1, 8, 15, 22];

function PaceBadge({ point }: { point: PacePoint }) {
  const t = useTranslate();
  const difference = point.spent - point.planned;
  const amount = useMoney().format(Math.abs(difference));
  if (difference === 0) return <Badge tone="success" label={t('budgets.pace.onPlan')} />;
  return difference > 0 ? (
    <Badge tone="warning" icon="arrow-up" label={t('budgets.pace.abovePlan', { amount })} />
  ) : (
    <Badge tone="success" icon="arrow-down" label={t('budgets.pace.belowPlan', { amount })} />
  );
}

function PaceLegend() {
  const t = useTranslate();
  const { tw } = useAppTheme();
  return (
    <View aria-hidden style={tw`flex-row items-center gap-1.5`}>
      <View style={tw`w-3.5 h-0.75 rounded-full bg-accent`} />
      <Text variant="micro" color="textMuted" style={tw`mr-1.5`}>
        {t('budgets.pace.spent')}
      </Text>
      <View style={tw`flex-row gap-0.75`}>
        <View style={tw`w-1.5 h-0.5 bg-textMuted`} />
        <View style={tw`w-1.5 h-0.5 bg-textMuted`} />
      </View>
      <Text variant="micro" color="textMuted">
        {t('budgets.pace.plan')}
      </Text>
    </View>
  );
}

/** Cumulative spending up to today against even spending. A future month has no pace yet. */
export function PaceSection({ month, points }: { month: Month; points: PacePoint[] }) {
  const t = useTranslate();
  const { tw } = useAppTheme();
  const { formatDate } = useDates();
  const today = useToday();
  const elapsedDayCount = countElapsedDays(getMonthRange(month), today);
  const latestPoint = points[elapsedDayCount - 1];
  if (latestPoint === undefined) return null;

  const axisLabelDays = [...AXIS_LABEL_DAYS, points.length];
  const chartPoints = points.map(({ date, spent, planned }, index) => ({
    label: formatDate(date, 'short'),
    axisLabel: axisLabelDays.includes(index + 1) ? String(index + 1) : undefined,
    amount: date <= today ? spent : null,
    referenceAmount: planned,
  }));

  return (
    <>
      <SectionLabel title={t('budgets.pace.title')} />
      <Card>
        <View style={tw`flex-row flex-wrap items-center justify-between gap-2`}>
          <PaceBadge point={latestPoint} />
          <PaceLegend />
        </View>
        <TrendChart title={t('budgets.pace.title')} points={chartPoints} height={180} />
        {month === getMonth(today) && (
          <Text variant="caption" color="textMuted">
            {t('budgets.pace.elapsed', {
              percent: calculateProgressPercent(elapsedDayCount, points.length),
            })}
          </Text>
        )}
      </Card>
    </>
  );
}
