import { utf8fromString } from '@exodus/bytes/utf8.js';
import type { FileStore } from '../platform/storage';

/** Each append is a native call, so text is collected up to this length first. */
const BUFFER_LENGTH = 256 * 1024;

export interface TextFileWriter {
  writeText: (text: string) => Promise<void>;
  /** Writes the buffered text, followed by `finalText`. */
  endFile: (finalText: string) => Promise<void>;
}

export function countUtf8Bytes(text: string): number {
  return utf8fromString(text).length;
}

/** Creates an empty file at `path`, and returns a buffered UTF-8 writer for it. */
export async function createTextFileWriter(files: FileStore, path: string): Promise<TextFileWriter> {
  let bufferedTexts: string[] = [];
  let bufferedLength = 0;

  async function flushBuffer(): Promise<void> {
    await files.appendBytes(path, utf8fromString(bufferedTexts.join('')));
    bufferedTexts = [];
    bufferedLength = 0;
  }

  await files.writeBytes(path, new Uint8Array());
  return {
    async writeText(text) {
      bufferedTexts.push(text);
      bufferedLength += text.length;
      if (bufferedLength >= BUFFER_LENGTH) await flushBuffer();
    },
    endFile(finalText) {
      bufferedTexts.push(finalText);
      return flushBuffer();
    },
  };
}
