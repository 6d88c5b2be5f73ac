import { Contact, type ContactPatch, type CreateContactRecord } from 'expo-contacts';
import { parseBirthday } from '../../../domain/birthday';
import { createContactData, type ContactData, type LabeledValue } from '../../../domain/contact';
import type { DeviceContact } from '../../../domain/deviceSync/deviceContact';
import type { OperatingSystem } from '../../system';
import { isDateFormatError, toAndroidEvents, toNativeDate } from './nativeDates';
import {
  ADDRESS_LIST,
  DATE_LIST,
  EMAIL_LIST,
  MESSENGER_LIST,
  NICKNAME_LIST,
  patchList,
  PHONE_LIST,
  RELATION_LIST,
  URL_LIST,
} from './nativeLists';
import { NATIVE_FIELD_BY_TEXT_FIELD, TEXT_FIELD_NAMES_BY_OPERATING_SYSTEM } from './nativeTextFields';

function listNicknames({ nickname }: ContactData): LabeledValue[] {
  return nickname ? [{ label: '', value: nickname }] : [];
}

function listStorableDates(dates: readonly LabeledValue[]): LabeledValue[] {
  return dates.filter(({ value }) => parseBirthday(value));
}

/** `birthday` is never part of `create` or `patch`: both platforms discard it there, or crash. */
async function patchDates(
  operatingSystem: OperatingSystem,
  contact: Contact,
  current: ContactData,
  target: ContactData,
): Promise<void> {
  if (operatingSystem === 'ios') {
    if (current.birthday !== target.birthday) await contact.setBirthday(toNativeDate(target.birthday));
    await patchList(contact, DATE_LIST, current.dates, listStorableDates(target.dates));
    return;
  }
  try {
    const currentEvents = listStorableDates(toAndroidEvents(current));
    await patchList(contact, DATE_LIST, currentEvents, listStorableDates(toAndroidEvents(target)));
  } catch (error) {
    if (!isDateFormatError(error)) throw error;
  }
}

export async function createContact(operatingSystem: OperatingSystem, values: ContactData): Promise<string> {
  const record: CreateContactRecord = {
    phones: values.phones.map(PHONE_LIST.toRow),
    emails: values.emails.map(EMAIL_LIST.toRow),
    addresses: values.addresses.map(ADDRESS_LIST.toRow),
    urlAddresses: values.urls.map(URL_LIST.toRow),
    relations: values.relations.map(RELATION_LIST.toRow),
    ...(operatingSystem === 'ios'
      ? { imAddresses: values.messengers.map(MESSENGER_LIST.toRow) }
      : { isFavourite: values.isFavorite, extraNames: listNicknames(values).map(NICKNAME_LIST.toRow) }),
  };
  for (const fieldName of TEXT_FIELD_NAMES_BY_OPERATING_SYSTEM[operatingSystem]) {
    if (values[fieldName]) record[NATIVE_FIELD_BY_TEXT_FIELD[fieldName]] = values[fieldName];
  }
  const contact = await Contact.create(record);
  await patchDates(operatingSystem, contact, createContactData(), values);
  return contact.id;
}

/** Never calls `Contact.update`, which erases every field that it is not given. */
export async function patchContact(
  operatingSystem: OperatingSystem,
  current: DeviceContact,
  target: ContactData,
): Promise<void> {
  const contact = new Contact(current.deviceContactId);
  const patch: ContactPatch = {};
  for (const fieldName of TEXT_FIELD_NAMES_BY_OPERATING_SYSTEM[operatingSystem]) {
    if (current[fieldName] !== target[fieldName])
      patch[NATIVE_FIELD_BY_TEXT_FIELD[fieldName]] = target[fieldName] || null;
  }
  if (operatingSystem === 'android' && current.isFavorite !== target.isFavorite) patch.isFavourite = target.isFavorite;
  if (Object.keys(patch).length > 0) await contact.patch(patch);

  await patchList(contact, PHONE_LIST, current.phones, target.phones);
  await patchList(contact, EMAIL_LIST, current.emails, target.emails);
  await patchList(contact, ADDRESS_LIST, current.addresses, target.addresses);
  await patchList(contact, URL_LIST, current.urls, target.urls);
  await patchList(contact, RELATION_LIST, current.relations, target.relations);
  if (operatingSystem === 'ios') await patchList(contact, MESSENGER_LIST, current.messengers, target.messengers);
  else await patchList(contact, NICKNAME_LIST, listNicknames(current), listNicknames(target));
  await patchDates(operatingSystem, contact, current, target);
}

export async function deleteContact(deviceContactId: string): Promise<void> {
  // The method is typed as void, but Android resolves false when no row matched.
  const result: unknown = await new Contact(deviceContactId).delete();
  if (result === false) throw new Error(`deviceContactId ${deviceContactId} matched no row`);
}
