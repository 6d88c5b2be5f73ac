import { createContactData, TEXT_FIELD_NAMES, type ContactData } from '../contact';

/** The fields that at least one platform stores. The photo is read and written apart from them. */
export const DEVICE_FIELD_NAMES = [
  ...TEXT_FIELD_NAMES,
  'phones',
  'emails',
  'addresses',
  'urls',
  'birthday',
  'dates',
  'relations',
  'messengers',
  'isFavorite',
] as const;

export type DeviceFieldName = (typeof DEVICE_FIELD_NAMES)[number];
export type SyncFieldName = DeviceFieldName | 'photoHash';

/** A normalized contact of the device. A field that the platform does not store is empty. */
export interface DeviceContact extends ContactData {
  /** Only a hint: a re-sync, a join or a split changes it, and Android can reuse it. */
  deviceContactId: string;
}

/** Ties a contact to a device contact. Each side is compared only with its own baseline. */
export interface DeviceLink {
  /** When no live contact of the local book has this id, the link is a pending removal. */
  contactId: string;
  deviceContactId: string;
  /** The contact's values when the two sides last agreed. */
  appBaseline: ContactData;
  /** What the device returned for those values. */
  deviceBaseline: ContactData;
  /** The device's counterpart of `appBaseline.photoHash`. */
  photoFingerprint: string | null;
  /** False only when the contact is known to be live and equal to `appBaseline`. */
  isDirty: boolean;
}

/** Returns `target` with the photo and the `fieldNames` of `source`. */
export function copyFields<TContact extends ContactData>(
  target: TContact,
  source: ContactData,
  fieldNames: readonly DeviceFieldName[],
): TContact {
  const result = { ...target, photoHash: source.photoHash };
  for (const fieldName of fieldNames) setField(result, fieldName, source[fieldName]);
  return result;
}

export function setField<TName extends SyncFieldName>(
  contact: ContactData,
  fieldName: TName,
  value: ContactData[TName],
): void {
  contact[fieldName] = value;
}

/** Returns the part of `contact` that a device with `fieldNames` can hold. */
export function pickDeviceValues(contact: ContactData, fieldNames: readonly DeviceFieldName[]): ContactData {
  return copyFields(createContactData(), contact, fieldNames);
}

/** Returns the non-empty `DEVICE_FIELD_NAMES` as JSON. Equal text implies equal values. */
export function serializeDeviceValues(contact: ContactData): string {
  const values: Partial<Record<DeviceFieldName, unknown>> = {};
  for (const fieldName of DEVICE_FIELD_NAMES) {
    const value = contact[fieldName];
    if (Array.isArray(value) ? value.length > 0 : value) values[fieldName] = value;
  }
  return JSON.stringify(values);
}

export function parseDeviceValues(json: string): ContactData {
  return createContactData(JSON.parse(json) as Partial<ContactData>);
}
