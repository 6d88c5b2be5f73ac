const ERROR_CODES = {
  OperationCancelled: 2,
  OperationTimedOut: 3,
  BluetoothUnauthorized: 101,
  BluetoothPoweredOff: 102,
  DeviceDisconnected: 201,
  DeviceNotConnected: 205,
  DeviceMTUChangeFailed: 206,
  CharacteristicWriteFailed: 401,
  CharacteristicNotifyChangeFailed: 403,
  CharacteristicNotFound: 404,
  ScanStartFailed: 600,
  LocationServicesDisabled: 601,
};

export type BleErrorName = keyof typeof ERROR_CODES;

/** Both native modules pass an error to JavaScript as JSON in the message. */
export function createBleError(name: BleErrorName, reason: string | null = null): Error {
  return new Error(JSON.stringify({ errorCode: ERROR_CODES[name], reason }));
}
