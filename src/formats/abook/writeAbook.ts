import { toBase64 } from '@exodus/bytes/base64.js';
import type { BookContent, PortableContact } from '../../domain/book';
import { splitIntoBatches } from '../../domain/collections';
import { LIST_FIELD_NAMES, TEXT_FIELD_NAMES } from '../../domain/contact';

export const ABOOK_CONTACT_SEPARATOR = ',\n';
export const ABOOK_FOOTER = '\n]}\n';

const CONTACTS_PER_CHUNK = 500;

/** Returns the start of a document, up to the opening bracket of `contacts`. */
export function serializeAbookHeader({ name, groups }: Omit<BookContent, 'contacts'>): string {
  return `{"format":"abook","version":1,"book":${JSON.stringify({ name, groups })},"contacts":[\n`;
}

/** Writes the required keys always, and each optional key only when it has a value. */
export function serializeAbookContact(contact: PortableContact): string {
  const { firstName, lastName, company, birthday, notes, phones, emails, groups } = contact;
  const entry: Record<string, unknown> = { firstName, lastName, company, birthday, notes, phones, emails, groups };
  for (const fieldName of TEXT_FIELD_NAMES) if (contact[fieldName] !== '') entry[fieldName] = contact[fieldName];
  for (const fieldName of LIST_FIELD_NAMES) if (contact[fieldName].length > 0) entry[fieldName] = contact[fieldName];
  if (contact.addresses.length > 0) entry.addresses = contact.addresses;
  if (contact.isFavorite) entry.isFavorite = true;
  if (contact.id) entry.id = contact.id;
  if (contact.isReminderEnabled) entry.isReminderEnabled = true;
  if (contact.photoBytes) entry.photo = toBase64(contact.photoBytes);
  else if (contact.photoHash) entry.photoHash = contact.photoHash;
  return JSON.stringify(entry);
}

/** Yields the document in chunks, so that the caller can write or compress it without holding all of the text. */
export function* serializeAbook(content: BookContent): Generator<string> {
  yield serializeAbookHeader(content);
  for (const [index, batch] of splitIntoBatches(content.contacts, CONTACTS_PER_CHUNK).entries()) {
    const entries = batch.map(serializeAbookContact).join(ABOOK_CONTACT_SEPARATOR);
    yield index === 0 ? entries : ABOOK_CONTACT_SEPARATOR + entries;
  }
  yield ABOOK_FOOTER;
}
