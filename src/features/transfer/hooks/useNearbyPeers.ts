import { useCallback, useEffect, useState } from 'react';
import type { Peer } from '../../../protocol/bluetooth/discovery';
import { useServices } from '../../../store/services';
import { getTransferLink } from '../services/sharedTransferLink';
import { useBluetoothTask, type BluetoothTask } from './useBluetoothTask';

const HAS_SCANNED_FLAG = 'hasScannedForPeers';
const SCAN_TIMEOUT_MS = 10_000;

interface NearbyPeers extends BluetoothTask {
  peers: Peer[];
  /** True until the user first asks for a scan, so that opening the screen raises no permission prompt. */
  needsConsent: boolean;
  /** True after `SCAN_TIMEOUT_MS`, by when any receiver in range is found. The scan continues. */
  hasScanTimedOut: boolean;
  giveConsent: () => void;
}

export function useNearbyPeers(): NearbyPeers {
  const services = useServices();
  const { flags, bleCentral } = services;
  const [hasConsent, setHasConsent] = useState<boolean | null>(null);
  const [peers, setPeers] = useState<Peer[]>([]);
  const [hasScanTimedOut, setHasScanTimedOut] = useState(false);

  useEffect(() => {
    flags.getFlag(HAS_SCANNED_FLAG).then(
      (value) => setHasConsent(value !== null),
      () => setHasConsent(false),
    );
  }, [flags]);

  const startDiscovery = useCallback(
    (onError: (error: unknown) => void) => {
      const stopDiscovery = getTransferLink(services).discover({ onPeers: setPeers, onError });
      const timer = setTimeout(() => setHasScanTimedOut(true), SCAN_TIMEOUT_MS);
      return () => {
        stopDiscovery();
        clearTimeout(timer);
        setPeers([]);
        setHasScanTimedOut(false);
      };
    },
    [services],
  );

  function giveConsent(): void {
    setHasConsent(true);
    // Without the flag, the next scan takes one more tap.
    flags.setFlag(HAS_SCANNED_FLAG, 'true').catch(() => undefined);
  }

  const task = useBluetoothTask(bleCentral, hasConsent === true, startDiscovery);
  return { ...task, peers, hasScanTimedOut, needsConsent: hasConsent === false, giveConsent };
}
