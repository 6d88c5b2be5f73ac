import { getIpAddressAsync } from 'expo-network';
import { Platform } from 'react-native';
import TcpSockets from 'react-native-tcp-socket';
import { waitForDelay } from '../../../domain/delay';
import type { TcpConnectOptions, TcpServer, TcpSocket } from '../../tcp';
import { wrapSocket } from './tcpSocket';
import { applyTimeout } from './timeouts';

const CONSENT_RETRY_DELAY_MS = 500;

/** 0.0.0.0 means no Wi-Fi. iOS also reports the link-local address of a USB cable. */
const NON_WIFI_ADDRESS_PATTERN = /^(0\.0\.0\.0$|169\.254\.)/;

export async function getWifiAddress(): Promise<string | null> {
  const address = await getIpAddressAsync().catch(() => null);
  return address && !NON_WIFI_ADDRESS_PATTERN.test(address) ? address : null;
}

export function startServer(host: string, onSocket: (socket: TcpSocket) => void): Promise<TcpServer> {
  const server = TcpSockets.createServer((socket) => onSocket(wrapSocket(socket)));

  function close(): void {
    // A second native `close` throws an uncaught exception on Android, and the library closes by itself on an error.
    if (server.listening) server.close();
  }

  return new Promise((resolve, reject) => {
    server.on('error', reject).listen({ host, port: 0 }, () => {
      const address = server.address();
      if (address) resolve({ port: address.port, close });
      else reject(new Error('The listening server has no address'));
    });
  });
}

async function attemptConnection({ host, port, timeoutMs, isBoundToWifi }: TcpConnectOptions): Promise<TcpSocket> {
  const socket = new TcpSockets.Socket();
  // iOS truncates `connectTimeout` to whole seconds.
  const connectTimeout = Math.max(1, Math.ceil(timeoutMs / 1000)) * 1000;
  const connection = new Promise<TcpSocket>((resolve, reject) => {
    socket.once('error', reject);
    socket.connect({ host, port, connectTimeout, ...(isBoundToWifi && { interface: 'wifi' }) }, () => {
      if (!socket.destroyed) resolve(wrapSocket(socket));
    });
  });
  try {
    return await applyTimeout(connection, timeoutMs, 'attemptConnection');
  } catch (error) {
    socket.destroy();
    throw error;
  }
}

/** iOS fails a connection with EHOSTUNREACH until the user has answered its local network prompt. */
function isConsentError(error: unknown): boolean {
  return Platform.OS === 'ios' && error instanceof Error && error.message.includes('No route to host');
}

export async function connectToServer(options: TcpConnectOptions): Promise<TcpSocket> {
  const startTime = Date.now();
  try {
    return await attemptConnection(options);
  } catch (error) {
    const remainingTimeMs = options.timeoutMs - (Date.now() - startTime) - CONSENT_RETRY_DELAY_MS;
    if (!isConsentError(error) || remainingTimeMs <= 0) throw error;
    await waitForDelay(CONSENT_RETRY_DELAY_MS);
    return connectToServer({ ...options, timeoutMs: remainingTimeMs });
  }
}
