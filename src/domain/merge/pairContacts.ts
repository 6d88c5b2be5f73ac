import { appendToGroup } from '../collections';
import type { ContactData } from '../contact';
import { forEachWithYield, throwIfCancelled, yieldIfDue, type JobOptions } from '../jobs';
import type { IndexedContact } from './candidates';
import { getMergeKey } from './mergeKeys';
import { pairNamesakes } from './pairNamesakes';

/** Each list keeps the order of the input, and holds the input's own objects. */
export interface ContactPairing<TExisting, TIncoming> {
  pairs: { existing: TExisting; incoming: TIncoming }[];
  unpairedExisting: TExisting[];
  unpairedIncoming: TIncoming[];
}

async function groupByMergeKey(
  contacts: readonly ContactData[],
  options: JobOptions,
): Promise<Map<string, IndexedContact[]>> {
  const contactsByKey = new Map<string, IndexedContact[]>();
  await forEachWithYield(
    contacts,
    (contact, index) => appendToGroup(contactsByKey, getMergeKey(contact), { contact, index }),
    options,
  );
  return contactsByKey;
}

/** Maps the index of each paired incoming contact to the index of its existing contact. */
async function pairIndexes(
  existingContacts: readonly ContactData[],
  incomingContacts: readonly ContactData[],
  options: JobOptions,
): Promise<Map<number, number>> {
  const existingByKey = await groupByMergeKey(existingContacts, options);
  const incomingByKey = await groupByMergeKey(incomingContacts, options);
  const existingIndexes = new Map<number, number>();
  const namesakeGroups: { existing: IndexedContact[]; incoming: IndexedContact[] }[] = [];
  await forEachWithYield([...incomingByKey], ([key, incoming]) => {
    const existing = existingByKey.get(key);
    if (!existing?.[0] || !incoming[0]) return;
    if (existing.length === 1 && incoming.length === 1) existingIndexes.set(incoming[0].index, existing[0].index);
    else namesakeGroups.push({ existing, incoming });
  });
  for (const { existing, incoming } of namesakeGroups) {
    await yieldIfDue();
    throwIfCancelled(options.signal);
    for (const { index, match } of await pairNamesakes(existing, incoming)) {
      if (match) existingIndexes.set(index, match.index);
    }
  }
  return existingIndexes;
}

/**
 * Pairs normalized contacts one to one by merge key. A key that occurs once on each side always forms a pair; a key
 * that several contacts on either side share is resolved by `pairNamesakes`.
 */
export async function pairContacts<TExisting extends ContactData, TIncoming extends ContactData>(
  existingContacts: readonly TExisting[],
  incomingContacts: readonly TIncoming[],
  options: JobOptions = {},
): Promise<ContactPairing<TExisting, TIncoming>> {
  const existingIndexes = await pairIndexes(existingContacts, incomingContacts, options);
  const pairedIndexes = new Set(existingIndexes.values());
  const pairing: ContactPairing<TExisting, TIncoming> = {
    pairs: [],
    unpairedExisting: existingContacts.filter((_, index) => !pairedIndexes.has(index)),
    unpairedIncoming: [],
  };
  await forEachWithYield(incomingContacts, (incoming, index) => {
    const existingIndex = existingIndexes.get(index);
    const existing = existingIndex === undefined ? undefined : existingContacts[existingIndex];
    if (existing) pairing.pairs.push({ existing, incoming });
    else pairing.unpairedIncoming.push(incoming);
  });
  return pairing;
}
