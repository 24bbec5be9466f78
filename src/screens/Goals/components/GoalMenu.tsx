import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { IconButton } from '../../../components/Button';
import { useWriteAction } from '../../../components/hooks/useWriteAction';
import { useConfirm } from '../../../components/overlays/ConfirmProvider';
import { MenuSheet } from '../../../components/overlays/MenuSheet';
import type { Goal } from '../../../domain/goal';
import { useTranslate } from '../../../i18n/useTranslate';
import { useDeleteGoalMutation } from '../../../store/goalApi';

export function GoalMenu({ goal, onEdit }: { goal: Goal; onEdit: () => void }) {
  const t = useTranslate();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const runWrite = useWriteAction();
  const [deleteGoal] = useDeleteGoalMutation();
  const [isVisible, setIsVisible] = useState(false);

  async function confirmAndDelete() {
    const isConfirmed = await confirm({
      title: t('goals.delete.confirmTitle', { name: goal.name }),
      message: t('goals.delete.confirmMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return false;
    await deleteGoal(goal.id).unwrap();
    navigation.goBack();
    return { text: t('goals.delete.done') };
  }

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        size={22}
        label={t('common.moreOptions')}
        onPress={() => setIsVisible(true)}
      />
      <MenuSheet
        isVisible={isVisible}
        title={goal.name}
        onClose={() => setIsVisible(false)}
        items={[
          { label: t('goals.editGoal'), icon: 'create-outline', onPress: onEdit },
          {
            label: t('goals.delete.action'),
            icon: 'trash-outline',
            isDestructive: true,
            onPress: () => runWrite(confirmAndDelete),
          },
        ]}
      />
    </>
  );
}
