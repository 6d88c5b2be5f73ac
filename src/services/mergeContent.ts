import { prepareContacts } from '../database/contactBatches';
import { writeContacts } from '../database/contactWrites';
import { insertMissingGroups } from '../database/groups';
import type { BookContent } from '../domain/book';
import type { Contact } from '../domain/contact';
import { getGroupNameKey, normalizeGroupNames } from '../domain/group';
import { mapWithYield, type JobOptions } from '../domain/jobs';
import { assertContactCount } from '../domain/limits';
import { planMerge, type MergePlan } from '../domain/merge/planMerge';
import type { Snapshot } from '../domain/snapshot';
import type { ServiceContext } from './context';
import { createContactRecord } from './createBook';
import { commitWithSnapshot, type SnapshotRequest } from './createSnapshot';
import { substituteOriginalPhotos } from './originalPhotos';
import { storeIncomingPhotos } from './photos';
import { readBookContent, type ScopeContent } from './scopeContent';

export interface BookMergePlan extends MergePlan<Contact> {
  /** The book as it was when the plan was made. */
  target: ScopeContent;
  /** The names in the incoming `groups` for which the book has no group. */
  newGroupNames: string[];
}

interface MergeOptions extends JobOptions {
  /** Existing contacts that stay as they are. Their incoming counterparts are added instead. */
  keepBothIds?: ReadonlySet<string>;
}

/** Stores the photos of `content`, and changes nothing else. */
export async function planBookMerge(
  context: ServiceContext,
  bookId: string,
  content: BookContent,
  options?: JobOptions,
): Promise<BookMergePlan> {
  assertContactCount(content.contacts.length);
  const storedContacts = await storeIncomingPhotos(context, content.contacts, options);
  const target = await readBookContent(context, bookId, options);
  const incomingContacts = await substituteOriginalPhotos(context, target.contacts, storedContacts, options);
  const plan = await planMerge(target.contacts, incomingContacts, options);
  assertContactCount(target.contacts.length + plan.additions.length);
  const groupKeys = new Set(target.groups.map(getGroupNameKey));
  const newGroupNames = normalizeGroupNames(content.groups).filter((name) => !groupKeys.has(getGroupNameKey(name)));
  return { ...plan, target, newGroupNames };
}

export function hasMergeChanges({ additions, updates, newGroupNames }: BookMergePlan): boolean {
  return additions.length + updates.length + newGroupNames.length > 0;
}

/** Returns the snapshot of the book before the merge, or null for a `plan` without changes. */
export async function applyMergePlan(
  context: ServiceContext,
  plan: BookMergePlan,
  { keepBothIds, ...options }: MergeOptions = {},
): Promise<Snapshot | null> {
  if (!hasMergeChanges(plan)) return null;
  const keepBothCount = plan.updates.filter(({ merged }) => keepBothIds?.has(merged.id)).length;
  assertContactCount(plan.target.contacts.length + plan.additions.length + keepBothCount);
  const addedRecords = await mapWithYield(plan.additions, (contact) => createContactRecord(context, contact));
  const updatedRecords = await mapWithYield(plan.updates, ({ incoming, merged }) =>
    keepBothIds?.has(merged.id) ? createContactRecord(context, incoming) : merged,
  );
  const contacts = await prepareContacts([...addedRecords, ...updatedRecords], options);
  const request: SnapshotRequest = { ...options, content: plan.target, reason: 'beforeMerge' };
  return commitWithSnapshot(context, request, async (transaction, { bookId }) => {
    await insertMissingGroups(transaction, bookId, plan.newGroupNames);
    await writeContacts(transaction, bookId, contacts, context.system.getCurrentTime());
  });
}

/** Merges `content` into a book with the default choices, and returns the plan that was applied. */
export async function mergeIntoBook(
  context: ServiceContext,
  bookId: string,
  content: BookContent,
  options?: JobOptions,
): Promise<BookMergePlan> {
  const plan = await planBookMerge(context, bookId, content, options);
  await applyMergePlan(context, plan, options);
  return plan;
}
