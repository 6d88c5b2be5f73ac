import { parseBirthday } from './birthday';
import { uniqueBy } from './collections';
import {
  ADDRESS_PART_NAMES,
  createContactData,
  LIST_FIELD_NAMES,
  TEXT_FIELD_NAMES,
  type ContactData,
  type LabeledValue,
  type ListFieldName,
  type PostalAddress,
} from './contact';
import { normalizeGroupNames } from './group';
import { normalizePhone } from './phone';
import { sanitizeText } from './text';

function normalizeEntries(fieldName: ListFieldName, entries: readonly LabeledValue[]): LabeledValue[] {
  const normalizedEntries = entries
    .map((entry) => {
      const value = sanitizeText(entry.value);
      return { label: sanitizeText(entry.label), value: fieldName === 'phones' ? normalizePhone(value) : value };
    })
    .filter((entry) => entry.value !== '');
  return uniqueBy(normalizedEntries, (entry) => `${entry.label}\0${entry.value}`);
}

function normalizeAddress(address: PostalAddress): PostalAddress {
  return {
    label: sanitizeText(address.label),
    street: sanitizeText(address.street),
    city: sanitizeText(address.city),
    region: sanitizeText(address.region),
    postalCode: sanitizeText(address.postalCode),
    country: sanitizeText(address.country),
  };
}

/**
 * Returns `source` in the form in which it is stored. It refuses nothing: only blank and exactly repeated entries
 * are dropped, and a `birthday` that is not a date becomes a custom field. The function is idempotent.
 */
export function normalizeContact(source: ContactData): ContactData {
  const contact = createContactData();
  contact.isFavorite = source.isFavorite;
  contact.photoHash = source.photoHash;
  contact.groups = normalizeGroupNames(source.groups);
  for (const fieldName of TEXT_FIELD_NAMES) {
    if (source[fieldName] !== '') contact[fieldName] = sanitizeText(source[fieldName]);
  }
  for (const fieldName of LIST_FIELD_NAMES) {
    if (source[fieldName].length > 0) contact[fieldName] = normalizeEntries(fieldName, source[fieldName]);
  }
  contact.addresses = source.addresses
    .map(normalizeAddress)
    .filter((address) => ADDRESS_PART_NAMES.some((partName) => address[partName] !== ''));
  if (source.birthday && parseBirthday(source.birthday)) {
    contact.birthday = source.birthday;
  } else if (source.birthday) {
    const unparsedBirthday = { label: 'Birthday', value: source.birthday };
    contact.customFields = normalizeEntries('customFields', [...contact.customFields, unparsedBirthday]);
  }
  return contact;
}
