import { createDataView } from '../support/bytes';

/** The index of a type is its code on the air. */
const PACKET_TYPES = ['connect', 'busy', 'data', 'ack', 'ping', 'close'] as const;
const SEQUENCE_MASK = 0xffff;

export const PACKET_HEADER_LENGTH = 5;
export const MIN_PACKET_SIZE = 20;
export const MAX_PACKET_SIZE = 512;
/** The number of unacknowledged `data` packets. It equals the width of the bitmap in an `ack`. */
export const WINDOW_SIZE = 32;

export interface Packet {
  type: (typeof PACKET_TYPES)[number];
  connectionId: number;
  /** `connect`: the packet size. `data`: its sequence number. `ack`: the next expected one. Sent modulo 65,536. */
  value: number;
  /** `data`: stream bytes. `ack`: empty, or a 32-bit bitmap whose bit `n` reports packet `value + n` as received. */
  payload: Uint8Array;
}

export type PacketFields = Pick<Packet, 'type'> & Partial<Pick<Packet, 'value' | 'payload'>>;

export function encodePacket(connectionId: number, { type, value = 0, payload }: PacketFields): Uint8Array {
  const bytes = new Uint8Array(PACKET_HEADER_LENGTH + (payload?.length ?? 0));
  const view = createDataView(bytes);
  view.setUint8(0, PACKET_TYPES.indexOf(type));
  view.setUint16(1, connectionId);
  view.setUint16(3, value & SEQUENCE_MASK);
  if (payload) bytes.set(payload, PACKET_HEADER_LENGTH);
  return bytes;
}

/** Returns null when `bytes` is not a packet. */
export function decodePacket(bytes: Uint8Array): Packet | null {
  if (bytes.length < PACKET_HEADER_LENGTH || bytes.length > MAX_PACKET_SIZE) return null;
  const view = createDataView(bytes);
  const type = PACKET_TYPES[view.getUint8(0)];
  if (!type) return null;
  const payload = bytes.subarray(PACKET_HEADER_LENGTH);
  return { type, connectionId: view.getUint16(1), value: view.getUint16(3), payload };
}

/** Returns the id on the peripheral's packets. It differs, so that an echo of one is never taken for the central's. */
export function getReplyId(connectionId: number): number {
  return connectionId ^ 0xffff;
}

/** Returns how far `sequenceNumber` is after `baseNumber`. An earlier number yields a distance beyond any window. */
export function getSequenceDistance(baseNumber: number, sequenceNumber: number): number {
  return (sequenceNumber - baseNumber) & SEQUENCE_MASK;
}
