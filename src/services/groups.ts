import { recordBookChange } from '../database/books';
import type { Transaction } from '../database/database';
import {
  deleteGroupMembers,
  findGroup,
  insertGroup,
  insertGroupMembers,
  markGroupsDeleted,
  undeleteGroups,
  updateGroupName,
} from '../database/groups';
import { purgeTrashIds } from '../database/trash';
import { AppError } from '../domain/errors';
import type { Group } from '../domain/group';
import type { ServiceContext } from './context';

/** Runs `work` on a live group in one transaction, and records the change to its book. */
function commitGroupChange<TResult>(
  { database, system }: ServiceContext,
  groupId: string,
  work: (transaction: Transaction, group: Group) => Promise<TResult>,
): Promise<TResult> {
  return database.runTransaction(async (transaction) => {
    const group = await findGroup(transaction, groupId);
    if (!group) throw new AppError('notFound', `groupId ${groupId} does not exist`);
    const result = await work(transaction, group);
    await recordBookChange(transaction, group.bookId, system.getCurrentTime());
    return result;
  });
}

/** Returns the id of the new group. `name` must be neither blank nor taken. */
export function createGroup(
  { database, crypto, system }: ServiceContext,
  bookId: string,
  name: string,
  memberIds: readonly string[] = [],
): Promise<string> {
  const group = { id: crypto.createUuid(), bookId, name };
  return database.runTransaction(async (transaction) => {
    await insertGroup(transaction, group);
    await insertGroupMembers(transaction, group, memberIds);
    await recordBookChange(transaction, bookId, system.getCurrentTime());
    return group.id;
  });
}

/** Reverses `createGroup`, and leaves nothing in Trash. */
export function discardGroup(context: ServiceContext, groupId: string): Promise<void> {
  return commitGroupChange(context, groupId, async (transaction) => {
    await markGroupsDeleted(transaction, [groupId], context.system.getCurrentTime());
    await purgeTrashIds(transaction, 'group', [groupId]);
  });
}

export function renameGroup(context: ServiceContext, groupId: string, name: string): Promise<void> {
  return commitGroupChange(context, groupId, (transaction) => updateGroupName(transaction, groupId, name));
}

export function trashGroup(context: ServiceContext, groupId: string): Promise<void> {
  return commitGroupChange(context, groupId, (transaction) =>
    markGroupsDeleted(transaction, [groupId], context.system.getCurrentTime()),
  );
}

export function restoreGroup({ database, system }: ServiceContext, groupId: string): Promise<void> {
  return database.runTransaction((transaction) => undeleteGroups(transaction, [groupId], system.getCurrentTime()));
}

/** Returns the ids of the contacts that were not members yet. */
export function addGroupMembers(
  context: ServiceContext,
  groupId: string,
  contactIds: readonly string[],
): Promise<string[]> {
  return commitGroupChange(context, groupId, (transaction, group) =>
    insertGroupMembers(transaction, group, contactIds),
  );
}

export function removeGroupMembers(
  context: ServiceContext,
  groupId: string,
  contactIds: readonly string[],
): Promise<void> {
  return commitGroupChange(context, groupId, (transaction) => deleteGroupMembers(transaction, groupId, contactIds));
}
