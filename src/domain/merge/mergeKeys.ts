import {
  LIST_FIELD_NAMES,
  TEXT_FIELD_NAMES,
  type ContactData,
  type ListFieldName,
  type TextFieldName,
} from '../contact';
import { getAddressKey, getEntryKey } from '../contactLists';
import { getGroupNameKey } from '../group';
import { getCompanyKey, getFullName, getNameKey } from '../names';

type ScalarFieldName = TextFieldName | 'birthday' | 'photoHash';

const PERSON_FIELD_NAMES: readonly ScalarFieldName[] = [
  ...TEXT_FIELD_NAMES.filter((name) => name !== 'firstName' && name !== 'middleName' && name !== 'lastName'),
  'birthday',
  'photoHash',
];
const COMPANY_FIELD_NAMES = PERSON_FIELD_NAMES.filter((name) => name !== 'company');

/** Returns the scalar fields that a merge may overwrite: all except those that form the key of `contact`. */
export function listOverwritableFieldNames(contact: ContactData): readonly ScalarFieldName[] {
  return getFullName(contact) === '' ? COMPANY_FIELD_NAMES : PERSON_FIELD_NAMES;
}

function listEntryTokens(contact: ContactData, fieldNames: readonly ListFieldName[]): string[] {
  return fieldNames.flatMap((name) => contact[name].map((entry) => `${name}:${getEntryKey(name, entry)}`));
}

export function getPhoneAndEmailTokens(contact: ContactData): Set<string> {
  return new Set(listEntryTokens(contact, ['phones', 'emails']));
}

/** Returns one token per value outside the key. Merging A into B changes nothing if B has every token of A. */
export function getContentTokens(contact: ContactData): Set<string> {
  const tokens = new Set(listEntryTokens(contact, LIST_FIELD_NAMES));
  for (const name of listOverwritableFieldNames(contact)) if (contact[name]) tokens.add(`${name}:${contact[name]}`);
  for (const address of contact.addresses) tokens.add(`addresses:${getAddressKey(address)}`);
  for (const groupName of contact.groups) tokens.add(`groups:${getGroupNameKey(groupName)}`);
  if (contact.isFavorite) tokens.add('isFavorite');
  return tokens;
}

/** Returns the same text for equal sets. */
export function serializeTokens(tokens: ReadonlySet<string>): string {
  return JSON.stringify([...tokens].sort());
}

export function hasAllTokens(tokens: ReadonlySet<string>, requiredTokens: ReadonlySet<string>): boolean {
  return [...requiredTokens].every((token) => tokens.has(token));
}

/** Returns the first that `contact` has of: its name, its company, its phones and e-mails, its remaining content. */
export function getMergeKey(contact: ContactData): string {
  const nameKey = getNameKey(contact);
  if (nameKey !== '') return `name:${nameKey}`;
  if (contact.company !== '') return `company:${getCompanyKey(contact.company)}`;
  const tokens = getPhoneAndEmailTokens(contact);
  return serializeTokens(tokens.size > 0 ? tokens : getContentTokens(contact));
}
