import {
  deleteDismissals,
  insertDismissalRows,
  listDismissalIds,
  type DismissalRow,
} from '../../../database/duplicates';
import type { ServiceContext } from '../../../services/context';

/** Remembers that `contactIds` are not duplicates of each other, and returns the id of that dismissal. */
export async function dismissCluster(context: ServiceContext, contactIds: readonly string[]): Promise<string> {
  const dismissalId = context.crypto.createUuid();
  const rows = contactIds.map((contactId) => ({ dismissalId, contactId }));
  await saveDismissals(context, rows);
  return dismissalId;
}

export function saveDismissals({ database }: ServiceContext, rows: readonly DismissalRow[]): Promise<void> {
  return database.runTransaction((transaction) => insertDismissalRows(transaction, rows));
}

export async function removeDismissal({ database }: ServiceContext, dismissalId: string): Promise<void> {
  await database.runTransaction((transaction) => deleteDismissals(transaction, [dismissalId]));
}

/** Removes every dismissal of a book, and returns the rows that `saveDismissals` needs to undo that. */
export function clearDismissals({ database }: ServiceContext, bookId: string): Promise<DismissalRow[]> {
  return database.runTransaction(async (transaction) =>
    deleteDismissals(transaction, await listDismissalIds(transaction, bookId)),
  );
}
