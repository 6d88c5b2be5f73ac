import { fromBase64 } from '@exodus/bytes/base64.js';
import { parseBirthday } from '../../domain/birthday';
import type { PortableContact } from '../../domain/book';
import {
  ADDRESS_PART_NAMES,
  createContactData,
  LIST_FIELD_NAMES,
  TEXT_FIELD_NAMES,
  type LabeledValue,
  type PostalAddress,
} from '../../domain/contact';
import { addDate, addGroup } from '../contactValues';
import type { ReportWarning } from '../importResult';
import { isJsonObject, readList, readText, type JsonObject } from './jsonValues';

const PHOTO_HASH_PATTERN = /^[0-9a-f]{64}$/;

/** Reports an entry such as `{"number": "123"}`, whose content is under none of `valueKeys`. */
function checkValueKeys(entry: JsonObject, valueKeys: readonly string[], reportWarning: ReportWarning): void {
  if (valueKeys.some((key) => key in entry) || Object.keys(entry).every((key) => key === 'label')) return;
  reportWarning('unreadableValue', JSON.stringify(entry));
}

function readLabeledValue(entry: unknown, reportWarning: ReportWarning): LabeledValue {
  if (!isJsonObject(entry)) return { label: '', value: readText(entry, reportWarning) };
  checkValueKeys(entry, ['value'], reportWarning);
  return { label: readText(entry.label, reportWarning), value: readText(entry.value, reportWarning) };
}

function readAddress(entry: unknown, reportWarning: ReportWarning): PostalAddress {
  const parts = isJsonObject(entry) ? entry : { street: entry };
  checkValueKeys(parts, ADDRESS_PART_NAMES, reportWarning);
  return {
    label: readText(parts.label, reportWarning),
    street: readText(parts.street, reportWarning),
    city: readText(parts.city, reportWarning),
    region: readText(parts.region, reportWarning),
    postalCode: readText(parts.postalCode, reportWarning),
    country: readText(parts.country, reportWarning),
  };
}

/** Returns undefined unless `photo` is well-formed base64. */
function decodePhoto(photo: unknown): Uint8Array | undefined {
  if (typeof photo !== 'string') return undefined;
  try {
    return fromBase64(photo.replace(/^data:[^,]*,|\s/g, ''));
  } catch {
    return undefined;
  }
}

function addPhoto(contact: PortableContact, { photo, photoHash }: JsonObject, reportWarning: ReportWarning): void {
  if (!photo && !photoHash) return;
  if (typeof photoHash === 'string' && PHOTO_HASH_PATTERN.test(photoHash)) contact.photoHash = photoHash;
  if (photo) contact.photoBytes = decodePhoto(photo);
  if (!contact.photoBytes && !contact.photoHash) reportWarning('unreadablePhoto');
}

/** Reads leniently: a missing key is empty, an unknown key is ignored, and a value of the wrong type is reported. */
export function readAbookContact(entry: JsonObject, reportWarning: ReportWarning): PortableContact {
  const contact: PortableContact = createContactData();
  for (const fieldName of TEXT_FIELD_NAMES) {
    if (fieldName in entry) contact[fieldName] = readText(entry[fieldName], reportWarning);
  }
  for (const fieldName of LIST_FIELD_NAMES) {
    if (!(fieldName in entry)) continue;
    contact[fieldName] = readList(entry[fieldName]).map((value) => readLabeledValue(value, reportWarning));
  }
  contact.addresses = readList(entry.addresses).map((value) => readAddress(value, reportWarning));
  for (const name of readList(entry.groups)) addGroup(contact.groups, readText(name, reportWarning), reportWarning);

  const birthday = readText(entry.birthday, reportWarning);
  if (parseBirthday(birthday)) contact.birthday = birthday;
  else addDate(contact, 'birthday', { label: 'Birthday', value: birthday }, reportWarning);

  if (entry.isFavorite === true) contact.isFavorite = true;
  else if (entry.isFavorite) reportWarning('unreadableValue', JSON.stringify({ isFavorite: entry.isFavorite }));

  addPhoto(contact, entry, reportWarning);
  if (typeof entry.id === 'string') contact.id = entry.id;
  if (entry.isReminderEnabled === true) contact.isReminderEnabled = true;
  return contact;
}
