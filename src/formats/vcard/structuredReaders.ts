import { fromBase64 } from '@exodus/bytes/base64.js';
import { findStandardLabel } from '../../domain/labels';
import { joinNonEmpty } from '../../domain/text';
import { addDate, addGroup, addText } from '../contactValues';
import { createUnstructuredAddress, type PropertyReader } from './cardDraft';
import { splitValue, unescapeText } from './vcardText';

const NON_BASE64_PATTERN = /[^A-Za-z0-9+/]/;
const ANDROID_EVENT_LABELS = ['', 'anniversary', 'other', 'Birthday'];
const ANDROID_RELATION_LABELS = [
  '',
  'assistant',
  'Brother',
  'child',
  'Domestic partner',
  'father',
  'friend',
  'manager',
  'mother',
  'parent',
  'partner',
  'Referred by',
  'Relative',
  'Sister',
  'spouse',
];

export const readName: PropertyReader = ({ contact }, value) => {
  const parts = splitValue(value, ';');
  if (contact.firstName || contact.lastName) {
    addText(contact, 'nickname', { label: 'Name', value: joinNonEmpty(parts, ' ') });
    return;
  }
  contact.lastName = parts[0] ?? '';
  contact.firstName = parts[1] ?? '';
  contact.middleName = parts[2] ?? '';
  contact.namePrefix = parts[3] ?? '';
  contact.nameSuffix = parts[4] ?? '';
};

export const readOrganization: PropertyReader = ({ contact }, value) => {
  const units = splitValue(value, ';');
  addText(contact, 'company', { label: 'Company', value: units.shift() ?? '' });
  if (units.length > 0) addText(contact, 'department', { label: 'Department', value: joinNonEmpty(units, ', ') });
};

export const readPhone: PropertyReader = ({ contact }, value, { label }) => {
  const phone = value.includes(':') ? value.replace(/^tel:|;phone-context=[^;]*/gi, '') : value;
  contact.phones.push({ label, value: unescapeText(phone) });
};

export const readEmail: PropertyReader = ({ contact }, value, { label }) => {
  contact.emails.push({ label, value: unescapeText(value).replace(/^mailto:/i, '') });
};

export const readAddress: PropertyReader = ({ contact }, value, { label, printedAddress }) => {
  const parts = splitValue(value, ';');
  if (!parts.some(Boolean)) {
    if (printedAddress) contact.addresses.push(createUnstructuredAddress(label, unescapeText(printedAddress)));
    return;
  }
  const [postOfficeBox, extendedAddress, streetAddress, city = '', region = '', postalCode = '', ...rest] = parts;
  const street = joinNonEmpty([postOfficeBox, extendedAddress, streetAddress], '\n');
  contact.addresses.push({ label, street, city, region, postalCode, country: joinNonEmpty(rest, ', ') });
};

/** Google Contacts lists every contact in `myContacts`, and favorites in `starred` too. */
export const readCategories: PropertyReader = ({ contact, reportWarning }, value) => {
  const names = splitValue(value, ',');
  const isFromGoogle = names.includes('myContacts');
  for (const name of names) {
    if (isFromGoogle && name === 'starred') contact.isFavorite = true;
    else if (name !== 'myContacts') addGroup(contact.groups, name.trim(), reportWarning);
  }
};

function decodePercentEscapes(text: string): string {
  try {
    return decodeURIComponent(text);
  } catch {
    return text;
  }
}

export const readMessenger: PropertyReader = ({ contact }, value, { label }) => {
  const [, scheme = '', handle = ''] = /^(?:([a-z][\w+.-]*):)?(.*)$/is.exec(unescapeText(value)) ?? [];
  const service = scheme === 'x-apple' ? '' : scheme;
  contact.messengers.push({
    label: findStandardLabel(service) ?? (label || service),
    value: decodePercentEscapes(handle),
  });
};

export const readPhoto: PropertyReader = ({ contact, reportWarning }, value) => {
  const text = unescapeText(value);
  if (/^https?:/i.test(text)) {
    reportWarning('linkedPhoto');
    contact.customFields.push({ label: 'Photo', value: text });
    return;
  }
  const digits = text.replace(/^data:[^,]*,|[\s=]/gi, '');
  if (digits.length < 2 || NON_BASE64_PATTERN.test(digits)) {
    reportWarning('unreadablePhoto');
    return;
  }
  // Android cuts the last base64 group short. Zero digits complete it, and the bytes that they add are removed.
  const bytes = fromBase64(digits.padEnd(Math.ceil(digits.length / 4) * 4, 'A'));
  contact.photoBytes ??= bytes.slice(0, Math.floor((digits.length * 3) / 4));
};

/** X-ANDROID-CUSTOM holds a row of Android's contact database: MIME type, value, numeric type, custom label. */
export const readAndroidRow: PropertyReader = ({ contact, reportWarning }, row) => {
  const [mimeType = '', value = '', type, customLabel = ''] = splitValue(row, ';');
  const rowKind = mimeType.slice(mimeType.indexOf('/') + 1);
  if (rowKind === 'nickname') {
    addText(contact, 'nickname', { label: 'Nickname', value });
  } else if (rowKind === 'relation') {
    contact.relations.push({ label: ANDROID_RELATION_LABELS[Number(type)] || customLabel, value });
  } else if (rowKind === 'contact_event') {
    const label = ANDROID_EVENT_LABELS[Number(type)] || customLabel;
    addDate(contact, label === 'Birthday' ? 'birthday' : 'dates', { label, value }, reportWarning);
  } else {
    contact.customFields.push({ label: rowKind, value });
  }
};
