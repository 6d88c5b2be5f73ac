import { createBleError } from './blePlxErrors';
import type { Radio } from './radio';

const LOW_LATENCY_SCAN_MODE = 2;
const FAST_SCAN_INTERVAL_MS = 100;
const LOW_POWER_SCAN_INTERVAL_MS = 5120;
const MAX_SCAN_COUNT = 5;
const THROTTLE_WINDOW_MS = 30_000;

export function createScanMethods(radio: Radio) {
  const { host } = radio;
  const isAndroid = host.operatingSystem === 'android';
  const startTimes: number[] = [];
  let scanTimer: ReturnType<typeof setInterval> | undefined;

  function findScanError(): Error | null {
    if (radio.state !== 'PoweredOn') return createBleError('BluetoothPoweredOff');
    if (!isAndroid) return null;
    if (!radio.hasPermission('BLUETOOTH_SCAN')) return createBleError('BluetoothUnauthorized');
    if (host.apiLevel < 31) {
      const hasLocationPermission = host.grantedPermissions.has('android.permission.ACCESS_FINE_LOCATION');
      if (!hasLocationPermission) return createBleError('BluetoothUnauthorized');
      if (!radio.isLocationOn) return createBleError('LocationServicesDisabled');
    }
    const recentScanCount = startTimes.filter((time) => Date.now() - time < THROTTLE_WINDOW_MS).length;
    if (recentScanCount < MAX_SCAN_COUNT) return null;
    return createBleError('ScanStartFailed', 'Undocumented scan throttle (code 2147483646)');
  }

  return {
    async startDeviceScan(serviceUuids: string[], options: { allowDuplicates?: boolean; scanMode?: number }) {
      // A failure arrives as an event; the call itself succeeds.
      const error = findScanError();
      if (error) return radio.emitEvent('ScanEvent', [error.message, null]);

      const reportedAddresses = new Set<string>();
      function reportAdvertisements(): void {
        for (const { address, adapterName, advertisement } of radio.nearbyRadios) {
          if (!advertisement?.serviceUUIDs.some((uuid) => serviceUuids.includes(uuid))) continue;
          if (!isAndroid && !options.allowDuplicates && reportedAddresses.has(address)) continue;
          reportedAddresses.add(address);
          radio.emitEvent('ScanEvent', [
            null,
            { id: address, name: adapterName, rssi: -50, mtu: 23, ...advertisement },
          ]);
        }
      }

      const isLowPower = isAndroid && options.scanMode !== LOW_LATENCY_SCAN_MODE;
      scanTimer = setInterval(reportAdvertisements, isLowPower ? LOW_POWER_SCAN_INTERVAL_MS : FAST_SCAN_INTERVAL_MS);
      startTimes.push(Date.now());
      radio.isScanning = true;
    },

    async stopDeviceScan() {
      clearInterval(scanTimer);
      radio.isScanning = false;
    },
  };
}
