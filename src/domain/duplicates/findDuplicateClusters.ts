import { appendToGroup } from '../collections';
import { forEachWithYield, mapWithYield, type JobOptions } from '../jobs';
import { DUPLICATE_KEYS, type DuplicateKey } from '../settings';
import { createDisjointSets } from './disjointSets';
import { createMatchKeyReader, type MatchValues } from './matchKeys';

/** A phone or e-mail with more holders than this belongs to a switchboard, and links none of them. */
const MAX_HOLDER_COUNT = 20;

export interface DuplicateCandidate extends MatchValues {
  id: string;
  /** One id for each time that the contact was in a cluster marked "Not duplicates". */
  dismissalIds: string[];
}

export interface DuplicateCluster {
  contactIds: string[];
  /** The kinds of value that link the members, in the order of `DUPLICATE_KEYS`. */
  reasons: DuplicateKey[];
}

interface Holder {
  index: number;
  dismissalIds: string[];
}

function isDismissedTogether(holders: readonly Holder[]): boolean {
  const dismissalIds = holders[0]?.dismissalIds ?? [];
  return dismissalIds.some((dismissalId) => holders.every((holder) => holder.dismissalIds.includes(dismissalId)));
}

function isLinked(holders: readonly Holder[], duplicateKey: DuplicateKey): boolean {
  const isSwitchboard = duplicateKey !== 'name' && holders.length > MAX_HOLDER_COUNT;
  return holders.length > 1 && !isSwitchboard && !isDismissedTogether(holders);
}

/** Returns pairs of indexes into `candidates`. Each holder of a shared value is paired with the first holder only. */
async function findLinks(
  candidates: readonly DuplicateCandidate[],
  duplicateKey: DuplicateKey,
  options: JobOptions,
): Promise<[number, number][]> {
  const listMatchKeys = createMatchKeyReader(duplicateKey);
  const holdersByKey = new Map<string, Holder[]>();
  const addHolder = (candidate: DuplicateCandidate, index: number): void => {
    const holder = { index, dismissalIds: candidate.dismissalIds };
    for (const key of new Set(listMatchKeys(candidate))) appendToGroup(holdersByKey, key, holder);
  };
  await forEachWithYield(candidates, addHolder, options);

  const links: [number, number][] = [];
  const addLinks = (holders: Holder[]): void => {
    const firstHolder = holders[0];
    if (!firstHolder || !isLinked(holders, duplicateKey)) return;
    for (const holder of holders.slice(1)) links.push([firstHolder.index, holder.index]);
  };
  await forEachWithYield([...holdersByKey.values()], addLinks, options);
  return links;
}

/**
 * Returns the sets of `candidates` that shared values connect, directly or through other members. Clusters and their
 * members keep the order of `candidates`. A value links nobody while all its holders were dismissed together.
 */
export async function findDuplicateClusters(
  candidates: readonly DuplicateCandidate[],
  duplicateKeys: readonly DuplicateKey[],
  { signal }: JobOptions = {},
): Promise<DuplicateCluster[]> {
  const sets = createDisjointSets();
  const reasonsByIndex = new Map<number, DuplicateKey[]>();
  for (const duplicateKey of duplicateKeys) {
    const applyLink = (link: [number, number]): void => {
      sets.joinSets(...link);
      for (const index of link) appendToGroup(reasonsByIndex, index, duplicateKey);
    };
    await forEachWithYield(await findLinks(candidates, duplicateKey, { signal }), applyLink, { signal });
  }

  const membersByRoot = new Map<number, { id: string; reasons: DuplicateKey[] }[]>();
  const addMember = ({ id }: DuplicateCandidate, index: number): void => {
    const reasons = reasonsByIndex.get(index);
    if (reasons) appendToGroup(membersByRoot, sets.findRoot(index), { id, reasons });
  };
  await forEachWithYield(candidates, addMember, { signal });

  return mapWithYield([...membersByRoot.values()], (members) => ({
    contactIds: members.map((member) => member.id),
    reasons: DUPLICATE_KEYS.filter((reason) => members.some((member) => member.reasons.includes(reason))),
  }));
}
