import type { ContactScope } from './book';

export type TransferState = 'pending' | 'offered' | 'transferring' | 'completed' | 'rejected' | 'failed';

/** The record of one transfer. A received package has a record only after it is completely stored. */
export interface TransferPackage {
  /** The offer's `packageId`, which is stable across retries. */
  id: string;
  direction: 'sent' | 'received';
  peerName: string;
  bookName: string;
  state: TransferState;
  itemCount: number;
  bytes: number;
  includePhotos: boolean;
  /** Path of the stored abook document. It is null for a sent package. */
  payloadPath: string | null;
  /** True until the user opens a received package. */
  isUnread: boolean;
  createdAt: number;
}

/** What the sender chose to put in a package. */
export interface PackageRequest {
  scope: ContactScope;
  includePhotos: boolean;
  includeNotes: boolean;
}
