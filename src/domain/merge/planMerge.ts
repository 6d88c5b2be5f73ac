import type { ContactData } from '../contact';
import { forEachWithYield, mapWithYield, type JobOptions } from '../jobs';
import { normalizeContact } from '../normalizeContact';
import { listFieldChanges, mergeContact, type FieldChange } from './mergeContact';
import { pairContacts } from './pairContacts';

export interface ContactUpdate<TContact extends ContactData> {
  existing: TContact;
  /** "Keep both" adds this contact instead of storing `merged`. */
  incoming: ContactData;
  merged: TContact;
  changes: FieldChange[];
}

export interface MergePlan<TContact extends ContactData> {
  additions: ContactData[];
  updates: ContactUpdate<TContact>[];
  /** The number of incoming contacts whose values the book already holds. */
  unchangedCount: number;
}

/** Plans the merge of `incomingContacts` into `existingContacts`, which must be normalized. It removes nothing. */
export async function planMerge<TContact extends ContactData>(
  existingContacts: readonly TContact[],
  incomingContacts: readonly ContactData[],
  options?: JobOptions,
): Promise<MergePlan<TContact>> {
  const normalizedContacts = await mapWithYield(incomingContacts, normalizeContact, options);
  const { pairs, unpairedIncoming } = await pairContacts(existingContacts, normalizedContacts, options);
  const updates: ContactUpdate<TContact>[] = [];
  await forEachWithYield(
    pairs,
    ({ existing, incoming }) => {
      const merged = mergeContact(existing, incoming);
      const changes = listFieldChanges(existing, merged);
      if (changes.length > 0) updates.push({ existing, incoming, merged, changes });
    },
    options,
  );
  return { additions: unpairedIncoming, updates, unchangedCount: pairs.length - updates.length };
}
