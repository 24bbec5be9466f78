import { useDates } from '../../../components/hooks/useDates';
import { IconTile } from '../../../components/Icon';
import { PagedListCard } from '../../../components/PagedListCard';
import { SectionLabel } from '../../../components/SectionLabel';
import { RECORD_COLORS } from '../../../domain/category';
import { useTranslate } from '../../../i18n/useTranslate';
import type { Report } from '../../../services/reportService';
import { BudgetProgressRow, LimitedCategoryRow } from '../../Budgets';

export function BudgetSection({
  report: { period, monthBudgets, categoryBudgets },
}: {
  report: Report;
}) {
  const t = useTranslate();
  const { formatMonth } = useDates();
  if (monthBudgets.length === 0) return null;
  return (
    <>
      <SectionLabel title={t('reports.sections.budgets')} />
      <PagedListCard
        items={[...monthBudgets, ...categoryBudgets]}
        renderItem={(progress) =>
          'month' in progress ? (
            <BudgetProgressRow
              key={progress.month}
              title={formatMonth(progress.month)}
              leading={<IconTile name="pie-chart-outline" color={RECORD_COLORS.violet} />}
              progress={progress}
            />
          ) : (
            <LimitedCategoryRow
              key={progress.categoryId}
              month={period.month}
              progress={progress}
            />
          )
        }
      />
    </>
  );
}
