import { useNavigation } from '@react-navigation/native';

import { useConfirmDelete } from '../../../components/hooks/useConfirmDelete';
import { useWriteAction } from '../../../components/hooks/useWriteAction';
import { MenuButton } from '../../../components/overlays/MenuButton';
import type { Goal } from '../../../domain/goal';
import { useTranslate } from '../../../i18n/useTranslate';
import { useDeleteGoalMutation } from '../../../store/goalApi';

export function GoalMenuButton({ goal, onEdit }: { goal: Goal; onEdit: () => void }) {
  const t = useTranslate();
  const navigation = useNavigation();
  const confirmDelete = useConfirmDelete();
  const runWrite = useWriteAction();
  const [deleteGoal] = useDeleteGoalMutation();

  const confirmAndDelete = () =>
    confirmDelete({
      title: t('goals.delete.confirmTitle', { name: goal.name }),
      message: t('goals.delete.confirmMessage'),
      deleteRecord: () => deleteGoal(goal.id).unwrap(),
      onDeleted: navigation.goBack,
      successMessage: { text: t('goals.delete.done') },
    });

  return (
    <MenuButton
      title={goal.name}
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
  );
}
