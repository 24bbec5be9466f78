import * as Sentry from '@sentry/react-native';

import { startSentryCrashReporter } from '../../src/adapters/expo/security/sentryCrashReporter';
import { AppError } from '../../src/domain/appError';

const MARKER_PATTERN = /4821\.37|482137|secretnote/i;
const MARKER_TEXT = 'amount 4821.37 (482137), note secretnote';

// As on a phone. Without Hermes, Sentry replaces the global Promise with a polyfill.
globalThis.HermesInternal = { hasPromise: () => true, enablePromiseRejectionTracker() {} };

function startReporter(send = async () => ({})) {
  const envelopes = [];
  const transport = () => ({
    send(envelope) {
      envelopes.push(envelope);
      return send();
    },
    flush: async () => true,
  });
  const reporter = startSentryCrashReporter({ dsn: 'http://key@127.0.0.1/1', transport });
  return { reporter, envelopes };
}

const flushEvents = () => jest.advanceTimersByTimeAsync(5000);

afterEach(() => jest.clearAllTimers());

test.each([
  ['a message', new Error(MARKER_TEXT)],
  [
    'a message that looks like a stack frame',
    new Error('x\n    at secretnote (secretnote.js:1:2)'),
  ],
  ['a name', Object.assign(new Error('x'), { name: 'secretnoteError' })],
  ['a cause', new Error('x', { cause: new Error(MARKER_TEXT) })],
  ['message parameters', new AppError('errors.unexpected', 'x', { note: MARKER_TEXT })],
  ['a thrown object', { secretnote: 482137 }],
  ['a thrown string', MARKER_TEXT],
])('an error is sent without the marker in %s', async (_, error) => {
  const { reporter, envelopes } = startReporter();
  Sentry.addBreadcrumb({ message: MARKER_TEXT });
  Sentry.setExtra('note', MARKER_TEXT);

  reporter.captureError(error);
  await flushEvents();

  expect(envelopes).toHaveLength(1);
  expect(JSON.stringify(envelopes)).not.toMatch(MARKER_PATTERN);
});

test('an event keeps the error type and the position in the bundle', async () => {
  const { reporter, envelopes } = startReporter();
  const error = new TypeError(MARKER_TEXT);
  error.stack = `TypeError: ${MARKER_TEXT}\n    at save (/App.app/main.jsbundle:7:4242)`;

  reporter.captureError(error);
  await flushEvents();

  const [, [[, event]]] = envelopes[0];
  expect(event.exception.values).toMatchObject([
    {
      type: 'TypeError',
      stacktrace: { frames: [{ filename: 'app:///main.jsbundle', colno: 4242 }] },
    },
  ]);
});

test('nothing is sent without an error', async () => {
  const { envelopes } = startReporter();

  await jest.advanceTimersByTimeAsync(600_000);

  expect(envelopes).toEqual([]);
});

test('native usage tracking and native events are off', () => {
  startReporter();

  expect(Sentry.getClient().getOptions()).toMatchObject({
    enableAutoSessionTracking: false,
    enableNativeCrashHandling: false,
    sendClientReports: false,
  });
});

test('reporting continues after Sentry was unreachable', async () => {
  const { reporter, envelopes } = startReporter(() => Promise.reject(new Error('offline')));

  reporter.captureError(new Error('first'));
  await flushEvents();
  reporter.captureError(new Error('second'));
  await flushEvents();

  expect(envelopes).toHaveLength(2);
});
