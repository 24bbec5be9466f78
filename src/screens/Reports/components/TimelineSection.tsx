import { View } from 'react-native';

import { Amount } from '../../../components/Amount';
import { Card } from '../../../components/Card';
import { ColumnChart } from '../../../components/charts/ColumnChart';
import { useDates } from '../../../components/hooks/useDates';
import { SectionLabel } from '../../../components/SectionLabel';
import { Text } from '../../../components/Text';
import { getDayOfMonth } from '../../../domain/dates';
import { useTranslate } from '../../../i18n/useTranslate';
import type { Report } from '../../../services/reportService';
import { useAppTheme } from '../../../theme/appTheme';

export function DailySpendingSection({ report: { timeline, expense } }: { report: Report }) {
  const t = useTranslate();
  const { tw, colors } = useAppTheme();
  const { formatDate } = useDates();
  const title = t('reports.sections.dailySpending');
  if (expense.total === 0) return null;
  return (
    <>
      <SectionLabel title={title} />
      <Card>
        <ColumnChart
          title={title}
          seriesColors={[colors.infoFill]}
          groups={timeline.map((point, index) => ({
            label: formatDate(point.key, 'weekday'),
            axisLabel: index % 7 === 0 ? String(getDayOfMonth(point.key)) : undefined,
            amounts: [point.expense],
          }))}
        />
        {expense.dailyAverage !== null && (
          <View accessible style={tw`flex-row flex-wrap items-center justify-between gap-x-3`}>
            <Text variant="caption" color="textMuted">
              {t('analytics.dailyAverage')}
            </Text>
            <Amount amount={expense.dailyAverage} />
          </View>
        )}
      </Card>
    </>
  );
}

export function MonthlyTotalsSection({ report: { timeline } }: { report: Report }) {
  const t = useTranslate();
  const { tw, colors } = useAppTheme();
  const { formatMonth } = useDates();
  const title = t('reports.sections.incomeAndExpenses');
  const series = [
    { label: t('reports.figures.income'), color: colors.successFill },
    { label: t('reports.figures.expense'), color: colors.infoFill },
  ];
  return (
    <>
      <SectionLabel title={title} />
      <Card>
        <ColumnChart
          title={title}
          seriesColors={series.map(({ color }) => color)}
          groups={timeline.map(({ key, income, expense }) => ({
            label: formatMonth(key, 'short'),
            axisLabel: formatMonth(key, 'short').slice(0, 1),
            amounts: [income, expense],
          }))}
        />
        <View aria-hidden style={tw`flex-row justify-center gap-4`}>
          {series.map(({ label, color }) => (
            <View key={label} style={tw`flex-row items-center gap-1.5`}>
              <View style={[tw`w-2 h-2 rounded-full`, { backgroundColor: color }]} />
              <Text variant="caption" color="textMuted">
                {label}
              </Text>
            </View>
          ))}
        </View>
      </Card>
    </>
  );
}
