import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { IconButton } from '../../../components/Button';
import { useWriteAction } from '../../../components/hooks/useWriteAction';
import { useConfirm } from '../../../components/overlays/ConfirmProvider';
import { MenuSheet } from '../../../components/overlays/MenuSheet';
import type { Subscription } from '../../../domain/subscription';
import { useTranslate } from '../../../i18n/useTranslate';
import { useDeleteSubscriptionMutation } from '../../../store/subscriptionApi';
import { useSetSubscriptionActive } from '../hooks/useSetSubscriptionActive';

/** The detail screen's header buttons: edit, and a menu with pause or resume, and delete. */
export function SubscriptionActions({ subscription }: { subscription: Subscription }) {
  const t = useTranslate();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const runWrite = useWriteAction();
  const setActive = useSetSubscriptionActive();
  const [deleteSubscription] = useDeleteSubscriptionMutation();
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const { id, name, isActive } = subscription;
  const toggleName = isActive ? 'pause' : 'resume';

  async function confirmAndDelete() {
    const isConfirmed = await confirm({
      title: t('subscriptions.actions.deleteTitle', { name }),
      message: t('subscriptions.actions.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return false;
    await deleteSubscription(id).unwrap();
    navigation.goBack();
    return { text: t('subscriptions.actions.deleted') };
  }

  return (
    <>
      <IconButton
        icon="create-outline"
        size={22}
        label={t('common.edit')}
        onPress={() => navigation.navigate('SubscriptionForm', { subscriptionId: id })}
      />
      <IconButton
        icon="ellipsis-horizontal"
        label={t('common.moreOptions')}
        onPress={() => setIsMenuVisible(true)}
      />
      <MenuSheet
        isVisible={isMenuVisible}
        title={name}
        onClose={() => setIsMenuVisible(false)}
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
