import { createConnection, createServer, type AddressInfo, type Server, type Socket } from 'node:net';
import type { OperatingSystem } from '../../src/platform/system';
import { createRadioHost, loadRadioAdapters, type RadioHost } from './radioHost';

export const LOOPBACK_HOST = '127.0.0.1';

interface ConnectOptions {
  interface?: string;
  connectTimeout?: number;
}

interface TcpModuleState {
  /** The outcomes of the next connection attempts: an error message, or null for an attempt that is never answered. */
  connectFailures: (string | null)[];
  connectCalls: ConnectOptions[];
  /** Each of these would crash an Android app. */
  uncaughtExceptions: string[];
  sockets: Map<number, Socket>;
  servers: Map<number, Server>;
}

function assertLoopback(host: string): void {
  if (host !== LOOPBACK_HOST) throw new Error(`host ${host} is not ${LOOPBACK_HOST}`);
}

/** Simulates TcpSocketModule.java and TcpSockets.m over real loopback sockets. */
function createTcpSocketsModule(radioHost: RadioHost, state: TcpModuleState) {
  const { sockets, servers } = state;
  const isAndroid = radioHost.operatingSystem === 'android';
  let nextAcceptedId = -1;

  function emitEvent(eventName: string, body: object): void {
    // Not `emit`, which throws for an "error" event without a listener.
    setImmediate(() => radioHost.deviceEvents.listeners(eventName).forEach((listener) => listener(body)));
  }

  function reportUnknownId(id: number): void {
    if (isAndroid) state.uncaughtExceptions.push(`No socket with id ${id}`);
    else emitEvent('error', { id, error: `no client found with id ${id}` });
  }

  function registerSocket(id: number, socket: Socket): void {
    sockets.set(id, socket);
    socket.on('data', (data) => emitEvent('data', { id, data: data.toString('base64') }));
    socket.on('error', (error) => emitEvent('error', { id, error: error.message }));
    socket.on('end', () => emitEvent('end', { id }));
    socket.on('close', () => emitEvent('close', { id }));
  }

  function destroySocket(id: number): void {
    sockets.get(id)?.destroy();
    sockets.delete(id);
  }

  return {
    connect(id: number, host: string, port: number, options: ConnectOptions) {
      assertLoopback(host);
      state.connectCalls.push(options);
      const error = state.connectFailures.shift();
      if (error) emitEvent('error', { id, error });
      if (error !== undefined) return;
      const socket = createConnection({ host, port, allowHalfOpen: true });
      socket.on('connect', () => emitEvent('connect', { id, connection: {} }));
      registerSocket(id, socket);
    },

    listen(id: number, { host, port }: { host: string; port: number }) {
      // An address that the phone does not have fails without opening a socket.
      if (host !== LOOPBACK_HOST) return emitEvent('error', { id, error: 'bind failed: EADDRNOTAVAIL' });
      const server = createServer({ allowHalfOpen: true }, (socket) => {
        const acceptedId = nextAcceptedId--;
        emitEvent('connection', { id, info: { id: acceptedId, connection: {} } });
        registerSocket(acceptedId, socket);
      });
      servers.set(id, server);
      server.listen(port, host, () => {
        const localPort = (server.address() as AddressInfo).port;
        emitEvent('listening', { id, connection: { localAddress: host, localPort } });
      });
    },

    write(id: number, base64Data: string, msgId: number) {
      const socket = sockets.get(id);
      if (!socket) return reportUnknownId(id);
      // A write that is interrupted by a close gets no event.
      socket.write(base64Data, 'base64', (error) => error || socket.destroyed || emitEvent('written', { id, msgId }));
    },

    setNoDelay(id: number, isEnabled: boolean) {
      if (!sockets.get(id)?.setNoDelay(isEnabled)) reportUnknownId(id);
    },

    /** Only iOS sends the queued writes first. */
    end: (id: number) => (isAndroid ? destroySocket(id) : void sockets.get(id)?.end()),
    destroy: destroySocket,

    close(id: number) {
      servers.get(id)?.close();
      if (!servers.delete(id)) reportUnknownId(id);
    },
  };
}

export function createTcpPhone(operatingSystem: OperatingSystem) {
  const host = createRadioHost(operatingSystem);
  const state: TcpModuleState = {
    connectFailures: [],
    connectCalls: [],
    uncaughtExceptions: [],
    sockets: new Map(),
    servers: new Map(),
  };
  const { tcpNetwork } = loadRadioAdapters(host, { TcpSockets: createTcpSocketsModule(host, state) });
  return {
    ...state,
    host,
    tcpNetwork,
    closeAllSockets() {
      state.sockets.forEach((socket) => socket.destroy());
      state.servers.forEach((server) => server.close());
    },
  };
}
