import { buildEntryUrl, buildSmsUrl } from './contactUrls';

test.each([
  ['phones', '*100#', 'tel:*100%23'],
  ['phones', '+12025550100,204', 'tel:+12025550100,204'],
  ['emails', 'a@example.com?bcc=b@example.com', 'mailto:a@example.com%3Fbcc%3Db@example.com'],
  ['urls', 'example.com', 'https://example.com'],
  ['urls', 'tel:911', 'https://tel:911'],
  ['addresses', '1 A&B St', 'geo:0,0?q=1%20A%26B%20St'],
] as const)('opens the %s value %s as %s', (fieldName, value, expected) => {
  expect(buildEntryUrl(fieldName, value, 'android')).toBe(expected);
});

test('leaves the extension out of an SMS URL', () => {
  expect(buildSmsUrl('+12025550100,204')).toBe('sms:+12025550100');
});
