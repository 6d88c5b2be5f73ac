import { isomorphicDecode } from '@exodus/bytes/encoding.js';
import { throwIfCancelled, yieldIfDue, type JobOptions } from '../../domain/jobs';

const CHUNK_BYTE_COUNT = 64 * 1024;
const LINE_FEED = 0x0a;
/** iOS 5 ends its lines with two carriage returns and a line feed. */
const LINE_BREAK_PATTERN = /\r{0,2}\n|\r/;
const QUOTED_PRINTABLE_HEADER_PATTERN = /^[^:]{0,200}QUOTED-PRINTABLE/i;

/** Returns the lines from `startIndex` to the first line feed after `CHUNK_BYTE_COUNT` bytes. */
function readChunk(bytes: Uint8Array, startIndex: number): { lines: string[]; endIndex: number } {
  const lineFeedIndex = bytes.indexOf(LINE_FEED, startIndex + CHUNK_BYTE_COUNT);
  const endIndex = lineFeedIndex === -1 ? bytes.length : lineFeedIndex + 1;
  const lines = isomorphicDecode(bytes.subarray(startIndex, endIndex)).split(LINE_BREAK_PATTERN);
  if (lines.at(-1) === '') lines.pop();
  return { lines, endIndex };
}

/**
 * Visits each line after joining folded lines and quoted-printable soft breaks. A line has one character per byte,
 * because each property can declare its own charset, and a fold can fall inside a character.
 */
export async function forEachUnfoldedLine(
  bytes: Uint8Array,
  visitLine: (line: string) => void,
  { signal }: JobOptions = {},
): Promise<void> {
  let firstLine = '';
  let unfoldedLine = '';
  let hasSoftBreak = false;
  for (let startIndex = 0; startIndex < bytes.length;) {
    throwIfCancelled(signal);
    const { lines, endIndex } = readChunk(bytes, startIndex);
    for (const line of lines) {
      let segment = line;
      if (!hasSoftBreak || line === 'END:VCARD') {
        if (line === '' || line[0] === ' ' || line[0] === '\t') {
          segment = line.slice(1);
        } else {
          visitLine(unfoldedLine);
          firstLine = line;
          unfoldedLine = '';
        }
      }
      hasSoftBreak = segment.endsWith('=') && QUOTED_PRINTABLE_HEADER_PATTERN.test(firstLine);
      unfoldedLine += hasSoftBreak ? segment.slice(0, -1) : segment;
    }
    startIndex = endIndex;
    await yieldIfDue();
  }
  visitLine(unfoldedLine);
}
