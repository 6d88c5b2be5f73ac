import { createPhone, createPhonePair, PAIRINGS } from '../../../../test/nativeModules/bluetooth/phones';
import type { OperatingSystem } from '../../system';
import { SERVICE_UUID } from './gattProfile';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

async function createAdvertisingPair(senderSystem: OperatingSystem, receiverSystem: OperatingSystem) {
  const pair = await createPhonePair(senderSystem, receiverSystem);
  await pair.receiver.blePeripheral.startAdvertising('K7F2', jest.fn());
  return { ...pair, onAdvertisement: jest.fn(), onError: jest.fn() };
}

test.each(PAIRINGS)('%s reports the advertisement of %s repeatedly', async (senderSystem, receiverSystem) => {
  const { sender, receiver, onAdvertisement, onError } = await createAdvertisingPair(senderSystem, receiverSystem);

  sender.bleCentral.startScan(onAdvertisement, onError);
  await jest.advanceTimersByTimeAsync(500);

  const expectedAdvertisement = { deviceId: receiver.radio.address, advertisementId: 'K7F2', rssi: -50 };
  expect(onAdvertisement).toHaveBeenNthCalledWith(2, expectedAdvertisement);
});

test('ignores a peripheral that advertises the service without a valid id', async () => {
  const { sender, receiver, onAdvertisement, onError } = await createAdvertisingPair('ios', 'android');
  receiver.radio.advertisement = { serviceUUIDs: [SERVICE_UUID], localName: 'Headphones', manufacturerData: 'AA==' };

  sender.bleCentral.startScan(onAdvertisement, onError);
  await jest.advanceTimersByTimeAsync(500);

  expect(onAdvertisement).not.toHaveBeenCalled();
});

test('scans until the last of two overlapping scans stops', async () => {
  const { sender } = await createPhonePair('android', 'ios');
  const stopFirstScan = sender.bleCentral.startScan(jest.fn(), jest.fn());
  const stopSecondScan = sender.bleCentral.startScan(jest.fn(), jest.fn());

  stopSecondScan();
  expect(sender.radio.isScanning).toBe(true);

  stopFirstScan();
  expect(sender.radio.isScanning).toBe(false);
});

test.each([
  [30, ['locationOff']],
  [31, []],
])('with location off, a scan at Android API level %i reports %j', async (apiLevel, expectedProblems) => {
  const { radio, bleCentral } = createPhone('android', apiLevel);
  const onError = jest.fn();
  radio.isLocationOn = false;
  await bleCentral.requestAccess();

  bleCentral.startScan(jest.fn(), onError);
  await jest.advanceTimersByTimeAsync(500);

  expect(onError.mock.calls.map(([error]) => error.problem)).toEqual(expectedProblems);
});

describe('when Android throttles scans', () => {
  async function createThrottledPair() {
    const pair = await createAdvertisingPair('android', 'ios');
    for (let scanCount = 0; scanCount < 5; scanCount++) pair.sender.bleCentral.startScan(jest.fn(), jest.fn())();
    return pair;
  }

  test('starts the scan once Android allows it', async () => {
    const { sender, onAdvertisement, onError } = await createThrottledPair();

    sender.bleCentral.startScan(onAdvertisement, onError);
    await jest.advanceTimersByTimeAsync(34_000);

    expect(onAdvertisement).toHaveBeenCalled();
    expect(onError).not.toHaveBeenCalled();
  });

  test('does not start a scan that was stopped in the meantime', async () => {
    const { sender, onAdvertisement, onError } = await createThrottledPair();
    const stopScan = sender.bleCentral.startScan(onAdvertisement, onError);
    await jest.advanceTimersByTimeAsync(1000);

    stopScan();
    await jest.advanceTimersByTimeAsync(34_000);

    expect(sender.radio.isScanning).toBe(false);
  });
});
