import { forEachWithYield, mapWithYield } from '../jobs';
import { indexCandidates, linkCandidates, type Candidate } from './candidates';
import { hasAllTokens } from './mergeKeys';

/** Subsets with equal content. They share one list of supersets, which keeps thousands of copies linear. */
interface SubsetGroup {
  members: Candidate[];
  /** The candidates that contain the members. */
  supersets: Candidate[];
  /** Every superset before this index has an owner. */
  nextSupersetIndex: number;
  linkedMemberCount: number;
}

interface SearchNode {
  group: SubsetGroup;
  /** The superset that `group` gives to the group of `parent` when it finds another one. Absent at the root. */
  edge?: { superset: Candidate; parent: SearchNode };
}

type OwnerMap = Map<Candidate, SubsetGroup>;

async function groupSubsets(subsets: readonly Candidate[], supersets: readonly Candidate[]): Promise<SubsetGroup[]> {
  const supersetsByToken = await indexCandidates(supersets, (superset) => superset.tokens);
  const subsetsByContent = await indexCandidates(subsets, (subset) => [subset.contentKey]);
  return mapWithYield([...subsetsByContent.values()], (members) => {
    const tokens = members[0]?.tokens ?? new Set<string>();
    let rarestTokenHolders = supersets;
    for (const token of tokens) {
      const holders = supersetsByToken.get(token) ?? [];
      if (holders.length < rarestTokenHolders.length) rarestTokenHolders = holders;
    }
    const groupSupersets = rarestTokenHolders.filter((holder) => hasAllTokens(holder.tokens, tokens));
    return { members, supersets: groupSupersets, nextSupersetIndex: 0, linkedMemberCount: 0 };
  });
}

function findUnownedSuperset(group: SubsetGroup, owners: OwnerMap): Candidate | undefined {
  let superset = group.supersets[group.nextSupersetIndex];
  while (superset && owners.has(superset)) superset = group.supersets[++group.nextSupersetIndex];
  return superset;
}

/** Gives `group` one more superset, through a breadth-first search for an augmenting path. */
function assignSuperset(group: SubsetGroup, owners: OwnerMap, visitedGroups: Set<SubsetGroup>): boolean {
  const queue: SearchNode[] = [{ group }];
  visitedGroups.add(group);
  for (const node of queue) {
    const unownedSuperset = findUnownedSuperset(node.group, owners);
    if (unownedSuperset) {
      owners.set(unownedSuperset, node.group);
      for (let edge = node.edge; edge; edge = edge.parent.edge) owners.set(edge.superset, edge.parent.group);
      return true;
    }
    for (const superset of node.group.supersets) {
      const owner = owners.get(superset);
      if (!owner || visitedGroups.has(owner)) continue;
      visitedGroups.add(owner);
      queue.push({ group: owner, edge: { superset, parent: node } });
    }
  }
  return false;
}

/**
 * Pairs as many of `subsets` as possible with one of `supersets` that has all of its tokens (a maximum bipartite
 * matching). First fit could take the only superset of a later contact, which a repeated merge would then add again.
 */
export async function pairByContainment(subsets: readonly Candidate[], supersets: readonly Candidate[]): Promise<void> {
  const groups = await groupSubsets(subsets, supersets);
  const owners: OwnerMap = new Map();
  // The groups that a failed search visited stay unusable until `owners` changes.
  const visitedGroups = new Set<SubsetGroup>();
  await forEachWithYield(groups, (group) => {
    for (let assignedCount = 0; assignedCount < group.members.length; assignedCount++) {
      if (!assignSuperset(group, owners, visitedGroups)) return;
      visitedGroups.clear();
    }
  });
  for (const [superset, group] of owners) {
    const member = group.members[group.linkedMemberCount++];
    if (member) linkCandidates(member, superset);
  }
}
