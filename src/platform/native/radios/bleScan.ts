import { BleErrorCode, ScanMode, type BleError, type Device } from 'react-native-ble-plx';
import type { BleAdvertisement, BleCentral } from '../../bluetooth';
import { getBleManager, translateBleError } from './bleManager';
import { readAdvertisementId, SERVICE_UUID } from './gattProfile';

interface ScanListener {
  onAdvertisement: (advertisement: BleAdvertisement) => void;
  onError: (error: Error) => void;
}

const THROTTLE_RETRY_DELAY_MS = 3000;

/** The manager has a single scan, which runs while this set is not empty. */
const listeners = new Set<ScanListener>();
let retryTimer: ReturnType<typeof setTimeout> | undefined;

function startNativeScan(): void {
  // Without `allowDuplicates`, iOS reports each peripheral only once.
  const options = { allowDuplicates: true, scanMode: ScanMode.LowLatency };
  getBleManager().startDeviceScan([SERVICE_UUID], options, handleScanEvent).catch(handleScanError);
}

function stopNativeScan(): void {
  clearTimeout(retryTimer);
  // It rejects only for a destroyed manager, and the app never destroys it.
  void getBleManager().stopDeviceScan();
}

/** Android refuses a sixth scan within 30 seconds. */
function isThrottleError(error: BleError): boolean {
  return error.errorCode === BleErrorCode.ScanStartFailed && /throttle/i.test(error.reason ?? '');
}

function handleScanError(error: BleError): void {
  stopNativeScan();
  if (isThrottleError(error)) {
    retryTimer = setTimeout(startNativeScan, THROTTLE_RETRY_DELAY_MS);
    return;
  }
  const failedListeners = [...listeners];
  listeners.clear();
  for (const { onError } of failedListeners) onError(translateBleError(error));
}

function handleScanEvent(error: BleError | null, device: Device | null): void {
  if (error) handleScanError(error);
  const advertisementId = device && readAdvertisementId(device);
  if (!advertisementId) return;
  const advertisement = { deviceId: device.id, advertisementId, rssi: device.rssi };
  for (const { onAdvertisement } of listeners) onAdvertisement(advertisement);
}

export const startScan: BleCentral['startScan'] = (onAdvertisement, onError) => {
  const listener = { onAdvertisement, onError };
  listeners.add(listener);
  if (listeners.size === 1) startNativeScan();
  return () => {
    if (listeners.delete(listener) && listeners.size === 0) stopNativeScan();
  };
};
