import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { Amount } from '../../../components/Amount';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { GradientCard } from '../../../components/GradientCard';
import { useDates } from '../../../components/hooks/useDates';
import { Icon } from '../../../components/Icon';
import { IconIllustration } from '../../../components/Illustration';
import { Stat, StatRow } from '../../../components/Stat';
import { Text } from '../../../components/Text';
import { getMonth, getMonthRange, type Month } from '../../../domain/dates';
import { HEALTH_METRIC_NAMES, type HealthMetrics } from '../../../domain/health';
import { calculateNet } from '../../../domain/transaction';
import { useTranslate } from '../../../i18n/useTranslate';
import type { HealthReport } from '../../../services/healthService';
import { useToday } from '../../../store/hooks';
import { useAppTheme } from '../../../theme/appTheme';
import { METRIC_APPEARANCES, RATING_APPEARANCES } from '../appearance';

/** Repeats the verdicts of the tiles below, so screen readers skip it. */
function RatingStrip({ metrics }: { metrics: HealthMetrics }) {
  const { tw } = useAppTheme();
  return (
    <View aria-hidden style={tw`flex-row gap-2`}>
      {HEALTH_METRIC_NAMES.map((name) => {
        const metric = metrics[name];
        const appearance = metric && RATING_APPEARANCES[metric.rating];
        return (
          <View
            key={name}
            style={tw.style(
              'flex-1 h-11 items-center justify-center rounded-tile bg-onGradient/12',
              !appearance && 'opacity-40',
            )}
          >
            <Icon name={METRIC_APPEARANCES[name].icon} color="onGradient" />
            {appearance && (
              <View style={tw`absolute -top-1 -right-1 rounded-full bg-onFill`}>
                <Icon name={appearance.icon} size={16} color={appearance.fillColor} />
              </View>
            )}
          </View>
        );
      })}
    </View>
  );
}

export function SummaryCard({ report }: { report: HealthReport }) {
  const t = useTranslate();
  const { tw } = useAppTheme();
  const month = useDates().formatMonth(report.month, 'name');
  const { totals } = report;
  const measuredMetrics = Object.values(report.metrics).filter((metric) => metric !== null);
  const goodCount = measuredMetrics.filter((metric) => metric.rating === 'good').length;
  return (
    <GradientCard style={tw`gap-4`}>
      <View accessible style={tw`gap-0.5`}>
        <Text weight="medium" color="onGradientMuted">
          {t(`health.summary.${report.spending.isRunning ? 'titleSoFar' : 'title'}`, { month })}
        </Text>
        <Text variant="heading" color="onGradient">
          {t('health.summary.goodCount', { count: goodCount, total: measuredMetrics.length })}
        </Text>
      </View>
      <RatingStrip metrics={report.metrics} />
      <StatRow>
        <Stat label={t('common.income')} labelColor="onGradientMuted">
          <Amount amount={totals.income} color="onGradient" />
        </Stat>
        <Stat label={t('common.expenses')} labelColor="onGradientMuted">
          <Amount amount={totals.expense} color="onGradient" />
        </Stat>
        <Stat label={t('common.net')} labelColor="onGradientMuted">
          <Amount amount={calculateNet(totals)} color="onGradient" />
        </Stat>
      </StatRow>
    </GradientCard>
  );
}

export function NoIncomeCard({ month }: { month: Month }) {
  const t = useTranslate();
  const { tw, colors } = useAppTheme();
  const navigation = useNavigation();
  const today = useToday();
  const { formatMonth } = useDates();
  const date = month === getMonth(today) ? today : getMonthRange(month).startDate;
  const addIncomeAction = {
    label: t('health.summary.addIncome'),
    onPress: () => navigation.navigate('TransactionForm', { type: 'income', date }),
  };
  return (
    <Card style={tw`p-0`}>
      <EmptyState
        illustration={<IconIllustration icon="pulse-outline" color={colors.accent} />}
        title={t('health.summary.noIncomeTitle', { month: formatMonth(month, 'name') })}
        message={t('health.summary.noIncomeMessage')}
        action={date <= today ? addIncomeAction : undefined}
      />
    </Card>
  );
}
