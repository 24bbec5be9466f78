import { useState } from 'react';

import { Button } from '../../../components/Button';
import { playErrorHaptic } from '../../../components/haptics';
import { MAX_PIN_FAILURE_COUNT } from '../../../domain/appLock';
import { useTranslate } from '../../../i18n/useTranslate';
import { verifyPin } from '../../../services/pinService';
import { useServiceContext } from '../../../store/hooks';
import { useBiometricUnlock } from '../hooks/useBiometricUnlock';
import { usePinState } from '../hooks/usePinState';
import { PinDots } from './PinDots';
import { PinLayout } from './PinLayout';
import { PinPad } from './PinPad';
import { PinUnavailable } from './PinUnavailable';

interface PinVerificationProps {
  title: string;
  message: string;
  isBiometricsAllowed: boolean;
  onVerified: () => void;
  onForgotPin: () => void;
}

/** Asks for the stored PIN, with the failure count and the lockout countdown. */
export function PinVerification({ onVerified, onForgotPin, ...props }: PinVerificationProps) {
  const t = useTranslate();
  const context = useServiceContext();
  const { status, pinLength, attempts, isLockedOut, lockoutSecondCount, reload } = usePinState();
  const [pin, setPin] = useState('');
  const [rejectionCount, setRejectionCount] = useState(0);
  const [hasStorageError, setHasStorageError] = useState(false);
  const promptForBiometrics = useBiometricUnlock(
    props.isBiometricsAllowed && pinLength !== null && !isLockedOut,
    onVerified,
  );

  if (status === 'loading') return null;
  if (pinLength === null) {
    return (
      <PinUnavailable
        onForgotPin={onForgotPin}
        onRetry={status === 'unreadable' ? reload : undefined}
      />
    );
  }

  async function submitPin(enteredPin: string) {
    const isCorrect = await verifyPin(context, enteredPin).catch(() => null);
    if (isCorrect) return onVerified();
    playErrorHaptic();
    await reload();
    setHasStorageError(isCorrect === null);
    setRejectionCount((count) => count + 1);
    setPin('');
  }

  const isSubmitting = pin.length === pinLength;
  function appendDigit(digit: string) {
    if (isSubmitting) return;
    setPin(pin + digit);
    if (pin.length + 1 === pinLength) void submitPin(pin + digit);
  }

  function getErrorMessage(): string | null {
    if (isLockedOut) return t('lock.lockout', { secondCount: lockoutSecondCount });
    if (pin !== '' || rejectionCount === 0) return null;
    if (hasStorageError) return t('lock.storageError');
    if (attempts.failureCount === 0) return null;
    return t('lock.wrongPin', { count: MAX_PIN_FAILURE_COUNT - attempts.failureCount });
  }

  const errorMessage = getErrorMessage();
  return (
    <PinLayout
      title={props.title}
      message={props.message}
      errorMessage={errorMessage}
      dots={
        <PinDots
          enteredCount={pin.length}
          pinLength={pinLength}
          rejectionCount={rejectionCount}
          isInvalid={errorMessage !== null}
        />
      }
      pad={
        <PinPad
          isDisabled={isLockedOut}
          onDigit={appendDigit}
          onDelete={() => !isSubmitting && setPin(pin.slice(0, -1))}
          onBiometricsPress={promptForBiometrics}
        />
      }
      footer={<Button variant="text" isCompact label={t('lock.forgotPin')} onPress={onForgotPin} />}
    />
  );
}
