import { prepareContacts } from '../../../database/contactBatches';
import { readContacts } from '../../../database/contactReads';
import { writeContacts } from '../../../database/contactWrites';
import { LIST_FIELD_NAMES, type ContactRecord } from '../../../domain/contact';
import { applyEntryChanges } from '../../../domain/deviceSync/entryChanges';
import type { ServiceContext } from '../../../services/context';

function pickChangedFields(original: ContactRecord, edited: ContactRecord): Partial<ContactRecord> {
  return Object.fromEntries(
    Object.entries(edited).filter(
      ([fieldName, value]) => JSON.stringify(value) !== JSON.stringify(original[fieldName as keyof ContactRecord]),
    ),
  );
}

function applyGroupChanges(currentNames: string[], originalNames: string[], editedNames: string[]): string[] {
  const removedNames = originalNames.filter((name) => !editedNames.includes(name));
  const addedNames = editedNames.filter((name) => !originalNames.includes(name));
  return [...currentNames.filter((name) => !removedNames.includes(name)), ...addedNames];
}

/** Repeats in `current` the edits that turned `original` into `edited`, entry by entry in lists. */
function applyEdits(current: ContactRecord, original: ContactRecord, edited: ContactRecord): ContactRecord {
  const changes = pickChangedFields(original, edited);
  for (const name of LIST_FIELD_NAMES) {
    if (changes[name]) changes[name] = applyEntryChanges(current[name], original[name], edited[name]);
  }
  if (changes.addresses) changes.addresses = applyEntryChanges(current.addresses, original.addresses, edited.addresses);
  if (changes.groups) changes.groups = applyGroupChanges(current.groups, original.groups, edited.groups);
  return { ...current, ...changes };
}

/**
 * Saves only what the user changed, so that a sync during the edit is not undone. A stored contact stays in its book
 * and leaves Trash. One that is not stored is added to `bookId`.
 */
export function saveEditedContact(
  { database, system }: ServiceContext,
  bookId: string,
  original: ContactRecord,
  edited: ContactRecord,
): Promise<void> {
  // The read is part of the transaction, so that no sync commits between it and the write.
  return database.runTransaction(async (transaction) => {
    const [stored] = await readContacts(transaction, [original.id]);
    const contacts = await prepareContacts([stored ? applyEdits(stored, original, edited) : edited]);
    await writeContacts(transaction, stored?.bookId ?? bookId, contacts, system.getCurrentTime());
  });
}
