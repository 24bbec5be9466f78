import type { ReactNode } from 'react';
import { View } from 'react-native';

import { GradientCard } from '../../../components/GradientCard';
import { useDates } from '../../../components/hooks/useDates';
import { Icon, type IconName } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import type { Timestamp } from '../../../domain/dates';
import { useTranslate } from '../../../i18n/useTranslate';
import { useAppTheme } from '../../../theme/appTheme';

interface StatusFrameProps {
  icon: IconName;
  label: string;
  title: string;
  children: ReactNode;
}

function StatusFrame({ icon, label, title, children }: StatusFrameProps) {
  const { tw } = useAppTheme();
  return (
    <GradientCard style={tw`gap-4`}>
      <View style={tw`flex-row items-center gap-3.5`}>
        <View style={tw`w-12 h-12 items-center justify-center rounded-button bg-onGradient/15`}>
          <Icon name={icon} size={26} color="onGradient" />
        </View>
        <View accessible style={tw`flex-1 gap-0.5`}>
          <Text variant="caption" weight="medium" color="onGradientMuted">
            {label}
          </Text>
          <Text variant="title" color="onGradient">
            {title}
          </Text>
        </View>
      </View>
      {children}
    </GradientCard>
  );
}

export function SignedOutCard() {
  const t = useTranslate();
  return (
    <StatusFrame
      icon="shield-checkmark-outline"
      label={t('backup.driveTitle')}
      title={t('backup.pitchTitle')}
    >
      <Text color="onGradientMuted">{t('backup.pitchMessage')}</Text>
    </StatusFrame>
  );
}

interface AccountCardProps {
  email: string;
  /** Null when Drive has no backup, and undefined when that is not known yet. */
  lastBackupAt: Timestamp | null | undefined;
  isBusy: boolean;
  onSignOut: () => void;
}

export function AccountCard({ email, lastBackupAt, isBusy, onSignOut }: AccountCardProps) {
  const t = useTranslate();
  const { tw } = useAppTheme();
  const { formatTimestamp } = useDates();
  const fallbackTitle = t(lastBackupAt === null ? 'backup.noBackupYet' : 'backup.accountLinked');
  return (
    <StatusFrame
      icon={lastBackupAt ? 'cloud-done-outline' : 'cloud-outline'}
      label={t(lastBackupAt ? 'backup.lastBackup' : 'backup.driveTitle')}
      title={lastBackupAt ? formatTimestamp(lastBackupAt) : fallbackTitle}
    >
      <View style={tw`flex-row items-center gap-2 pt-1.5 -mb-3 border-t border-onGradient/15`}>
        <Icon name="logo-google" size={16} color="onGradientMuted" />
        <Text variant="caption" color="onGradientMuted" numberOfLines={1} style={tw`flex-1`}>
          {email}
        </Text>
        <Touchable
          aria-label={t('backup.signOut.label')}
          disabled={isBusy}
          onPress={() => onSignOut()}
          style={tw`min-h-11 pl-2 justify-center`}
        >
          <Text variant="caption" weight="semibold" color="onGradient">
            {t('backup.signOut.label')}
          </Text>
        </Touchable>
      </View>
    </StatusFrame>
  );
}
