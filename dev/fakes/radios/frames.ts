import { createEmitter, type Emitter } from '../../../src/domain/emitter';

const LATENCY_MS = 10;

/** What one fake phone sends to all others in range. */
export type Frame =
  | { type: 'scanRequest' }
  | { type: 'advertisement'; deviceId: string; advertisementId: string; rssi: number; isVisibleToIosOnly: boolean }
  | { type: 'connectRequest'; deviceId: string; centralId: string }
  | { type: 'connectResponse'; peripheralId: string; centralId: string }
  | { type: 'write'; peripheralId: string; centralId: string; packet: Uint8Array }
  | { type: 'notification'; peripheralId: string; packet: Uint8Array }
  | { type: 'serviceEnd'; peripheralId: string }
  | { type: 'tcpConnect'; socketId: string; host: string; port: number }
  | { type: 'tcpAccept' | 'tcpClose'; socketId: string }
  | { type: 'tcpData'; socketId: string; bytes: Uint8Array };

/** Carries frames, in order, between the phones that are in range of each other. */
export type Medium = Emitter<{ sourceId: string; frame: Frame }>;

export function createMemoryMedium(): Medium {
  const medium: Medium = createEmitter();
  const transmissions: Parameters<Medium['emit']>[0][] = [];
  return {
    subscribe: medium.subscribe,
    emit(transmission) {
      if (transmissions.length === 0) setTimeout(() => transmissions.splice(0).forEach(medium.emit), LATENCY_MS);
      transmissions.push(transmission);
    },
  };
}
