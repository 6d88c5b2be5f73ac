export const deletion = {
  title_one: 'Delete {{count, number}} contact?',
  title_other: 'Delete {{count, number}} contacts?',
  namedTitle: 'Delete {{name}}?',
  message_one: 'The contact stays in Trash for {{dayCount, number}} days.',
  message_other: 'They stay in Trash for {{dayCount, number}} days.',
  typeCount: 'Type {{text}} to confirm.',
  countLabel: 'Number of contacts',
  done_one: 'Moved {{count, number}} contact to Trash',
  done_other: 'Moved {{count, number}} contacts to Trash',
} as const;
