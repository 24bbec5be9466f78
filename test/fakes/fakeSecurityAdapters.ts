export function createFakeSecurityAdapters() {
  // An unexpected error is logged, which fails the test. A test that expects one replaces the mock.
  return { crashReporter: { captureError: jest.fn((error) => console.error(error)) } };
}
