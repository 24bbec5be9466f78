import type { SecurityAdapters } from '../../security/securityAdapters';
import { expoBiometricAuthenticator } from './expoBiometricAuthenticator';
import { expoScreenCaptureGuard } from './expoScreenCaptureGuard';
import { startSentryCrashReporter } from './sentryCrashReporter';

export function createSecurityAdapters(): SecurityAdapters {
  return {
    crashReporter: startSentryCrashReporter({ dsn: process.env.EXPO_PUBLIC_SENTRY_DSN }),
    biometricAuthenticator: expoBiometricAuthenticator,
    screenCaptureGuard: expoScreenCaptureGuard,
  };
}
