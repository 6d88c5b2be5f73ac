import { createUnexpectedMessageError, type Endpoint, type Message } from '../messages';
import type { SecureChannel } from '../security/secureChannel';

/** Offsets are positions in the package stream. */
export interface SenderState {
  readonly byteCount: number;
  isAccepted: boolean;
  isStored: boolean;
  /** The end of the furthest chunk that was sent on any channel. */
  sentOffset: number;
  acknowledgedOffset: number;
  /** The channel that carries the package. */
  dataChannel: SecureChannel;
  /** Where the receiver listens. Null means that it cannot. */
  readonly endpointByAttemptNumber: Map<number, Endpoint | null>;
}

export function createSenderState(byteCount: number, dataChannel: SecureChannel): SenderState {
  return {
    byteCount,
    dataChannel,
    isAccepted: false,
    isStored: false,
    sentOffset: 0,
    acknowledgedOffset: 0,
    endpointByAttemptNumber: new Map(),
  };
}

/** Updates `state` with a message from the receiver. Throws when the message is not valid in that state. */
export function applyReceiverMessage(state: SenderState, message: Message): void {
  if (message.type === 'accept') {
    state.isAccepted = true;
  } else if (message.type === 'progress' && message.offset <= state.sentOffset) {
    state.acknowledgedOffset = Math.max(state.acknowledgedOffset, message.offset);
  } else if (message.type === 'stored' && state.sentOffset === state.byteCount) {
    state.isStored = true;
  } else if (message.type === 'wifiReply') {
    state.endpointByAttemptNumber.set(message.attemptNumber, message.endpoint);
  } else {
    throw createUnexpectedMessageError(message);
  }
}
