import { LIST_FIELD_NAMES, TEXT_FIELD_NAMES, type ContactData, type ContactRecord } from '../contact';
import { unionContactLists } from '../contactLists';
import { getFullName } from '../names';
import { createPhoneKeyResolver } from '../phoneMatching';

/** The most contacts whose differing values one preview offers. Identical contacts have no limit. */
export const MAX_MERGE_CONTACT_COUNT = 20;

const SEPARATE_TEXT_FIELD_NAMES = [
  'namePrefix',
  'nameSuffix',
  'nickname',
  'phoneticFirstName',
  'phoneticMiddleName',
  'phoneticLastName',
  'company',
  'department',
  'jobTitle',
] as const;

/** The fields that hold one value. `fullName` stands for the first, middle and last name, which are chosen together. */
export const CHOICE_FIELD_NAMES = ['fullName', 'photoHash', ...SEPARATE_TEXT_FIELD_NAMES, 'birthday', 'notes'] as const;
export type ChoiceFieldName = (typeof CHOICE_FIELD_NAMES)[number];

/** The values that the user picked from `listFieldOptions`. */
export interface MergeChoices extends Partial<Record<ChoiceFieldName, string>> {
  /** Drops the phones of `listNationalForms`. */
  isInternationalFormOnly?: boolean;
}

function countValues(contact: ContactData): number {
  const scalarValues = [...TEXT_FIELD_NAMES.map((name) => contact[name]), contact.birthday, contact.photoHash];
  const entries = LIST_FIELD_NAMES.flatMap((name) => contact[name]);
  return scalarValues.filter(Boolean).length + entries.length + contact.addresses.length;
}

function countNameParts({ firstName, middleName, lastName }: ContactData): number {
  return [firstName, middleName, lastName].filter(Boolean).length;
}

function hasCapitalizedName(contact: ContactData): boolean {
  return /^\p{Lu}\p{Ll}/u.test(getFullName(contact));
}

function sortDescending<TItem>(items: readonly TItem[], getScore: (item: TItem) => number): TItem[] {
  return items
    .map((item, index) => ({ item, index, score: getScore(item) }))
    .sort((first, second) => second.score - first.score || first.index - second.index)
    .map(({ item }) => item);
}

/** Returns `members` in merge order: the contact with the most values first, and on a tie `Sam` before `sam`. */
export function sortByCompleteness<TContact extends ContactData>(members: readonly TContact[]): TContact[] {
  const membersBySpelling = sortDescending(members, (member) => Number(hasCapitalizedName(member)));
  return sortDescending(membersBySpelling, countValues);
}

function listDistinctValues(values: readonly (string | null)[]): string[] {
  return [...new Set(values.flatMap((value) => value || []))];
}

/** Returns the distinct values that `fieldName` can take, the default first. An empty value is never an option. */
export function listFieldOptions(members: readonly ContactData[], fieldName: ChoiceFieldName): string[] {
  if (fieldName === 'fullName') return listDistinctValues(sortDescending(members, countNameParts).map(getFullName));
  const values = listDistinctValues(members.map((member) => member[fieldName]));
  if (fieldName === 'notes' && values.length > 1) return [values.join('\n\n'), ...values];
  if (fieldName === 'birthday') {
    // `1990-03-01` says all that `--03-01` does.
    const impliedValues = values.filter((value) => !value.startsWith('--')).map((value) => `-${value.slice(4)}`);
    return values.filter((value) => !impliedValues.includes(value));
  }
  return values;
}

/** Returns the phones without a country code that match a phone with one. */
export function listNationalForms(members: readonly ContactData[]): string[] {
  const phones = listDistinctValues(members.flatMap((member) => member.phones.map((phone) => phone.value)));
  const resolvePhoneKey = createPhoneKeyResolver();
  const internationalKeys = listDistinctValues(phones.filter((phone) => phone.startsWith('+')).map(resolvePhoneKey));
  return phones.filter((phone) => !phone.startsWith('+') && internationalKeys.includes(resolvePhoneKey(phone)));
}

/** Returns `choice`, or the default when it is not among `options`, as after its contact was left out. */
export function resolveChoice(options: readonly string[], choice: string | undefined): string {
  return options.find((option) => option === choice) ?? options[0] ?? '';
}

/**
 * Returns the contact that replaces `members`, under the id of the first. It has the chosen value of each field, every
 * list entry and group, and the favorite mark and the reminder if any member has them.
 */
export function buildMergedContact(members: readonly ContactRecord[], choices: MergeChoices = {}): ContactRecord {
  const getValue = (fieldName: ChoiceFieldName): string =>
    resolveChoice(listFieldOptions(members, fieldName), choices[fieldName]);
  const union = members.reduce((contact, member) => unionContactLists(contact, member));
  const fullName = getValue('fullName');
  const { firstName, middleName, lastName } =
    sortDescending(members, countNameParts).find((member) => getFullName(member) === fullName) ?? union;
  const droppedPhones = choices.isInternationalFormOnly ? listNationalForms(members) : [];
  const mergedContact = {
    ...union,
    firstName,
    middleName,
    lastName,
    phones: union.phones.filter((phone) => !droppedPhones.includes(phone.value)),
    birthday: getValue('birthday') || null,
    photoHash: getValue('photoHash') || null,
    notes: getValue('notes'),
    isFavorite: members.some((member) => member.isFavorite),
    isReminderEnabled: members.some((member) => member.isReminderEnabled),
  };
  for (const fieldName of SEPARATE_TEXT_FIELD_NAMES) mergedContact[fieldName] = getValue(fieldName);
  return mergedContact;
}
