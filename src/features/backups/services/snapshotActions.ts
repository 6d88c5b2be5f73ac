import { formatISO } from 'date-fns/formatISO';
import { deleteSnapshotRows } from '../../../database/snapshots';
import type { JobOptions } from '../../../domain/jobs';
import type { Snapshot } from '../../../domain/snapshot';
import { collapseWhitespace, sanitizeText } from '../../../domain/text';
import type { OutgoingFile } from '../../../platform/documents';
import { discardBookDocument, readBookDocument } from '../../../services/bookDocuments';
import type { ServiceContext } from '../../../services/context';
import { createSnapshot } from '../../../services/createSnapshot';
import { writeContentFiles, type ExportFormat } from '../../../services/exportContacts';
import { readBookContent } from '../../../services/scopeContent';

export async function createManualSnapshot(
  context: ServiceContext,
  bookId: string,
  label: string,
  options?: JobOptions,
): Promise<Snapshot> {
  const content = await readBookContent(context, bookId, options);
  return createSnapshot(context, {
    ...options,
    content,
    reason: 'manual',
    label: collapseWhitespace(sanitizeText(label)),
  });
}

export async function deleteSnapshot(context: ServiceContext, { id, filePath }: Snapshot): Promise<void> {
  await context.database.runTransaction((transaction) => deleteSnapshotRows(transaction, [id]));
  await discardBookDocument(context, filePath);
}

/** The file name holds the book's name and the snapshot's date. */
export async function writeSnapshotFiles(
  context: ServiceContext,
  { bookName, createdAt, filePath }: Snapshot,
  format: ExportFormat,
  options?: JobOptions,
): Promise<OutgoingFile[]> {
  const content = await readBookDocument(context, filePath, options);
  const fileStem = `${bookName} ${formatISO(createdAt, { representation: 'date' })}`;
  return writeContentFiles(context, content, { fileStem, format }, options);
}
