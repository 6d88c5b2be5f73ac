import { toHex } from '@exodus/bytes/hex.js';
import type { PortableContact } from '../domain/book';
import { throwIfCancelled, yieldIfDue, type JobOptions } from '../domain/jobs';
import { OUTGOING_PHOTO_MAX_DIMENSION } from '../domain/limits';
import type { ServiceContext } from './context';
import { getPhotoPath } from './filePaths';

/** Keeps the sweep from deleting the photo, and returns the byte count of its file, or null without one. */
function retainPhoto(context: ServiceContext, photoHash: string): Promise<number | null> {
  const path = getPhotoPath(photoHash);
  context.retainedPaths.add(path);
  return context.files.getByteCount(path);
}

export async function computePhotoHash({ crypto }: ServiceContext, bytes: Uint8Array): Promise<string> {
  return toHex(await crypto.digestSha256(bytes));
}

/** Stores `bytes` under their content hash, and returns that hash. A truncated file is replaced. */
export async function storePhoto(context: ServiceContext, bytes: Uint8Array): Promise<string> {
  const photoHash = await computePhotoHash(context, bytes);
  const storedByteCount = await retainPhoto(context, photoHash);
  if (storedByteCount !== bytes.length) await context.files.writeBytes(getPhotoPath(photoHash), bytes);
  return photoHash;
}

async function storeContactPhoto(
  context: ServiceContext,
  { photoBytes, ...contact }: PortableContact,
): Promise<PortableContact> {
  if (photoBytes?.length) return { ...contact, photoHash: await storePhoto(context, photoBytes) };
  if (contact.photoHash && (await retainPhoto(context, contact.photoHash)) !== null) return contact;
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
