import type { CrashReporter } from '../adapters/security/securityAdapters';
import { AppError, toErrorDescriptor, type ErrorDescriptor } from '../domain/appError';

/** Reports `error` as a crash unless its cause is known, and returns what to show the user. */
export function reportFailure(crashReporter: CrashReporter, error: unknown): ErrorDescriptor {
  if (!(error instanceof AppError)) crashReporter.captureError(error);
  return toErrorDescriptor(error);
}
