import { fireEvent, screen } from '@testing-library/react-native';

import { openDataScreen } from '../helpers/backupApp';
import {
  addEveryRecord,
  addLocalRecords,
  createSampleArchive,
  readDocument,
  readLocalData,
} from '../helpers/backupFixtures';
import {
  advanceTimers,
  launchApp,
  openDrawerItem,
  pressButton,
  renderApp,
  settleApp,
  simulateEvent,
} from '../helpers/renderApp';

const SIGNED_OUT_MESSAGE = 'You’ve been signed out. Sign in again to use Google Drive.';

const getButton = (name) => screen.getByRole('button', { name });

async function finishUpload() {
  await advanceTimers(1000);
  await settleApp();
}

function readPreference({ preferenceStorage }, key) {
  return JSON.parse(JSON.parse(preferenceStorage.items.get('persist:preferences'))[key]);
}

async function seedDriveBackup(context, backend) {
  await addLocalRecords(context);
  const bytes = await createSampleArchive();
  backend.addBackup(bytes);
}

async function chooseBackupAction(name) {
  await pressButton(/^Backup from/);
  await pressButton(name);
}

describe('Google Drive', () => {
  test('signing in shows the account', async () => {
    await openDataScreen({ isSignedIn: false });

    await pressButton('Sign in with Google');

    expect(screen.getByText('alex@example.com')).toBeOnTheScreen();
  });

  test('signing out offers to sign in again', async () => {
    await openDataScreen();

    await pressButton('Sign out');
    await pressButton('Sign out');

    expect(getButton('Sign in with Google')).toBeEnabled();
  });

  test('"Back up now" lists the new backup with its date and size', async () => {
    await openDataScreen();

    await pressButton('Back up now');
    await finishUpload();

    expect(getButton(/^Backup from 18 May 2026, 09:30, \d KB$/)).toBeOnTheScreen();
  });

  test('a double tap on "Back up now" uploads once', async () => {
    const { backend } = await openDataScreen();
    const button = getButton('Back up now');

    fireEvent.press(button);
    await advanceTimers(150);
    fireEvent.press(button);
    await finishUpload();

    expect(backend.backups).toHaveLength(1);
  });

  test('Cancel stops an upload without an error', async () => {
    const { backend } = await openDataScreen();
    backend.delayNextRequest(5000);

    await pressButton('Back up now');
    await pressButton('Cancel');
    await advanceTimers(5000);

    expect(backend.backups).toEqual([]);
    expect(screen.queryByRole('button', { name: 'Try again' })).toBeNull();
  });

  test('a timeout offers a retry that completes the backup', async () => {
    const { backend } = await openDataScreen();
    backend.delayNextRequest(60_000);
    await pressButton('Back up now');
    await advanceTimers(30_000);
    expect(screen.getByText('The backup server took too long to answer.')).toBeOnTheScreen();

    await pressButton('Try again');
    await finishUpload();

    expect(backend.backups).toHaveLength(1);
  });

  test('a full Drive says so', async () => {
    const { backend } = await openDataScreen();
    backend.failNextRequest('drive_full');

    await pressButton('Back up now');

    expect(screen.getByText(/Your Google Drive is full/)).toBeOnTheScreen();
  });

  test('a 401 on an upload signs out and says why', async () => {
    const { backend } = await openDataScreen();
    backend.tokens.clear();

    await pressButton('Back up now');

    expect(screen.getByText(SIGNED_OUT_MESSAGE)).toBeOnTheScreen();
    expect(getButton('Sign in with Google')).toBeEnabled();
  });

  test('signing in after a 401 on the list clears the message', async () => {
    await openDataScreen({ seed: (_, backend) => backend.tokens.clear() });
    expect(screen.getByText(SIGNED_OUT_MESSAGE)).toBeOnTheScreen();

    await pressButton('Sign in with Google');

    expect(screen.queryByText(SIGNED_OUT_MESSAGE)).toBeNull();
    expect(getButton('Back up now')).toBeEnabled();
  });

  test('a list that failed to load can be retried', async () => {
    await openDataScreen({ seed: (_, backend) => backend.failNextRequest('internal_error') });

    await pressButton('Try again');

    expect(screen.getByText('Nothing here yet')).toBeOnTheScreen();
  });

  test('"Back up now" is enabled when the connection returns', async () => {
    const { context } = await openDataScreen({
      seed: ({ networkMonitor }) => networkMonitor.setOnline(false),
    });

    await simulateEvent(() => context.networkMonitor.setOnline(true));

    expect(getButton('Back up now')).toBeEnabled();
  });

  test('a build without settings says that Drive backup is not set up', async () => {
    await openDataScreen({ isSignedIn: false, adapters: { driveBackup: null } });

    expect(screen.getByText('Drive backup is not set up')).toBeOnTheScreen();
  });

  test('deleting a backup removes it from the list', async () => {
    await openDataScreen({ seed: seedDriveBackup });

    await chooseBackupAction('Delete');
    await pressButton('Delete');

    expect(screen.getByText('Nothing here yet')).toBeOnTheScreen();
  });
});

