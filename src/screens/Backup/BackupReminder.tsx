import { Banner } from '../../components/Banner';
import { useFocusedQueryOptions } from '../../components/hooks/useIsScreenFocused';
import { useOpenDrawerScreen } from '../../components/hooks/useOpenDrawerScreen';
import { isBackupReminderDue } from '../../domain/backup/backupReminder';
import { useTranslate } from '../../i18n/useTranslate';
import { useGetEntryPeriodQuery } from '../../store/backupApi';
import {
  usePreference,
  useServiceContext,
  useToday,
  useUpdatePreferences,
} from '../../store/hooks';

export function BackupReminder() {
  const t = useTranslate();
  const today = useToday();
  const { clock } = useServiceContext();
  const openDrawerScreen = useOpenDrawerScreen();
  const updatePreferences = useUpdatePreferences();
  const preferences = {
    lastBackupAt: usePreference('lastBackupAt'),
    backupReminderDismissedAt: usePreference('backupReminderDismissedAt'),
  };
  const { data: period = null } = useGetEntryPeriodQuery(undefined, useFocusedQueryOptions());
  if (!isBackupReminderDue(period, preferences, today)) return null;

  return (
    <Banner
      tone="info"
      icon="cloud-upload-outline"
      title={t('backup.reminder.title')}
      message={t('backup.reminder.message')}
      action={{ label: t('backup.reminder.action'), onPress: () => openDrawerScreen('Data') }}
      onDismiss={() =>
        updatePreferences({ backupReminderDismissedAt: clock.getNow().toISOString() })
      }
    />
  );
}
