import type { PortableContact } from '../domain/book';
import {
  LIST_FIELD_NAMES,
  TEXT_FIELD_NAMES,
  type ContactData,
  type LabeledValue,
  type TextFieldName,
} from '../domain/contact';
import { MAX_GROUP_NAME_LENGTH } from '../domain/limits';
import { truncateText } from '../domain/text';
import { isAmbiguousDate, parseDateText, type DateOrder } from './dateText';
import type { ReportWarning } from './importResult';

/** Outlook writes `0/0/00` for a date that is not set. */
const UNSET_DATE_PATTERN = /^[0/.\-\s]*$/;

/** Fills a field that holds one value. A further value extends the notes, or else becomes the custom field `entry`. */
export function addText(contact: ContactData, fieldName: TextFieldName, entry: LabeledValue): void {
  if (contact[fieldName] === '') contact[fieldName] = entry.value;
  else if (entry.value === '' || entry.value === contact[fieldName]) return;
  else if (fieldName === 'notes') contact.notes += `\n${entry.value}`;
  else contact.customFields.push(entry);
}

/** Adds a date in any spelling. Text that is not one certain date is kept as a custom field, with a warning. */
export function addDate(
  contact: ContactData,
  fieldName: 'birthday' | 'dates',
  { label, value }: LabeledValue,
  reportWarning: ReportWarning,
  dateOrder?: DateOrder,
): void {
  if (UNSET_DATE_PATTERN.test(value)) return;
  const readings = parseDateText(value);
  const isAmbiguous = isAmbiguousDate(readings);
  const date = isAmbiguous ? dateOrder && readings[dateOrder] : (readings.dayFirst ?? readings.monthFirst);
  if (!date) {
    reportWarning(isAmbiguous ? 'ambiguousDate' : 'invalidDate', value);
    contact.customFields.push({ label, value });
  } else if (fieldName === 'birthday' && (contact.birthday === null || contact.birthday === date)) {
    contact.birthday = date;
  } else {
    contact.dates.push({ label, value: date });
  }
}

export function addGroup(groups: string[], name: string, reportWarning: ReportWarning): void {
  if (name === '') return;
  if (truncateText(name, MAX_GROUP_NAME_LENGTH) !== name) reportWarning('shortenedGroup', name);
  groups.push(name);
}

/** Returns whether `contact` holds anything besides custom fields and groups. */
export function hasContactDetails(contact: PortableContact): boolean {
  return (
    TEXT_FIELD_NAMES.some((fieldName) => contact[fieldName] !== '') ||
    LIST_FIELD_NAMES.some((fieldName) => fieldName !== 'customFields' && contact[fieldName].length > 0) ||
    contact.addresses.length > 0 ||
    contact.birthday !== null ||
    contact.photoBytes !== undefined
  );
}
