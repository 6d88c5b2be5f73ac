export const books = {
  bookCount_one: '{{count, number}} book',
  bookCount_other: '{{count, number}} books',
  noBooks: 'No books yet',
  localBadge: 'On this phone',
  newBook: 'New book',
  bookName: 'Book name',
  importFile: 'Import file',
  renameTitle: 'Rename book',
  duplicateTitle: 'Duplicate book',
  duplicating: 'Duplicating “{{name}}”',
  deleteMessage_one:
    'It holds {{count, number}} contact. A snapshot is saved first, so you can restore it from Backups.',
  deleteMessage_other:
    'It holds {{count, number}} contacts. A snapshot is saved first, so you can restore it from Backups.',
  localNotDeletable: 'The local book can’t be deleted.',
  setAsLocal: 'Set as local',
  setAsLocalHint: 'Make this book the phone’s contacts.',
  setAsLocalDisabled: 'Needs access to all of this phone’s contacts.',
  welcome: {
    title: 'Welcome to Cardshelf',
    message: 'All your address books on one shelf.',
    books: { title: 'A book for every circle', message: 'Keep work, family and clubs apart.' },
    transfer: { title: 'Straight to another phone', message: 'No account, no cloud, no internet.' },
    safety: { title: 'Always a way back', message: 'Trash and snapshots undo a mistake.' },
    permission:
      'Next, your phone asks about contacts. They become your first book, and Cardshelf changes them only when you confirm.',
  },
  importing: {
    title: 'Bringing in your contacts',
    message: 'Names and numbers come first. Photos follow while you look around.',
  },
  newPhone: { title: 'Moving from another phone?', message: 'Receive its contacts here, with no internet.' },
  importFailedTitle: 'Couldn’t read this phone’s contacts',
  denied: {
    message: 'Cardshelf can’t see this phone’s contacts. Allow access to bring them in, or start with an empty book.',
    allow: 'Allow access in Settings',
  },
  banner: {
    undetermined: 'Allow access to this phone’s contacts to bring them in and to set a book as local.',
    denied: 'Cardshelf can’t see this phone’s contacts, so syncing and “Set as local” are off.',
    limited: 'Only some of this phone’s contacts are shared with Cardshelf. Writing to the phone needs full access.',
    syncFailed: 'Couldn’t get the latest from this phone’s contacts. Your books are safe.',
  },
  empty: {
    title: 'Start your first book',
    message: 'Keep work, family and club contacts apart, each in its own book.',
    create: 'Create an empty book',
  },
} as const;
