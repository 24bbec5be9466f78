import { screen } from '@testing-library/react-native';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createNodeArchiveContext } from '../../dev/node/nodeArchiveContext';
import { addLocalRecords, createSampleArchive } from '../helpers/backupFixtures';
import { launchApp, pressButton, settleApp } from '../helpers/renderApp';
import { createTestContext } from '../helpers/testContext';

const CORRUPT_TITLE = 'Your records can’t be opened';

let directory;

beforeEach(() => {
  directory = mkdtempSync(join(tmpdir(), 'pennyfern-recovery-'));
});

afterEach(() => rmSync(directory, { recursive: true }));

/** Launches the app on a real database file that `editBytes` has changed. */
async function launchWithEditedFile(editBytes) {
  const { databaseFile } = createNodeArchiveContext(directory);
  const context = await createTestContext({ adapters: { databaseFile } });
  await addLocalRecords(context);
  await context.database.close();
  const path = databaseFile.getUri();
  const validBytes = readFileSync(path);
  writeFileSync(path, editBytes(Buffer.from(validBytes)));
  await launchApp(context);
  return { context, path, validBytes };
}

const launchWithCorruptFile = () => launchWithEditedFile((bytes) => bytes.fill(0x41, 0, 100));

test('a corrupt header opens the recovery screen', async () => {
  await launchWithCorruptFile();

  expect(screen.getByText(CORRUPT_TITLE)).toBeOnTheScreen();
});

test('a corrupt page that only a later query reads opens the recovery screen', async () => {
  const PAGE_SIZE = 4096;
  await launchWithEditedFile((bytes) => {
    const pageOffset = Math.floor(bytes.indexOf('Only on this phone') / PAGE_SIZE) * PAGE_SIZE;
    return bytes.fill(0x41, pageOffset, pageOffset + PAGE_SIZE);
  });

  expect(screen.getByText(CORRUPT_TITLE)).toBeOnTheScreen();
});

test('a newer user_version asks for an update', async () => {
  await launchWithEditedFile((bytes) => bytes.fill(99, 63, 64));

  expect(screen.getByText('Update Pennyfern to continue')).toBeOnTheScreen();
});

test('"Try again" names the cause while the file is still damaged', async () => {
  await launchWithCorruptFile();

  await pressButton('Try again');

  expect(screen.getByText('The file that holds your records is damaged.')).toBeOnTheScreen();
});

test('"Try again" opens Home once the file is readable', async () => {
  const { path, validBytes } = await launchWithCorruptFile();
  writeFileSync(path, validBytes);

  await pressButton('Try again');
  await settleApp();

  expect(screen.getByRole('button', { name: /Only on this phone/ })).toBeOnTheScreen();
});

test('"Share the database file" shares the file', async () => {
  const { context, path } = await launchWithCorruptFile();
  const shareSpy = jest.spyOn(context.fileSharer, 'shareFile').mockResolvedValue();

  await pressButton('Share the database file');

  expect(shareSpy).toHaveBeenCalledWith(path, 'application/octet-stream');
});

test('"Start fresh" leads to onboarding', async () => {
  await launchWithCorruptFile();

  await pressButton('Start fresh');
  await pressButton('Start fresh');
  await settleApp();

  expect(screen.getByRole('button', { name: 'Get started' })).toBeOnTheScreen();
});

test('"Restore a backup" leads to Home with the restored records', async () => {
  const { context } = await launchWithCorruptFile();
  await context.documentPicker.setNextDocument('backup.zip', await createSampleArchive());

  await pressButton('Restore a backup');
  await pressButton('Restore');
  await settleApp();

  expect(screen.getByRole('button', { name: /Éclair/ })).toBeOnTheScreen();
});

test('an invalid backup leaves the damaged file in place', async () => {
  const { context, path } = await launchWithCorruptFile();
  const expectedBytes = readFileSync(path);
  await context.documentPicker.setNextDocument('backup.zip', 'not a zip');

  await pressButton('Restore a backup');

  expect(readFileSync(path).equals(expectedBytes)).toBe(true);
});
