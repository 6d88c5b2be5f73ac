import { LIST_FIELD_NAMES, type ContactData } from '../contact';
import { unionContactLists } from '../contactLists';
import { formatAddress } from '../names';
import { listOverwritableFieldNames } from './mergeKeys';

/** One value that a merge adds or overwrites. */
export interface FieldChange {
  fieldName: keyof ContactData;
  /** Empty when `newValue` is added. */
  oldValue: string;
  /** The stored value, the one-line form of an address, or `true` for `isFavorite`. */
  newValue: string;
}

/** Non-empty scalars of `incoming` overwrite those of `existing`, except for the key's spelling. Lists are unioned. */
export function mergeContact<TContact extends ContactData>(existing: TContact, incoming: ContactData): TContact {
  const scalars: Partial<ContactData> = { isFavorite: existing.isFavorite || incoming.isFavorite };
  for (const fieldName of listOverwritableFieldNames(existing)) {
    const value = incoming[fieldName];
    if (value) scalars[fieldName] = value;
  }
  return { ...unionContactLists(existing, incoming), ...scalars };
}

/** `merged` must be a result of `mergeContact` for `existing`, which appends new entries to its lists. */
export function listFieldChanges(existing: ContactData, merged: ContactData): FieldChange[] {
  const changes: FieldChange[] = [];
  function addChange(fieldName: keyof ContactData, newValue: string, oldValue = ''): void {
    if (newValue !== oldValue) changes.push({ fieldName, oldValue, newValue });
  }

  for (const fieldName of LIST_FIELD_NAMES) {
    for (const { value } of merged[fieldName].slice(existing[fieldName].length)) addChange(fieldName, value);
  }
  for (const address of merged.addresses.slice(existing.addresses.length)) {
    addChange('addresses', formatAddress(address));
  }
  for (const fieldName of listOverwritableFieldNames(existing)) {
    addChange(fieldName, merged[fieldName] ?? '', existing[fieldName] ?? '');
  }
  for (const groupName of merged.groups.slice(existing.groups.length)) addChange('groups', groupName);
  if (merged.isFavorite !== existing.isFavorite) addChange('isFavorite', 'true');
  return changes;
}
