import { Amount } from '../../../components/Amount';
import { ListCard } from '../../../components/Card';
import { ChangeText } from '../../../components/charts/ChangeText';
import { useDates } from '../../../components/hooks/useDates';
import { useMoney } from '../../../components/hooks/useMoney';
import { IconTile } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { SectionLabel } from '../../../components/SectionLabel';
import { RECORD_COLORS } from '../../../domain/category';
import { useTranslate } from '../../../i18n/useTranslate';
import { getComparisonTitle } from '../../../services/reportExport/reportTables';
import { listComparisonRows, type Report } from '../../../services/reportService';

const FIGURE_TILES = {
  income: { name: 'arrow-down-outline', color: RECORD_COLORS.emerald },
  expense: { name: 'arrow-up-outline', color: RECORD_COLORS.blue },
  savings: { name: 'leaf-outline', color: RECORD_COLORS.violet },
} as const;

export function ComparisonSection({ report }: { report: Report }) {
  const t = useTranslate();
  const money = useMoney();
  const dates = useDates();
  const rows = listComparisonRows(report);
  if (rows.every(({ previous }) => previous === 0)) return null;
  return (
    <>
      <SectionLabel title={getComparisonTitle(report, dates)} />
      <ListCard>
        {rows.map(({ figure, current, previous, changePercent }) => (
          <ListRow
            key={figure}
            title={t(`reports.figures.${figure}`)}
            subtitle={t('reports.previousAmount', { amount: money.format(previous) })}
            isSubtitleMultiline
            leading={<IconTile {...FIGURE_TILES[figure]} />}
            trailing={
              <>
                <Amount amount={current} />
                <ChangeText
                  type={figure === 'expense' ? 'expense' : 'income'}
                  changePercent={changePercent}
                />
              </>
            }
          />
        ))}
      </ListCard>
    </>
  );
}
