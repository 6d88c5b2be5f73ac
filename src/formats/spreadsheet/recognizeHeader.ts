import { ADDRESS_PART_NAMES } from '../../domain/contact';
import { normalizeWidth } from '../../domain/text';
import { FIELD_BY_GOOGLE_KIND, HEADER_NAMES, HEADER_QUALIFIERS } from './headerNames';
import type { ColumnField, ColumnMapping } from './table';

const MAX_HEADER_LENGTH = 80;
const GOOGLE_HEADER_PATTERN = /^([a-z]+)(\d+)([a-z]+)$/;
const NUMBER_WORD_PATTERN = /(?:numbers?|no|号码|号|號碼)$/;
const QUALIFIABLE_FIELDS: readonly ColumnField[] = ['phones', 'emails', 'urls', ...ADDRESS_PART_NAMES];

const MAPPING_BY_NAME = new Map<string, ColumnMapping>(
  HEADER_NAMES.flatMap(([field, names, label = '']) => names.split(' ').map((name) => [name, { field, label }])),
);

export function toHeaderKey(header: string): string {
  return normalizeWidth(header)
    .toLowerCase()
    .replace(/[^a-z0-9\u00c0-\u1fff\u3040-\ud7af]/g, '');
}

function findNamedMapping(key: string): ColumnMapping | undefined {
  const mapping = MAPPING_BY_NAME.get(key);
  if (mapping) return mapping;
  // "Phone no." is a phone, but "Company no." is not a company.
  const numberMapping = MAPPING_BY_NAME.get(key.replace(NUMBER_WORD_PATTERN, ''));
  return numberMapping?.field === 'phones' || numberMapping?.field === 'messengers' ? numberMapping : undefined;
}

function findGoogleMapping(key: string): ColumnMapping | undefined {
  const [, kind = '', entryNumber, part = ''] = GOOGLE_HEADER_PATTERN.exec(key) ?? [];
  const field = FIELD_BY_GOOGLE_KIND.get(kind);
  if (!field) return undefined;
  const entry = { label: '', entryKey: `${kind}${entryNumber}` };
  if (['label', 'type', 'service'].includes(part)) return { ...entry, field: 'entryLabel' };
  if (['value', 'formatted', 'number', 'address'].includes(part)) return { ...entry, field };
  const partMapping = kind === 'address' ? MAPPING_BY_NAME.get(part) : undefined;
  return partMapping && { ...entry, field: partMapping.field };
}

function combineLabels(nameLabel: string, qualifierLabel: string): string {
  if (nameLabel === 'otherFax' && qualifierLabel === 'home') return 'faxHome';
  if (nameLabel === 'otherFax' && qualifierLabel === 'work') return 'faxWork';
  return nameLabel || qualifierLabel;
}

function findQualifiedMapping(key: string): ColumnMapping | undefined {
  for (const [label, words] of HEADER_QUALIFIERS) {
    for (const word of words.split(' ')) {
      const mapping = key.includes(word) ? findNamedMapping(key.replace(word, '')) : undefined;
      if (mapping && QUALIFIABLE_FIELDS.includes(mapping.field)) {
        return { field: mapping.field, label: combineLabels(mapping.label, label) };
      }
    }
  }
  return undefined;
}

function findMapping(header: string): ColumnMapping | undefined {
  const key = toHeaderKey(header);
  const unnumberedKey = key.replace(/\d/g, '');
  return findGoogleMapping(key) ?? findNamedMapping(unnumberedKey) ?? findQualifiedMapping(unnumberedKey);
}

/** Accepts a header such as "姓名 Name" only when both languages name the same field. */
function findBilingualMapping(header: string): ColumnMapping | undefined {
  const mapping = findMapping(header.replace(/[a-z]/gi, ''));
  return mapping?.field === findMapping(header.replace(/[^a-z]/gi, ''))?.field ? mapping : undefined;
}

/** Returns what a column named `header` holds, or undefined for an unknown name. A remark in brackets is optional. */
export function recognizeHeader(header: string): ColumnMapping | undefined {
  if (header === '' || header.length > MAX_HEADER_LENGTH) return undefined;
  return findMapping(header) ?? findMapping(header.replace(/[(（[].*/s, '')) ?? findBilingualMapping(header);
}
