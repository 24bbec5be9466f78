import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

import type { ScreenCaptureGuard } from '../../security/securityAdapters';

const FULL_BLUR_INTENSITY = 1;

export const expoScreenCaptureGuard: ScreenCaptureGuard = {
  setEnabled(isEnabled) {
    // Android blanks the app switcher only through FLAG_SECURE, which also blocks screenshots.
    if (Platform.OS === 'android') {
      return isEnabled ? preventScreenCaptureAsync() : allowScreenCaptureAsync();
    }
    return isEnabled
      ? enableAppSwitcherProtectionAsync(FULL_BLUR_INTENSITY)
      : disableAppSwitcherProtectionAsync();
  },
};
