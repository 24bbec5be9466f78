export interface CrashReporter {
  captureError(error: unknown): void;
}

export interface SecurityAdapters {
  crashReporter: CrashReporter;
}
