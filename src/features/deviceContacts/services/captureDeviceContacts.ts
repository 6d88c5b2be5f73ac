import { readContacts } from '../../../database/contactReads';
import type { AddressBook } from '../../../domain/book';
import { createContactData } from '../../../domain/contact';
import { hasChangedFields } from '../../../domain/deviceSync/contactChanges';
import { copyFields, type DeviceContact, type DeviceLink } from '../../../domain/deviceSync/deviceContact';
import type { CapturedContact } from '../../../domain/deviceSync/planDeviceWrite';
import { forEachWithYield, throwIfCancelled, yieldIfDue } from '../../../domain/jobs';
import type { ServiceContext } from '../../../services/context';
import { storeIncomingPhotos, storePhoto } from '../../../services/photos';

/** The device no longer holds what the user saw in the preview. Nothing has been written. */
export class StalePreviewError extends Error {
  constructor(message: string) {
    super(message);
    this.name = 'StalePreviewError';
  }
}

/** The device re-encodes a photo that the app wrote, so the app's original stands in for it while both exist. */
async function capturePhoto(
  context: ServiceContext,
  deviceContactId: string,
  photoFingerprint: string,
  link: DeviceLink | undefined,
): Promise<string> {
  if (link?.photoFingerprint === photoFingerprint) {
    const [baseline] = await storeIncomingPhotos(context, [link.appBaseline]);
    if (baseline?.photoHash) return baseline.photoHash;
  }
  return storePhoto(context, await context.deviceContacts.readPhoto(deviceContactId));
}

/** Stores the photos of `deviceContacts`, which `links` must have been synced with. It rejects if one is unreadable. */
export async function captureDeviceContacts(
  context: ServiceContext,
  deviceContacts: readonly DeviceContact[],
  { localBook, links }: { localBook: AddressBook; links: readonly DeviceLink[] },
  signal?: AbortSignal,
): Promise<CapturedContact[]> {
  const { database, deviceContacts: store, crypto } = context;
  const fingerprintById = await store.listPhotoFingerprints();
  const linkByDeviceId = new Map(links.map((link) => [link.deviceContactId, link]));
  const linkedIds = links.map((link) => link.contactId);
  const contactById = new Map(
    (await readContacts(database, linkedIds, { signal })).map((contact) => [contact.id, contact]),
  );

  const capturedContacts: CapturedContact[] = [];
  for (const deviceContact of deviceContacts) {
    await yieldIfDue();
    throwIfCancelled(signal);
    const { deviceContactId } = deviceContact;
    const link = linkByDeviceId.get(deviceContactId);
    const photoFingerprint = fingerprintById.get(deviceContactId) ?? null;
    const photoHash = photoFingerprint && (await capturePhoto(context, deviceContactId, photoFingerprint, link));
    const values = { ...deviceContact, photoHash };

    const contact = link && contactById.get(link.contactId);
    const isInOtherBook = contact !== undefined && contact.bookId !== localBook.id;
    const id = link && !isInOtherBook ? link.contactId : crypto.createUuid();
    const appValues = { isReminderEnabled: false, ...(contact ?? createContactData()), id };
    capturedContacts.push({ ...values, photoFingerprint, record: copyFields(appValues, values, store.fieldNames) });
  }
  return capturedContacts;
}

/** Compares everything but the photo, which `current` does not carry. */
export function hasChangedSinceCapture(captured: CapturedContact, current: DeviceContact): boolean {
  return hasChangedFields({ ...captured, photoHash: null }, current);
}

/** Rejects with `StalePreviewError` unless the app has full access and the device holds exactly `capturedContacts`. */
export async function assertDeviceUnchanged(
  { deviceContacts: store }: ServiceContext,
  capturedContacts: readonly CapturedContact[],
): Promise<void> {
  const access = await store.getAccess();
  if (access !== 'full') throw new StalePreviewError(`access is ${access}, expected full`);
  const currentById = new Map((await store.listContacts()).map((contact) => [contact.deviceContactId, contact]));
  const fingerprintById = await store.listPhotoFingerprints();
  if (currentById.size !== capturedContacts.length) {
    throw new StalePreviewError(`The device holds ${currentById.size} contacts, expected ${capturedContacts.length}`);
  }
  await forEachWithYield(capturedContacts, (captured) => {
    const current = currentById.get(captured.deviceContactId);
    const hasSamePhoto = fingerprintById.get(captured.deviceContactId) === captured.photoFingerprint;
    if (!current || !hasSamePhoto || hasChangedSinceCapture(captured, current)) {
      throw new StalePreviewError(`deviceContactId ${captured.deviceContactId} changed after it was captured`);
    }
  });
}
