import fc from 'fast-check';
import { decodePacket, encodePacket, WINDOW_SIZE, type Packet, type PacketFields } from './packets';
import { createReceiveWindow } from './receiveWindow';
import { createSendWindow } from './sendWindow';

/** Leaves one byte of payload. */
const PACKET_SIZE = 6;

function transmitPacket(fields: PacketFields) {
  return decodePacket(encodePacket(1, fields)) as Packet;
}

function createWindows() {
  const receivedBytes: number[] = [];
  const sendWindow = createSendWindow(PACKET_SIZE);
  const receiveWindow = createReceiveWindow((bytes) => receivedBytes.push(...bytes));

  /** Sends what the window allows, loses the packets that `isLost` selects, and applies one `ack`. */
  function exchangePackets(isLost = (_packet: Packet) => false) {
    const packets: Packet[] = [];
    for (let fields = sendWindow.takePacket(); fields; fields = sendWindow.takePacket()) {
      packets.push(transmitPacket(fields));
    }
    for (const packet of packets) if (!isLost(packet)) receiveWindow.acceptPacket(packet);
    sendWindow.applyAck(transmitPacket(receiveWindow.takeAck()));
    return packets;
  }

  return { sendWindow, receiveWindow, receivedBytes, exchangePackets };
}

test('sends at most WINDOW_SIZE packets before an ack', () => {
  const { sendWindow, exchangePackets } = createWindows();
  sendWindow.enqueueBytes(new Uint8Array(100));

  expect(exchangePackets()).toHaveLength(WINDOW_SIZE);
});

test('retransmits only the packets in a gap', () => {
  const { sendWindow, exchangePackets } = createWindows();
  sendWindow.enqueueBytes(new Uint8Array(WINDOW_SIZE));
  exchangePackets(({ value }) => value === 0 || value === 7);

  expect(exchangePackets().map(({ value }) => value)).toEqual([0, 7]);
});

test('keeps the order when sequence numbers wrap around', () => {
  const { sendWindow, receivedBytes, exchangePackets } = createWindows();
  const bytes = new Uint8Array(70_000).map((_, index) => index % 251);

  for (let offset = 0; offset < bytes.length; offset += 25) {
    sendWindow.enqueueBytes(bytes.subarray(offset, offset + 25));
    exchangePackets(({ value }) => value === 0xffff);
    exchangePackets();
  }

  expect(Buffer.from(receivedBytes).equals(bytes)).toBe(true);
});

test('handles random packets without throwing', () => {
  const headers = fc.tuple(fc.nat(7), fc.nat(40)).map(([type, value]) => [type, 0, 1, 0, value]);
  const packets = fc.oneof(
    fc.uint8Array({ maxLength: 600 }),
    fc.tuple(headers, fc.uint8Array({ maxLength: 6 })).map(([header, payload]) => Uint8Array.of(...header, ...payload)),
  );
  fc.assert(
    fc.property(fc.array(packets), (randomPackets) => {
      const { sendWindow, receiveWindow, exchangePackets } = createWindows();
      sendWindow.enqueueBytes(new Uint8Array(50));
      for (const packet of randomPackets.flatMap((bytes) => decodePacket(bytes) ?? [])) {
        sendWindow.applyAck(packet);
        receiveWindow.acceptPacket(packet);
      }
      return exchangePackets().length <= WINDOW_SIZE;
    }),
    { numRuns: 500 },
  );
});
