import { readFileSync } from 'node:fs';
import { createPhone } from '../../../../test/nativeModules/bluetooth/phones';
import { NOTIFY_PROPERTY, WRITE_WITHOUT_RESPONSE_PROPERTY } from '../../../../test/nativeModules/bluetooth/radio';

describe.each(['ios', 'android'] as const)('on %s', (operatingSystem) => {
  async function createReceiver() {
    const { radio, blePeripheral } = createPhone(operatingSystem);
    await blePeripheral.requestAccess();
    return { radio, startAdvertising: () => blePeripheral.startAdvertising('K7F2', jest.fn()) };
  }

  test('neither changes nor advertises the phone’s Bluetooth name', async () => {
    const { radio, startAdvertising } = await createReceiver();
    const { adapterName } = radio;

    await startAdvertising();

    expect(radio.adapterName).toBe(adapterName);
    expect(radio.advertisement?.localName).not.toBe(adapterName);
  });

  test('uses separate characteristics, so that a notification cannot overwrite a write', async () => {
    const { radio, startAdvertising } = await createReceiver();

    await startAdvertising();

    const propertiesByUuid = new Map(radio.server?.characteristics.map(({ uuid, properties }) => [uuid, properties]));
    expect([...propertiesByUuid.values()]).toEqual([WRITE_WITHOUT_RESPONSE_PROPERTY, NOTIFY_PROPERTY]);
  });

  test('stop ends the advertisement and the service', async () => {
    const { radio, startAdvertising } = await createReceiver();
    const advertiser = await startAdvertising();

    await advertiser.stop();

    expect(radio.advertisement).toBeNull();
    expect(radio.server).toBeNull();
  });

  test('advertises again after stop', async () => {
    const { radio, startAdvertising } = await createReceiver();
    await (await startAdvertising()).stop();

    await startAdvertising();

    expect(radio.advertisement).not.toBeNull();
  });

  test('reports a phone that cannot advertise', async () => {
    const { radio, startAdvertising } = await createReceiver();
    radio.isAdvertisingSupported = false;

    await expect(startAdvertising()).rejects.toMatchObject({ problem: 'cannotAdvertise' });
  });

  test('reports a radio that was switched off after access was granted', async () => {
    const { radio, startAdvertising } = await createReceiver();
    radio.setState('PoweredOff');

    await expect(startAdvertising()).rejects.toMatchObject({ problem: 'poweredOff' });
  });
});

test('the installed Swift module names the writing central, as its simulation assumes', () => {
  const path = require.resolve('react-native-multi-ble-peripheral/ios/ReactNativeMultiBlePeripheral.swift');

  expect(readFileSync(path, 'utf8')).toContain('"device": request.central.identifier.uuidString');
});
