import { useState } from 'react';

import { Banner } from '../../components/Banner';
import { useWriteAction } from '../../components/hooks/useWriteAction';
import { useTranslate } from '../../i18n/useTranslate';
import { useReminderControls } from './hooks/useReminderControls';

/** Explains a denied permission. With `hasDues` it also offers to turn reminders on. */
export function ReminderBanner({ hasDues }: { hasDues: boolean }) {
  const t = useTranslate();
  const runWrite = useWriteAction();
  const { status, enableReminders } = useReminderControls();
  const [isOfferDismissed, setIsOfferDismissed] = useState(false);

  if (status === 'blocked') {
    return (
      <Banner
        tone="warning"
        icon="notifications-off-outline"
        title={t('reminders.blockedTitle')}
        message={t('reminders.blockedMessage')}
        action={{ label: t('common.openSettings'), onPress: () => runWrite(enableReminders) }}
      />
    );
  }
  if (status !== 'off' || !hasDues || isOfferDismissed) return null;
  return (
    <Banner
      tone="info"
      icon="notifications-outline"
      message={t('reminders.offMessage')}
      action={{ label: t('reminders.turnOn'), onPress: () => runWrite(enableReminders) }}
      onDismiss={() => setIsOfferDismissed(true)}
    />
  );
}
