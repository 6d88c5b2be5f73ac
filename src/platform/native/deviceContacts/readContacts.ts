import { Contact, ContactField, type ContactDetails } from 'expo-contacts';
import { createContactData, type LabeledValue } from '../../../domain/contact';
import type { DeviceContact } from '../../../domain/deviceSync/deviceContact';
import { mapWithYield } from '../../../domain/jobs';
import { normalizeContact } from '../../../domain/normalizeContact';
import type { OperatingSystem } from '../../system';
import { fromAndroidEvents, fromNativeDate, readAndroidEvents } from './nativeDates';
import {
  ADDRESS_LIST,
  DATE_LIST,
  EMAIL_LIST,
  MESSENGER_LIST,
  PHONE_LIST,
  RELATION_LIST,
  URL_LIST,
} from './nativeLists';
import { NATIVE_FIELD_BY_TEXT_FIELD, TEXT_FIELD_NAMES_BY_OPERATING_SYSTEM } from './nativeTextFields';

type NativeDetails = Partial<ContactDetails> & { id: string };

/** On Android, `BIRTHDAY` always rejects the read, and `DATES` can. */
function listNativeFields(operatingSystem: OperatingSystem): ContactField[] {
  return [
    ...TEXT_FIELD_NAMES_BY_OPERATING_SYSTEM[operatingSystem].map((fieldName) => NATIVE_FIELD_BY_TEXT_FIELD[fieldName]),
    ContactField.PHONES,
    ContactField.EMAILS,
    ContactField.ADDRESSES,
    ContactField.URL_ADDRESSES,
    ContactField.RELATIONS,
    ...(operatingSystem === 'ios'
      ? [ContactField.BIRTHDAY, ContactField.DATES, ContactField.IM_ADDRESSES]
      : [ContactField.IS_FAVOURITE, ContactField.EXTRA_NAMES]),
  ];
}

function toDeviceContact(
  operatingSystem: OperatingSystem,
  details: NativeDetails,
  androidEvents: readonly LabeledValue[] = [],
): DeviceContact {
  const contact = createContactData({
    phones: details.phones?.map(PHONE_LIST.toEntry) ?? [],
    emails: details.emails?.map(EMAIL_LIST.toEntry) ?? [],
    addresses: details.addresses?.map(ADDRESS_LIST.toEntry) ?? [],
    urls: details.urlAddresses?.map(URL_LIST.toEntry) ?? [],
    relations: details.relations?.map(RELATION_LIST.toEntry) ?? [],
    ...(operatingSystem === 'ios'
      ? {
          birthday: fromNativeDate(details.birthday) || null,
          dates: details.dates?.map(DATE_LIST.toEntry) ?? [],
          messengers: details.imAddresses?.map(MESSENGER_LIST.toEntry) ?? [],
        }
      : {
          ...fromAndroidEvents(androidEvents),
          nickname: details.extraNames?.find((extraName) => extraName.name)?.name ?? '',
          isFavorite: details.isFavourite ?? false,
        }),
  });
  for (const fieldName of TEXT_FIELD_NAMES_BY_OPERATING_SYSTEM[operatingSystem]) {
    contact[fieldName] = details[NATIVE_FIELD_BY_TEXT_FIELD[fieldName]] ?? '';
  }
  return { ...normalizeContact(contact), deviceContactId: details.id };
}

/** Reads without paging: pages are offsets into fresh queries, so a concurrent change would skip a contact. */
export async function listContacts(operatingSystem: OperatingSystem): Promise<DeviceContact[]> {
  const allDetails = await Contact.getAllDetails(listNativeFields(operatingSystem));
  const eventsById = operatingSystem === 'android' ? await readAndroidEvents() : undefined;
  // The legacy reader returns every contact that has a name, and reports a failed query as an empty page.
  if (eventsById?.size === 0 && allDetails.some((details) => details.givenName)) {
    throw new Error(`getContactsAsync returned no contacts, but getAllDetails returned ${allDetails.length}`);
  }
  return mapWithYield(allDetails, (details) => toDeviceContact(operatingSystem, details, eventsById?.get(details.id)));
}

export async function getContact(operatingSystem: OperatingSystem, deviceContactId: string): Promise<DeviceContact> {
  const details = await new Contact(deviceContactId).getDetails(listNativeFields(operatingSystem));
  const eventsById = operatingSystem === 'android' ? await readAndroidEvents([deviceContactId]) : undefined;
  return toDeviceContact(operatingSystem, details, eventsById?.get(deviceContactId));
}
