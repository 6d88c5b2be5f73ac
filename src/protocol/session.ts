import { createEmitter, type Unsubscribe } from '../domain/emitter';
import type { DeviceAdapters } from '../platform/adapters';
import { ABORT_REASONS, toTransferError, TransferError } from './errors';
import type { Message } from './messages';
import type { SessionSecrets } from './security/handshake';
import type { SecureChannel } from './security/secureChannel';
import { createCondition, type Condition } from './support/condition';
import { startTimeout } from './support/timeout';

/** Covers the key exchange, the offer and its answer. */
export const HANDSHAKE_TIMEOUT_MS = 45_000;
/** The longest time without a message. It covers the users' decisions, and storing a large package. */
const INACTIVITY_TIMEOUT_MS = 5 * 60_000;

export type LinkAdapters = Pick<DeviceAdapters, 'bleCentral' | 'blePeripheral' | 'tcpNetwork' | 'crypto'>;

export interface TransferProgress {
  /** The length of the package stream that the receiver has. */
  byteCount: number;
  /** The complete entries in it: the document, then one for each photo. */
  entryCount: number;
  transport: 'bluetooth' | 'wifi';
}

export type MessageHandler = (message: Message, channel: SecureChannel) => void | Promise<void>;

/** What both roles share from the end of the handshake to the end of the transfer. */
export interface Session extends SessionSecrets, Pick<Condition, 'waitUntil' | 'notify'> {
  adapters: LinkAdapters;
  /** The Bluetooth channel. The session ends with it. */
  controlChannel: SecureChannel;
  /** Resolves when `channel` or the session ends. Any error but the loss of a TCP connection fails the session. */
  readMessages(channel: SecureChannel, handleMessage: MessageHandler): Promise<void>;
  complete(): void;
  /** Ends the session, and tells the peer why. */
  fail: (error: unknown) => void;
  isEnded(): boolean;
  /** Calls `listener` with the failure, or with null on completion; at once if the session has already ended. */
  onEnd(listener: (failure: TransferError | null) => void): Unsubscribe;
}

export function createSession(adapters: LinkAdapters, secrets: SessionSecrets, controlChannel: SecureChannel): Session {
  const condition = createCondition();
  const endEvents = createEmitter<TransferError | null>();
  const inactivityTimeout = startTimeout(INACTIVITY_TIMEOUT_MS, () =>
    endSession(new TransferError('timedOut', `No message arrived in ${INACTIVITY_TIMEOUT_MS} ms`)),
  );
  let outcome: { failure: TransferError | null } | null = null;

  async function closeControlChannel(failure: TransferError | null): Promise<void> {
    const reason = ABORT_REASONS.find((abortReason) => abortReason === failure?.reason);
    // A peer that misses the reason still sees the connection close.
    if (reason && !failure?.isRemote) await controlChannel.send({ type: 'abort', reason }).catch(() => undefined);
    controlChannel.close();
  }

  function endSession(failure: TransferError | null): void {
    if (outcome) return;
    outcome = { failure };
    inactivityTimeout.cancel();
    condition.fail(failure ?? new TransferError('disconnected', 'The session is complete'));
    void closeControlChannel(failure);
    endEvents.emit(failure);
  }

  async function readMessages(channel: SecureChannel, handleMessage: MessageHandler): Promise<void> {
    try {
      for (let message = await channel.receive(); !outcome; message = await channel.receive()) {
        inactivityTimeout.restart();
        if (message.type === 'abort') {
          throw new TransferError(message.reason, `The peer aborted with reason ${message.reason}`, { isRemote: true });
        }
        await handleMessage(message, channel);
        condition.notify();
      }
    } catch (error) {
      const failure = toTransferError(error);
      if (channel === controlChannel || failure.reason !== 'disconnected') endSession(failure);
    }
  }

  return {
    ...secrets,
    adapters,
    controlChannel,
    readMessages,
    waitUntil: condition.waitUntil,
    notify: condition.notify,
    complete: () => endSession(null),
    fail: (error) => endSession(toTransferError(error)),
    isEnded: () => outcome !== null,
    onEnd(listener) {
      if (outcome) listener(outcome.failure);
      return endEvents.subscribe(listener);
    },
  };
}
