import { createFakeDevice, type FakeDevice } from '../../../../dev/fakes/nodeDevice';
import { buildCompleteContact } from '../../../../test/completeContact';
import { buildContacts, seedBook, type ContactValues } from '../../../../test/factories';
import { buildDirectoryDocument, shareDirectoryPdf } from './directoryDocument';
import { getDefaultPrintOptions, PRINT_FIELDS, PRINT_LAYOUTS, type PrintOptions } from './printOptions';
import { readPrintSource } from './printSource';

const DEFAULT_OPTIONS = getDefaultPrintOptions('GB');
const CONTACT_WITH_PHOTO = { firstName: 'Ann', lastName: 'Lee', photoBytes: new Uint8Array([1, 2, 3]) };

let device: FakeDevice;
beforeEach(async () => {
  device = await createFakeDevice();
  jest.spyOn(device.system, 'getCurrentTime').mockReturnValue(new Date(2026, 2, 5, 12).getTime());
});

async function seedSource(contacts: ContactValues[], name = 'Choir') {
  const book = await seedBook(device, { name, contacts });
  return readPrintSource(device, { kind: 'book', bookId: book.id });
}

async function buildDocument(contacts: ContactValues[], options: Partial<PrintOptions> = {}, bookName?: string) {
  const source = await seedSource(contacts, bookName);
  return buildDirectoryDocument(device, { source, partIndex: 0, options: { ...DEFAULT_OPTIONS, ...options } });
}

function listHeadings(html: string) {
  return [...html.matchAll(/<h\d>(.*?)<\/h\d>/g)].map((match) => match[1]);
}

test.each([
  ['US', 'letter'],
  ['CA', 'letter'],
  ['CN', 'a4'],
  [null, 'a4'],
])('the default paper in region %s is %s', (regionCode, expectedSize) => {
  expect(getDefaultPrintOptions(regionCode).paperSize).toBe(expectedSize);
});

describe.each(PRINT_LAYOUTS)('the %s layout', (layout) => {
  test('has the title, then each name under its letter', async () => {
    const contacts = [{ firstName: '曾明' }, { firstName: 'Émile' }, { firstName: 'Eva' }, { phone: '112' }];

    const { html } = await buildDocument(contacts, { layout });

    expect(listHeadings(html)).toEqual(['Choir', 'E', 'Émile', 'Eva', 'Z', '曾明', '#', '112']);
  });

  test('prints markup in any value as text', async () => {
    const text = `</style><img src="x">&'`;
    const entries = [{ label: text, value: text }];
    const contact = {
      firstName: text,
      company: text,
      jobTitle: text,
      notes: text,
      groups: [text],
      phones: entries,
      emails: entries,
      customFields: entries,
      addresses: [{ label: text, street: text, city: '', region: '', postalCode: '', country: '' }],
    };

    const { html } = await buildDocument([{ ...contact, lastName: 'Lee' }], { layout, fields: PRINT_FIELDS }, text);

    expect(html).toContain('<h3>&lt;/style&gt;&lt;img src=&quot;x&quot;&gt;&amp;&#39; Lee</h3>');
    expect(html).not.toContain('<img');
  });

  test.each([
    ['phones', '+1 202 555 0100 ext. 204'],
    ['emails', 'emile<wbr>@example.com'],
    ['company', 'Art director · Design · 远山设计'],
    ['addresses', '12 rue des Lilas'],
    ['photoHash', 'data:image/jpeg;base64,AQID'],
    ['birthday', 'February 29'],
    ['groups', 'Choir · Team'],
    ['otherFields', 'Member no.'],
    ['notes', 'First line'],
  ] as const)('prints %s only when that field is chosen', async (field, expectedText) => {
    const contacts = [{ ...buildCompleteContact(), photoBytes: CONTACT_WITH_PHOTO.photoBytes }];
    const otherFields = PRINT_FIELDS.filter((otherField) => otherField !== field);

    expect((await buildDocument(contacts, { layout, fields: [field] })).html).toContain(expectedText);
    expect((await buildDocument(contacts, { layout, fields: otherFields })).html).not.toContain(expectedText);
  });
});

test('forbids scripts and remote resources', async () => {
  const { html } = await buildDocument(buildContacts(1));

  expect(html).toContain(`content="default-src 'none'; style-src 'unsafe-inline'; img-src data:"`);
});

test('leaves out a list column that has no values', async () => {
  const { html } = await buildDocument([{ firstName: 'Ann', phone: '555' }]);

  expect(html).toContain('>Phone</th>');
  expect(html).not.toContain('>E-mail</th>');
});

test('prints the initials in place of a photo that cannot be decoded', async () => {
  jest.spyOn(device.images, 'resizeImage').mockRejectedValue(new Error('unsupported format'));

  const { html } = await buildDocument([CONTACT_WITH_PHOTO], { fields: ['photoHash'] });

  expect(html).toContain('<span class="portrait">AL</span>');
});

test('resizes a photo once for documents that share a cache', async () => {
  const resizeImage = jest.spyOn(device.images, 'resizeImage');
  const source = await seedSource([CONTACT_WITH_PHOTO]);
  const request = {
    source,
    partIndex: 0,
    options: { ...DEFAULT_OPTIONS, fields: PRINT_FIELDS },
    thumbnails: new Map(),
  };

  await buildDirectoryDocument(device, request);
  await buildDirectoryDocument(device, request);

  expect(resizeImage).toHaveBeenCalledTimes(1);
});

test('puts the contacts after the first 5,000 in a second part', async () => {
  const source = await seedSource([...buildContacts(5000), { firstName: 'Zoe' }]);

  const { html, fileName } = await buildDirectoryDocument(device, { source, partIndex: 1, options: DEFAULT_OPTIONS });

  expect(listHeadings(html)).toEqual(['Choir', 'Z', 'Zoe']);
  expect(fileName).toBe('Choir directory 2026-03-05 (Part 2 of 2).pdf');
});

test('shares the PDF under the name of the book, without path separators', async () => {
  await shareDirectoryPdf(device, await buildDocument(buildContacts(1), {}, 'Choir 2025/26'));

  expect(device.documents.sharedFiles).toMatchObject([{ name: 'Choir 2025_26 directory 2026-03-05.pdf' }]);
});
