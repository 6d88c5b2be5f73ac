import { BluetoothError, type BlePeripheral } from '../../../src/platform/bluetooth';
import type { FakeSystem } from '../system';
import type { Frame } from './frames';
import type { FakeRadio } from './radio';
import { assertBluetoothAccess, sendLossyFrame } from './transmission';

export interface FakeBlePeripheral extends BlePeripheral {
  isAdvertising(): boolean;
}

interface Service {
  advertisementId: string;
  onPacket: (centralId: string, packet: Uint8Array) => void;
}

export function createFakeBlePeripheral(radio: FakeRadio, system: FakeSystem): FakeBlePeripheral {
  const peripheralId = radio.id;
  let activeService: Service | null = null;

  function sendAdvertisement({ advertisementId }: Service): void {
    const { rssi, isInBackground } = radio.conditions;
    const isVisibleToIosOnly = isInBackground && system.operatingSystem === 'ios';
    radio.sendFrame({ type: 'advertisement', deviceId: radio.deviceId, advertisementId, rssi, isVisibleToIosOnly });
  }

  function handleFrame(service: Service, frame: Frame): void {
    if (frame.type === 'scanRequest') sendAdvertisement(service);
    if (frame.type === 'write' && frame.peripheralId === peripheralId) service.onPacket(frame.centralId, frame.packet);
    if (frame.type === 'connectRequest' && frame.deviceId === radio.deviceId) {
      radio.sendFrame({ type: 'connectResponse', centralId: frame.centralId, peripheralId });
    }
  }

  function endService(): void {
    if (activeService) radio.sendFrame({ type: 'serviceEnd', peripheralId });
    activeService = null;
  }

  radio.onFrame((frame) => activeService && handleFrame(activeService, frame));
  radio.onPowerChange((isPoweredOn) => !isPoweredOn && endService());

  return {
    requestAccess: () => assertBluetoothAccess(radio),
    isAdvertising: () => activeService !== null,
    async startAdvertising(advertisementId, onPacket) {
      await assertBluetoothAccess(radio);
      if (!radio.conditions.canAdvertise || activeService) throw new BluetoothError('cannotAdvertise');
      const service = { advertisementId, onPacket };
      activeService = service;
      sendAdvertisement(service);
      return {
        async notifyPacket(packet) {
          if (activeService === service) sendLossyFrame(radio, { type: 'notification', peripheralId, packet });
        },
        async stop() {
          if (activeService === service) endService();
        },
      };
    },
  };
}
