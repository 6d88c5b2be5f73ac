import { LIST_FIELD_NAMES, TEXT_FIELD_NAMES, type Contact, type PostalAddress } from '../domain/contact';
import type { JobOptions } from '../domain/jobs';
import { ADDRESS_KIND, COLUMN_BY_TEXT_FIELD, KIND_BY_LIST_FIELD } from './contactColumns';
import type { SqlReader } from './database';
import { queryContactJson } from './queries';
import { toJsonBoolean } from './rows';

type StoredEntry = [kind: string, label: string, value: string];

/** Builds each contact as one JSON value, which crosses the native bridge faster than thirty columns. */
const CONTACT_JSON = `json_object(
  'id', contacts.id, 'bookId', book_id, 'updatedAt', updated_at, 'deletedAt', deleted_at,
  'birthday', birthday, 'photoHash', photo_hash,
  'isFavorite', ${toJsonBoolean('is_favorite')}, 'isReminderEnabled', ${toJsonBoolean('is_reminder_enabled')},
  ${TEXT_FIELD_NAMES.map((name) => `'${name}', ${COLUMN_BY_TEXT_FIELD[name]}`).join(', ')},
  ${LIST_FIELD_NAMES.map((name) => `'${name}', json_array()`).join(', ')}, 'addresses', json_array(),
  'groups', (SELECT json_group_array(name ORDER BY name_key)
    FROM group_members JOIN contact_groups ON contact_groups.id = group_id
    WHERE contact_id = contacts.id AND contact_groups.deleted_at IS NULL))`;

/** One subquery reads the entries of all lists, which `CONTACT_JSON` leaves empty. */
const ENTRIES_JSON = `(SELECT json_group_array(json_array(kind, label, field.value) ORDER BY position)
  FROM contact_fields AS field WHERE contact_id = contacts.id)`;

const ROW_JSON = `json_array(${CONTACT_JSON}, ${ENTRIES_JSON})`;

const LIST_FIELD_BY_KIND = new Map(LIST_FIELD_NAMES.map((fieldName) => [KIND_BY_LIST_FIELD[fieldName], fieldName]));

function parseContactRow(rowJson: string): Contact {
  const [contact, entries] = JSON.parse(rowJson) as [Contact, StoredEntry[]];
  for (const [kind, label, value] of entries) {
    const fieldName = LIST_FIELD_BY_KIND.get(kind);
    if (fieldName) contact[fieldName].push({ label, value });
    if (kind === ADDRESS_KIND) contact.addresses.push({ ...(JSON.parse(value) as PostalAddress), label });
  }
  return contact;
}

/** Returns whole contacts in the order of `contactIds`, including those in Trash. Unknown ids are skipped. */
export function readContacts(
  reader: SqlReader,
  contactIds: readonly string[],
  options?: JobOptions,
): Promise<Contact[]> {
  return queryContactJson(reader, contactIds, { expression: ROW_JSON, parseJson: parseContactRow }, options);
}

/** Returns null when the contact does not exist or is in Trash. */
export async function findContact(reader: SqlReader, contactId: string): Promise<Contact | null> {
  const [contact] = await readContacts(reader, [contactId]);
  return contact?.deletedAt === null ? contact : null;
}
