import { TransferError } from '../errors';
import { createCondition } from './condition';

/** Several times what a sender may leave unacknowledged, so only a peer that ignores flow control reaches it. */
const MAX_BUFFERED_BYTE_COUNT = 2 * 1024 * 1024;

/** An ordered, lossless connection. */
export interface ByteStream {
  /** Resolves with exactly `byteCount` bytes. Rejects when the stream has ended and holds fewer. One read at a time. */
  read: (byteCount: number) => Promise<Uint8Array>;
  /** Never rejects. The end of the stream surfaces in `read`, after the peer's last message, which may give the reason. */
  write: (bytes: Uint8Array) => Promise<void>;
  close: () => void;
}

/** The receiving half of a `ByteStream`. */
interface ByteQueue extends Pick<ByteStream, 'read'> {
  push: (bytes: Uint8Array) => void;
  end: () => void;
}

export function createByteQueue(): ByteQueue {
  const condition = createCondition();
  const chunks: Uint8Array[] = [];
  let bufferedByteCount = 0;
  let isEnded = false;

  function failQueue(error: TransferError): void {
    isEnded = true;
    condition.fail(error);
  }

  function takeBytes(byteCount: number): Uint8Array {
    const bytes = new Uint8Array(byteCount);
    let offset = 0;
    let consumedChunkCount = 0;
    for (const chunk of chunks) {
      const part = chunk.subarray(0, byteCount - offset);
      bytes.set(part, offset);
      offset += part.length;
      if (part.length < chunk.length) {
        chunks[consumedChunkCount] = chunk.subarray(part.length);
        break;
      }
      consumedChunkCount += 1;
    }
    chunks.splice(0, consumedChunkCount);
    bufferedByteCount -= byteCount;
    return bytes;
  }

  return {
    async read(byteCount) {
      await condition.waitUntil(() => bufferedByteCount >= byteCount);
      return takeBytes(byteCount);
    },
    push(bytes) {
      if (bufferedByteCount + bytes.length > MAX_BUFFERED_BYTE_COUNT) {
        failQueue(new TransferError('corrupted', `bufferedByteCount exceeds ${MAX_BUFFERED_BYTE_COUNT}`));
      }
      if (isEnded) return;
      chunks.push(bytes);
      bufferedByteCount += bytes.length;
      condition.notify();
    },
    end: () => failQueue(new TransferError('disconnected', 'The stream ended')),
  };
}
