import { isomorphicDecode } from '@exodus/bytes/encoding.js';

const CHUNK_BYTE_COUNT = 64 * 1024;
const LINE_FEED = 0x0a;
const SPACE = 0x20;
const EQUALS_SIGN = 0x3d;

const QUOTED_PRINTABLE_LINES_PATTERN = /^[^:\r\n]{0,200}QUOTED-PRINTABLE(?:.*=\r?\n(?!END:VCARD))+/gim;
/** iOS 5 ends a line with two carriage returns and a line feed. */
const FOLD_PATTERN = /[\r\n]{1,3}[ \t]/g;

/** Returns the start of the first line after `minIndex` that continues no other, or else the end of `bytes`. */
function findPropertyStart(bytes: Uint8Array, minIndex: number): number {
  for (let index = bytes.indexOf(LINE_FEED, minIndex); index !== -1; index = bytes.indexOf(LINE_FEED, index + 1)) {
    const isFold = (bytes[index + 1] ?? 0) <= SPACE;
    const isSoftBreak = bytes[index - 1] === EQUALS_SIGN || bytes[index - 2] === EQUALS_SIGN;
    if (!isFold && !isSoftBreak) return index + 1;
  }
  return bytes.length;
}

function removeSoftBreaks(text: string): string {
  if (!/=\r?\n/.test(text)) return text;
  return text.replace(QUOTED_PRINTABLE_LINES_PATTERN, (lines) => lines.replace(/=\r?\n/g, ''));
}

/**
 * Yields the file in chunks in which each property is one line. The text has one character per byte, because each
 * property can declare its own charset, and a fold can fall inside a character.
 */
export function* readUnfoldedChunks(bytes: Uint8Array): Generator<string> {
  let startIndex = 0;
  while (startIndex < bytes.length) {
    const endIndex = findPropertyStart(bytes, startIndex + CHUNK_BYTE_COUNT);
    yield removeSoftBreaks(isomorphicDecode(bytes.subarray(startIndex, endIndex))).replace(FOLD_PATTERN, '');
    startIndex = endIndex;
  }
}
