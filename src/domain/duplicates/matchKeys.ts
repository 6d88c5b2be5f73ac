import { LIST_FIELD_NAMES, TEXT_FIELD_NAMES, type ContactData } from '../contact';
import { getAddressKey, getEntryKey } from '../contactLists';
import { getNameKey } from '../names';
import { extractDigits, isDialable, splitPhone } from '../phone';
import type { DuplicateKey } from '../settings';
import { collapseWhitespace, foldCase } from '../text';

const COMPARED_DIGIT_COUNT = 9;
const MIN_COMPARED_DIGIT_COUNT = 3;

/** The values of a contact that matching compares. */
export interface MatchValues extends Pick<ContactData, 'firstName' | 'middleName' | 'lastName' | 'company'> {
  phones: string[];
  emails: string[];
}

/** Returns '' for a filler such as `0` or `n/a`. The last digits let national and international forms match. */
export function getPhoneKey(phone: string): string {
  if (extractDigits(phone).length < MIN_COMPARED_DIGIT_COUNT) return '';
  if (!isDialable(phone)) return foldCase(phone);
  const { mainNumber, suffix } = splitPhone(phone);
  return `${mainNumber.replace('+', '').slice(-COMPARED_DIGIT_COUNT)},${extractDigits(suffix)}`;
}

/** Returns '' for a filler such as `none`. */
function getEmailKey(email: string): string {
  return email.includes('@') ? foldCase(email) : '';
}

/** A contact without a name is listed under its company, which therefore serves as its name. */
function getListedNameKey(values: MatchValues): string {
  return getNameKey(values) || foldCase(collapseWhitespace(values.company));
}

/** Returns the keys of one kind under which `values` match those of another contact. A key may repeat. */
export function listMatchKeys(values: MatchValues, duplicateKey: DuplicateKey): string[] {
  switch (duplicateKey) {
    case 'name':
      return [getListedNameKey(values)].filter(Boolean);
    case 'phone':
      return values.phones.map(getPhoneKey).filter(Boolean);
    case 'email':
      return values.emails.map(getEmailKey).filter(Boolean);
  }
}

/** Returns the key that identical contacts share. It ignores entry order, groups and the favorite mark. */
export function getIdentityKey(contact: ContactData): string {
  return JSON.stringify([
    TEXT_FIELD_NAMES.map((fieldName) => contact[fieldName]),
    LIST_FIELD_NAMES.map((fieldName) =>
      contact[fieldName].map((entry) => `${entry.label}\0${getEntryKey(fieldName, entry)}`).sort(),
    ),
    contact.addresses.map((address) => `${address.label}\0${getAddressKey(address)}`).sort(),
    contact.birthday,
    contact.photoHash,
  ]);
}
