export const recovery = {
  corrupt: {
    title: 'Your records can’t be opened',
    message: 'The file that holds them is damaged. Pennyfern has left it exactly as it is.',
  },
  newer: {
    title: 'Update Pennyfern to continue',
    message:
      'Your records are safe. They were saved by a newer version, so they need an update to open.',
  },
  unknown: {
    title: 'Your records didn’t open',
    message: 'Nothing has been deleted. Try again, or restart your phone if this keeps happening.',
  },
  storageFullTitle: 'No room to open your records',
  optionsTitle: 'Other options',
  restoreDescription: 'Choose a backup file you saved earlier',
  share: 'Share the database file',
  shareDescription: 'Keep a copy, or send it to someone who can repair it',
  startFresh: {
    label: 'Start fresh',
    description: 'Begin again, or restore from Google Drive afterwards',
    title: 'Start fresh?',
    message:
      'Pennyfern will start with no records. The old file and its receipts are kept aside on this phone, but the app won’t show them. Share the file first if you want a copy.',
  },
};
