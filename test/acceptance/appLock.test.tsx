import { screen } from '@testing-library/react-native';

import {
  enterWrongPins,
  renderLockedApp,
  renderUnlockedApp,
  stayInBackground,
} from '../helpers/appLock';
import { advanceTimers } from '../helpers/renderApp';

test('acceptance check 11: the lock screen appears after 2 minutes in the background', async () => {
  const context = await renderUnlockedApp();

  await stayInBackground(context, 120_000);

  expect(screen.getByText('Enter your PIN')).toBeOnTheScreen();
});

test('acceptance check 11: five wrong PINs disable input for 30 s', async () => {
  const { clock } = await renderLockedApp();
  await enterWrongPins(5);

  clock.advance(29_999);
  await advanceTimers(1000);
  expect(screen.getByRole('button', { name: '2' })).toBeDisabled();

  clock.advance(1);
  await advanceTimers(1000);
  expect(screen.getByRole('button', { name: '2' })).toBeEnabled();
});
