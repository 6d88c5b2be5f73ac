import ICAL from 'ical.js';
import { createContactData } from '../../domain/contact';
import { serializeVcard } from './writeVcard';

test('ical.js reads the values of a card', () => {
  const contact = createContactData({
    firstName: 'Zoë',
    lastName: 'Lee; Wu',
    company: 'Acme, Inc.',
    birthday: '1990-03-01',
    notes: `First line\n${'茶'.repeat(60)}`,
    phones: [{ label: 'mobile', value: '+12025550143' }],
    emails: [{ label: 'Club', value: 'zoe@example.com' }],
    addresses: [{ label: 'home', street: '1 Elm St', city: 'Bath', region: '', postalCode: 'BA1', country: 'UK' }],
    groups: ['Team', 'Tea, cake'],
  });

  const card = new ICAL.Component(ICAL.parse(serializeVcard({ ...contact, photoBytes: Uint8Array.of(1, 2, 3) })));

  expect(card.getFirstPropertyValue('n')).toEqual(['Lee; Wu', 'Zoë', '', '', '']);
  expect(card.getFirstPropertyValue('org')).toBe('Acme, Inc.');
  expect(card.getFirstPropertyValue('note')).toBe(contact.notes);
  expect(card.getFirstPropertyValue('tel')).toBe('+12025550143');
  expect(card.getFirstPropertyValue('email')).toBe('zoe@example.com');
  expect(card.getFirstPropertyValue('adr')).toEqual(['', '', '1 Elm St', 'Bath', '', 'BA1', 'UK']);
  expect(card.getFirstProperty('categories').getValues()).toEqual(contact.groups);
  expect(String(card.getFirstPropertyValue('bday'))).toBe('1990-03-01');
  expect(String(card.getFirstPropertyValue('photo'))).toBe('AQID');
});

test.each(['a', 'é', '茶', '🍵'])('folds a long run of %s into whole characters and at most 75 bytes', (character) => {
  const lines = serializeVcard(createContactData({ notes: character.repeat(200) })).split('\r\n');

  expect(lines.filter((line) => Buffer.byteLength(line) > 75 || !line.isWellFormed())).toEqual([]);
});

test('keeps a line break in a value from starting a property', () => {
  const text = serializeVcard(createContactData({ messengers: [{ label: 'a\nTEL:1', value: 'b\nTEL:2' }] }));

  expect(text).not.toMatch(/^TEL/m);
});

test('writes a birthday without a year in the form that Apple reads', () => {
  expect(serializeVcard(createContactData({ birthday: '--02-29' }))).toContain(
    'BDAY;X-APPLE-OMIT-YEAR=1604:1604-02-29',
  );
});
