import type { Unsubscribe } from '../../domain/emitter';
import type { ReliableStream } from '../bluetooth/reliableStream';
import { toTransferError, TransferError } from '../errors';
import { createUnexpectedMessageError, type Offer } from '../messages';
import type { ChunkSink } from '../packageStream/packageDecoder';
import { runReceiverHandshake } from '../security/handshake';
import { openSecureChannel } from '../security/secureChannel';
import {
  createSession,
  HANDSHAKE_TIMEOUT_MS,
  type LinkAdapters,
  type Session,
  type TransferProgress,
} from '../session';
import { startTimeout } from '../support/timeout';
import { createChunkReceiver, type ChunkReceiver } from './receiveChunks';

/** An offer that waits for the user's decision. */
export interface IncomingTransfer {
  offer: Offer;
  code: string;
  /** Receives the package into `sink`. Resolves when `sink.commit` has, even if the sender never learns of it. */
  accept(sink: ChunkSink, onProgress?: (progress: TransferProgress) => void): Promise<void>;
  reject(reason?: 'rejected' | 'codesDiffer'): void;
  cancel(): void;
  /** Reports every end but completion. */
  onDisconnect(listener: (failure: TransferError) => void): Unsubscribe;
}

function createIncomingTransfer(session: Session, offer: Offer): IncomingTransfer {
  const { controlChannel } = session;
  let chunkReceiver: ChunkReceiver | null = null;

  void session.readMessages(controlChannel, (message, channel) => {
    if (!chunkReceiver) throw createUnexpectedMessageError(message);
    return chunkReceiver.handleMessage(message, channel);
  });

  return {
    offer,
    code: session.code,
    async accept(sink, onProgress) {
      try {
        chunkReceiver = createChunkReceiver(session, offer.byteCount, sink, onProgress);
        await controlChannel.send({ type: 'accept' });
        await chunkReceiver.waitForPackage();
        await sink.commit();
      } catch (error) {
        session.fail(error);
        throw toTransferError(error);
      }
      await controlChannel.send({ type: 'stored' }).catch(session.fail);
      session.complete();
    },
    reject: (reason = 'rejected') => session.fail(new TransferError(reason, 'The receiver rejected the offer')),
    cancel: () => session.fail(new TransferError('cancelled', 'The receiver ended the transfer')),
    onDisconnect: (listener) => session.onEnd((failure) => failure && listener(failure)),
  };
}

/** Runs the handshake on `stream` and reads the offer. A failure closes the stream. */
export async function openIncomingTransfer(
  adapters: LinkAdapters,
  stream: ReliableStream,
  deviceName: string,
): Promise<IncomingTransfer> {
  const timeout = startTimeout(HANDSHAKE_TIMEOUT_MS, stream.destroy);
  try {
    const secrets = await runReceiverHandshake(stream, adapters.crypto);
    const channel = await openSecureChannel(stream, secrets.deriveChannelKeys(0), adapters.crypto);
    const message = await channel.receive();
    if (message.type !== 'offer') throw createUnexpectedMessageError(message);
    await channel.send({ type: 'hello', deviceName });
    return createIncomingTransfer(createSession(adapters, secrets, channel), message.offer);
  } catch (error) {
    stream.close();
    throw error;
  } finally {
    timeout.cancel();
  }
}
