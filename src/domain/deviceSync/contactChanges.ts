import type { ContactData } from '../contact';
import { DEVICE_FIELD_NAMES, setField, type SyncFieldName } from './deviceContact';
import { applyEntryChanges, haveSameEntries, type Entry } from './entryChanges';

const SYNC_FIELD_NAMES: readonly SyncFieldName[] = [...DEVICE_FIELD_NAMES, 'photoHash'];

type FieldValue = ContactData[SyncFieldName];

/** Two versions of one side of a link. Both hold only fields that the device stores. */
interface ContactChange {
  before: ContactData;
  after: ContactData;
}

function isSameValue(first: FieldValue, second: FieldValue): boolean {
  return Array.isArray(first) && Array.isArray(second) ? haveSameEntries(first, second) : first === second;
}

export function listChangedFields(before: ContactData, after: ContactData): SyncFieldName[] {
  return SYNC_FIELD_NAMES.filter((fieldName) => !isSameValue(before[fieldName], after[fieldName]));
}

export function hasChangedFields(before: ContactData, after: ContactData): boolean {
  return listChangedFields(before, after).length > 0;
}

function applyValueChange(target: FieldValue, before: FieldValue, after: FieldValue): FieldValue {
  if (!Array.isArray(target) || !Array.isArray(before) || !Array.isArray(after)) return after;
  return applyEntryChanges<Entry>(target, before, after) as FieldValue;
}

/** Repeats each of `changes` in `target`, entry by entry in lists. The last change to a value wins. */
export function applyChanges<TContact extends ContactData>(target: TContact, ...changes: ContactChange[]): TContact {
  const result = { ...target };
  for (const { before, after } of changes) {
    for (const fieldName of listChangedFields(before, after)) {
      setField(result, fieldName, applyValueChange(result[fieldName], before[fieldName], after[fieldName]));
    }
  }
  return result;
}

/** Returns the fields of a write whose `storedValues` are still those from before it. */
export function listUnstoredFields({ before, after }: ContactChange, storedValues: ContactData): SyncFieldName[] {
  return listChangedFields(before, after).filter((fieldName) =>
    isSameValue(before[fieldName], storedValues[fieldName]),
  );
}
