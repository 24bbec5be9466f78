import Constants from 'expo-constants';
import { getCalendars, getLocales } from 'expo-localization';

import type { DeviceInfo } from '../deviceInfo';

const MONDAY = 2;

export function readDeviceInfo(): DeviceInfo {
  const [{ languageTag, regionCode, currencyCode }] = getLocales();
  const [{ firstWeekday }] = getCalendars();
  return {
    appVersion: Constants.expoConfig?.version ?? '',
    languageTag,
    regionCode,
    currencyCode,
    // expo-localization numbers weekdays from 1, which is Sunday.
    firstWeekdayIndex: (firstWeekday ?? MONDAY) - 1,
  };
}
