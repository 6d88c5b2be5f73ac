export const selection = {
  addToGroup: 'Add to group',
  message: 'Message',
  moreActions: 'More actions',
  merge: 'Merge into one contact',
  needsOne: 'Select at least one contact.',
  needsMergeableCount: 'Select 2 to {{limit, number}} contacts.',
  move: {
    action: 'Move to another book',
    pickerTitle: 'Move to',
    progress: 'Moving contacts',
    done_one: 'Moved {{count, number}} contact to “{{name}}”',
    done_other: 'Moved {{count, number}} contacts to “{{name}}”',
  },
  copy: {
    action: 'Copy to another book',
    pickerTitle: 'Copy to',
    progress: 'Copying contacts',
    done_one: 'Copied {{count, number}} contact to “{{name}}”',
    done_other: 'Copied {{count, number}} contacts to “{{name}}”',
  },
} as const;
