import type { Unsubscribe } from '../../domain/emitter';
import { throwIfCancelled } from '../../domain/jobs';
import type { ReliableStream } from '../bluetooth/reliableStream';
import { toTransferError, TransferError } from '../errors';
import { createUnexpectedMessageError, type Message, type Offer } from '../messages';
import type { ChunkSource } from '../packageStream/packageEncoder';
import { runSenderHandshake } from '../security/handshake';
import { openSecureChannel } from '../security/secureChannel';
import {
  createSession,
  HANDSHAKE_TIMEOUT_MS,
  type LinkAdapters,
  type Session,
  type TransferProgress,
} from '../session';
import { startTimeout } from '../support/timeout';
import { sendChunks } from './sendChunks';
import { applyReceiverMessage, createSenderState } from './senderState';
import { runWifiUpgrade } from './wifiUpgrade';

/** About ten seconds of Bluetooth. A smaller package opens no socket, and so raises no local network prompt. */
export const MIN_WIFI_BYTE_COUNT = 100_000;

/** An offer that the receiver is looking at. */
export interface OutgoingTransfer {
  peerName: string;
  code: string;
  /** Records that the user has seen the same `code` on both phones. */
  confirmCode(): void;
  /** Waits for `confirmCode` and the receiver's acceptance, then sends. Resolves only when the package is stored. */
  send(chunks: ChunkSource, onProgress?: (progress: TransferProgress) => void): Promise<void>;
  cancel(reason?: 'cancelled' | 'codesDiffer'): void;
  /** Reports every end but completion. */
  onDisconnect(listener: (failure: TransferError) => void): Unsubscribe;
}

function createOutgoingTransfer(session: Session, peerName: string, byteCount: number): OutgoingTransfer {
  const state = createSenderState(byteCount, session.controlChannel);
  let isCodeConfirmed = false;
  let reportProgress: (() => void) | undefined;

  function handleMessage(message: Message): void {
    applyReceiverMessage(state, message);
    if (message.type === 'progress') reportProgress?.();
    if (state.isStored) session.complete();
  }

  void session.readMessages(session.controlChannel, handleMessage);
  return {
    peerName,
    code: session.code,
    confirmCode() {
      isCodeConfirmed = true;
      session.notify();
    },
    async send(chunks, onProgress) {
      try {
        await session.waitUntil(() => state.isAccepted && isCodeConfirmed);
        reportProgress = () =>
          onProgress?.({
            byteCount: state.acknowledgedOffset,
            entryCount: chunks.countEntries(state.acknowledgedOffset),
            transport: state.dataChannel === session.controlChannel ? 'bluetooth' : 'wifi',
          });
        reportProgress();
        if (byteCount >= MIN_WIFI_BYTE_COUNT) runWifiUpgrade(session, state, handleMessage).catch(session.fail);
        await sendChunks(session, state, chunks);
      } catch (error) {
        session.fail(error);
        throw toTransferError(error);
      }
    },
    cancel: (reason = 'cancelled') => session.fail(new TransferError(reason, 'The sender ended the transfer')),
    onDisconnect: (listener) => session.onEnd((failure) => failure && listener(failure)),
  };
}

/** Runs the handshake on `stream` and delivers `offer`. A failure closes the stream. */
export async function openOutgoingTransfer(
  adapters: LinkAdapters,
  stream: ReliableStream,
  offer: Offer,
  signal?: AbortSignal,
): Promise<OutgoingTransfer> {
  const timeout = startTimeout(HANDSHAKE_TIMEOUT_MS, stream.destroy);
  signal?.addEventListener('abort', stream.close);
  try {
    throwIfCancelled(signal);
    const secrets = await runSenderHandshake(stream, adapters.crypto);
    const channel = await openSecureChannel(stream, secrets.deriveChannelKeys(0), adapters.crypto);
    await channel.send({ type: 'offer', offer });
    const message = await channel.receive();
    if (message.type !== 'hello') throw createUnexpectedMessageError(message);
    throwIfCancelled(signal);
    return createOutgoingTransfer(createSession(adapters, secrets, channel), message.deviceName, offer.byteCount);
  } catch (error) {
    stream.close();
    throwIfCancelled(signal);
    throw error;
  } finally {
    timeout.cancel();
    signal?.removeEventListener('abort', stream.close);
  }
}
