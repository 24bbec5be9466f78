export interface AuthenticationCapability {
  /** A fingerprint or face is enrolled. */
  hasBiometrics: boolean;
  /** The device has any screen lock: biometrics, a passcode or a pattern. */
  hasDeviceLock: boolean;
}

/** Both prompts resolve with false on cancel, failure and lockout. */
export interface BiometricAuthenticator {
  getCapability(): Promise<AuthenticationCapability>;
  /** Never accepts the device passcode. */
  authenticateWithBiometrics(prompt: { message: string; cancelLabel: string }): Promise<boolean>;
  /** Accepts biometrics or the device passcode. */
  authenticateWithDeviceLock(prompt: { message: string }): Promise<boolean>;
}

export interface ScreenCaptureGuard {
  /** While enabled, the app switcher shows none of the app's content. */
  setEnabled(isEnabled: boolean): Promise<void>;
}

export interface CrashReporter {
  /** Sends the error's type and stack positions, never its message. */
  captureError(error: unknown): void;
}

export interface SecurityAdapters {
  biometricAuthenticator: BiometricAuthenticator;
  crashReporter: CrashReporter;
  screenCaptureGuard: ScreenCaptureGuard;
}
