import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { Platform } from 'react-native';
import Peripheral, { Permission, Property, type WriteEvent } from 'react-native-multi-ble-peripheral';
import { waitForDelay } from '../../../domain/delay';
import { createSerialQueue } from '../../../domain/serialQueue';
import { BluetoothError, type BleAdvertiser, type BlePeripheral } from '../../bluetooth';
import { assertPoweredOn } from './bluetoothAccess';
import {
  encodeManufacturerData,
  MANUFACTURER_ID,
  NOTIFY_CHARACTERISTIC_UUID,
  SERVICE_UUID,
  WRITE_CHARACTERISTIC_UUID,
} from './gattProfile';
import { applyTimeout } from './timeouts';

const START_TIMEOUT_MS = 10_000;
const MAX_NOTIFY_ATTEMPTS = 4;
const NOTIFY_RETRY_DELAY_MS = 30;

async function publishService(peripheral: Peripheral, advertisementId: string): Promise<void> {
  await new Promise((resolve, reject) => peripheral.once('ready', resolve).once('error', reject));
  // On Android this call would rename the phone's Bluetooth adapter for every app.
  if (Platform.OS === 'ios') await Peripheral.setDeviceName(advertisementId);
  await peripheral.addService(SERVICE_UUID, true);
  await peripheral.addCharacteristic(
    SERVICE_UUID,
    WRITE_CHARACTERISTIC_UUID,
    Property.WRITE_NO_RESPONSE,
    Permission.WRITEABLE,
  );
  await peripheral.addCharacteristic(SERVICE_UUID, NOTIFY_CHARACTERISTIC_UUID, Property.NOTIFY, Permission.READABLE);
  // Only Android reads the options. Flags, UUID and manufacturer data fill all 31 bytes, so the name must stay out.
  // `mode` is omitted: the native default is low latency, and the library's enum has the wrong values.
  await peripheral.startAdvertising(
    { [SERVICE_UUID]: true },
    {
      includeDeviceName: false,
      manufacturerId: MANUFACTURER_ID,
      manufacturerData: encodeManufacturerData(advertisementId),
    },
  );
}

function createAdvertiser(peripheral: Peripheral): BleAdvertiser {
  const enqueue = createSerialQueue();
  let isStopped = false;

  /** iOS rejects while its transmit queue is full. A packet that fails every attempt counts as lost. */
  async function sendNotification(base64Packet: string): Promise<void> {
    for (let attemptCount = 0; attemptCount < MAX_NOTIFY_ATTEMPTS && !isStopped; attemptCount++) {
      try {
        await peripheral.sendNotification(SERVICE_UUID, NOTIFY_CHARACTERISTIC_UUID, base64Packet);
        return;
      } catch {
        await waitForDelay(NOTIFY_RETRY_DELAY_MS);
      }
    }
  }

  return {
    notifyPacket: (packet) => enqueue(() => sendNotification(toBase64(packet))),
    async stop() {
      if (isStopped) return;
      isStopped = true;
      peripheral.removeAllListeners('write');
      // `stopAdvertising` would leave the service published. `destroy` rejects when the peripheral was never created.
      await peripheral.destroy().catch(() => undefined);
    },
  };
}

export const startAdvertising: BlePeripheral['startAdvertising'] = async (advertisementId, onPacket) => {
  const peripheral = new Peripheral();
  const advertiser = createAdvertiser(peripheral);
  // Only one characteristic is writable. iOS reports an empty write with a null value.
  peripheral.on('write', ({ device, value }: WriteEvent) => {
    if (value) onPacket(device, fromBase64(value));
  });
  try {
    await applyTimeout(publishService(peripheral, advertisementId), START_TIMEOUT_MS, 'publishService');
    return advertiser;
  } catch (error) {
    await advertiser.stop();
    // Android rejects with the same message for a radio that is off and for one that cannot advertise.
    await assertPoweredOn();
    throw new BluetoothError('cannotAdvertise', { cause: error });
  }
};
