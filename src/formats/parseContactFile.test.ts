import { zipSync } from 'fflate';
import { buildVcard, encodeBytes, encodeUtf8, readFirstContact } from '../../test/contactFiles';
import { MAX_FILE_BYTE_COUNT } from '../domain/limits';
import { parseContactFile } from './parseContactFile';

test.each([
  ['vcard', `\n${buildVcard('FN:Ann').toLowerCase()}`],
  ['abook', '\ufeff {"format":"abook","version":1,"contacts":[]}'],
  ['csv', 'Name,Phone\nAnn,5550143'],
  ['csv', `Name,Notes\nAnn,"Her card:\n${buildVcard('FN:Ann')}"`],
])('chooses %s from the content', async (expectedFormat, text) => {
  expect((await parseContactFile(encodeUtf8(text))).format).toBe(expectedFormat);
});

test.each([
  ['an empty file', new Uint8Array()],
  ['a letter', encodeUtf8('Dear Ann,\nthanks for the tea, the cake, and the chat.\nBo')],
  ['a picture', encodeBytes('\x89PNG\r\n\x1a\n\0\0\0\rIHDR\0\0\0\x10')],
  ['a web page', encodeUtf8('<html>\n<p>Name,Phone</p>')],
  ['other JSON', encodeUtf8('[{"name":"Ann"}]')],
  ['a backup below a comment', encodeUtf8('// Work\n{"format":"abook","contacts":[{"notes":"","phones":[]}]}')],
  ['another zip archive', zipSync({ 'notes.txt': encodeUtf8('Hello') })],
])('rejects %s as an invalid backup', async (_, bytes) => {
  await expect(parseContactFile(bytes)).rejects.toMatchObject({ code: 'invalidBackup' });
});

test('rejects a file past the size limit', async () => {
  await expect(parseContactFile(new Uint8Array(MAX_FILE_BYTE_COUNT + 1))).rejects.toMatchObject({
    code: 'fileTooLarge',
  });
});

describe.each([
  ['CSV', 'First name\nJ\xf6rg'],
  ['vCard', buildVcard('N:;J\xf6rg')],
  ['backup', '{"format":"abook","version":1,"contacts":[{"firstName":"J\xf6rg"}]}'],
])('a %s that is not UTF-8', (_, byteText) => {
  test('asks for the encoding', async () => {
    expect((await parseContactFile(encodeBytes(byteText))).kind).toBe('unknownEncoding');
  });

  test('is read with the chosen encoding', async () => {
    expect((await readFirstContact(encodeBytes(byteText), { encoding: 'windows-1252' })).firstName).toBe('Jörg');
  });

  test('is read by its UTF-16 byte order mark', async () => {
    const bytes = new Uint8Array(Buffer.from(`\ufeff${byteText}`, 'utf16le'));

    expect((await readFirstContact(bytes)).firstName).toBe('Jörg');
  });
});
