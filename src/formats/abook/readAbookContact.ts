import { fromBase64 } from '@exodus/bytes/base64.js';
import type { PortableContact } from '../../domain/book';
import {
  createContactData,
  LIST_FIELD_NAMES,
  TEXT_FIELD_NAMES,
  type LabeledValue,
  type PostalAddress,
} from '../../domain/contact';

const PHOTO_HASH_PATTERN = /^[0-9a-f]{64}$/;

type JsonObject = Record<string, unknown>;

export function isJsonObject(value: unknown): value is JsonObject {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

export function readText(value: unknown): string {
  if (typeof value === 'string') return value;
  return typeof value === 'number' ? String(value) : '';
}

/** Reads a single value as a list of one. */
export function readList(value: unknown): unknown[] {
  if (value === undefined || value === null) return [];
  return Array.isArray(value) ? value : [value];
}

function readLabeledValue(entry: unknown): LabeledValue {
  if (!isJsonObject(entry)) return { label: '', value: readText(entry) };
  return { label: readText(entry.label), value: readText(entry.value) };
}

function readAddress(entry: unknown): PostalAddress {
  const parts = isJsonObject(entry) ? entry : { street: entry };
  return {
    label: readText(parts.label),
    street: readText(parts.street),
    city: readText(parts.city),
    region: readText(parts.region),
    postalCode: readText(parts.postalCode),
    country: readText(parts.country),
  };
}

/** Returns undefined when `base64Text` is malformed. */
function decodePhoto(base64Text: string): Uint8Array | undefined {
  try {
    return fromBase64(base64Text.replace(/^data:[^,]*,|\s/g, ''));
  } catch {
    return undefined;
  }
}

/** Reads leniently: a missing key is empty, and an unknown key is ignored. */
export function readAbookContact(entry: JsonObject): PortableContact {
  const contact: PortableContact = createContactData();
  for (const fieldName of TEXT_FIELD_NAMES) {
    if (fieldName in entry) contact[fieldName] = readText(entry[fieldName]);
  }
  for (const fieldName of LIST_FIELD_NAMES) {
    if (fieldName in entry) contact[fieldName] = readList(entry[fieldName]).map(readLabeledValue);
  }
  contact.birthday = readText(entry.birthday) || null;
  contact.addresses = readList(entry.addresses).map(readAddress);
  contact.groups = readList(entry.groups).map(readText);
  contact.isFavorite = entry.isFavorite === true;
  if (typeof entry.photoHash === 'string' && PHOTO_HASH_PATTERN.test(entry.photoHash))
    contact.photoHash = entry.photoHash;
  if (typeof entry.photo === 'string' && entry.photo !== '') contact.photoBytes = decodePhoto(entry.photo);
  if (typeof entry.id === 'string') contact.id = entry.id;
  if (entry.isReminderEnabled === true) contact.isReminderEnabled = true;
  return contact;
}
