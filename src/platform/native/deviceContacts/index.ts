import type { DeviceContactStore } from '../../deviceContacts';
import type { OperatingSystem } from '../../system';

export function createNativeDeviceContacts(operatingSystem: OperatingSystem): DeviceContactStore {
  throw new Error('createNativeDeviceContacts is not implemented');
}
