import type { BackupSettings } from '../../../domain/backup/backupDocument';
import { usePreference } from '../../../store/hooks';

export function useBackupSettings(): BackupSettings {
  return { themeMode: usePreference('themeMode'), accentColor: usePreference('accentColor') };
}
