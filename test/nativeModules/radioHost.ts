import { EventEmitter } from 'node:events';
import type { RadioAdapters } from '../../src/platform/adapters';
import * as bluetoothInterface from '../../src/platform/bluetooth';
import type { OperatingSystem } from '../../src/platform/system';

/** The part of one phone's React Native runtime that the radio libraries use. */
export function createRadioHost(operatingSystem: OperatingSystem, apiLevel = 35) {
  return {
    operatingSystem,
    apiLevel,
    deviceEvents: new EventEmitter().setMaxListeners(0),
    ipAddress: '0.0.0.0',
    isGrantingPermissions: true,
    grantedPermissions: new Set<string>(),
  };
}

export type RadioHost = ReturnType<typeof createRadioHost>;

function createReactNativeExports(host: RadioHost, nativeModules: object) {
  class NativeEventEmitter {
    addListener(eventName: string, listener: (body: unknown) => void) {
      host.deviceEvents.on(eventName, listener);
      return { remove: () => host.deviceEvents.off(eventName, listener) };
    }
  }
  return {
    NativeEventEmitter,
    NativeModules: nativeModules,
    Platform: {
      OS: host.operatingSystem,
      Version: host.operatingSystem === 'android' ? host.apiLevel : '18.0',
      select: (values: Record<string, unknown>) => values[host.operatingSystem] ?? values.default,
    },
    PermissionsAndroid: {
      async requestMultiple(permissions: string[]) {
        if (host.isGrantingPermissions) permissions.forEach((permission) => host.grantedPermissions.add(permission));
        const status = host.isGrantingPermissions ? 'granted' : 'never_ask_again';
        return Object.fromEntries(permissions.map((permission) => [permission, status]));
      },
    },
  };
}

/** Loads a separate copy of the adapters and of the libraries' JavaScript, bound to `nativeModules`. */
export function loadRadioAdapters(host: RadioHost, nativeModules: object): RadioAdapters {
  jest.doMock('react-native', () => createReactNativeExports(host, nativeModules));
  jest.doMock('expo-modules-core', () => ({
    requireNativeModule: () => ({ getIpAddressAsync: async () => host.ipAddress }),
  }));
  // The entry that Metro resolves and that the patch changes.
  jest.doMock('react-native-multi-ble-peripheral', () => jest.requireActual('react-native-multi-ble-peripheral/src'));
  // All copies share one `BluetoothError` class.
  jest.doMock('../../src/platform/bluetooth', () => bluetoothInterface);

  let adapters: RadioAdapters | undefined;
  jest.isolateModules(() => {
    adapters = jest.requireActual('../../src/platform/native/radios').createNativeRadios();
  });
  return adapters as RadioAdapters;
}
