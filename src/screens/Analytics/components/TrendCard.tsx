import { View } from 'react-native';

import { Amount } from '../../../components/Amount';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { getChangeKey, getChangeTone } from '../../../components/charts/changeAppearance';
import { TrendChart } from '../../../components/charts/TrendChart';
import { useDates } from '../../../components/hooks/useDates';
import { Text } from '../../../components/Text';
import { addMonthsToMonth } from '../../../domain/dates';
import type { TransactionType } from '../../../domain/transaction';
import { useTranslate } from '../../../i18n/useTranslate';
import type { TypeAnalytics } from '../../../services/analyticsService';
import { useAppTheme } from '../../../theme/appTheme';

interface TrendCardProps {
  type: TransactionType;
  analytics: TypeAnalytics;
}

function ChangeBadge({ type, analytics: { changePercent, isRunning, month } }: TrendCardProps) {
  const t = useTranslate();
  const { tw } = useAppTheme();
  const { formatMonth } = useDates();
  if (changePercent === null) return null;
  const outcome = changePercent === 0 ? 'unchanged' : 'changed';
  return (
    <View style={tw`flex-row -mt-1`}>
      <Badge
        tone={getChangeTone(type, changePercent)}
        label={t(`analytics.${outcome}.${isRunning ? 'span' : 'month'}`, {
          change: t(getChangeKey(changePercent), { percent: Math.abs(changePercent) }),
          month: formatMonth(addMonthsToMonth(month, -1), 'name'),
        })}
      />
    </View>
  );
}

export function TrendCard({ type, analytics }: TrendCardProps) {
  const t = useTranslate();
  const { tw } = useAppTheme();
  const { formatMonth } = useDates();
  const { total, dailyAverage } = analytics;
  const isTotalToDate = analytics.isRunning && analytics.comparableTotal === total;
  return (
    <Card>
      <View style={tw`flex-row flex-wrap justify-between gap-x-3 gap-y-1`}>
        <View accessible>
          <Text variant="caption" color="textMuted">
            {t(`analytics.${type}.${isTotalToDate ? 'totalSoFar' : 'total'}`, {
              month: formatMonth(analytics.month, 'name'),
            })}
          </Text>
          <Amount amount={total} variant="heading" />
        </View>
        {dailyAverage !== null && (
          <View accessible testID="daily-average">
            <Text variant="caption" color="textMuted">
              {t('analytics.dailyAverage')}
            </Text>
            <Amount amount={dailyAverage} />
          </View>
        )}
      </View>
      <ChangeBadge type={type} analytics={analytics} />
      <TrendChart
        key={analytics.month}
        title={t(`analytics.${type}.trend`)}
        points={analytics.trend.map(({ month, amount }) => ({
          label: formatMonth(month, 'name'),
          axisLabel: formatMonth(month, 'short'),
          amount,
        }))}
      />
    </Card>
  );
}
