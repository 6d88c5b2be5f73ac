import { randomBytes } from 'node:crypto';
import { createTcpPhone, LOOPBACK_HOST } from '../../../../test/nativeModules/tcpSockets';
import { waitForDelay } from '../../../domain/delay';
import type { TcpConnectOptions, TcpSocket } from '../../tcp';

function readUntilClosed(socket: TcpSocket): Promise<Buffer> {
  const chunks: Uint8Array[] = [];
  return new Promise((resolve) =>
    socket.setListener({ onData: (bytes) => chunks.push(bytes), onClose: () => resolve(Buffer.concat(chunks)) }),
  );
}

let phone: ReturnType<typeof createTcpPhone>;

afterEach(() => {
  phone.closeAllSockets();
  expect(phone.uncaughtExceptions).toEqual([]);
});

async function startServer() {
  let onSocket: (socket: TcpSocket) => void;
  const acceptedSocket = new Promise<TcpSocket>((resolve) => (onSocket = resolve));
  const server = await phone.tcpNetwork.listen(LOOPBACK_HOST, (socket) => onSocket(socket));
  const defaultOptions = { host: LOOPBACK_HOST, port: server.port, timeoutMs: 30_000, isBoundToWifi: false };
  const connectToServer = (options?: Partial<TcpConnectOptions>) =>
    phone.tcpNetwork.connect({ ...defaultOptions, ...options });
  return { server, acceptedSocket, connectToServer };
}

async function createSocketPair() {
  const { server, acceptedSocket, connectToServer } = await startServer();
  return { server, clientSocket: await connectToServer(), serverSocket: await acceptedSocket };
}

describe.each(['ios', 'android'] as const)('on %s', (operatingSystem) => {
  beforeEach(() => {
    phone = createTcpPhone(operatingSystem);
  });

  test('delivers a megabyte unchanged', async () => {
    const { clientSocket, serverSocket } = await createSocketPair();
    const bytes = randomBytes(1_000_000);
    const receivedBytes = readUntilClosed(serverSocket);

    await clientSocket.write(new Uint8Array(bytes));
    clientSocket.close();

    expect((await receivedBytes).equals(bytes)).toBe(true);
  });

  test('delivers the data and the close that arrived before setListener', async () => {
    const { clientSocket, serverSocket } = await createSocketPair();

    await serverSocket.write(Uint8Array.of(1, 2, 3));
    serverSocket.close();
    await waitForDelay(50);

    expect([...(await readUntilClosed(clientSocket))]).toEqual([1, 2, 3]);
  });

  test('rejects a write after the peer closed', async () => {
    const { clientSocket, serverSocket } = await createSocketPair();
    serverSocket.close();
    await readUntilClosed(clientSocket);

    await expect(clientSocket.write(Uint8Array.of(1))).rejects.toThrow('closed');
  });

  test('close rejects a pending write', async () => {
    const { clientSocket } = await createSocketPair();
    const pendingWrite = clientSocket.write(Uint8Array.of(1));

    clientSocket.close();

    await expect(pendingWrite).rejects.toThrow('closed');
  });

  test('calls onClose once for repeated closes', async () => {
    const { clientSocket, serverSocket } = await createSocketPair();
    const onClose = jest.fn();
    clientSocket.setListener({ onData: jest.fn(), onClose });

    clientSocket.close();
    clientSocket.close();
    await readUntilClosed(serverSocket);

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  test('a server that is closed twice refuses connections', async () => {
    const { server, connectToServer } = await startServer();

    server.close();
    server.close();

    await expect(connectToServer()).rejects.toThrow('ECONNREFUSED');
  });

  test('an accepted socket outlives repeated closes of its server', async () => {
    const { server, clientSocket, serverSocket } = await createSocketPair();
    server.close();
    server.close();

    await clientSocket.write(Uint8Array.of(7));
    clientSocket.close();

    expect([...(await readUntilClosed(serverSocket))]).toEqual([7]);
  });

  test('listen rejects when the address cannot be bound', async () => {
    await expect(phone.tcpNetwork.listen('unassigned.invalid', jest.fn())).rejects.toThrow('EADDRNOTAVAIL');
  });

  test('connect times out when the peer never answers', async () => {
    const { connectToServer } = await startServer();
    phone.connectFailures.push(null);

    await expect(connectToServer({ timeoutMs: 20 })).rejects.toThrow('exceeded timeoutMs 20');
  });

  test.each([
    ['192.0.2.7', '192.0.2.7'],
    ['0.0.0.0', null],
    ['169.254.3.4', null],
  ])('reports the system’s address %s as the Wi-Fi address %s', async (ipAddress, expectedAddress) => {
    phone.host.ipAddress = ipAddress;

    expect(await phone.tcpNetwork.getWifiAddress()).toBe(expectedAddress);
  });
});

test.each([
  [true, 'wifi'],
  [false, undefined],
])('with isBoundToWifi %s, Android connects through the interface %s', async (isBoundToWifi, expectedInterface) => {
  phone = createTcpPhone('android');
  const { connectToServer } = await startServer();

  await connectToServer({ isBoundToWifi });

  expect(phone.connectCalls.map((options) => options.interface)).toEqual([expectedInterface]);
});

test('iOS retries while its local network prompt is open', async () => {
  phone = createTcpPhone('ios');
  const { connectToServer } = await startServer();
  phone.connectFailures.push('No route to host');

  await connectToServer();

  expect(phone.connectCalls).toHaveLength(2);
});

test('iOS stops retrying when the timeout leaves no time for another attempt', async () => {
  phone = createTcpPhone('ios');
  const { connectToServer } = await startServer();
  phone.connectFailures.push('No route to host');

  await expect(connectToServer({ timeoutMs: 400 })).rejects.toThrow();

  expect(phone.connectCalls).toHaveLength(1);
});
