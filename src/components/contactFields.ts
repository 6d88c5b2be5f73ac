import { LIST_FIELD_NAMES, type ContactData, type RepeatableFieldName } from '../domain/contact';
import { NON_SMS_LABELS } from '../domain/labels';
import { formatAddress } from '../domain/names';
import { i18n } from '../i18n';
import { formatCalendarDate } from '../i18n/formatDates';
import { formatLabel, formatPhone } from '../i18n/formatValues';
import type { IconName } from '../ui/Icon';

export const ICON_BY_FIELD: Record<keyof ContactData | 'fullName', IconName> = {
  fullName: 'person',
  namePrefix: 'person',
  firstName: 'person',
  middleName: 'person',
  lastName: 'person',
  nameSuffix: 'person',
  nickname: 'person',
  phoneticFirstName: 'record-voice-over',
  phoneticMiddleName: 'record-voice-over',
  phoneticLastName: 'record-voice-over',
  company: 'business',
  department: 'business',
  jobTitle: 'work',
  birthday: 'cake',
  notes: 'notes',
  photoHash: 'photo-camera',
  groups: 'group',
  isFavorite: 'star',
  phones: 'call',
  emails: 'email',
  addresses: 'place',
  urls: 'link',
  dates: 'event',
  relations: 'people',
  messengers: 'chat',
  customFields: 'label',
};

export interface DisplayedField {
  icon: IconName;
  label: string;
  text: string;
}

export function describeField(fieldName: keyof typeof ICON_BY_FIELD, text: string): DisplayedField {
  return { icon: ICON_BY_FIELD[fieldName], label: i18n.t(`fields.names.${fieldName}`), text };
}

/** One entry of a repeatable field, ready for display. */
export interface DisplayedEntry extends DisplayedField {
  fieldName: RepeatableFieldName;
  /** The stored value, or the one-line form of an address. */
  value: string;
  canReceiveSms: boolean;
}

function describeEntry(fieldName: RepeatableFieldName, label: string, value: string): DisplayedEntry {
  let text = value;
  if (fieldName === 'phones') text = formatPhone(value);
  if (fieldName === 'dates') text = formatCalendarDate(value);
  const icon = fieldName === 'phones' && label === 'mobile' ? 'smartphone' : ICON_BY_FIELD[fieldName];
  const canReceiveSms = fieldName === 'phones' && !NON_SMS_LABELS.includes(label);
  return {
    fieldName,
    icon,
    label: formatLabel(label) || i18n.t(`fields.names.${fieldName}`),
    text,
    value,
    canReceiveSms,
  };
}

export function describeEntries(contact: ContactData): DisplayedEntry[] {
  return [
    ...LIST_FIELD_NAMES.flatMap((fieldName) =>
      contact[fieldName].map(({ label, value }) => describeEntry(fieldName, label, value)),
    ),
    ...contact.addresses.map((address) => describeEntry('addresses', address.label, formatAddress(address))),
  ];
}
