import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';

import { CategoryBreakdown } from '../../components/charts/CategoryBreakdown';
import { PaymentMethodBars } from '../../components/charts/PaymentMethodBars';
import { ChipGroup } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { useDates } from '../../components/hooks/useDates';
import { useFocusedQueryOptions } from '../../components/hooks/useIsScreenFocused';
import { useSelectedMonth } from '../../components/hooks/useSelectedMonth';
import { IconIllustration } from '../../components/Illustration';
import { MonthStepper } from '../../components/PeriodStepper';
import { QueryContent } from '../../components/QueryContent';
import { getMonth, getMonthRange } from '../../domain/dates';
import { TRANSACTION_TYPES, type TransactionType } from '../../domain/transaction';
import { useTranslate } from '../../i18n/useTranslate';
import type { TypeAnalytics } from '../../services/analyticsService';
import { useGetAnalyticsQuery } from '../../store/analyticsApi';
import { useToday } from '../../store/hooks';
import { useAppTheme } from '../../theme/appTheme';
import { TrendCard } from './components/TrendCard';

function AnalyticsContent({
  type,
  analytics,
}: {
  type: TransactionType;
  analytics: TypeAnalytics;
}) {
  const t = useTranslate();
  const { colors } = useAppTheme();
  const navigation = useNavigation();
  const today = useToday();
  const { formatMonth } = useDates();
  const breakdownProps = { type, period: getMonthRange(analytics.month), breakdown: analytics };
  const hasTrend = analytics.trend.some(({ amount }) => amount > 0);
  // The form starts on today's date, and below the chart the button would lie under the FAB.
  const canAdd = getMonth(today) === analytics.month && !hasTrend;
  const addAction = {
    label: t(`analytics.${type}.add`),
    onPress: () => navigation.navigate('TransactionForm', { type }),
  };
  return (
    <>
      {hasTrend && <TrendCard type={type} analytics={analytics} />}
      {analytics.total > 0 ? (
        <>
          <CategoryBreakdown title={t(`analytics.${type}.categories`)} {...breakdownProps} />
          <PaymentMethodBars title={t(`analytics.${type}.paymentMethods`)} {...breakdownProps} />
        </>
      ) : (
        <EmptyState
          illustration={<IconIllustration icon="pie-chart-outline" color={colors.accent} />}
          title={t(`analytics.${type}.emptyTitle`, { month: formatMonth(analytics.month, 'name') })}
          message={t(`analytics.${type}.emptyMessage`)}
          action={canAdd ? addAction : undefined}
        />
      )}
    </>
  );
}

export function AnalyticsTab() {
  const t = useTranslate();
  const { tw } = useAppTheme();
  const [month, setMonth] = useSelectedMonth();
  const [type, setType] = useState<TransactionType>('expense');
  const query = useGetAnalyticsQuery({ month, today: useToday() }, useFocusedQueryOptions());
  return (
    <>
      <View style={tw`flex-row flex-wrap items-center gap-x-1 -my-1`}>
        <View style={tw`grow -ml-2`}>
          <MonthStepper month={month} onChange={setMonth} isCompact />
        </View>
        <ChipGroup
          choices={TRANSACTION_TYPES.map((value) => ({
            value,
            label: t(`analytics.${value}.tab`),
          }))}
          value={type}
          onChange={setType}
        />
      </View>
      <QueryContent query={query}>
        {(analytics) => <AnalyticsContent type={type} analytics={analytics[type]} />}
      </QueryContent>
    </>
  );
}
