import type { BleAdvertiser, BlePeripheral } from '../../platform/bluetooth';
import { decodePacket, encodePacket, getReplyId, MAX_PACKET_SIZE, MIN_PACKET_SIZE, type Packet } from './packets';
import { createReliableStream, type ReliableStream } from './reliableStream';

export interface Acceptor {
  /** Ends the open stream, the advertisement and the service. */
  stop(): Promise<void>;
}

/** Advertises, and accepts one stream at a time. A stream is bound to one central and one `connectionId`. */
export async function startAcceptor(
  blePeripheral: BlePeripheral,
  advertisementId: string,
  onStream: (stream: ReliableStream) => void,
): Promise<Acceptor> {
  let advertiser: BleAdvertiser | null = null;
  let openConnection: { centralId: string; stream: ReliableStream } | null = null;
  let latestConnectionId: number | null = null;
  let isStopping = false;

  async function notifyPacket(bytes: Uint8Array): Promise<void> {
    await advertiser?.notifyPacket(bytes);
  }

  function refusePacket({ connectionId }: Packet, type: 'busy' | 'close'): void {
    // The central repeats its packet when this answer is lost.
    notifyPacket(encodePacket(getReplyId(connectionId), { type })).catch(() => undefined);
  }

  function acceptConnection(centralId: string, packet: Packet): void {
    const { connectionId, value: packetSize } = packet;
    if (isStopping || packetSize < MIN_PACKET_SIZE || packetSize > MAX_PACKET_SIZE) return;
    if (openConnection && openConnection.centralId !== centralId) return refusePacket(packet, 'busy');

    // A peripheral gets no disconnect event, so a new connection from the same central replaces its old one.
    openConnection?.stream.destroy();
    const stream = createReliableStream({
      connectionId: getReplyId(connectionId),
      packetSize,
      writePacket: notifyPacket,
      onEnd() {
        openConnection = null;
      },
    });
    openConnection = { centralId, stream };
    latestConnectionId = connectionId;
    stream.handlePacket(packet);
    onStream(stream);
  }

  function handleWrite(centralId: string, bytes: Uint8Array): void {
    const packet = decodePacket(bytes);
    if (!packet) return;
    const isLatestConnection = packet.connectionId === latestConnectionId;
    if (isLatestConnection && openConnection?.centralId === centralId) openConnection.stream.handlePacket(packet);
    else if (!isLatestConnection && packet.type === 'connect') acceptConnection(centralId, packet);
    else if (!openConnection && packet.type !== 'close') refusePacket(packet, 'close');
  }

  advertiser = await blePeripheral.startAdvertising(advertisementId, handleWrite);
  return {
    async stop() {
      isStopping = true;
      await openConnection?.stream.shutDown();
      await advertiser.stop();
    },
  };
}
