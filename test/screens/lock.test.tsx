import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { loadPinState, savePin, verifyPin } from '../../src/services/pinService';
import { createFakeAdapters } from '../fakes/createFakeAdapters';
import {
  enterPin,
  enterWrongPins,
  isLockScreenShown,
  PIN,
  renderLockedApp,
  renderUnlockedApp,
  stayInBackground,
} from '../helpers/appLock';
import {
  fillField,
  launchApp,
  openDrawerItem,
  pressButton,
  renderApp,
  simulateEvent,
  toggleSwitch,
} from '../helpers/renderApp';

async function createPin(pin) {
  await enterPin(pin);
  await pressButton('Continue');
  await enterPin(pin);
}

describe('at launch', () => {
  test('no record is mounted before the unlock', async () => {
    await renderLockedApp();

    expect(screen.queryAllByText(/12\.50|Lunch/, { includeHiddenElements: true })).toEqual([]);
  });

  test('the correct PIN shows Home', async () => {
    await renderUnlockedApp();

    expect(screen.getByText('Lunch')).toBeOnTheScreen();
  });

  test('a wrong PIN shows the remaining tries', async () => {
    await renderLockedApp();

    await enterWrongPins(1);

    expect(screen.getByRole('alert')).toHaveTextContent('Wrong PIN. 4 tries left.');
  });

  test('a wrong PIN is announced to screen readers', async () => {
    await renderLockedApp();
    AccessibilityInfo.announceForAccessibility.mockClear();

    await enterWrongPins(1);

    expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([
      ['Wrong PIN. 4 tries left.'],
    ]);
  });

  test('the countdown continues after a restart', async () => {
    const context = await renderLockedApp();
    await enterWrongPins(5);
    context.clock.advance(10_000);

    await launchApp(context);

    expect(screen.getByRole('alert')).toHaveTextContent('Too many tries. Try again in 20 s.');
  });

  test('a secure storage read error keeps the app locked', async () => {
    await renderLockedApp({
      seed: ({ secureStorage }) =>
        (secureStorage.getItem = () => Promise.reject(new Error('keystore'))),
    });

    expect(screen.getByText('Your phone’s secure storage did not answer.')).toBeOnTheScreen();
  });

  test('a stored PIN locks the app when the preferences are lost', async () => {
    await renderLockedApp({ preferences: { isLockEnabled: false } });

    expect(isLockScreenShown()).toBe(true);
  });

  test('a PIN left in the keychain by an earlier installation is removed', async () => {
    const adapters = createFakeAdapters('2026-05-18T09:30');
    await savePin(adapters, PIN);

    await launchApp(adapters);

    expect(adapters.secureStorage.items.size).toBe(0);
  });

  test('a lock without a stored PIN offers a reset', async () => {
    await renderApp({ preferences: { isLockEnabled: true } });

    expect(screen.getByRole('button', { name: 'Choose a new PIN' })).toBeOnTheScreen();
  });
});

describe('on resume', () => {
  test.each([
    [60_000, false],
    [61_000, true],
    [-1, true],
  ])('after a clock change of %i ms, locked is %p', async (durationMs, expectedLock) => {
    const context = await renderUnlockedApp();

    await stayInBackground(context, durationMs);

    expect(isLockScreenShown()).toBe(expectedLock);
  });

  test('the app stays unlocked while the lock is off', async () => {
    const context = await renderApp();

    await stayInBackground(context, 120_000);

    expect(isLockScreenShown()).toBe(false);
  });

  test('records are covered while the app is inactive', async () => {
    const { appLifecycle } = await renderUnlockedApp();

    await simulateEvent(() => appLifecycle.setState('inactive'));

    expect(screen.queryByText('Lunch')).toBeNull();
  });

  test('the screen capture guard is on while the lock is on', async () => {
    const { screenCaptureGuard } = await renderUnlockedApp();

    expect(screenCaptureGuard.setEnabled).toHaveBeenLastCalledWith(true);
  });

  test('a half-filled form survives the lock', async () => {
    const context = await renderUnlockedApp();
    await pressButton('Add transaction');
    await fillField('Note', 'Half typed');

    await stayInBackground(context, 120_000);
    await enterPin(PIN);

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Half typed');
  });

  test.each([
    ['sheet', /^Currency:/, 'US Dollar'],
    ['dialog', 'Delete all data', 'Delete all data?'],
  ])('an open %s is unreachable under the lock', async (_, buttonName, text) => {
    const context = await renderUnlockedApp();
    await openDrawerItem('Settings');
    await pressButton(buttonName);
    screen.getByText(text);

    await stayInBackground(context, 120_000);

    expect(screen.queryByText(text)).toBeNull();
  });

  test('Android Back does not reach a sheet under the lock', async () => {
    const context = await renderUnlockedApp();
    await openDrawerItem('Settings');
    await pressButton(/^Currency:/);
    await stayInBackground(context, 120_000);

    await simulateEvent(context.appLifecycle.pressBack);
    await enterPin(PIN);

    expect(screen.getByText('US Dollar')).toBeOnTheScreen();
  });

  test('Android Back is consumed by the lock screen', async () => {
    const { appLifecycle } = await renderLockedApp();

    expect(appLifecycle.pressBack()).toBe(true);
  });
});

