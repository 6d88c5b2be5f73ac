import type { ContactData } from '../domain/contact';
import { DEVICE_FIELD_NAMES, type DeviceContact, type DeviceFieldName } from '../domain/deviceSync/deviceContact';
import type { OperatingSystem } from './system';

/** With `limited` (iOS 18), the app sees only the contacts that the user selected. */
export type ContactAccess = 'undetermined' | 'denied' | 'limited' | 'full';

/** iOS notes need an entitlement from Apple. expo-contacts exposes neither iOS favorites nor Android messengers. */
export const FIELD_NAMES_BY_OPERATING_SYSTEM: Record<OperatingSystem, readonly DeviceFieldName[]> = {
  ios: DEVICE_FIELD_NAMES.filter((fieldName) => fieldName !== 'notes' && fieldName !== 'isFavorite'),
  android: DEVICE_FIELD_NAMES.filter((fieldName) => fieldName !== 'messengers'),
};

/**
 * The phone's own contacts. A method rejects without access, and for a `deviceContactId` that does not exist.
 * A write can take several native calls, so one that rejects may have been applied in part.
 */
export interface DeviceContactStore {
  /** The fields that this platform lets the app read and write. */
  fieldNames: readonly DeviceFieldName[];
  getAccess(): Promise<ContactAccess>;
  requestAccess(): Promise<ContactAccess>;
  /** Reads no photos. */
  listContacts(): Promise<DeviceContact[]>;
  getContact(deviceContactId: string): Promise<DeviceContact>;
  /** Returns the id of the new contact. It is that of an existing one when Android joins the two. */
  createContact(values: ContactData): Promise<string>;
  /** Writes the fields in which `target` differs from `current`, and skips a value that the platform cannot store. */
  patchContact(current: DeviceContact, target: ContactData): Promise<void>;
  /** Also deletes the contact from every account that syncs it. */
  deleteContact(deviceContactId: string): Promise<void>;
  /** Maps each `deviceContactId` to a text that changes with its photo, or to null when it has none. */
  listPhotoFingerprints(): Promise<Map<string, string | null>>;
  readPhoto(deviceContactId: string): Promise<Uint8Array>;
  /** Sets or removes the photo, and returns its new fingerprint. */
  writePhoto(deviceContactId: string, bytes: Uint8Array | null): Promise<string | null>;
}

export function canReadContacts(access: ContactAccess): boolean {
  return access === 'full' || access === 'limited';
}
