import type { PortableContact } from '../domain/book';
import { listPhotoHashes, type ContactData } from '../domain/contact';
import { mapWithYield, throwIfCancelled, yieldIfDue } from '../domain/jobs';
import type { ServiceContext } from './context';
import { getPhotoPath } from './filePaths';
import { toOutgoingContact } from './scopeContent';

interface OutgoingOptions {
  includePhotos: boolean;
  includeNotes: boolean;
  signal?: AbortSignal;
}

/** Returns `contacts` as they are exported or transferred. A photo whose file is missing or empty is left out. */
export async function prepareOutgoingContacts(
  { files }: ServiceContext,
  contacts: readonly PortableContact[],
  { includePhotos, includeNotes, signal }: OutgoingOptions,
): Promise<ContactData[]> {
  const includedHashes = new Set<string | null>();
  for (const photoHash of includePhotos ? listPhotoHashes(contacts) : []) {
    throwIfCancelled(signal);
    if (await files.getByteCount(getPhotoPath(photoHash))) includedHashes.add(photoHash);
    await yieldIfDue();
  }
  return mapWithYield(
    contacts,
    (contact) => ({
      ...toOutgoingContact(contact),
      notes: includeNotes ? contact.notes : '',
      photoHash: includedHashes.has(contact.photoHash) ? contact.photoHash : null,
    }),
    { signal },
  );
}
