import { utf8toString } from '@exodus/bytes/utf8.js';
import { Inflate } from 'fflate';
import { yieldIfDue } from '../../domain/jobs';
import { assertFileByteCount } from '../../domain/limits';
import { TransferError } from '../errors';
import { concatBytes, splitBytes } from '../support/bytes';

/** Deflate expands about 1,000 times at most, so one input passes the limit by no more than about 4 MB. */
const INFLATE_INPUT_LENGTH = 4 * 1024;

interface DocumentInflater {
  pushBytes(bytes: Uint8Array): Promise<void>;
  getInflatedByteCount(): number;
  /** Ends the input and returns the document. */
  takeText(): string;
}

function runDecoder<TResult>(decode: () => TResult): TResult {
  try {
    return decode();
  } catch (error) {
    throw new TransferError('corrupted', 'The document is not deflated UTF-8', { cause: error });
  }
}

export function createDocumentInflater(): DocumentInflater {
  const inflatedChunks: Uint8Array[] = [];
  let inflatedByteCount = 0;
  const inflate = new Inflate((chunk) => {
    inflatedChunks.push(chunk);
    inflatedByteCount += chunk.length;
  });

  function inflateInput(input: Uint8Array, isFinal: boolean): void {
    runDecoder(() => inflate.push(input, isFinal));
    assertFileByteCount(inflatedByteCount);
  }

  return {
    async pushBytes(bytes) {
      for (const [index, input] of splitBytes(bytes, INFLATE_INPUT_LENGTH).entries()) {
        if (index > 0) await yieldIfDue();
        inflateInput(input, false);
      }
    },
    getInflatedByteCount: () => inflatedByteCount,
    takeText() {
      inflateInput(new Uint8Array(), true);
      return runDecoder(() => utf8toString(concatBytes(inflatedChunks.splice(0))));
    },
  };
}
