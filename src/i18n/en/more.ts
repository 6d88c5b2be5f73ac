export const more = {
  subtitle: 'Tools for {{name}}',
  subtitleWithoutBook: 'Backups and settings',
  birthdayCount: '{{count, number}} coming up',
  noBirthdays: 'None coming up',
  duplicateCount: '{{count, number}} to review',
  noDuplicates: 'None found',
  findDuplicates: 'Find and merge',
  printLayouts: 'List or cards',
  receivedCaption: 'From other devices',
  unreadCount: '{{count, number}} new',
  noTrashItems: 'Empty',
  settingsCaption: 'Protection, reminders, appearance',
} as const;
