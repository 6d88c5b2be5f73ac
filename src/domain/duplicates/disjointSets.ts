interface DisjointSets {
  /** Returns the lowest index in the set of `index`. */
  findRoot(index: number): number;
  joinSets(firstIndex: number, secondIndex: number): void;
}

/** Creates a union-find structure over indexes, each of which starts in a set of its own. */
export function createDisjointSets(): DisjointSets {
  const parentByIndex = new Map<number, number>();
  const getParent = (index: number): number => parentByIndex.get(index) ?? index;

  function findRoot(index: number): number {
    let currentIndex = index;
    while (getParent(currentIndex) !== currentIndex) {
      // Path halving keeps the amortized cost logarithmic.
      parentByIndex.set(currentIndex, getParent(getParent(currentIndex)));
      currentIndex = getParent(currentIndex);
    }
    return currentIndex;
  }

  return {
    findRoot,
    joinSets(firstIndex, secondIndex) {
      const firstRoot = findRoot(firstIndex);
      const secondRoot = findRoot(secondIndex);
      parentByIndex.set(Math.max(firstRoot, secondRoot), Math.min(firstRoot, secondRoot));
    },
  };
}
