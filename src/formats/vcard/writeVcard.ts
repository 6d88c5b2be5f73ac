import { toBase64 } from '@exodus/bytes/base64.js';
import { serializeAppleLabel } from '../../domain/appleLabels';
import { OMITTED_YEAR } from '../../domain/birthday';
import type { PortableContact } from '../../domain/book';
import { ADDRESS_PART_NAMES, type LabeledValue } from '../../domain/contact';
import { getDisplayName, getFullName } from '../../domain/names';
import { findTypeForLabel } from './vcardLabels';
import { escapeText, foldLine } from './vcardText';

const PROPERTIES_WITH_TYPE = new Set(['TEL', 'EMAIL', 'URL', 'ADR']);
const PNG_FIRST_BYTE = 0x89;

/** `value` is already escaped. */
interface LabeledProperty extends LabeledValue {
  name: string;
}

function joinParts(parts: readonly string[]): string {
  return parts.map(escapeText).join(';');
}

function serializeOptionalText(name: string, text: string): string[] {
  return text === '' ? [] : [`${name}:${escapeText(text)}`];
}

function serializeNames(contact: PortableContact): string[] {
  const { lastName, firstName, middleName, namePrefix, nameSuffix } = contact;
  return [
    `N:${joinParts([lastName, firstName, middleName, namePrefix, nameSuffix])}`,
    `FN:${escapeText(getDisplayName(contact))}`,
    ...serializeOptionalText('NICKNAME', contact.nickname),
    ...serializeOptionalText('X-PHONETIC-FIRST-NAME', contact.phoneticFirstName),
    ...serializeOptionalText('X-PHONETIC-MIDDLE-NAME', contact.phoneticMiddleName),
    ...serializeOptionalText('X-PHONETIC-LAST-NAME', contact.phoneticLastName),
  ];
}

function serializeOrganization(contact: PortableContact): string[] {
  const { company, department, jobTitle } = contact;
  return [
    ...(department ? [`ORG:${joinParts([company, department])}`] : serializeOptionalText('ORG', company)),
    ...serializeOptionalText('TITLE', jobTitle),
    ...(company && !getFullName(contact) ? ['X-ABShowAs:COMPANY'] : []),
  ];
}

function listLabeledProperties(contact: PortableContact): LabeledProperty[] {
  const toProperties = (name: string, entries: LabeledValue[]): LabeledProperty[] =>
    entries.map(({ label, value }) => ({ name, label, value: escapeText(value) }));
  return [
    ...toProperties('TEL', contact.phones),
    ...toProperties('EMAIL', contact.emails),
    ...contact.addresses.map((address) => ({
      name: 'ADR',
      label: address.label,
      value: `;;${joinParts(ADDRESS_PART_NAMES.map((partName) => address[partName]))}`,
    })),
    ...toProperties('URL', contact.urls),
    ...toProperties('X-ABDATE', contact.dates),
    ...toProperties('X-ABRELATEDNAMES', contact.relations),
    ...toProperties('X-CARDSHELF-FIELD', contact.customFields),
  ];
}

function serializeLabeledProperty({ name, label, value }: LabeledProperty, index: number): string[] {
  if (label === '') return [`${name}:${value}`];
  const type = PROPERTIES_WITH_TYPE.has(name) ? findTypeForLabel(label) : undefined;
  if (type) return [`${name};TYPE=${type}:${value}`];
  const group = `item${index + 1}`;
  return [`${group}.${name}:${value}`, `${group}.X-ABLabel:${escapeText(serializeAppleLabel(label))}`];
}

function serializeMessenger({ label, value }: LabeledValue): string {
  const service = label.replace(/[\0-\x1f",:;\\]/g, ' ').trim();
  return `IMPP${service ? `;X-SERVICE-TYPE=${service}` : ''}:x-apple:${encodeURIComponent(value)}`;
}

function serializeBirthdayProperty(birthday: string): string {
  if (!birthday.startsWith('--')) return `BDAY:${birthday}`;
  return `BDAY;X-APPLE-OMIT-YEAR=${OMITTED_YEAR}:${OMITTED_YEAR}${birthday.slice(1)}`;
}

function serializePhoto(photoBytes: Uint8Array): string {
  return `PHOTO;ENCODING=b;TYPE=${photoBytes[0] === PNG_FIRST_BYTE ? 'PNG' : 'JPEG'}:${toBase64(photoBytes)}`;
}

/** Returns one vCard 3.0 that ends in CRLF, so that cards can be concatenated. The photo comes from `photoBytes`. */
export function serializeVcard(contact: PortableContact): string {
  const lines = [
    'BEGIN:VCARD',
    'VERSION:3.0',
    ...serializeNames(contact),
    ...serializeOrganization(contact),
    ...listLabeledProperties(contact).flatMap(serializeLabeledProperty),
    ...contact.messengers.map(serializeMessenger),
    ...serializeOptionalText('NOTE', contact.notes),
  ];
  if (contact.birthday) lines.push(serializeBirthdayProperty(contact.birthday));
  if (contact.groups.length > 0) lines.push(`CATEGORIES:${contact.groups.map(escapeText).join(',')}`);
  if (contact.isFavorite) lines.push('X-CARDSHELF-FAVORITE:1');
  if (contact.photoBytes?.length) lines.push(serializePhoto(contact.photoBytes));
  lines.push('END:VCARD');
  return `${lines.map(foldLine).join('\r\n')}\r\n`;
}
