import type { BookContent } from '../../domain/book';
import { listPhotoHashes } from '../../domain/contact';
import { assertFileByteCount } from '../../domain/limits';
import { readAbook } from '../../formats/abook/readAbook';
import { TransferError } from '../errors';
import type { Offer } from '../messages';
import { concatBytes, decodeUint32, UINT32_LENGTH } from '../support/bytes';
import { createDocumentInflater } from './documentInflater';

/** Consumes the package stream. Await each call before the next. */
export interface ChunkSink {
  writeChunk(bytes: Uint8Array): Promise<void>;
  /** Returns the number of complete entries so far. */
  getEntryCount(): number;
  /** Validates the whole package and stores it. */
  commit(): Promise<void>;
}

export interface PackageStore {
  /** `photoIndex` is the position of the photo's hash in `listPhotoHashes(content.contacts)`. */
  stagePhoto(photoIndex: number, bytes: Uint8Array): Promise<void>;
  storeContent(content: BookContent): Promise<void>;
}

type OfferedCounts = Pick<Offer, 'itemCount' | 'photoCount'>;

function assertMatchesOffer({ contacts }: BookContent, { itemCount, photoCount }: OfferedCounts): void {
  const hasEmbeddedPhotos = contacts.some((contact) => contact.photoBytes);
  if (contacts.length !== itemCount || listPhotoHashes(contacts).length !== photoCount || hasEmbeddedPhotos) {
    throw new TransferError('corrupted', `The document differs from itemCount ${itemCount}, photoCount ${photoCount}`);
  }
}

/** Splits the stream into its entries and checks them against `offer`. It holds one photo in memory at a time. */
export function createPackageDecoder(offer: OfferedCounts, store: PackageStore): ChunkSink {
  const inflater = createDocumentInflater();
  const offeredEntryCount = 1 + offer.photoCount;
  const fieldParts: Uint8Array[] = [];
  let field: 'length' | 'document' | 'photo' = 'length';
  let missingByteCount = UINT32_LENGTH;
  let entryCount = 0;
  let photoByteCount = 0;

  function beginEntry(byteCount: number): void {
    if (byteCount === 0) throw new TransferError('corrupted', `Entry ${entryCount} is empty`);
    field = entryCount === 0 ? 'document' : 'photo';
    missingByteCount = byteCount;
    if (field === 'photo') photoByteCount += byteCount;
    assertFileByteCount(inflater.getInflatedByteCount() + photoByteCount);
  }

  async function completeField(): Promise<void> {
    const bytes = concatBytes(fieldParts.splice(0));
    if (field === 'length') return beginEntry(decodeUint32(bytes));
    if (field === 'photo') await store.stagePhoto(entryCount - 1, bytes);
    entryCount += 1;
    field = 'length';
    missingByteCount = UINT32_LENGTH;
  }

  return {
    async writeChunk(bytes) {
      let offset = 0;
      while (offset < bytes.length) {
        if (entryCount === offeredEntryCount) {
          throw new TransferError(
            'tooLarge',
            `The package has more than offeredEntryCount ${offeredEntryCount} entries`,
          );
        }
        const part = bytes.subarray(offset, offset + missingByteCount);
        offset += part.length;
        missingByteCount -= part.length;
        if (field === 'document') await inflater.pushBytes(part);
        else fieldParts.push(part);
        if (missingByteCount === 0) await completeField();
      }
    },
    getEntryCount: () => entryCount,
    async commit() {
      if (entryCount !== offeredEntryCount) {
        throw new TransferError(
          'corrupted',
          `entryCount ${entryCount} is below offeredEntryCount ${offeredEntryCount}`,
        );
      }
      const { content } = await readAbook(inflater.takeText());
      assertMatchesOffer(content, offer);
      await store.storeContent(content);
    },
  };
}
