import { EmptyState } from '../../../components/EmptyState';
import { RowsIllustration, type IllustrationItem } from '../../../components/Illustration';
import { RECORD_COLORS } from '../../../domain/category';
import type { Month } from '../../../domain/dates';
import { useTranslate } from '../../../i18n/useTranslate';
import { useBudgetActions } from '../hooks/useBudgetActions';

const ILLUSTRATION_ITEMS: IllustrationItem[] = [
  { icon: 'pie-chart-outline', color: RECORD_COLORS.violet },
  { icon: 'cart-outline', color: RECORD_COLORS.green },
  { icon: 'restaurant-outline', color: RECORD_COLORS.amber },
];

export function BudgetEmptyState(props: { month: Month; hasPreviousBudget: boolean }) {
  const t = useTranslate();
  const { monthNames, openForm, copyLastMonth } = useBudgetActions(props.month, null);
  const copyAction = { label: t('budgets.copy.action'), onPress: copyLastMonth };
  return (
    <EmptyState
      illustration={<RowsIllustration items={ILLUSTRATION_ITEMS} />}
      title={t('budgets.empty.title', monthNames)}
      message={t('budgets.empty.message')}
      action={{ label: t('budgets.setBudget'), onPress: openForm }}
      secondaryAction={props.hasPreviousBudget ? copyAction : undefined}
    />
  );
}
