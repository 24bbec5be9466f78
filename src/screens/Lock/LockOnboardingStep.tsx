import { useState } from 'react';

import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { IconIllustration } from '../../components/Illustration';
import { OnboardingStep } from '../../components/OnboardingStep';
import { useTranslate } from '../../i18n/useTranslate';
import { usePreference } from '../../store/hooks';
import { useAppTheme } from '../../theme/appTheme';
import { BiometricSwitchRow } from './components/BiometricSwitchRow';
import { PinCreation } from './components/PinCreation';
import { useBiometrics } from './hooks/useBiometrics';

export function LockOnboardingStep({ onContinue }: { onContinue: () => void }) {
  const t = useTranslate();
  const { colors } = useAppTheme();
  const isLockEnabled = usePreference('isLockEnabled');
  const { hasBiometrics } = useBiometrics();
  const [isCreatingPin, setIsCreatingPin] = useState(false);

  if (isCreatingPin) return <PinCreation onCreated={() => setIsCreatingPin(false)} />;
  if (isLockEnabled) {
    return (
      <OnboardingStep
        illustration={<IconIllustration icon="shield-checkmark-outline" color={colors.accent} />}
        title={t('lock.setup.set.done')}
        message={t('lock.onboarding.enabledMessage')}
        footer={<Button label={t('common.continue')} onPress={onContinue} />}
      >
        {hasBiometrics && (
          <ListCard>
            <BiometricSwitchRow />
          </ListCard>
        )}
      </OnboardingStep>
    );
  }
  return (
    <OnboardingStep
      illustration={<IconIllustration icon="lock-closed-outline" color={colors.accent} />}
      title={t('lock.onboarding.title')}
      message={t('lock.onboarding.message')}
      footer={
        <>
          <Button label={t('lock.onboarding.setPin')} onPress={() => setIsCreatingPin(true)} />
          <Button variant="text" label={t('lock.onboarding.skip')} onPress={onContinue} />
        </>
      }
    />
  );
}
