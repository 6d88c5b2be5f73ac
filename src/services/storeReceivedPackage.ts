import { findPackage, insertPackage } from '../database/transferPackages';
import { normalizeBookName, type BookContent } from '../domain/book';
import { listPhotoHashes } from '../domain/contact';
import type { TransferPackage } from '../domain/transferPackage';
import { writeBookDocument } from './bookDocuments';
import type { ServiceContext } from './context';
import { storeIncomingPhotos } from './photos';
import { toOutgoingContact } from './scopeContent';

export type PackageDetails = Pick<TransferPackage, 'id' | 'peerName' | 'bytes' | 'includePhotos'>;

/** Adds a completely received package to Received. A `details.id` that is already stored returns the stored package. */
export async function storeReceivedPackage(
  context: ServiceContext,
  details: PackageDetails,
  content: BookContent,
): Promise<TransferPackage> {
  const storedPackage = await findPackage(context.database, details.id);
  if (storedPackage?.direction === 'received') return storedPackage;

  const contacts = await storeIncomingPhotos(context, content.contacts.map(toOutgoingContact));
  const { path } = await writeBookDocument(context, { ...content, contacts });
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
  await context.database.runTransaction((transaction) =>
    insertPackage(transaction, receivedPackage, listPhotoHashes(contacts)),
  );
  return receivedPackage;
}
