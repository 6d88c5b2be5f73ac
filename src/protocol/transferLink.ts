import type { Unsubscribe } from '../domain/emitter';
import { createConnector } from './bluetooth/connector';
import { discoverPeers, type DiscoveryListener, type Peer } from './bluetooth/discovery';
import { toTransferError } from './errors';
import type { Offer } from './messages';
import { createAdvertiser, type AdvertisingOptions } from './receiver/advertising';
import { openOutgoingTransfer, type OutgoingTransfer } from './sender/outgoingTransfer';
import type { LinkAdapters } from './session';

/**
 * The entry point of the protocol, which docs/protocol.md describes. `send`, `accept`, `reject` and `onDisconnect` belong
 * to one transfer, so they are on `OutgoingTransfer` and `IncomingTransfer`. Request Bluetooth access first.
 */
export interface TransferLink {
  discover(listener: DiscoveryListener): Unsubscribe;
  /** Connects to `peer` with new keys and shows it `offer`. Rejects with a `TransferError`. */
  offer(peer: Peer, offer: Offer, signal?: AbortSignal): Promise<OutgoingTransfer>;
  /** Receives offers, one at a time, until the returned function is called, which also cancels an open transfer. */
  advertise(options: AdvertisingOptions): Unsubscribe;
}

/** Create one link per phone: it keeps successive uses of the radio from overlapping. */
export function createTransferLink(adapters: LinkAdapters): TransferLink {
  const connectToPeer = createConnector(adapters.bleCentral, adapters.crypto);
  return {
    discover: (listener) => discoverPeers(adapters.bleCentral, listener),
    async offer(peer, offer, signal) {
      try {
        return await openOutgoingTransfer(adapters, await connectToPeer(peer, signal), offer, signal);
      } catch (error) {
        throw toTransferError(error);
      }
    },
    advertise: createAdvertiser(adapters),
  };
}
