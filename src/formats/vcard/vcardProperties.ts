import { getBOMEncoding, isomorphicEncode } from '@exodus/bytes/encoding.js';
import { utf8fromString } from '@exodus/bytes/utf8.js';
import { throwIfCancelled, yieldIfDue, type JobOptions } from '../../domain/jobs';
import { decodeText, hasUndecodedCharacter } from '../decodeText';
import type { ReportWarning } from '../importResult';
import { parseHeader, type PropertyHeader } from './vcardHeader';
import { readUnfoldedChunks } from './vcardLines';

const MAX_CACHED_HEADER_COUNT = 1000;

/** A colon inside a quoted parameter does not end the header. */
const HEADER = /[^:"\r\n]*(?:"[^"\r\n]*"[^:"\r\n]*){0,20}/;
/** Captures the header, and then either an ASCII value, which needs no decoding, or any other value. */
const LINE = `(?=[^\\r\\n])(?:(${HEADER.source}):(?:([ -~]*)$|(.*))|.*)`;

/** `value` is decoded and trimmed, but still has its backslash escapes. */
export type ValueVisitor = (value: string) => void;

interface PropertyVisitor {
  /** Returns the function that receives each value under `header`. */
  createValueVisitor: (header: PropertyHeader) => ValueVisitor;
  reportWarning: ReportWarning;
}

interface PreparedHeader {
  header: PropertyHeader;
  visitValue: ValueVisitor;
}

/** Visits each property of a vCard file. `encoding` applies to the values that declare no charset. */
export async function forEachProperty(
  bytes: Uint8Array,
  encoding: string | undefined,
  { createValueVisitor, reportWarning }: PropertyVisitor,
  { signal }: JobOptions = {},
): Promise<void> {
  const hasByteOrderMark = getBOMEncoding(bytes) !== null;
  const linePattern = new RegExp(LINE, 'gm');
  // A file repeats a few headers thousands of times, so each is prepared once.
  const preparedByText = new Map<string, PreparedHeader>();

  function decodeBytes(byteText: string, charset: string | undefined): string {
    const text = decodeText(isomorphicEncode(byteText), charset ?? encoding);
    if (hasUndecodedCharacter(text)) reportWarning('damagedText', text);
    return text;
  }

  function decodeLiteral(byteText: string, charset?: string): string {
    return decodeBytes(byteText, hasByteOrderMark ? 'utf-8' : charset);
  }

  function decodeValue(byteText: string, { decodeTransferEncoding, charset }: PropertyHeader): string {
    return decodeTransferEncoding
      ? decodeBytes(decodeTransferEncoding(byteText), charset)
      : decodeLiteral(byteText, charset);
  }

  function prepareHeader(text: string): PreparedHeader | null {
    const header = parseHeader(text, decodeLiteral);
    if (!header) return null;
    const prepared = { header, visitValue: createValueVisitor(header) };
    if (preparedByText.size < MAX_CACHED_HEADER_COUNT) preparedByText.set(text, prepared);
    return prepared;
  }

  function visitChunk(chunk: string): void {
    for (let match = linePattern.exec(chunk); match; match = linePattern.exec(chunk)) {
      const headerText = match[1] ?? '';
      const asciiValue = match[2];
      const prepared = preparedByText.get(headerText) ?? prepareHeader(headerText);
      if (!prepared) {
        if (match[0].trim() !== '') reportWarning('unreadableValue', decodeLiteral(match[0]));
      } else if (asciiValue !== undefined && !prepared.header.decodeTransferEncoding) {
        prepared.visitValue(asciiValue.trim());
      } else {
        prepared.visitValue(decodeValue(asciiValue ?? match[3] ?? '', prepared.header).trim());
      }
    }
  }

  for (const chunk of readUnfoldedChunks(hasByteOrderMark ? utf8fromString(decodeText(bytes)) : bytes)) {
    throwIfCancelled(signal);
    visitChunk(chunk);
    await yieldIfDue();
  }
}
