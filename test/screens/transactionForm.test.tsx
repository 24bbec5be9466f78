import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { listTransactions } from '../../src/database/transactionRepository';
import { getReceiptDirectoryUri, getReceiptUri } from '../../src/services/storagePaths';
import { createFakeAdapters } from '../fakes/createFakeAdapters';
import { UNREADABLE_IMAGE } from '../fakes/fakeReceiptAdapters';
import {
  advanceTimers,
  fillField,
  pickDate,
  pressButton,
  pressByRole,
  pressElement,
  renderApp,
  settleApp,
} from '../helpers/renderApp';
import { failWrites, saveTransactions, TODAY } from '../helpers/testContext';
import { chooseCategory, enterTransaction, pressKeys } from '../helpers/transactionForm';

const LUNCH = { amount: 1250, note: 'Lunch', paymentMethodId: 'cash', date: '2026-05-15' };

function listSaved(context) {
  return listTransactions(context.database, {}, { limit: 10 });
}

async function openNewForm(options) {
  const context = await renderApp(options);
  await pressButton('Add transaction');
  return context;
}

async function openLunchForm(receiptPaths = []) {
  const context = await renderApp({
    async seed(seeded) {
      for (const name of receiptPaths) {
        await seeded.fileStorage.writeFile(getReceiptUri(seeded.fileStorage, name), 'jpeg');
      }
      await saveTransactions(seeded, [{ ...LUNCH, receiptPaths }]);
    },
  });
  await pressButton(/^Lunch,/);
  return context;
}

function queryButton(name) {
  return screen.queryByRole('button', { name });
}

