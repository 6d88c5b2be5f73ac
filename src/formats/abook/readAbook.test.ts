import { readAbook, readExternalAbook } from './readAbook';

const PHOTO_HASH = 'ab'.repeat(32);

function buildDocument(...contacts: unknown[]) {
  return JSON.stringify({ format: 'abook', version: 1, book: { name: 'Work' }, contacts });
}

test('reads a document that has only the required keys', async () => {
  const contact = {
    firstName: 'Ann',
    lastName: 'Lee',
    company: 'Acme',
    birthday: '--03-01',
    notes: 'Tea',
    phones: [{ label: 'mobile', value: '5550143' }],
    emails: [{ label: 'work', value: 'ann@example.com' }],
    groups: ['Team'],
  };

  expect(await readAbook(buildDocument(contact))).toMatchObject({
    content: { name: 'Work', contacts: [contact] },
    warnings: [],
  });
});

test('ignores an unknown key', async () => {
  expect((await readAbook(buildDocument({ firstName: 'Ann', ringtone: 'Bells' }))).warnings).toEqual([]);
});

test.each([
  ['truncated JSON', buildDocument({}).slice(0, -3)],
  ['another format', '{"format":"other","version":1,"contacts":[]}'],
  ['an unknown version', '{"format":"abook","version":2,"contacts":[]}'],
  ['a missing contact list', '{"format":"abook","version":1}'],
])('rejects %s', async (_, text) => {
  await expect(readAbook(text)).rejects.toMatchObject({ code: 'invalidBackup' });
});

test('rejects more contacts than a book holds', async () => {
  const text = JSON.stringify({ format: 'abook', version: 1, contacts: Array(100_001).fill({}) });

  await expect(readAbook(text)).rejects.toMatchObject({ code: 'tooManyContacts' });
});

test('reports an entry that is not a contact, and reads the next', async () => {
  expect(await readAbook(buildDocument('Ann', { firstName: 'Bo' }))).toMatchObject({
    content: { contacts: [{ firstName: 'Bo' }] },
    warnings: [{ code: 'unreadableContact', position: 1 }],
  });
});

test.each([
  [{ notes: ['Tea'] }, 'unreadableValue'],
  [{ phones: [{ number: '5550143' }] }, 'unreadableValue'],
  [{ emails: [{ value: ['ann@example.com'] }] }, 'unreadableValue'],
  [{ addresses: [{ label: 'home', value: '1 Elm St' }] }, 'unreadableValue'],
  [{ groups: [{ name: 'Team' }] }, 'unreadableValue'],
  [{ isFavorite: 'yes' }, 'unreadableValue'],
  [{ groups: ['x'.repeat(41)] }, 'shortenedGroup'],
  [{ birthday: 'spring' }, 'invalidDate'],
  [{ birthday: '03/04/1990' }, 'ambiguousDate'],
  [{ photo: '%%%' }, 'unreadablePhoto'],
  [{ photoHash: '../database' }, 'unreadablePhoto'],
])('reports %j as %s', async (entry, expectedCode) => {
  expect((await readAbook(buildDocument(entry))).warnings).toMatchObject([{ code: expectedCode }]);
});

test('keeps the id, reminder and photo hash in a snapshot', async () => {
  const entry = { id: 'id-1', isReminderEnabled: true, photoHash: PHOTO_HASH };

  expect((await readAbook(buildDocument(entry))).content.contacts).toMatchObject([entry]);
});

test('keeps no id or reminder from an external file', async () => {
  const { content } = await readExternalAbook(buildDocument({ id: 'id-1', isReminderEnabled: true }));

  expect(content.contacts[0]).not.toHaveProperty('id');
  expect(content.contacts[0]).not.toHaveProperty('isReminderEnabled');
});

test('reports the photo hash of an external file as a missing photo', async () => {
  expect(await readExternalAbook(buildDocument({ photoHash: PHOTO_HASH }))).toMatchObject({
    content: { contacts: [{ photoHash: null }] },
    warnings: [{ code: 'unreadablePhoto' }],
  });
});
