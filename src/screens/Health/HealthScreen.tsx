import { Banner } from '../../components/Banner';
import { useFocusedQueryOptions } from '../../components/hooks/useIsScreenFocused';
import { useSelectedMonth } from '../../components/hooks/useSelectedMonth';
import { MonthStepper } from '../../components/PeriodStepper';
import { QueryContent } from '../../components/QueryContent';
import { ScrollScreen } from '../../components/Screen';
import { HEALTH_METRIC_NAMES } from '../../domain/health';
import { useTranslate } from '../../i18n/useTranslate';
import { useGetHealthReportQuery } from '../../store/healthApi';
import { useToday } from '../../store/hooks';
import { MetricTile } from './components/MetricTile';
import { NoIncomeCard, SummaryCard } from './components/SummaryCard';

export function HealthScreen() {
  const t = useTranslate();
  const today = useToday();
  const [month, setMonth] = useSelectedMonth();
  const query = useGetHealthReportQuery({ month, today }, useFocusedQueryOptions());
  return (
    <ScrollScreen
      title={t('navigation.Health')}
      toolbar={<MonthStepper month={month} onChange={setMonth} />}
    >
      <QueryContent query={query}>
        {(report) => (
          <>
            {report.totals.income > 0 ? (
              <SummaryCard report={report} />
            ) : (
              <NoIncomeCard month={report.month} />
            )}
            {HEALTH_METRIC_NAMES.map((name) => (
              <MetricTile key={name} name={name} report={report} />
            ))}
            <Banner tone="neutral" message={t('health.note')} />
          </>
        )}
      </QueryContent>
    </ScrollScreen>
  );
}
