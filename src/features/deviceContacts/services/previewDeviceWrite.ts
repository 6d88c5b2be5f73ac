import { assertBookRevision, findLocalBook } from '../../../database/books';
import { listLinkRows, parseLinkRow } from '../../../database/deviceLinks';
import { getJournalState } from '../../../database/deviceWriteJournal';
import { listGroups } from '../../../database/groups';
import type { AddressBook } from '../../../domain/book';
import {
  countPlanSteps,
  planDeviceWrite,
  type CapturedContact,
  type DeviceOnlyPolicy,
  type DeviceWritePlan,
} from '../../../domain/deviceSync/planDeviceWrite';
import { mapWithYield, type JobOptions } from '../../../domain/jobs';
import type { Snapshot } from '../../../domain/snapshot';
import type { ServiceContext } from '../../../services/context';
import { createSnapshot } from '../../../services/createSnapshot';
import { readBookContent } from '../../../services/scopeContent';
import { assertDeviceUnchanged, captureDeviceContacts, StalePreviewError } from './captureDeviceContacts';
import { runWithDeviceLock } from './deviceLock';
import { linkBookToDevice } from './linkBookToDevice';
import { pullDeviceChanges } from './syncLocalBook';

export interface DeviceWritePreview {
  /** The book to write. */
  book: AddressBook;
  /** The book that is local before the write, and that therefore owns its snapshot. */
  localBook: AddressBook;
  capturedContacts: CapturedContact[];
  planByPolicy: Record<DeviceOnlyPolicy, DeviceWritePlan>;
  /** True when the plans continue a write that did not finish. */
  isResumed: boolean;
}

/** Syncs the local book, then plans how `bookId` would be written to the device. It needs full access. */
export function previewDeviceWrite(
  context: ServiceContext,
  bookId: string,
  signal?: AbortSignal,
): Promise<DeviceWritePreview> {
  const { database, crypto } = context;
  const { fieldNames } = context.deviceContacts;
  return runWithDeviceLock(context, async () => {
    const deviceRead = await pullDeviceChanges(context, signal);
    const localBook = await findLocalBook(database);
    if (!deviceRead?.hasFullAccess || !localBook) throw new StalePreviewError('A device write needs full access');

    const links = await mapWithYield(await listLinkRows(database, 'all'), (row) => parseLinkRow(row, fieldNames));
    const deviceContacts = await captureDeviceContacts(
      context,
      deviceRead.deviceContacts,
      { localBook, links },
      signal,
    );
    const { book, contacts } = await readBookContent(context, bookId, { signal });
    const input = {
      fieldNames,
      contacts,
      deviceContacts,
      links: book.isLocal ? links : null,
      createId: crypto.createUuid,
    };
    const replace = await planDeviceWrite(input, 'replace', { signal });
    const keep = await planDeviceWrite(input, 'keep', { signal });

    // A contact that was deleted and then added again with the same values lacks only its link.
    if (book.isLocal && countPlanSteps(replace) === 0 && replace.newLinks.length > 0) {
      await linkBookToDevice(context, book, replace);
    }
    const isResumed = book.isLocal && (await getJournalState(database)) !== 'empty';
    return { book, localBook, capturedContacts: deviceContacts, planByPolicy: { replace, keep }, isResumed };
  });
}

/** Stores the device's contacts as a verified snapshot of the local book. Restoring and writing it undoes the write. */
export async function snapshotDeviceContacts(
  context: ServiceContext,
  { book, localBook, capturedContacts }: DeviceWritePreview,
  options?: JobOptions,
): Promise<Snapshot> {
  await assertDeviceUnchanged(context, capturedContacts);
  await assertBookRevision(context.database, book.id, book.revision);
  const content = {
    book: localBook,
    name: localBook.name,
    contacts: capturedContacts.map((contact) => contact.record),
    groups: (await listGroups(context.database, localBook.id)).map((group) => group.name),
  };
  return createSnapshot(context, { ...options, content, reason: 'beforeDeviceWrite' });
}
