export { BackupReminder } from './BackupReminder';
export { BackupSection } from './BackupSection';
export { RestoreFromFileButton } from './RestoreFromFileButton';
