import Papa from 'papaparse';
import { splitIntoBatches } from '../../domain/collections';
import {
  ADDRESS_PART_NAMES,
  LIST_FIELD_NAMES,
  TEXT_FIELD_NAMES,
  type AddressPartName,
  type ContactData,
  type ListFieldName,
  type RepeatableFieldName,
  type TextFieldName,
} from '../../domain/contact';
import { GOOGLE_FAVORITE_GROUP, GOOGLE_LIST_SEPARATOR, TEXT_PREFIX_REQUIRED_PATTERN } from './csvConventions';

/** Without it, Excel reads the file in the computer's legacy encoding. */
const BYTE_ORDER_MARK = '\ufeff';
const ROWS_PER_CHUNK = 250;

/** The headers of Google Contacts, which other apps recognize most widely. */
const HEADERS: Record<TextFieldName | ListFieldName | AddressPartName, string> = {
  namePrefix: 'Name Prefix',
  firstName: 'First Name',
  middleName: 'Middle Name',
  lastName: 'Last Name',
  nameSuffix: 'Name Suffix',
  nickname: 'Nickname',
  phoneticFirstName: 'Phonetic First Name',
  phoneticMiddleName: 'Phonetic Middle Name',
  phoneticLastName: 'Phonetic Last Name',
  company: 'Organization Name',
  department: 'Organization Department',
  jobTitle: 'Organization Title',
  notes: 'Notes',
  phones: 'Phone',
  emails: 'E-mail',
  urls: 'Website',
  dates: 'Event',
  relations: 'Relation',
  messengers: 'IM',
  customFields: 'Custom Field',
  street: 'Street',
  city: 'City',
  region: 'Region',
  postalCode: 'Postal Code',
  country: 'Country',
};

const REQUIRED_FIELD_NAMES: readonly TextFieldName[] = ['firstName', 'lastName', 'company', 'notes'];

interface CsvColumn {
  header: string;
  getCell: (contact: ContactData) => string | null | undefined;
}

function listTextColumns(contacts: readonly ContactData[]): CsvColumn[] {
  return TEXT_FIELD_NAMES.filter(
    (fieldName) => REQUIRED_FIELD_NAMES.includes(fieldName) || contacts.some((contact) => contact[fieldName] !== ''),
  ).map((fieldName) => ({ header: HEADERS[fieldName], getCell: (contact) => contact[fieldName] }));
}

/** Returns the indexes of the longest `fieldName` list among `contacts`. */
function listEntryIndexes(contacts: readonly ContactData[], fieldName: RepeatableFieldName): number[] {
  const length = contacts.reduce((maxLength, contact) => Math.max(maxLength, contact[fieldName].length), 0);
  return Array.from({ length }, (_, index) => index);
}

function listEntryColumns(fieldName: ListFieldName, index: number): CsvColumn[] {
  const prefix = `${HEADERS[fieldName]} ${index + 1}`;
  return [
    { header: `${prefix} - Label`, getCell: (contact) => contact[fieldName][index]?.label },
    { header: `${prefix} - Value`, getCell: (contact) => contact[fieldName][index]?.value },
  ];
}

function listAddressColumns(index: number): CsvColumn[] {
  return (['label', ...ADDRESS_PART_NAMES] as const).map((partName) => ({
    header: `Address ${index + 1} - ${partName === 'label' ? 'Label' : HEADERS[partName]}`,
    getCell: (contact) => contact.addresses[index]?.[partName],
  }));
}

function getGroupsCell({ groups, isFavorite }: ContactData): string {
  return (isFavorite ? [...groups, GOOGLE_FAVORITE_GROUP] : groups).join(GOOGLE_LIST_SEPARATOR);
}

function listColumns(contacts: readonly ContactData[]): CsvColumn[] {
  return [
    ...listTextColumns(contacts),
    { header: 'Birthday', getCell: (contact) => contact.birthday },
    { header: 'Labels', getCell: getGroupsCell },
    ...LIST_FIELD_NAMES.flatMap((fieldName) =>
      listEntryIndexes(contacts, fieldName).flatMap((index) => listEntryColumns(fieldName, index)),
    ),
    ...listEntryIndexes(contacts, 'addresses').flatMap(listAddressColumns),
  ];
}

function serializeRows(rows: string[][]): string {
  return `${Papa.unparse(rows, { escapeFormulae: TEXT_PREFIX_REQUIRED_PATTERN })}\r\n`;
}

/** Yields the file in chunks, with as many columns as `contacts` need. Photos are not written. */
export function* serializeCsv(contacts: readonly ContactData[]): Generator<string> {
  const columns = listColumns(contacts);
  yield BYTE_ORDER_MARK + serializeRows([columns.map((column) => column.header)]);
  for (const batch of splitIntoBatches(contacts, ROWS_PER_CHUNK)) {
    yield serializeRows(batch.map((contact) => columns.map((column) => column.getCell(contact) ?? '')));
  }
}
