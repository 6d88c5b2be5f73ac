import type { PortableContact } from '../domain/book';
import { listPhotoHashes, type ContactData } from '../domain/contact';
import { forEachWithYield, mapWithYield, throwIfCancelled, yieldIfDue, type JobOptions } from '../domain/jobs';
import { getMergeKey } from '../domain/merge/mergeKeys';
import { normalizeContact } from '../domain/normalizeContact';
import type { ServiceContext } from './context';
import { computePhotoHash, readOutgoingPhoto } from './photos';

/** Returns the existing photos that an incoming photo could replace. Only these are resized, which is slow. */
async function listReplaceableHashes(
  existingContacts: readonly ContactData[],
  incomingContacts: readonly ContactData[],
): Promise<Set<string>> {
  const contactsWithPhoto = incomingContacts.filter((contact) => contact.photoHash);
  const incomingHashes = new Set(listPhotoHashes(contactsWithPhoto));
  const incomingKeys = new Set(
    await mapWithYield(contactsWithPhoto, (contact) => getMergeKey(normalizeContact(contact))),
  );
  const replaceableHashes = new Set<string>();
  await forEachWithYield(existingContacts, (contact) => {
    const { photoHash } = contact;
    if (!photoHash || incomingHashes.has(photoHash)) return;
    if (incomingKeys.has(getMergeKey(contact))) replaceableHashes.add(photoHash);
  });
  return replaceableHashes;
}

/**
 * An export or a transfer holds a reduced copy of each large photo. Returns `incomingContacts`, whose photos must be
 * stored, with each such copy of an existing contact's photo replaced by its original.
 */
export async function substituteOriginalPhotos(
  context: ServiceContext,
  existingContacts: readonly ContactData[],
  incomingContacts: readonly PortableContact[],
  { signal }: JobOptions = {},
): Promise<PortableContact[]> {
  const originalHashByCopyHash = new Map<string | null, string>();
  for (const photoHash of await listReplaceableHashes(existingContacts, incomingContacts)) {
    throwIfCancelled(signal);
    // An original that cannot be read is better replaced by its copy.
    const copyBytes = await readOutgoingPhoto(context, photoHash).catch(() => null);
    if (copyBytes) originalHashByCopyHash.set(await computePhotoHash(context, copyBytes), photoHash);
    await yieldIfDue();
  }
  return mapWithYield(incomingContacts, (contact) => {
    const photoHash = originalHashByCopyHash.get(contact.photoHash);
    return photoHash ? { ...contact, photoHash } : contact;
  });
}
