import { fromBase64 } from '@exodus/bytes/base64.js';
import { isomorphicDecode } from '@exodus/bytes/encoding.js';
import { isAscii } from '../../domain/text';

const MAX_LINE_BYTE_COUNT = 75;
const ESCAPE_PATTERN = /\\([nN\\,;:"])/g;

export function escapeText(text: string): string {
  return text.replace(/[\\,;]/g, '\\$&').replace(/\r\n?|\n/g, '\\n');
}

/** Any other backslash stays: vCard 2.1 does not escape the one in `C:\Users`. */
export function unescapeText(text: string): string {
  if (!text.includes('\\')) return text;
  return text.replace(ESCAPE_PATTERN, (_, character: string) => (character.toLowerCase() === 'n' ? '\n' : character));
}

/** Splits `value` at each `separator` that is not escaped, and unescapes the parts. */
export function splitValue(value: string, separator: ';' | ','): string[] {
  if (!value.includes('\\')) return value.split(separator);
  const parts: string[] = [];
  let startIndex = 0;
  for (let index = 0; index < value.length; index += 1) {
    if (value[index] === '\\') {
      index += 1;
    } else if (value[index] === separator) {
      parts.push(value.slice(startIndex, index));
      startIndex = index + 1;
    }
  }
  parts.push(value.slice(startIndex));
  return parts.map(unescapeText);
}

/** Takes and returns text with one character per byte. */
export function decodeQuotedPrintable(byteText: string): string {
  return byteText
    .replace(/=$/, '')
    .replace(/=([0-9a-f]{2})/gi, (_, digits: string) => String.fromCharCode(parseInt(digits, 16)));
}

/** Returns text with one character per byte, or `text` itself when it is not base64. */
export function decodeBase64Text(text: string): string {
  try {
    return isomorphicDecode(fromBase64(text.replace(/\s/g, '')));
  } catch {
    return text;
  }
}

function countCharacterBytes(character: string): number {
  if (character.length === 2) return 4;
  if (character < '\u0080') return 1;
  return character < '\u0800' ? 2 : 3;
}

function foldAsciiLine(line: string): string {
  const segments = [line.slice(0, MAX_LINE_BYTE_COUNT)];
  for (let index = MAX_LINE_BYTE_COUNT; index < line.length; index += MAX_LINE_BYTE_COUNT - 1) {
    segments.push(line.slice(index, index + MAX_LINE_BYTE_COUNT - 1));
  }
  return segments.join('\r\n ');
}

/** Breaks `line` into lines of at most `MAX_LINE_BYTE_COUNT` UTF-8 bytes, never inside a character. */
export function foldLine(line: string): string {
  if (isAscii(line)) return foldAsciiLine(line);
  let foldedLine = '';
  let byteCount = 0;
  for (const character of line) {
    if (byteCount + countCharacterBytes(character) > MAX_LINE_BYTE_COUNT) {
      foldedLine += '\r\n ';
      byteCount = 1;
    }
    foldedLine += character;
    byteCount += countCharacterBytes(character);
  }
  return foldedLine;
}
