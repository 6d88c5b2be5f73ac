import { createConnectionMethods } from './blePlxConnections';
import { createScanMethods } from './blePlxScanning';
import type { Radio } from './radio';

const EVENT_NAMES = ['StateChangeEvent', 'ScanEvent', 'ReadEvent', 'DisconnectionEvent'];

/** Simulates react-native-ble-plx's BleModule.java and BleModule.swift. */
export function createBlePlxModule(radio: Radio) {
  return {
    ...Object.fromEntries(EVENT_NAMES.map((name) => [name, name])),
    createClient() {
      radio.isClientCreated = true;
    },
    state: async () => radio.state,
    ...createScanMethods(radio),
    ...createConnectionMethods(radio),
  };
}
