import { findStandardLabel } from '../../domain/labels';
import { isNamePrefix } from '../fullName';
import { looksLikeEmail, looksLikePhone } from './cellValues';
import { recognizeHeader, toHeaderKey } from './recognizeHeader';
import { NAME_FIELDS, type Column, type ColumnField, type ColumnMapping } from './table';

type UnmappedColumn = Omit<Column, keyof ColumnMapping>;

/** Digits alone could be a member number, so an unknown header must hint at a phone. */
const PHONE_HINT_PATTERN =
  /^(?:home|work|office|number|号码|)$|phone|mobil|\bcell|\btel|fax|contact|callback|电话|手机|联系/i;
const GENERIC_HEADER_PATTERN = /^(?:contact|contactno|contactnumber|contactinfo|number|联系方式|号码)$/;

function isMostly(samples: readonly string[], matchesSample: (sample: string) => boolean): boolean {
  return samples.filter(matchesSample).length > samples.length / 2;
}

function inferFromSamples({ header, samples }: UnmappedColumn): ColumnMapping | undefined {
  const label = GENERIC_HEADER_PATTERN.test(toHeaderKey(header)) ? '' : (findStandardLabel(header) ?? header);
  if (isMostly(samples, looksLikeEmail)) return { field: 'emails', label };
  const hasPhoneHint = PHONE_HINT_PATTERN.test(header) || isMostly(samples, (sample) => sample.includes('+'));
  return hasPhoneHint && isMostly(samples, looksLikePhone) ? { field: 'phones', label } : undefined;
}

function mapColumn(column: UnmappedColumn): ColumnMapping {
  // "Contact" heads names in some rosters and numbers in others.
  const mapping =
    toHeaderKey(column.header) === 'contact'
      ? (inferFromSamples(column) ?? recognizeHeader(column.header))
      : (recognizeHeader(column.header) ?? inferFromSamples(column));
  return mapping ?? { field: 'customFields', label: column.header };
}

/** Returns the field of a column whose header means something else beside `otherFields`. */
function resolveField({ header, field, samples }: Column, otherFields: ReadonlySet<ColumnField>): ColumnField {
  switch (toHeaderKey(header)) {
    case 'title':
      return isMostly(samples, isNamePrefix) || otherFields.has('jobTitle') ? 'namePrefix' : field;
    case 'birthday':
      return otherFields.has('birthMonth') && isMostly(samples, (sample) => sample.length <= 2)
        ? 'birthDayOfMonth'
        : field;
    case '名字':
      return otherFields.has('lastName') ? field : 'fullName';
    case 'name':
      if (otherFields.has('firstName') === otherFields.has('lastName')) return field;
      return otherFields.has('lastName') ? 'firstName' : 'lastName';
    default:
      return field;
  }
}

/** Returns `column` as the user or a guess maps it to `field`. */
export function remapColumn(column: Column, field: ColumnField): Column {
  const { index, header, samples } = column;
  const recognizedMapping = recognizeHeader(header);
  if (recognizedMapping?.field === field) return { index, header, samples, ...recognizedMapping };
  const isLabeledByHeader = ['customFields', 'dates', 'relations', 'messengers'].includes(field);
  return { index, header, samples, field, label: findStandardLabel(header) ?? (isLabeledByHeader ? header : '') };
}

/** In a list of phones or e-mails without a known name column, the first column of words is taken as the name. */
function guessNameColumn(columns: readonly Column[]): Column | undefined {
  if (columns.some(({ field }) => NAME_FIELDS.includes(field))) return undefined;
  if (!columns.some(({ field }) => field === 'phones' || field === 'emails')) return undefined;
  return columns.find(
    ({ field, samples }) => field === 'customFields' && isMostly(samples, (text) => !/\d/.test(text)),
  );
}

/** Maps each column by its header, else by its values. Any other column becomes a custom field. */
export function mapColumns(unmappedColumns: readonly UnmappedColumn[]): Column[] {
  const columns = unmappedColumns.map((column) => ({ ...column, ...mapColumn(column) }));
  const otherFields = new Set(
    columns.filter(({ header }) => toHeaderKey(header) !== 'title').map(({ field }) => field),
  );
  const nameColumn = guessNameColumn(columns);
  return columns.map((column) =>
    column === nameColumn ? remapColumn(column, 'fullName') : { ...column, field: resolveField(column, otherFields) },
  );
}
