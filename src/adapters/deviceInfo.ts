export interface DeviceInfo {
  appVersion: string;
  /** BCP 47, for number formats. */
  languageTag: string;
  regionCode: string | null;
  currencyCode: string | null;
  /** 0 is Sunday, 1 is Monday. */
  firstWeekdayIndex: number;
}
