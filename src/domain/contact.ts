const NAME_FIELD_NAMES = [
  'namePrefix',
  'firstName',
  'middleName',
  'lastName',
  'nameSuffix',
  'nickname',
  'phoneticFirstName',
  'phoneticMiddleName',
  'phoneticLastName',
] as const;

export const TEXT_FIELD_NAMES = [...NAME_FIELD_NAMES, 'company', 'department', 'jobTitle', 'notes'] as const;
export type TextFieldName = (typeof TEXT_FIELD_NAMES)[number];

/** The repeatable fields whose entries are `LabeledValue`. Addresses repeat too, but are structured. */
export const LIST_FIELD_NAMES = [
  'phones',
  'emails',
  'urls',
  'dates',
  'relations',
  'messengers',
  'customFields',
] as const;
export type ListFieldName = (typeof LIST_FIELD_NAMES)[number];

export type RepeatableFieldName = ListFieldName | 'addresses';

export const ADDRESS_PART_NAMES = ['street', 'city', 'region', 'postalCode', 'country'] as const;
export type AddressPartName = (typeof ADDRESS_PART_NAMES)[number];

/** `label` is one of `STANDARD_LABELS`, the user's own text, or empty. */
export interface LabeledValue {
  label: string;
  value: string;
}

export interface PostalAddress extends Record<AddressPartName, string> {
  label: string;
}

/** The content of a contact, whatever its source: the editor, a file, a package, a snapshot or the phone. */
export interface ContactData extends Record<TextFieldName, string>, Record<ListFieldName, LabeledValue[]> {
  /** `YYYY-MM-DD`, or `--MM-DD` when the year is unknown. */
  birthday: string | null;
  addresses: PostalAddress[];
  /** Group names. */
  groups: string[];
  isFavorite: boolean;
  /** Hexadecimal SHA-256 of the photo, which is also its file name. */
  photoHash: string | null;
}

/** The input of the write path. A record whose `id` is already stored replaces that contact. */
export interface ContactRecord extends ContactData {
  id: string;
  isReminderEnabled: boolean;
}

/** A stored contact. Timestamps are epoch milliseconds. */
export interface Contact extends ContactRecord {
  bookId: string;
  updatedAt: number;
  deletedAt: number | null;
}

/** The values that a list row shows. */
export interface ContactSummary {
  id: string;
  displayName: string;
  subtitle: string;
  isCompany: boolean;
  isFavorite: boolean;
  photoHash: string | null;
}

export function createContactData(values?: Partial<ContactData>): ContactData {
  return {
    namePrefix: '',
    firstName: '',
    middleName: '',
    lastName: '',
    nameSuffix: '',
    nickname: '',
    phoneticFirstName: '',
    phoneticMiddleName: '',
    phoneticLastName: '',
    company: '',
    department: '',
    jobTitle: '',
    notes: '',
    birthday: null,
    phones: [],
    emails: [],
    urls: [],
    dates: [],
    relations: [],
    messengers: [],
    customFields: [],
    addresses: [],
    groups: [],
    isFavorite: false,
    photoHash: null,
    ...values,
  };
}

/** Returns the distinct `photoHash` values of `contacts`. */
export function listPhotoHashes(contacts: readonly Pick<ContactData, 'photoHash'>[]): string[] {
  return [...new Set(contacts.flatMap((contact) => contact.photoHash ?? []))];
}
