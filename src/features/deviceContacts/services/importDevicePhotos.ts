import { findLocalBook, recordBookChange } from '../../../database/books';
import { listPhotoLinks, writeDevicePhotos, type DevicePhoto } from '../../../database/devicePhotos';
import { splitIntoBatches } from '../../../domain/collections';
import { throwIfCancelled, yieldIfDue } from '../../../domain/jobs';
import type { ServiceContext } from '../../../services/context';
import { storePhoto } from '../../../services/photos';

const PHOTOS_PER_COMMIT = 100;

/** Returns null when the photo cannot be read. Its fingerprint then stays unrecorded, so the next sync retries. */
async function storeDevicePhoto(
  context: ServiceContext,
  { contactId, deviceContactId }: { contactId: string; deviceContactId: string },
  photoFingerprint: string | null,
): Promise<DevicePhoto | null> {
  if (photoFingerprint === null) return { contactId, photoFingerprint, photoHash: null };
  const bytes = await context.deviceContacts.readPhoto(deviceContactId).catch(() => null);
  return bytes && { contactId, photoFingerprint, photoHash: await storePhoto(context, bytes) };
}

/** Copies the photos that changed on the device into the local book. It commits in batches, and resumes after the last. */
export async function importDevicePhotos(context: ServiceContext, signal?: AbortSignal): Promise<void> {
  const { database, deviceContacts, system } = context;
  const book = await findLocalBook(database);
  if (!book) return;
  const fingerprintById = await deviceContacts.listPhotoFingerprints();
  const deviceIdsWithPhoto = [...fingerprintById.keys()].filter((id) => fingerprintById.get(id));
  const changedLinks = (await listPhotoLinks(database, book.id, deviceIdsWithPhoto)).filter((link) => {
    const fingerprint = fingerprintById.get(link.deviceContactId);
    // A contact that limited access hides has no entry.
    return fingerprint !== undefined && fingerprint !== link.photoFingerprint;
  });

  for (const links of splitIntoBatches(changedLinks, PHOTOS_PER_COMMIT)) {
    throwIfCancelled(signal);
    const photos: DevicePhoto[] = [];
    for (const link of links) {
      const photo = await storeDevicePhoto(context, link, fingerprintById.get(link.deviceContactId) ?? null);
      if (photo) photos.push(photo);
      await yieldIfDue();
    }
    if (photos.length === 0) continue;
    await database.runTransaction(async (transaction) => {
      const changedContactCount = await writeDevicePhotos(transaction, photos);
      if (changedContactCount > 0) await recordBookChange(transaction, book.id, system.getCurrentTime());
    });
  }
}
