import { useEffect, useEffectEvent, useRef } from 'react';

import { useTranslate } from '../../../i18n/useTranslate';
import { resetPinAttempts } from '../../../services/pinService';
import { usePreference, useServiceContext } from '../../../store/hooks';
import { useBiometrics } from './useBiometrics';

/**
 * Prompts once, as soon as `isAllowed`. Returns a function that prompts again, or undefined when
 * biometric unlock is off or unavailable.
 */
export function useBiometricUnlock(isAllowed: boolean, onUnlock: () => void) {
  const t = useTranslate();
  const context = useServiceContext();
  const { hasBiometrics, authenticate } = useBiometrics();
  const isAvailable = usePreference('isBiometricEnabled') && hasBiometrics && isAllowed;
  const hasPromptedRef = useRef(false);

  async function promptForUnlock() {
    if (!(await authenticate(t('lock.usePin')))) return;
    onUnlock();
    await resetPinAttempts(context).catch((error) => context.crashReporter.captureError(error));
  }

  const promptAutomatically = useEffectEvent(promptForUnlock);
  useEffect(() => {
    if (!isAvailable || hasPromptedRef.current) return;
    hasPromptedRef.current = true;
    void promptAutomatically();
  }, [isAvailable]);

  return isAvailable ? promptForUnlock : undefined;
}
