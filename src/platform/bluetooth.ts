import type { Unsubscribe } from '../domain/emitter';

export type BluetoothProblem = 'poweredOff' | 'permissionDenied' | 'locationOff' | 'unsupported' | 'cannotAdvertise';

/** A Bluetooth failure with a known cause that the user can be told about. */
export class BluetoothError extends Error {
  readonly problem: BluetoothProblem;

  constructor(problem: BluetoothProblem, options?: ErrorOptions) {
    super(`Bluetooth is unavailable: ${problem}`, options);
    this.name = 'BluetoothError';
    this.problem = problem;
  }
}

export const ADVERTISEMENT_ID_PATTERN = /^[A-Z0-9]{4}$/;

export interface BleAdvertisement {
  /** The system's handle for the peripheral. It changes when the peripheral rotates its address. */
  deviceId: string;
  /** Matches `ADVERTISEMENT_ID_PATTERN`. */
  advertisementId: string;
  rssi: number | null;
}

export interface BleConnectionListener {
  onPacket(packet: Uint8Array): void;
  /** Called at most once, and not after `disconnect`. */
  onDisconnect(): void;
}

export interface BleConnection {
  /** `min(mtu - 3, 512)`. A longer packet is lost without an error. */
  maxPacketSize: number;
  /** Writes without response. Await each write; a resolved promise does not prove delivery. */
  writePacket(packet: Uint8Array): Promise<void>;
  /** Never rejects. */
  disconnect(): Promise<void>;
}

/** The sender's role. */
export interface BleCentral {
  /** Asks for permission if needed. Rejects with `BluetoothError` unless the radio is usable. */
  requestAccess(): Promise<void>;
  /** Reports when the radio, which both roles share, is switched on or off. Call it after a `requestAccess` of either role settles. */
  onPowerChange(listener: (isPoweredOn: boolean) => void): Unsubscribe;
  /**
   * Reports each receiver repeatedly for as long as it advertises. Scans may overlap. `onError` ends the scan, and
   * is the only source of the problem `locationOff`.
   */
  startScan(onAdvertisement: (advertisement: BleAdvertisement) => void, onError: (error: Error) => void): Unsubscribe;
  /** Makes one attempt, with a timeout. Notifications that are sent right after it resolves can be lost. */
  connect(deviceId: string, listener: BleConnectionListener): Promise<BleConnection>;
}

export interface BleAdvertiser {
  /** Notifies every subscribed central. Delivery is not confirmed, and a packet above the central's size is truncated. */
  notifyPacket(packet: Uint8Array): Promise<void>;
  /** Ends the advertisement and the service. Never rejects. */
  stop(): Promise<void>;
}

/** The receiver's role. It learns neither the packet size nor that a central disconnected. */
export interface BlePeripheral {
  /** Asks for permission if needed. Rejects with `BluetoothError` unless the radio is usable. */
  requestAccess(): Promise<void>;
  /** Rejects with `BluetoothError` when advertising does not start. */
  startAdvertising(
    advertisementId: string,
    onPacket: (centralId: string, packet: Uint8Array) => void,
  ): Promise<BleAdvertiser>;
}
