import type { ListFieldName, TextFieldName } from '../domain/contact';

/** The column of `contacts` that holds each text field. */
export const COLUMN_BY_TEXT_FIELD: Record<TextFieldName, string> = {
  namePrefix: 'name_prefix',
  firstName: 'first_name',
  middleName: 'middle_name',
  lastName: 'last_name',
  nameSuffix: 'name_suffix',
  nickname: 'nickname',
  phoneticFirstName: 'phonetic_first_name',
  phoneticMiddleName: 'phonetic_middle_name',
  phoneticLastName: 'phonetic_last_name',
  company: 'company',
  department: 'department',
  jobTitle: 'job_title',
  notes: 'notes',
};

/** The `contact_fields.kind` of each list field. */
export const KIND_BY_LIST_FIELD: Record<ListFieldName, string> = {
  phones: 'phone',
  emails: 'email',
  urls: 'url',
  dates: 'date',
  relations: 'relation',
  messengers: 'messenger',
  customFields: 'custom',
};

export const ADDRESS_KIND = 'address';

/** Returns the subquery for the JSON array of one contact's entry values of `kind`. */
export function selectEntryValues(kind: string): string {
  return `(SELECT json_group_array(field.value) FROM contact_fields AS field
    WHERE contact_id = contacts.id AND kind = '${kind}')`;
}
