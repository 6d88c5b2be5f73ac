import { createSerialQueue } from '../../domain/serialQueue';
import { TransferError } from '../errors';
import { createUnexpectedMessageError, type Message, type MessageOf } from '../messages';
import type { ChunkSink } from '../packageStream/packageDecoder';
import type { SecureChannel } from '../security/secureChannel';
import type { MessageHandler, Session, TransferProgress } from '../session';
import { acceptWifiChannel, connectWifiChannel } from '../wifi/wifiChannel';

export interface ChunkReceiver {
  handleMessage: MessageHandler;
  /** Resolves when the sink has the whole package. It settles only when no write to the sink is in progress. */
  waitForPackage(): Promise<void>;
}

/** Passes the `byteCount` bytes of the package to `sink`, once and in order, whichever channels they arrive on. */
export function createChunkReceiver(
  session: Session,
  byteCount: number,
  sink: ChunkSink,
  onProgress?: (progress: TransferProgress) => void,
): ChunkReceiver {
  const { controlChannel } = session;
  const enqueue = createSerialQueue();
  let receivedOffset = 0;
  let latestAttemptNumber = 0;

  async function acceptChunk({ offset, bytes }: MessageOf<'data'>, channel: SecureChannel): Promise<void> {
    const endOffset = offset + bytes.length;
    if (endOffset > byteCount) {
      throw new TransferError('tooLarge', `endOffset ${endOffset} exceeds the offered byteCount ${byteCount}`);
    }
    if (offset > receivedOffset) {
      throw new TransferError('corrupted', `offset ${offset} is past receivedOffset ${receivedOffset}`);
    }
    // After a change of channel, the sender repeats what it has not seen acknowledged.
    if (endOffset <= receivedOffset || session.isEnded()) return;
    await sink.writeChunk(bytes.subarray(receivedOffset - offset));
    receivedOffset = endOffset;
    const transport = channel === controlChannel ? 'bluetooth' : 'wifi';
    onProgress?.({ byteCount: receivedOffset, entryCount: sink.getEntryCount(), transport });
  }

  async function answerWifiRequest({ attemptNumber, endpoint }: MessageOf<'wifiRequest'>): Promise<void> {
    const channel = endpoint
      ? await connectWifiChannel(session, attemptNumber, endpoint)
      : await acceptWifiChannel(session, attemptNumber, (ownEndpoint) =>
          controlChannel.send({ type: 'wifiReply', attemptNumber, endpoint: ownEndpoint }),
        );
    if (channel) await session.readMessages(channel, handleMessage);
  }

  async function handleMessage(message: Message, channel: SecureChannel): Promise<void> {
    if (message.type === 'data') {
      await enqueue(() => acceptChunk(message, channel));
      await channel.send({ type: 'progress', offset: receivedOffset });
    } else if (message.type === 'wifiRequest' && message.attemptNumber > latestAttemptNumber) {
      // The number selects the keys, so a repeated one would repeat nonces.
      latestAttemptNumber = message.attemptNumber;
      answerWifiRequest(message).catch(session.fail);
    } else {
      throw createUnexpectedMessageError(message);
    }
  }

  return {
    handleMessage,
    async waitForPackage() {
      try {
        await session.waitUntil(() => receivedOffset === byteCount);
      } finally {
        await enqueue(() => Promise.resolve());
      }
    },
  };
}
