import { uniqueBy } from '../../../domain/collections';
import { listPhotoHashes } from '../../../domain/contact';
import { mapWithYield, throwIfCancelled, yieldIfDue, type JobOptions } from '../../../domain/jobs';
import type { PackageRequest } from '../../../domain/transferPackage';
import type { Offer } from '../../../protocol/messages';
import { encodePackage, type ChunkSource, type PackageEntry } from '../../../protocol/packageStream/packageEncoder';
import type { ServiceContext } from '../../../services/context';
import { getPhotoPath } from '../../../services/filePaths';
import { prepareOutgoingContacts } from '../../../services/outgoingContacts';
import { readOutgoingPhoto, storePhoto } from '../../../services/photos';
import { readScopeContent } from '../../../services/scopeContent';

export interface PreparedPackage {
  offer: Offer;
  chunks: ChunkSource;
}

interface OutgoingPhoto extends PackageEntry {
  photoHash: string;
}

/**
 * Resizes the photos one at a time, because the offer states the exact size. A resized copy is a photo file that no row
 * refers to, so the next launch deletes it. Returns the photos by their original hash.
 */
async function preparePhotos(
  context: ServiceContext,
  originalHashes: readonly string[],
  { signal, onProgress }: JobOptions,
): Promise<Map<string | null, OutgoingPhoto>> {
  const photoByOriginalHash = new Map<string | null, OutgoingPhoto>();
  for (const [index, originalHash] of originalHashes.entries()) {
    throwIfCancelled(signal);
    const bytes = await readOutgoingPhoto(context, originalHash);
    photoByOriginalHash.set(originalHash, describePhoto(context, await storePhoto(context, bytes), bytes.length));
    onProgress?.(index + 1, originalHashes.length);
    await yieldIfDue();
  }
  return photoByOriginalHash;
}

function describePhoto({ files }: ServiceContext, photoHash: string, byteCount: number): OutgoingPhoto {
  return { photoHash, byteCount, readBytes: () => files.readBytes(getPhotoPath(photoHash)) };
}

/** Builds the package once, so that every retry sends the same bytes under the same `packageId`. */
export async function preparePackage(
  context: ServiceContext,
  request: PackageRequest,
  deviceName: string,
  options: JobOptions = {},
): Promise<PreparedPackage> {
  const { scope } = request;
  const { signal } = options;
  const { name, groups, contacts: storedContacts } = await readScopeContent(context, scope, { signal });
  const outgoingContacts = await prepareOutgoingContacts(context, storedContacts, { ...request, signal });
  const photoByOriginalHash = await preparePhotos(context, listPhotoHashes(outgoingContacts), options);
  const contacts = await mapWithYield(
    outgoingContacts,
    (contact) => ({ ...contact, photoHash: photoByOriginalHash.get(contact.photoHash)?.photoHash ?? null }),
    { signal },
  );

  // Two originals can resize to the same bytes. The order stays that of `listPhotoHashes(contacts)`.
  const photos = uniqueBy([...photoByOriginalHash.values()], (photo) => photo.photoHash);
  const chunks = await encodePackage({ name, groups, contacts }, photos, signal);
  const offer: Offer = {
    packageId: context.crypto.createUuid(),
    deviceName,
    bookName: name,
    isSelection: scope.kind === 'selection',
    itemCount: contacts.length,
    photoCount: photos.length,
    byteCount: chunks.byteCount,
  };
  return { offer, chunks };
}
