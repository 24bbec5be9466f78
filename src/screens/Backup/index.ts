export { BackupReminder } from './BackupReminder';
export { BackupSection } from './BackupSection';
export { useRestore } from './hooks/useRestore';
export { useSaveBackupFile } from './hooks/useSaveBackupFile';
export { RestoreFromFileButton } from './RestoreFromFileButton';
