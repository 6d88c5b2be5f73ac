import { createStore, type UseStore } from 'idb-keyval';
import type { FakeAdapters } from '../fakes/createFakeAdapters';

const DEVICE_NUMBER_KEY = 'deviceNumber';

/** The fake phone of one browser tab. */
export interface PreviewDevice {
  /** 1 for the first tab, 2 for the second, and so on. */
  deviceNumber: number;
  adapters: FakeAdapters;
  parameters: URLSearchParams;
  /** What this device keeps across a reload. */
  storage: UseStore;
  /** True when this load installs the app. */
  isNewInstall: boolean;
  /** True when this load installs the app with sample data. */
  needsSampleData: boolean;
}

/** Resolves true when no other tab holds the lock. This tab then holds it until it closes. */
function tryLockDevice(deviceNumber: number): Promise<boolean> {
  return new Promise((resolve) => {
    void navigator.locks.request(`cardshelf-device-${deviceNumber}`, { ifAvailable: true }, (lock) => {
      resolve(lock !== null);
      return lock && new Promise(() => undefined);
    });
  });
}

/** Returns the number that this tab had before a reload, or else the lowest that no open tab uses. */
export async function claimDeviceNumber(): Promise<number> {
  const previousNumber = Number(sessionStorage.getItem(DEVICE_NUMBER_KEY));
  if (previousNumber > 0 && (await tryLockDevice(previousNumber))) return previousNumber;
  let deviceNumber = 1;
  while (!(await tryLockDevice(deviceNumber))) deviceNumber += 1;
  sessionStorage.setItem(DEVICE_NUMBER_KEY, String(deviceNumber));
  return deviceNumber;
}

export function openDeviceStorage(deviceNumber: number): UseStore {
  return createStore(`cardshelf-device-${deviceNumber}`, 'entries');
}

/** Returns whether the comma-separated URL parameter `name` lists `value`, as in `?deny=contacts,camera`. */
export function hasParameterValue(parameters: URLSearchParams, name: string, value: string): boolean {
  return parameters.get(name)?.split(',').includes(value) ?? false;
}