describe('with biometrics', () => {
  const preferences = { isBiometricEnabled: true };

  test('a success unlocks', async () => {
    await renderLockedApp({
      preferences,
      seed: (context) =>
        context.biometricAuthenticator.authenticateWithBiometrics.mockResolvedValue(true),
    });

    expect(screen.getByText('Lunch')).toBeOnTheScreen();
  });

  test('a cancel or a biometric lockout keeps the app locked', async () => {
    await renderLockedApp({ preferences });

    expect(isLockScreenShown()).toBe(true);
  });

  test('the prompt appears once per lock', async () => {
    const { appLifecycle, biometricAuthenticator } = await renderLockedApp({ preferences });

    await simulateEvent(() => appLifecycle.setState('inactive'));
    await simulateEvent(() => appLifecycle.setState('active'));

    expect(biometricAuthenticator.authenticateWithBiometrics).toHaveBeenCalledTimes(1);
  });
});

describe('Forgot PIN', () => {
  test('sets a new PIN after device authentication', async () => {
    const context = await renderLockedApp();
    context.biometricAuthenticator.authenticateWithDeviceLock.mockResolvedValue(true);

    await pressButton('Forgot PIN');
    await createPin('987654');

    expect(await verifyPin(context, '987654')).toBe(true);
  });

  test('keeps the app locked when device authentication fails', async () => {
    await renderLockedApp();

    await pressButton('Forgot PIN');

    expect(isLockScreenShown()).toBe(true);
  });

  test('erases all data on a device without a screen lock', async () => {
    const { biometricAuthenticator } = await renderLockedApp();
    biometricAuthenticator.getCapability.mockResolvedValue({
      hasBiometrics: false,
      hasDeviceLock: false,
    });

    await pressButton('Forgot PIN');
    await pressButton('Delete everything');

    expect(screen.getByText('Add your first transaction')).toBeOnTheScreen();
  });
});

describe('in Settings', () => {
  test('a new PIN locks the next launch', async () => {
    const context = await renderApp();
    await openDrawerItem('Settings');
    await toggleSwitch('App lock');
    await createPin('13579');

    await launchApp(context);

    expect(isLockScreenShown()).toBe(true);
  });

  test('a mismatching confirmation stores no PIN', async () => {
    const context = await renderApp();
    await openDrawerItem('Settings');
    await toggleSwitch('App lock');

    await enterPin('1234');
    await pressButton('Continue');
    await enterPin('1235');

    expect((await loadPinState(context)).pinLength).toBeNull();
  });

  test('changing the PIN replaces it after the current one', async () => {
    const context = await renderUnlockedApp();
    await openDrawerItem('Settings');
    await pressButton('Change PIN');

    await enterPin(PIN);
    await createPin('4444');

    expect(await verifyPin(context, '4444')).toBe(true);
  });

  test.each([
    [PIN, null],
    ['1111', 4],
  ])('turning the lock off with %s leaves pinLength %p', async (pin, expectedPinLength) => {
    const context = await renderUnlockedApp();
    await openDrawerItem('Settings');
    await toggleSwitch('App lock');

    await enterPin(pin);

    expect((await loadPinState(context)).pinLength).toBe(expectedPinLength);
  });
});
