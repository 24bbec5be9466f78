import type { SecurityAdapters } from '../../security/securityAdapters';

export function createSecurityAdapters(): SecurityAdapters {
  return { crashReporter: { captureError: console.error } };
}
