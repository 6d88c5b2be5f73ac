import type { ContactScope } from '../../domain/book';
import type { PackageRequest } from '../../domain/transferPackage';
import type { Peer } from '../../protocol/bluetooth/discovery';

export type TransferMode = 'send' | 'receive';

export type TransferTabRoutes = {
  /** `mode` defaults to `send`. */
  Transfer: { mode: TransferMode } | undefined;
};

export type TransferFlowRoutes = {
  /** The Send panel for contacts that were chosen on another screen. */
  SendContacts: { scope: ContactScope };
  Sending: { request: PackageRequest; peer: Peer };
};
