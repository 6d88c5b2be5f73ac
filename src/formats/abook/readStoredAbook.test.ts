import { buildContacts } from '../../../test/factories';
import type { BookContent } from '../../domain/book';
import { countStoredContacts, readStoredAbook } from './readStoredAbook';
import { ABOOK_FOOTER, serializeAbook } from './writeAbook';

/** Spans several chunks. Its notes hold the contact separator and multi-byte characters. */
const LARGE_CONTENT = { name: 'Work', groups: ['Team'], contacts: buildContacts(2000, { notes: '张伟,\n陈静' }) };

function encodeDocument(content: BookContent) {
  return Buffer.from([...serializeAbook(content)].join(''));
}

test('reads a document of several chunks', async () => {
  expect(await readStoredAbook(encodeDocument(LARGE_CONTENT))).toEqual(LARGE_CONTENT);
});

test('counts the contacts of all chunks', async () => {
  expect(await countStoredContacts(encodeDocument(LARGE_CONTENT))).toBe(2000);
});

test('reads contacts that are each larger than a chunk', async () => {
  const content = { name: 'Work', groups: [], contacts: buildContacts(3, { notes: 'x'.repeat(200_000) }) };

  expect(await readStoredAbook(encodeDocument(content))).toEqual(content);
});

test('reads a book without contacts', async () => {
  const content = { name: 'Work', groups: ['Team'], contacts: [] };

  expect(await readStoredAbook(encodeDocument(content))).toEqual(content);
});

test.each([
  ['before the header', () => 0],
  ['after the header', (bytes: Buffer) => bytes.indexOf('\n') + 1],
  ['after a separator', (bytes: Buffer) => bytes.lastIndexOf(',\n') + 2],
  ['inside a character', (bytes: Buffer) => bytes.lastIndexOf('张') + 1],
  ['before the footer', (bytes: Buffer) => bytes.length - ABOOK_FOOTER.length],
])('rejects a document that is truncated %s', async (_, getEndIndex) => {
  const bytes = encodeDocument(LARGE_CONTENT);

  await expect(readStoredAbook(bytes.subarray(0, getEndIndex(bytes)))).rejects.toMatchObject({ code: 'invalidBackup' });
});
