import { createBleError, type BleErrorName } from './blePlxErrors';
import {
  getMaxValueSize,
  NOTIFY_PROPERTY,
  WRITE_WITHOUT_RESPONSE_PROPERTY,
  type Characteristic,
  type GattLink,
  type Radio,
} from './radio';

const DEFAULT_MTU = 23;
/** Neither platform reports when the descriptor write that enables notifications completes. */
export const SUBSCRIPTION_DELAY_MS = 40;

interface Connection extends GattLink {
  discoveredCharacteristics: Characteristic[];
  monitorRejecters: Map<string, (errorName: BleErrorName) => void>;
}

export function createConnectionMethods(radio: Radio) {
  const isAndroid = radio.host.operatingSystem === 'android';
  const connections = new Map<string, Connection>();

  function getConnection(id: string): Connection {
    const connection = connections.get(id);
    if (!connection) throw createBleError('DeviceNotConnected');
    return connection;
  }

  function getCharacteristic(id: string, serviceUuid: string, uuid: string): Characteristic {
    const characteristic = getConnection(id).discoveredCharacteristics.find(
      (candidate) => candidate.serviceUuid === serviceUuid && candidate.uuid === uuid,
    );
    if (!characteristic) throw createBleError('CharacteristicNotFound');
    return characteristic;
  }

  const getDevice = (id: string) => ({ id, mtu: getConnection(id).mtu });

  function exchangeMtu(connection: Connection, requestedMtu: number): void {
    connection.mtu = Math.min(requestedMtu, radio.maxMtu, connection.peripheral.maxMtu);
  }

  function openConnection(peripheral: Radio): void {
    const connection: Connection = {
      peripheral,
      mtu: DEFAULT_MTU,
      subscriberByUuid: new Map(),
      discoveredCharacteristics: [],
      monitorRejecters: new Map(),
      disconnect() {
        connections.delete(peripheral.address);
        for (const { links } of [radio, peripheral]) links.delete(connection);
        connection.monitorRejecters.forEach((reject) => reject('DeviceDisconnected'));
        radio.emitEvent('DisconnectionEvent', [null, { id: peripheral.address }]);
      },
    };
    connections.set(peripheral.address, connection);
    for (const { links } of [radio, peripheral]) links.add(connection);
  }

  return {
    isDeviceConnected: async (id: string) => connections.has(id),

    async connectToDevice(id: string, { timeout }: { timeout?: number }) {
      if (radio.state !== 'PoweredOn') throw createBleError('BluetoothPoweredOff');
      if (!radio.hasPermission('BLUETOOTH_CONNECT')) throw createBleError('BluetoothUnauthorized');
      if (radio.remainingConnectFailureCount > 0) {
        radio.remainingConnectFailureCount--;
        radio.emitEvent('DisconnectionEvent', [null, { id }]);
        throw createBleError('DeviceDisconnected', 'Disconnected with status 133 (GATT_ERROR)');
      }
      const peripheral = radio.nearbyRadios.find(({ address, advertisement }) => address === id && advertisement);
      // Without `timeout`, a connection to an absent peripheral stays pending.
      const delayMs = peripheral ? 30 : timeout;
      await new Promise((resolve) => delayMs && setTimeout(resolve, delayMs));
      if (!peripheral) throw createBleError(isAndroid ? 'OperationCancelled' : 'OperationTimedOut');
      openConnection(peripheral);
      return getDevice(id);
    },

    async cancelDeviceConnection(id: string) {
      getConnection(id).disconnect();
      return { id };
    },

    requestConnectionPriorityForDevice: async (id: string) => getDevice(id),

    async discoverAllServicesAndCharacteristicsForDevice(id: string) {
      const connection = getConnection(id);
      if (radio.isDiscoveryStalled) await new Promise(() => undefined);
      connection.discoveredCharacteristics = connection.peripheral.server?.characteristics ?? [];
      if (!isAndroid) exchangeMtu(connection, Infinity);
      return getDevice(id);
    },

    async servicesForDevice(id: string) {
      const serviceUuids = new Set(getConnection(id).discoveredCharacteristics.map(({ serviceUuid }) => serviceUuid));
      return [...serviceUuids].map((uuid) => ({ uuid }));
    },

    async requestMTUForDevice(id: string, mtu: number) {
      if (isAndroid && radio.isMtuRequestRefused) throw createBleError('DeviceMTUChangeFailed');
      if (isAndroid) exchangeMtu(getConnection(id), mtu);
      return getDevice(id);
    },

    async writeCharacteristicForDevice(id: string, service: string, uuid: string, value: string, hasResponse: boolean) {
      const connection = getConnection(id);
      const characteristic = getCharacteristic(id, service, uuid);
      const isSupported = !hasResponse && characteristic.properties & WRITE_WITHOUT_RESPONSE_PROPERTY;
      if (!isSupported) throw createBleError('CharacteristicWriteFailed');
      // An oversize or unpermitted write without response resolves, and is never delivered.
      if (characteristic.isWritePermitted && Buffer.byteLength(value, 'base64') <= getMaxValueSize(connection)) {
        connection.peripheral.server?.onWrite(radio.address, characteristic, value);
      }
      return { uuid, value };
    },

    monitorCharacteristicForDevice: (id: string, service: string, uuid: string, transactionId: string) =>
      new Promise((_resolve, reject) => {
        const { monitorRejecters, subscriberByUuid } = getConnection(id);
        const isSupported = getCharacteristic(id, service, uuid).properties & NOTIFY_PROPERTY;
        if (!isSupported) throw createBleError('CharacteristicNotifyChangeFailed');
        const emitValue = (value: string) => radio.emitEvent('ReadEvent', [null, { uuid, value }, transactionId]);
        setTimeout(() => subscriberByUuid.set(uuid, emitValue), SUBSCRIPTION_DELAY_MS);
        monitorRejecters.set(transactionId, (errorName) => reject(createBleError(errorName)));
      }),

    async cancelTransaction(transactionId: string) {
      connections.forEach(({ monitorRejecters }) => monitorRejecters.get(transactionId)?.('OperationCancelled'));
    },
  };
}
