import type { ContactData } from '../domain/contact';
import { getDisplayName, isCjkText } from '../domain/names';
import { collapseWhitespace, foldCase } from '../domain/text';
import { addText } from './contactValues';

type NameParts = Partial<Pick<ContactData, 'namePrefix' | 'firstName' | 'lastName' | 'nameSuffix'>>;

const NAME_PREFIX_PATTERN = /^(?:mr|mrs|ms|miss|mx|dr|prof|rev|sir)\.?$/i;
const NAME_SUFFIX_PATTERN = /,? ((?:Jr|Sr|II|III|IV|Ph\.?D|M\.?D|Esq|CPA|DDS|MBA|RN)\.?)$/;
const LEGAL_FORM_PATTERN = /\b(?:inc|ltd|llc|llp|plc|corp|gmbh)\.?$/i;
const FAMILY_NAME_PARTICLE_PATTERN = /^(?:van|von|de|del|della|der|den|di|da|dos|du|la|le|bin|al|ter)$/i;
const CJK_NAME_PATTERN =
  /^(欧阳|歐陽|司马|司馬|上官|诸葛|諸葛|司徒|东方|皇甫|尉迟|公孙|慕容|夏侯|令狐|端木|[\u3400-\u9fff\uac00-\ud7af])([\u3400-\u9fff\uac00-\ud7af]{1,2})$/;

export function isNamePrefix(text: string): boolean {
  return NAME_PREFIX_PATTERN.test(text);
}

/** A roster may space out the characters of a name to align it: `王 小 明`. */
function splitCjkName(spacedName: string): NameParts {
  const name = /^\S( \S)+$/.test(spacedName) ? spacedName.replace(/ /g, '') : spacedName;
  const match = /^(\S+) (.+)$/.exec(name) ?? CJK_NAME_PATTERN.exec(name);
  return match ? { lastName: match[1], firstName: match[2] } : { firstName: name };
}

function splitGivenFirstName(name: string): NameParts {
  const words = name.split(' ');
  const namePrefix = words.length > 2 && isNamePrefix(words[0] ?? '') ? words.shift() : '';
  const particleIndex = words.findIndex((word, index) => index > 0 && FAMILY_NAME_PARTICLE_PATTERN.test(word));
  const lastNameIndex = particleIndex === -1 ? Math.max(words.length - 1, 1) : particleIndex;
  return {
    namePrefix,
    firstName: words.slice(0, lastNameIndex).join(' '),
    lastName: words.slice(lastNameIndex).join(' '),
  };
}

function splitFullName(fullName: string): NameParts {
  if (isCjkText(fullName)) return splitCjkName(fullName);
  if (LEGAL_FORM_PATTERN.test(fullName)) return { firstName: fullName };
  const nameSuffix = NAME_SUFFIX_PATTERN.exec(fullName)?.[1] ?? '';
  const name = fullName.replace(NAME_SUFFIX_PATTERN, '');
  const familyFirstMatch = /^([^,]+), ?([^,]+)$/.exec(name);
  if (familyFirstMatch) return { lastName: familyFirstMatch[1], firstName: familyFirstMatch[2], nameSuffix };
  return { ...splitGivenFirstName(name), nameSuffix };
}

function repeatsKnownName(contact: ContactData, fullName: string): boolean {
  const { namePrefix, firstName, middleName, lastName, nameSuffix, nickname, company } = contact;
  if (fullName === `${firstName} ${lastName}` || fullName === lastName + firstName) return true;
  if (fullName === getDisplayName(contact)) return true;
  if (!firstName && !middleName && !lastName) return contact.emails.some(({ value }) => value === fullName);
  const knownText = foldCase(lastName + middleName + firstName + namePrefix + nameSuffix + nickname + company);
  return foldCase(fullName)
    .split(/[\s,.()]+/)
    .every((word) => knownText.includes(word));
}

/**
 * Adds a name that a file gives in one piece. Call it after the other fields are set: it fills the name parts when
 * they are empty, and becomes the nickname when it says something that they do not.
 */
export function addFullName(contact: ContactData, fullName: string): void {
  if (fullName === '' || repeatsKnownName(contact, fullName)) return;
  if (contact.firstName || contact.lastName) {
    addText(contact, 'nickname', { label: 'Name', value: fullName });
    return;
  }
  const {
    namePrefix = '',
    firstName = '',
    lastName = '',
    nameSuffix = '',
  } = splitFullName(collapseWhitespace(fullName));
  contact.firstName = firstName;
  contact.lastName = lastName;
  contact.namePrefix ||= namePrefix;
  contact.nameSuffix ||= nameSuffix;
}
