import { useNavigation } from '@react-navigation/native';

import { Amount } from '../../../components/Amount';
import { useLedger } from '../../../components/hooks/useLedger';
import { ListRow, type ListRowProps } from '../../../components/ListRow';
import { PagedListCard } from '../../../components/PagedListCard';
import { CategoryTile } from '../../../components/records/CategoryTile';
import { SectionLabel } from '../../../components/SectionLabel';
import type { CategoryProgress } from '../../../domain/budget';
import { getMonthRange, type Month } from '../../../domain/dates';
import type { GroupTotal } from '../../../domain/transaction';
import { useTranslate } from '../../../i18n/useTranslate';
import { BudgetProgressRow } from './BudgetProgressRow';

const UNLIMITED_PAGE_SIZE = 8;

/** The props of a row that opens the category's expenses in `month`. */
function useCategoryRowProps(month: Month, categoryId: string): ListRowProps {
  const navigation = useNavigation();
  const category = useLedger().getCategory(categoryId);
  const filter = { categoryIds: [categoryId], ...getMonthRange(month) };
  return {
    title: category.name,
    leading: <CategoryTile category={category} />,
    onPress: () => navigation.navigate('TransactionSearch', { filter }),
  };
}

export function LimitedCategoryRow({
  month,
  progress,
}: {
  month: Month;
  progress: CategoryProgress;
}) {
  return (
    <BudgetProgressRow {...useCategoryRowProps(month, progress.categoryId)} progress={progress} />
  );
}

function UnlimitedCategoryRow({ month, total }: { month: Month; total: GroupTotal }) {
  const rowProps = useCategoryRowProps(month, total.id);
  return <ListRow {...rowProps} trailing={<Amount amount={total.amount} />} hasChevron />;
}

export function LimitedCategorySection(props: { month: Month; categories: CategoryProgress[] }) {
  const t = useTranslate();
  if (props.categories.length === 0) return null;
  return (
    <>
      <SectionLabel title={t('budgets.categories.title')} />
      <PagedListCard
        items={props.categories}
        renderItem={(progress) => (
          <LimitedCategoryRow key={progress.categoryId} month={props.month} progress={progress} />
        )}
      />
    </>
  );
}

export function UnlimitedCategorySection({
  month,
  totals,
}: {
  month: Month;
  totals: GroupTotal[];
}) {
  const t = useTranslate();
  const navigation = useNavigation();
  if (totals.length === 0) return null;
  return (
    <>
      <SectionLabel
        title={t('budgets.categories.unlimitedTitle')}
        action={{
          label: t('budgets.categories.setLimits'),
          onPress: () => navigation.navigate('BudgetForm', { month }),
        }}
      />
      <PagedListCard
        items={totals}
        pageSize={UNLIMITED_PAGE_SIZE}
        renderItem={(total) => <UnlimitedCategoryRow key={total.id} month={month} total={total} />}
      />
    </>
  );
}
