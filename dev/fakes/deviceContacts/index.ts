import type { DeviceContactStore } from '../../../src/platform/deviceContacts';
import type { FakeEnvironment } from '../environment';

export type FakeContactStore = DeviceContactStore;

export function createFakeContactStore(environment: FakeEnvironment): FakeContactStore {
  return {} as FakeContactStore;
}
