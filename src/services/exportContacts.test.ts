import { createFakeDevice, type FakeDevice } from '../../dev/fakes/nodeDevice';
import { getFileName } from '../../dev/fakes/documents';
import { buildCompleteContact } from '../../test/completeContact';
import { buildContacts, seedBook, type ContactValues } from '../../test/factories';
import { readAbook } from '../formats/abook/readAbook';
import type { OutgoingFile } from '../platform/documents';
import { writeExportFiles } from './exportContacts';

async function createBookScope(contacts: ContactValues[], name = 'Work') {
  const device = await createFakeDevice();
  const book = await seedBook(device, { name, contacts, groups: ['Board'] });
  return { device, book, scope: { kind: 'book', bookId: book.id } as const };
}

function readFileText(device: FakeDevice, file: OutgoingFile) {
  return Buffer.from(device.files.findBytes(file.path) ?? []).toString();
}

async function exportAndReadAbook(contacts: ContactValues[], options = {}) {
  const { device, scope } = await createBookScope(contacts);
  const [file] = await writeExportFiles(device, scope, 'abook', options);
  return (await readAbook(readFileText(device, file))).content;
}

test('an abook file holds every field and group, without ids or reminders', async () => {
  const content = await exportAndReadAbook([{ ...buildCompleteContact(), isReminderEnabled: true }]);

  expect(content).toEqual({ name: 'Work', contacts: [buildCompleteContact()], groups: ['Board', 'Choir', 'Team'] });
});

test('embeds a photo at 512 pixels', async () => {
  const content = await exportAndReadAbook([{ firstName: 'Ann', photoBytes: new Uint8Array(1024) }]);

  expect(content.contacts).toMatchObject([{ photoBytes: new Uint8Array(512), photoHash: null }]);
});

test('leaves out photos when includePhotos is false', async () => {
  const content = await exportAndReadAbook([{ firstName: 'Ann', photoBytes: Uint8Array.of(1) }], {
    includePhotos: false,
  });

  expect(content.contacts[0].photoBytes).toBeUndefined();
  expect(content.contacts[0].photoHash).toBeNull();
});

test('exports a contact whose photo file is missing without the photo', async () => {
  const { device, scope } = await createBookScope([{ firstName: 'Ann', photoBytes: Uint8Array.of(1) }]);
  await device.files.deletePath('photos');

  const [file] = await writeExportFiles(device, scope, 'abook');

  const { content } = await readAbook(readFileText(device, file));
  expect(content.contacts).toMatchObject([{ firstName: 'Ann', photoHash: null }]);
});

test('leaves out notes when includeNotes is false', async () => {
  const content = await exportAndReadAbook([{ firstName: 'Ann', notes: 'Private' }], { includeNotes: false });

  expect(content.contacts).toMatchObject([{ notes: '' }]);
});

test('writes a book that is larger than the write buffer', async () => {
  const content = await exportAndReadAbook(buildContacts(600, { notes: 'x'.repeat(1000) }));

  expect(content.contacts).toHaveLength(600);
});

test('names the file of a single contact after that contact', async () => {
  const { device, book } = await createBookScope([{ firstName: 'Ann', lastName: 'Lee' }, { firstName: 'Bo' }]);

  const [file] = await writeExportFiles(
    device,
    { kind: 'selection', bookId: book.id, contactIds: [book.contacts[0].id] },
    'vcf',
  );

  expect(getFileName(file.path)).toBe('Ann Lee.vcf');
});

test('replaces a path separator in the file name', async () => {
  const { device, scope } = await createBookScope([], 'Sales/East');

  const [file] = await writeExportFiles(device, scope, 'csv');

  expect(getFileName(file.path)).toBe('Sales_East.csv');
});

describe('an export past maxPartByteCount', () => {
  const maxPartByteCount = 20_000;

  async function exportParts(format: 'abook' | 'vcf' | 'csv') {
    const { device, scope } = await createBookScope(buildContacts(600, { company: '远山设计' }));
    const files = await writeExportFiles(device, scope, format, { maxPartByteCount });
    return files.map((file) => readFileText(device, file));
  }

  test.each(['abook', 'vcf', 'csv'] as const)(
    'holds each contact once, in %s parts within the limit',
    async (format) => {
      const texts = await exportParts(format);

      expect(Math.max(...texts.map((text) => Buffer.byteLength(text)))).toBeLessThanOrEqual(maxPartByteCount);
      expect(texts.join('').match(/\+1202\d+/g)).toEqual(buildContacts(600).map((contact) => contact.phones[0].value));
    },
  );

  test('writes abook parts that can each be read alone', async () => {
    const documents = await Promise.all((await exportParts('abook')).map((text) => readAbook(text)));

    expect(documents.flatMap((document) => document.content.contacts)).toHaveLength(600);
  });

  test('repeats the header row in each CSV part', async () => {
    const [firstText, secondText] = await exportParts('csv');

    expect(secondText.split('\r\n')[0]).toBe(firstText.split('\r\n')[0]);
  });
});

test('leaves no file when the disk fills up', async () => {
  const { device, scope } = await createBookScope(buildContacts(20));
  device.files.setFreeByteCount(100);

  await expect(writeExportFiles(device, scope, 'vcf')).rejects.toThrow('ENOSPC');

  expect(device.files.listAllPaths()).toEqual([]);
});
