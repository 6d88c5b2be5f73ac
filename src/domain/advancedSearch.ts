import { forEachWithYield, type JobOptions } from './jobs';
import { normalizePhone } from './phone';
import { foldCase } from './text';

/** Every field of a contact, the most searched first. */
export const SEARCH_FIELD_NAMES = [
  'fullName',
  'firstName',
  'lastName',
  'company',
  'phones',
  'emails',
  'groups',
  'birthday',
  'notes',
  'addresses',
  'jobTitle',
  'department',
  'photoHash',
  'isFavorite',
  'urls',
  'messengers',
  'relations',
  'dates',
  'customFields',
  'nickname',
  'namePrefix',
  'middleName',
  'nameSuffix',
  'phoneticFirstName',
  'phoneticMiddleName',
  'phoneticLastName',
] as const;
export type SearchFieldName = (typeof SEARCH_FIELD_NAMES)[number];

const TEXT_OPERATORS = ['contains', 'equals', 'startsWith', 'endsWith'] as const;
const PRESENCE_OPERATORS = ['empty', 'notEmpty'] as const;
export type SearchOperator = (typeof TEXT_OPERATORS | typeof PRESENCE_OPERATORS)[number];

export interface SearchCondition {
  fieldName: SearchFieldName;
  operator: SearchOperator;
  text: string;
}

export interface SearchQuery {
  combinator: 'and' | 'or';
  conditions: SearchCondition[];
}

export interface SearchIndex {
  contactIds: readonly string[];
  /** For each field, the result of `normalizeSearchValues` for each contact, in the order of `contactIds`. */
  valuesByField: ReadonlyMap<SearchFieldName, readonly string[][]>;
}

/** Returns whether the field has no text, so that it is only set or not set. */
export function isPresenceField(fieldName: SearchFieldName): boolean {
  return fieldName === 'photoHash' || fieldName === 'isFavorite';
}

export function isPresenceOperator(operator: SearchOperator): operator is (typeof PRESENCE_OPERATORS)[number] {
  return operator === 'empty' || operator === 'notEmpty';
}

export function listOperators(fieldName: SearchFieldName): readonly SearchOperator[] {
  return isPresenceField(fieldName) ? PRESENCE_OPERATORS : [...TEXT_OPERATORS, ...PRESENCE_OPERATORS];
}

/** A condition that still needs its text takes no part in a search. */
export function isCompleteCondition({ operator, text }: SearchCondition): boolean {
  return isPresenceOperator(operator) || text.trim() !== '';
}

/** Trims and case-folds the values of one contact's field, and drops the blank ones. */
export function normalizeSearchValues(values: readonly string[]): string[] {
  return values.map((value) => foldCase(value.trim())).filter(Boolean);
}

function createValuesMatcher({ fieldName, operator, text }: SearchCondition): (values: readonly string[]) => boolean {
  const searchText = foldCase(fieldName === 'phones' ? normalizePhone(text) : text.trim());
  switch (operator) {
    case 'empty':
      return (values) => values.length === 0;
    case 'notEmpty':
      return (values) => values.length > 0;
    case 'equals':
      return (values) => values.includes(searchText);
    case 'contains':
      return (values) => values.some((value) => value.includes(searchText));
    case 'startsWith':
      return (values) => values.some((value) => value.startsWith(searchText));
    case 'endsWith':
      return (values) => values.some((value) => value.endsWith(searchText));
  }
}

function createContactMatcher(index: SearchIndex, condition: SearchCondition): (contactIndex: number) => boolean {
  const valuesByContact = index.valuesByField.get(condition.fieldName);
  if (!valuesByContact) throw new Error(`index has no values for fieldName ${condition.fieldName}`);
  const matchValues = createValuesMatcher(condition);
  return (contactIndex) => matchValues(valuesByContact[contactIndex] ?? []);
}

/** Returns the ids of the matching contacts, in the order of `index`. Without a complete condition, nothing matches. */
export async function searchContacts(index: SearchIndex, query: SearchQuery, options?: JobOptions): Promise<string[]> {
  const matchers = query.conditions
    .filter(isCompleteCondition)
    .map((condition) => createContactMatcher(index, condition));
  const matchingIds: string[] = [];

  function collectIfMatching(contactId: string, contactIndex: number): void {
    const isMatch =
      query.combinator === 'and'
        ? matchers.every((matchContact) => matchContact(contactIndex))
        : matchers.some((matchContact) => matchContact(contactIndex));
    if (isMatch) matchingIds.push(contactId);
  }

  if (matchers.length > 0) await forEachWithYield(index.contactIds, collectIfMatching, options);
  return matchingIds;
}
