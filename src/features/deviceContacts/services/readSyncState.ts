import { findLocalBook } from '../../../database/books';
import { readContacts } from '../../../database/contactReads';
import { listLinkableContactIds, listLinkRows, parseLinkRow, type LinkRow } from '../../../database/deviceLinks';
import { listOpenAdditions } from '../../../database/deviceWriteJournal';
import type { AddressBook } from '../../../domain/book';
import { serializeDeviceValues, type DeviceContact } from '../../../domain/deviceSync/deviceContact';
import type { SyncInput } from '../../../domain/deviceSync/planSync';
import { forEachWithYield, mapWithYield } from '../../../domain/jobs';
import type { ServiceContext } from '../../../services/context';

export type DeviceRead = Pick<SyncInput, 'deviceContacts' | 'hasFullAccess'>;

export interface SyncState {
  /** Null before the first import. */
  book: AddressBook | null;
  input: SyncInput;
  /** The stored form of `input.links`. */
  linkRows: LinkRow[];
}

/** Leaves out each device contact that is unchanged on both sides, together with its links. */
async function selectChanges(
  rows: readonly LinkRow[],
  deviceContacts: readonly DeviceContact[],
): Promise<{ linkRows: LinkRow[]; deviceContacts: DeviceContact[] }> {
  const deviceContactById = new Map(deviceContacts.map((contact) => [contact.deviceContactId, contact]));
  const unchangedIds = new Set(rows.map((row) => row.deviceContactId));
  await forEachWithYield(rows, ({ deviceContactId, isDirty, deviceBaseline }) => {
    const deviceContact = deviceContactById.get(deviceContactId);
    if (isDirty || !deviceContact || serializeDeviceValues(deviceContact) !== deviceBaseline) {
      unchangedIds.delete(deviceContactId);
    }
  });
  return {
    linkRows: rows.filter((row) => !unchangedIds.has(row.deviceContactId)),
    deviceContacts: deviceContacts.filter((contact) => !unchangedIds.has(contact.deviceContactId)),
  };
}

/** Reads the links and contacts that `planSync` needs for `deviceRead`. */
export async function readSyncState(context: ServiceContext, deviceRead: DeviceRead): Promise<SyncState> {
  const { database } = context;
  const { fieldNames } = context.deviceContacts;
  const book = await findLocalBook(database);
  const { linkRows, deviceContacts } = await selectChanges(
    await listLinkRows(database, 'all'),
    deviceRead.deviceContacts,
  );
  const linkedIds = linkRows.map((row) => row.contactId);
  const linkedContacts = await readContacts(database, linkedIds);
  const linkableIds = book && deviceContacts.length > 0 ? await listLinkableContactIds(database, book.id) : [];
  const linkableContacts = await readContacts(database, linkableIds);
  const input: SyncInput = {
    fieldNames,
    hasFullAccess: deviceRead.hasFullAccess,
    deviceContacts,
    links: await mapWithYield(linkRows, (row) => parseLinkRow(row, fieldNames)),
    contacts: [...linkedContacts, ...linkableContacts].filter(
      (contact) => contact.bookId === book?.id && contact.deletedAt === null,
    ),
    trashedContacts: linkableContacts.filter((contact) => contact.deletedAt !== null),
    journaledAdditions: await listOpenAdditions(database),
    createId: context.crypto.createUuid,
  };
  return { book, input, linkRows };
}
