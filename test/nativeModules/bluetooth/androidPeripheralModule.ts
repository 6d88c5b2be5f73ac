import type { Characteristic, Radio } from './radio';

const WRITE_PERMISSION = 0x10;
const MAX_ADVERTISEMENT_SIZE = 31;
const FIELD_HEADER_SIZE = 2;
const FLAGS_SIZE = 1;
const UUID_SIZE = 16;

type AdvertisedServices = Record<string, unknown> | null;

interface AdvertiseOptions {
  includeDeviceName?: boolean;
  manufacturerId?: number;
  manufacturerData?: string;
}

function buildAdvertisement(radio: Radio, services: AdvertisedServices, options: AdvertiseOptions) {
  const { includeDeviceName = true, manufacturerId, manufacturerData } = options;
  const manufacturerBytes =
    manufacturerId !== undefined && manufacturerData !== undefined
      ? Buffer.of(manufacturerId & 0xff, manufacturerId >> 8, ...Buffer.from(manufacturerData, 'base64'))
      : null;

  const fieldSizes = [FLAGS_SIZE];
  if (includeDeviceName) fieldSizes.push(Buffer.byteLength(radio.adapterName));
  if (manufacturerBytes) fieldSizes.push(manufacturerBytes.length);
  for (const serviceData of Object.values(services ?? {})) {
    fieldSizes.push(UUID_SIZE);
    if (typeof serviceData === 'string') fieldSizes.push(UUID_SIZE + Buffer.byteLength(serviceData, 'base64'));
  }
  const size = fieldSizes.reduce((sum, fieldSize) => sum + FIELD_HEADER_SIZE + fieldSize, 0);
  if (size > MAX_ADVERTISEMENT_SIZE) throw new Error('Error on advertising, code 1');

  return {
    serviceUUIDs: Object.keys(services ?? {}),
    localName: includeDeviceName ? radio.adapterName : null,
    manufacturerData: manufacturerBytes?.toString('base64') ?? null,
  };
}

/** Simulates ReactNativeMultiBlePeripheralModule.kt. */
export function createAndroidPeripheralModule(radio: Radio) {
  const peripherals = new Map<number, { serviceUuids: string[]; characteristics: Characteristic[] }>();
  let serverId: number | undefined;

  return {
    async setDeviceName(name: string) {
      radio.adapterName = name;
    },

    async createPeripheral(id: number) {
      const hasAdvertiser = radio.state === 'PoweredOn' && radio.isAdvertisingSupported;
      if (peripherals.size > 0) throw new Error('Not support multiple advertisement');
      if (!hasAdvertiser) throw new Error('Not support bluetoothLeAdvertiser');
      peripherals.set(id, { serviceUuids: [], characteristics: [] });
    },

    async addService(id: number, uuid: string) {
      peripherals.get(id)?.serviceUuids.push(uuid);
    },

    async addCharacteristic(id: number, serviceUuid: string, uuid: string, properties: number, permissions: number) {
      const peripheral = peripherals.get(id);
      if (!peripheral?.serviceUuids.includes(serviceUuid)) throw new Error('Not found service');
      const isWritePermitted = Boolean(permissions & WRITE_PERMISSION);
      peripheral.characteristics.push({ serviceUuid, uuid, properties, isWritePermitted });
    },

    async startAdvertising(id: number, services: AdvertisedServices, options: AdvertiseOptions) {
      const peripheral = peripherals.get(id);
      if (!peripheral) throw new Error('Not found bluetoothLeAdvertiser');
      const isPermitted = radio.hasPermission('BLUETOOTH_CONNECT') && radio.hasPermission('BLUETOOTH_ADVERTISE');
      if (!isPermitted) throw new Error('SecurityException');
      serverId = id;
      radio.server = {
        characteristics: [...peripheral.characteristics],
        onWrite: (device, { serviceUuid, uuid }, value) =>
          radio.emitEvent('onWrite', { id: String(id), device, service: serviceUuid, characteristic: uuid, value }),
      };
      radio.advertisement = buildAdvertisement(radio, services, options);
    },

    async sendNotification(id: number, _serviceUuid: string, uuid: string, value: string) {
      if (id !== serverId) throw new Error('Have not started advertising');
      radio.notifySubscribers(uuid, value);
    },

    /** Closing the GATT server does not disconnect its centrals. */
    async destroyPeripheral(id: number) {
      peripherals.delete(id);
      if (id !== serverId) return;
      serverId = undefined;
      radio.advertisement = null;
      radio.server = null;
    },
  };
}
