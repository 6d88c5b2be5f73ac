import { uniqueBy } from './collections';
import {
  ADDRESS_PART_NAMES,
  LIST_FIELD_NAMES,
  type ContactData,
  type LabeledValue,
  type ListFieldName,
  type PostalAddress,
} from './contact';
import { getGroupNameKey } from './group';
import { foldCase } from './text';

/** Returns the key under which two normalized entries are the same. A label counts only where it carries meaning. */
export function getEntryKey(fieldName: ListFieldName, { label, value }: LabeledValue): string {
  if (fieldName === 'phones' || fieldName === 'urls') return value;
  if (fieldName === 'emails') return foldCase(value);
  return `${foldCase(label)}\0${value}`;
}

export function getAddressKey(address: PostalAddress): string {
  return foldCase(ADDRESS_PART_NAMES.map((partName) => address[partName]).join('\0'));
}

function appendMissing<TItem>(items: TItem[], candidates: readonly TItem[], getKey: (item: TItem) => string): TItem[] {
  if (candidates.length === 0) return items;
  const existingKeys = new Set(items.map(getKey));
  return [...items, ...uniqueBy(candidates, getKey).filter((candidate) => !existingKeys.has(getKey(candidate)))];
}

/** Returns `target` with the list entries, addresses and groups that only `source` has appended to its own. */
export function unionContactLists<TContact extends ContactData>(target: TContact, source: ContactData): TContact {
  const lists: Partial<ContactData> = {
    addresses: appendMissing(target.addresses, source.addresses, getAddressKey),
    groups: appendMissing(target.groups, source.groups, getGroupNameKey),
  };
  for (const fieldName of LIST_FIELD_NAMES) {
    lists[fieldName] = appendMissing(target[fieldName], source[fieldName], (entry) => getEntryKey(fieldName, entry));
  }
  return { ...target, ...lists };
}
