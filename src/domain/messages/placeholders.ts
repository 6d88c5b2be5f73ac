import type { ContactData } from '../contact';
import { isCjkText } from '../names';
import type { MessageText } from './template';

export const PLACEHOLDER_NAMES = ['first', 'last', 'company'] as const;
export type PlaceholderName = (typeof PLACEHOLDER_NAMES)[number];
export type PlaceholderValues = Record<PlaceholderName, string>;

export const EMPTY_PLACEHOLDER_VALUES: PlaceholderValues = { first: '', last: '', company: '' };

const PLACEHOLDER_PATTERN = new RegExp(`\\{(${PLACEHOLDER_NAMES.join('|')})\\}`, 'g');

export function getPlaceholderValues({ firstName, middleName, lastName, company }: ContactData): PlaceholderValues {
  // Android stores the first character of a two-character Chinese given name as the middle name.
  const cjkGivenName = middleName + firstName;
  return { first: isCjkText(cjkGivenName) ? cjkGivenName : firstName, last: lastName, company };
}

export function hasPlaceholder(text: string): boolean {
  return text.search(PLACEHOLDER_PATTERN) !== -1;
}

/** One pass with a replacer function, so a value such as `{last}` or `$&` is inserted literally. */
function replacePlaceholders(text: string, values: PlaceholderValues): string {
  return text.replace(PLACEHOLDER_PATTERN, (_match, name: PlaceholderName) => values[name]);
}

export function renderMessageText({ subject, body }: MessageText, values: PlaceholderValues): MessageText {
  return { subject: replacePlaceholders(subject, values), body: replacePlaceholders(body, values) };
}
