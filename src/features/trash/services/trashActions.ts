import { undeleteContacts } from '../../../database/contactWrites';
import { undeleteGroups } from '../../../database/groups';
import { countTrashUntil, listTrashIds, purgeTrashIds, purgeTrashUntil } from '../../../database/trash';
import { getPurgeCutoff, type TrashItem, type TrashSummary } from '../../../domain/trash';
import { restoreContacts } from '../../../services/contacts';
import type { ServiceContext } from '../../../services/context';
import { restoreGroup } from '../../../services/groups';

type TrashItemKey = Pick<TrashItem, 'kind' | 'id'>;

export function restoreTrashItem(context: ServiceContext, { kind, id }: TrashItemKey): Promise<void> {
  return kind === 'contact' ? restoreContacts(context, [id]) : restoreGroup(context, id);
}

export function restoreAllTrash({ database, system }: ServiceContext): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const time = system.getCurrentTime();
    await undeleteGroups(transaction, await listTrashIds(transaction, 'group'), time);
    await undeleteContacts(transaction, await listTrashIds(transaction, 'contact'), time);
  });
}

export function purgeTrashItem({ database }: ServiceContext, { kind, id }: TrashItemKey): Promise<void> {
  return database.runTransaction((transaction) => purgeTrashIds(transaction, kind, [id]));
}

/** Purges the items of `confirmedSummary`. An item that reached Trash since, as through device sync, stays. */
export function emptyTrash({ database }: ServiceContext, confirmedSummary: TrashSummary): Promise<void> {
  return database.runTransaction((transaction) => purgeTrashUntil(transaction, confirmedSummary.latestDeletedAt));
}

/** Commits nothing when no item is due, because every commit makes all screens read again. */
export async function purgeExpiredTrash({ database, system }: ServiceContext, retentionDays: number): Promise<void> {
  const cutoffTime = getPurgeCutoff(system.getCurrentTime(), retentionDays);
  if ((await countTrashUntil(database, cutoffTime)) === 0) return;
  await database.runTransaction((transaction) => purgeTrashUntil(transaction, cutoffTime));
}
