import { utf8toString } from '@exodus/bytes/utf8.js';
import type { BookContent, PortableContact } from '../../domain/book';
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

/**
 * Reads the output of `serializeAbook`, which has the header and each contact on a line of their own. Each chunk of
 * lines is parsed as a document with that header, because one `JSON.parse` of a large book would block the UI.
 */
export async function readStoredAbook(bytes: Uint8Array, { signal }: JobOptions = {}): Promise<BookContent> {
  let startIndex = bytes.indexOf(LINE_FEED) + 1;
  const header = decodeUtf8(bytes.subarray(0, startIndex));
  const contacts: PortableContact[] = [];
  for (;;) {
    const endIndex = findContactSeparator(bytes, startIndex + CHUNK_BYTE_COUNT);
    const isLastChunk = endIndex === bytes.length;
    const lines = decodeUtf8(bytes.subarray(startIndex, endIndex));
    // The last chunk must bring its own footer, so a truncated document is rejected.
    const { content } = await readAbook(header + lines + (isLastChunk ? '' : ABOOK_FOOTER), { signal });
    for (const contact of content.contacts) contacts.push(contact);
    if (isLastChunk) return { ...content, contacts };
    startIndex = endIndex + 1;
    await yieldIfDue();
  }
}
