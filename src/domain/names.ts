import { ADDRESS_PART_NAMES, type ContactData, type ContactSummary, type PostalAddress } from './contact';
import { collapseWhitespace, foldCase, joinNonEmpty } from './text';

/** Character class ranges of Hangul, kana and Han. The surrogate ranges cover the supplementary Han planes. */
export const CJK_RANGES =
  '\\u1100-\\u11ff\\u3005-\\u3007\\u3040-\\u30ff\\u3130-\\u318f\\u3400-\\u9fff\\uac00-\\ud7af\\uf900-\\ufaff\\ud840-\\ud8bf\\udc00-\\udfff';

const CJK_TEXT_PATTERN = new RegExp(`^[${CJK_RANGES}][${CJK_RANGES}\\s·]*$`);
const CJK_START_PATTERN = new RegExp(`^[${CJK_RANGES}]`);

type PersonName = Pick<ContactData, 'firstName' | 'middleName' | 'lastName'>;

/** Returns whether `text` is written entirely in Chinese, Japanese or Korean script. */
export function isCjkText(text: string): boolean {
  return CJK_TEXT_PATTERN.test(text);
}

/** Returns `Ann Lee`, or `张伟` (family name first, no space) for a name in CJK script. */
export function getFullName({ firstName, middleName, lastName }: PersonName): string {
  const familyFirstName = lastName + middleName + firstName;
  return isCjkText(familyFirstName) ? familyFirstName : joinNonEmpty([firstName, middleName, lastName], ' ');
}

/** Returns the normalized full name by which contacts are matched, or '' for a contact without a name. */
export function getNameKey(name: PersonName): string {
  const nameKey = foldCase(collapseWhitespace(getFullName(name)));
  return isCjkText(nameKey) ? nameKey.replace(/ /g, '') : nameKey;
}

/** Returns the normalized company, which stands in for the name key of a contact without a name. */
export function getCompanyKey(company: string): string {
  return foldCase(collapseWhitespace(company));
}

/** Returns the title under which a contact is listed, or '' when no field can serve as one. */
export function getDisplayName(contact: ContactData): string {
  return (
    getFullName(contact) ||
    contact.company ||
    contact.nickname ||
    contact.phones[0]?.value ||
    contact.emails[0]?.value ||
    (contact.addresses[0] ? formatAddress(contact.addresses[0]) : '')
  );
}

/** Returns `address` on one line. An address in CJK script runs from the largest unit to the smallest. */
export function formatAddress(address: PostalAddress): string {
  const { street, city, region, postalCode, country } = address;
  const text = CJK_START_PATTERN.test(city || street)
    ? joinNonEmpty([country, region, city, street, postalCode], ' ')
    : joinNonEmpty(
        ADDRESS_PART_NAMES.map((partName) => address[partName]),
        ', ',
      );
  return text.replace(/\n+/g, ', ');
}

export function summarizeContact(contact: ContactData & { id: string }): ContactSummary {
  const displayName = getDisplayName(contact);
  const subtitles = [contact.company, contact.phones[0]?.value, contact.emails[0]?.value];
  return {
    id: contact.id,
    displayName,
    subtitle: subtitles.find((subtitle) => subtitle && subtitle !== displayName) ?? '',
    isCompany: contact.company !== '' && displayName === contact.company,
    isFavorite: contact.isFavorite,
    photoHash: contact.photoHash,
  };
}

/** Returns `AL` for Ann Lee, `伟` for 张伟, and '' for a `displayName` without letters. */
export function getInitials(displayName: string): string {
  if (isCjkText(displayName)) return Array.from(displayName).at(-1) ?? '';
  const letters = displayName.split(/\s+/).flatMap((word) => /^\p{L}/u.exec(word)?.[0] ?? []);
  return joinNonEmpty([letters[0], letters.slice(1).at(-1)], '').toUpperCase();
}
