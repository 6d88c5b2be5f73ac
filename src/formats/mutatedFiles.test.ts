import fc from 'fast-check';
import { unzipSync, zipSync } from 'fflate';
import { buildWorkbook } from '../../test/buildWorkbook';
import { buildVcard, encodeUtf8, readContactFile } from '../../test/contactFiles';
import { createContactData } from '../domain/contact';
import { AppError } from '../domain/errors';
import { serializeAbook } from './abook/writeAbook';
import { serializeCsv } from './spreadsheet/writeCsv';
import { serializeVcard } from './vcard/writeVcard';

const CONTACT = {
  ...createContactData({
    firstName: 'Zoë',
    notes: 'Tea, "cake"\nand jam',
    birthday: '--03-01',
    phones: [{ label: 'Boat', value: '+12025550143' }],
    messengers: [{ label: 'wechat', value: '茶' }],
    addresses: [{ label: 'home', street: '1 Elm St', city: 'Bath', region: '', postalCode: '0123', country: '' }],
    groups: ['Team'],
  }),
  photoBytes: Uint8Array.of(1, 2, 3, 4),
};
const WORKBOOK = buildWorkbook({
  Sheet1: [
    ['Name', 'Phone', 'Birthday'],
    ['Ann', 13800138000, { dateSerial: 33014 }],
  ],
});
const FILES: [string, Uint8Array][] = [
  ['abook', encodeUtf8([...serializeAbook({ name: 'Work', groups: [], contacts: [CONTACT] })].join(''))],
  ['vCard', encodeUtf8(serializeVcard(CONTACT) + buildVcard('N;CHARSET=GBK;QUOTED-PRINTABLE:=D5=C5;=', '=CE=B0'))],
  ['CSV', encodeUtf8([...serializeCsv([CONTACT, CONTACT])].join(''))],
  ['xlsx archive', WORKBOOK],
  ['xlsx XML', zipSync(unzipSync(WORKBOOK), { level: 0 })],
];

const byte = fc.oneof(fc.nat(255), fc.constantFrom(...encodeUtf8('\r\n ",;:=\\%{}[]<>9')));
const mutation = fc.record({
  index: fc.nat(),
  deleteCount: fc.nat(8),
  insertedBytes: fc.array(byte, { maxLength: 8 }),
});

async function expectContactsOrRefusal(bytes: Uint8Array) {
  const outcome = await readContactFile(bytes, { encoding: 'utf-8' }).catch((error: unknown) => error);
  if (!(outcome instanceof AppError)) expect(outcome).toHaveProperty('contacts');
}

describe.each(FILES)('%s', (_, file) => {
  test('gives contacts or a refusal after bytes are inserted and deleted', () =>
    fc.assert(
      fc.asyncProperty(fc.array(mutation, { minLength: 1 }), (mutations) => {
        const bytes = [...file];
        for (const { index, deleteCount, insertedBytes } of mutations) {
          bytes.splice(index % bytes.length, deleteCount, ...insertedBytes);
        }
        return expectContactsOrRefusal(Uint8Array.from(bytes));
      }),
      { seed: 1, numRuns: 200 },
    ));

  test('gives contacts or a refusal after a byte is replaced', () =>
    fc.assert(
      fc.asyncProperty(fc.nat(file.length - 1), byte, (index, value) =>
        expectContactsOrRefusal(file.with(index, value)),
      ),
      { seed: 2, numRuns: 200 },
    ));
});

describe.each([' ', '\r', '\n', '"', ',"', '=\n', '\\', ';', '1', 'a.', '(', 'QUOTED-PRINTABLE'])(
  'a long run of %j',
  (unit) => {
    test.each([
      'BEGIN:VCARD\nFN:a',
      'BEGIN:VCARD\nTEL;',
      'Name,Phone,Email\na',
      'Name,Phone,Email\na,1',
      'Name,Phone,Email\na,1,a@',
    ])('after %j is read within the test timeout', (start) =>
      expectContactsOrRefusal(encodeUtf8(`${start}${unit.repeat(300_000)}x:1`)),
    );
  },
);
