import { utf8fromString } from '@exodus/bytes/utf8.js';
import { Deflate } from 'fflate';
import type { BookContent } from '../../domain/book';
import { throwIfCancelled, yieldIfDue } from '../../domain/jobs';
import { assertFileByteCount } from '../../domain/limits';
import { serializeAbook } from '../../formats/abook/writeAbook';
import { concatBytes, encodeUint32, splitBytes, UINT32_LENGTH } from '../support/bytes';

const DEFLATE_INPUT_LENGTH = 32 * 1024;

/** The deflated document, or one photo. */
export interface PackageEntry {
  byteCount: number;
  readBytes(): Promise<Uint8Array>;
}

/** The package stream. It can be read from any offset, so that a transfer can continue on another channel. */
export interface ChunkSource {
  byteCount: number;
  /** Returns between 1 and `maxLength` bytes, starting at `offset`. */
  readChunk(offset: number, maxLength: number): Promise<Uint8Array>;
  /** Returns the number of entries that end at or before `offset`. */
  countEntries(offset: number): number;
}

/** Rejects as soon as the document and `photoByteCount` together exceed the size limit. */
async function deflateDocument(
  content: BookContent,
  photoByteCount: number,
  signal?: AbortSignal,
): Promise<Uint8Array> {
  const deflatedChunks: Uint8Array[] = [];
  const deflate = new Deflate({ level: 6 }, (chunk) => deflatedChunks.push(chunk));
  let documentByteCount = 0;
  for (const text of serializeAbook(content)) {
    const bytes = utf8fromString(text);
    documentByteCount += bytes.length;
    assertFileByteCount(documentByteCount + photoByteCount);
    for (const input of splitBytes(bytes, DEFLATE_INPUT_LENGTH)) {
      throwIfCancelled(signal);
      deflate.push(input);
      await yieldIfDue();
    }
  }
  deflate.push(new Uint8Array(), true);
  return concatBytes(deflatedChunks);
}

/** Prefixes each entry with its length. Only the entry that is being read is held in memory. */
function createChunkSource(entries: readonly PackageEntry[]): ChunkSource {
  const endOffsets: number[] = [];
  let byteCount = 0;
  for (const entry of entries) {
    byteCount += UINT32_LENGTH + entry.byteCount;
    endOffsets.push(byteCount);
  }
  let loadedEntry: { index: number; bytes: Uint8Array } | null = null;

  function countEntries(offset: number): number {
    let lowIndex = 0;
    let highIndex = endOffsets.length;
    while (lowIndex < highIndex) {
      const middleIndex = Math.floor((lowIndex + highIndex) / 2);
      if ((endOffsets[middleIndex] ?? Infinity) <= offset) lowIndex = middleIndex + 1;
      else highIndex = middleIndex;
    }
    return lowIndex;
  }

  async function loadEntry(index: number): Promise<Uint8Array> {
    const entry = entries[index];
    if (!entry) throw new RangeError(`index ${index} is past the last entry`);
    const bytes = await entry.readBytes();
    if (bytes.length !== entry.byteCount) {
      throw new Error(`Entry ${index} has ${bytes.length} bytes, expected ${entry.byteCount}`);
    }
    return concatBytes([encodeUint32(bytes.length), bytes]);
  }

  return {
    byteCount,
    countEntries,
    async readChunk(offset, maxLength) {
      const index = countEntries(offset);
      if (loadedEntry?.index !== index) loadedEntry = { index, bytes: await loadEntry(index) };
      const entryOffset = offset - (endOffsets[index - 1] ?? 0);
      return loadedEntry.bytes.subarray(entryOffset, entryOffset + maxLength);
    },
  };
}

/** `photos` has one entry for each hash in `listPhotoHashes(content.contacts)`, in that order. */
export async function encodePackage(
  content: BookContent,
  photos: readonly PackageEntry[],
  signal?: AbortSignal,
): Promise<ChunkSource> {
  const photoByteCount = photos.reduce((byteCount, photo) => byteCount + photo.byteCount, 0);
  const document = await deflateDocument(content, photoByteCount, signal);
  const documentEntry: PackageEntry = { byteCount: document.length, readBytes: async () => document };
  const chunks = createChunkSource([documentEntry].concat(photos));
  assertFileByteCount(chunks.byteCount);
  return chunks;
}
