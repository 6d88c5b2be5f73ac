import { getBOMEncoding, isomorphicEncode } from '@exodus/bytes/encoding.js';
import { utf8fromString } from '@exodus/bytes/utf8.js';
import type { JobOptions } from '../../domain/jobs';
import { isAscii } from '../../domain/text';
import { decodeText, hasUndecodedCharacter } from '../decodeText';
import type { ReportWarning } from '../importResult';
import { findHeaderEnd, parseHeader, type PropertyHeader } from './vcardHeader';
import { forEachUnfoldedLine } from './vcardLines';
import { decodeQuotedPrintable } from './vcardText';

const MAX_CACHED_HEADER_COUNT = 1000;

interface PropertyVisitor {
  /** `value` is decoded and trimmed, but still has its backslash escapes. */
  visitProperty: (header: PropertyHeader, value: string) => void;
  reportWarning: ReportWarning;
}

/** Visits each property of a vCard file. `encoding` applies to the values that declare no charset. */
export function forEachProperty(
  bytes: Uint8Array,
  encoding: string | undefined,
  { visitProperty, reportWarning }: PropertyVisitor,
  options?: JobOptions,
): Promise<void> {
  const hasByteOrderMark = getBOMEncoding(bytes) !== null;
  // A file repeats a few headers thousands of times, so each is parsed once.
  const headerByText = new Map<string, PropertyHeader>();

  function decodeBytes(byteText: string, charset: string | undefined): string {
    const text = decodeText(isomorphicEncode(byteText), charset ?? encoding);
    if (hasUndecodedCharacter(text)) reportWarning('damagedText', text);
    return text;
  }

  function decodeLiteral(byteText: string, charset: string | undefined): string {
    return isAscii(byteText) ? byteText : decodeBytes(byteText, hasByteOrderMark ? 'utf-8' : charset);
  }

  function parseAndCacheHeader(text: string): PropertyHeader | null {
    const header = parseHeader(text, decodeLiteral);
    if (header && headerByText.size < MAX_CACHED_HEADER_COUNT) headerByText.set(text, header);
    return header;
  }

  function visitLine(line: string): void {
    const colonIndex = findHeaderEnd(line);
    const headerText = colonIndex === -1 ? '' : line.slice(0, colonIndex);
    const header = headerByText.get(headerText) ?? parseAndCacheHeader(headerText);
    if (!header) {
      if (line.trim() !== '') reportWarning('unreadableValue', decodeLiteral(line, undefined));
      return;
    }
    const byteText = line.slice(colonIndex + 1);
    const value = header.isQuotedPrintable
      ? decodeBytes(decodeQuotedPrintable(byteText), header.charset)
      : decodeLiteral(byteText, header.charset);
    visitProperty(header, value.trim());
  }

  return forEachUnfoldedLine(hasByteOrderMark ? utf8fromString(decodeText(bytes)) : bytes, visitLine, options);
}
