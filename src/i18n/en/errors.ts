export const errors = {
  unexpected: 'Something went wrong and nothing was changed. Please try again.',
  notFound: 'This item no longer exists.',
  storageFull: 'Your phone is out of storage. Free up some space, then try again.',
  databaseCorrupt: 'The file that holds your records is damaged.',
  databaseNewer: 'Your records were saved by a newer version of Pennyfern.',
  totalTooLarge: 'This would take your total past the largest figure Pennyfern can keep exactly.',
};
