export const errors = {
  loadTitle: 'Couldn’t load this',
  startupTitle: 'Cardshelf couldn’t start',
  startupMessage: 'Your address books haven’t been touched. Try again, or restart your phone.',
  crashTitle: 'Something went wrong',
  crashMessage: 'Everything you saved is still here. Try again to go back to your books.',
  unexpected: 'That didn’t work. Your contacts are safe, so please try again.',
  diskFull: 'This phone is out of storage. Free up some space and try again.',
  bookChanged: 'The book changed in the meantime, so nothing was done. Please try again.',
  databaseTooNew:
    'Your address books were saved by a newer version of Cardshelf and haven’t been touched. Update the app to open them.',
  fileTooLarge: 'This is larger than 200 MB, the most Cardshelf can take at once.',
  invalidBackup: "This file isn't a valid address book backup",
  localBookProtected: 'The local book can’t be deleted. Set another book as local first.',
  notFound: 'This item no longer exists.',
  snapshotFailed: 'Couldn’t save a snapshot, so nothing was changed. Check your free storage and try again.',
  tooManyContacts: 'A book holds up to 100,000 contacts, so nothing was changed.',
} as const;
