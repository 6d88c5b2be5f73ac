import { assertBookRevision } from '../database/books';
import type { Transaction } from '../database/database';
import { insertSnapshot } from '../database/snapshots';
import type { AddressBook, BookContent } from '../domain/book';
import { listPhotoHashes } from '../domain/contact';
import { AppError } from '../domain/errors';
import { JobCancelledError, type JobOptions } from '../domain/jobs';
import type { Snapshot, SnapshotReason } from '../domain/snapshot';
import { commitBookDocument, writeBookDocument } from './bookDocuments';
import type { ServiceContext } from './context';

export interface SnapshotRequest extends JobOptions {
  /** Usually the result of `readBookContent`. */
  content: BookContent & { book: AddressBook };
  reason: SnapshotReason;
  label?: string;
}

async function writeSnapshotFile(context: ServiceContext, request: SnapshotRequest): Promise<Snapshot> {
  const { content, reason, label = '' } = request;
  try {
    const { path, byteCount } = await writeBookDocument(context, content, request);
    return {
      id: context.crypto.createUuid(),
      bookId: content.book.id,
      bookName: content.name,
      bookRevision: content.book.revision,
      reason,
      label,
      contactCount: content.contacts.length,
      byteCount,
      filePath: path,
      createdAt: context.system.getCurrentTime(),
    };
  } catch (error) {
    if (error instanceof JobCancelledError) throw error;
    throw new AppError('snapshotFailed', `The snapshot of bookId ${content.book.id} was not stored`, { cause: error });
  }
}

/**
 * Writes and verifies a snapshot, then commits its row together with `applyChange`. Nothing changes when the snapshot
 * fails (`snapshotFailed`) or when the book was modified after `request.content` was read (`bookChanged`).
 */
export async function commitWithSnapshot(
  context: ServiceContext,
  request: SnapshotRequest,
  applyChange: (transaction: Transaction, snapshot: Snapshot) => Promise<void>,
): Promise<Snapshot> {
  const snapshot = await writeSnapshotFile(context, request);
  const photoHashes = listPhotoHashes(request.content.contacts);
  await commitBookDocument(context, snapshot.filePath, async (transaction) => {
    await assertBookRevision(transaction, snapshot.bookId, snapshot.bookRevision);
    await insertSnapshot(transaction, snapshot, photoHashes);
    await applyChange(transaction, snapshot);
  });
  return snapshot;
}

export function createSnapshot(context: ServiceContext, request: SnapshotRequest): Promise<Snapshot> {
  return commitWithSnapshot(context, request, () => Promise.resolve());
}
