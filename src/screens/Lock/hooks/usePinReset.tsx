import { Banner } from '../../../components/Banner';
import { useWriteAction } from '../../../components/hooks/useWriteAction';
import { AppError } from '../../../domain/appError';
import { useTranslate } from '../../../i18n/useTranslate';
import { useServiceContext } from '../../../store/hooks';
import { useDeleteAllData } from '../../DeleteAllData';

export interface PinResetCallbacks {
  /** The device's own authentication succeeded, which stands in for the PIN. */
  onAuthenticated: () => void;
  /** The device has no screen lock, and the user erased all data instead. */
  onErased: () => void;
}

/** Returns the handler of "Forgot PIN". */
export function usePinReset({ onAuthenticated, onErased }: PinResetCallbacks): () => void {
  const t = useTranslate();
  const runWrite = useWriteAction();
  const { confirmAndDeleteAll } = useDeleteAllData();
  const { biometricAuthenticator } = useServiceContext();

  async function resetPin() {
    const { hasDeviceLock } = await biometricAuthenticator.getCapability();
    if (!hasDeviceLock) {
      const explanation = <Banner tone="warning" message={t('lock.noDeviceLock')} />;
      if (await confirmAndDeleteAll(explanation)) onErased();
      return;
    }
    const prompt = { message: t('lock.resetPrompt') };
    if (!(await biometricAuthenticator.authenticateWithDeviceLock(prompt))) {
      throw new AppError('lock.resetFailed', 'device authentication did not succeed');
    }
    onAuthenticated();
  }

  return () => void runWrite(resetPin);
}
