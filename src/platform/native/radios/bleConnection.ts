import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { BleErrorCode, ConnectionPriority, type BleError } from 'react-native-ble-plx';
import type { BleConnection, BleConnectionListener } from '../../bluetooth';
import { getBleManager, translateBleError } from './bleManager';
import { NOTIFY_CHARACTERISTIC_UUID, SERVICE_UUID, WRITE_CHARACTERISTIC_UUID } from './gattProfile';
import { applyTimeout } from './timeouts';

const CONNECT_TIMEOUT_MS = 10_000;
const SETUP_TIMEOUT_MS = 10_000;
const DISCONNECT_TIMEOUT_MS = 2000;

const DEFAULT_MTU = 23;
const MAX_MTU = 517;
const ATT_HEADER_SIZE = 3;
const MAX_ATTRIBUTE_SIZE = 512;

async function cancelConnection(deviceId: string): Promise<void> {
  const cancellation = getBleManager().cancelDeviceConnection(deviceId);
  // It rejects when `deviceId` is already disconnected.
  await applyTimeout(cancellation, DISCONNECT_TIMEOUT_MS, 'cancelDeviceConnection').catch(() => undefined);
}

/** iOS ignores the requested value and returns the one that it negotiated, which is final only after discovery. */
function negotiateMtu(deviceId: string): Promise<number> {
  return getBleManager()
    .requestMTUForDevice(deviceId, MAX_MTU)
    .then(
      (device) => device.mtu,
      (error: BleError) => {
        if (error.errorCode === BleErrorCode.DeviceMTUChangeFailed) return DEFAULT_MTU;
        throw error;
      },
    );
}

/** Prepares a connected device for packets, and returns the MTU. */
async function configureConnection(deviceId: string): Promise<number> {
  const manager = getBleManager();
  // This shortens Android's connection interval. A refusal only makes the transfer slower.
  await manager.requestConnectionPriorityForDevice(deviceId, ConnectionPriority.High).catch(() => undefined);
  const { serviceUUIDs } = await manager.discoverAllServicesAndCharacteristicsForDevice(deviceId);
  if (!serviceUUIDs?.includes(SERVICE_UUID)) throw new Error(`The peripheral has no service ${SERVICE_UUID}`);
  return negotiateMtu(deviceId);
}

function createConnection(deviceId: string, mtu: number, listener: BleConnectionListener): BleConnection {
  const manager = getBleManager();
  let isOpen = true;

  const subscriptions = [
    manager.onDeviceDisconnected(deviceId, handleConnectionLoss),
    manager.monitorCharacteristicForDevice(deviceId, SERVICE_UUID, NOTIFY_CHARACTERISTIC_UUID, (error, update) => {
      if (error) handleConnectionLoss();
      else if (isOpen && update?.value) listener.onPacket(fromBase64(update.value));
    }),
  ];

  async function disconnect(): Promise<void> {
    if (!isOpen) return;
    isOpen = false;
    for (const subscription of subscriptions) subscription.remove();
    await cancelConnection(deviceId);
  }

  function handleConnectionLoss(): void {
    if (!isOpen) return;
    void disconnect();
    listener.onDisconnect();
  }

  return {
    maxPacketSize: Math.min(mtu - ATT_HEADER_SIZE, MAX_ATTRIBUTE_SIZE),
    async writePacket(packet) {
      await manager.writeCharacteristicWithoutResponseForDevice(
        deviceId,
        SERVICE_UUID,
        WRITE_CHARACTERISTIC_UUID,
        toBase64(packet),
      );
    },
    disconnect,
  };
}

export async function connectToPeripheral(deviceId: string, listener: BleConnectionListener): Promise<BleConnection> {
  try {
    // A receiver publishes its service anew each time, so the attribute handles that Android cached are stale.
    await getBleManager().connectToDevice(deviceId, { timeout: CONNECT_TIMEOUT_MS, refreshGatt: 'OnConnected' });
    const mtu = await applyTimeout(configureConnection(deviceId), SETUP_TIMEOUT_MS, 'configureConnection');
    return createConnection(deviceId, mtu, listener);
  } catch (error) {
    await cancelConnection(deviceId);
    throw translateBleError(error);
  }
}
