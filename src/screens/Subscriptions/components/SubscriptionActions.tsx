import { useNavigation } from '@react-navigation/native';

import { IconButton } from '../../../components/Button';
import { useConfirmDelete } from '../../../components/hooks/useConfirmDelete';
import { useWriteAction } from '../../../components/hooks/useWriteAction';
import { MenuButton } from '../../../components/overlays/MenuButton';
import type { Subscription } from '../../../domain/subscription';
import { useTranslate } from '../../../i18n/useTranslate';
import { useDeleteSubscriptionMutation } from '../../../store/subscriptionApi';
import { useSetSubscriptionActive } from '../hooks/useSetSubscriptionActive';

/** The detail screen's header buttons: edit, and a menu with pause or resume, and delete. */
export function SubscriptionActions({ subscription }: { subscription: Subscription }) {
  const t = useTranslate();
  const navigation = useNavigation();
  const confirmDelete = useConfirmDelete();
  const runWrite = useWriteAction();
  const setActive = useSetSubscriptionActive();
  const [deleteSubscription] = useDeleteSubscriptionMutation();
  const { id, name, isActive } = subscription;
  const toggleName = isActive ? 'pause' : 'resume';

  function confirmAndDelete() {
    return confirmDelete({
      title: t('subscriptions.actions.deleteTitle', { name }),
      message: t('subscriptions.actions.deleteMessage'),
      deleteRecord: () => deleteSubscription(id).unwrap(),
      onDeleted: () => navigation.goBack(),
      successMessage: { text: t('subscriptions.actions.deleted') },
    });
  }

  return (
    <>
      <IconButton
        icon="create-outline"
        size={22}
        label={t('common.edit')}
        onPress={() => navigation.navigate('SubscriptionForm', { subscriptionId: id })}
      />
      <MenuButton
        title={name}
        items={[
          {
            label: t(`subscriptions.actions.${toggleName}`),
            description: t(`subscriptions.actions.${toggleName}Description`),
            icon: isActive ? 'pause-outline' : 'play-outline',
            onPress: () => setActive(id, !isActive),
          },
          {
            label: t('common.delete'),
            icon: 'trash-outline',
            isDestructive: true,
            onPress: () => runWrite(confirmAndDelete),
          },
        ]}
      />
    </>
  );
}
