import { assertBookRevision, getBook } from '../../../database/books';
import { prepareContacts } from '../../../database/contactBatches';
import { markContactsDeleted, undeleteContacts, writeContacts } from '../../../database/contactWrites';
import { filterLinkedIds } from '../../../database/duplicates';
import {
  copyTrashedGroupMemberships,
  deleteGroupMemberships,
  type GroupMembership,
} from '../../../database/trashedGroupMembers';
import type { AddressBook } from '../../../domain/book';
import { appendToGroup } from '../../../domain/collections';
import type { Contact, ContactRecord } from '../../../domain/contact';
import { getIdentityKey } from '../../../domain/duplicates/matchKeys';
import { buildMergedContact, type MergeChoices } from '../../../domain/duplicates/mergeRules';
import { AppError } from '../../../domain/errors';
import { forEachWithYield, mapWithYield, type JobOptions } from '../../../domain/jobs';
import type { ServiceContext } from '../../../services/context';
import { readScopeContent } from '../../../services/scopeContent';

/** What a merge changed, which is what `undoMerge` needs. */
interface MergeResult {
  /** The book after the merge. */
  book: AddressBook;
  /** The contacts that remain, as they were before the merge. */
  overwrittenContacts: Contact[];
  trashedIds: string[];
  /** Memberships of groups in Trash that the remaining contacts took over. */
  copiedMemberships: GroupMembership[];
}

export interface MergeRequest {
  bookId: string;
  /** The contacts as the preview showed them, in its order. */
  members: readonly Contact[];
  choices: MergeChoices;
}

/** Keeps a linked member's id, so that the phone's contact is patched and retains what the app cannot read. */
function adoptLinkedId(contact: ContactRecord, members: readonly Contact[], linkedIds: Set<string>): ContactRecord {
  const linkedMember = members.find((member) => linkedIds.has(member.id));
  return linkedMember ? { ...contact, id: linkedMember.id } : contact;
}

/** Merges each of `memberSets`, which were read at `book.revision`, in one transaction. */
async function commitMerges(
  { database, system }: ServiceContext,
  book: AddressBook,
  memberSets: readonly (readonly Contact[])[],
  { choices, ...options }: JobOptions & { choices?: MergeChoices },
): Promise<MergeResult> {
  const memberIds = memberSets.flat().map((member) => member.id);
  const linkedIds = await filterLinkedIds(database, memberIds);
  const merges = await mapWithYield(
    memberSets,
    (members) => ({ members, mergedContact: adoptLinkedId(buildMergedContact(members, choices), members, linkedIds) }),
    options,
  );
  const overwrittenContacts = merges.flatMap(({ members, mergedContact }) =>
    members.filter(({ id }) => id === mergedContact.id),
  );
  const idPairs = merges.flatMap(({ members, mergedContact }) =>
    members.filter(({ id }) => id !== mergedContact.id).map(({ id }) => ({ sourceId: id, targetId: mergedContact.id })),
  );
  const trashedIds = idPairs.map((idPair) => idPair.sourceId);
  const mergedContacts = merges.map((merge) => merge.mergedContact);
  const preparedContacts = await prepareContacts(mergedContacts, options);

  return database.runTransaction(async (transaction) => {
    const time = system.getCurrentTime();
    await assertBookRevision(transaction, book.id, book.revision);
    await writeContacts(transaction, book.id, preparedContacts, time);
    const copiedMemberships = await copyTrashedGroupMemberships(transaction, idPairs);
    await markContactsDeleted(transaction, trashedIds, time);
    return { book: await getBook(transaction, book.id), overwrittenContacts, trashedIds, copiedMemberships };
  });
}

/** Rejects with `bookChanged` when a member is no longer stored as the preview showed it. */
export async function mergeContacts(
  context: ServiceContext,
  { bookId, members, choices }: MergeRequest,
): Promise<MergeResult> {
  const contactIds = members.map((member) => member.id);
  const { book, contacts } = await readScopeContent(context, { kind: 'selection', bookId, contactIds });
  const storedJsonValues = new Set(contacts.map((contact) => JSON.stringify(contact)));
  const changedMember = members.find((member) => !storedJsonValues.has(JSON.stringify(member)));
  if (changedMember) throw new AppError('bookChanged', `contactId ${changedMember.id} changed after the preview`);
  return commitMerges(context, book, [members], { choices });
}

/** Merges those of `contactIds` that are identical now, so an outdated list cannot lose a value. */
export async function mergeIdenticalContacts(
  context: ServiceContext,
  bookId: string,
  contactIds: string[],
  options: JobOptions = {},
): Promise<MergeResult> {
  const { book, contacts } = await readScopeContent(context, { kind: 'selection', bookId, contactIds }, options);
  const contactsByKey = new Map<string, Contact[]>();
  const addContact = (contact: Contact): void => appendToGroup(contactsByKey, getIdentityKey(contact), contact);
  await forEachWithYield(contacts, addContact, { signal: options.signal });
  const memberSets = [...contactsByKey.values()].filter((members) => members.length > 1);
  return commitMerges(context, book, memberSets, options);
}

/** Rejects with `bookChanged` after any later change to the book, which writing the old values back could erase. */
export async function undoMerge(
  { database, system }: ServiceContext,
  { book, overwrittenContacts, trashedIds, copiedMemberships }: MergeResult,
): Promise<void> {
  const preparedContacts = await prepareContacts(overwrittenContacts);
  await database.runTransaction(async (transaction) => {
    const time = system.getCurrentTime();
    await assertBookRevision(transaction, book.id, book.revision);
    await deleteGroupMemberships(transaction, copiedMemberships);
    await writeContacts(transaction, book.id, preparedContacts, time);
    await undeleteContacts(transaction, trashedIds, time);
  });
}
