import { screen } from '@testing-library/react-native';

import { getReceiptDirectoryUri } from '../../src/services/storagePaths';
import { UNREADABLE_IMAGE } from '../fakes/fakeReceiptAdapters';
import { advanceTimers, pressButton, pressElement, settleApp } from '../helpers/renderApp';
import {
  enterTransaction,
  listSavedTransactions,
  openLunchForm,
  openNewForm,
  queryButton,
} from '../helpers/transactionForm';

const CLEANUP_DURATION_MS = 21_000;

function listReceiptFiles({ fileStorage }) {
  return fileStorage.listEntryNames(getReceiptDirectoryUri(fileStorage));
}

async function pickFromGallery(context, images) {
  context.imagePicker.nextImages = images;
  await pressButton('Add receipt');
  await pressButton('Choose from gallery');
}

async function deleteOpenTransaction() {
  await pressButton('Delete');
  await pressButton('Delete');
}

test('a photo from the camera is saved with the transaction', async () => {
  const context = await openNewForm();
  await pressButton('Add receipt');
  await pressButton('Take a photo');
  await pressButton('Take photo');

  await enterTransaction({ amount: '5', category: 'Food' });

  const fileNames = await listReceiptFiles(context);
  expect(fileNames).toHaveLength(1);
  expect(await listSavedTransactions(context)).toMatchObject([{ receiptPaths: fileNames }]);
});

test('only the first three picked images are attached', async () => {
  const context = await openNewForm();

  await pickFromGallery(context, ['a', 'b', 'c', 'd']);

  expect(screen.getAllByRole('button', { name: /^View receipt/ })).toHaveLength(3);
  expect(queryButton('Add receipt')).toBeDisabled();
});

test('a denied camera permission shows a link to Settings', async () => {
  const context = await openNewForm();
  context.cameraPermission.isGranted = false;
  await pressButton('Add receipt');
  await pressButton('Take a photo');

  await pressButton('Open Settings');

  expect(screen.getByText(/^Allow camera access/)).toBeOnTheScreen();
  expect(context.appLifecycle.openSystemSettings).toHaveBeenCalledTimes(1);
});

test('a denied gallery permission is an inline message', async () => {
  const context = await openNewForm();

  await pickFromGallery(context, 'denied');

  expect(screen.getByText(/^Allow photo access/)).toBeOnTheScreen();
});

test('an unreadable image is reported and the next one is attached', async () => {
  const context = await openNewForm();

  await pickFromGallery(context, [UNREADABLE_IMAGE, 'b']);

  expect(screen.getByText(/^That photo couldn’t be added/)).toBeOnTheScreen();
  expect(await listReceiptFiles(context)).toHaveLength(1);
});

test('a pick that outlived the Android activity is attached to the next new form', async () => {
  await openNewForm({ seed: ({ imagePicker }) => imagePicker.pendingImages.push('a') });

  expect(queryButton('View receipt 1')).toBeOnTheScreen();
});

test('discarding a form deletes the files that it imported', async () => {
  const context = await openNewForm();
  await pickFromGallery(context, ['a']);

  await pressButton('Close');
  await pressButton('Discard');
  await settleApp();

  expect(await listReceiptFiles(context)).toEqual([]);
});

test('the cleanup keeps the files of an open form', async () => {
  const context = await openNewForm();
  await pickFromGallery(context, ['a']);

  await advanceTimers(CLEANUP_DURATION_MS);

  expect(await listReceiptFiles(context)).toHaveLength(1);
});

test('a receipt removed in the viewer is deleted after the save', async () => {
  const context = await openLunchForm(['a.jpg', 'b.jpg']);
  await pressButton('View receipt 1');
  await pressButton('Remove receipt');

  await pressButton('Save expense');
  await advanceTimers(CLEANUP_DURATION_MS);

  expect(await listReceiptFiles(context)).toEqual(['b.jpg']);
});

test('a late Undo still finds the receipt file', async () => {
  const context = await openLunchForm(['a.jpg']);
  await advanceTimers(9000);
  await deleteOpenTransaction();
  await advanceTimers(7000);

  await pressElement(screen.getByText('Undo'));
  await advanceTimers(CLEANUP_DURATION_MS);

  expect(await listReceiptFiles(context)).toEqual(['a.jpg']);
});

test('the file of a deleted transaction is deleted once Undo has expired', async () => {
  const context = await openLunchForm(['a.jpg']);

  await deleteOpenTransaction();
  await advanceTimers(CLEANUP_DURATION_MS);

  expect(await listReceiptFiles(context)).toEqual([]);
});
