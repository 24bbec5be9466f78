import { AppState, BackHandler, Linking } from 'react-native';

import type { AppLifecycle } from '../appLifecycle';

export const nativeAppLifecycle: AppLifecycle = {
  subscribeToState(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active' || state === 'inactive' || state === 'background') listener(state);
    });
    return () => subscription.remove();
  },
  subscribeToBackPress(handler) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', handler);
    return () => subscription.remove();
  },
  openSystemSettings: () => Linking.openSettings(),
};
