import { Contact, ContactField } from 'expo-contacts';
import { File, Paths } from 'expo-file-system';
import { mapWithYield } from '../../../domain/jobs';
import type { OperatingSystem } from '../../system';

const OUTGOING_PHOTO_FILE_NAME = 'outgoing-contact-photo.jpg';

/** iOS writes each image that it returns to the cache, so only the small one is requested for all contacts. */
function getFingerprintField(operatingSystem: OperatingSystem): ContactField.THUMBNAIL | ContactField.IMAGE {
  return operatingSystem === 'ios' ? ContactField.THUMBNAIL : ContactField.IMAGE;
}

/** An Android URI contains the id of the photo file, which is new for each photo. iOS reuses one file name. */
function computeFingerprint(operatingSystem: OperatingSystem, uri: string | null): string | null {
  if (!uri) return null;
  return operatingSystem === 'ios' ? (new File(uri).md5 ?? uri) : uri;
}

export async function listPhotoFingerprints(operatingSystem: OperatingSystem): Promise<Map<string, string | null>> {
  const field = getFingerprintField(operatingSystem);
  const allDetails = await Contact.getAllDetails([field]);
  return new Map(
    await mapWithYield(
      allDetails,
      (details) => [details.id, computeFingerprint(operatingSystem, details[field])] as const,
    ),
  );
}

export async function readPhoto(operatingSystem: OperatingSystem, deviceContactId: string): Promise<Uint8Array> {
  const { image, thumbnail } = await new Contact(deviceContactId).getDetails([
    ContactField.IMAGE,
    ContactField.THUMBNAIL,
  ]);
  const uri = image ?? thumbnail;
  if (!uri) throw new Error(`deviceContactId ${deviceContactId} has no photo`);
  const file = new File(uri);
  const bytes = await file.bytes();
  if (operatingSystem === 'ios') file.delete();
  return bytes;
}

export async function writePhoto(
  operatingSystem: OperatingSystem,
  deviceContactId: string,
  bytes: Uint8Array | null,
): Promise<string | null> {
  const contact = new Contact(deviceContactId);
  if (bytes) {
    const file = new File(Paths.cache, OUTGOING_PHOTO_FILE_NAME);
    file.create({ overwrite: true });
    try {
      file.write(bytes);
      await contact.patch({ image: file.uri });
    } finally {
      file.delete();
    }
  } else {
    await contact.patch({ image: null });
  }
  const field = getFingerprintField(operatingSystem);
  const details = await contact.getDetails([field]);
  return computeFingerprint(operatingSystem, details[field]);
}
