import { ADDRESS_PART_NAMES, type LabeledValue, type PostalAddress } from '../contact';
import { foldCase } from '../text';

export type Entry = LabeledValue | PostalAddress;

/** An addition has no `before`, and a removal has no `after`. */
interface EntryChange<TEntry extends Entry> {
  before?: TEntry;
  after?: TEntry;
}

function getValueText(entry: Entry): string {
  return 'value' in entry ? entry.value : ADDRESS_PART_NAMES.map((partName) => entry[partName]).join('\0');
}

function getValueKey(entry: Entry): string {
  return foldCase(getValueText(entry));
}

/** Both platforms store a blank label as `other`. */
function getLabelKey(entry: Entry): string {
  return foldCase(entry.label) || 'other';
}

export function getLabeledValueKey(entry: Entry): string {
  return `${getLabelKey(entry)}\0${getValueText(entry)}`;
}

function subtractEntries<TEntry extends Entry>(entries: readonly TEntry[], others: readonly TEntry[]): TEntry[] {
  if (entries.length === 0) return [];
  const otherKeys = new Set(others.map(getLabeledValueKey));
  return entries.filter((entry) => !otherKeys.has(getLabeledValueKey(entry)));
}

function isIdenticalEntry(entry: Entry, other: Entry | undefined): boolean {
  return entry.label === other?.label && getValueText(entry) === getValueText(other);
}

/** Order does not count, because neither platform lets an app set it. */
export function haveSameEntries(first: readonly Entry[], second: readonly Entry[]): boolean {
  if (first.length === 0 || second.length === 0) return first.length === second.length;
  // Most compared lists are identical, which is much cheaper to check.
  if (first.length === second.length && first.every((entry, index) => isIdenticalEntry(entry, second[index]))) {
    return true;
  }
  return subtractEntries(first, second).length === 0 && subtractEntries(second, first).length === 0;
}

/** Repeats in `target` the edits that turned `before` into `after`. Entries with other values stay in place. */
export function applyEntryChanges<TEntry extends Entry>(target: TEntry[], before: TEntry[], after: TEntry[]): TEntry[] {
  if (haveSameEntries(target, before)) return after;
  const changedValues = new Set(
    [...subtractEntries(before, after), ...subtractEntries(after, before)].map(getValueKey),
  );
  const hasChangedValue = (entry: TEntry): boolean => changedValues.has(getValueKey(entry));
  const obsoleteEntries = new Set(subtractEntries(target, after).filter(hasChangedValue));
  return [
    ...target.filter((entry) => !obsoleteEntries.has(entry)),
    ...subtractEntries(after, target).filter(hasChangedValue),
  ];
}

/** A removed and an added entry that share their value, or else their label, count as one edited entry. */
export function listEntryChanges<TEntry extends Entry>(
  beforeEntries: readonly TEntry[],
  afterEntries: readonly TEntry[],
): EntryChange<TEntry>[] {
  const changes: (EntryChange<TEntry> & { after: TEntry })[] = subtractEntries(afterEntries, beforeEntries).map(
    (after) => ({ after }),
  );
  let removedEntries = subtractEntries(beforeEntries, afterEntries);
  for (const getKey of [getValueKey, getLabelKey]) {
    for (const change of changes) {
      change.before ??= removedEntries.find((entry) => getKey(entry) === getKey(change.after));
      removedEntries = removedEntries.filter((entry) => entry !== change.before);
    }
  }
  return [...changes, ...removedEntries.map((before) => ({ before }))];
}
