import { findStandardLabel } from '../../../domain/labels';
import type { Column, ColumnField } from '../../../formats/spreadsheet/table';
import { i18n } from '../../../i18n';
import { formatLabel } from '../../../i18n/formatValues';
import { formatExcerpt } from './describeWarning';

/** The fields that the user can choose for a column, the likeliest first. */
export const SELECTABLE_FIELDS: readonly ColumnField[] = [
  'fullName',
  'firstName',
  'lastName',
  'phones',
  'emails',
  'company',
  'customFields',
  'ignored',
  'birthday',
  'groups',
  'notes',
  'jobTitle',
  'department',
  'street',
  'city',
  'region',
  'postalCode',
  'country',
  'nickname',
  'namePrefix',
  'middleName',
  'nameSuffix',
  'urls',
  'messengers',
  'dates',
  'relations',
];

export function formatColumnName({ header, index }: Column): string {
  return formatExcerpt(header) || i18n.t('fileImport.columns.unnamed', { position: index + 1 });
}

export function formatColumnField(field: ColumnField): string {
  switch (field) {
    case 'formattedAddress':
    case 'birthYear':
    case 'birthMonth':
    case 'birthDayOfMonth':
    case 'entryLabel':
    case 'ignored':
      return i18n.t(`fileImport.columns.fields.${field}`);
    default:
      return i18n.t(`fields.names.${field}`);
  }
}

/** Returns the field with its standard label, as in "Phone • Mobile". */
export function formatColumnMapping({ field, label }: Column): string {
  return findStandardLabel(label) ? `${formatColumnField(field)} • ${formatLabel(label)}` : formatColumnField(field);
}
