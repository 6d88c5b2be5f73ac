import type { RadioAdapters } from '../../adapters';
import { startAdvertising } from './bleAdvertiser';
import { connectToPeripheral } from './bleConnection';
import { startScan } from './bleScan';
import { requestBluetoothAccess, subscribeToPower } from './bluetoothAccess';
import { connectToServer, getWifiAddress, startServer } from './tcpNetwork';

/** Uses no radio and shows no prompt until a method is called. */
export function createNativeRadios(): RadioAdapters {
  return {
    bleCentral: {
      requestAccess: () => requestBluetoothAccess('central'),
      onPowerChange: subscribeToPower,
      startScan,
      connect: connectToPeripheral,
    },
    blePeripheral: { requestAccess: () => requestBluetoothAccess('peripheral'), startAdvertising },
    tcpNetwork: { getWifiAddress, listen: startServer, connect: connectToServer },
  };
}
