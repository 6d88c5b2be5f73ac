import { getPermissionsAsync, requestPermissionsAsync, type ContactsPermissionResponse } from 'expo-contacts';
import { FIELD_NAMES_BY_OPERATING_SYSTEM, type ContactAccess, type DeviceContactStore } from '../../deviceContacts';
import type { OperatingSystem } from '../../system';
import { listPhotoFingerprints, readPhoto, writePhoto } from './contactPhotos';
import { getContact, listContacts } from './readContacts';
import { createContact, deleteContact, patchContact } from './writeContacts';

function toContactAccess({ granted, status, accessPrivileges }: ContactsPermissionResponse): ContactAccess {
  // Android omits `accessPrivileges`.
  if (granted) return accessPrivileges === 'limited' ? 'limited' : 'full';
  return status === 'undetermined' ? 'undetermined' : 'denied';
}

export function createNativeDeviceContacts(operatingSystem: OperatingSystem): DeviceContactStore {
  return {
    fieldNames: FIELD_NAMES_BY_OPERATING_SYSTEM[operatingSystem],
    getAccess: async () => toContactAccess(await getPermissionsAsync()),
    requestAccess: async () => toContactAccess(await requestPermissionsAsync()),
    listContacts: () => listContacts(operatingSystem),
    getContact: (deviceContactId) => getContact(operatingSystem, deviceContactId),
    createContact: (values) => createContact(operatingSystem, values),
    patchContact: (current, target) => patchContact(operatingSystem, current, target),
    deleteContact,
    listPhotoFingerprints: () => listPhotoFingerprints(operatingSystem),
    readPhoto: (deviceContactId) => readPhoto(operatingSystem, deviceContactId),
    writePhoto: (deviceContactId, bytes) => writePhoto(operatingSystem, deviceContactId, bytes),
  };
}
