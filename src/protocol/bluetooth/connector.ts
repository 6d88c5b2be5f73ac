import { waitForDelay } from '../../domain/delay';
import { throwIfCancelled } from '../../domain/jobs';
import { createSerialQueue } from '../../domain/serialQueue';
import type { BleCentral } from '../../platform/bluetooth';
import type { CryptoProvider } from '../../platform/crypto';
import { TransferError } from '../errors';
import { createDataView } from '../support/bytes';
import { createCondition } from '../support/condition';
import { resolveDeviceId, type Peer } from './discovery';
import { decodePacket, encodePacket, getReplyId } from './packets';
import { createReliableStream, type ReliableStream } from './reliableStream';

/** Android often fails once or twice with GATT status 133. */
const MAX_CONNECT_ATTEMPT_COUNT = 4;
const CONNECT_RETRY_DELAY_MS = 400;
/** The first notifications can be lost, so `connect` is repeated until the receiver answers. */
const MAX_CONNECT_PACKET_COUNT = 20;
const CONNECT_PACKET_INTERVAL_MS = 500;

type ConnectToPeer = (peer: Peer, signal?: AbortSignal) => Promise<ReliableStream>;

/** Returns the function that opens a stream to a receiver. Each call first releases the previous connection. */
export function createConnector(bleCentral: BleCentral, crypto: CryptoProvider): ConnectToPeer {
  const enqueue = createSerialQueue();
  let previousStream: ReliableStream | null = null;
  let disconnection = Promise.resolve();

  async function openStream(deviceId: string, signal?: AbortSignal): Promise<ReliableStream> {
    const connectionId = createDataView(crypto.createRandomBytes(2)).getUint16(0);
    const condition = createCondition();
    const answers = new Set<'ack' | 'busy' | 'disconnect'>();
    let stream: ReliableStream | null = null;

    const connection = await bleCentral.connect(deviceId, {
      onPacket(bytes) {
        const packet = decodePacket(bytes);
        if (packet?.connectionId !== getReplyId(connectionId)) return;
        if (stream) return stream.handlePacket(packet);
        if (packet.type === 'ack' || packet.type === 'busy') answers.add(packet.type);
        condition.notify();
      },
      onDisconnect() {
        answers.add('disconnect');
        condition.notify();
        stream?.destroy();
      },
    });

    const packetSize = connection.maxPacketSize;
    const connectPacket = encodePacket(connectionId, { type: 'connect', value: packetSize });
    for (let count = 0; count < MAX_CONNECT_PACKET_COUNT && answers.size === 0 && !signal?.aborted; count++) {
      await connection.writePacket(connectPacket).catch(() => undefined);
      await condition.waitUntil(() => answers.size > 0, CONNECT_PACKET_INTERVAL_MS);
    }
    if (!answers.has('ack') || answers.has('disconnect')) {
      await connection.disconnect();
      throw new TransferError(
        answers.has('busy') ? 'busy' : 'unreachable',
        `connectionId ${connectionId} was not accepted`,
      );
    }

    stream = createReliableStream({
      connectionId,
      packetSize,
      writePacket: (bytes) => connection.writePacket(bytes),
      onEnd() {
        disconnection = connection.disconnect();
      },
    });
    return stream;
  }

  async function openStreamWithRetry(peer: Peer, signal?: AbortSignal): Promise<ReliableStream> {
    let { deviceId } = peer;
    for (let attemptCount = 1; ; attemptCount++) {
      throwIfCancelled(signal);
      try {
        return await openStream(deviceId, signal);
      } catch (error) {
        throwIfCancelled(signal);
        if (error instanceof TransferError && error.reason === 'busy') throw error;
        if (attemptCount === MAX_CONNECT_ATTEMPT_COUNT) {
          throw new TransferError('unreachable', `${attemptCount} connection attempts failed`, { cause: error });
        }
      }
      // The receiver may have rotated its address. Android throttles frequent scans, so there is only one.
      if (attemptCount === 1) deviceId = await resolveDeviceId(bleCentral, peer, signal);
      await waitForDelay(CONNECT_RETRY_DELAY_MS);
    }
  }

  return (peer, signal) =>
    enqueue(async () => {
      // A late disconnect of the previous connection would end a new one to the same device.
      await previousStream?.shutDown();
      await disconnection;
      previousStream = await openStreamWithRetry(peer, signal);
      return previousStream;
    });
}
