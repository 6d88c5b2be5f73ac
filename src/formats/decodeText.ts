import { getBOMEncoding, legacyHookDecode } from '@exodus/bytes/encoding.js';
import { utf8toString } from '@exodus/bytes/utf8.js';

export class UnknownEncodingError extends Error {
  constructor() {
    super('The bytes are not valid UTF-8, and no encoding is declared');
    this.name = 'UnknownEncodingError';
  }
}

/**
 * Decodes `bytes` by their byte order mark, else by `encoding`; an invalid sequence then becomes U+FFFD. With neither,
 * they must be valid UTF-8, or it throws `UnknownEncodingError`.
 */
export function decodeText(bytes: Uint8Array, encoding?: string): string {
  if (encoding || getBOMEncoding(bytes)) return legacyHookDecode(bytes, encoding);
  try {
    return utf8toString(bytes);
  } catch {
    throw new UnknownEncodingError();
  }
}

export function hasUndecodedCharacter(text: string): boolean {
  return text.includes('\ufffd');
}
