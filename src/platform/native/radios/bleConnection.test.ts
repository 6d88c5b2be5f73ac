import { SUBSCRIPTION_DELAY_MS } from '../../../../test/nativeModules/bluetooth/blePlxConnections';
import { advanceUntilSettled, createPhonePair, PAIRINGS } from '../../../../test/nativeModules/bluetooth/phones';
import type { OperatingSystem } from '../../system';

const DELIVERY_TIME_MS = 200;

jest.useFakeTimers();

function buildPacket(byteCount: number): Uint8Array {
  return Uint8Array.from({ length: byteCount }, (_, index) => 255 - index);
}

async function createConnectablePair(senderSystem: OperatingSystem, receiverSystem: OperatingSystem) {
  const { sender, receiver } = await createPhonePair(senderSystem, receiverSystem);
  const onWrite = jest.fn();
  const listener = { onPacket: jest.fn(), onDisconnect: jest.fn() };
  const advertiser = await receiver.blePeripheral.startAdvertising('K7F2', onWrite);

  async function connectPhones() {
    const connection = await advanceUntilSettled(sender.bleCentral.connect(receiver.radio.address, listener));
    await jest.advanceTimersByTimeAsync(SUBSCRIPTION_DELAY_MS);
    return connection;
  }

  return { sender, receiver, advertiser, onWrite, listener, connectPhones };
}

describe.each(PAIRINGS)('from %s to %s', (senderSystem, receiverSystem) => {
  const createPair = () => createConnectablePair(senderSystem, receiverSystem);

  test.each([
    [23, 20],
    [185, 182],
    [517, 512],
  ])('at MTU %i, delivers a write of %i bytes with the central’s id', async (mtu, expectedPacketSize) => {
    const { sender, receiver, onWrite, connectPhones } = await createPair();
    sender.radio.maxMtu = 517;
    receiver.radio.maxMtu = mtu;
    const connection = await connectPhones();

    await connection.writePacket(buildPacket(connection.maxPacketSize));
    await jest.advanceTimersByTimeAsync(DELIVERY_TIME_MS);

    expect(onWrite.mock.calls).toEqual([[sender.radio.address, buildPacket(expectedPacketSize)]]);
  });

  test('delivers a burst of notifications in order', async () => {
    const { advertiser, listener, connectPhones } = await createPair();
    const packets = Array.from({ length: 10 }, (_, index) => buildPacket(index + 1));
    await connectPhones();

    for (const packet of packets) void advertiser.notifyPacket(packet);
    await jest.advanceTimersByTimeAsync(DELIVERY_TIME_MS);

    expect(listener.onPacket.mock.calls.flat()).toEqual(packets);
  });

  test('reports a lost connection once', async () => {
    const { receiver, listener, connectPhones } = await createPair();
    await connectPhones();

    receiver.radio.setState('PoweredOff');
    await jest.advanceTimersByTimeAsync(DELIVERY_TIME_MS);

    expect(listener.onDisconnect).toHaveBeenCalledTimes(1);
  });

  test('disconnect ends the link without calling the listener', async () => {
    const { receiver, listener, connectPhones } = await createPair();
    const connection = await connectPhones();

    await connection.disconnect();
    await jest.advanceTimersByTimeAsync(DELIVERY_TIME_MS);

    expect(receiver.radio.links.size).toBe(0);
    expect(listener.onDisconnect).not.toHaveBeenCalled();
  });

  test('times out when the receiver has stopped advertising', async () => {
    const { advertiser, connectPhones } = await createPair();
    await advertiser.stop();

    await expect(connectPhones()).rejects.toMatchObject({ name: 'BleError' });
  });
});

test('ignores an empty write', async () => {
  const { onWrite, connectPhones } = await createConnectablePair('android', 'ios');
  const connection = await connectPhones();

  await connection.writePacket(new Uint8Array());
  await jest.advanceTimersByTimeAsync(DELIVERY_TIME_MS);

  expect(onWrite).not.toHaveBeenCalled();
});

test('uses 20-byte packets when the MTU request is refused', async () => {
  const { sender, connectPhones } = await createConnectablePair('android', 'android');
  sender.radio.isMtuRequestRefused = true;

  expect((await connectPhones()).maxPacketSize).toBe(20);
});

test('a failed attempt reports no disconnect to the next one', async () => {
  const { sender, listener, connectPhones } = await createConnectablePair('android', 'ios');
  sender.radio.remainingConnectFailureCount = 1;

  await expect(connectPhones()).rejects.toMatchObject({ reason: expect.stringContaining('133') });
  await connectPhones();

  expect(listener.onDisconnect).not.toHaveBeenCalled();
});

test('ends the link when service discovery times out', async () => {
  const { sender, connectPhones } = await createConnectablePair('ios', 'android');
  sender.radio.isDiscoveryStalled = true;

  await expect(connectPhones()).rejects.toThrow('exceeded timeoutMs');

  expect(sender.radio.links.size).toBe(0);
});

test('rejects a peripheral that has no transfer service', async () => {
  const { receiver, connectPhones } = await createConnectablePair('ios', 'ios');
  receiver.radio.server = null;

  await expect(connectPhones()).rejects.toThrow('has no service');
});

test('reports that the sender’s own radio is off', async () => {
  const { sender, connectPhones } = await createConnectablePair('ios', 'android');
  sender.radio.setState('PoweredOff');

  await expect(connectPhones()).rejects.toMatchObject({ problem: 'poweredOff' });
});
