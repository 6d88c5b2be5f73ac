import type { TcpNetwork, TcpSocket, TcpSocketListener } from '../../../src/platform/tcp';
import { splitBytes } from '../../../src/protocol/support/bytes';
import type { FakeSystem } from '../system';
import type { FakeRadio } from './radio';
import { waitForResponse } from './transmission';

const FIRST_EPHEMERAL_PORT = 49_152;
/** Android reads this much at a time. */
const SEGMENT_LENGTH = 16 * 1024;

export interface FakeTcpNetwork extends TcpNetwork {
  isListening(): boolean;
}

function openSocket(radio: FakeRadio, socketId: string): TcpSocket {
  const pendingEvents: ((listener: TcpSocketListener) => void)[] = [];
  let activeListener: TcpSocketListener | null = null;
  let isOpen = true;

  const unsubscribe = radio.onFrame((frame) => {
    if (frame.type === 'tcpData' && frame.socketId === socketId) emitEvent((listener) => listener.onData(frame.bytes));
    if (frame.type === 'tcpClose' && frame.socketId === socketId) handleClose();
  });

  function emitEvent(deliverEvent: (listener: TcpSocketListener) => void): void {
    if (activeListener) deliverEvent(activeListener);
    else pendingEvents.push(deliverEvent);
  }

  function handleClose(): void {
    isOpen = false;
    unsubscribe();
    emitEvent((listener) => listener.onClose());
  }

  return {
    setListener(listener) {
      activeListener = listener;
      pendingEvents.splice(0).forEach(emitEvent);
    },
    async write(writtenBytes) {
      if (!isOpen) throw new Error(`socketId ${socketId} is closed`);
      for (const bytes of splitBytes(writtenBytes, SEGMENT_LENGTH)) {
        radio.sendFrame({ type: 'tcpData', socketId, bytes: bytes.slice() });
      }
    },
    close() {
      if (!isOpen) return;
      radio.sendFrame({ type: 'tcpClose', socketId });
      handleClose();
    },
  };
}

/** Opens no real socket: an address is only a name on the medium. */
export function createFakeTcpNetwork(radio: FakeRadio, system: FakeSystem): FakeTcpNetwork {
  const { conditions } = radio;
  const socketHandlerByPort = new Map<number, (socket: TcpSocket) => void>();
  let nextPort = FIRST_EPHEMERAL_PORT;

  radio.onFrame((frame) => {
    if (frame.type !== 'tcpConnect' || frame.host !== conditions.wifiAddress || !conditions.canAcceptTcp) return;
    const handleSocket = socketHandlerByPort.get(frame.port);
    if (!handleSocket) return;
    radio.sendFrame({ type: 'tcpAccept', socketId: frame.socketId });
    handleSocket(openSocket(radio, frame.socketId));
  });

  function hasRoute(isBoundToWifi: boolean): boolean {
    if (conditions.wifiAddress === null) return conditions.isHotspotHost;
    return isBoundToWifi || conditions.hasInternet || system.operatingSystem === 'ios';
  }

  return {
    isListening: () => socketHandlerByPort.size > 0,
    getWifiAddress: async () => conditions.wifiAddress,
    async listen(host, onSocket) {
      if (host !== conditions.wifiAddress) throw new Error(`host ${host} is not an address of this phone`);
      const port = nextPort++;
      socketHandlerByPort.set(port, onSocket);
      return { port, close: () => void socketHandlerByPort.delete(port) };
    },
    async connect({ host, port, timeoutMs, isBoundToWifi }) {
      if (isBoundToWifi && conditions.wifiAddress === null) throw new Error('Interface wifi unreachable');
      const socketId = crypto.randomUUID();
      if (conditions.canOpenTcp && hasRoute(isBoundToWifi))
        radio.sendFrame({ type: 'tcpConnect', socketId, host, port });
      return waitForResponse(radio, timeoutMs, (frame) =>
        frame.type === 'tcpAccept' && frame.socketId === socketId ? openSocket(radio, socketId) : undefined,
      );
    },
  };
}
