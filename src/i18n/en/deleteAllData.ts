export const deleteAllData = {
  row: 'Delete all data',
  rowDescription: 'Erase every record from this phone',
  title: 'Delete all data?',
  message:
    'This erases every record and receipt on this phone, your PIN and your reminders, and signs you out. It cannot be undone. Backups in Google Drive remain.',
  confirm: 'Delete everything',
  backUpFirst: 'Save a backup first',
  incomplete: 'Your records were deleted, but some files or settings were not. Please try again.',
  deleting: 'Deleting your data',
  done: 'All data deleted',
};
