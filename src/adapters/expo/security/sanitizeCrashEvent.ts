import type { ErrorEvent, Exception } from '@sentry/react-native';
import { Platform } from 'react-native';

const ERROR_TYPE_PATTERN = /^(App|Axios|Eval|Range|Reference|Syntax|Type|URI|Validation)?Error$/;
const BUNDLE_FILE_NAMES = ['app:///index.android.bundle', 'app:///main.jsbundle'];

// A stack's text begins with the message, whose lines can be parsed as function and file names.
// Source maps restore the real names from the positions.
function sanitizeException({ type = '', stacktrace, mechanism }: Exception): Exception {
  return {
    type: ERROR_TYPE_PATTERN.test(type) ? type : 'Error',
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    stacktrace: {
      frames: (stacktrace?.frames ?? [])
        .filter(({ filename = '' }) => BUNDLE_FILE_NAMES.includes(filename))
        .map(({ filename, lineno, colno }) => ({ filename, lineno, colno, in_app: true })),
    },
  };
}

/** Rebuilds `event` from an allowlist, so that no amount, note or name can be part of it. */
export function sanitizeCrashEvent(event: ErrorEvent): ErrorEvent {
  const { event_id, timestamp, level, platform, release, dist, environment } = event;
  return {
    ...{ event_id, timestamp, level, platform, release, dist, environment },
    type: undefined,
    contexts: { os: { name: Platform.OS, version: String(Platform.Version) } },
    exception: { values: event.exception?.values?.map(sanitizeException) },
  };
}
