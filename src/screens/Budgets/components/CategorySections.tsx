import { useNavigation } from '@react-navigation/native';

import { Amount } from '../../../components/Amount';
import { useLedger } from '../../../components/hooks/useLedger';
import { useMoney } from '../../../components/hooks/useMoney';
import { ListRow, type ListRowProps } from '../../../components/ListRow';
import { PagedListCard } from '../../../components/PagedListCard';
import { CategoryTile } from '../../../components/records/CategoryTile';
import { SectionLabel } from '../../../components/SectionLabel';
import { Text } from '../../../components/Text';
import type { CategoryProgress } from '../../../domain/budget';
import { getMonthRange, type Month } from '../../../domain/dates';
import type { GroupTotal } from '../../../domain/transaction';
import { useTranslate } from '../../../i18n/useTranslate';
import { BUDGET_TONES, BudgetBar } from './BudgetBar';

const UNLIMITED_PAGE_SIZE = 8;

interface CategoryRowProps extends Partial<ListRowProps> {
  month: Month;
  categoryId: string;
}

/** Opens the category's expenses in `month`. */
function CategoryRow({ month, categoryId, ...rowProps }: CategoryRowProps) {
  const navigation = useNavigation();
  const category = useLedger().getCategory(categoryId);
  const filter = { categoryIds: [categoryId], ...getMonthRange(month) };
  return (
    <ListRow
      title={category.name}
      leading={<CategoryTile category={category} />}
      onPress={() => navigation.navigate('TransactionSearch', { filter })}
      {...rowProps}
    />
  );
}

function LimitedCategoryRow({ month, progress }: { month: Month; progress: CategoryProgress }) {
  const t = useTranslate();
  const money = useMoney();
  const { categoryId, status, percent, remaining } = progress;
  const { name } = useLedger().getCategory(categoryId);
  const amountTexts = { spent: money.format(progress.spent), limit: money.format(progress.limit) };
  return (
    <CategoryRow
      month={month}
      categoryId={categoryId}
      aria-label={t('budgets.categories.rowLabel', {
        ...amountTexts,
        name,
        remaining: money.format(remaining),
        status: t(`budgets.status.${status}`),
      })}
      subtitle={t('budgets.categories.spentOfLimit', amountTexts)}
      isSubtitleMultiline
      trailing={
        <>
          <Amount amount={remaining} color={BUDGET_TONES[status]} maxWidthRatio={0.3} />
          <Text variant="caption" color="textMuted">
            {t('budgets.percentUsed', { percent })}
          </Text>
        </>
      }
      footer={<BudgetBar progress={progress} />}
    />
  );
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
        renderItem={({ id, amount }) => (
          <CategoryRow
            key={id}
            month={month}
            categoryId={id}
            trailing={<Amount amount={amount} />}
            hasChevron
          />
        )}
      />
    </>
  );
}
