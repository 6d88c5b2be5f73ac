import { buildVcard, encodeBytes } from '../../../../test/contactFiles';
import { listEncodingChoices } from './encodingChoices';

test.each([
  ['en-US', 'windows-1252'],
  ['zh-Hans-HK', 'gbk'],
  ['zh-TW', 'big5'],
  ['ja-JP', 'shift_jis'],
  ['uk-UA', 'windows-1251'],
])('lists the usual encoding for %s first', (languageTag, expectedLabel) => {
  expect(listEncodingChoices(encodeBytes('\xe9'), languageTag)[0].label).toBe(expectedLabel);
});

test.each([
  ['a late row', `${'Ann,1\n'.repeat(50_000)}\xd5\xc5,2`],
  ['a quoted-printable value', buildVcard('N;QUOTED-PRINTABLE:=D5=C5;;')],
])('previews the non-ASCII values in %s', (_, byteText) => {
  expect(listEncodingChoices(encodeBytes(byteText), 'zh-CN')[0].previewLines).toEqual(['张']);
});
