import { waitForDelay } from '../../../src/domain/delay';
import {
  BluetoothError,
  type BleCentral,
  type BleConnection,
  type BleConnectionListener,
} from '../../../src/platform/bluetooth';
import type { FakeSystem } from '../system';
import type { FakeRadio } from './radio';
import { assertBluetoothAccess, sendLossyFrame, waitForResponse } from './transmission';

const SCAN_INTERVAL_MS = 500;
const CONNECT_TIMEOUT_MS = 3000;
const ATT_HEADER_LENGTH = 3;
const MAX_ATTRIBUTE_LENGTH = 512;
/** Writes are paced in bursts, and make up for a late timer, so the rate holds under throttled timers too. */
const BURST_DURATION_MS = 30;
const MAX_CATCH_UP_MS = 1000;

function openConnection(radio: FakeRadio, peripheralId: string, listener: BleConnectionListener): BleConnection {
  const { conditions } = radio;
  const maxPacketSize = Math.min(conditions.mtu - ATT_HEADER_LENGTH, MAX_ATTRIBUTE_LENGTH);
  let lastNotification: Uint8Array | null = null;
  let pendingAirTimeMs = 0;
  let isConnected = true;

  const subscriptions = [
    radio.connectionLoss.subscribe(handleLoss),
    radio.onFrame((frame) => {
      if (frame.type === 'serviceEnd' && frame.peripheralId === peripheralId) handleLoss();
      if (frame.type === 'notification' && frame.peripheralId === peripheralId) handleNotification(frame.packet);
    }),
  ];

  function releaseConnection(): void {
    isConnected = false;
    for (const unsubscribe of subscriptions) unsubscribe();
  }

  function handleLoss(): void {
    releaseConnection();
    listener.onDisconnect();
  }

  function handleNotification(packet: Uint8Array): void {
    if (conditions.missedNotificationCount > 0) {
      conditions.missedNotificationCount -= 1;
      return;
    }
    lastNotification = packet.slice(0, maxPacketSize);
    listener.onPacket(lastNotification);
  }

  async function waitForAirTime(byteCount: number): Promise<void> {
    pendingAirTimeMs += (byteCount / conditions.bytesPerSecond) * 1000;
    if (pendingAirTimeMs < BURST_DURATION_MS) return;
    const startTime = Date.now();
    await waitForDelay(pendingAirTimeMs);
    pendingAirTimeMs = Math.max(pendingAirTimeMs - (Date.now() - startTime), -MAX_CATCH_UP_MS);
  }

  return {
    maxPacketSize,
    async writePacket(writtenPacket) {
      await waitForAirTime(writtenPacket.length);
      if (!isConnected) throw new Error(`peripheralId ${peripheralId} is not connected`);
      if (writtenPacket.length > maxPacketSize) return;
      const isOverwritten = radio.getRandom() < conditions.overwriteRate;
      const packet = isOverwritten && lastNotification ? lastNotification : writtenPacket;
      sendLossyFrame(radio, { type: 'write', peripheralId, centralId: radio.id, packet });
    },
    disconnect: async () => releaseConnection(),
  };
}

export function createFakeBleCentral(radio: FakeRadio, system: FakeSystem): BleCentral {
  return {
    requestAccess: () => assertBluetoothAccess(radio),
    onPowerChange: radio.onPowerChange,
    startScan(onAdvertisement, onError) {
      const error = radio.conditions.isLocationOff ? new BluetoothError('locationOff') : radio.findAccessError();
      if (error) {
        const timer = setTimeout(() => onError(error), 0);
        return () => clearTimeout(timer);
      }
      const unsubscribe = radio.onFrame((frame) => {
        if (frame.type !== 'advertisement') return;
        if (!frame.isVisibleToIosOnly || system.operatingSystem === 'ios') onAdvertisement(frame);
      });
      // The scanner polls, so that an advertiser needs no timer, which a background tab would throttle.
      const requestAdvertisements = (): void => radio.sendFrame({ type: 'scanRequest' });
      const interval = setInterval(requestAdvertisements, SCAN_INTERVAL_MS);
      requestAdvertisements();
      return () => {
        clearInterval(interval);
        unsubscribe();
      };
    },
    async connect(deviceId, listener) {
      await assertBluetoothAccess(radio);
      if (radio.conditions.failingConnectCount > 0) {
        radio.conditions.failingConnectCount -= 1;
        throw new Error(`The connection to deviceId ${deviceId} failed with GATT status 133`);
      }
      radio.sendFrame({ type: 'connectRequest', deviceId, centralId: radio.id });
      const peripheralId = await waitForResponse(radio, CONNECT_TIMEOUT_MS, (frame) =>
        frame.type === 'connectResponse' && frame.centralId === radio.id ? frame.peripheralId : undefined,
      );
      return openConnection(radio, peripheralId, listener);
    },
  };
}
