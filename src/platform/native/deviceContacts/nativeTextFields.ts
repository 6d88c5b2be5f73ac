import { ContactField } from 'expo-contacts';
import { TEXT_FIELD_NAMES, type TextFieldName } from '../../../domain/contact';
import type { OperatingSystem } from '../../system';

export const NATIVE_FIELD_BY_TEXT_FIELD = {
  namePrefix: ContactField.PREFIX,
  firstName: ContactField.GIVEN_NAME,
  middleName: ContactField.MIDDLE_NAME,
  lastName: ContactField.FAMILY_NAME,
  nameSuffix: ContactField.SUFFIX,
  nickname: ContactField.NICKNAME,
  phoneticFirstName: ContactField.PHONETIC_GIVEN_NAME,
  phoneticMiddleName: ContactField.PHONETIC_MIDDLE_NAME,
  phoneticLastName: ContactField.PHONETIC_FAMILY_NAME,
  company: ContactField.COMPANY,
  department: ContactField.DEPARTMENT,
  jobTitle: ContactField.JOB_TITLE,
  notes: ContactField.NOTE,
} as const satisfies Record<TextFieldName, ContactField>;

/** iOS rejects a whole patch that names `note`. Android keeps nicknames in a list. */
export const TEXT_FIELD_NAMES_BY_OPERATING_SYSTEM: Record<OperatingSystem, readonly TextFieldName[]> = {
  ios: TEXT_FIELD_NAMES.filter((fieldName) => fieldName !== 'notes'),
  android: TEXT_FIELD_NAMES.filter((fieldName) => fieldName !== 'nickname'),
};
