import { utf8toString } from '@exodus/bytes/utf8.js';
import type { BookContent } from '../../domain/book';
import { AppError } from '../../domain/errors';
import { yieldIfDue, type JobOptions } from '../../domain/jobs';
import { readAbook } from './readAbook';
import { ABOOK_FOOTER } from './writeAbook';

const CHUNK_BYTE_COUNT = 128 * 1024;
const LINE_FEED = 0x0a;
const COMMA = 0x2c;

function decodeUtf8(bytes: Uint8Array): string {
  try {
    return utf8toString(bytes);
  } catch (error) {
    throw new AppError('invalidBackup', 'The document is not valid UTF-8', { cause: error });
  }
}

/** Returns the index of the first comma after `minIndex` that ends a line, or else the end of `bytes`. */
function findContactSeparator(bytes: Uint8Array, minIndex: number): number {
  for (let index = bytes.indexOf(LINE_FEED, minIndex); index !== -1; index = bytes.indexOf(LINE_FEED, index + 1)) {
    if (bytes[index - 1] === COMMA) return index - 1;
  }
  return bytes.length;
}

/** Yields small documents that each have the header of `bytes` and a run of its contact lines. */
function* splitDocument(bytes: Uint8Array): Generator<string> {
  let startIndex = bytes.indexOf(LINE_FEED) + 1;
  const header = decodeUtf8(bytes.subarray(0, startIndex));
  while (startIndex <= bytes.length) {
    const endIndex = findContactSeparator(bytes, startIndex + CHUNK_BYTE_COUNT);
    // The last chunk must bring its own footer, so a truncated document is rejected.
    yield header + decodeUtf8(bytes.subarray(startIndex, endIndex)) + (endIndex < bytes.length ? ABOOK_FOOTER : '');
    startIndex = endIndex + 1;
  }
}

async function forEachChunk(
  bytes: Uint8Array,
  visitChunk: (chunk: BookContent) => void,
  { signal }: JobOptions = {},
): Promise<void> {
  for (const text of splitDocument(bytes)) {
    visitChunk((await readAbook(text, { signal })).content);
    if (bytes.length > CHUNK_BYTE_COUNT) await yieldIfDue();
  }
}

/**
 * Reads the output of `serializeAbook`, which has the header and each contact on a line of their own. It is parsed in
 * chunks, because one `JSON.parse` of a large book would block the UI.
 */
export async function readStoredAbook(bytes: Uint8Array, options?: JobOptions): Promise<BookContent> {
  const content: BookContent = { name: '', groups: [], contacts: [] };
  function addChunk({ name, groups, contacts }: BookContent): void {
    content.name = name;
    content.groups = groups;
    for (const contact of contacts) content.contacts.push(contact);
  }
  await forEachChunk(bytes, addChunk, options);
  return content;
}

/** Parses every contact as `readStoredAbook` does, but keeps none in memory. */
export async function countStoredContacts(bytes: Uint8Array, options?: JobOptions): Promise<number> {
  let contactCount = 0;
  await forEachChunk(bytes, (chunk) => (contactCount += chunk.contacts.length), options);
  return contactCount;
}