describe('a new transaction', () => {
  test('an expense needs only its digits, a category and Save', async () => {
    const context = await openNewForm();

    await enterTransaction({ amount: '12.50', category: 'Food' });

    expect(await listSaved(context)).toMatchObject([
      { type: 'expense', amount: 1250, categoryId: 'food', paymentMethodId: 'card', date: TODAY },
    ]);
    expect(screen.getByText('Expense saved')).toBeOnTheScreen();
    expect(queryButton('Save expense')).toBeNull();
  });

  test('the Income tab saves an income', async () => {
    const context = await openNewForm();

    await enterTransaction({ type: 'income', amount: '3200', category: 'Salary' });

    expect(await listSaved(context)).toMatchObject([{ type: 'income', amount: 320_000 }]);
  });

  test('switching the type and back keeps the category', async () => {
    await openNewForm();
    await chooseCategory('Food');

    await pressByRole('tab', 'Income');
    await pressByRole('tab', 'Expense');

    expect(queryButton('Food')).toBeSelected();
  });

  test('an empty form names what is missing', async () => {
    await openNewForm();

    await pressButton('Save expense');

    expect(screen.getByText('Enter an amount.')).toBeOnTheScreen();
    expect(screen.getByText('Choose a category.')).toBeOnTheScreen();
  });

  test('a double tap on Save writes once', async () => {
    const context = await openNewForm();
    pressKeys('5');
    await chooseCategory('Food');
    const saveButton = queryButton('Save expense');

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await settleApp();

    expect(await listSaved(context)).toHaveLength(1);
  });

  test('a failed write keeps the contents and gives the cause', async () => {
    await openNewForm({ seed: (context) => failWrites(context, 'transactions') });

    await enterTransaction({ amount: '12.50', category: 'Food', note: 'Lunch' });

    expect(screen.getByText(/out of storage/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Amount: €12.50')).toBeOnTheScreen();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Lunch');
  });

  test('closing after a key press asks first', async () => {
    await openNewForm();
    pressKeys('5');

    await pressButton('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('closing an untouched form does not ask', async () => {
    await openNewForm();

    await pressButton('Close');

    expect(queryButton('Add transaction')).toBeOnTheScreen();
  });
});

describe('the keypad', () => {
  test('shows a calculation above its result', async () => {
    await openNewForm();

    pressKeys('9.50+3');

    expect(screen.getByText('9.50 + 3')).toBeOnTheScreen();
    expect(screen.getByLabelText('Amount: €12.50')).toBeOnTheScreen();
  });

  test('a division by zero is an inline error and is not saved', async () => {
    const context = await openNewForm();

    await enterTransaction({ amount: '5÷0', category: 'Food' });

    expect(screen.getByText('You can’t divide by zero.')).toBeOnTheScreen();
    expect(await listSaved(context)).toEqual([]);
  });

  test('a long press on Backspace clears the amount', async () => {
    await openNewForm();
    pressKeys('125');

    fireEvent(screen.getByLabelText('Backspace'), 'longPress');

    expect(screen.getByLabelText('Amount: €0')).toBeOnTheScreen();
  });

  test('uses the decimal separator of the locale', async () => {
    const deviceInfo = { ...createFakeAdapters(TODAY).deviceInfo, languageTag: 'de-DE' };
    await openNewForm({ adapters: { deviceInfo } });

    pressKeys('1234.5');

    expect(screen.getByLabelText('Decimal point')).toHaveTextContent(',');
    expect(screen.getByLabelText('Amount: 1.234,5 €')).toBeOnTheScreen();
  });

  test('a key press re-renders only the amount', async () => {
    await openNewForm();
    pressKeys('1');
    await settleApp();
    // An element receives a new props object exactly when the component that draws it renders.
    const listElements = () => screen.UNSAFE_root.findAll(({ type }) => typeof type === 'string');
    const previousProps = new Set(listElements().map((element) => element.props));

    pressKeys('2');
    await settleApp();

    const renderedElements = listElements().filter(({ props }) => !previousProps.has(props));
    expect(renderedElements[0]).toHaveTextContent('€12');
    expect(renderedElements).toHaveLength(6);
  });

  test('gives way to the keyboard, and Save stays', async () => {
    await openNewForm();

    act(() => DeviceEventEmitter.emit('keyboardWillShow', { endCoordinates: { screenY: 500 } }));
    await settleApp();

    expect(queryButton('Backspace')).toBeNull();
    expect(queryButton('Save expense')).toBeOnTheScreen();
  });
});

describe('categories, payment method, date and note', () => {
  test('a much used category has a tile', async () => {
    await openNewForm({ seed: (context) => saveTransactions(context, [{ categoryId: 'travel' }]) });

    expect(queryButton('Travel')).toBeOnTheScreen();
  });

  test('a category chosen in the sheet gets a selected tile', async () => {
    await openNewForm();

    await chooseCategory('Education');

    expect(queryButton('Education')).toBeSelected();
  });

  test('a new category is created and selected without leaving the form', async () => {
    await openNewForm();
    pressKeys('30');
    await pressButton('More categories');
    await pressButton('New category');
    await fillField('Name', 'Pets');

    await pressButton('Save category');

    expect(queryButton('Pets')).toBeSelected();
    expect(screen.getByLabelText('Amount: €30')).toBeOnTheScreen();
  });

  test('the next form starts with the last payment method', async () => {
    await openNewForm();
    await enterTransaction({ amount: '5', category: 'Food', paymentMethod: 'Wallet' });

    await pressButton('Add transaction');

    expect(queryButton('Payment method: Wallet')).toBeOnTheScreen();
  });

  test('a deleted last payment method falls back to Card', async () => {
    await openNewForm({ preferences: { lastPaymentMethodId: 'deleted-id' } });

    expect(queryButton('Payment method: Card')).toBeOnTheScreen();
  });

  test('Yesterday is one tap in the date sheet', async () => {
    const context = await openNewForm();
    await pressButton('Date: Today');

    await pressButton('Yesterday');
    await enterTransaction({ amount: '5', category: 'Food' });

    expect(await listSaved(context)).toMatchObject([{ date: '2026-05-17' }]);
  });

  test('the picker sets any other date', async () => {
    await openNewForm();
    await pressButton('Date: Today');
    await pressButton('Pick a date');

    await pickDate('2026-04-03');

    expect(queryButton('Date: Fri 3 Apr')).toBeOnTheScreen();
  });

  test('a note suggestion fills the note, category and payment method', async () => {
    await openNewForm({ seed: (context) => saveTransactions(context, [LUNCH]) });
    await fillField('Note', 'lu');

    await pressButton('Use Lunch, Food, Cash');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Lunch');
    expect(queryButton('Food')).toBeSelected();
    expect(queryButton('Payment method: Cash')).toBeOnTheScreen();
  });

  test('a note of 201 characters is an inline error', async () => {
    await openNewForm();

    await enterTransaction({ amount: '5', category: 'Food', note: 'n'.repeat(201) });

    expect(screen.getByText('Keep the note to 200 characters.')).toBeOnTheScreen();
  });
});

describe('an existing transaction', () => {
  test('new digits replace its amount and leave the rest', async () => {
    const context = await openLunchForm();

    pressKeys('14');
    await pressButton('Save expense');

    expect(await listSaved(context)).toMatchObject([{ ...LUNCH, amount: 1400 }]);
  });

  test('Duplicate saves a copy dated today', async () => {
    const context = await openLunchForm();

    await pressButton('Duplicate');
    await pressButton('Save expense');

    expect(await listSaved(context)).toMatchObject([{ ...LUNCH, date: TODAY }, LUNCH]);
  });

  test('Delete confirms, closes the form and offers Undo', async () => {
    const context = await openLunchForm();

    await pressButton('Delete');
    await pressButton('Delete');

    expect(await listSaved(context)).toEqual([]);
    expect(queryButton('Save expense')).toBeNull();
    expect(screen.getByText('Undo')).toBeOnTheScreen();
  });
});

describe('receipts', () => {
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
    expect(await listSaved(context)).toMatchObject([{ receiptPaths: fileNames }]);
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

  test('the cleanup spares the files of an open form', async () => {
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

  test('the file of a deleted transaction goes once Undo has expired', async () => {
    const context = await openLunchForm(['a.jpg']);

    await deleteOpenTransaction();
    await advanceTimers(CLEANUP_DURATION_MS);

    expect(await listReceiptFiles(context)).toEqual([]);
  });
});
