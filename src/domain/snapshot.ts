export type SnapshotReason =
  'manual' | 'daily' | 'beforeDelete' | 'beforeRestore' | 'beforeMerge' | 'beforeDeviceWrite';

export interface Snapshot {
  id: string;
  /** A snapshot outlives its book, so this id may refer to a deleted one. */
  bookId: string;
  bookName: string;
  /** The book's `revision` when its content was read. */
  bookRevision: number;
  reason: SnapshotReason;
  /** The user's own text, or empty. */
  label: string;
  contactCount: number;
  byteCount: number;
  filePath: string;
  createdAt: number;
}
