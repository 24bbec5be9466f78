import { View } from 'react-native';

import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Skeleton } from '../../../components/QueryContent';
import { Text } from '../../../components/Text';
import { useTranslate } from '../../../i18n/useTranslate';
import { usePreference } from '../../../store/hooks';
import { useAppTheme } from '../../../theme/appTheme';
import { useDriveAccount } from '../hooks/useDriveAccount';
import { useDriveActions } from '../hooks/useDriveActions';
import type { RestoreController } from '../hooks/useRestore';
import { DriveBackupList } from './DriveBackupList';
import { AccountCard, SignedOutCard } from './DriveStatusCard';
import { FailureBanner } from './FailureBanner';
import { ProgressPanel } from './ProgressPanel';

function PrivacyNote() {
  const t = useTranslate();
  const { tw } = useAppTheme();
  return (
    <View style={tw`flex-row gap-2 px-1`}>
      <Icon name="lock-closed-outline" size={15} color="textMuted" />
      <Text variant="micro" color="textMuted" style={tw`flex-1`}>
        {t('backup.privacy')}
      </Text>
    </View>
  );
}

function OfflineBanner() {
  const t = useTranslate();
  return (
    <Banner
      tone="warning"
      icon="cloud-offline-outline"
      title={t('backup.offline.title')}
      message={t('backup.offline.message')}
    />
  );
}

export function DriveSection({ restore }: { restore: RestoreController }) {
  const t = useTranslate();
  const storedLastBackupAt = usePreference('lastBackupAt') ?? undefined;
  const { email, backups, isOnline, listError, ...account } = useDriveAccount();
  const { failure, uploadProgress, runningTaskName, ...actions } = useDriveActions(
    restore,
    backups,
  );
  if (account.isLoading) return <Skeleton />;

  const isSignedIn = email !== null;
  const isBusy = runningTaskName !== null;
  return (
    <>
      {isSignedIn ? (
        <AccountCard
          email={email}
          lastBackupAt={backups ? (backups[0]?.createdAt ?? null) : storedLastBackupAt}
          isBusy={isBusy}
          onSignOut={actions.confirmSignOut}
        />
      ) : (
        <SignedOutCard />
      )}
      {!isOnline && <OfflineBanner />}
      {isOnline && failure && <FailureBanner {...failure} onDismiss={actions.dismissFailure} />}
      {!failure && account.sessionError && <FailureBanner error={account.sessionError} />}
      {uploadProgress ? (
        <Card>
          <ProgressPanel progress={uploadProgress} />
        </Card>
      ) : (
        <Button
          label={t(isSignedIn ? 'backup.backUpNow' : 'backup.signIn')}
          icon={isSignedIn ? 'cloud-upload-outline' : 'logo-google'}
          isDisabled={!isOnline || isBusy}
          isLoading={runningTaskName === 'signIn'}
          onPress={isSignedIn ? actions.startUpload : actions.startSignIn}
        />
      )}
      <PrivacyNote />
      {isSignedIn && listError && !failure && (
        <FailureBanner error={listError} retry={account.reloadBackups} />
      )}
      {isSignedIn && isOnline && (backups || !listError) && (
        <DriveBackupList
          backups={backups}
          isBusy={isBusy}
          onRestore={actions.startRestore}
          onDelete={actions.confirmDeletion}
        />
      )}
    </>
  );
}
