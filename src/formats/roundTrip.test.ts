import fc from 'fast-check';
import ICAL from 'ical.js';
import { readContactFile } from '../../test/contactFiles';
import { serializeBirthday } from '../domain/birthday';
import { ADDRESS_PART_NAMES, createContactData, TEXT_FIELD_NAMES } from '../domain/contact';
import { findStandardLabel, STANDARD_LABELS } from '../domain/labels';
import { normalizeContact } from '../domain/normalizeContact';
import { serializeAbook } from './abook/writeAbook';
import { hasContactDetails } from './contactValues';
import { serializeCsv } from './spreadsheet/writeCsv';
import { serializeVcard } from './vcard/writeVcard';

const RUN_OPTIONS = { seed: 20270109, numRuns: 150 };

/** Characters with a meaning in one of the formats, beside letters of one to four UTF-8 bytes. */
const CHARACTERS = [...'an1 0,;:"\'\\=+-@|\n\té张🍵'];
const text = fc.string({ unit: fc.constantFrom(...CHARACTERS), maxLength: 40, size: 'medium' });
const optionalText = fc.oneof(fc.constant(''), text);
const customLabel = fc.stringMatching(/^[A-Za-zé张]{1,8}$/).filter((label) => !findStandardLabel(label));
const date = fc
  .record({
    year: fc.option(fc.integer({ min: 1800, max: 2100 })),
    month: fc.integer({ min: 1, max: 12 }),
    day: fc.integer({ min: 1, max: 28 }),
  })
  .map(serializeBirthday);

function createEntries(fieldName: keyof typeof STANDARD_LABELS, values: Record<string, fc.Arbitrary<string>>) {
  const label = fc.oneof(fc.constantFrom('', ...STANDARD_LABELS[fieldName]), customLabel);
  return fc.array(fc.record({ label, ...values }), { maxLength: 3 });
}

const contact = fc
  .record({
    ...Object.fromEntries(TEXT_FIELD_NAMES.map((fieldName) => [fieldName, optionalText])),
    birthday: fc.option(date),
    phones: createEntries('phones', { value: fc.stringMatching(/^[+*]?[0-9]{3,15}([,;][0-9]{1,8}#?)?$/) }),
    emails: createEntries('emails', { value: fc.emailAddress() }),
    urls: createEntries('urls', { value: fc.webUrl() }),
    dates: createEntries('dates', { value: date }),
    relations: createEntries('relations', { value: text }),
    messengers: createEntries('messengers', { value: text }),
    customFields: createEntries('customFields', { value: text }),
    addresses: createEntries('addresses', Object.fromEntries(ADDRESS_PART_NAMES.map((name) => [name, optionalText]))),
    groups: fc.array(text, { maxLength: 3 }),
    isFavorite: fc.boolean(),
  })
  .map((values) => normalizeContact(createContactData(values)))
  .filter(hasContactDetails);

const contactWithPhoto = fc
  .tuple(contact, fc.option(fc.uint8Array({ minLength: 1, maxLength: 200, size: 'max' }), { nil: undefined }))
  .map(([values, photoBytes]) => ({ ...values, photoBytes }));

function createList<TContact>(item: fc.Arbitrary<TContact>) {
  return fc.array(item, { minLength: 1, maxLength: 3 });
}

test('abook returns every field', () =>
  fc.assert(
    fc.asyncProperty(createList(contactWithPhoto), async (contacts) => {
      const content = { name: 'Work', groups: ['Empty group'], contacts };

      expect((await readContactFile([...serializeAbook(content)].join(''))).content).toEqual(content);
    }),
    RUN_OPTIONS,
  ));

test('vCard returns every field', () =>
  fc.assert(
    fc.asyncProperty(createList(contactWithPhoto), async (contacts) => {
      expect((await readContactFile(contacts.map(serializeVcard).join(''))).content.contacts).toEqual(contacts);
    }),
    RUN_OPTIONS,
  ));

test('CSV returns every field but the photo', () =>
  fc.assert(
    fc.asyncProperty(createList(contact), async (contacts) => {
      expect((await readContactFile([...serializeCsv(contacts)].join(''))).contacts).toEqual(contacts);
    }),
    RUN_OPTIONS,
  ));

test('ical.js reads the notes and e-mails of any vCard', () =>
  fc.assert(
    fc.property(contactWithPhoto, (values) => {
      const card = new ICAL.Component(ICAL.parse(serializeVcard(values)));

      // RFC 2426 requires the backslash before a semicolon in text, and ical.js does not remove it.
      expect(card.getFirstPropertyValue('note') ?? '').toBe(values.notes.replaceAll(';', '\\;'));
      expect(card.getAllProperties('email').map((email) => email.getFirstValue())).toEqual(
        values.emails.map((email) => email.value),
      );
    }),
    RUN_OPTIONS,
  ));
