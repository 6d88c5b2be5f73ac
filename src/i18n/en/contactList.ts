export const contactList = {
  searchPlaceholder: 'Name, number or company',
  sectionIndex: 'Jump to letter',
  choose: 'Choose contacts',
  select: 'Select',
  showAll: 'Show all contacts',
  noMatches: {
    title: 'No matches',
    message: 'Nobody here matches “{{text}}”. Try fewer letters, or part of a number.',
  },
  noCandidates: { title: 'Nobody to choose', message: 'This book has no other contacts to pick from.' },
} as const;
