import type { RadioHost } from '../radioHost';

export type RadioState = 'Unknown' | 'Resetting' | 'Unsupported' | 'Unauthorized' | 'PoweredOff' | 'PoweredOn';

export interface Advertisement {
  serviceUUIDs: string[];
  localName: string | null;
  /** Base64, starting with the company identifier. */
  manufacturerData: string | null;
}

export interface Characteristic {
  serviceUuid: string;
  uuid: string;
  properties: number;
  isWritePermitted: boolean;
}

export interface GattServer {
  characteristics: Characteristic[];
  onWrite(centralAddress: string, characteristic: Characteristic, base64Value: string): void;
}

export interface GattLink {
  peripheral: Radio;
  mtu: number;
  subscriberByUuid: Map<string, (base64Value: string) => void>;
  disconnect(): void;
}

export const WRITE_WITHOUT_RESPONSE_PROPERTY = 0x04;
export const NOTIFY_PROPERTY = 0x10;

export function getMaxValueSize(link: GattLink): number {
  return Math.min(link.mtu - 3, 512);
}

/** One phone's Bluetooth stack, below both native modules. Tests set its fields to inject faults. */
export class Radio {
  state: RadioState = 'PoweredOn';
  adapterName = 'Personal phone';
  maxMtu: number;
  isLocationOn = true;
  isAdvertisingSupported = true;
  isClientCreated = false;
  isScanning = false;
  isMtuRequestRefused = false;
  isDiscoveryStalled = false;
  remainingConnectFailureCount = 0;

  advertisement: Advertisement | null = null;
  server: GattServer | null = null;
  /** The links of both roles. */
  readonly links = new Set<GattLink>();

  constructor(
    readonly host: RadioHost,
    readonly address: string,
    readonly nearbyRadios: Radio[] = [],
  ) {
    this.maxMtu = host.operatingSystem === 'ios' ? 185 : 517;
  }

  /** Native events reach JavaScript in a later task. */
  emitEvent(eventName: string, body: unknown): void {
    setTimeout(() => this.host.deviceEvents.emit(eventName, body));
  }

  setState(state: RadioState): void {
    this.state = state;
    if (this.isClientCreated) this.emitEvent('StateChangeEvent', state);
    if (state === 'PoweredOn') return;
    this.advertisement = null;
    this.server = null;
    for (const link of this.links) link.disconnect();
  }

  /** The Bluetooth runtime permissions exist from Android 12. */
  hasPermission(name: 'BLUETOOTH_SCAN' | 'BLUETOOTH_CONNECT' | 'BLUETOOTH_ADVERTISE'): boolean {
    const { operatingSystem, apiLevel, grantedPermissions } = this.host;
    return operatingSystem === 'ios' || apiLevel < 31 || grantedPermissions.has(`android.permission.${name}`);
  }

  notifySubscribers(characteristicUuid: string, base64Value: string): void {
    for (const link of this.links) {
      const truncatedValue = Buffer.from(base64Value, 'base64').subarray(0, getMaxValueSize(link));
      if (link.peripheral === this) link.subscriberByUuid.get(characteristicUuid)?.(truncatedValue.toString('base64'));
    }
  }
}
