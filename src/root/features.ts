import type { ComponentType } from 'react';
import { backupsFeature } from '../features/backups';
import { birthdaysFeature } from '../features/birthdays';
import { booksFeature } from '../features/books';
import { contactsFeature } from '../features/contacts';
import { deviceContactsFeature } from '../features/deviceContacts';
import { duplicatesFeature } from '../features/duplicates';
import { fileImportFeature } from '../features/fileImport';
import { groupsFeature } from '../features/groups';
import { mergeFeature } from '../features/merge';
import { messagesFeature } from '../features/messages';
import { moreFeature } from '../features/more';
import { printFeature } from '../features/print';
import { receivedFeature } from '../features/received';
import { searchFeature } from '../features/search';
import { settingsFeature } from '../features/settings';
import { transferFeature } from '../features/transfer';
import { trashFeature } from '../features/trash';
import type { Feature } from '../navigation/feature';

export const FEATURES: readonly Feature[] = [
  backupsFeature,
  birthdaysFeature,
  booksFeature,
  contactsFeature,
  deviceContactsFeature,
  duplicatesFeature,
  fileImportFeature,
  groupsFeature,
  mergeFeature,
  messagesFeature,
  moreFeature,
  printFeature,
  receivedFeature,
  searchFeature,
  settingsFeature,
  transferFeature,
  trashFeature,
];

/** Returns `[routeName, component]` pairs. The `Feature` type has already checked each component against its route. */
export function listScreens(kind: 'tabScreens' | 'flowScreens'): [string, ComponentType][] {
  return FEATURES.flatMap((feature) => Object.entries(feature[kind] ?? {}) as [string, ComponentType][]);
}
