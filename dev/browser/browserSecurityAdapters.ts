import type { SecurityAdapters } from '../../src/adapters/security/securityAdapters';
import { previewOptions } from './previewOptions';

// A browser dialog stands in for the system's authentication prompt.
const confirmPrompt = async ({ message }: { message: string }) => window.confirm(message);

export function createBrowserSecurityAdapters(): SecurityAdapters {
  const hasDeviceLock = !previewOptions.isSimulated('no-device-lock');
  return {
    biometricAuthenticator: {
      getCapability: async () => ({ hasBiometrics: hasDeviceLock, hasDeviceLock }),
      authenticateWithBiometrics: confirmPrompt,
      authenticateWithDeviceLock: confirmPrompt,
    },
    crashReporter: { captureError: console.error },
    screenCaptureGuard: { setEnabled: async () => undefined },
  };
}
