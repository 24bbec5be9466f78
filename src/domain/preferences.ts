import type { Timestamp } from './dates';
import { DEFAULT_PAYMENT_METHOD_ID } from './paymentMethod';

export const THEME_MODES = ['system', 'light', 'dark'] as const;
export type ThemeMode = (typeof THEME_MODES)[number];

/** Device settings. They are persisted outside the record database. */
export interface Preferences {
  themeMode: ThemeMode;
  /** `#RRGGBB`. */
  accentColor: string;
  areAmountsHidden: boolean;
  lastPaymentMethodId: string;
  areNotificationsEnabled: boolean;
  isLockEnabled: boolean;
  isBiometricEnabled: boolean;
  lastBackupAt: Timestamp | null;
  backupReminderDismissedAt: Timestamp | null;
}

export const DEFAULT_PREFERENCES: Preferences = {
  themeMode: 'system',
  accentColor: '#10B981',
  areAmountsHidden: false,
  lastPaymentMethodId: DEFAULT_PAYMENT_METHOD_ID,
  areNotificationsEnabled: false,
  isLockEnabled: false,
  isBiometricEnabled: false,
  lastBackupAt: null,
  backupReminderDismissedAt: null,
};
