import { foldCase } from './text';

const CHINESE_DIGITS = '〇一二三四五六七八九';
/** A run of ASCII digits, or a Chinese numeral from 1 to 99. */
const NUMERAL_PATTERN = /\d+|[二三四五六七八九]?十[一二三四五六七八九]?|[一二三四五六七八九]/g;
const PADDED_DIGIT_COUNT = 10;

function parseNumeral(numeral: string): number {
  if (/\d/.test(numeral)) return Number(numeral);
  if (!numeral.includes('十')) return CHINESE_DIGITS.indexOf(numeral);
  const [tens, ones] = numeral.split('十');
  return CHINESE_DIGITS.indexOf(tens || '一') * 10 + CHINESE_DIGITS.indexOf(ones || '〇');
}

function getNaturalKey(name: string): string {
  return foldCase(name).replace(NUMERAL_PATTERN, (numeral) =>
    String(parseNumeral(numeral)).padStart(PADDED_DIGIT_COUNT, '0'),
  );
}

/** Compares the numbers in names by value: "Class 2" precedes "Class 10", and 二班 precedes 三班. */
export function sortByName<TItem extends { name: string }>(items: readonly TItem[]): TItem[] {
  return items
    .map((item) => ({ item, key: getNaturalKey(item.name) }))
    .sort((first, second) => Number(first.key > second.key) - Number(first.key < second.key))
    .map(({ item }) => item);
}
