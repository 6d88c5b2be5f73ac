import { splitIntoBatches } from '../domain/collections';
import { LIST_FIELD_NAMES, TEXT_FIELD_NAMES, type ContactRecord } from '../domain/contact';
import { getGroupNameKey, normalizeGroupNames } from '../domain/group';
import { forEachWithYield, type JobOptions } from '../domain/jobs';
import { computeListKeys } from '../domain/listKeys';
import { summarizeContact } from '../domain/names';
import { normalizeContact } from '../domain/normalizeContact';
import { ADDRESS_KIND, COLUMN_BY_TEXT_FIELD, KIND_BY_LIST_FIELD } from './contactColumns';

const WRITE_BATCH_SIZE = 500;

/** The columns of a contact row, in the order of `toContactRow`. */
export const CONTACT_ROW_COLUMNS = [
  'id',
  'birthday',
  'photo_hash',
  'is_favorite',
  'is_reminder_enabled',
  'display_name',
  'subtitle',
  'is_company',
  'section_index',
  'sort_key',
  'search_key',
  ...TEXT_FIELD_NAMES.map((fieldName) => COLUMN_BY_TEXT_FIELD[fieldName]),
];

type JsonRow = (string | number | boolean | null)[];

/** Each property is a JSON array that one statement binds as one parameter. */
export interface ContactBatch {
  contactIds: string;
  contactRows: string;
  fieldRows: string;
  memberRows: string;
}

export interface PreparedContacts {
  batches: ContactBatch[];
  groupNames: string[];
}

function toContactRow(contact: ContactRecord): JsonRow {
  const { displayName, subtitle, isCompany } = summarizeContact(contact);
  const { sectionIndex, sortKey, searchKey } = computeListKeys(contact);
  return [
    contact.id,
    contact.birthday,
    contact.photoHash,
    contact.isFavorite,
    contact.isReminderEnabled,
    displayName,
    subtitle,
    isCompany,
    sectionIndex,
    sortKey,
    searchKey,
    ...TEXT_FIELD_NAMES.map((fieldName) => contact[fieldName]),
  ];
}

function toFieldRows(contact: ContactRecord): JsonRow[] {
  const rows: JsonRow[] = [];
  for (const fieldName of LIST_FIELD_NAMES) {
    for (const { label, value } of contact[fieldName]) {
      rows.push([contact.id, rows.length, KIND_BY_LIST_FIELD[fieldName], label, value]);
    }
  }
  for (const { label, ...parts } of contact.addresses) {
    rows.push([contact.id, rows.length, ADDRESS_KIND, label, JSON.stringify(parts)]);
  }
  return rows;
}

/** Normalizes `records` and computes their keys for `writeContacts`. Call it before the transaction begins. */
export async function prepareContacts(
  records: readonly ContactRecord[],
  { signal, onProgress }: JobOptions = {},
): Promise<PreparedContacts> {
  const batches: ContactBatch[] = [];
  const groupNames = new Set<string>();
  for (const batchRecords of splitIntoBatches(records, WRITE_BATCH_SIZE)) {
    const contactRows: JsonRow[] = [];
    const fieldRows: JsonRow[][] = [];
    const memberRows: JsonRow[] = [];
    const addRecord = (record: ContactRecord): void => {
      const contact = { ...normalizeContact(record), id: record.id, isReminderEnabled: record.isReminderEnabled };
      contactRows.push(toContactRow(contact));
      fieldRows.push(toFieldRows(contact));
      for (const groupName of contact.groups) {
        groupNames.add(groupName);
        memberRows.push([contact.id, getGroupNameKey(groupName)]);
      }
    };
    await forEachWithYield(batchRecords, addRecord, { signal });
    batches.push({
      contactIds: JSON.stringify(batchRecords.map((record) => record.id)),
      contactRows: JSON.stringify(contactRows),
      fieldRows: JSON.stringify(fieldRows.flat()),
      memberRows: JSON.stringify(memberRows),
    });
    onProgress?.(Math.min(batches.length * WRITE_BATCH_SIZE, records.length), records.length);
  }
  return { batches, groupNames: normalizeGroupNames([...groupNames]) };
}
