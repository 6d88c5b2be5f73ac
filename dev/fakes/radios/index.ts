import type { RadioAdapters } from '../../../src/platform/adapters';
import type { FakeEnvironment } from '../environment';
import { createFakeBleCentral } from './bleCentral';
import { createFakeBlePeripheral, type FakeBlePeripheral } from './blePeripheral';
import { createMemoryMedium } from './frames';
import { createFakeRadio, type FakeRadio } from './radio';
import { createFakeTcpNetwork, type FakeTcpNetwork } from './tcpNetwork';

export interface FakeRadios extends RadioAdapters {
  radio: FakeRadio;
  blePeripheral: FakeBlePeripheral;
  tcpNetwork: FakeTcpNetwork;
}

/** A new phone has Bluetooth on, no Wi-Fi network, and no other phone in range. */
export function createFakeRadios({ system }: FakeEnvironment): FakeRadios {
  const radio = createFakeRadio();
  return {
    radio,
    bleCentral: createFakeBleCentral(radio, system),
    blePeripheral: createFakeBlePeripheral(radio, system),
    tcpNetwork: createFakeTcpNetwork(radio, system),
  };
}

export function putInRange(...devices: FakeRadios[]): void {
  const medium = createMemoryMedium();
  for (const { radio } of devices) radio.joinMedium(medium);
}

/** Gives `devices`, which must be in range of each other, addresses on one simulated network. */
export function joinWifiNetwork(...devices: FakeRadios[]): void {
  for (const [index, { radio }] of devices.entries()) radio.conditions.wifiAddress = `192.168.1.${10 + index}`;
}
