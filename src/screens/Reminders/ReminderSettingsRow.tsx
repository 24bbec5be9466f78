import { useWriteAction } from '../../components/hooks/useWriteAction';
import { IconTile } from '../../components/Icon';
import { SwitchRow } from '../../components/SwitchRow';
import { RECORD_COLORS } from '../../domain/category';
import { useTranslate } from '../../i18n/useTranslate';
import { useReminderControls } from './hooks/useReminderControls';

export function ReminderSettingsRow() {
  const t = useTranslate();
  const runWrite = useWriteAction();
  const { status, enableReminders, disableReminders } = useReminderControls();
  const isBlocked = status === 'blocked';
  return (
    <SwitchRow
      label={t('reminders.settings.label')}
      description={t(isBlocked ? 'reminders.settings.blocked' : 'reminders.settings.description')}
      leading={
        <IconTile
          name={isBlocked ? 'notifications-off-outline' : 'notifications-outline'}
          color={RECORD_COLORS.amber}
        />
      }
      isOn={status === 'on'}
      onChange={(isOn) => (isOn ? runWrite(enableReminders) : disableReminders())}
    />
  );
}
