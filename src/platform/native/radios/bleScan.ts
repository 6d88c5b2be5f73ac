import { BleErrorCode, ScanMode, type BleError, type Device } from 'react-native-ble-plx';
import type { BleCentral } from '../../bluetooth';
import { getBleManager, translateBleError } from './bleManager';
import { readAdvertisementId, SERVICE_UUID } from './gattProfile';

const THROTTLE_RETRY_DELAY_MS = 3000;

/** Android refuses a sixth scan within 30 seconds. */
function isThrottleError(error: BleError): boolean {
  return error.errorCode === BleErrorCode.ScanStartFailed && /throttle/i.test(error.reason ?? '');
}

export const startScan: BleCentral['startScan'] = (onAdvertisement, onError) => {
  const manager = getBleManager();
  let isStopped = false;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function startNativeScan(): void {
    // Without `allowDuplicates`, iOS reports each peripheral only once.
    const options = { allowDuplicates: true, scanMode: ScanMode.LowLatency };
    manager.startDeviceScan([SERVICE_UUID], options, handleScanEvent).catch(handleError);
  }

  function stopNativeScan(): void {
    // It rejects only after the manager is destroyed, when no scan is running.
    manager.stopDeviceScan().catch(() => undefined);
  }

  function handleError(error: BleError): void {
    if (isStopped) return;
    if (isThrottleError(error)) {
      stopNativeScan();
      retryTimer = setTimeout(startNativeScan, THROTTLE_RETRY_DELAY_MS);
    } else {
      stopScan();
      onError(translateBleError(error));
    }
  }

  function handleScanEvent(error: BleError | null, device: Device | null): void {
    if (error) handleError(error);
    if (!device) return;
    const advertisementId = readAdvertisementId(device);
    if (advertisementId) onAdvertisement({ deviceId: device.id, advertisementId, rssi: device.rssi });
  }

  function stopScan(): void {
    // The manager has one scan, so a repeated call would stop a later caller's.
    if (isStopped) return;
    isStopped = true;
    clearTimeout(retryTimer);
    stopNativeScan();
  }

  startNativeScan();
  return stopScan;
};
