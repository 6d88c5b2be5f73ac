import { createFakeDevice } from '../../dev/fakes/nodeDevice';
import { buildCompleteContact } from '../../test/completeContact';
import { buildContacts, listStoredContacts, seedBook } from '../../test/factories';
import { getBook } from '../database/books';
import { saveContacts, trashContacts } from './contacts';
import { createBook } from './createBook';

test('stores and reads back every field', async () => {
  const book = await seedBook(await createFakeDevice(), { contacts: [buildCompleteContact()] });

  expect(book.contacts).toMatchObject([buildCompleteContact()]);
});

test('replaces the lists and groups of a contact that is saved again', async () => {
  const device = await createFakeDevice();
  const book = await seedBook(device, { contacts: [buildCompleteContact()] });

  await saveContacts(device, book.id, [{ ...book.contacts[0], phones: [], groups: ['Alumni'] }]);

  expect(await listStoredContacts(device, book.id)).toMatchObject([{ phones: [], groups: ['Alumni'] }]);
});

test('stores more contacts than one batch holds', async () => {
  const book = await seedBook(await createFakeDevice(), { contacts: buildContacts(1201) });

  expect(new Set(book.contacts.map((contact) => contact.phones[0].value)).size).toBe(1201);
});

test('excludes contacts in Trash from the count of the book', async () => {
  const device = await createFakeDevice();
  const book = await seedBook(device, { contacts: buildContacts(3) });

  await trashContacts(device, [book.contacts[0].id]);

  expect(await getBook(device.database, book.id)).toMatchObject({ contactCount: 2 });
});

test('refuses a book of more than 100,000 contacts', async () => {
  const content = { name: 'Huge', contacts: new Array(100_001).fill(buildCompleteContact()), groups: [] };

  await expect(createBook(await createFakeDevice(), content, 'imported')).rejects.toMatchObject({
    code: 'tooManyContacts',
  });
});
