import { LIST_FIELD_NAMES, TEXT_FIELD_NAMES, type ContactData } from '../contact';
import { getAddressKey, getEntryKey } from '../contactLists';
import { getCompanyKey, getNameKey } from '../names';
import { extractDigits, isDialable } from '../phone';
import { createPhoneKeyResolver } from '../phoneMatching';
import type { DuplicateKey } from '../settings';
import { foldCase } from '../text';

const MIN_COMPARED_DIGIT_COUNT = 3;

/** The values of a contact that matching compares. */
export interface MatchValues extends Pick<ContactData, 'firstName' | 'middleName' | 'lastName' | 'company'> {
  phones: string[];
  emails: string[];
}

/** Returns '' for a placeholder such as `0` or `n/a`. */
function getPhoneKey(phone: string, resolvePhoneKey: (phone: string) => string): string {
  if (extractDigits(phone).length < MIN_COMPARED_DIGIT_COUNT) return '';
  return isDialable(phone) ? resolvePhoneKey(phone) : foldCase(phone);
}

/** Returns '' for a placeholder such as `none`. */
function getEmailKey(email: string): string {
  return email.includes('@') ? foldCase(email) : '';
}

/** A contact without a name is listed under its company, which therefore serves as its name. */
function getListedNameKey(values: MatchValues): string {
  return getNameKey(values) || getCompanyKey(values.company);
}

/** Returns the function that lists the keys under which a contact matches others in one search. A key may repeat. */
export function createMatchKeyReader(duplicateKey: DuplicateKey): (values: MatchValues) => string[] {
  switch (duplicateKey) {
    case 'name':
      return (values) => [getListedNameKey(values)].filter(Boolean);
    case 'phone': {
      const resolvePhoneKey = createPhoneKeyResolver();
      return ({ phones }) => phones.map((phone) => getPhoneKey(phone, resolvePhoneKey)).filter(Boolean);
    }
    case 'email':
      return ({ emails }) => emails.map(getEmailKey).filter(Boolean);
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
