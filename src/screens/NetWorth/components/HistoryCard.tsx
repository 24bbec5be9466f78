import { useState } from 'react';

import { Card } from '../../../components/Card';
import { listMonthPoints } from '../../../components/charts/monthPoints';
import { TrendChart } from '../../../components/charts/TrendChart';
import { useDates } from '../../../components/hooks/useDates';
import { SectionLabel } from '../../../components/SectionLabel';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Text } from '../../../components/Text';
import { getMonth } from '../../../domain/dates';
import { calculateNetWorth, type NetWorthSnapshot } from '../../../domain/netWorth';
import { useTranslate } from '../../../i18n/useTranslate';
import { useToday } from '../../../store/hooks';
import { useAppTheme } from '../../../theme/appTheme';
import { NET_WORTH_COLOR } from '../appearance';

const RANGE_MONTH_COUNTS = { halfYear: 6, year: 12, all: Infinity };

type HistoryRange = keyof typeof RANGE_MONTH_COUNTS;

const HISTORY_RANGES = Object.keys(RANGE_MONTH_COUNTS) as HistoryRange[];

export function HistoryCard({ history }: { history: NetWorthSnapshot[] }) {
  const t = useTranslate();
  const { tw } = useAppTheme();
  const { formatMonth } = useDates();
  const currentMonth = getMonth(useToday());
  const [range, setRange] = useState<HistoryRange>('year');
  const amounts = history.slice(-RANGE_MONTH_COUNTS[range]).map(calculateNetWorth);
  const isFirstMonth = history.length === 1;
  return (
    <>
      <SectionLabel title={t('netWorth.history.title')} />
      <Card>
        <TrendChart
          isZoomed
          title={t('netWorth.history.title')}
          points={listMonthPoints(amounts, currentMonth, formatMonth)}
          color={NET_WORTH_COLOR}
          height={isFirstMonth ? 100 : 170}
        />
        {isFirstMonth && (
          <Text variant="caption" color="textMuted" style={tw`text-center`}>
            {t('netWorth.history.firstMonthHint')}
          </Text>
        )}
        {history.length > RANGE_MONTH_COUNTS.halfYear && (
          <SegmentedControl
            choices={HISTORY_RANGES.map((value) => ({
              value,
              label: t(`netWorth.history.${value}`),
            }))}
            value={range}
            onChange={setRange}
          />
        )}
      </Card>
    </>
  );
}
