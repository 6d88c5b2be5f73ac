import { createByteQueue, type ByteStream } from '../support/byteStream';
import { createCondition } from '../support/condition';
import { TICK_INTERVAL_MS } from '../support/timeout';
import { encodePacket, type Packet, type PacketFields } from './packets';
import { createReceiveWindow } from './receiveWindow';
import { createSendWindow } from './sendWindow';

const RETRANSMISSION_INTERVAL_MS = 3 * TICK_INTERVAL_MS;
const PING_INTERVAL_MS = 4 * TICK_INTERVAL_MS;
/** Also the longest time for which the peer's JS thread can be blocked. */
const IDLE_TIMEOUT_MS = 20_000;
const SHUTDOWN_TIMEOUT_MS = 2000;

/** A `ByteStream` over lossy packets. Its `close` first delivers everything that was written. */
export interface ReliableStream extends ByteStream {
  handlePacket(packet: Packet): void;
  /** Ends the stream at once, without telling the peer. */
  destroy: () => void;
  /** Gives a `close` in progress `SHUTDOWN_TIMEOUT_MS` to finish, then destroys the stream. */
  shutDown(): Promise<void>;
}

interface ReliableStreamOptions {
  /** The id on outgoing packets. */
  connectionId: number;
  packetSize: number;
  writePacket: (bytes: Uint8Array) => Promise<void>;
  onEnd: () => void;
}

export function createReliableStream(options: ReliableStreamOptions): ReliableStream {
  const { connectionId, packetSize, writePacket, onEnd } = options;
  const condition = createCondition();
  const incomingBytes = createByteQueue();
  const sendWindow = createSendWindow(packetSize);
  const receiveWindow = createReceiveWindow(incomingBytes.push);
  const interval = setInterval(handleTick, TICK_INTERVAL_MS);
  let state: 'open' | 'closing' | 'ended' = 'open';
  let isTransmitting = false;
  let isAckDue = false;
  let isPingDue = false;
  /** Running time since the peer's last packet. */
  let idleTimeMs = 0;
  /** Running time for which the peer has acknowledged none of the outstanding data. */
  let stallTimeMs = 0;

  function destroy(): void {
    if (state === 'ended') return;
    state = 'ended';
    clearInterval(interval);
    incomingBytes.end();
    condition.notify();
    onEnd();
  }

  function takeNextPacket(): PacketFields | null {
    if (state === 'ended') return null;
    if (isAckDue) {
      isAckDue = false;
      return receiveWindow.takeAck();
    }
    if (isPingDue) {
      isPingDue = false;
      return { type: 'ping' };
    }
    return state === 'closing' && sendWindow.isEmpty() ? { type: 'close' } : sendWindow.takePacket();
  }

  async function transmitPackets(): Promise<void> {
    if (isTransmitting) return;
    isTransmitting = true;
    for (let packet = takeNextPacket(); packet; packet = takeNextPacket()) {
      // A failed write is handled like a lost packet.
      await writePacket(encodePacket(connectionId, packet)).catch(() => undefined);
      if (packet.type === 'close') destroy();
    }
    isTransmitting = false;
    condition.notify();
  }

  function handleTick(): void {
    idleTimeMs += TICK_INTERVAL_MS;
    stallTimeMs = sendWindow.isEmpty() ? 0 : stallTimeMs + TICK_INTERVAL_MS;
    if (Math.max(idleTimeMs, stallTimeMs) >= IDLE_TIMEOUT_MS) return destroy();
    if (stallTimeMs > 0 && stallTimeMs % RETRANSMISSION_INTERVAL_MS === 0) sendWindow.retransmitOldest();
    if (idleTimeMs % PING_INTERVAL_MS === 0) isPingDue = true;
    if (receiveWindow.hasUnacknowledgedPackets()) isAckDue = true;
    void transmitPackets();
  }

  return {
    destroy,
    read: incomingBytes.read,
    async write(bytes) {
      if (state !== 'open') return;
      sendWindow.enqueueBytes(bytes);
      void transmitPackets();
      await condition.waitUntil(() => state === 'ended' || !sendWindow.hasDueSegments());
    },
    handlePacket(packet) {
      idleTimeMs = 0;
      if (packet.type === 'close') return destroy();
      if (packet.type === 'connect' || packet.type === 'ping') isAckDue = true;
      if (packet.type === 'data' && receiveWindow.acceptPacket(packet)) isAckDue = true;
      if (packet.type === 'ack' && sendWindow.applyAck(packet)) stallTimeMs = 0;
      void transmitPackets();
    },
    close() {
      if (state === 'open') state = 'closing';
      void transmitPackets();
    },
    async shutDown() {
      await condition.waitUntil(() => state === 'ended', SHUTDOWN_TIMEOUT_MS);
      destroy();
    },
  };
}
