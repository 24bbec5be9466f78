import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Dimensions } from 'react-native';

import { createFakeAdapters } from '../fakes/createFakeAdapters';
import { pressButton, settleApp } from '../helpers/renderApp';
import { TODAY } from '../helpers/testContext';
import {
  enterTransaction,
  listSavedTransactions,
  openNewForm,
  pressKeys,
  queryButton,
} from '../helpers/transactionForm';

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
    expect(await listSavedTransactions(context)).toEqual([]);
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
    expect(renderedElements).toHaveLength(7);
  });

  test('is hidden while the keyboard is visible, and Save is not', async () => {
    await openNewForm();

    act(() => DeviceEventEmitter.emit('keyboardWillShow', { endCoordinates: { screenY: 500 } }));
    await settleApp();

    expect(queryButton('Backspace')).toBeNull();
    expect(queryButton('Save expense')).toBeOnTheScreen();
  });
});

describe('a 320 by 480 window', () => {
  const defaultWindow = Dimensions.get('window');
  const setWindow = (window) => act(() => Dimensions.set({ window }));
  beforeEach(() => setWindow({ ...defaultWindow, width: 320, height: 480 }));
  afterEach(() => setWindow(defaultWindow));

  test('the type chip switches to income', async () => {
    const context = await openNewForm();

    await pressButton('Expense. Switch to income');
    await enterTransaction({ amount: '5', category: 'Salary' });

    expect(await listSavedTransactions(context)).toMatchObject([
      { type: 'income', categoryId: 'salary' },
    ]);
  });

  test('a category chosen in the sheet gets a selected chip', async () => {
    await openNewForm();

    await pressButton('More categories');
    await pressButton('Housing');

    expect(queryButton('Housing')).toBeSelected();
  });
});
