import type { ContactData } from '../contact';
import type { FieldChange } from '../merge/mergeContact';
import { formatAddress } from '../names';
import { listChangedFields } from './contactChanges';
import { listEntryChanges, type Entry } from './entryChanges';

export interface ValueChange extends FieldChange {
  /** Set when only the label of an entry changes. */
  labels?: { oldLabel: string; newLabel: string };
}

function getEntryText(entry: Entry | undefined): string {
  if (!entry) return '';
  return 'value' in entry ? entry.value : formatAddress(entry);
}

/** Lists each value that differs between `before` and `after`. A removed one has an empty `newValue`. */
export function listValueChanges(before: ContactData, after: ContactData): ValueChange[] {
  return listChangedFields(before, after).flatMap((fieldName): ValueChange[] => {
    const [oldField, newField] = [before[fieldName], after[fieldName]];
    if (!Array.isArray(oldField) || !Array.isArray(newField)) {
      return [{ fieldName, oldValue: String(oldField || ''), newValue: String(newField || '') }];
    }
    return listEntryChanges<Entry>(oldField, newField).map(({ before: oldEntry, after: newEntry }) => {
      const change = { fieldName, oldValue: getEntryText(oldEntry), newValue: getEntryText(newEntry) };
      if (!oldEntry || !newEntry || change.oldValue !== change.newValue) return change;
      return { ...change, labels: { oldLabel: oldEntry.label, newLabel: newEntry.label } };
    });
  });
}
