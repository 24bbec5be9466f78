/** Both prompts fail, as on cancel or lockout, until a test mocks a success. */
export function createFakeSecurityAdapters() {
  return {
    biometricAuthenticator: {
      getCapability: jest.fn(async () => ({ hasBiometrics: true, hasDeviceLock: true })),
      authenticateWithBiometrics: jest.fn(async () => false),
      authenticateWithDeviceLock: jest.fn(async () => false),
    },
    // An unexpected error is logged, which fails the test. A test that expects one replaces the mock.
    crashReporter: { captureError: jest.fn((error) => console.error(error)) },
    screenCaptureGuard: { setEnabled: jest.fn(async () => undefined) },
  };
}
