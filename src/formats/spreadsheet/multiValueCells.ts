import type { ContactData, LabeledValue } from '../../domain/contact';
import { isValidEmail } from '../../domain/email';
import { isDialable, isValidPhone } from '../../domain/phone';
import { addGroup } from '../contactValues';
import type { ReportWarning } from '../importResult';
import {
  exceedsPhoneLength,
  isDamagedPhone,
  removeNumberFormat,
  splitEmails,
  splitList,
  splitPhones,
} from './cellValues';
import type { ColumnTraits } from './columnTraits';
import { GOOGLE_FAVORITE_GROUP, GOOGLE_LIST_SEPARATOR } from './csvConventions';
import type { Column } from './table';

const GOOGLE_GROUP_HEADERS = ['Labels', 'Group Membership'];
const GOOGLE_DEFAULT_GROUP_PATTERN = /^\* my ?contacts$/i;
const GROUP_SEPARATOR_PATTERN = /:::|[\n,;|，；、]/;

/** A cell that is not empty, with the label that its column or row gives it. */
export interface Cell extends LabeledValue {
  column: Column & ColumnTraits;
  /** True when the file marks the cell as text, so that no spreadsheet has converted it. */
  isMarkedAsText: boolean;
}

export function addPhones(contact: ContactData, cell: Cell, reportWarning: ReportWarning): void {
  const { column, label, value, isMarkedAsText } = cell;
  if (isMarkedAsText && isDialable(value)) {
    contact.phones.push({ label, value });
    return;
  }
  if (!isMarkedAsText && isDamagedPhone(value)) {
    reportWarning('damagedNumber', value);
    contact.customFields.push({ label: column.header, value });
    return;
  }
  // A Chinese mobile number has one digit fewer than many landlines, and no leading zero.
  const mayLackZero = /^[1-9]\d+$/.test(value) && !/^1[3-9]\d{9}$/.test(value);
  if (mayLackZero && column.zeroPrefixedLengths?.has(value.length + 1)) reportWarning('missingLeadingZero', value);
  for (const phone of splitList(removeNumberFormat(value)).flatMap(splitPhones)) {
    if (!isValidPhone(phone) || exceedsPhoneLength(phone)) reportWarning('invalidPhone', phone);
    contact.phones.push({ label, value: phone });
  }
}

export function addEmails(contact: ContactData, { label, value }: Cell, reportWarning: ReportWarning): void {
  for (const email of splitList(value).flatMap(splitEmails)) {
    if (!isValidEmail(email)) reportWarning('invalidEmail', email);
    contact.emails.push({ label, value: email });
  }
}

/** Under Google's headers, which our own files use too, a comma is part of a group's name. */
export function addGroups(contact: ContactData, { column, value }: Cell, reportWarning: ReportWarning): void {
  const separator = GOOGLE_GROUP_HEADERS.includes(column.header) ? GOOGLE_LIST_SEPARATOR : GROUP_SEPARATOR_PATTERN;
  for (const name of splitList(value, separator)) {
    if (name === GOOGLE_FAVORITE_GROUP) contact.isFavorite = true;
    else if (!GOOGLE_DEFAULT_GROUP_PATTERN.test(name)) addGroup(contact.groups, name, reportWarning);
  }
}
