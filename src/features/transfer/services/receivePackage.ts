import type { BookContent } from '../../../domain/book';
import { listPhotoHashes } from '../../../domain/contact';
import { throwIfCancelled, yieldIfDue } from '../../../domain/jobs';
import { TransferError } from '../../../protocol/errors';
import { createPackageDecoder } from '../../../protocol/packageStream/packageDecoder';
import type { IncomingTransfer } from '../../../protocol/receiver/incomingTransfer';
import type { TransferProgress } from '../../../protocol/session';
import type { ServiceContext } from '../../../services/context';
import { createTemporaryPath } from '../../../services/filePaths';
import { storePhoto } from '../../../services/photos';
import { storeReceivedPackage } from '../../../services/storeReceivedPackage';

interface ReceiveOptions {
  /** Aborts the storing of a package that has completely arrived. */
  signal?: AbortSignal;
  onProgress?: (progress: TransferProgress) => void;
}

/** Accepts `transfer` and adds its package to Received. Photos wait in a temporary directory until all has arrived. */
export async function receivePackage(
  context: ServiceContext,
  transfer: IncomingTransfer,
  { signal, onProgress }: ReceiveOptions = {},
): Promise<void> {
  const { files } = context;
  const { offer } = transfer;
  const stagingDirectory = createTemporaryPath(context, 'photos');
  const getStagingPath = (photoIndex: number): string => `${stagingDirectory}/${photoIndex}`;

  async function storeContent(content: BookContent): Promise<void> {
    for (const [photoIndex, expectedHash] of listPhotoHashes(content.contacts).entries()) {
      throwIfCancelled(signal);
      const photoHash = await storePhoto(context, await files.readBytes(getStagingPath(photoIndex)));
      if (photoHash !== expectedHash) throw new TransferError('corrupted', `Photo ${photoIndex} has another hash`);
      await files.deletePath(getStagingPath(photoIndex));
      await yieldIfDue();
    }
    const details = {
      id: offer.packageId,
      peerName: offer.deviceName,
      bytes: offer.byteCount,
      includePhotos: offer.photoCount > 0,
    };
    await storeReceivedPackage(context, details, { ...content, name: offer.bookName }, { signal });
  }

  const decoder = createPackageDecoder(offer, {
    stagePhoto: (photoIndex, bytes) => files.writeBytes(getStagingPath(photoIndex), bytes),
    storeContent,
  });
  try {
    await transfer.accept(decoder, onProgress);
  } finally {
    // The next launch deletes what this leaves.
    await files.deletePath(stagingDirectory).catch(() => undefined);
  }
}
