import type { AppLifecycle } from '../../src/adapters/appLifecycle';
import { nativeAppLifecycle } from '../../src/adapters/expo/nativeAppLifecycle';
import { createBackPressDispatcher } from '../backPressDispatcher';

const { subscribeToBackPress, pressBack } = createBackPressDispatcher();

// Escape stands in for Android's Back button.
document.addEventListener('keyup', (event) => event.key === 'Escape' && pressBack());

export const browserAppLifecycle: AppLifecycle = {
  subscribeToState: nativeAppLifecycle.subscribeToState,
  subscribeToBackPress,
  openSystemSettings: async () => window.alert('A phone opens its system settings here.'),
};
