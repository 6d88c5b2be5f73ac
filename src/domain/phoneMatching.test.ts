import { createPhoneKeyResolver } from './phoneMatching';

test.each([
  ['the trunk prefix 0', '+442079460018', '02079460018'],
  ['the trunk prefix 1', '+12025550143', '12025550143'],
  ['the trunk prefix 8', '+79161234567', '89161234567'],
  ['no trunk prefix', '+8613800138001', '13800138001'],
  ['eight digits', '+6591234567', '91234567'],
  ['the international prefix 00', '+33639980012', '0033639980012'],
  ['a calling code without a plus sign', '33639980012', '0639980012'],
  ['an extension', '+12025550100,204', '2025550100;204'],
])('gives one key to two forms of a number with %s', (_, first, second) => {
  const resolvePhoneKey = createPhoneKeyResolver();

  expect(resolvePhoneKey(first)).toBe(resolvePhoneKey(second));
});

test.each([
  ['mobile prefixes', '13800138001', '15800138001'],
  ['mobile prefixes after a calling code', '+8613800138001', '15800138001'],
  ['area codes', '057188886666', '037188886666'],
  ['calling codes', '+33639980012', '+34639980012'],
  ['extensions', '+12025550100,204', '+12025550100,205'],
  ['lengths, when one has fewer than eight digits', '2025550143', '5550143'],
])('gives two keys to numbers with different %s', (_, first, second) => {
  const resolvePhoneKey = createPhoneKeyResolver();

  expect(resolvePhoneKey(first)).not.toBe(resolvePhoneKey(second));
});
