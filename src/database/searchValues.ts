import type { SearchFieldName } from '../domain/advancedSearch';
import { ADDRESS_PART_NAMES, type ListFieldName, type PostalAddress } from '../domain/contact';
import { formatAddress, getFullName } from '../domain/names';
import { ADDRESS_KIND, COLUMN_BY_TEXT_FIELD, KIND_BY_LIST_FIELD, selectEntryValues } from './contactColumns';
import type { SqlReader } from './database';

function isListField(fieldName: SearchFieldName): fieldName is ListFieldName {
  return fieldName in KIND_BY_LIST_FIELD;
}

/** Returns the SQL expression for the JSON array of one contact's stored values. */
function getValuesExpression(fieldName: SearchFieldName): string {
  if (isListField(fieldName)) return selectEntryValues(KIND_BY_LIST_FIELD[fieldName]);
  switch (fieldName) {
    case 'addresses':
      return selectEntryValues(ADDRESS_KIND);
    case 'groups':
      return `(SELECT json_group_array(name) FROM group_members JOIN contact_groups ON contact_groups.id = group_id
        WHERE contact_id = contacts.id AND contact_groups.deleted_at IS NULL)`;
    case 'fullName':
      return 'json_array(first_name, middle_name, last_name)';
    case 'birthday':
      return "json_array(coalesce(birthday, ''))";
    case 'photoHash':
      return "json_array(coalesce(photo_hash, ''))";
    case 'isFavorite':
      return "json_array(iif(is_favorite, 'true', ''))";
    default:
      return `json_array(${COLUMN_BY_TEXT_FIELD[fieldName]})`;
  }
}

/** An address is searched as one line and by each part, so that it equals both `Lyon` and its whole text. */
function listAddressTexts(addressJson: string): string[] {
  const address = JSON.parse(addressJson) as PostalAddress;
  return [formatAddress(address), ...ADDRESS_PART_NAMES.map((partName) => address[partName])];
}

function toSearchValues(fieldName: SearchFieldName, storedValues: string[]): string[] {
  if (fieldName === 'addresses') return storedValues.flatMap(listAddressTexts);
  if (fieldName !== 'fullName') return storedValues;
  const [firstName = '', middleName = '', lastName = ''] = storedValues;
  return [getFullName({ firstName, middleName, lastName })];
}

/** Returns the values of one field for each of `contactIds`, in their order. An unknown id has no values. */
export async function readSearchValues(
  reader: SqlReader,
  contactIds: readonly string[],
  fieldName: SearchFieldName,
): Promise<string[][]> {
  const [row] = await reader.queryRows<{ valuesJson: string }>(
    `SELECT json_group_array(json(iif(contacts.id IS NULL, '[]', ${getValuesExpression(fieldName)}))
       ORDER BY requested.key) AS valuesJson
     FROM json_each(?) AS requested LEFT JOIN contacts ON contacts.id = requested.value`,
    [JSON.stringify(contactIds)],
  );
  const storedValuesByContact = row ? (JSON.parse(row.valuesJson) as string[][]) : [];
  return storedValuesByContact.map((storedValues) => toSearchValues(fieldName, storedValues));
}
