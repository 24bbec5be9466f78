import { useState } from 'react';

import { useFocusedQueryOptions } from '../../components/hooks/useIsScreenFocused';
import { useSelectedMonth } from '../../components/hooks/useSelectedMonth';
import { MonthStepper, YearStepper } from '../../components/PeriodStepper';
import { QueryContent } from '../../components/QueryContent';
import { ScrollScreen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { getPeriodYear, isSamePeriod, type ReportPeriod } from '../../domain/reportPeriod';
import { useTranslate } from '../../i18n/useTranslate';
import { useToday } from '../../store/hooks';
import { useGetReportQuery } from '../../store/reportApi';
import { ExportButtons } from './components/ExportButtons';
import { ReportContent } from './components/ReportContent';

const UNITS = ['month', 'year'] as const;

export function ReportsScreen() {
  const t = useTranslate();
  const [unit, setUnit] = useState<ReportPeriod['unit']>('month');
  const [month, setMonth] = useSelectedMonth();
  const period = { unit, month };
  const query = useGetReportQuery({ period, today: useToday() }, useFocusedQueryOptions());
  // While another period loads, `query.data` still holds the previous one.
  const data = query.data && isSamePeriod(query.data.period, period) ? query.data : undefined;
  return (
    <ScrollScreen
      title={t('navigation.Reports')}
      scrollKey={unit}
      toolbar={
        <SegmentedControl
          choices={UNITS.map((value) => ({ value, label: t(`reports.units.${value}`) }))}
          value={unit}
          onChange={setUnit}
        />
      }
      footer={!query.isError && <ExportButtons report={data} />}
    >
      {unit === 'month' ? (
        <MonthStepper month={month} onChange={setMonth} />
      ) : (
        <YearStepper
          year={getPeriodYear(period)}
          onChange={(year) => setMonth(`${year}${month.slice(4)}`)}
        />
      )}
      <QueryContent query={{ ...query, data }}>
        {(report) => <ReportContent report={report} />}
      </QueryContent>
    </ScrollScreen>
  );
}
