import { assertBookRevision, insertBook, markBookLocal } from '../../../database/books';
import { prepareContacts } from '../../../database/contactBatches';
import { markContactsDeleted, writeContacts } from '../../../database/contactWrites';
import type { Transaction } from '../../../database/database';
import { deleteLinks, markTrashedBySync, toLinkRow, writeLinkRows, type LinkRow } from '../../../database/deviceLinks';
import { closeJournal, getJournalState } from '../../../database/deviceWriteJournal';
import type { DeviceLink } from '../../../domain/deviceSync/deviceContact';
import type { SyncPlan } from '../../../domain/deviceSync/planSync';
import { forEachWithYield } from '../../../domain/jobs';
import { i18n } from '../../../i18n';
import type { ServiceContext } from '../../../services/context';
import { commitWithSnapshot } from '../../../services/createSnapshot';
import { readBookContent } from '../../../services/scopeContent';
import type { SyncState } from './readSyncState';

/** Trash expires, so a sync that deletes more contacts, as after an account signs out, takes a snapshot first. */
const MAX_DELETION_COUNT_WITHOUT_SNAPSHOT = 10;

async function diffLinks(
  storedRows: readonly LinkRow[],
  links: readonly DeviceLink[],
): Promise<{ changedRows: LinkRow[]; unlinkedIds: string[] }> {
  const remainingRowById = new Map(storedRows.map((row) => [row.contactId, row]));
  const changedRows: LinkRow[] = [];
  await forEachWithYield(links, (link) => {
    const row = toLinkRow(link);
    const storedRow = remainingRowById.get(row.contactId);
    remainingRowById.delete(row.contactId);
    if (Object.entries(row).some(([key, value]) => storedRow?.[key as keyof LinkRow] !== value)) changedRows.push(row);
  });
  return { changedRows, unlinkedIds: [...remainingRowById.keys()] };
}

/** Stores `plan` in one transaction, creating the local book on the first sync. A plan without changes commits nothing. */
export async function applySyncPlan(
  context: ServiceContext,
  { book, linkRows }: SyncState,
  plan: SyncPlan,
): Promise<void> {
  const { database, system } = context;
  const { changedContacts, deletedContactIds } = plan;
  const { changedRows, unlinkedIds } = await diffLinks(linkRows, plan.links);
  const changeCount = changedContacts.length + deletedContactIds.length + changedRows.length + unlinkedIds.length;
  if (book && changeCount === 0 && (await getJournalState(database)) !== 'open') return;

  const bookId = book?.id ?? context.crypto.createUuid();
  const preparedContacts = await prepareContacts(changedContacts);

  async function writePlan(transaction: Transaction): Promise<void> {
    const time = system.getCurrentTime();
    if (book) {
      await assertBookRevision(transaction, bookId, book.revision);
    } else {
      const name = i18n.t('deviceContacts.localBookName');
      await insertBook(transaction, { id: bookId, name, source: 'imported', createdAt: time });
      await markBookLocal(transaction, bookId);
    }
    await markContactsDeleted(transaction, deletedContactIds, time);
    await markTrashedBySync(transaction, deletedContactIds, time);
    if (changedContacts.length > 0) await writeContacts(transaction, bookId, preparedContacts, time);
    await deleteLinks(transaction, unlinkedIds);
    await writeLinkRows(transaction, changedRows);
    await closeJournal(transaction);
  }

  if (deletedContactIds.length > MAX_DELETION_COUNT_WITHOUT_SNAPSHOT) {
    await commitWithSnapshot(
      context,
      { content: await readBookContent(context, bookId), reason: 'beforeDelete' },
      writePlan,
    );
  } else {
    await database.runTransaction(writePlan);
  }
}
