import { backups } from './backups';
import { birthdays } from './birthdays';
import { books } from './books';
import { common } from './common';
import { contactList } from './contactList';
import { contacts } from './contacts';
import { deletion } from './deletion';
import { deviceContacts } from './deviceContacts';
import { duplicates } from './duplicates';
import { editor } from './editor';
import { errors } from './errors';
import { fields } from './fields';
import { fileExport } from './fileExport';
import { fileImport } from './fileImport';
import { groups } from './groups';
import { merge } from './merge';
import { messages } from './messages';
import { more } from './more';
import { print } from './print';
import { received } from './received';
import { search } from './search';
import { selection } from './selection';
import { settings } from './settings';
import { transfer } from './transfer';
import { trash } from './trash';

export const en = {
  backups,
  birthdays,
  books,
  common,
  contactList,
  contacts,
  deletion,
  deviceContacts,
  duplicates,
  editor,
  errors,
  fields,
  fileExport,
  fileImport,
  groups,
  merge,
  messages,
  more,
  print,
  received,
  search,
  selection,
  settings,
  transfer,
  trash,
};
