import type { TcpNetwork, TcpSocket } from '../../platform/tcp';
import { createUnexpectedMessageError, type Endpoint } from '../messages';
import { openSecureChannel, type SecureChannel } from '../security/secureChannel';
import type { Session } from '../session';
import { startTimeout } from '../support/timeout';
import { isPrivateAddress } from './privateAddress';
import { createTcpStream } from './tcpStream';

export const WIFI_ATTEMPT_TIMEOUT_MS = 10_000;
const CONNECT_TIMEOUT_MS = 8000;
const MAX_SOCKETS_PER_ATTEMPT = 4;

/** Returns this phone's Wi-Fi address if it is a private one, or else null. */
export async function findPrivateAddress(tcpNetwork: TcpNetwork): Promise<string | null> {
  const address = await tcpNetwork.getWifiAddress().catch(() => null);
  return address !== null && isPrivateAddress(address) ? address : null;
}

function openSocketChannel(session: Session, attemptNumber: number, socket: TcpSocket): Promise<SecureChannel> {
  const stream = createTcpStream(socket);
  session.onEnd(stream.close);
  return openSecureChannel(stream, session.deriveChannelKeys(attemptNumber), session.adapters.crypto);
}

/** Resolves once the other end has proved that it holds this attempt's key. Otherwise it closes `channel`. */
async function authenticatePeer(channel: SecureChannel): Promise<void> {
  const timeout = startTimeout(WIFI_ATTEMPT_TIMEOUT_MS, channel.close);
  try {
    const message = await channel.receive();
    if (message.type !== 'wifiHello') throw createUnexpectedMessageError(message);
  } catch (error) {
    channel.close();
    throw error;
  } finally {
    timeout.cancel();
  }
}

/** Connects to the peer's `endpoint`. Resolves null when it is not private, not reachable or not the peer. */
export async function connectWifiChannel(
  session: Session,
  attemptNumber: number,
  endpoint: Endpoint,
): Promise<SecureChannel | null> {
  if (!isPrivateAddress(endpoint.host)) return null;
  const { tcpNetwork } = session.adapters;
  try {
    const isBoundToWifi = (await findPrivateAddress(tcpNetwork)) !== null;
    const socket = await tcpNetwork.connect({ ...endpoint, timeoutMs: CONNECT_TIMEOUT_MS, isBoundToWifi });
    const channel = await openSocketChannel(session, attemptNumber, socket);
    await Promise.all([channel.send({ type: 'wifiHello' }), authenticatePeer(channel)]);
    return channel;
  } catch {
    return null;
  }
}

/**
 * Listens until the peer connects or the attempt times out, in which case it resolves null. `announceEndpoint` receives
 * the endpoint for the peer, or null when this phone cannot listen.
 */
export async function acceptWifiChannel(
  session: Session,
  attemptNumber: number,
  announceEndpoint: (endpoint: Endpoint | null) => Promise<void>,
): Promise<SecureChannel | null> {
  const { tcpNetwork } = session.adapters;
  const candidates: { socket: TcpSocket; authenticatedChannel?: SecureChannel }[] = [];
  const findChannel = (): SecureChannel | null =>
    candidates.find((candidate) => candidate.authenticatedChannel)?.authenticatedChannel ?? null;

  async function authenticateSocket(socket: TcpSocket): Promise<void> {
    if (candidates.length >= MAX_SOCKETS_PER_ATTEMPT) return socket.close();
    const candidate: (typeof candidates)[number] = { socket };
    candidates.push(candidate);
    const candidateChannel = await openSocketChannel(session, attemptNumber, socket);
    await authenticatePeer(candidateChannel);
    candidate.authenticatedChannel = candidateChannel;
    session.notify();
  }

  const host = await findPrivateAddress(tcpNetwork);
  const handleSocket = (socket: TcpSocket): void => void authenticateSocket(socket).catch(() => socket.close());
  const server = host === null ? null : await tcpNetwork.listen(host, handleSocket).catch(() => null);
  if (host === null || server === null) {
    await announceEndpoint(null);
    return null;
  }

  let channel: SecureChannel | null = null;
  try {
    await announceEndpoint({ host, port: server.port });
    await session.waitUntil(() => findChannel() !== null, WIFI_ATTEMPT_TIMEOUT_MS);
    channel = findChannel();
  } finally {
    server.close();
    for (const candidate of candidates) if (candidate.authenticatedChannel !== channel) candidate.socket.close();
  }
  // All candidates share this attempt's keys, so only the chosen one ever sends.
  await channel?.send({ type: 'wifiHello' });
  return channel;
}
