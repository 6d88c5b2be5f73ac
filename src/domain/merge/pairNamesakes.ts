import { forEachWithYield, mapWithYield } from '../jobs';
import {
  createCandidate,
  indexCandidates,
  linkCandidates,
  listUnpairedCandidates,
  type Candidate,
  type IndexedContact,
} from './candidates';
import { getPhoneAndEmailTokens } from './mergeKeys';
import { pairByContainment } from './pairByContainment';

type PairingRule = (existing: readonly Candidate[], incoming: readonly Candidate[]) => Promise<void>;

/** Pairs candidates that have a key in common. Rare keys go first, so a direct line wins over a switchboard. */
async function pairBySharedKey(
  existing: readonly Candidate[],
  incoming: readonly Candidate[],
  getKeys: (candidate: Candidate) => Iterable<string>,
): Promise<void> {
  const existingByKey = await indexCandidates(existing, getKeys);
  const holderLists = Array.from(await indexCandidates(incoming, getKeys), ([key, incomingHolders]) => {
    const existingHolders = existingByKey.get(key) ?? [];
    return { existingHolders, incomingHolders, holderCount: existingHolders.length + incomingHolders.length };
  });
  holderLists.sort((first, second) => first.holderCount - second.holderCount);
  await forEachWithYield(holderLists, ({ existingHolders, incomingHolders }) => {
    const matches = listUnpairedCandidates(existingHolders);
    listUnpairedCandidates(incomingHolders).forEach((candidate, index) => {
      const match = matches[index];
      if (match) linkCandidates(candidate, match);
    });
  });
}

const PAIRING_RULES: readonly PairingRule[] = [
  (existing, incoming) => pairBySharedKey(existing, incoming, ({ contentKey }) => [contentKey]),
  (existing, incoming) => pairByContainment(incoming, existing),
  (existing, incoming) => pairByContainment(existing, incoming),
  (existing, incoming) => pairBySharedKey(existing, incoming, ({ contact }) => getPhoneAndEmailTokens(contact)),
];

/**
 * Pairs contacts that share one merge key: identical content first, then contained content in either direction, then a
 * shared phone or e-mail. Returns the incoming candidates, each with its `match` if it has one.
 */
export async function pairNamesakes(
  existingContacts: readonly IndexedContact[],
  incomingContacts: readonly IndexedContact[],
): Promise<Candidate[]> {
  const existing = await mapWithYield(existingContacts, createCandidate);
  const incoming = await mapWithYield(incomingContacts, createCandidate);
  for (const applyRule of PAIRING_RULES) {
    const unpairedExisting = listUnpairedCandidates(existing);
    const unpairedIncoming = listUnpairedCandidates(incoming);
    if (unpairedExisting.length === 0 || unpairedIncoming.length === 0) break;
    await applyRule(unpairedExisting, unpairedIncoming);
  }
  return incoming;
}
