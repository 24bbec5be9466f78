import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

import type { BiometricAuthenticator } from '../../security/securityAdapters';

export const expoBiometricAuthenticator: BiometricAuthenticator = {
  async getCapability() {
    const level = await getEnrolledLevelAsync();
    return {
      hasBiometrics: level > SecurityLevel.SECRET,
      hasDeviceLock: level > SecurityLevel.NONE,
    };
  },
  async authenticateWithBiometrics({ message, cancelLabel }) {
    const result = await authenticateAsync({
      promptMessage: message,
      cancelLabel,
      disableDeviceFallback: true,
      // An empty label hides iOS's "Use Passcode" button.
      fallbackLabel: '',
    });
    return result.success;
  },
  authenticateWithDeviceLock: async ({ message }) =>
    (await authenticateAsync({ promptMessage: message })).success,
};
