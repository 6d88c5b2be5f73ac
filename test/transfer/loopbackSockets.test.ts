import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import type { TcpNetwork, TcpSocket } from '../../src/platform/tcp';
import { buildContactsWithPhotos, createScenario, expectExactPackage, getOutcomes, startTransfer } from './scenario';

const LOOPBACK_HOST = '127.0.0.1';

function wrapSocket(socket: Socket): TcpSocket {
  // A close event follows every error.
  socket.on('error', () => undefined);
  return {
    setListener: (listener) => void socket.on('data', listener.onData).on('close', listener.onClose),
    write: (bytes) =>
      new Promise((resolve, reject) => socket.write(bytes, (error) => (error ? reject(error) : resolve()))),
    close: () => void socket.destroy(),
  };
}

/** Reports a private address, which the protocol requires, but ignores every `host`: all sockets are on loopback. */
function createLoopbackNetwork(acceptedSockets: Socket[]): TcpNetwork {
  return {
    getWifiAddress: async () => '192.168.1.10',
    async listen(_host, onSocket) {
      const server = createServer((socket) => {
        acceptedSockets.push(socket);
        onSocket(wrapSocket(socket));
      });
      await once(server.listen(0, LOOPBACK_HOST), 'listening');
      return { port: (server.address() as AddressInfo).port, close: () => void server.close() };
    },
    async connect({ port }) {
      const socket = connect(port, LOOPBACK_HOST);
      await once(socket, 'connect');
      return wrapSocket(socket);
    },
  };
}

async function createLoopbackScenario() {
  const scenario = await createScenario({ contacts: buildContactsWithPhotos(12, 100_000), usesRealTime: true });
  const acceptedSockets: Socket[] = [];
  for (const { tcpNetwork } of [scenario.sender, scenario.receiver]) {
    Object.assign(tcpNetwork, createLoopbackNetwork(acceptedSockets));
  }
  return { scenario, acceptedSockets };
}

test('carries a package over a real socket', async () => {
  const { scenario, acceptedSockets } = await createLoopbackScenario();

  await startTransfer(scenario);
  scenario.stopAdvertising();

  await expectExactPackage(scenario);
  expect(acceptedSockets[0]?.bytesRead).toBeGreaterThan(1_000_000);
  expect(acceptedSockets.map((socket) => socket.destroyed)).toEqual([true]);
});

test('continues on a second connection when the first one is reset', async () => {
  const { scenario, acceptedSockets } = await createLoopbackScenario();
  scenario.receiver.files.onChange(() => {
    const [socket] = acceptedSockets;
    if (socket && !socket.destroyed && socket.bytesRead > 200_000) socket.resetAndDestroy();
  });

  await startTransfer(scenario);
  scenario.stopAdvertising();

  expect(getOutcomes(scenario).sender).toBe('completed');
  await expectExactPackage(scenario);
  expect(acceptedSockets).toHaveLength(2);
});
