import { screen } from '@testing-library/react-native';

import { savePin } from '../../src/services/pinService';
import { pressButton, renderApp, simulateEvent } from './renderApp';
import { saveTransactions } from './testContext';

export const PIN = '2580';
export const WRONG_PIN = '1111';

/** Launches the app with the lock on and one expense of 12.50, noted "Lunch". */
export function renderLockedApp({ preferences = {}, seed } = {}) {
  return renderApp({
    preferences: { isLockEnabled: true, ...preferences },
    async seed(context) {
      await savePin(context, PIN);
      await saveTransactions(context, [{ amount: 1250, note: 'Lunch' }]);
      await seed?.(context);
    },
  });
}

export async function enterPin(pin) {
  for (const digit of pin) await pressButton(digit);
}

export async function enterWrongPins(attemptCount) {
  for (let attempt = 0; attempt < attemptCount; attempt += 1) await enterPin(WRONG_PIN);
}

export async function renderUnlockedApp(options) {
  const context = await renderLockedApp(options);
  await enterPin(PIN);
  return context;
}

export async function stayInBackground({ appLifecycle, clock }, durationMs) {
  await simulateEvent(() => appLifecycle.setState('background'));
  clock.advance(durationMs);
  await simulateEvent(() => appLifecycle.setState('active'));
}

export function isLockScreenShown() {
  return (
    screen.queryByText('Pennyfern is locked') !== null ||
    screen.queryByText('Enter your PIN') !== null
  );
}
