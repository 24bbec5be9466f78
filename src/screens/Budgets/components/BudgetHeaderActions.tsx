import { useState } from 'react';

import { IconButton } from '../../../components/Button';
import { MenuSheet, type MenuItem } from '../../../components/overlays/MenuSheet';
import type { Budget } from '../../../domain/budget';
import { useTranslate } from '../../../i18n/useTranslate';
import { useBudgetActions } from '../hooks/useBudgetActions';

interface BudgetHeaderActionsProps {
  budget: Budget;
  hasPreviousBudget: boolean;
}

export function BudgetHeaderActions({ budget, hasPreviousBudget }: BudgetHeaderActionsProps) {
  const t = useTranslate();
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const { monthNames, ...actions } = useBudgetActions(budget.month, budget);

  const copyItem: MenuItem = {
    label: t('budgets.copy.action'),
    description: t('budgets.copy.description', monthNames),
    icon: 'copy-outline',
    onPress: actions.copyLastMonth,
  };
  const deleteItem: MenuItem = {
    label: t('budgets.delete.action'),
    icon: 'trash-outline',
    isDestructive: true,
    onPress: actions.removeBudget,
  };

  return (
    <>
      <IconButton
        icon="create-outline"
        size={22}
        label={t('budgets.editBudget')}
        onPress={actions.openForm}
      />
      <IconButton
        icon="ellipsis-horizontal"
        size={22}
        label={t('common.moreOptions')}
        onPress={() => setIsMenuVisible(true)}
      />
      <MenuSheet
        isVisible={isMenuVisible}
        title={t('budgets.monthBudget', monthNames)}
        items={hasPreviousBudget ? [copyItem, deleteItem] : [deleteItem]}
        onClose={() => setIsMenuVisible(false)}
      />
    </>
  );
}
