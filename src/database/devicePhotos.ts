import type { SqlReader, Transaction } from './database';
import type { LinkRow } from './deviceLinks';
import { JSON_LIST } from './rows';

type PhotoLink = Pick<LinkRow, 'contactId' | 'deviceContactId' | 'photoFingerprint'>;

export type DevicePhoto = Pick<LinkRow, 'contactId' | 'photoHash' | 'photoFingerprint'>;

/** Returns, in list order, the links of the live contacts of `bookId` whose device contact has or had a photo. */
export function listPhotoLinks(
  reader: SqlReader,
  bookId: string,
  deviceIdsWithPhoto: readonly string[],
): Promise<PhotoLink[]> {
  return reader.queryRows(
    `SELECT contact_id AS contactId, device_contact_id AS deviceContactId, photo_fingerprint AS photoFingerprint
     FROM contacts JOIN device_links ON contact_id = id WHERE book_id = ? AND deleted_at IS NULL
       AND (photo_fingerprint IS NOT NULL OR device_contact_id IN ${JSON_LIST})
     ORDER BY section_index, sort_key`,
    [bookId, JSON.stringify(deviceIdsWithPhoto)],
  );
}

/**
 * Makes each of `photos` the baseline of its link, and the photo of its contact unless the user changed that in the app.
 * Returns the number of contacts that changed. The caller records the book change.
 */
export async function writeDevicePhotos(transaction: Transaction, photos: readonly DevicePhoto[]): Promise<number> {
  const photosJson = JSON.stringify(photos);
  const changedContactCount = await transaction.executeStatement(
    `UPDATE contacts SET photo_hash = photo.value ->> 'photoHash' FROM json_each(?) AS photo
     WHERE contacts.id = photo.value ->> 'contactId' AND photo_hash IS NOT photo.value ->> 'photoHash'
       AND photo_hash IS (SELECT device_links.photo_hash FROM device_links WHERE contact_id = contacts.id)`,
    [photosJson],
  );
  await transaction.executeStatement(
    `UPDATE device_links
     SET photo_hash = photo.value ->> 'photoHash', photo_fingerprint = photo.value ->> 'photoFingerprint'
     FROM json_each(?) AS photo WHERE contact_id = photo.value ->> 'contactId'`,
    [photosJson],
  );
  return changedContactCount;
}
