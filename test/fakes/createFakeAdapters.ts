import { createElement } from 'react';

import { createBackPressDispatcher } from '../../dev/backPressDispatcher';
import { createMemoryFileStorage } from '../../dev/memoryFileStorage';
import { nodeCrypto } from '../../dev/node/nodeCrypto';
import { openNodeSqlConnection } from '../../dev/node/nodeSqlConnection';
import { createFakeBackupAdapters } from './fakeBackupAdapters';
import { createFakeNotificationScheduler } from './fakeNotificationScheduler';
import { createFakeReceiptAdapters } from './fakeReceiptAdapters';
import { createFakeSecurityAdapters } from './fakeSecurityAdapters';

/** Stands still until it is set or advanced. */
export function createFakeClock(now) {
  let timeMs = new Date(now).getTime();
  return {
    getNow: () => new Date(timeMs),
    setNow: (newNow) => void (timeMs = new Date(newNow).getTime()),
    advance: (durationMs) => void (timeMs += durationMs),
  };
}

function createFakeAppLifecycle() {
  const listeners = new Set();
  return {
    ...createBackPressDispatcher(),
    subscribeToState(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setState: (state) => [...listeners].forEach((listener) => listener(state)),
    openSystemSettings: jest.fn(async () => undefined),
  };
}

/** One in-memory database that outlives `close`, as a file does. */
function createFakeDatabaseFile() {
  let connection = openNodeSqlConnection(':memory:');
  const movedConnections = [];
  return {
    movedConnections,
    connect: async () => ({ ...connection, close: async () => undefined }),
    getUri: () => 'file:///documents/SQLite/pennyfern.db',
    async moveAside() {
      movedConnections.push(connection);
      connection = openNodeSqlConnection(':memory:');
    },
    deleteMovedFiles: async () => void movedConnections.splice(0),
  };
}

export function createFakeKeyValueStorage() {
  const items = new Map();
  return {
    items,
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
  };
}

function createFakeFileExchange(fileStorage) {
  const sharedFiles = [];
  let nextDocument = null;
  return {
    documentPicker: {
      /** Sets the file that the user picks next. Without one, the user cancels. */
      async setNextDocument(name, content) {
        nextDocument = { name, uri: fileStorage.getUri('cache', `picked/${name}`) };
        await fileStorage.writeFile(nextDocument.uri, content);
      },
      pickDocument: async () => nextDocument,
    },
    fileSharer: {
      sharedFiles,
      async shareFile(uri, mimeType) {
        const name = uri.split('/').at(-1);
        sharedFiles.push({ name, mimeType, bytes: await fileStorage.readBytes(uri) });
      },
    },
    pdfRenderer: {
      /** The "PDF" holds the HTML, so that tests can read it. */
      async renderPdf(html) {
        const uri = fileStorage.getUri('cache', `print/${nodeCrypto.generateId()}.pdf`);
        await fileStorage.writeFile(uri, html);
        return uri;
      },
    },
  };
}

// The host component name stands in for TextInput, so that Node tests need no React Native.
function FakeDatePicker({ date, onChange }) {
  return createElement('TextInput', {
    'aria-label': 'Date picker',
    value: date,
    onChangeText: onChange,
  });
}

export function createFakeAdapters(now) {
  const clock = createFakeClock(now);
  const fileStorage = createMemoryFileStorage();
  return {
    ...createFakeFileExchange(fileStorage),
    ...createFakeReceiptAdapters(fileStorage),
    ...createFakeBackupAdapters(fileStorage),
    ...createFakeSecurityAdapters(),
    appLifecycle: createFakeAppLifecycle(),
    clock,
    crypto: nodeCrypto,
    databaseFile: createFakeDatabaseFile(),
    DatePicker: FakeDatePicker,
    deviceInfo: {
      appVersion: '1.0.0',
      languageTag: 'en-IE',
      regionCode: 'IE',
      currencyCode: 'EUR',
      firstWeekdayIndex: 1,
    },
    fileStorage,
    notificationScheduler: createFakeNotificationScheduler(clock),
    preferenceStorage: createFakeKeyValueStorage(),
    secureStorage: createFakeKeyValueStorage(),
  };
}
