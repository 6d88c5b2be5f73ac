export const backups = {
  title: 'Backups',
  snapshots: 'Snapshots',
  deletedBook: '{{name}} (deleted)',
  missingBook: {
    title: 'This book is gone',
    message: 'It was deleted. You can restore it from Backups.',
    action: 'Open Backups',
  },
  status: {
    upToDate: 'Snapshots are up to date',
    changed_one: '{{count, number}} book has new changes',
    changed_other: '{{count, number}} books have new changes',
    latest: 'Last snapshot: {{time}}',
  },
  retention:
    'A book that changes gets a daily snapshot, and its newest {{limit, number}} are kept. All others stay until you delete them.',
  storageNotice: 'Snapshots live only on this phone. Export a copy in case the phone is lost or reset.',
  exportBook: 'Export a book',
  reasons: {
    manual: 'Saved by you',
    daily: 'Daily snapshot',
    beforeDelete: 'Before deleting',
    beforeRestore: 'Before restoring',
    beforeMerge: 'Before merging',
    beforeDeviceWrite: 'Phone’s contacts before an update',
  },
  create: {
    title: 'New snapshot',
    pickBook: 'Save a snapshot of',
    message: 'Saves “{{name}}” as it is now, so you can return to it later.',
    label: 'Label (optional)',
    progress: 'Saving a snapshot',
    done: 'Saved a snapshot of “{{name}}”',
  },
  restore: {
    hint: 'Put the book back as it was',
    deletedBookHint: 'Bring it back as a new book',
    title: 'Restore “{{name}}”?',
    message:
      'The book goes back to this snapshot’s {{restoredCount}}, and anyone added since moves to Trash. A snapshot of its current {{currentCount}} is saved first.',
    deletedBookMessage: 'This book was deleted. It comes back as a new book with {{restoredCount}}.',
    progress: 'Restoring “{{name}}”',
    done: 'Restored “{{name}}”',
  },
  merge: { hint: 'Bring contacts back and remove none', source: 'Snapshot of “{{name}}”' },
  exportHint: 'By e-mail, message or another app',
  delete: {
    title: 'Delete this snapshot?',
    message: 'You won’t be able to go back to it. The book itself stays as it is.',
    lastCopyMessage: 'This is the last snapshot of the deleted book “{{name}}”. Its contacts will be gone for good.',
    done: 'Snapshot deleted',
  },
  empty: {
    title: 'No snapshots yet',
    message: 'A snapshot saves a book on this phone, so you can go back to it. A book that changes gets one every day.',
  },
} as const;
