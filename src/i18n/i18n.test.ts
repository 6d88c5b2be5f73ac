import { i18n, resolveLanguageTag } from '.';
import { AppError } from '../domain/errors';
import { describeError } from './describeError';
import { en } from './en';
import { formatCalendarDate } from './formatDates';
import { formatNumber, formatPhone } from './formatValues';
import { zh } from './zh';

beforeEach(() => i18n.changeLanguage('en-US'));

function listPlaceholders(strings: object, prefix = ''): string[] {
  return Object.entries(strings).flatMap(([key, value]) => {
    if (typeof value !== 'string') return listPlaceholders(value, `${prefix}${key}.`);
    return key.endsWith('_one') ? [] : [...value.matchAll(/{{(\w+)/g)].map((match) => `${prefix}${key} ${match[1]}`);
  });
}

test('each Chinese string has the placeholders of its English string', () => {
  expect(new Set(listPlaceholders(zh))).toEqual(new Set(listPlaceholders(en)));
});

test.each([
  ['system', { languageTag: 'zh-Hant-TW', regionCode: 'TW' }, 'zh-Hans-TW'],
  ['system', { languageTag: 'de-DE', regionCode: 'DE' }, 'en-DE'],
  ['en', { languageTag: 'zh', regionCode: null }, 'en'],
] as const)('resolves the preference %s on %j to %s', (preference, locale, expected) => {
  expect(resolveLanguageTag(preference, locale)).toBe(expected);
});

test.each([
  ['en-US', '1990-03-01', 'March 1, 1990'],
  ['en-GB', '--02-29', '29 February'],
  ['zh-Hans-CN', '1990-03-01', '1990年3月1日'],
])('in %s, formats %s as %s', async (languageTag, date, expected) => {
  await i18n.changeLanguage(languageTag);

  expect(formatCalendarDate(date)).toBe(expected);
});

test.each([
  ['+12025550100,204', '+1 202 555 0100 ext. 204'],
  ['2025550143', '(202) 555-0143'],
  ['*100#', '*100#'],
])('displays the phone %s as %s', (phone, expected) => {
  expect(formatPhone(phone)).toBe(expected);
});

test('formats all numbers of a language with one Intl.NumberFormat', async () => {
  await i18n.changeLanguage('en-IN');
  const constructorSpy = jest.spyOn(Intl, 'NumberFormat');

  expect([1000, 100_000].map(formatNumber)).toEqual(['1,000', '1,00,000']);
  expect(constructorSpy).toHaveBeenCalledTimes(1);
});

test('inserts a name that looks like a placeholder literally', () => {
  expect(i18n.t('deletion.namedTitle', { name: '$& {{name}} $t(common.save)' })).toBe(
    'Delete $& {{name}} $t(common.save)?',
  );
});

test('names a full disk as the cause of a failed snapshot', () => {
  const error = new AppError('snapshotFailed', 'not stored', { cause: new Error('ENOSPC') });

  expect(describeError(error)).toBe(en.errors.diskFull);
});
