import { hasOpenPackages, markOpenPackagesFailed, saveSentPackage } from '../../../database/sentPackages';
import type { TransferPackage, TransferState } from '../../../domain/transferPackage';
import type { Offer } from '../../../protocol/messages';
import type { ServiceContext } from '../../../services/context';

/** Never rejects: a phone whose storage is full must still be able to send its contacts. */
export async function recordSentPackage(
  { database, system }: ServiceContext,
  offer: Offer,
  peerName: string,
  state: TransferState,
): Promise<void> {
  const record: TransferPackage = {
    id: offer.packageId,
    direction: 'sent',
    peerName,
    bookName: offer.bookName,
    state,
    itemCount: offer.itemCount,
    bytes: offer.byteCount,
    includePhotos: offer.photoCount > 0,
    payloadPath: null,
    isUnread: false,
    createdAt: system.getCurrentTime(),
  };
  await database.runTransaction((transaction) => saveSentPackage(transaction, record)).catch(() => undefined);
}

/** Marks the transfers that the previous run left unfinished as failed. Call it at launch. */
export async function failInterruptedTransfers({ database }: ServiceContext): Promise<void> {
  if (await hasOpenPackages(database)) await database.runTransaction(markOpenPackagesFailed);
}
