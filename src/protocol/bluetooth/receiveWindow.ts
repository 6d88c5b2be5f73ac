import { encodeUint32 } from '../support/bytes';
import { getSequenceDistance, WINDOW_SIZE, type Packet, type PacketFields } from './packets';

const PACKETS_PER_ACK = 8;

interface ReceiveWindow {
  /** Returns whether an `ack` is due at once: after a gap, a duplicate or `PACKETS_PER_ACK` packets. */
  acceptPacket(packet: Packet): boolean;
  hasUnacknowledgedPackets(): boolean;
  takeAck(): PacketFields;
}

/** Calls `onBytes` with the payload of each `data` packet, once and in order. */
export function createReceiveWindow(onBytes: (bytes: Uint8Array) => void): ReceiveWindow {
  const payloadBySequenceNumber = new Map<number, Uint8Array>();
  let nextSequenceNumber = 0;
  let unacknowledgedCount = 0;

  function deliverPayloads(): void {
    let payload = payloadBySequenceNumber.get(nextSequenceNumber);
    while (payload) {
      payloadBySequenceNumber.delete(nextSequenceNumber);
      nextSequenceNumber += 1;
      onBytes(payload);
      payload = payloadBySequenceNumber.get(nextSequenceNumber);
    }
  }

  return {
    acceptPacket({ value, payload }) {
      const distance = getSequenceDistance(nextSequenceNumber, value);
      const isInOrder = distance === 0 && payloadBySequenceNumber.size === 0;
      if (distance < WINDOW_SIZE) payloadBySequenceNumber.set(nextSequenceNumber + distance, payload);
      deliverPayloads();
      unacknowledgedCount += 1;
      return !isInOrder || unacknowledgedCount >= PACKETS_PER_ACK;
    },
    hasUnacknowledgedPackets: () => unacknowledgedCount > 0,
    takeAck() {
      unacknowledgedCount = 0;
      let bitmap = 0;
      for (const sequenceNumber of payloadBySequenceNumber.keys()) bitmap |= 1 << (sequenceNumber - nextSequenceNumber);
      return { type: 'ack', value: nextSequenceNumber, payload: bitmap === 0 ? undefined : encodeUint32(bitmap) };
    },
  };
}
