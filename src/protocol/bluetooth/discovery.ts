import type { Unsubscribe } from '../../domain/emitter';
import { ADVERTISEMENT_ID_PATTERN, type BleAdvertisement, type BleCentral } from '../../platform/bluetooth';
import type { CryptoProvider } from '../../platform/crypto';
import { createCondition } from '../support/condition';
import { startTimeout, type Timeout } from '../support/timeout';

/** 32 characters, without 0, 1, I and O, which are easily confused. */
const ADVERTISEMENT_ID_ALPHABET = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';
const ADVERTISEMENT_ID_LENGTH = 4;
const PEER_EXPIRY_MS = 8000;
const MAX_PEER_COUNT = 20;
const RESCAN_TIMEOUT_MS = 3000;
const MIN_VERY_CLOSE_RSSI = -55;
const MIN_NEARBY_RSSI = -80;

export interface Peer {
  deviceId: string;
  advertisementId: string;
  proximity: 'veryClose' | 'nearby' | 'far';
}

export interface DiscoveryListener {
  /** Called when the list changes. Peers keep the order in which they were found. */
  onPeers: (peers: Peer[]) => void;
  onError: (error: Error) => void;
}

export function createAdvertisementId(crypto: CryptoProvider): string {
  return Array.from(crypto.createRandomBytes(ADVERTISEMENT_ID_LENGTH), (byte) =>
    ADVERTISEMENT_ID_ALPHABET.charAt(byte % ADVERTISEMENT_ID_ALPHABET.length),
  ).join('');
}

function getProximity(rssi: number | null): Peer['proximity'] {
  if (rssi === null) return 'nearby';
  if (rssi >= MIN_VERY_CLOSE_RSSI) return 'veryClose';
  return rssi >= MIN_NEARBY_RSSI ? 'nearby' : 'far';
}

/** Lists receivers by `advertisementId`, which survives address rotation, until they stop advertising. */
export function discoverPeers(bleCentral: BleCentral, { onPeers, onError }: DiscoveryListener): Unsubscribe {
  const entryById = new Map<string, { peer: Peer; expiry: Timeout }>();
  const reportPeers = (): void => onPeers([...entryById.values()].map((entry) => entry.peer));

  function removePeer(advertisementId: string): void {
    entryById.delete(advertisementId);
    reportPeers();
  }

  function handleAdvertisement({ deviceId, advertisementId, rssi }: BleAdvertisement): void {
    const entry = entryById.get(advertisementId);
    if (!entry && (entryById.size >= MAX_PEER_COUNT || !ADVERTISEMENT_ID_PATTERN.test(advertisementId))) return;
    const peer = { deviceId, advertisementId, proximity: getProximity(rssi) };
    const expiry = entry?.expiry ?? startTimeout(PEER_EXPIRY_MS, () => removePeer(advertisementId));
    expiry.restart();
    entryById.set(advertisementId, { peer, expiry });
    if (entry?.peer.deviceId !== deviceId || entry.peer.proximity !== peer.proximity) reportPeers();
  }

  const stopScan = bleCentral.startScan(handleAdvertisement, onError);
  return () => {
    stopScan();
    for (const { expiry } of entryById.values()) expiry.cancel();
  };
}

/** Returns the `deviceId` under which `peer` advertises now, or its last known one when it is not seen. */
export async function resolveDeviceId(bleCentral: BleCentral, peer: Peer, signal?: AbortSignal): Promise<string> {
  const condition = createCondition();
  let deviceId: string | undefined;
  const stopDiscovery = discoverPeers(bleCentral, {
    onPeers(peers) {
      deviceId = peers.find(({ advertisementId }) => advertisementId === peer.advertisementId)?.deviceId;
      condition.notify();
    },
    // The connection attempt that follows reports an unusable radio.
    onError: () => undefined,
  });
  signal?.addEventListener('abort', condition.notify);
  await condition.waitUntil(() => deviceId !== undefined || signal?.aborted === true, RESCAN_TIMEOUT_MS);
  signal?.removeEventListener('abort', condition.notify);
  stopDiscovery();
  return deviceId ?? peer.deviceId;
}
