import {
  captureException,
  createReactNativeRewriteFrames,
  init,
  nativeReleaseIntegration,
  reactNativeErrorHandlersIntegration,
  type ReactNativeOptions,
} from '@sentry/react-native';

import type { CrashReporter } from '../../security/securityAdapters';
import { sanitizeCrashEvent } from './sanitizeCrashEvent';

/** Without a `dsn`, Sentry is never started and errors are only logged on the device. */
export function startSentryCrashReporter(
  options: Pick<ReactNativeOptions, 'dsn' | 'transport'>,
): CrashReporter {
  if (!options.dsn) return { captureError: (error) => console.error(error) };

  init({
    ...options,
    beforeSend: sanitizeCrashEvent,
    defaultIntegrations: [
      reactNativeErrorHandlersIntegration(),
      nativeReleaseIntegration(),
      createReactNativeRewriteFrames(),
    ],
    maxBreadcrumbs: 0,
    sendDefaultPii: false,
    // Native events bypass beforeSend. The native SDK only queues and sends the events above.
    enableNativeCrashHandling: false,
    enableNdk: false,
    enableAppHangTracking: false,
    enableWatchdogTerminationTracking: false,
    // Usage tracking would send requests without a crash.
    enableAutoSessionTracking: false,
    enableAutoPerformanceTracing: false,
    sendClientReports: false,
  });
  return { captureError: (error) => void captureException(error) };
}
