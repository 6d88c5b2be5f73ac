export type DeviceContactStore = object;
