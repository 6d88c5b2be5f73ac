import { deletePackageRow } from '../database/receivedPackages';
import { findPackage, insertPackage } from '../database/transferPackages';
import { normalizeBookName, type BookContent } from '../domain/book';
import { listPhotoHashes } from '../domain/contact';
import { throwIfCancelled, type JobOptions } from '../domain/jobs';
import type { TransferPackage } from '../domain/transferPackage';
import { commitBookDocument, writeBookDocument } from './bookDocuments';
import type { ServiceContext } from './context';
import { storeIncomingPhotos } from './photos';
import { toOutgoingContact } from './scopeContent';

export type PackageDetails = Pick<TransferPackage, 'id' | 'peerName' | 'bytes' | 'includePhotos'>;

/** Adds a completely received package to Received. A `details.id` that is already stored returns the stored package. */
export async function storeReceivedPackage(
  context: ServiceContext,
  details: PackageDetails,
  content: BookContent,
  options: JobOptions = {},
): Promise<TransferPackage> {
  const storedPackage = await findPackage(context.database, details.id);
  if (storedPackage?.direction === 'received') return storedPackage;

  const contacts = await storeIncomingPhotos(context, content.contacts.map(toOutgoingContact), options);
  const { path } = await writeBookDocument(context, { ...content, contacts }, options);
  const receivedPackage: TransferPackage = {
    ...details,
    direction: 'received',
    state: 'completed',
    bookName: normalizeBookName(content.name),
    itemCount: contacts.length,
    payloadPath: path,
    isUnread: true,
    createdAt: context.system.getCurrentTime(),
  };
  await commitBookDocument(context, path, async (transaction) => {
    throwIfCancelled(options.signal);
    // The sender chooses the id, so it can equal that of a sent package, whose row is only a history entry.
    if (storedPackage) await deletePackageRow(transaction, storedPackage.id);
    await insertPackage(transaction, receivedPackage, listPhotoHashes(contacts));
  });
  return receivedPackage;
}
