import type { Characteristic, GattServer, Radio } from './radio';

const WRITE_PERMISSION = 0x02;
const TRANSMIT_QUEUE_CAPACITY = 3;
const TRANSMIT_DELAY_MS = 15;
/** Company 0x004C. The system can add its own data to an app's advertisement. */
const APPLE_MANUFACTURER_DATA = Buffer.from('\x4c\x00ZZZZ').toString('base64');

/** Simulates ReactNativeMultiBlePeripheral.swift with the patch applied. */
export function createIosPeripheralModule(radio: Radio) {
  const managers = new Map<number, GattServer & { serviceUuids: string[] }>();
  let deviceName = '';
  let queuedNotificationCount = 0;

  function getManager(id: number) {
    const manager = managers.get(id);
    if (!manager) throw new Error('Peripheral id does not exist');
    return manager;
  }

  return {
    async setDeviceName(name: string) {
      deviceName = name;
    },

    async createPeripheral(id: number) {
      const onWrite = (device: string, { serviceUuid, uuid }: Characteristic, value: string) =>
        radio.emitEvent('onWrite', {
          id,
          device,
          serviceUUID: serviceUuid.toUpperCase(),
          characteristicUUID: uuid.toUpperCase(),
          value: value || null,
        });
      managers.set(id, { serviceUuids: [], characteristics: [], onWrite });
      if (radio.state !== 'PoweredOn') throw new Error('Peripheral is powered off');
      if (!radio.isAdvertisingSupported) throw new Error('Peripheral is unsupported');
    },

    async addService(id: number, uuid: string) {
      getManager(id).serviceUuids.push(uuid);
      radio.server = getManager(id);
    },

    async addCharacteristic(id: number, serviceUuid: string, uuid: string, properties: number, permissions: number) {
      const { serviceUuids, characteristics } = getManager(id);
      if (!serviceUuids.includes(serviceUuid)) throw new Error('Service does not exist');
      characteristics.push({
        serviceUuid,
        uuid,
        properties,
        isWritePermitted: Boolean(permissions & WRITE_PERMISSION),
      });
    },

    /** The options argument is ignored. */
    async startAdvertising(id: number, services: Record<string, unknown> | null) {
      const { serviceUuids } = getManager(id);
      radio.advertisement = {
        serviceUUIDs: services ? Object.keys(services) : serviceUuids,
        localName: deviceName,
        manufacturerData: APPLE_MANUFACTURER_DATA,
      };
    },

    async sendNotification(id: number, _serviceUuid: string, uuid: string, value: string) {
      if (!managers.has(id)) throw new Error('Not found characteristic');
      if (queuedNotificationCount === TRANSMIT_QUEUE_CAPACITY) throw new Error('Send notification failed');
      queuedNotificationCount++;
      setTimeout(() => {
        queuedNotificationCount--;
        if (managers.has(id)) radio.notifySubscribers(uuid, value);
      }, TRANSMIT_DELAY_MS);
    },

    async destroyPeripheral(id: number) {
      if (radio.server === getManager(id)) {
        radio.advertisement = null;
        radio.server = null;
      }
      managers.delete(id);
    },
  };
}
