import { useEffect, useState } from 'react';

import { useTranslate } from '../../../i18n/useTranslate';
import { useServiceContext } from '../../../store/hooks';

export function useBiometrics() {
  const t = useTranslate();
  const { biometricAuthenticator } = useServiceContext();
  const [hasBiometrics, setHasBiometrics] = useState(false);

  useEffect(() => {
    biometricAuthenticator.getCapability().then(
      (capability) => setHasBiometrics(capability.hasBiometrics),
      () => setHasBiometrics(false),
    );
  }, [biometricAuthenticator]);

  return {
    hasBiometrics,
    authenticate: (cancelLabel: string) =>
      biometricAuthenticator
        .authenticateWithBiometrics({ message: t('lock.biometricPrompt'), cancelLabel })
        .catch(() => false),
  };
}
