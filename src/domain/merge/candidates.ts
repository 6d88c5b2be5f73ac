import { appendToGroup } from '../collections';
import type { ContactData } from '../contact';
import { forEachWithYield } from '../jobs';
import { getContentTokens, serializeTokens } from './mergeKeys';

/** A contact with its position in the input, which tells equal contacts apart. */
export interface IndexedContact {
  contact: ContactData;
  index: number;
}

/** One of several contacts that share a merge key. */
export interface Candidate extends IndexedContact {
  tokens: ReadonlySet<string>;
  /** Equal for candidates with equal `tokens`. */
  contentKey: string;
  /** The candidate on the other side, once the two are paired. */
  match?: Candidate;
}

export function createCandidate({ contact, index }: IndexedContact): Candidate {
  const tokens = getContentTokens(contact);
  return { contact, index, tokens, contentKey: serializeTokens(tokens) };
}

export function linkCandidates(first: Candidate, second: Candidate): void {
  first.match = second;
  second.match = first;
}

export function listUnpairedCandidates(candidates: readonly Candidate[]): Candidate[] {
  return candidates.filter((candidate) => !candidate.match);
}

/** Lists each candidate under each of its keys. */
export async function indexCandidates(
  candidates: readonly Candidate[],
  getKeys: (candidate: Candidate) => Iterable<string>,
): Promise<Map<string, Candidate[]>> {
  const candidatesByKey = new Map<string, Candidate[]>();
  await forEachWithYield(candidates, (candidate) => {
    for (const key of getKeys(candidate)) appendToGroup(candidatesByKey, key, candidate);
  });
  return candidatesByKey;
}
