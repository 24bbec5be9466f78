import { Button } from '../../components/Button';
import { useWriteAction } from '../../components/hooks/useWriteAction';
import { OnboardingStep } from '../../components/OnboardingStep';
import { useTranslate } from '../../i18n/useTranslate';
import { ExampleNotifications } from './components/ExampleNotifications';
import { useReminderControls } from './hooks/useReminderControls';

export function ReminderOnboardingStep({ onContinue }: { onContinue: () => void }) {
  const t = useTranslate();
  const runWrite = useWriteAction();
  const { requestReminders } = useReminderControls();

  async function requestAndContinue() {
    await requestReminders();
    onContinue();
  }

  return (
    <OnboardingStep
      illustration={<ExampleNotifications />}
      title={t('reminders.onboarding.title')}
      message={t('reminders.onboarding.message')}
      footer={
        <>
          <Button
            label={t('reminders.onboarding.allow')}
            onPress={() => runWrite(requestAndContinue)}
          />
          <Button variant="text" label={t('reminders.onboarding.skip')} onPress={onContinue} />
        </>
      }
    />
  );
}
