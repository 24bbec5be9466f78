import type { SecurityAdapters } from '../../src/adapters/security/securityAdapters';

export function createBrowserSecurityAdapters(): SecurityAdapters {
  return { crashReporter: { captureError: console.error } };
}
