import { splitIntoBatches } from '../domain/collections';
import { LIST_FIELD_NAMES, TEXT_FIELD_NAMES, type Contact } from '../domain/contact';
import { throwIfCancelled, yieldIfDue, type JobOptions } from '../domain/jobs';
import { ADDRESS_KIND, COLUMN_BY_TEXT_FIELD, KIND_BY_LIST_FIELD } from './contactColumns';
import type { SqlReader } from './database';

const READ_BATCH_SIZE = 1000;

function selectEntries(kind: string, entryExpression: string): string {
  return `(SELECT json_group_array(${entryExpression} ORDER BY position) FROM contact_fields AS field
    WHERE contact_id = contacts.id AND kind = '${kind}')`;
}

/** Builds each `Contact` as one JSON value, which crosses the native bridge faster than thirty columns. */
const CONTACT_JSON = `json_object(
  'id', contacts.id, 'bookId', book_id, 'updatedAt', updated_at, 'deletedAt', deleted_at,
  'birthday', birthday, 'photoHash', photo_hash,
  'isFavorite', json(iif(is_favorite, 'true', 'false')),
  'isReminderEnabled', json(iif(is_reminder_enabled, 'true', 'false')),
  ${TEXT_FIELD_NAMES.map((name) => `'${name}', ${COLUMN_BY_TEXT_FIELD[name]}`).join(', ')},
  ${LIST_FIELD_NAMES.map((name) => `'${name}', ${selectEntries(KIND_BY_LIST_FIELD[name], "json_object('label', label, 'value', field.value)")}`).join(', ')},
  'addresses', ${selectEntries(ADDRESS_KIND, "json_set(field.value, '$.label', label)")},
  'groups', (SELECT json_group_array(name ORDER BY name_key)
    FROM group_members JOIN contact_groups ON contact_groups.id = group_id
    WHERE contact_id = contacts.id AND contact_groups.deleted_at IS NULL))`;

/** Returns whole contacts in the order of `contactIds`, including those in Trash. Unknown ids are skipped. */
export async function readContacts(
  reader: SqlReader,
  contactIds: readonly string[],
  { signal, onProgress }: JobOptions = {},
): Promise<Contact[]> {
  const contacts: Contact[] = [];
  for (const batchIds of splitIntoBatches(contactIds, READ_BATCH_SIZE)) {
    if (contacts.length > 0) await yieldIfDue();
    throwIfCancelled(signal);
    const rows = await reader.queryRows<{ contactJson: string }>(
      `SELECT ${CONTACT_JSON} AS contactJson
       FROM json_each(?) AS requested CROSS JOIN contacts ON contacts.id = requested.value ORDER BY requested.key`,
      [JSON.stringify(batchIds)],
    );
    for (const row of rows) contacts.push(JSON.parse(row.contactJson) as Contact);
    onProgress?.(contacts.length, contactIds.length);
  }
  return contacts;
}

/** Returns null when the contact does not exist or is in Trash. */
export async function findContact(reader: SqlReader, contactId: string): Promise<Contact | null> {
  const [contact] = await readContacts(reader, [contactId]);
  return contact?.deletedAt === null ? contact : null;
}
