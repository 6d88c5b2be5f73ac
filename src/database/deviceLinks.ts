import { splitIntoBatches } from '../domain/collections';
import {
  parseDeviceValues,
  pickDeviceValues,
  serializeDeviceValues,
  type DeviceFieldName,
  type DeviceLink,
} from '../domain/deviceSync/deviceContact';
import { yieldIfDue } from '../domain/jobs';
import type { SqlReader, Transaction } from './database';
import { queryIds } from './queries';
import { JSON_LIST } from './rows';

const BATCH_SIZE = 1000;

/** A link as it is stored. A sync compares the baselines as text, and parses only the rows that changed. */
export interface LinkRow {
  contactId: string;
  deviceContactId: string;
  isDirty: number;
  photoHash: string | null;
  photoFingerprint: string | null;
  appBaseline: string;
  deviceBaseline: string;
}

const LINK_COLUMNS = `contact_id AS contactId, device_contact_id AS deviceContactId, is_dirty AS isDirty,
  photo_hash AS photoHash, photo_fingerprint AS photoFingerprint, app_baseline AS appBaseline,
  device_baseline AS deviceBaseline`;

export function toLinkRow(link: DeviceLink): LinkRow {
  return {
    contactId: link.contactId,
    deviceContactId: link.deviceContactId,
    isDirty: Number(link.isDirty),
    photoHash: link.appBaseline.photoHash,
    photoFingerprint: link.photoFingerprint,
    appBaseline: serializeDeviceValues(link.appBaseline),
    deviceBaseline: serializeDeviceValues(link.deviceBaseline),
  };
}

export function parseLinkRow({ photoHash, ...row }: LinkRow, fieldNames: readonly DeviceFieldName[]): DeviceLink {
  return {
    ...row,
    isDirty: row.isDirty === 1,
    appBaseline: { ...pickDeviceValues(parseDeviceValues(row.appBaseline), fieldNames), photoHash },
    deviceBaseline: pickDeviceValues(parseDeviceValues(row.deviceBaseline), fieldNames),
  };
}

export async function listLinkRows(reader: SqlReader, filter: 'all' | 'dirty'): Promise<LinkRow[]> {
  const rows: LinkRow[] = [];
  for (;;) {
    const batch = await reader.queryRows<LinkRow>(
      `SELECT ${LINK_COLUMNS} FROM device_links WHERE contact_id > ? ${filter === 'dirty' ? 'AND is_dirty = 1' : ''}
       ORDER BY contact_id LIMIT ${BATCH_SIZE}`,
      [rows.at(-1)?.contactId ?? ''],
    );
    for (const row of batch) rows.push(row);
    if (batch.length < BATCH_SIZE) return rows;
    await yieldIfDue();
  }
}

export async function countLinks(reader: SqlReader): Promise<number> {
  const [row] = await reader.queryRows<{ linkCount: number }>('SELECT count(*) AS linkCount FROM device_links');
  return row?.linkCount ?? 0;
}

/** Inserts each of `rows`, or replaces the link that has its `contactId`. Call it after writing the contacts. */
export async function writeLinkRows(transaction: Transaction, rows: readonly LinkRow[]): Promise<void> {
  for (const batch of splitIntoBatches(rows, BATCH_SIZE)) {
    await yieldIfDue();
    await transaction.executeStatement(
      `REPLACE INTO device_links
         (contact_id, device_contact_id, is_dirty, photo_hash, photo_fingerprint, app_baseline, device_baseline)
       SELECT value ->> 'contactId', value ->> 'deviceContactId', value ->> 'isDirty', value ->> 'photoHash',
         value ->> 'photoFingerprint', value ->> 'appBaseline', value ->> 'deviceBaseline'
       FROM json_each(?)`,
      [JSON.stringify(batch)],
    );
  }
}

export async function deleteLinks(transaction: Transaction, contactIds: readonly string[]): Promise<void> {
  await transaction.executeStatement(`DELETE FROM device_links WHERE contact_id IN ${JSON_LIST}`, [
    JSON.stringify(contactIds),
  ]);
}

/** Deletes the links that have no live contact in `bookId`. */
export async function deletePendingRemovals(transaction: Transaction, bookId: string): Promise<void> {
  await transaction.executeStatement(
    `DELETE FROM device_links WHERE is_dirty = 1
       AND NOT EXISTS (SELECT 1 FROM contacts WHERE id = contact_id AND +book_id = ? AND deleted_at IS NULL)`,
    [bookId],
  );
}

export async function deleteAllLinks(transaction: Transaction): Promise<void> {
  await transaction.executeStatement('DELETE FROM device_links');
}

/** Returns the unlinked contacts of `bookId` that are live, or that a sync moved to Trash. */
export function listLinkableContactIds(reader: SqlReader, bookId: string): Promise<string[]> {
  return queryIds(
    reader,
    `SELECT id FROM contacts WHERE book_id = ? AND id NOT IN (SELECT contact_id FROM device_links)
       AND (deleted_at IS NULL
         OR deleted_at = (SELECT trashed.deleted_at FROM contacts_trashed_by_sync AS trashed WHERE contact_id = id))`,
    [bookId],
  );
}

/** `time` must be the `deletedAt` of the contacts. */
export async function markTrashedBySync(
  transaction: Transaction,
  contactIds: readonly string[],
  time: number,
): Promise<void> {
  await transaction.executeStatement(
    'REPLACE INTO contacts_trashed_by_sync (deleted_at, contact_id) SELECT ?, value FROM json_each(?)',
    [time, JSON.stringify(contactIds)],
  );
}
