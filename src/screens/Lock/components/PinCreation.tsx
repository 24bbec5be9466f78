import { useState } from 'react';

import { Button } from '../../../components/Button';
import { playErrorHaptic } from '../../../components/haptics';
import { isValidPin, MAX_PIN_LENGTH, MIN_PIN_LENGTH } from '../../../domain/appLock';
import { useTranslate } from '../../../i18n/useTranslate';
import type { TranslationKey } from '../../../i18n/translationKey';
import { savePin } from '../../../services/pinService';
import { useServiceContext, useUpdatePreferences } from '../../../store/hooks';
import { PinDots } from './PinDots';
import { PinLayout } from './PinLayout';
import { PinPad } from './PinPad';

/** Asks for a new PIN twice, stores it and turns the lock on. */
export function PinCreation({ onCreated }: { onCreated: () => void }) {
  const t = useTranslate();
  const context = useServiceContext();
  const updatePreferences = useUpdatePreferences();
  const [pin, setPin] = useState('');
  const [firstPin, setFirstPin] = useState<string | null>(null);
  const [errorKey, setErrorKey] = useState<TranslationKey | null>(null);
  const [rejectionCount, setRejectionCount] = useState(0);

  function restartEntry(cause: TranslationKey) {
    playErrorHaptic();
    setErrorKey(cause);
    setRejectionCount(rejectionCount + 1);
    setFirstPin(null);
    setPin('');
  }

  async function confirmPin(repeatedPin: string) {
    if (repeatedPin !== firstPin) return restartEntry('lock.create.mismatch');
    try {
      await savePin(context, repeatedPin);
    } catch {
      return restartEntry('lock.storageError');
    }
    updatePreferences({ isLockEnabled: true });
    onCreated();
  }

  function appendDigit(digit: string) {
    if (pin.length >= (firstPin?.length ?? MAX_PIN_LENGTH)) return;
    setErrorKey(null);
    setPin(pin + digit);
    if (pin.length + 1 === firstPin?.length) void confirmPin(pin + digit);
  }

  function startConfirmation() {
    setFirstPin(pin);
    setPin('');
  }

  const isConfirming = firstPin !== null;
  return (
    <PinLayout
      title={t(isConfirming ? 'lock.create.confirmTitle' : 'lock.create.title')}
      message={t(isConfirming ? 'lock.create.confirmMessage' : 'lock.create.message')}
      errorMessage={errorKey && t(errorKey)}
      dots={
        <PinDots
          enteredCount={pin.length}
          pinLength={firstPin?.length ?? Math.max(MIN_PIN_LENGTH, pin.length)}
          rejectionCount={rejectionCount}
          isInvalid={errorKey !== null}
        />
      }
      pad={<PinPad onDigit={appendDigit} onDelete={() => setPin(pin.slice(0, -1))} />}
      footer={
        !isConfirming && (
          <Button
            label={t('common.continue')}
            isDisabled={!isValidPin(pin)}
            onPress={startConfirmation}
          />
        )
      }
    />
  );
}
