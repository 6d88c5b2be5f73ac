import { BleError, BleErrorCode, BleManager } from 'react-native-ble-plx';
import { BluetoothError, type BluetoothProblem } from '../../bluetooth';

let bleManager: BleManager | undefined;

/** Creates the manager at the first call, because that shows the iOS permission prompt. */
export function getBleManager(): BleManager {
  bleManager ??= new BleManager();
  return bleManager;
}

function getProblem(errorCode: BleErrorCode): BluetoothProblem | null {
  switch (errorCode) {
    case BleErrorCode.BluetoothPoweredOff:
      return 'poweredOff';
    case BleErrorCode.BluetoothUnauthorized:
      return 'permissionDenied';
    case BleErrorCode.BluetoothUnsupported:
      return 'unsupported';
    case BleErrorCode.LocationServicesDisabled:
      return 'locationOff';
    default:
      return null;
  }
}

/** Returns a `BluetoothError` when `error` has a cause that the user can be told about. */
export function translateBleError(error: unknown): Error {
  const problem = error instanceof BleError ? getProblem(error.errorCode) : null;
  if (problem) return new BluetoothError(problem, { cause: error });
  return error instanceof Error ? error : new Error(String(error));
}
