import { decodeUint32, splitBytes, UINT32_LENGTH } from '../support/bytes';
import { getSequenceDistance, PACKET_HEADER_LENGTH, WINDOW_SIZE, type Packet, type PacketFields } from './packets';

interface Segment {
  payload: Uint8Array;
  state: 'due' | 'sent' | 'received';
  /** The position of its latest transmission among all transmissions. */
  transmissionIndex: number;
}

interface SendWindow {
  enqueueBytes(bytes: Uint8Array): void;
  /** Returns the next `data` packet that the window allows, and marks it as sent. */
  takePacket(): PacketFields | null;
  /** Returns whether `ack` reports a packet for the first time. */
  applyAck(ack: Packet): boolean;
  retransmitOldest(): void;
  hasDueSegments(): boolean;
  isEmpty(): boolean;
}

export function createSendWindow(packetSize: number): SendWindow {
  const segments: Segment[] = [];
  let firstSequenceNumber = 0;
  let transmissionCount = 0;

  function applyAck({ value, payload }: Packet): boolean {
    const acknowledgedCount = getSequenceDistance(firstSequenceNumber, value);
    const window = segments.slice(0, WINDOW_SIZE);
    if (acknowledgedCount > window.length) return false;

    const bitmap = payload.length === UINT32_LENGTH ? decodeUint32(payload) : 0;
    const isReported = (index: number): boolean =>
      index < acknowledgedCount || (bitmap & (1 << (index - acknowledgedCount))) !== 0;
    const reportedSegments = window.filter((segment, index) => segment.state !== 'received' && isReported(index));
    for (const segment of reportedSegments) segment.state = 'received';

    // BLE never reorders, so a packet that was sent before a received one is lost.
    const latestIndex = Math.max(...reportedSegments.map((segment) => segment.transmissionIndex));
    for (const segment of window) {
      if (segment.state === 'sent' && segment.transmissionIndex < latestIndex) segment.state = 'due';
    }

    segments.splice(0, acknowledgedCount);
    firstSequenceNumber += acknowledgedCount;
    return reportedSegments.length > 0;
  }

  return {
    applyAck,
    enqueueBytes(bytes) {
      for (const payload of splitBytes(bytes, packetSize - PACKET_HEADER_LENGTH)) {
        segments.push({ payload, state: 'due', transmissionIndex: 0 });
      }
    },
    takePacket() {
      const index = segments.findIndex((segment) => segment.state === 'due');
      const segment = segments[index];
      if (!segment || index >= WINDOW_SIZE) return null;
      segment.state = 'sent';
      segment.transmissionIndex = transmissionCount++;
      return { type: 'data', value: firstSequenceNumber + index, payload: segment.payload };
    },
    retransmitOldest() {
      if (segments[0]) segments[0].state = 'due';
    },
    hasDueSegments: () => segments.some((segment) => segment.state === 'due'),
    isEmpty: () => segments.length === 0,
  };
}
