import anyAscii from 'any-ascii';
import { pinyin } from 'pinyin-pro';
import type { ContactData } from './contact';
import { CJK_RANGES, getDisplayName, getFullName, isCjkText } from './names';
import { CALLING_CODE_PATTERN, isDialable, normalizePhone } from './phone';
import { isAscii, joinNonEmpty, normalizeWidth } from './text';

/** The sections of a contact list, in order. */
export const SECTION_TITLES = Array.from('ABCDEFGHIJKLMNOPQRSTUVWXYZ#');

const HAN_PATTERN = /[\u3400-\u9fff]/;
const CJK_PATTERN = new RegExp(`[${CJK_RANGES}]`);
const FOLDABLE_TEXT_PATTERN = new RegExp(`[^\\0-~\\ud800-\\udbff${CJK_RANGES}]+`, 'g');
const MAX_FILTER_TERM_COUNT = 20;

export interface SortPosition {
  /** Index into `SECTION_TITLES`. */
  sectionIndex: number;
  sortKey: string;
}

export interface ListKeys extends SortPosition {
  /** The text in which the quick filter looks for each term of `parseFilterTerms`. */
  searchKey: string;
}

/** Folds case and accents. CJK characters stay, so that 张 does not find its homophone 章. */
function foldForSearch(text: string): string {
  if (isAscii(text)) return text.toLowerCase();
  return normalizeWidth(text)
    .toLowerCase()
    .replace(FOLDABLE_TEXT_PATTERN, (match) => anyAscii(match))
    .toLowerCase();
}

/** Returns `text` in lower-case ASCII, with a space between pinyin syllables. */
function romanizeText(text: string, isPersonName: boolean): string {
  if (isAscii(text)) return text.toLowerCase();
  const pinyinText = HAN_PATTERN.test(text)
    ? pinyin(text, { surname: isPersonName ? 'head' : 'off', nonZh: 'consecutive' })
    : text;
  return anyAscii(pinyinText).toLowerCase();
}

/** A phonetic name wins over pinyin, which misreads Japanese names. */
function romanizeDisplayName(contact: ContactData, displayName: string): string {
  const phoneticName =
    contact.phoneticLastName && isCjkText(displayName)
      ? joinNonEmpty([contact.phoneticLastName, contact.phoneticMiddleName, contact.phoneticFirstName], ' ')
      : '';
  return romanizeText(phoneticName || displayName, displayName !== contact.company);
}

/** Returns `zhangwei zw` for `zhang wei`. */
function getSyllableSpellings(romanizedText: string): string {
  const syllables = romanizedText.split(' ');
  return `${syllables.join('')} ${syllables.map((syllable) => syllable.charAt(0)).join('')}`;
}

/** Adds the national form of an international number, so that `020 7946` finds `+442079460018`. */
function getPhoneSpellings(phone: string): string {
  return phone.startsWith('+') ? `${phone} ${phone.replace(CALLING_CODE_PATTERN, '0')}` : phone;
}

function toSortPosition(romanizedName: string): SortPosition {
  // any-ascii spells an emoji as `:name:`. Neither that nor leading punctuation decides the section.
  const sortKey = romanizedName.replace(/^(?::\w+:|[^a-z0-9])+/, '');
  const letterIndex = SECTION_TITLES.indexOf(sortKey.charAt(0).toUpperCase());
  return { sectionIndex: letterIndex === -1 ? SECTION_TITLES.length - 1 : letterIndex, sortKey };
}

export function getSortPosition(contact: ContactData): SortPosition {
  return toSortPosition(romanizeDisplayName(contact, getDisplayName(contact)));
}

export function computeListKeys(contact: ContactData): ListKeys {
  const displayName = getDisplayName(contact);
  const romanizedName = romanizeDisplayName(contact, displayName);
  const searchParts = [
    getFullName(contact),
    contact.namePrefix,
    contact.nameSuffix,
    contact.nickname,
    contact.phoneticLastName + contact.phoneticMiddleName + contact.phoneticFirstName,
    contact.company,
    CJK_PATTERN.test(displayName) ? getSyllableSpellings(romanizedName) : '',
  ];
  for (const phone of contact.phones) searchParts.push(getPhoneSpellings(phone.value));
  for (const email of contact.emails) searchParts.push(email.value);
  return { ...toSortPosition(romanizedName), searchKey: foldForSearch(joinNonEmpty(searchParts, ' ')) };
}

/** Returns the spellings of each word of `filterText`. A contact matches when its key has one spelling of every word. */
export function parseFilterTerms(filterText: string): string[][] {
  const words = foldForSearch(filterText)
    .split(/[\s\0]+/)
    .filter(Boolean);
  return words.slice(0, MAX_FILTER_TERM_COUNT).map((word) => {
    const phone = normalizePhone(word);
    return phone !== word && isDialable(phone) ? [word, phone] : [word];
  });
}
