import { isValidPhone, normalizePhone } from './phone';

test.each([
  ['+1 (202) 555-0143 ext. 204', '+12025550143,204'],
  ['010-8888 6666 转 12', '01088886666,12'],
  ['010-88886666-801', '01088886666,801'],
  ['089-1234567-89', '089123456789'],
  ['*100#', '*100#'],
  ['555 1234,,56;7', '5551234,,56;7'],
  ['１３８ ００００', '1380000'],
  ['\u202a+44 20 7946 0018\u202c', '+442079460018'],
  ['+44 (0)20 7946 0018', '+442079460018'],
  ['٠٥٠ ١٢٣', '050123'],
])('normalizes %s to %s', (value, expected) => {
  expect(normalizePhone(value)).toBe(expected);
});

test('keeps a value whose letters would be lost', () => {
  expect(normalizePhone(' 1-800-FLOWERS ')).toBe('1-800-FLOWERS');
});

test.each(['112', '1'.repeat(20), '+1 202 555 0143 x204'])('accepts %s', (value) => {
  expect(isValidPhone(value)).toBe(true);
});

test.each(['12', '1'.repeat(21), '12 ext. 3456', 'call 555 0143'])('refuses %s', (value) => {
  expect(isValidPhone(value)).toBe(false);
});
