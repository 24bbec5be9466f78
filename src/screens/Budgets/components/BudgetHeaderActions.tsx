import { IconButton } from '../../../components/Button';
import { MenuButton } from '../../../components/overlays/MenuButton';
import type { Budget } from '../../../domain/budget';
import { useTranslate } from '../../../i18n/useTranslate';
import { useBudgetActions } from '../hooks/useBudgetActions';

interface BudgetHeaderActionsProps {
  budget: Budget;
  hasPreviousBudget: boolean;
}

export function BudgetHeaderActions({ budget, hasPreviousBudget }: BudgetHeaderActionsProps) {
  const t = useTranslate();
  const { monthNames, ...actions } = useBudgetActions(budget.month, budget);

  return (
    <>
      <IconButton
        icon="create-outline"
        size={22}
        label={t('budgets.editBudget')}
        onPress={actions.openForm}
      />
      <MenuButton
        title={t('budgets.monthBudget', monthNames)}
        items={[
          hasPreviousBudget && {
            label: t('budgets.copy.action'),
            description: t('budgets.copy.description', monthNames),
            icon: 'copy-outline',
            onPress: actions.copyLastMonth,
          },
          {
            label: t('budgets.delete.action'),
            icon: 'trash-outline',
            isDestructive: true,
            onPress: actions.removeBudget,
          },
        ]}
      />
    </>
  );
}
