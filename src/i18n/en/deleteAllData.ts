export const deleteAllData = {
  row: 'Delete all data',
  rowDescription: 'Erase every record from this phone',
  title: 'Delete all data?',
  message:
    'This erases every record and receipt on this phone, your PIN and your reminders, and signs you out. It cannot be undone. Backups in Google Drive remain.',
  confirm: 'Delete everything',
  done: 'All data deleted',
};
