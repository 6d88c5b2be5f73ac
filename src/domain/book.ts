import type { ContactData } from './contact';
import { MAX_BOOK_NAME_LENGTH } from './limits';
import { collapseWhitespace, sanitizeText, truncateText } from './text';

export type BookSource = 'created' | 'imported' | 'received' | 'restored';

export interface AddressBook {
  id: string;
  name: string;
  isLocal: boolean;
  source: BookSource;
  /** Selects the cover color. */
  coverIndex: number;
  /** Increases with every change to the book's contacts or groups. */
  revision: number;
  /** Excludes contacts in Trash. */
  contactCount: number;
  createdAt: number;
  updatedAt: number;
}

/** A contact outside the database. Only snapshots carry `id` and `isReminderEnabled`; only files carry `photoBytes`. */
export interface PortableContact extends ContactData {
  id?: string;
  isReminderEnabled?: boolean;
  photoBytes?: Uint8Array;
}

/** A book outside the database: the content of a file, a package or a snapshot. */
export interface BookContent<TContact extends PortableContact = PortableContact> {
  name: string;
  contacts: TContact[];
  /** Group names. It must list the groups without members, and may list the others. */
  groups: string[];
}

/** The contacts that a bulk action applies to. */
export type ContactScope =
  | { kind: 'book'; bookId: string }
  | { kind: 'group'; bookId: string; groupId: string }
  | { kind: 'selection'; bookId: string; contactIds: string[] };

export function normalizeBookName(name: string): string {
  return truncateText(collapseWhitespace(sanitizeText(name)), MAX_BOOK_NAME_LENGTH);
}