describe('restore', () => {
  test('the confirmation compares the backup with the phone', async () => {
    await openDataScreen({ seed: seedDriveBackup });

    await chooseBackupAction('Restore');

    expect(screen.getByLabelText('Transactions: 4 in the backup, 1 on this phone')).toBeVisible();
    expect(screen.getByLabelText('Other records: 8 in the backup, 0 on this phone')).toBeVisible();
  });

  test('the confirmation counts transactions that are newer than the backup', async () => {
    await openDataScreen({
      now: '2026-05-20T09:30',
      seed: seedDriveBackup,
    });

    await chooseBackupAction('Restore');

    expect(
      screen.getByLabelText('As of: 18 May in the backup, 20 May on this phone'),
    ).toBeVisible();
    expect(screen.getByText(/^1 transaction was added or edited after/)).toBeOnTheScreen();
  });

  test('declining leaves local data unchanged', async () => {
    const { context } = await openDataScreen({ seed: seedDriveBackup });
    const expectedData = await readLocalData(context);

    await chooseBackupAction('Restore');
    await pressButton('Cancel');

    expect(await readLocalData(context)).toEqual(expectedData);
  });

  test('a failed download leaves local data unchanged', async () => {
    const { context, backend } = await openDataScreen({ seed: seedDriveBackup });
    const expectedData = await readLocalData(context);
    backend.failNextRequest('internal_error');

    await chooseBackupAction('Restore');

    expect(screen.getByText(/The backup server had a problem/)).toBeOnTheScreen();
    expect(await readLocalData(context)).toEqual(expectedData);
  });

  test('Home shows the restored transactions', async () => {
    await openDataScreen({ seed: seedDriveBackup });

    await chooseBackupAction('Restore');
    await pressButton('Restore');
    await openDrawerItem('Home');

    expect(getButton(/Éclair/)).toBeOnTheScreen();
  });

  test('the theme and accent of the backup are applied', async () => {
    const { context } = await openDataScreen({ seed: seedDriveBackup });

    await chooseBackupAction('Restore');
    await pressButton('Restore');

    expect(readPreference(context, 'themeMode')).toBe('dark');
    expect(readPreference(context, 'accentColor')).toBe('#A78BFA');
  });
});

describe('backup file', () => {
  test('saving shares an archive without an account', async () => {
    const { context } = await openDataScreen({ isSignedIn: false, seed: addEveryRecord });

    await pressButton('Save a backup file');

    const [{ name, bytes }] = context.fileSharer.sharedFiles;
    expect(name).toBe('pennyfern-backup-2026-05-18.zip');
    expect(readDocument(bytes).tables.transactions.rows).toHaveLength(4);
  });

  test('picking another kind of file says so', async () => {
    const { context } = await openDataScreen({ isSignedIn: false });
    await context.documentPicker.setNextDocument('bank.csv', 'date,amount');

    await pressButton('Restore from a file');

    expect(screen.getByText(/This file isn’t a Pennyfern backup/)).toBeOnTheScreen();
  });

  test('restoring during onboarding ends on Home', async () => {
    const context = await renderApp({ currencyCode: null });
    await context.documentPicker.setNextDocument('backup.zip', await createSampleArchive());

    await pressButton('Restore a backup');
    await pressButton('Restore');
    await settleApp();

    expect(getButton(/Éclair/)).toBeOnTheScreen();
  });
});

describe('reminder', () => {
  const options = { now: '2026-05-25T12:00', seed: addEveryRecord };

  test('opens the Data screen', async () => {
    await renderApp(options);

    await pressButton('Back up my records');

    expect(getButton('Sign in with Google')).toBeOnTheScreen();
  });

  test('stays dismissed after a restart', async () => {
    const context = await renderApp(options);

    await pressButton('Close');
    screen.unmount();
    await launchApp(context);

    expect(screen.queryByText('Time for a backup')).toBeNull();
  });
});
