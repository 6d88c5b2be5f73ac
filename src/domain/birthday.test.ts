import { parseBirthday, serializeBirthday } from './birthday';

test('parses a date with a year', () => {
  expect(parseBirthday('1990-03-01')).toEqual({ year: 1990, month: 3, day: 1 });
});

test('accepts 29 February without a year', () => {
  expect(parseBirthday('--02-29')).toEqual({ year: null, month: 2, day: 29 });
});

test.each(['1990-02-29', '--13-01', '--04-31', '1 March'])('returns null for %s', (text) => {
  expect(parseBirthday(text)).toBeNull();
});

test('serializes a date without a year', () => {
  expect(serializeBirthday({ year: null, month: 3, day: 1 })).toBe('--03-01');
});
