import { toHex } from '@exodus/bytes/hex.js';
import type { PortableContact } from '../domain/book';
import { throwIfCancelled, yieldIfDue, type JobOptions } from '../domain/jobs';
import { OUTGOING_PHOTO_MAX_DIMENSION } from '../domain/limits';
import type { ServiceContext } from './context';
import { getPhotoPath } from './filePaths';

async function hasPhoto(context: ServiceContext, photoHash: string): Promise<boolean> {
  const path = getPhotoPath(photoHash);
  context.retainedPaths.add(path);
  return (await context.files.getByteCount(path)) !== null;
}

/** Stores `bytes` under their content hash, and returns that hash. */
export async function storePhoto(context: ServiceContext, bytes: Uint8Array): Promise<string> {
  const photoHash = toHex(await context.crypto.digestSha256(bytes));
  if (!(await hasPhoto(context, photoHash))) await context.files.writeBytes(getPhotoPath(photoHash), bytes);
  return photoHash;
}

async function storeContactPhoto(
  context: ServiceContext,
  { photoBytes, ...contact }: PortableContact,
): Promise<PortableContact> {
  if (photoBytes?.length) return { ...contact, photoHash: await storePhoto(context, photoBytes) };
  if (contact.photoHash && (await hasPhoto(context, contact.photoHash))) return contact;
  return { ...contact, photoHash: null };
}

/** Replaces each `photoBytes` with the `photoHash` of a stored file, and clears a `photoHash` that has no file. */
export async function storeIncomingPhotos(
  context: ServiceContext,
  contacts: readonly PortableContact[],
  { signal, onProgress }: JobOptions = {},
): Promise<PortableContact[]> {
  const storedContacts: PortableContact[] = [];
  for (const contact of contacts) {
    if (!contact.photoBytes && !contact.photoHash) {
      storedContacts.push(contact);
      continue;
    }
    throwIfCancelled(signal);
    storedContacts.push(await storeContactPhoto(context, contact));
    onProgress?.(storedContacts.length, contacts.length);
    await yieldIfDue();
  }
  return storedContacts;
}

/**
 * Returns the photo as it leaves the app. A photo within `OUTGOING_PHOTO_MAX_DIMENSION`, or one that this phone cannot
 * decode, keeps its exact bytes and therefore its hash.
 */
export async function readOutgoingPhoto({ files, images }: ServiceContext, photoHash: string): Promise<Uint8Array> {
  const path = getPhotoPath(photoHash);
  const image = await images.resizeImage(files.getUri(path), OUTGOING_PHOTO_MAX_DIMENSION).catch(() => null);
  return image?.isResized ? image.bytes : files.readBytes(path);
}
