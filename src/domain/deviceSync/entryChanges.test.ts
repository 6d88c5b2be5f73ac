import { haveSameEntries } from './entryChanges';

const MOBILE = { label: 'mobile', value: '5550143' };
const WORK = { label: 'work', value: '5550144' };

test.each([
  ['are empty', [], []],
  ['are identical', [MOBILE, WORK], [{ ...MOBILE }, { ...WORK }]],
  ['differ in order', [MOBILE, WORK], [WORK, MOBILE]],
  ['have a blank label for "other"', [{ ...WORK, label: '' }], [{ ...WORK, label: 'other' }]],
])('lists have the same entries when they %s', (_, first, second) => {
  expect(haveSameEntries(first, second)).toBe(true);
});

test.each([
  ['one is empty', [], [MOBILE]],
  ['one is a prefix of the other', [MOBILE], [MOBILE, WORK]],
  ['a label differs', [MOBILE], [{ ...MOBILE, label: 'home' }]],
  ['a value differs', [MOBILE], [{ ...MOBILE, value: WORK.value }]],
])('lists have different entries when %s', (_, first, second) => {
  expect(haveSameEntries(first, second)).toBe(false);
});
