import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ActionRow } from '../../components/ActionRow';
import { ListCard } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { IconIllustration } from '../../components/Illustration';
import { SectionLabel } from '../../components/SectionLabel';
import { toErrorDescriptor } from '../../domain/appError';
import { useTranslate } from '../../i18n/useTranslate';
import { useAppTheme } from '../../theme/appTheme';
import { GUTTER } from '../../theme/tokens';
import { useRecoveryActions } from './hooks/useRecoveryActions';

function describeCause(error: unknown) {
  const { messageKey } = toErrorDescriptor(error);
  switch (messageKey) {
    case 'errors.databaseCorrupt':
      return {
        icon: 'bandage-outline',
        titleKey: 'recovery.corrupt.title',
        messageKey: 'recovery.corrupt.message',
      } as const;
    case 'errors.databaseNewer':
      return {
        icon: 'arrow-up-circle-outline',
        titleKey: 'recovery.newer.title',
        messageKey: 'recovery.newer.message',
      } as const;
    case 'errors.storageFull':
      return { icon: 'server-outline', titleKey: 'recovery.storageFullTitle', messageKey } as const;
    default:
      return {
        icon: 'alert-circle-outline',
        titleKey: 'recovery.unknown.title',
        messageKey: 'recovery.unknown.message',
      } as const;
  }
}

/** Rendered outside the navigator, without a readable database. */
export function RecoveryScreen({ error }: { error: unknown }) {
  const t = useTranslate();
  const { tw, colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const actions = useRecoveryActions();
  const { icon, titleKey, messageKey } = describeCause(error);

  return (
    <ScrollView
      style={{ marginTop: insets.top }}
      contentContainerStyle={[tw`grow px-4 gap-3`, { paddingBottom: insets.bottom + GUTTER }]}
    >
      <EmptyState
        illustration={<IconIllustration icon={icon} color={colors.warningFill} />}
        title={t(titleKey)}
        message={t(messageKey)}
        action={{ label: t('common.retry'), onPress: actions.retryOpening }}
      />
      <SectionLabel title={t('recovery.optionsTitle')} />
      <ListCard>
        <ActionRow
          title={t('backup.restore.button')}
          description={t('recovery.restoreDescription')}
          icon="time-outline"
          iconColor={colors.accent}
          onPress={actions.restoreFromFile}
        />
        <ActionRow
          title={t('recovery.share')}
          description={t('recovery.shareDescription')}
          icon="share-outline"
          iconColor={colors.info}
          onPress={actions.shareFile}
        />
        <ActionRow
          title={t('recovery.startFresh.label')}
          description={t('recovery.startFresh.description')}
          icon="leaf-outline"
          iconColor={colors.danger}
          onPress={actions.confirmFreshStart}
        />
      </ListCard>
      {actions.progressDialog}
    </ScrollView>
  );
}
