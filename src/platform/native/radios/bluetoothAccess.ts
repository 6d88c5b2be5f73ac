import { PermissionsAndroid, Platform, type Permission } from 'react-native';
import { State } from 'react-native-ble-plx';
import type { Unsubscribe } from '../../../domain/emitter';
import { BluetoothError } from '../../bluetooth';
import { getBleManager } from './bleManager';

type BluetoothRole = 'central' | 'peripheral';

const ANDROID_12_API_LEVEL = 31;

/** iOS has none to request: it prompts when the manager is created. */
function getRuntimePermissions(role: BluetoothRole): Permission[] {
  if (Platform.OS !== 'android') return [];
  if (Platform.Version < ANDROID_12_API_LEVEL) {
    return role === 'central' ? ['android.permission.ACCESS_FINE_LOCATION'] : [];
  }
  return [
    role === 'central' ? 'android.permission.BLUETOOTH_SCAN' : 'android.permission.BLUETOOTH_ADVERTISE',
    'android.permission.BLUETOOTH_CONNECT',
  ];
}

async function requestRuntimePermissions(role: BluetoothRole): Promise<void> {
  const permissions = getRuntimePermissions(role);
  if (permissions.length === 0) return;
  const statuses = await PermissionsAndroid.requestMultiple(permissions);
  const isGranted = permissions.every((permission) => statuses[permission] === 'granted');
  if (!isGranted) throw new BluetoothError('permissionDenied');
}

/** The state is `Unknown` while the iOS prompt is open, and `Resetting` while the radio switches on or off. */
function isStableState(state: State): boolean {
  return state !== State.Unknown && state !== State.Resetting;
}

function waitForStableState(): Promise<State> {
  return new Promise((resolve) => {
    const subscription = getBleManager().onStateChange((state) => {
      if (!isStableState(state)) return;
      subscription.remove();
      resolve(state);
    }, true);
  });
}

export async function assertPoweredOn(): Promise<void> {
  const state = await waitForStableState();
  if (state === State.Unauthorized) throw new BluetoothError('permissionDenied');
  if (state === State.Unsupported) throw new BluetoothError('unsupported');
  if (state === State.PoweredOff) throw new BluetoothError('poweredOff');
}

export async function requestBluetoothAccess(role: BluetoothRole): Promise<void> {
  await requestRuntimePermissions(role);
  await assertPoweredOn();
}

export function subscribeToPower(listener: (isPoweredOn: boolean) => void): Unsubscribe {
  const subscription = getBleManager().onStateChange((state) => {
    if (isStableState(state)) listener(state === State.PoweredOn);
  });
  return () => subscription.remove();
}
